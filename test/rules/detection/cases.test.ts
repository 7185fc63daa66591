import { readdirSync, readFileSync } from 'node:fs';

import { PdfError } from '@/features/core/pdf/PdfError';

import { readPdf } from '../../support/readPdf';
import { detect } from '../../support/scripts';

const FOLDER = 'test/fixtures/cases';
const CASES = readdirSync(FOLDER)
  .filter((file) => file.endsWith('.pdf'))
  .map((file) => ({
    file,
    ...JSON.parse(readFileSync(`${FOLDER}/${file.replace('.pdf', '.truth.json')}`, 'utf8')),
  }));

const bare = (text) => text.toUpperCase().replace(/[^\p{L}\p{N}]/gu, '');

test.each(CASES.filter(({ refused }) => refused))('$file is refused', async ({ file }) => {
  await expect(readPdf(readFileSync(`${FOLDER}/${file}`))).rejects.toBeInstanceOf(PdfError);
});

test.each(CASES.filter(({ refused }) => !refused))(
  '$file gives its scenes',
  async ({ file, scenes: wanted }) => {
    const { scenes } = detect(await readPdf(readFileSync(`${FOLDER}/${file}`)));
    expect(scenes.map(({ heading }) => bare(heading))).toEqual(
      wanted.map(({ heading }) => bare(heading)),
    );
    wanted.forEach(({ page, y, number, omitted, ie, location, timeOfDay }, index) => {
      const scene = scenes[index];
      // The labels give a range by its first number.
      const printed = scene.numberPrinted ? scene.number.replace(/-\d+$/, '') : '';
      expect([scene.startPage, scene.omitted, printed]).toEqual([page, omitted, number ?? '']);
      expect(Math.abs(scene.startY - y)).toBeLessThan(2);
      if (!location) return;
      expect(scene.ie).toBe(ie);
      expect(location.map(bare)).toContain(bare(scene.location));
      expect(timeOfDay.map(bare)).toContain(bare(scene.timeOfDay));
    });
  },
);
