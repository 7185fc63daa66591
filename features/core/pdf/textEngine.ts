import type { PageText } from '@/model/pageText';

import { type FileStore, forEachChunk } from '../files/FileStore';
import type { TextEngine } from './PdfEngine';
import { PdfError } from './PdfError';
import type { ConnectReader, ReaderJob, ReaderReply } from './readerJobs';

const PAGES_PER_JOB = 10;
/** A reader that says nothing for this long has stalled. */
export const STALL_MS = 30_000;

interface Conversation {
  ask(job: ReaderJob): Promise<ReaderReply>;
  end(): void;
}

function converse(connect: ConnectReader): Conversation {
  const waiting: ((reply: ReaderReply) => void)[] = [];
  const connection = connect((reply) => waiting.shift()?.(reply));
  let hasEnded = false;

  function end(): void {
    if (!hasEnded) connection.close();
    hasEnded = true;
    waiting.splice(0).forEach((answer) => answer({ failure: 'stalled' }));
  }

  async function ask(job: ReaderJob): Promise<ReaderReply> {
    if (hasEnded) throw new PdfError('stalled');
    const timer = setTimeout(end, STALL_MS);
    const reply = await new Promise<ReaderReply>((answer) => {
      waiting.push(answer);
      connection.send(job);
    });
    clearTimeout(timer);
    if (reply.failure) throw new PdfError(reply.failure);
    return reply;
  }

  return { ask, end };
}

/** Sends a stored file to a reader in chunks, and fetches its pages a batch ahead of the caller. */
export function createTextEngine(files: FileStore, connect: ConnectReader): TextEngine {
  let reader: Conversation | undefined;
  let pageCount = 0;
  const batches = new Map<number, Promise<ReaderReply>>();

  function request(first: number): void {
    if (!reader || batches.has(first) || first > pageCount) return;
    const length = Math.min(PAGES_PER_JOB, pageCount - first + 1);
    const batch = reader.ask({
      kind: 'read',
      pages: Array.from({ length }, (_, index) => first + index),
    });
    // A batch read ahead may fail with nobody waiting for it yet.
    batch.catch(() => undefined);
    batches.set(first, batch);
  }

  async function readPage(page: number): Promise<PageText> {
    const first = page - ((page - 1) % PAGES_PER_JOB);
    request(first);
    request(first + PAGES_PER_JOB);
    const text = (await batches.get(first))?.pages?.[page - first];
    if (!text) throw new PdfError('stalled');
    return text;
  }

  function close(): void {
    reader?.end();
    batches.clear();
  }

  return {
    async open(path) {
      close();
      const { ask } = (reader = converse(connect));
      await forEachChunk(files, path, (bytes, offset, size) =>
        ask({ kind: 'append', bytes, offset, size }),
      );
      pageCount = (await ask({ kind: 'open' })).pageCount ?? 0;
      return { pageCount };
    },
    getTextLines: async (page) => (await readPage(page)).lines,
    getPageInfo: readPage,
    close,
  };
}
