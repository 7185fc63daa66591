import { readFileSync } from 'node:fs';

import { test as base, expect } from '@playwright/test';
import { parse } from 'csv-parse/sync';

import { newMark } from '@/features/annotations/rules/marks';
import { boxes } from '@/features/annotations/rules/shapes';
import { saving } from '@/model/records';
import { App } from '@/tools/driver/App';
import { serveWebBuild } from '@/tools/driver/serve';
import { pdfOf, typeset } from '@/tools/typeset';

export { expect };

export const SAMPLE = 'assets/sample.pdf';
export const casePdf = (name) => `test/fixtures/cases/${name}.pdf`;
export const asFile = (name, bytes) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.from(bytes),
});
export const renamed = (path, name) => asFile(name, readFileSync(path));
export const scriptFile = async (source) => asFile('script.pdf', await pdfOf(typeset(source)));
export const readCsv = (bytes) => parse(bytes, { bom: true, columns: true });

export class TestApp extends App {
  async open(pdf) {
    await this.import(pdf);
    await this.confirm();
  }

  expectMarks(...labels) {
    return expect
      .poll(() => this.all('mark').evaluateAll((marks) => marks.map((mark) => mark.ariaLabel)))
      .toEqual(labels);
  }

  expectStored(kind) {
    return expect.poll(() => this.stored(kind));
  }

  /** A list's rows from top to bottom. Recycled rows are out of order in the document, or parked off it. */
  listed(testId, read = (row) => row.text) {
    return this.all(testId)
      .evaluateAll((rows) =>
        rows
          .map((row) => ({
            top: row.getBoundingClientRect().top,
            text: row.innerText.replace(/[\s\p{Co}]+/gu, ' ').trim(),
            cells: Object.fromEntries(
              [...row.querySelectorAll('[aria-label]')].map(({ ariaLabel }) =>
                ariaLabel.split(/: (.*)/s),
              ),
            ),
          }))
          .sort((a, b) => a.top - b.top),
      )
      .then((rows) => rows.map(read));
  }

  expectListed(testId) {
    return expect.poll(() => this.listed(testId));
  }

  expectColumn(name) {
    return expect.poll(() => this.listed('table-row', ({ cells }) => cells[name]));
  }

  /** Stores marks beneath the headings of the numbered scenes. */
  async seedMarks(marks) {
    await this.expectStored('projects').toMatchObject([{ scenesConfirmed: true }]);
    const [scenes, categories] = [await this.stored('scenes'), await this.stored('categories')];
    const annotations = marks.map(({ scene: number, category = 'Cast', ...details }, index) => {
      const {
        id: sceneId,
        projectId,
        startPage: page,
        startY,
      } = scenes.find((scene) => scene.number === number);
      const categoryId = categories.find(({ name }) => name === category).id;
      const shape = boxes([{ x: 108 + (index % 400), y: startY + 24, w: 36, h: 12 }]);
      return {
        ...newMark({ projectId, categoryId, page, type: 'highlight' }, shape),
        sceneId,
        ...details,
      };
    });
    await this.seed({ annotations: saving(annotations) });
  }
}

export const test = base.extend({
  origin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures wanted from this pattern
    async ({}, provide) => {
      const { url, server } = await serveWebBuild();
      await provide(url);
      server.close();
    },
    { scope: 'worker' },
  ],
  app: async ({ page, origin }, provide) => {
    const uncaught = [];
    page.on('pageerror', (error) => uncaught.push(error.stack));
    await page.goto(origin);
    await provide(new TestApp(page));
    expect(uncaught).toEqual([]);
  },
});

/** Prints HTML as a phone would, and reads each page's text back with pdf.js. */
export async function printed(context, html) {
  const page = await context.newPage();
  await page.setContent(html.toString());
  const data = new Uint8Array(await page.pdf({ preferCSSPageSize: true }));
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data, verbosity: 0 }).promise;
  return Promise.all(
    Array.from({ length: pdf.numPages }, async (_, index) => {
      const sheet = await pdf.getPage(index + 1);
      const { items } = await sheet.getTextContent();
      return {
        text: items
          .map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str))
          .join('')
          .replace(/\s+/g, ' '),
        spare:
          sheet.view[2] -
          Math.max(
            ...items.map(({ transform, width, str }) => (str.trim() ? transform[4] + width : 0)),
          ),
      };
    }),
  );
}
