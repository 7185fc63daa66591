import type { ConnectReader } from '@/features/core/pdf/readerJobs';
import { createTextEngine } from '@/features/core/pdf/textEngine';
import { readPages } from '@/features/importing/readPages';
import type { PageText } from '@/model/pageText';

/** Runs the app's text engine on a PDF in memory. */
export function readBytes(
  bytes: Uint8Array,
  connect: ConnectReader,
  threads: number,
): Promise<PageText[]> {
  const file = {
    size: async () => bytes.length,
    read: async (_: string, offset: number, length: number) =>
      new Uint8Array(bytes.subarray(offset, offset + length)),
  };
  return readPages(createTextEngine(file, connect, threads), '');
}
