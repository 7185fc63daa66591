import './workerGlobals';

import wasmUrl from '@embedpdf/pdfium/pdfium.wasm';

import { createReader } from '@/features/core/pdf/pdfium/reader';
import type { ReaderJob } from '@/features/core/pdf/readerJobs';

const run = createReader(wasmUrl);

// Replies travel as JSON, as they do over a phone's bridge.
self.onmessage = async ({ data }: MessageEvent<ReaderJob>) =>
  self.postMessage(JSON.stringify(await run(data)));
