import { readFileSync } from 'node:fs';

import { openDocument } from '@/features/core/pdf/pdfium/document';
import { readPageText } from '@/features/core/pdf/pdfium/pageText';
import { type Pdfium, startPdfium } from '@/features/core/pdf/pdfium/runtime';
import type { PageText } from '@/model/pageText';

let started: Promise<Pdfium> | undefined;

export function pdfiumInNode(): Promise<Pdfium> {
  return (started ??= startPdfium(readFileSync(require.resolve('@embedpdf/pdfium/pdfium.wasm'))));
}

/** Reads every page with the app's own text engine, in Node. */
export async function readPdf(bytes: Uint8Array): Promise<PageText[]> {
  const pdfium = await pdfiumInNode();
  const document = openDocument(pdfium, bytes);
  try {
    return Array.from({ length: document.pageCount }, (_, index) =>
      readPageText(pdfium, document, index + 1),
    );
  } finally {
    document.close();
  }
}
