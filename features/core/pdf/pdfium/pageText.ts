import type { PageText } from '@/model/pageText';

import type { PdfDocument } from './document';
import { buildLines } from './lines';
import { pageFrame } from './pageFrame';
import { readPhrases } from './phrases';
import { type Pdfium, scratchFloats } from './runtime';

const IMAGE_OBJECT = 3;
const FORM_OBJECT = 5;
const SCAN_COVERAGE = 0.4;
/** More than a watermark up the side of a scan would hold. */
const SIDEWAYS_TEXT_OVER_PICTURE = 200;

function holdsImage(pdfium: Pdfium, object: number): boolean {
  const { call } = pdfium;
  const type = call.FPDFPageObj_GetType(object);
  if (type !== FORM_OBJECT) return type === IMAGE_OBJECT;
  for (let index = call.FPDFFormObj_CountObjects(object) - 1; index >= 0; index--) {
    if (holdsImage(pdfium, call.FPDFFormObj_GetObject(object, index))) return true;
  }
  return false;
}

/** Scanners may cut a page into strips, so the areas of its pictures are added. */
function hasPicture(pdfium: Pdfium, page: number): boolean {
  const { call, scratch } = pdfium;
  let area = 0;
  for (let index = call.FPDFPage_CountObjects(page) - 1; index >= 0; index--) {
    const object = call.FPDFPage_GetObject(page, index);
    if (!holdsImage(pdfium, object)) continue;
    call.FPDFPageObj_GetBounds(object, scratch, scratch + 4, scratch + 8, scratch + 12);
    const [left, bottom, right, top] = scratchFloats(pdfium, 4);
    area += (right - left) * (top - bottom);
  }
  return area > SCAN_COVERAGE * call.FPDF_GetPageWidthF(page) * call.FPDF_GetPageHeightF(page);
}

export function readPageText(pdfium: Pdfium, document: PdfDocument, page: number): PageText {
  return document.withPage(page, (handle) => {
    const pictured = hasPicture(pdfium, handle);
    const textPage = pdfium.call.FPDFText_LoadPage(handle);

    function readTurned(turns: number): PageText {
      const frame = pageFrame(pdfium, handle, turns);
      const { phrases, glyphsByTurns } = readPhrases(pdfium, textPage, frame);
      const most = Math.max(...glyphsByTurns);
      const isSideways = most > 4 * glyphsByTurns[0] + (pictured ? SIDEWAYS_TEXT_OVER_PICTURE : 0);
      if (isSideways && turns === 0) return readTurned(glyphsByTurns.indexOf(most));
      const { width, height } = frame;
      return { page, width, height, turns, hasPicture: pictured, lines: buildLines(phrases) };
    }

    try {
      return readTurned(0);
    } finally {
      pdfium.call.FPDFText_ClosePage(textPage);
    }
  });
}
