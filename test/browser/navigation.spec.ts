import { expect, SAMPLE, test } from './support';

test.beforeEach(({ app }) => app.open(SAMPLE));

const SWIPE_LEFT = [
  { x: 330, y: 150 },
  { x: 80, y: 155 },
];

async function pageBox(app) {
  const [corner, edge] = await app.onScreen([
    { x: 0, y: 0 },
    { x: 612, y: 0 },
  ]);
  return { ...corner, zoom: (edge.x - corner.x) / 390 };
}

test('in Select a double tap zooms sharply, a drag pans, and a swipe turns only when not zoomed', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime(1000);
  const doubleTap = async () => {
    await app.fingers.drag([{ x: 195, y: 400 }]);
    await app.fingers.drag([{ x: 195, y: 400 }]);
  };
  await app.tap('Select');
  await doubleTap();
  const zoomed = await pageBox(app);
  expect(zoomed.zoom).toBeCloseTo(2.5);
  await expect(page.locator('canvas')).toHaveJSProperty('width', 390 * 2.5);

  await app.fingers.drag(SWIPE_LEFT);
  expect((await pageBox(app)).x).toBeLessThan(zoomed.x - 200);
  expect(await app.shownPage()).toBe(2);

  await doubleTap();
  expect((await pageBox(app)).zoom).toBeCloseTo(1);
  await app.fingers.drag(SWIPE_LEFT);
  await expect(page.locator('canvas')).toHaveAttribute('data-page', '3');
  await app.fingers.drag(SWIPE_LEFT.toReversed());
  await expect(page.locator('canvas')).toHaveAttribute('data-page', '2');
});

test('with a tool, two fingers pan and the wheel zooms, and neither marks', async ({
  app,
  page,
}) => {
  await page.mouse.move(195, 400);
  await page.keyboard.down('Control');
  await page.mouse.wheel(0, -400);
  await page.keyboard.up('Control');
  await expect.poll(async () => (await pageBox(app)).zoom).toBeGreaterThan(1.9);
  const before = await pageBox(app);
  await app.fingers.press({ x: 150, y: 300 });
  await app.fingers.press({ x: 250, y: 300 });
  await app.fingers.slide([
    { x: 190, y: 360 },
    { x: 290, y: 360 },
  ]);
  await app.fingers.lift();
  expect(await pageBox(app)).toMatchObject({
    x: expect.closeTo(before.x + 40, 0),
    y: expect.closeTo(before.y + 60, 0),
  });
  await app.expectMarks();
});

test('the scrubber names the page and scene, and turns on release', async ({ app, page }) => {
  const { x, y, width } = await page.getByRole('slider').boundingBox();
  await app.fingers.press({ x: x + 20, y: y + 30 });
  await app.fingers.slide([{ x: x + width * 0.43, y: y + 30 }]);
  await expect(app.text('Page 4 (script 3)')).toBeVisible();
  await expect(app.text('6 INT. MARIGOLD - WHEELHOUSE - NIGHT')).toBeVisible();
  expect(await app.shownPage()).toBe(2);
  await app.fingers.lift();
  await expect(page.locator('canvas')).toHaveAttribute('data-page', '4');
});

test('the scene panel counts marks and jumps to a heading, which the header names', async ({
  app,
}) => {
  await app.touchWords('kerosene');
  await app.tap('Scenes');
  await expect(app.control('INT. TICKET OFFICE - CONTINUOUS')).toContainText('1 mark');
  await app.tap('EXT. THE SOUND - NIGHT');
  await expect(app.all('current-scene')).toHaveText('Scene 7EXT. THE SOUND - NIGHT');
  await expect(app.all('scene-flag')).toHaveText('7');
  expect(await app.shownPage()).toBe(4);
});

test('on a tablet the panel stays open, and the sheet leaves the page clear', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await app.tap('INT. TICKET OFFICE - CONTINUOUS');
  await expect(page.getByRole('navigation', { name: 'Scenes' })).toBeVisible();
  await app.touchWords('kerosene');
  await app.touchWords('kerosene');
  const sheet = await page.getByRole('dialog').boundingBox();
  expect(sheet.x + sheet.width).toBeLessThanOrEqual((await pageBox(app)).x);
});
