import { centreOf } from '@/model/geometry';

import { scanPdf } from '../support/scan';
import { asFile, casePdf, expect, SAMPLE, scriptFile, test } from './support';

const loopAround = ({ x, y, w, h }) => [
  { x: x - 4, y: y - 3 },
  { x: x + w + 4, y: y - 3 },
  { x: x + w + 4, y: y + h + 3 },
  { x: x - 4, y: y + h + 3 },
  { x: x - 4, y },
];

test.describe('on the sample', () => {
  test.beforeEach(({ app }) => app.open(SAMPLE));

  test('a drag follows reading order, with one rectangle a line, and leaves the sheet shut', async ({
    app,
  }) => {
    await app.tap('Underline');
    await app.touchWords('pots,', 'stone');
    await app.expectMarks('Underline: stone pier. Lobster pots,');
    await app.expectStored('annotations').toMatchObject([
      {
        rects: [
          { x: 446.4, y: 132, w: 79.2, h: 12 },
          { x: 108, y: 144, w: 93.6, h: 12 },
        ],
      },
    ]);
    await expect(app.field('Note')).toBeHidden();
  });

  test('a tap marks a word, and a tap on the mark opens it with any tool', async ({ app }) => {
    await app.tap('Strikethrough');
    await app.touchWords('MAYA,');
    await app.tap('Rectangle');
    await app.touchWords('MAYA,');
    await app.expectMarks('Strikethrough: MAYA,');
    await expect(app.field('Character')).toHaveValue('MAYA');
  });

  test('dual dialogue stays in its column', async ({ app }) => {
    await app.turnTo(3);
    await app.touch(centreOf(await app.word('Her')), centreOf(await app.word('collected.')));
    await app.expectMarks("Highlight: Her mother's. It was not collected.");
  });

  test('a rectangle and a loop of ink capture the words they enclose', async ({ app }) => {
    const [topLeft, , bottomRight] = loopAround(await app.word('kerosene'));
    await app.tap('Rectangle');
    await app.touch(topLeft, bottomRight);
    await app.tap('Freehand');
    await app.touch(...loopAround(await app.word('flashlight.')));
    await app.expectMarks('Rectangle: kerosene', 'Freehand: flashlight.');
  });

  test('strokes close in time and place are one mark, and a speck is dropped', async ({
    app,
    page,
  }) => {
    await app.tap('Freehand');
    await page.clock.setFixedTime(1000);
    await app.touch({ x: 300, y: 750 }, { x: 311, y: 750 });
    await app.touch({ x: 460, y: 440 }, { x: 460, y: 480 });
    await app.touch({ x: 445, y: 455 }, { x: 480, y: 455 });
    await app.touch({ x: 470, y: 445 });
    await expect(app.field('Note')).toBeHidden();
    await page.clock.setFixedTime(3000);
    await app.touch({ x: 490, y: 440 }, { x: 490, y: 480 });
    await expect
      .poll(async () => (await app.stored('annotations')).map(({ inkPaths }) => inkPaths.length))
      .toEqual([3, 1]);
  });

  test('a text note opens its sheet, clear of the mark, and typing survives a swipe', async ({
    app,
    page,
  }) => {
    await app.tap('Text note');
    await app.touch({ x: 570, y: 760 });
    await app.field('Element text').fill('rain towers');
    const [foot] = await app.onScreen([{ x: 570, y: 772 }]);
    const sheet = await page.getByRole('dialog').boundingBox();
    expect(foot.y).toBeLessThan(sheet.y);

    await app.field('Quantity').fill('4');
    await app.fingers.drag(
      [
        { x: 150, y: sheet.y + 10 },
        { x: 150, y: 840 },
      ],
      10,
    );
    await expect(page.getByRole('dialog')).toBeHidden();
    await app
      .expectStored('annotations')
      .toMatchObject([{ text: 'rain towers', qty: 4, rects: [{ w: 24, h: 24 }] }]);
  });

  test('a second finger cancels the stroke and zooms', async ({ app }) => {
    const [start, end] = await app.onScreen([
      { x: 120, y: 138 },
      { x: 300, y: 138 },
    ]);
    await app.fingers.press(start);
    await app.fingers.slide([end]);
    await expect(app.all('draft-mark')).toBeVisible();
    await app.fingers.press({ x: end.x, y: end.y + 50 });
    await app.fingers.slide([end, { x: end.x, y: end.y + 100 }]);
    await app.fingers.lift();
    await expect
      .poll(async () => (await app.all('script-page').boundingBox()).width)
      .toBeCloseTo(780, 0);
    await expect(app.all('draft-mark')).toBeHidden();
    expect(await app.stored('annotations')).toEqual([]);
  });

  test('with Pen only, a pen and a mouse mark and a finger does not', async ({ app }) => {
    await app.tap('Pen only', 'switch');
    const [a, b, c, d] = await app.onScreen(
      await Promise.all(
        ['Lobster', 'pots,', 'kerosene', 'heater'].map(async (text) =>
          centreOf(await app.word(text)),
        ),
      ),
    );
    await app.fingers.drag([a, c]);
    await app.fingers.dragTip('pen', a, b);
    await app.fingers.dragTip('mouse', c, d);
    await app.expectMarks('Highlight: Lobster pots,', 'Highlight: kerosene heater');
  });

  test('a mark, the tool, the category and the page survive a reload', async ({ app, page }) => {
    await app.turnTo(3);
    await app.chooseCategory('Props');
    await app.tap('Underline');
    await app.touchWords('tea', 'urn,');
    await app.expectStored('annotations').toHaveLength(1);
    await page.reload();
    await app.expectMarks('Underline: tea urn,');
    await expect(app.control('Underline')).toHaveAttribute('aria-pressed', 'true');
    await expect(app.control('Current category: Props')).toBeVisible();
  });
});

test('marking across a watermark and margin numbers captures only the script', async ({ app }) => {
  await app.open(casePdf('watermark'));
  await app.touch(centreOf(await app.word('She')), centreOf(await app.word('Rain', 1)));
  await app.expectMarks(
    'Highlight: She lifts a brass lantern off its hook. TOM Is that all? He follows her out. EXT. MILL YARD - DAY Rain',
  );
});

test('a selection over 2,000 characters keeps the mark, shortens the text and says so', async ({
  app,
}) => {
  await app.open(
    await scriptFile(`#1 INT. HALL - DAY\n\nFirst ${'and then some more '.repeat(120)}last.`),
  );
  await app.touchWords('First', 'last.');
  await expect(app.text('shortened to 2,000 characters')).toBeVisible();
  const [{ text, rects }] = await app.stored('annotations');
  expect([text.length, text.at(-1), rects.length]).toEqual([1996, '…', 41]);
});

test('on a scan a text tool marks the dragged band, with no text and no scene', async ({ app }) => {
  await app.open(asFile('scan.pdf', await scanPdf(1)));
  await app.touch({ x: 100, y: 206 }, { x: 300, y: 206 });
  await app.touch({ x: 200, y: 206 });
  await expect(app.text('Unassigned · Page 1')).toBeVisible();
  await app
    .expectStored('annotations')
    .toMatchObject([{ text: '', sceneId: null, rects: [{ x: 100, y: 200, w: 200, h: 12 }] }]);
});
