import { PdfError } from '../PdfError';
import type { Pdfium } from './runtime';

export interface PdfDocument {
  pageCount: number;
  /** Lends the handle of a 1-based page. */
  withPage<T>(page: number, read: (handle: number) => T): T;
  close(): void;
}

const PASSWORD_ERROR = 4;
/** PDFium keeps every stream that it has read, so a big scan is reopened after this much. */
const CACHE_LIMIT_BYTES = 16 * 1024 * 1024;

/** Opens a PDF whose bytes stay outside the wasm heap, which could never shrink again. */
export function openDocument({ call, module }: Pdfium, bytes: Uint8Array): PdfDocument {
  let cachedBytes = 0;
  const readBlock = module.addFunction((_: number, from: number, to: number, length: number) => {
    module.HEAPU8.set(bytes.subarray(from, from + length), to);
    cachedBytes += length;
    return 1;
  }, 'iiiii');
  const fileAccess = call.malloc(12);
  module.HEAPU32.set([bytes.length, readBlock, 0], fileAccess >> 2);

  let handle = 0;
  function load(): void {
    call.FPDF_CloseDocument(handle);
    handle = call.FPDF_LoadCustomDocument(fileAccess, 0);
    cachedBytes = 0;
  }
  function close(): void {
    call.FPDF_CloseDocument(handle);
    call.free(fileAccess);
    module.removeFunction(readBlock);
  }

  load();
  const pageCount = call.FPDF_GetPageCount(handle);
  if (pageCount < 1) {
    const isLocked = !handle && call.FPDF_GetLastError() === PASSWORD_ERROR;
    close();
    throw new PdfError(isLocked ? 'locked' : 'damaged');
  }

  return {
    pageCount,
    close,
    withPage(page, read) {
      if (cachedBytes > CACHE_LIMIT_BYTES) load();
      const pageHandle = call.FPDF_LoadPage(handle, page - 1);
      if (!pageHandle) throw new PdfError('damaged');
      try {
        return read(pageHandle);
      } finally {
        call.FPDF_ClosePage(pageHandle);
      }
    },
  };
}
