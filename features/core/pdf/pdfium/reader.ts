import { PdfError } from '../PdfError';
import type { ReaderJob, ReaderReply } from '../readerJobs';
import { openDocument, type PdfDocument } from './document';
import { readPageText } from './pageText';
import type { Pdfium } from './runtime';

/** The far end of a reader connection: it is sent one file, then asked for its pages. */
export function createReader(starting: Promise<Pdfium>): (job: ReaderJob) => Promise<ReaderReply> {
  const started = starting.catch(() => undefined);
  let file = new Uint8Array();
  let document: PdfDocument | undefined;

  function run(pdfium: Pdfium, job: ReaderJob): ReaderReply {
    if (job.kind === 'append') {
      if (job.offset === 0) file = new Uint8Array(job.size);
      file.set(job.bytes, job.offset);
      return {};
    }
    const open = (document ??= openDocument(pdfium, file));
    if (job.kind === 'open') return { pageCount: open.pageCount };
    return { pages: job.pages.map((page) => readPageText(pdfium, open, page)) };
  }

  return async (job) => {
    const pdfium = await started;
    if (!pdfium) return { failure: 'unavailable' };
    try {
      return run(pdfium, job);
    } catch (error) {
      return { failure: error instanceof PdfError ? error.failure : 'damaged' };
    }
  };
}
