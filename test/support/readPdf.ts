import { readFileSync } from 'node:fs';

import { createReader } from '@/features/core/pdf/pdfium/reader';
import { startPdfium } from '@/features/core/pdf/pdfium/runtime';
import { readBytes } from '@/tools/node/readBytes';

let pdfium;

function connectHere(onReply) {
  pdfium ??= startPdfium(readFileSync('node_modules/@embedpdf/pdfium/dist/pdfium.wasm'));
  const run = createReader(pdfium);
  return { send: (job) => void run(job).then(onReply), close() {} };
}

/** The real text engine, with its readers on this thread. */
export const readPdf = (bytes) => readBytes(bytes, connectHere, 2);
