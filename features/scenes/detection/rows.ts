import type { PageText, TextLine } from '@/model/pageText';
import { baselineOf, linesByRow } from '@/model/textLine';
import { leastBy } from '@/utils/collections';

/** Everything on one baseline of a page. */
export interface Row {
  page: number;
  lines: TextLine[];
  /** The lines' text with one space between them. */
  text: string;
  x: number;
  right: number;
  y: number;
  baseline: number;
  height: number;
}

export function rowOf(page: number, lines: TextLine[]): Row {
  const [first] = lines;
  const last = lines[lines.length - 1];
  const main = first === last ? first : (leastBy(lines, ({ text }) => -text.length) ?? first);
  return {
    page,
    lines,
    text: first === last ? first.text : lines.map(({ text }) => text).join(' '),
    x: first.x,
    right: last.x + last.width,
    y: main.y,
    baseline: baselineOf(main),
    height: main.height,
  };
}

export function rowsOf({ page, lines }: Pick<PageText, 'page' | 'lines'>): Row[] {
  return linesByRow(lines).map((row) => rowOf(page, row));
}

/** The line that holds an offset into the row's text, and the offset within that line. */
export function locate(row: Row, offset: number): { line: TextLine; index: number } {
  let index = offset;
  for (const line of row.lines) {
    if (index <= line.text.length) return { line, index };
    index -= line.text.length + 1;
  }
  const line = row.lines[row.lines.length - 1];
  return { line, index: line.text.length };
}
