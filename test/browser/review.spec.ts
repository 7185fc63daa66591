import { pdfOf, typeset } from '@/tools/typeset';

import { scanPdf } from '../support/scan';
import { asFile, expect, scriptFile, test } from './support';

const SCRIPT = `
#11 INT. HALL - NIGHT

Rain taps on the glass.

#12 EXT. YARD - DAY

A dog crosses the cobbles.

THE WELL - LATER

The bucket comes up empty.

#14 INT. HALL - NIGTH

The lamp gutters.

#14 INT. BARN - DAWN

Straw drifts down.

# UNDERWATER. MILL POND

Weed sways in the current.`;

const scene = (app, heading) => app.all('scene').filter({ hasText: heading });
const expectNumbers = (app) =>
  expect.poll(() => app.listed('scene', ({ text }) => text.split(' ')[0]));

test.describe('with a doubtful script', () => {
  test.use({ viewport: { width: 390, height: 1200 } });
  test.beforeEach(async ({ app }) => app.import(await scriptFile(SCRIPT)));

  test('each doubt has a reason and an answer, and the answers are saved', async ({
    app,
    page,
  }) => {
    await expect(app.text('4 scenes · 0 omitted · 2 to check')).toBeVisible();
    await app.tap('To check', 'checkbox');
    await expectNumbers(app).toEqual(['14', '14']);
    await expect(app.text('Scene 13 is missing before this one.')).toBeVisible();
    await app.tap('Read it as NIGHT');
    await app.tap('Make it 15');
    await app.tap('Looks right');
    await expect(app.text('Nothing left to check')).toBeVisible();
    await app.expectStored('scenes').toContainEqual(
      expect.objectContaining({
        timeOfDay: 'NIGHT',
        settledDoubts: ['unusualTime', 'numberGap'],
      }),
    );
    await page.reload();
    await expect(app.text('4 scenes · 0 omitted · 0 to check')).toBeVisible();
  });

  test('a gap leads to the lines where the missing scene may be', async ({ app }) => {
    await app.tap('Find it');
    await app.tap('THE WELL - LATER');
    await app.tap('Close');
    await expectNumbers(app).toEqual(['11', '12', '13', '14', '14']);
    await expect(app.text('Scene 13 is missing')).toBeHidden();
  });

  test('search ignores letter case and spaces', async ({ app }) => {
    await app.field('Search scenes').fill('  hall ');
    await expectNumbers(app).toEqual(['11', '14']);
    await app.field('Search scenes').fill('castle');
    await expect(app.text('No scenes match')).toBeVisible();
  });

  test('a scene shows among its lines, and every field is editable', async ({ app }) => {
    await app.tap('EXT. YARD - DAY');
    await expect(app.all('script-excerpt')).toContainText(
      'Rain taps on the glass.EXT. YARD - DAYA dog crosses the cobbles.',
    );
    await app.fill({
      Number: '12B',
      Location: 'FARMYARD',
      'Time of day': 'NOON',
      'Start page': '9',
    });
    await app.tap('INT/EXT', 'radio');
    await expect(app.text('Enter a page from 1 to 1.')).toBeVisible();
    await app.tap('Close');
    await expect(scene(app, 'EXT. YARD')).toContainText(
      '12BEXT. YARD - DAYINT/EXT · FARMYARD · NOON',
    );
  });

  test('editing a heading offers its fields anew', async ({ app }) => {
    await app.tap('EXT. YARD - DAY');
    await app.fill({ Heading: 'int. stable -- dusk' });
    await expect(app.field('Location')).toHaveValue('YARD');
    await app.tap('Use these fields');
    await app
      .expectStored('scenes')
      .toContainEqual(
        expect.objectContaining({ ie: 'INT', location: 'STABLE', timeOfDay: 'DUSK' }),
      );
  });

  test('renaming a location offers to rename it everywhere', async ({ app }) => {
    await app.tap('INT. HALL - NIGHT');
    await app.fill({ Location: 'GREAT HALL' });
    await app.tap('Rename everywhere');
    await expect
      .poll(async () => (await app.stored('scenes')).map(({ location }) => location))
      .toEqual(['GREAT HALL', 'YARD', 'GREAT HALL', 'BARN']);
  });

  test('a split takes its fields from the line, and no printed number shifts', async ({ app }) => {
    await app.tap('INT. HALL - NIGHT');
    await app.tap('Split at a line');
    await expect(app.control('THE WELL - LATER')).toBeDisabled();
    await app.tap('Rain taps on the glass.');
    await expect(app.field('Number')).toHaveValue('11A');
    await app.tap('Next scene');
    await app.tap('Split at a line');
    await app.tap('THE WELL - LATER');
    await expect(app.field('Location')).toHaveValue('THE WELL');
    await expect(app.field('Time of day')).toHaveValue('LATER');
    await app.tap('Close');
    await expectNumbers(app).toEqual(['11', '11A', '12', '13', '14', '14']);
  });

  test('merging, omitting and deleting are undone and redone', async ({ app }) => {
    await app.tap('EXT. YARD - DAY');
    await app.tap('Merge with previous');
    await app.tap('INT. BARN - DAWN');
    await app.tap('Omitted', 'switch');
    await app.tap('Previous scene');
    await app.tap('Delete scene');
    await expect(app.text('2 scenes · 1 omitted')).toBeVisible();
    await expect(scene(app, 'INT. HALL - NIGHT')).toContainText(
      'INT · HALL · NIGHTPage 1 · 3/8 page',
    );
    for (let step = 0; step < 3; step++) await app.tap('Undo');
    await expect(app.text('4 scenes · 0 omitted · 2 to check')).toBeVisible();
    await app.tap('Redo');
    await expectNumbers(app).toEqual(['11', '14', '14']);
  });

  test('a start moves to another line', async ({ app }) => {
    await app.tap('EXT. YARD - DAY');
    await app.tap('Move the start');
    await app.tap('THE WELL - LATER');
    await app
      .expectStored('scenes')
      .toContainEqual(expect.objectContaining({ heading: 'EXT. YARD - DAY', startY: 180 }));
  });

  test('reopened from Script View, a merge carries the marks along', async ({ app }) => {
    await app.confirm();
    await app.touchWords('bucket');
    await app.tap('Scenes');
    await app.tap('Review scenes');
    await app.tap('INT. HALL - NIGHT');
    await app.tap('Merge with next');
    await app.confirm();
    await app.touchWords('bucket');
    await expect(app.text('Scene 11 · Page 1')).toBeVisible();
  });

  test('Detect again applies a new keyword and keeps the edits', async ({ app }) => {
    await app.tap('Read it as NIGHT');
    await app.tap('EXT. YARD - DAY');
    await app.tap('Delete scene');
    await app.tap('More');
    await app.tap('Heading keywords', 'menuitem');
    await app.fill({ 'New keyword': 'underwater.' });
    await app.tap('EXT', 'radio');
    await app.tap('Add keyword');
    await app.tap('Back');
    await app.tap('More');
    await app.tap('Detect again', 'menuitem');
    await expect(scene(app, 'UNDERWATER')).toContainText('EXT · MILL POND');
    await expect(scene(app, 'NIGTH')).toContainText('INT · HALL · NIGHT');
    await expectNumbers(app).toEqual(['11', '14', '14', '15']);
  });
});

