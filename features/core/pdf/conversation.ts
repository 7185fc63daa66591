import { PdfError, type PdfFailure } from './PdfError';
import type { ConnectReader, ReaderJob, ReaderReply } from './readerJobs';

/** A reader that says nothing for this long has stalled. */
export const STALL_MS = 30_000;

/** Jobs and their replies, with one reader. */
export interface Conversation {
  ask(job: ReaderJob): Promise<ReaderReply>;
  isLive(): boolean;
  end(): void;
}

/** Starts a reader. Its first failure ends it, and is the answer to every job from then on. */
export function converse(connect: ConnectReader): Conversation {
  const waiting: ((reply: ReaderReply) => void)[] = [];
  const connection = connect((reply) =>
    reply.failure ? end(reply.failure) : waiting.shift()?.(reply),
  );
  let failure: PdfFailure | undefined;

  function end(cause: PdfFailure = 'stalled'): void {
    if (failure) return;
    failure = cause;
    connection.close();
    waiting.splice(0).forEach((answer) => answer({ failure }));
  }

  async function ask(job: ReaderJob): Promise<ReaderReply> {
    if (failure) throw new PdfError(failure);
    const timer = setTimeout(() => end(), STALL_MS);
    const reply = await new Promise<ReaderReply>((answer) => {
      waiting.push(answer);
      connection.send(job);
    });
    clearTimeout(timer);
    if (reply.failure) throw new PdfError(reply.failure);
    return reply;
  }

  return { ask, isLive: () => !failure, end: () => end() };
}
