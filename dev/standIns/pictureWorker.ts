import './workerGlobals';

import wasmUrl from '@embedpdf/pdfium/pdfium.wasm';

import { openDocument, type PdfDocument } from '@/features/core/pdf/pdfium/document';
import { startPdfium } from '@/features/core/pdf/pdfium/runtime';
import type { Size } from '@/model/geometry';

import { storedBlob } from './browserFiles';

export interface PictureRequest extends Size {
  path: string;
  page: number;
}

export type PictureReply = { page: number; picture: ImageBitmap } | null;

const WHITE = 0xffffffff;
const WITH_ANNOTATIONS_AS_RGBA = 0x01 | 0x10;
const started = startPdfium(wasmUrl);
let opened: Promise<PdfDocument> | undefined;

async function open(path: string): Promise<PdfDocument> {
  return openDocument(await started, new Uint8Array(await (await storedBlob(path)).arrayBuffer()));
}

async function draw({ path, page, width, height }: PictureRequest): Promise<void> {
  const document = await (opened ??= open(path));
  const { call, module } = await started;
  const bitmap = call.FPDFBitmap_Create(width, height, 1);
  call.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  document.withPage(page, (handle) =>
    call.FPDF_RenderPageBitmap(bitmap, handle, 0, 0, width, height, 0, WITH_ANNOTATIONS_AS_RGBA),
  );
  const pixels = new Uint8ClampedArray(
    module.HEAPU8.buffer as ArrayBuffer,
    call.FPDFBitmap_GetBuffer(bitmap),
    4 * width * height,
  );
  const picture = await createImageBitmap(new ImageData(pixels, width));
  call.FPDFBitmap_Destroy(bitmap);
  self.postMessage({ page, picture } satisfies PictureReply, { transfer: [picture] });
}

// Of requests that pile up while a page is drawn, only the last is answered.
let waiting: ReturnType<typeof setTimeout> | undefined;
self.onmessage = ({ data }: MessageEvent<PictureRequest>) => {
  clearTimeout(waiting);
  waiting = setTimeout(() => draw(data).catch(() => self.postMessage(null)));
};
