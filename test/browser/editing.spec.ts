import { centreOf } from '@/model/geometry';

import { expect, SAMPLE, test } from './support';

test.beforeEach(({ app }) => app.open(SAMPLE));

/** Drags a handle by so many page points, from a spot off its centre. */
async function dragHandle(app, name, travel) {
  const [from, to] = await app.onScreen([{ x: 0, y: 0 }, travel]);
  const { x, y, width, height } = await app.all(`handle-${name}`).boundingBox();
  expect([width, height]).toEqual([expect.closeTo(44, 0), expect.closeTo(44, 0)]);
  const grip = { x: x + width / 2, y: y + (/end|bottom/.test(name) ? 40 : 4) };
  await app.fingers.drag([grip, { x: grip.x + to.x - from.x, y: grip.y + to.y - from.y }]);
}

async function drawAndSelectBox(app) {
  await app.tap('Rectangle');
  await app.touch({ x: 104, y: 143 }, { x: 204, y: 157 });
  await app.touch({ x: 150, y: 150 });
  await expect(app.field('Element text')).toHaveValue('Lobster pots,');
}

test('the smallest of overlapping marks wins, and further taps cycle', async ({ app, page }) => {
  await app.tap('Rectangle');
  await app.touch({ x: 100, y: 128 }, { x: 400, y: 170 });
  await app.tap('Highlight');
  await app.touchWords('rusted', 'fuel');
  for (const name of ['Highlight', 'Rectangle', 'Highlight']) {
    await app.touchWords('fuel');
    await expect(page.getByRole('dialog', { name })).toBeVisible();
  }
});

test('end handles reselect text, at any zoom, until the text is edited', async ({ app }) => {
  await app.touchWords('rusted', 'fuel');
  await app.touchWords('fuel');
  await dragHandle(app, 'end', { x: 40, y: 0 });
  await app.expectMarks('Highlight: rusted fuel pump,');
  await app.fingers.pinch((await app.onScreen([centreOf(await app.word('rusted'))]))[0], 2);
  await dragHandle(app, 'start', { x: -50, y: 0 });
  await app.expectMarks('Highlight: pots, a rusted fuel pump,');

  await app.fill({ 'Element text': 'harbor dressing' });
  await dragHandle(app, 'start', { x: 70, y: 0 });
  await app
    .expectStored('annotations')
    .toMatchObject([{ text: 'harbor dressing', rects: [{ x: 223.2 }] }]);
});

test('resizing a rectangle recaptures its text, in one undo step', async ({ app, page }) => {
  await drawAndSelectBox(app);
  await dragHandle(app, 'bottom-right', { x: 64, y: 0 });
  await app.expectMarks('Rectangle: Lobster pots, a rusted');
  await page.keyboard.press('Control+z');
  await app.expectMarks('Rectangle: Lobster pots,');
  await page.keyboard.press('Control+Shift+z');
  await app.expectMarks('Rectangle: Lobster pots, a rusted');
});

test('a moved mark stays on the page and joins the scene it lands in', async ({ app }) => {
  await drawAndSelectBox(app);
  await expect(app.text('Scene 1 · Page 2')).toBeVisible();
  await app.touch({ x: 154, y: 150 }, { x: 2, y: 330 });
  await expect(app.text('Scene 2 · Page 2')).toBeVisible();
  await app
    .expectStored('annotations')
    .toMatchObject([{ text: 'Lobster pots,', rects: [{ x: 0, y: 323, w: 100, h: 14 }] }]);
});

test('ink resizes, and a note only moves', async ({ app }) => {
  await app.tap('Freehand');
  await app.touch({ x: 300, y: 20 }, { x: 400, y: 60 });
  await app.tap('Text note');
  await app.touch({ x: 350, y: 40 });
  await dragHandle(app, 'bottom-right', { x: 100, y: 40 });
  await app.expectStored('annotations').toMatchObject([{ inkPaths: [[300, 20, 500, 100]] }]);

  await app.touch({ x: 32, y: 32 });
  await expect(app.all('handle-bottom-right')).toBeHidden();
  await app.touch({ x: 32, y: 32 }, { x: 82, y: 232 });
  await app
    .expectStored('annotations')
    .toMatchObject([{}, { rects: [{ x: 70, y: 220, w: 24, h: 24 }] }]);
});

test('dragging redraws no other mark and writes nothing until release', async ({ app, page }) => {
  await app.touchWords('kerosene');
  await drawAndSelectBox(app);
  const before = await app.stored('annotations');
  const [from, to] = await app.onScreen([
    { x: 154, y: 150 },
    { x: 254, y: 190 },
  ]);
  // React gives an element a new props object each time that it renders it.
  const propsOf = (mark) =>
    mark.evaluateHandle(
      (element) => element[Object.keys(element).find((key) => key.startsWith('__reactProps'))],
    );
  const marks = await app.all('mark').all();
  const atRest = await Promise.all(marks.map(propsOf));
  const rendered = async () =>
    page.evaluate(
      ([old, now]) => old.map((props, index) => props !== now[index]),
      [atRest, await Promise.all(marks.map(propsOf))],
    );

  await app.fingers.press(from);
  await app.fingers.slide([to]);
  await expect.poll(rendered).toEqual([false, true]);
  await app.fingers.press({ x: to.x + 40, y: to.y });
  await app.fingers.slide([to, { x: to.x + 120, y: to.y }]);
  expect(await rendered()).toEqual([false, true]);
  expect(await app.stored('annotations')).toEqual(before);
});

