import JSZip from 'jszip';

import { expect, printed, readCsv, SAMPLE, test } from './support';

const MARKS = [
  {
    scene: '2',
    category: 'Makeup/Hair',
    text: 'burn scar',
    character: 'Maya',
    note: 'Prothèse, "léger"\nday 1 🎬',
    unitCost: 33.33,
    qty: 1.5,
  },
  {
    scene: '7',
    category: 'VFX',
    text: 'wall of fog',
    vfxType: 'CG',
    vendor: 'North',
    note: '=SUM(A1)',
    unitCost: 9000,
  },
  {
    scene: '9A',
    category: 'VFX',
    text: 'herring',
    vfxType: 'CG',
    vendor: 'north ',
    note: '+2 doubles',
    unitCost: 800,
  },
  { scene: '11', category: 'VFX', text: 'no reflection', vfxType: 'cleanup', unitCost: 10000 },
];

async function openTable(app, marks = MARKS) {
  await app.open(SAMPLE);
  await app.seedMarks(marks);
  await app.tap('Table');
}

async function openCategories(app) {
  await app.page.getByRole('button', { name: /^Current category/ }).tap();
  await app.tap('Edit categories');
}

test('headers sort, and filters and groups combine and are remembered', async ({ app, page }) => {
  await openTable(app);
  await app.tap('Sort by Line total');
  await app.expectColumn('Line total').toEqual(['$50.00', '$800.00', '$9,000.00', '$10,000.00']);
  await app.tap('Filter');
  await app.tap('VFX', 'checkbox');
  await app.tap('From scene: First scene');
  await app.tap('7A INT. MARIGOLD - PASSENGER SALOON - NIGHT', 'radio');
  await app.tap('Show 2 rows');
  await app.tap('Group');
  await app.tap('Vendor', 'radio');
  await app.tap('Columns');
  await app.tap('Heading', 'checkbox');
  await page.reload();
  await app
    .expectListed('table-group')
    .toEqual(['north 1 row $800.00', 'No vendor 1 row $10,000.00']);
  await expect(app.all('grand-total')).toHaveText('Total of 2 of 4 rows$10,800.00');
  await expect(app.control('Sort by Heading')).toBeHidden();
});

