import { PDFDocument } from 'pdf-lib';

const GREY_PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGP4AAAA8gDxhLA4SAAAAABJRU5ErkJggg==';

/** Adds pages that are only a picture, to a new PDF or after the pages of the one given. */
export async function scanPdf(pageCount, { after, stamp } = {}) {
  const pdf = await (after ? PDFDocument.load(after) : PDFDocument.create());
  const picture = await pdf.embedPng(GREY_PIXEL);
  for (let added = 0; added < pageCount; added++) {
    const page = pdf.addPage([612, 792]);
    page.drawImage(picture, { x: 0, y: 0, width: 612, height: 792 });
    stamp?.(page);
  }
  return pdf.save();
}
