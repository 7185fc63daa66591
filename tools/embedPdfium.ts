// Runs after install. The phone's reader page can't read files, so it carries PDFium as text.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const wasm = readFileSync(require.resolve('@embedpdf/pdfium/pdfium.wasm'), 'base64');
writeFileSync(
  join(__dirname, '../features/core/pdf/device/wasm.generated.ts'),
  `export const PDFIUM_BASE64: string = '${wasm}';\n`,
);