test('the table scrolls both ways under its header', async ({ app }) => {
  await openTable(
    app,
    Array.from({ length: 60 }, (_, index) => ({ scene: '2', text: `item ${index}` })),
  );
  await expect(app.control('Element: item 0')).toBeInViewport();
  await app.fingers.drag(
    [
      { x: 250, y: 700 },
      { x: 250, y: 250 },
    ],
    15,
  );
  await expect(app.control('Element: item 0')).not.toBeInViewport();
  await expect(async () => {
    await app.fingers.drag(
      [
        { x: 370, y: 400 },
        { x: 20, y: 400 },
      ],
      15,
    );
    await expect(app.control('Sort by Line total')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(app.control('Sort by Element')).toBeInViewport();
});

test('a cell is edited in place with validation and undo, and a row leads to its mark', async ({
  app,
}) => {
  await openTable(app);
  await app.tap('Qty: 1.5');
  await app.fill({ Qty: '-1' });
  await expect(app.text("Quantity can't be negative.")).toBeVisible();
  await app.fill({ Qty: '3' });
  await app.expectColumn('Line total').toContain('$99.99');
  await app.tap('Undo');
  await app.expectColumn('Line total').toContain('$50.00');
  await app.tap('VFX type: Cleanup');
  await app.tap('Green screen', 'radio');
  await app
    .expectStored('annotations')
    .toContainEqual(expect.objectContaining({ vfxType: 'greenScreen' }));

  await app.tap('Scene no.: 9A', 'link');
  await expect(app.field('Element text')).toHaveValue('herring');
  await app.expectMarks('Highlight: herring');
});

test('By character offers untagged appearances before anything is tagged', async ({ app }) => {
  await openTable(app, []);
  await app.tap('By character', 'tab');
  await expect(app.text('No characters to show')).toBeVisible();
  await app.tap('Include untagged appearances', 'switch');
  await app.tap('Filter');
  await app.tap('MR. PELL', 'checkbox');
  await app.tap('Close');
  await expect
    .poll(() =>
      app.listed('untagged-scene', ({ text }) => text.replace(/ .*(Speaks|Named).*/, ' $1')),
    )
    .toEqual(['4 Speaks', '7A Named', '9 Named', '10 Named']);
});

test('categories are added, reordered, and deleted with a replacement', async ({ app }) => {
  await app.open(SAMPLE);
  await app.touchWords('gulls');
  await openCategories(app);
  await app.tap('Add category');
  await app.tap('Save');
  await expect(app.text('Enter a name.')).toBeVisible();
  await app.fill({ Name: ' props ' });
  await app.tap('Save');
  await expect(app.text('That name is already in use.')).toBeVisible();
  await app.fill({ Name: 'Animals', Department: 'Wranglers' });
  await app.tap('Save');
  await app.tap('Move Animals up');
  await app.tap('Cast');
  await app.tap('Delete category');
  await app.tap('Animals', 'radio');
  await app
    .expectStored('categories')
    .toContainEqual(expect.objectContaining({ name: 'Animals', order: 9 }));
  await app.tap('Back');
  await app.tap('Table');
  await app.expectColumn('Category').toEqual(['Animals']);
});

test('a custom field reaches the sheet and the Table, and asks before its values go', async ({
  app,
}) => {
  await app.open(SAMPLE);
  await openCategories(app);
  await app.tap('Add custom field');
  await app.tap('Choice', 'radio');
  await app.fill({ Name: 'Source', 'New choice': 'Hire' });
  await app.tap('Save');
  await app.tap('Back');
  await app.touchWords('gulls');
  await app.touchWords('gulls');
  await app.tap('Source: None');
  await app.tap('Hire', 'radio');
  await app.tap('Close');
  await app.tap('Table');
  await app.expectColumn('Source').toEqual(['Hire']);

  await app.tap('Back');
  await openCategories(app);
  await app.tap('Source');
  await app.tap('Delete field');
  await expect(app.text('Its value will be cleared from 1 mark.')).toBeVisible();
  await app.tap('Delete');
  await expect.poll(async () => (await app.stored('annotations'))[0].custom).toEqual({});
});

test('the CSV reads back whole, guards formulas, and keeps a hidden Note column', async ({
  app,
}) => {
  await openTable(app);
  await app.tap('Columns');
  await app.tap('Note', 'checkbox');
  await app.tap('Vendor', 'checkbox');
  await app.tap('Close');
  await app.tap('Filter');
  await app.tap('CG', 'checkbox');
  await app.tap('Close');
  await app.tap('Export');
  await expect(app.text('2 rows · VFX type: CG')).toBeVisible();
  const view = readCsv((await app.share('CSV')).bytes);
  expect(view.map(({ Note, Vendor }) => [Note, Vendor])).toEqual([
    ["'=SUM(A1)", undefined],
    ["'+2 doubles", undefined],
  ]);

  await app.tap('All rows', 'radio');
  const [first, ...rest] = readCsv((await app.share('CSV')).bytes);
  expect(first).toMatchObject({
    Note: MARKS[0].note,
    Qty: '1.5',
    'Unit cost': '33.33',
    'Line total': '50.00',
  });
  expect(rest).toHaveLength(3);
});

test('CSV per category is a zip with one flat file for each category', async ({ app }) => {
  await openTable(app);
  await app.tap('Export');
  const zip = await JSZip.loadAsync((await app.share('CSV per category')).bytes);
  expect(Object.keys(zip.files)).toEqual(['sample - Makeup-Hair.csv', 'sample - VFX.csv']);
  const rows = readCsv(await zip.files['sample - VFX.csv'].async('nodebuffer'));
  expect(rows.map(({ Element }) => Element)).toEqual(['wall of fog', 'herring', 'no reflection']);
});

test('a 300-row report with every column cuts nothing off, splits no row and escapes all text', async ({
  app,
  page,
  context,
}) => {
  const note = (index) =>
    `<b>A${index}a ${'more '.repeat(index % 50 ? index % 20 : 300)}Z${index}z`;
  await openTable(
    app,
    Array.from({ length: 300 }, (_, index) => ({ ...MARKS[index % 4], note: note(index) })),
  );
  await app.tap('Export');
  await app.tap('PDF report', 'radio');
  const unticked = page.getByRole('checkbox', { checked: false });
  await expect(unticked).toHaveCount(8);
  while (await unticked.count()) await unticked.first().tap();

  expect(
    await page.getByTestId('table-row').count(),
    'rows drawn by the covered Table',
  ).toBeLessThan(60);
  const pages = await printed(context, (await app.share('PDF report')).bytes);
  for (let index = 0; index < 300; index++) {
    expect(pages.find(({ text }) => text.includes(`<b>A${index}a`))?.text).toContain(`Z${index}z`);
  }
  for (const { text, spare } of pages) {
    expect(text).toMatch(/Scene no\..*Complexity.*Line total/);
    expect(spare).toBeGreaterThan(29);
  }
});

test('Settings give the default tool and the currency', async ({ app, page }) => {
  await app.tap('Settings');
  await app.fill({ 'Currency symbol': '€' });
  await app.tap('Default tool: Highlight');
  await app.tap('Underline', 'radio');
  await app.tap('Send crash reports', 'switch');
  await app.tap('Remove EST.');
  await app.tap('Reset keywords');
  await expect(app.text('Slugmark 1.0.0')).toBeVisible();
  await app.expectStored('settings').toMatchObject([
    {
      crashReports: false,
      headingKeywords: expect.arrayContaining([{ keyword: 'EST.', ie: 'EXT' }]),
    },
  ]);
  await app.tap('Back');
  await page.reload();
  await app.open(SAMPLE);
  await app.touchWords('gulls');
  await app.touchWords('gulls');
  await app.expectMarks('Underline: gulls');
  await expect(app.all('line-total')).toHaveText('€0.00');
});
