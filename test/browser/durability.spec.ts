import { generatedScript } from '@/tools/bench/generatedScript';
import { seededRandom } from '@/tools/bench/seededRandom';

import { asFile, casePdf, expect, readCsv, SAMPLE, test, TestApp } from './support';

/** SQLite then refuses to grow, as it does on a full disk. */
const limitPages = (page, count) =>
  page.evaluate(
    async (limit) => (await slugmark.connectToDatabase())(`PRAGMA max_page_count = ${limit}`),
    count,
  );
const PLENTY = 1_000_000;

test('with a full database, edits wait in memory across screens and are saved on Retry', async ({
  app,
  page,
}) => {
  await app.open(SAMPLE);
  await app.touchWords('gulls');
  await app.touchWords('gulls');
  await app.expectStored('annotations').toHaveLength(1);
  await limitPages(page, 1);
  const note = 'A long note. '.repeat(4000).trim();
  await app.fill({ Note: note, Days: '2' });
  await expect(app.text('Changes not saved')).toBeVisible();
  await expect(app.text('Storage is full.')).toBeVisible();

  await app.tap('Back');
  await app.tap('Retry');
  await app.tap('sample');
  await expect(app.field('Days')).toHaveValue('2');
  expect(await app.stored('annotations')).toMatchObject([{ note: '', days: 1 }]);

  await limitPages(page, PLENTY);
  await app.tap('Retry');
  await expect(app.text('Changes not saved')).toBeHidden();
  expect(await app.stored('annotations')).toMatchObject([{ note, days: 2 }]);
});

test('with a full database, an import leaves nothing and works on Retry', async ({ app, page }) => {
  await app.control('Import').waitFor();
  await limitPages(page, 1);
  await app.pick(SAMPLE);
  await expect(app.text('Storage is full.')).toBeVisible();
  expect([
    await app.stored('projects'),
    await page.evaluate(() => slugmark.services.files.list()),
  ]).toEqual([[], []]);
  await limitPages(page, PLENTY);
  await app.tap('Retry');
  await expect(app.text('18 scenes')).toBeVisible();
});

test('a database from a newer version is reported and left as it is', async ({ app, page }) => {
  const query = (sql) =>
    page.evaluate(async (statement) => (await slugmark.connectToDatabase())(statement), sql);
  await app.import(SAMPLE);
  await query('PRAGMA user_version = 99');
  await page.reload();
  await expect(app.text('saved by a newer version of Slugmark')).toBeVisible();
  expect([await query('PRAGMA user_version'), await query('SELECT count(*) FROM scenes')]).toEqual([
    [[99]],
    [[18]],
  ]);
});

test('without its PDF copy a project still exports, and importing the file brings the pages back', async ({
  app,
  page,
  origin,
}) => {
  await app.open(SAMPLE);
  await page.evaluate(
    async ({ pdfPath }) => slugmark.services.files.remove(pdfPath),
    (await app.stored('projects'))[0],
  );
  await app.seedMarks([{ scene: '2', text: 'heater' }]);
  await expect(app.text('copy of the PDF is missing')).toBeVisible();
  await app.tap('Table');
  await app.tap('Export');
  expect(readCsv((await app.share('CSV')).bytes)).toMatchObject([{ Element: 'heater' }]);

  await page.goto(origin);
  await app.pick(SAMPLE);
  await app.tap('Open existing project');
  await expect(page.locator('canvas')).toHaveAttribute('data-page', '2');
});

const CLOSES = Number(process.env.CLOSES ?? 6);

/** Reports each write as it starts and as it finishes. */
async function watchWrites(page, report) {
  await page.exposeFunction('report', report);
  await page.evaluate(async () => {
    const repository = await slugmark.services.openRepository();
    const { save, remove } = repository;
    repository.save = async (changes) => {
      await save(changes);
      void window.report({
        saved: Object.values(changes.annotations ?? {}),
        projects: Object.keys(changes.projects ?? {}),
      });
    };
    repository.remove = async (id) => {
      await window.report({ removing: id });
      return remove(id);
    };
  });
}

async function expectWhole(app, finished) {
  const [projects, pages, scenes, categories, marks] = await Promise.all(
    ['projects', 'pages', 'scenes', 'categories', 'annotations'].map((kind) => app.stored(kind)),
  );
  expect(projects.map(({ id }) => id)).toEqual(expect.arrayContaining([...finished.projects]));
  expect(marks).toEqual(expect.arrayContaining(finished.marks));
  const owners = (records) => records.map(({ projectId }) => projectId).sort();
  const repeated = (countOf) =>
    projects.flatMap((project) => Array(countOf(project)).fill(project.id)).sort();
  expect(owners(pages)).toEqual(repeated(({ pageCount }) => pageCount));
  expect(owners(scenes)).toEqual(repeated(({ sceneCount }) => sceneCount));
  expect(owners(categories)).toEqual(repeated(() => 10));
  expect((await app.page.evaluate(() => slugmark.services.files.list())).sort()).toEqual(
    projects.map(({ pdfPath }) => pdfPath).sort(),
  );
}

test(`closing the page at ${CLOSES} random moments loses no finished save and leaves nothing half made`, async ({
  app: first,
  context,
  origin,
}) => {
  test.setTimeout(60_000 + CLOSES * 30_000);
  const random = seededRandom(7);
  const finished = { projects: new Set(), marks: [] };
  await first.open(SAMPLE);
  await first.expectStored('projects').toMatchObject([{ scenesConfirmed: true }]);
  await first.page.close();

  // Each gets ready, then returns the work to interrupt and the milliseconds within which to do so.
  const activities = [
    async (app, round) => {
      await app.tap('sample');
      await app.tap('Rectangle');
      await app.turnTo(1 + (round % 8));
      const corners = await app.onScreen([
        { x: 50, y: 50 + round },
        { x: 300, y: 300 },
      ]);
      await app.fingers.drag(corners, 1);
      return [
        800,
        async () => {
          for (;;) await app.fingers.drag(corners, 1);
        },
      ];
    },
    async (app, round) => {
      await app.pick(asFile('generated.pdf', await generatedScript(40, round)));
      return [1200, async () => {}];
    },
    async (app) => {
      if (!(await app.stored('projects')).some(({ title }) => title === 'kitchen')) {
        await app.import(casePdf('kitchen'));
        await app.tap('Back');
      }
      await app.tap('Actions for kitchen');
      await app.tap('Delete', 'menuitem');
      return [30, () => app.control('Delete').dispatchEvent('click')];
    },
  ];

  for (let round = 0; round <= CLOSES; round++) {
    const app = new TestApp(await context.newPage());
    await app.page.goto(origin);
    await app.control('Import').waitFor();
    await expectWhole(app, finished);
    if (round === CLOSES) break;
    await watchWrites(app.page, ({ saved = [], projects = [], removing }) => {
      finished.marks.push(...saved);
      projects.forEach((id) => finished.projects.add(id));
      finished.projects.delete(removing);
    });
    const [window, work] = await activities[round % 3](app, round);
    const interrupted = work().catch(() => {});
    await new Promise((resolve) => setTimeout(resolve, random() * window));
    await app.page.close();
    await interrupted;
  }
  expect(finished.marks.length).toBeGreaterThan(0);
});