test('three lines survive a rectangle, a note and a restart, and are underlined', async ({
  app,
  page,
}) => {
  await app.touchWords('stone', 'third');
  await app.touchWords('Lobster');
  const [{ rects }] = await app.stored('annotations');
  expect(rects).toHaveLength(3);
  await app.tap('Convert to Rectangle');
  await app.tap('Convert to Text note');
  await app
    .expectStored('annotations')
    .toMatchObject([{ rects: [{ x: 108, y: 132, w: 24, h: 24 }] }]);
  await page.reload();
  await app.touch({ x: 120, y: 144 });
  await app.tap('Convert to Underline');
  await app.expectStored('annotations').toMatchObject([{ type: 'underline', rects }]);
});

test('Fit to text turns a converted box into a selection of its words', async ({ app }) => {
  await drawAndSelectBox(app);
  await expect(app.control('Fit to text')).toBeHidden();
  await app.tap('Convert to Highlight');
  await app.tap('Fit to text');
  await app
    .expectStored('annotations')
    .toMatchObject([{ rects: [{ x: 108, y: 144, w: 93.6, h: 12 }], original: { kind: 'text' } }]);
  await expect(app.control('Fit to text')).toBeHidden();
});

test('the sheet suggests names, steps across pages, duplicates, and deletes undoably', async ({
  app,
  page,
}) => {
  await app.touchWords('oilskin');
  await app.turnTo(3);
  await app.touchWords('urn,');
  await app.touchWords('urn,');
  await app.fill({ Vendor: 'Harbour Hire' });
  await app.tap('Previous mark');
  await app.expectMarks('Highlight: oilskin');
  await app.tap('OTTO');
  await app.tap('MAYA');
  await app.tap('Harbour Hire');
  await app.tap('Duplicate');
  const copy = { text: 'oilskin', character: 'OTTO, MAYA', vendor: 'Harbour Hire' };
  await app.expectStored('annotations').toMatchObject([copy, { text: 'urn,' }, copy]);

  const before = await app.stored('annotations');
  await app.tap('Delete');
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.expectStored('annotations').toHaveLength(2);
  await app.tap('Undo');
  await app.expectStored('annotations').toEqual(before);
});

test('numbers are read as typed, totalled live, and rejected with a reason', async ({ app }) => {
  await drawAndSelectBox(app);
  await app.fill({ Quantity: '1,5' });
  await app.field('Unit cost').tap();
  await app.field('Unit cost').fill('$ 33.33');
  await expect(app.all('line-total')).toHaveText('$50.00');
  await app.fill({ Days: '-2', 'Element text': 'x'.repeat(2001) });
  await expect(app.text("Days can't be negative.")).toBeVisible();
  await expect(app.text('at most 2,000 characters')).toBeVisible();
  await app
    .expectStored('annotations')
    .toMatchObject([{ qty: 1.5, unitCost: 33.33, days: 1, text: 'Lobster pots,' }]);
});

test('typing is saved when the app goes to the background', async ({ app, page }) => {
  await drawAndSelectBox(app);
  await app.field('Unit cost').fill('75');
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await app.expectStored('annotations').toMatchObject([{ unitCost: 75 }]);
});

test('the list of marks converts, recategorises and deletes several as one step', async ({
  app,
}) => {
  for (const word of ['Lobster', 'kerosene', 'oilskin']) await app.touchWords(word);
  await app.tap('Marks on this page');
  await app.tap('Lobster', 'checkbox');
  await app.tap('oilskin', 'checkbox');
  await app.tap('Convert');
  await app.tap('Underline', 'radio');
  await app.expectMarks('Underline: Lobster', 'Highlight: kerosene', 'Underline: oilskin');
  await app.tap('Category');
  await app.tap('Props', 'radio');
  await expect(app.control('oilskin', 'checkbox')).toContainText('Props · Underline');
  await app.tap('Delete');
  await app.expectMarks('Highlight: kerosene');
  await app.tap('Restore');
  await app.tap('Open Underline: oilskin');
  await expect(app.field('Element text')).toHaveValue('oilskin');
});

test('keys nudge, deselect, delete and turn the page', async ({ app, page }) => {
  await drawAndSelectBox(app);
  await page.keyboard.press('Shift+ArrowRight');
  await app.expectStored('annotations').toMatchObject([{ rects: [{ x: 114 }] }]);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.touch({ x: 150, y: 150 });
  await page.keyboard.press('Delete');
  await app.expectMarks();
  await page.keyboard.press('ArrowRight');
  await expect(app.text('Page 3 of 8')).toBeVisible();
  await page.keyboard.press('Control+z');
  await expect(app.text('Page 2 of 8')).toBeVisible();
  await app.expectMarks('Rectangle: Lobster pots,');
});

test('a value rejected as the sheet closes still says why', async ({ app }) => {
  await drawAndSelectBox(app);
  await app.field('Unit cost').fill('12.5.3');
  await app.tap('Close');
  await expect(app.text('Not changed. Enter a number')).toBeVisible();
});
