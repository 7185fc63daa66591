import { readFileSync } from 'node:fs';
import { parentPort } from 'node:worker_threads';

import { createReader } from '@/features/core/pdf/pdfium/reader';
import { startPdfium } from '@/features/core/pdf/pdfium/runtime';
import type { ReaderJob } from '@/features/core/pdf/readerJobs';

const run = createReader(
  startPdfium(readFileSync(require.resolve('@embedpdf/pdfium/pdfium.wasm'))),
);

parentPort?.on('message', async (job: ReaderJob) =>
  parentPort?.postMessage(JSON.stringify(await run(job))),
);
