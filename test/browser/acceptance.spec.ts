import { scanPdf } from '../support/scan';
import { asFile, casePdf, expect, printed, readCsv, test } from './support';

const KITCHEN = casePdf('kitchen');

const MARKS = [
  {
    scene: '12',
    category: 'Wardrobe',
    text: 'wet red coat',
    character: 'MAYA',
    note: 'two copies, one "ruined"',
    unitCost: 80,
  },
  { scene: '13', category: 'Props', text: 'torch', character: 'TOM', unitCost: 5 },
  { scene: '13', category: 'Wardrobe', text: 'shawl', character: "MAYA'S MOTHER", unitCost: 20 },
  { scene: '14', category: 'VFX', text: 'sparks, straw', character: 'Tom, maya', unitCost: 1000 },
];

async function openDragon(app) {
  await app.open(KITCHEN);
  await app.turnTo(3);
  await app.chooseCategory('VFX');
  await app.tap('Highlight');
  await app.touchWords('copper', 'dragon');
  await app.touchWords('dragon');
}

test('acceptance check 1: a fresh install shows the empty Library and Import', async ({ app }) => {
  await expect(app.text('Import a screenplay PDF to start')).toBeVisible();
  await expect(app.control('Import')).toBeVisible();
});

test('acceptance check 2: Scene Review lists scene 12 with INT, KITCHEN and NIGHT', async ({
  app,
}) => {
  await app.import(KITCHEN);
  await app
    .expectListed('scene')
    .toEqual([
      '12 INT. KITCHEN - NIGHT INT · KITCHEN · NIGHT Page 1 · 1 page',
      '13 EXT. YARD - NIGHT EXT · YARD · NIGHT Page 2 · 1 page',
      '14 INT. BARN - DAWN INT · BARN · DAWN Page 3 · 1/8 page',
    ]);
});

test('acceptance check 3: a scan says "No text found" and takes a scene by hand', async ({
  app,
}) => {
  await app.import(asFile('scan.pdf', await scanPdf(2)));
  await expect(app.text('No text found; add scenes manually.')).toBeVisible();
  await app.tap('Add scene');
  await app.touch({ x: 200, y: 306 });
  await app.fill({ Heading: 'ext. pier - dawn' });
  await app.tap('Close');
  await app.tap('Done');
  await expect(app.all('scene')).toContainText('EXT · PIER · DAWN');
  await app
    .expectStored('scenes')
    .toMatchObject([{ number: '1', startPage: 1, startY: 300, source: 'manual' }]);
});

test('acceptance check 4: a VFX highlight on page 3 becomes a Table row', async ({ app }) => {
  await openDragon(app);
  await app.tap('Table');
  await expect
    .poll(() => app.listed('table-row', ({ cells }) => cells))
    .toMatchObject([{ 'Scene no.': '14', Page: '3', Element: 'copper dragon', Category: 'VFX' }]);
});

test('acceptance check 5: converting to a rectangle keeps the note, category and id', async ({
  app,
}) => {
  await openDragon(app);
  const [{ id, categoryId }] = await app.stored('annotations');
  await app.field('Note').fill('Full CG creature');
  await app.tap('Convert to Rectangle');
  await app.expectMarks('Rectangle: copper dragon');
  await expect(app.all('mark').locator('div')).toHaveCSS('border-top-width', '1px');
  await app
    .expectStored('annotations')
    .toMatchObject([{ id, categoryId, type: 'rectangle', note: 'Full CG creature' }]);
});

test('acceptance check 6: 2 × 150 × 3 shows 900.00 and counts in the subtotal', async ({ app }) => {
  await openDragon(app);
  await app.fill({ Quantity: '2', 'Unit cost': '150', Days: '3' });
  await expect(app.all('line-total')).toHaveText('$900.00');
  await app.expectStored('annotations').toMatchObject([{ days: 3 }]);
  await app.seedMarks(MARKS);
  await app.tap('Table');
  await app.tap('Group');
  await app.tap('Category', 'radio');
  await app
    .expectListed('table-group')
    .toEqual(['Wardrobe 2 rows $100.00', 'Props 1 row $5.00', 'VFX 2 rows $1,900.00']);
  await expect(app.all('grand-total')).toContainText('$2,005.00');
});

