import type { Reading } from '@/model/scene';
import { groupBy } from '@/utils/collections';

import type { Row } from './rows';
import type { Script } from './script';

/** A stamp or a caption on a scanned page is no more than this many different lines. */
const STRAY_LINES = 3;
const SAMPLE_ROWS = 12;

/** A font with no map to letters extracts as punctuation, or as letters with too few vowels. */
function isGarbled(rows: readonly Row[]): boolean {
  const sample = rows
    .slice(0, SAMPLE_ROWS)
    .map(({ text }) => text)
    .join('')
    .replace(/[\s._=-]/g, '');
  if (sample.length < 40) return false;
  const latin = sample.replace(/[^a-z]/gi, '');
  if (latin.length < sample.length / 2)
    return sample.replace(/[^\p{L}\p{M}]/gu, '').length < 0.4 * sample.length;
  return latin.length > 100 && latin.replace(/[^aeiouy]/gi, '').length < 0.22 * latin.length;
}

/** Says how much of the file gave usable text, given the pages on which scenes were found. */
export function assessReading({ pages, rows }: Script, scenePages: ReadonlySet<number>): Reading {
  const rowsByPage = groupBy(rows, ({ page }) => page);
  const states = groupBy(pages, ({ page, hasPicture }) => {
    const onPage = rowsByPage.get(page) ?? [];
    if (scenePages.has(page)) return 'read';
    if (hasPicture && new Set(onPage.map(({ text }) => text)).size <= STRAY_LINES) return 'scanned';
    if (onPage.length === 0) return 'blank';
    return isGarbled(onPage) ? 'garbled' : 'read';
  });
  const [read, scanned, garbled] = (['read', 'scanned', 'garbled'] as const).map(
    (state) => states.get(state)?.map(({ page }) => page) ?? [],
  );
  const unreadPages = [...scanned, ...garbled].sort((a, b) => a - b);
  if (garbled.length > read.length) return { outcome: 'garbled', unreadPages };
  if (read.length === 0) return { outcome: 'noText', unreadPages };
  if (unreadPages.length > 0) return { outcome: 'partlyScanned', unreadPages };
  return { outcome: scenePages.size > 0 ? 'complete' : 'noHeadings', unreadPages };
}
