import { centreOf } from '@/model/geometry';

import { casePdf, expect, test } from './support';

test.use({ deviceScaleFactor: 2 });

/** How far the mark's edges are from the ink in and just around it, in page points. */
function marginsAroundInk(mark, pageWidth) {
  const canvas = document.querySelector('canvas');
  const [shown, box] = [canvas.getBoundingClientRect(), mark.getBoundingClientRect()];
  const [toPixels, perPoint] = [canvas.width / shown.width, canvas.width / pageWidth];
  const [left, right] = [box.left, box.right].map((x) => (x - shown.left) * toPixels);
  const [top, bottom] = [box.top, box.bottom].map((y) => (y - shown.top) * toPixels);
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  const [xs, ys] = [[], []];
  for (let y = Math.round(top - 5 * perPoint); y < bottom + 5 * perPoint; y++) {
    for (let x = Math.round(left - 5 * perPoint); x < right + 5 * perPoint; x++) {
      if (data[4 * (y * canvas.width + x)] > 200) continue;
      xs.push(x);
      ys.push(y);
    }
  }
  const margins = [
    Math.min(...xs) - left,
    right - Math.max(...xs) - 1,
    Math.min(...ys) - top,
    bottom - Math.max(...ys) - 1,
  ];
  return margins.map((pixels) => pixels / perPoint);
}

/** Courier's own room around these letters in a 12-point line: left, right, above and below. */
const CASES = [
  { name: 'kitchen', words: ['fills', 'the'], bearings: [1.3, 0.7, 1.5, 2.8] },
  { name: 'cropped', words: ['brass', 'lantern'], bearings: [0.3, 0.4, 1.5, 2.8] },
  { name: 'rotated', words: ['brass', 'lantern'], bearings: [0.3, 0.4, 1.5, 2.8] },
];

for (const { name, words, bearings } of CASES) {
  test(`a mark sits within 1 point of its words on ${name}.pdf, at 1× and 4×`, async ({
    app,
    page,
  }) => {
    await app.open(casePdf(name));
    const [{ width }] = await app.stored('pages');
    const ends = await app.onScreen(
      await Promise.all(words.map(async (word) => centreOf(await app.word(word)))),
      width,
    );
    await app.fingers.drag(ends);
    await app.expectMarks(`Highlight: ${words.join(' ')}`);
    const pixels = await page.locator('canvas').evaluate((canvas) => canvas.width);

    for (const zoom of [1, 4]) {
      if (zoom > 1) await app.fingers.pinch(ends[0], zoom);
      await expect
        .poll(() => page.locator('canvas').evaluate((canvas) => canvas.width))
        .toBeCloseTo(pixels * zoom, -1);
      const margins = await app.all('mark').evaluate(marginsAroundInk, width);
      for (const [side, margin] of margins.entries())
        expect(Math.abs(margin - bearings[side]), `${zoom}× ${margins}`).toBeLessThan(1);
    }
  });
}
