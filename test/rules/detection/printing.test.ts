import { readFileSync } from 'node:fs';

import {
  degrees,
  grayscale,
  PDFDocument,
  setTextRenderingMode,
  StandardFonts,
  TextRenderingMode,
} from 'pdf-lib';

import { textOf, wordsOfPage } from '@/features/annotations/rules/words';
import { LETTER_WIDTH, typeset } from '@/tools/typeset';

import { readPdf } from '../../support/readPdf';
import { detect } from '../../support/scripts';

const PAGES = typeset(readFileSync('tools/assets/theLastFerry.txt', 'utf8'));
const TILES = Array.from({ length: 24 }, (_, index) => ({
  x: 20 + 210 * (index % 3),
  y: 30 + 97 * Math.floor(index / 3),
}));
const glyphsOf = (runs) =>
  runs.flatMap((run) =>
    [...run.text].map((text, index) => ({ ...run, text, x: run.x + LETTER_WIDTH * index })),
  );

/** Ways in which programs store the same script. */
const PRINTINGS = {
  'a slanted watermark': {
    finish: (page) =>
      page.drawText('DO NOT COPY', { x: 90, y: 200, size: 70, rotate: degrees(40), opacity: 0.3 }),
  },
  'a level watermark': {
    finish: (page) =>
      page.drawText('ART DEPT 14', { x: 110, y: 675, size: 54, color: grayscale(0.8) }),
  },
  'a tiled watermark in the same type': {
    finish: (page) =>
      TILES.forEach((tile) => page.drawText('COPY 14', { ...tile, size: 12, opacity: 0.2 })),
  },
  'a solid stamp in the same type': {
    finish: (page) => page.drawText('ART DEPT', { x: 330, y: 675, size: 12 }),
  },
  'invisible leftovers': {
    finish(page, runs) {
      page.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
      runs
        .filter(({ isBold }) => isBold)
        .forEach(({ y }) => page.drawText('99', { x: 30, y: 783 - y, size: 12 }));
    },
  },
  'overprinted bold': {
    arrange: (runs) => [
      ...runs,
      ...runs.filter(({ isBold }) => isBold).map((run) => ({ ...run, x: run.x + 0.5 })),
    ],
  },
  'text stored backwards': { arrange: (runs) => runs.toReversed() },
  'text stored glyph by glyph': {
    arrange: (runs) => glyphsOf(runs).filter(({ text }) => text !== ' '),
  },
  'glyphs stored in alphabetical order': {
    arrange: (runs) => glyphsOf(runs).sort((a, b) => a.text.localeCompare(b.text)),
  },
  'a proportional font': { font: StandardFonts.TimesRoman },
  'A4 paper': { size: [595, 842], place: (x, y) => ({ x: x - 20, y: y + 50 }) },
  'an offset crop box': {
    size: [900, 1000],
    place: (x, y) => ({ x: x + 100, y: y + 60 }),
    finish: (page) => page.setCropBox(100, 60, 612, 792),
  },
  'a rotated page': {
    size: [792, 612],
    place: (x, y) => ({ x: 792 - y, y: x, rotate: degrees(90) }),
    finish: (page) => page.setRotation(degrees(90)),
  },
  'a page left on its side': {
    size: [792, 612],
    place: (x, y) => ({ x: y, y: 612 - x, rotate: degrees(-90) }),
  },
};

async function read({
  font = StandardFonts.Courier,
  size = [612, 792],
  arrange = (runs) => runs,
  place = (x, y) => ({ x, y }),
  finish,
}) {
  const pdf = await PDFDocument.create();
  const face = pdf.embedStandardFont(font);
  for (const runs of PAGES) {
    const page = pdf.addPage(size);
    page.setFont(face);
    for (const { text, x, y } of arrange(runs))
      page.drawText(text, { size: 12, ...place(x, 783 - y) });
    finish?.(page, runs);
  }
  const { scenes, suggestions, pageLabels, pages } = detect(await readPdf(await pdf.save()));
  return {
    scenes: scenes.map((scene) => ({ ...scene, eighths: 0 })),
    suggestions,
    pageLabels,
    text: pages.map((page) => textOf(wordsOfPage(page))),
  };
}

let clean;
beforeAll(async () => {
  clean = await read({});
});

test('the clean sample has 18 scenes and no doubts', () => {
  expect(clean.scenes.map(({ number }) => number).join(' ')).toBe(
    '1 2 3 4 5 6 7 7A 7B 8 9 9A 10 11 12 13 14 15',
  );
  expect([...clean.suggestions, ...clean.scenes.flatMap(({ doubts }) => doubts)]).toEqual([]);
});

test.each(Object.keys(PRINTINGS))(
  '%s gives the same scenes and words as a clean file',
  async (name) => {
    expect(await read(PRINTINGS[name])).toEqual(clean);
  },
);
