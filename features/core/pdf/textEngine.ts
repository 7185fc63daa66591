import pLimit from 'p-limit';

import type { PageText } from '@/model/pageText';
import { chunksOf } from '@/utils/collections';

import { type FileStore, forEachChunk } from '../files/FileStore';
import { type Conversation, converse } from './conversation';
import type { TextEngine } from './PdfEngine';
import { PdfError } from './PdfError';
import type { ConnectReader, ReaderJob, ReaderReply } from './readerJobs';

const PAGES_PER_JOB = 6;
/** More would spend longer starting than reading. */
const MAX_READERS = 3;
/** Each reader holds the whole file, so a larger one gets a single reader. */
const MAX_SHARED_BYTES = 8 * 1024 * 1024;

/** Deals the pages out in batches. Each reader has a second job waiting, so that it never idles. */
function readAll(readers: readonly Conversation[], pageCount: number): Promise<ReaderReply>[] {
  const free = [...readers, ...readers];
  const whenFree = pLimit(free.length);
  const allPages = Array.from({ length: pageCount }, (_, index) => index + 1);
  return chunksOf(allPages, PAGES_PER_JOB).map((pages) => {
    const batch = whenFree(() => {
      const [reader] = free.splice(0, 1);
      return reader.ask({ kind: 'read', pages }).finally(() => free.push(reader));
    });
    // A batch may fail with nobody waiting for it yet.
    batch.catch(() => undefined);
    return batch;
  });
}

/** Sends a stored file in chunks to as many readers as can run at once, and gathers its pages. */
export function createTextEngine(
  files: Pick<FileStore, 'size' | 'read'>,
  connect: ConnectReader,
  threads: number,
): TextEngine {
  let readers: Conversation[] = [];
  let pageCount = 0;
  let batches: Promise<ReaderReply>[] | undefined;

  function prepare(): void {
    if (pageCount > 0) close();
    readers = readers.filter(({ isLive }) => isLive());
    while (readers.length < Math.min(threads, MAX_READERS)) readers.push(converse(connect));
  }

  function close(): void {
    readers.forEach(({ end }) => end());
    [readers, pageCount, batches] = [[], 0, undefined];
  }

  async function open(path: string): Promise<{ pageCount: number }> {
    prepare();
    const team = readers;
    const askAll = (job: ReaderJob): Promise<ReaderReply[]> =>
      Promise.all(team.map(({ ask }) => ask(job)));
    if (((await files.size(path)) ?? 0) > MAX_SHARED_BYTES)
      team.splice(1).forEach(({ end }) => end());
    await forEachChunk(files, path, (bytes, offset, size) =>
      askAll({ kind: 'append', bytes, offset, size }),
    );
    [pageCount, batches] = [(await askAll({ kind: 'open' }))[0].pageCount ?? 0, undefined];
    return { pageCount };
  }

  async function readPage(page: number): Promise<PageText> {
    batches ??= readAll(readers, pageCount);
    const text = (await batches[Math.floor((page - 1) / PAGES_PER_JOB)])?.pages?.[
      (page - 1) % PAGES_PER_JOB
    ];
    if (!text) throw new PdfError('stalled');
    return text;
  }

  return {
    prepare,
    open,
    close,
    getTextLines: async (page) => (await readPage(page)).lines,
    getPageInfo: readPage,
  };
}
