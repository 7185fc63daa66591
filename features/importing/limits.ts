import { PdfError } from '@/features/core/pdf/PdfError';
import { countOf } from '@/utils/text';

const MEGABYTE = 1024 * 1024;
const MAX_MEGABYTES = 150;
export const MAX_PAGES = 1500;

/** Its message names the limit. */
export class LimitError extends Error {
  override readonly name = 'LimitError';
}

export function checkSize(bytes: number): void {
  if (bytes === 0) throw new PdfError('empty');
  if (bytes <= MAX_MEGABYTES * MEGABYTE) return;
  throw new LimitError(
    `It is ${Math.ceil(bytes / MEGABYTE)} MB, and the limit is ${MAX_MEGABYTES} MB.`,
  );
}

export function checkPageCount(pageCount: number): void {
  if (pageCount <= MAX_PAGES) return;
  throw new LimitError(
    `It has ${countOf(pageCount, 'page')}, and the limit is ${countOf(MAX_PAGES, 'page')}.`,
  );
}
