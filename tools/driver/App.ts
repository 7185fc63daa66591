import { readFileSync } from 'node:fs';

import type { FileChooser, Locator, Page } from '@playwright/test';

import { type Word, wordsOfPage } from '@/features/annotations/rules/words';
import { centreOf, type Point } from '@/model/geometry';
import type { Changes, RecordKind, RecordOf } from '@/model/records';

import { Fingers } from './Fingers';

export type Pdf = Parameters<FileChooser['setFiles']>[0];

/** Uses the app in a browser as a person would, for the tests, the benchmark and screenshots. */
export class App {
  readonly fingers: Fingers;

  constructor(readonly page: Page) {
    this.fingers = new Fingers(page);
  }

  /** The control with this label, or whose first line it is. Of several, the one in front. */
  control(name: string, role: Parameters<Page['getByRole']>[0] = 'button'): Locator {
    const titled = this.page
      .getByRole(role)
      .filter({ has: this.page.getByText(name, { exact: true }) });
    return this.page.getByRole(role, { name, exact: true }).or(titled).last();
  }

  tap(...control: Parameters<App['control']>): Promise<void> {
    return this.control(...control).tap();
  }

  field(name: string): Locator {
    return this.page
      .getByLabel(name, { exact: true })
      .and(this.page.locator('input:visible, textarea:visible'));
  }

  /** Types into each field and leaves it. */
  async fill(fields: Record<string, string>): Promise<void> {
    for (const [name, text] of Object.entries(fields)) {
      await this.field(name).tap();
      await this.field(name).fill(text);
      await this.field(name).blur();
    }
  }

  all(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async pick(pdf: Pdf, button: string = 'Import'): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles(pdf);
  }

  async import(pdf: Pdf): Promise<void> {
    await this.pick(pdf);
    await this.control('Confirm').waitFor();
  }

  async confirm(): Promise<void> {
    await this.tap('Confirm');
    await this.page.locator('canvas[data-page]').waitFor();
  }

  async shownPage(): Promise<number> {
    return Number(await this.page.getByRole('slider').getAttribute('aria-valuenow'));
  }

  async turnTo(wanted: number): Promise<void> {
    for (let shown; (shown = await this.shownPage()) !== wanted;)
      await this.tap(shown < wanted ? 'Next page' : 'Previous page');
    await this.page.locator(`canvas[data-page="${wanted}"]`).waitFor();
  }

  async chooseCategory(name: string): Promise<void> {
    await this.page.getByRole('button', { name: /^Current category/ }).tap();
    await this.tap(name, 'radio');
  }

  /** Where page points are on the screen, once the page has come to rest. */
  async onScreen(points: Point[], pageWidth: number = 612): Promise<Point[]> {
    const { x, y, width } = await this.all('script-page').evaluate(async (element) => {
      let box = '';
      for (let still = 0; still < 5;) {
        await new Promise(requestAnimationFrame);
        const now = JSON.stringify(element.getBoundingClientRect());
        [still, box] = [now === box ? still + 1 : 0, now];
      }
      return JSON.parse(box) as DOMRect;
    });
    return points.map((point) => ({
      x: x + (point.x * width) / pageWidth,
      y: y + (point.y * width) / pageWidth,
    }));
  }

  /** Drags a finger through page points. One point is a tap. */
  async touch(...path: Point[]): Promise<void> {
    await this.fingers.drag(await this.onScreen(path));
  }

  /** A word on the page on show. */
  async word(text: string, occurrence: number = 0): Promise<Word> {
    const shown = await this.shownPage();
    const words = (await this.stored('pages'))
      .filter(({ page }) => page === shown)
      .flatMap(wordsOfPage);
    return words.filter((word) => word.text === text)[occurrence];
  }

  /** Drags from word to word. One word is a tap. */
  async touchWords(...texts: string[]): Promise<void> {
    await this.touch(...(await Promise.all(texts.map((text) => this.word(text)))).map(centreOf));
  }

  async share(format: string): Promise<{ name: string; bytes: Buffer }> {
    await this.tap(format, 'radio');
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tap(`Share ${format}`),
    ]);
    return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
  }

  /** What the database holds. */
  stored<Kind extends RecordKind>(kind: Kind): Promise<RecordOf<Kind>[]> {
    const records = this.page.evaluate(
      async (name: RecordKind) => (await slugmark.services.openRepository()).list(name),
      kind,
    );
    return records as Promise<RecordOf<Kind>[]>;
  }

  /** Writes straight to the database, and restarts the app on it. */
  async seed(changes: Changes): Promise<void> {
    await this.page.evaluate(
      async (json) => (await slugmark.services.openRepository()).save(JSON.parse(json)),
      JSON.stringify(changes),
    );
    await this.page.reload();
  }
}
