import { init, type PdfiumRuntimeMethods, type WrappedPdfiumModule } from '@embedpdf/pdfium';

/** The C functions themselves, which take and return only numbers. */
type PdfiumFunctions = Record<
  Exclude<keyof WrappedPdfiumModule, 'pdfium'> | 'malloc' | 'free',
  (...values: number[]) => number
>;

export interface Pdfium {
  call: PdfiumFunctions;
  /** Read the heap views anew after every call: they are replaced when the memory grows. */
  module: EmscriptenModule & PdfiumRuntimeMethods;
  /** Room on the heap for the out-parameters of one call. */
  scratch: number;
}

const SCRATCH_BYTES = 64;

/** The wasm is handed in, as bytes or as an address of our own, and never comes from a CDN. */
export async function startPdfium(wasm: Uint8Array | string): Promise<Pdfium> {
  const { pdfium: module } = await init(
    typeof wasm === 'string'
      ? { locateFile: () => wasm }
      : { wasmBinary: new Uint8Array(wasm).buffer, locateFile: () => '' },
  );
  const call = module.wasmExports as PdfiumFunctions;
  call.PDFiumExt_Init();
  return { call, module, scratch: call.malloc(SCRATCH_BYTES) };
}

/** The floats that the last call wrote to the scratch space. */
export function scratchFloats({ module, scratch }: Pdfium, count: number): Float32Array {
  return module.HEAPF32.slice(scratch >> 2, (scratch >> 2) + count);
}
