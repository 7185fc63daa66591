import type { PageText, TextLine } from '@/model/pageText';
import { sliceLine } from '@/model/textLine';
import { groupBy } from '@/utils/collections';

import { findPageLabels, type PageLabel } from './pageLabels';
import { type Row, rowOf, rowsOf } from './rows';
import { CONTINUED, saysOmitted, TRANSITION } from './vocabulary';
import { findWatermarks } from './watermarks';

export interface Story {
  /** The script's rows, without watermarks, revision stars, headers and footers. */
  rows: Row[];
  pageLabels: string[];
  /** For a line that lost its revision star, the page's own line. */
  starred: Map<TextLine, TextLine>;
}

/** A star from a symbol font has no letter of its own. */
const STARS = /\s*[*∗✱\ufffd\ue000-\uf8ff][\s*∗✱\ufffd\ue000-\uf8ff]{0,4}$/;
const CONTINUED_ROW = new RegExp(
  `^(\\S{0,3}\\d\\S*( pt\\S*( \\d)?)? )?[([]?(${CONTINUED.source}|MORE(?=\\)))(?:[\\s\\W]|\\w{0,2}\\d\\w*\\b|pt\\b)*$`,
  'i',
);
/** How much of the page, at its top and bottom, is outside the script's own area. */
const MARGIN = 0.075;

function isContinuedRow({ text }: Row): boolean {
  return text.length < 50 && CONTINUED_ROW.test(text) && !/^\p{Ll}+\W*$/u.test(text);
}

function withoutStars(lines: TextLine[], starred: Story['starred']): TextLine[] {
  return lines.flatMap((line) => {
    const start = /[\w.,]$/.test(line.text) ? -1 : line.text.search(STARS);
    if (start <= 0) return start < 0 ? line : [];
    // *Emphasis* and f*** are the writer's own.
    if (/\*\p{L}|\p{Ll}\*\*/u.test(line.text)) return line;
    const unstarred = sliceLine(line, 0, start);
    starred.set(unstarred, line);
    return unstarred;
  });
}

/** A transition at the right of a heading's line is no part of the heading. */
function apartFromTransition(row: Row): Row | Row[] {
  const { page, lines } = row;
  const last = lines[lines.length - 1];
  const isApart =
    last.x - row.x > 200 &&
    TRANSITION.test(last.text) &&
    /\p{L}{3}/u.test(lines[lines.length - 2].text);
  return isApart ? [rowOf(page, [last]), rowOf(page, lines.slice(0, -1))] : row;
}

/** Rows in the top or bottom margin that recur, apart from their figures, on other pages. */
function runningRows(pages: readonly PageText[], rowsByPage: Row[][]): Row[] {
  const outer = rowsByPage.flatMap((rows, index) => {
    const { height } = pages[index];
    const isOuter = ({ y }: Row): boolean => y < MARGIN * height || y > (1 - MARGIN) * height;
    const isApart = (row: Row, next?: Row): boolean =>
      !next || Math.abs(next.y - row.y) > 1.5 * row.height;
    // A speaker's name also recurs at the top of pages, but has its dialogue right beneath it.
    return rows.filter(
      (row, at) => isOuter(row) && isApart(row, rows[row.y < height / 2 ? at + 1 : at - 1]),
    );
  });
  const groups = groupBy(
    outer.filter(({ text }) => !TRANSITION.test(text)),
    ({ text }) => text.replace(/\d+/g, ''),
  );
  return [...groups.values()]
    .filter((rows) => rows.length >= Math.min(3, Math.max(2, pages.length)))
    .flat();
}

function isBeyond(row: Row, label: PageLabel | undefined, { height }: PageText): boolean {
  if (!label) return false;
  return label.row.y < height / 2 ? row.y <= label.row.y : row.y >= label.row.y;
}

/** Separates the script from everything else that is printed on its pages. */
export function stripFurniture(
  pages: readonly PageText[],
  isHeading: (text: string) => boolean,
): Story {
  const watermarks = findWatermarks(pages, isHeading);
  const starred: Story['starred'] = new Map();
  const allRows = pages.map(({ page, lines }) => {
    const unmarked = lines.filter((line) => !watermarks.has(line));
    return rowsOf({ page, lines: withoutStars(unmarked, starred) }).flatMap(apartFromTransition);
  });
  const labels = findPageLabels(pages, allRows, isHeading);
  const isAtEdge = (at: number, rows: Row[]): boolean => at < 4 || at >= rows.length - 3;
  const rowsByPage = allRows.map((rows) =>
    rows.filter((row, at) => !(isAtEdge(at, rows) && isContinuedRow(row))),
  );
  const running = new Set(runningRows(pages, rowsByPage));
  const isScene = (row: Row): boolean =>
    row.lines.some(({ text }) => isHeading(text) || saysOmitted(text));
  return {
    rows: rowsByPage.flatMap((rows, index) =>
      rows.filter(
        (row) => !(running.has(row) || isBeyond(row, labels[index], pages[index])) || isScene(row),
      ),
    ),
    pageLabels: labels.map((found) => found?.label ?? ''),
    starred,
  };
}
