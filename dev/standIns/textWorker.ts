import './workerGlobals';

import wasmUrl from '@embedpdf/pdfium/pdfium.wasm';

import { createReader } from '@/features/core/pdf/pdfium/reader';
import { startPdfium } from '@/features/core/pdf/pdfium/runtime';
import type { ReaderJob } from '@/features/core/pdf/readerJobs';

const run = createReader(startPdfium(wasmUrl));

// Replies travel as JSON, as they do over a phone's bridge.
self.onmessage = async ({ data }: MessageEvent<ReaderJob>) =>
  self.postMessage(JSON.stringify(await run(data)));
