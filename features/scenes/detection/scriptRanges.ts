import { clamp } from '@/model/geometry';
import type { PageText, TextLine } from '@/model/pageText';

import type { SplitRow } from './margins';
import type { Script } from './script';

/** The pages with all that is not script marked, so that no mark captures it. */
export function withScriptRanges(
  { pages, rows, starred }: Script,
  headings: readonly SplitRow[],
): PageText[] {
  const headingOf = new Map(headings.map((heading) => [heading.row, heading]));
  const whole = new Set<TextLine>();
  const ranges = new Map<TextLine, [number, number]>();
  for (const row of rows) {
    const { bodyStart = 0, body = row.text } = headingOf.get(row) ?? {};
    let start = bodyStart;
    for (const line of row.lines) {
      const { length } = line.text;
      const end = start + body.length;
      if (start <= 0 && end >= length && !starred.has(line)) whole.add(line);
      else ranges.set(starred.get(line) ?? line, [clamp(start, 0, length), clamp(end, 0, length)]);
      start -= length + 1;
    }
  }
  return pages.map((page) => ({
    ...page,
    lines: page.lines.map((line): TextLine => {
      if (!whole.has(line)) return { ...line, scriptRange: ranges.get(line) ?? [0, 0] };
      return line.scriptRange ? { ...line, scriptRange: undefined } : line;
    }),
  }));
}
