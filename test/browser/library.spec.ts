import { readFileSync } from 'node:fs';

import { pdfOf } from '@/tools/typeset';

import { asFile, casePdf, expect, renamed, SAMPLE, test } from './support';

const KITCHEN = casePdf('kitchen');

async function expectNothingLeft(app) {
  await expect(app.text('Import a screenplay PDF to start')).toBeVisible();
  await expect.poll(() => app.page.evaluate(() => slugmark.services.files.list())).toEqual([]);
  expect([await app.stored('projects'), await app.stored('pages')]).toEqual([[], []]);
}

test('a row shows the project, and a swipe renames or deletes it', async ({ app }) => {
  await app.tap('Try the sample script');
  await app.confirm();
  await app.tap('Back');
  await app
    .expectListed('project')
    .toEqual([
      expect.stringMatching(
        /^The Last Ferry The Last Ferry.pdf 8 pages · 18 scenes · Edited today/,
      ),
    ]);

  const { y } = await app.all('project').boundingBox();
  const swipe = async () => {
    await app.fingers.press({ x: 300, y: y + 40 });
    await app.fingers.slide([{ x: 120, y: y + 40 }], 12);
    await app.page.waitForTimeout(200);
    await app.fingers.lift();
  };
  await swipe();
  await app.tap('Rename');
  await app.fill({ Title: '  ' });
  await app.tap('Save');
  await expect(app.text('Enter a title.')).toBeVisible();
  await app.fill({ Title: ' Ferry, blue pages ' });
  await app.tap('Save');
  await expect(app.control('Rename')).toBeHidden();
  await swipe();
  await app.tap('Delete');
  await app.tap('Cancel');
  await app.tap('Ferry, blue pages');
  await expect(app.all('script-page')).toBeVisible();
});

test('the same file again offers the existing project or a copy', async ({ app }) => {
  await app.open(KITCHEN);
  await app.tap('Back');
  await app.pick(renamed(KITCHEN, 'other name.pdf'));
  await app.tap('Open existing project');
  await expect(app.all('script-page')).toBeVisible();
  await app.tap('Back');
  await app.pick(KITCHEN);
  await app.tap('Import a copy');
  await app.expectStored('projects').toMatchObject([{ title: 'kitchen' }, { title: 'kitchen 2' }]);
  expect(await app.page.evaluate(() => slugmark.services.files.list())).toHaveLength(2);
});

test('locked, empty, truncated and non-PDF files are refused with their cause', async ({ app }) => {
  const refusals = [
    [casePdf('locked'), 'protected by a password'],
    [casePdf('not-a-pdf'), 'not a PDF'],
    [asFile('empty.pdf', []), 'The file is empty'],
    [asFile('cut.pdf', readFileSync(SAMPLE).subarray(0, 4000)), 'damaged, incomplete'],
  ];
  for (const [file, cause] of refusals) {
    await app.pick(file);
    await expect(app.text("This PDF can't be opened")).toBeVisible();
    await expect(app.text(cause)).toBeVisible();
    await app.tap('Back to Library');
    await expectNothingLeft(app);
  }
});

test('a file over 1,500 pages is refused, and the limit is named', async ({ app }) => {
  await app.pick(asFile('long.pdf', await pdfOf(Array(1501).fill([]))));
  await expect(app.text('It has 1,501 pages, and the limit is 1,500 pages.')).toBeVisible();
  await app.pick(KITCHEN, 'Choose another file');
  await expect(app.text('3 scenes')).toBeVisible();
});

test('a cancelled import leaves nothing behind', async ({ app, context }) => {
  await context.route('**/pdfium*.wasm', () => {});
  await app.pick(KITCHEN);
  await expect.poll(() => app.page.evaluate(() => slugmark.services.files.list())).toHaveLength(1);
  await app.tap('Cancel');
  await expectNothingLeft(app);
});

test('a text engine that cannot start ends in a message and Retry', async ({ app, context }) => {
  await context.route('**/pdfium*.wasm', (route) => route.abort());
  await app.page.reload();
  await app.pick(KITCHEN);
  await expect(app.text('The text reader could not start.')).toBeVisible();
  await context.unrouteAll();
  await app.tap('Retry');
  await expect(app.text('3 scenes')).toBeVisible();
});