test('acceptance check 7: complexity 7 is rejected and the previous value stays', async ({
  app,
}) => {
  await openDragon(app);
  await app.fill({ Complexity: '3' });
  await app.fill({ Complexity: '7' });
  await expect(app.text('Complexity is a whole number from 1 to 5.')).toBeVisible();
  await expect(app.field('Complexity')).toHaveValue('3');
  await app.expectStored('annotations').toMatchObject([{ complexity: 3 }]);
});

test('acceptance check 8: the MAYA filter and By character give the same scenes', async ({
  app,
}) => {
  await app.open(KITCHEN);
  await app.seedMarks(MARKS);
  await app.tap('Table');
  await app.tap('Filter');
  await app.tap('MAYA', 'checkbox');
  await app.tap('Show 2 rows');
  await app.expectColumn('Scene no.').toEqual(['12', '14']);
  await app.tap('By character', 'tab');
  await app.expectListed('character').toEqual(['MAYA 2 scenes · $1,080.00']);
  await app
    .expectListed('character-scene')
    .toEqual(['12 INT. KITCHEN - NIGHT', '14 INT. BARN - DAWN']);
});

test('acceptance check 9: the CSV keeps the sort, has notes, and quotes commas', async ({
  app,
}) => {
  await app.open(KITCHEN);
  await app.seedMarks(MARKS);
  await app.tap('Table');
  await app.tap('Sort');
  await app.tap('Location', 'radio');
  await app.expectColumn('Location').toEqual(['BARN', 'KITCHEN', 'YARD', 'YARD']);
  await app.tap('Export');
  const { name, bytes } = await app.share('CSV');
  expect(name).toBe('kitchen - Breakdown.csv');
  expect(readCsv(bytes).map((row) => [row.Location, row.Element, row.Note])).toEqual([
    ['BARN', 'sparks, straw', ''],
    ['KITCHEN', 'wet red coat', 'two copies, one "ruined"'],
    ['YARD', 'torch', ''],
    ['YARD', 'shawl', ''],
  ]);
  expect(bytes.toString()).toContain(',"sparks, straw",');
});

test('acceptance check 10: the report shows its metadata and the chosen groups', async ({
  app,
  context,
}) => {
  await app.open(KITCHEN);
  await app.seedMarks(MARKS);
  await app.tap('Table');
  await app.tap('Export');
  await app.tap('PDF report', 'radio');
  const header = {
    'Production title': 'Copper & <Dragon>',
    Draft: 'Blue pages',
    Date: '4 March 2027',
    'Prepared by': 'The art office',
    Department: 'Art',
    Notes: 'Bids are due on Friday.',
  };
  await app.fill(header);
  await app.tap('Location', 'radio');
  const [{ text }] = await printed(context, (await app.share('PDF report')).bytes);
  for (const value of Object.values(header)) expect(text).toContain(value);
  expect(text).toMatch(
    /BARN.*sparks.*Subtotal \$1,000.00.*KITCHEN.*coat.*YARD.*torch.*shawl.*Subtotal \$25.00 Grand total \$1,105.00/,
  );

  await app.page.reload();
  await app.tap('PDF report', 'radio');
  await expect(app.field('Draft')).toHaveValue('Blue pages');
});

test('acceptance check 11: a deleted project is gone, and its PDF imports clean', async ({
  app,
  page,
}) => {
  await openDragon(app);
  await app.tap('Back');
  await app.tap('Actions for kitchen');
  await app.tap('Delete', 'menuitem');
  await app.tap('Delete');
  await expect(app.text('Import a screenplay PDF to start')).toBeVisible();
  for (const kind of ['projects', 'pages', 'scenes', 'categories', 'annotations'])
    await app.expectStored(kind).toEqual([]);
  await expect
    .poll(() =>
      page.evaluate(async () => [await slugmark.services.files.list(), Object.keys(localStorage)]),
    )
    .toEqual([[], []]);

  await app.open(KITCHEN);
  await app.tap('Table');
  await expect(app.text('No marks yet')).toBeVisible();
});
