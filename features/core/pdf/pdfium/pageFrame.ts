import type { Size } from '@/model/geometry';

import { type Pdfium, scratchFloats } from './runtime';

/** Takes PDF space to page points: x′ = a·x + c·y + e, and y′ = b·x + d·y + f. */
export interface PageFrame extends Size {
  matrix: [a: number, b: number, c: number, d: number, e: number, f: number];
}

/** The page after its CropBox, its own rotation, and further clockwise quarter turns. */
export function pageFrame(pdfium: Pdfium, page: number, turns: number): PageFrame {
  pdfium.call.FPDF_GetPageBoundingBox(page, pdfium.scratch);
  const [left, top, right, bottom] = scratchFloats(pdfium, 4);
  const matrices: PageFrame['matrix'][] = [
    [1, 0, 0, -1, -left, top],
    [0, 1, 1, 0, -bottom, -left],
    [-1, 0, 0, 1, right, -bottom],
    [0, -1, -1, 0, top, right],
  ];
  // PDFium gives -1 for a page that doesn't say it is one, and reads it all the same.
  const rotation = (Math.max(0, pdfium.call.FPDFPage_GetRotation(page)) + turns) % 4;
  const sides = [Math.max(1, right - left), Math.max(1, top - bottom)];
  const [width, height] = rotation % 2 ? sides.reverse() : sides;
  return { width, height, matrix: matrices[rotation] };
}
