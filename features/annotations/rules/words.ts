import type { Rect } from '@/model/geometry';
import type { PageText, TextLine } from '@/model/pageText';
import { characterEdge, linesByRow, scriptPartsOf } from '@/model/textLine';
import { leastBy } from '@/utils/collections';
import { oncePer } from '@/utils/oncePer';

export interface Word extends Rect {
  text: string;
  /** Words on one line of one column share this. */
  line: number;
  /** In dual dialogue: n for the left column of a block, and -n for the right. Elsewhere 0. */
  column: number;
}

type Row = Omit<Word, 'line' | 'column'>[];
type Gap = [left: number, right: number];

// In line heights. Two spaces after a full stop are 1.2.
const OPENING_GUTTER = 1.5;
const NARROWEST_GUTTER = 0.8;
const NEXT_LINE = 1.7;

function wordsOn(line: TextLine): Row {
  return [...line.text.matchAll(/\S+/g)].map(({ 0: text, index }) => {
    const x = characterEdge(line, index);
    const w = Math.max(0, characterEdge(line, index + text.length) - x);
    return { text, x, y: line.y, w, h: line.height };
  });
}

/** The widest part of the gap that the row leaves blank. */
function blankPart(row: Row, [left, right]: Gap): Gap {
  const blanks = [...row, undefined].map((word, index): Gap => {
    const before = row[index - 1];
    return [Math.max(left, before ? before.x + before.w : left), Math.min(right, word?.x ?? right)];
  });
  return leastBy(blanks, ([from, to]) => from - to) ?? [0, 0];
}

/** The two columns that start at a row, if one gutter runs down between them. */
function columnsFrom(rows: Row[], first: number): [left: Row[], right: Row[]] | undefined {
  const { x, h } = rows[first][0];
  let gutter = blankPart(rows[first], [x, rows[first][rows[first].length - 1].x]);
  if (gutter[1] - gutter[0] < OPENING_GUTTER * h) return undefined;
  let end = first + 1;
  for (; rows[end] && rows[end][0].y - rows[end - 1][0].y < NEXT_LINE * h; end++) {
    const narrowed = blankPart(rows[end], gutter);
    if (narrowed[1] - narrowed[0] < NARROWEST_GUTTER * h) break;
    gutter = narrowed;
  }
  const block = rows.slice(first, end);
  const left = block.map((row) => row.filter((word) => word.x < gutter[1]));
  const right = block.map((row) => row.filter((word) => word.x >= gutter[1]));
  return left[1]?.length && right[1]?.length ? [left, right] : undefined;
}

/** The script's words on a page in reading order, without margin numbers, stars or watermarks. */
export const wordsOfPage: (page: PageText) => Word[] = oncePer((page) => {
  const rows = linesByRow(scriptPartsOf(page.lines)).map((lines) => lines.flatMap(wordsOn));
  const lines: { row: Row; column: number }[] = [];
  for (let index = 0; index < rows.length;) {
    const [left, right] = columnsFrom(rows, index) ?? [[rows[index]]];
    const column = right ? index + 1 : 0;
    lines.push(
      ...left.map((row) => ({ row, column })),
      ...(right ?? []).map((row) => ({ row, column: -column })),
    );
    index += left.length;
  }
  return lines.flatMap(({ row, column }, line) => row.map((word) => ({ ...word, line, column })));
});

/** The words as running text. A word broken at a line's end is joined after its hyphen. */
export function textOf(words: readonly Word[]): string {
  return words
    .map(({ text, line }, index) => {
      const next = words[index + 1];
      return !next || (next.line !== line && /\p{L}-$/u.test(text)) ? text : `${text} `;
    })
    .join('');
}