test('a line that may be a missed heading is added or dismissed, and the count closes up', async ({
  app,
}) => {
  await app.import(
    await scriptFile(
      '# INT. HALL - DAY\n\nShe waits.\n\nROOFTOP - NIGHT\n\nWind.\n\nCELLAR - DAWN\n\nDrips.\n\n# EXT. YARD - DAY\n\nHe runs.',
    ),
  );
  await app
    .all('suggestion')
    .filter({ hasText: 'ROOFTOP' })
    .getByRole('button', { name: 'Add as scene' })
    .tap();
  await expect(scene(app, 'YARD')).toContainText('3supplied');
  await app.tap('Dismiss');
  await expect(app.text('3 scenes · 0 omitted · 0 to check')).toBeVisible();
});

test('a partly scanned file names its pages', async ({ app }) => {
  const after = await pdfOf(typeset('#1 INT. HALL - DAY\n\nShe waits.'));
  await app.import(asFile('mixed.pdf', await scanPdf(3, { after })));
  await expect(app.text('no text could be read on pages 2–4')).toBeVisible();
});

test('text with no headings says so, and Confirm works with no scenes', async ({ app }) => {
  await app.import(await scriptFile('Once there was a harbor, and in it one boat.'));
  await expect(app.text('text but no scene headings')).toBeVisible();
  await app.confirm();
  await app.touchWords('boat.');
  await app.tap('Table');
  await app.expectColumn('Scene no.').toEqual(['Unassigned']);
});
