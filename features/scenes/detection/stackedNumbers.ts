import type { KeywordFinder } from './keywords';
import type { Layout } from './layout';
import type { SplitRow } from './margins';
import type { Row } from './rows';
import { bareNumber, isSceneNumber, RANGE_WORD, SCENE_NUMBER } from './sceneNumber';
import { saysOmitted } from './vocabulary';

const PIECE = `${RANGE_WORD}|(?:${RANGE_WORD} ?)?${SCENE_NUMBER}\\.?(?: ?${RANGE_WORD})?`;
/** A piece of a range, then perhaps the word for omitted, then perhaps the same piece again. */
const STACKED = new RegExp(`^(${PIECE})(?: (\\D+?))??(?: \\1)?$`);
const NUMBER_LAST = new RegExp(
  `^(\\p{L}+):? (?:(?:SCENES?|SC\\.?) )?\\(?(${SCENE_NUMBER})\\)?\\.?$`,
  'u',
);
const STARTS_AS_PIECE = new RegExp(`^(?:${RANGE_WORD}|\\S*\\d)`);
const JOINS = new RegExp(`${RANGE_WORD}\\n|\\n${RANGE_WORD}`);

function pieceOf(row: Row | undefined): { piece: string; word?: string } | undefined {
  if (!row || row.text.length > 50 || !STARTS_AS_PIECE.test(row.text)) return undefined;
  const [, piece, word] = STACKED.exec(row.text.replace(/^(.+) \1$/, '$1')) ?? [];
  return piece && (!word || saysOmitted(word)) ? { piece, word } : undefined;
}

/** An omitted range may be stacked down the margin: 22 / thru / 26. */
function withStackedRange(split: SplitRow, index: number, rows: readonly Row[]): SplitRow {
  const own = pieceOf(split.row);
  if (!own?.word) return split;
  let range = own.piece;
  for (const step of [-1, 1]) {
    for (let at = index + step; rows[at]?.page === split.row.page; at += step) {
      const next = pieceOf(rows[at]);
      const pair = step < 0 ? [next?.piece, range] : [range, next?.piece];
      if (!next || !JOINS.test(pair.join('\n'))) break;
      range = pair.join(' ');
    }
  }
  const left = bareNumber(range).replace(/\. /g, ' ').replace(/ ?- ?/g, '-');
  return range === own.piece
    ? split
    : { ...split, left, leftInMargin: true, body: own.word, right: undefined };
}

/** A row that holds nothing but a scene number, in one margin or both. */
function loneNumber(row: Row | undefined): string | undefined {
  const numbers = new Set(row?.lines.map(({ text }) => bareNumber(text)));
  const [number] = numbers;
  return numbers.size === 1 && isSceneNumber(number) ? number : undefined;
}

/** Gathers a number that is not printed beside its heading, but above, below or after it. */
export function withNeighbouringNumbers(
  split: SplitRow,
  index: number,
  rows: readonly Row[],
  layout: Layout,
  findKeyword: KeywordFinder,
): SplitRow {
  const { row, body, left, right } = split;
  if (!findKeyword(body)) {
    const [, word, number] = (!left && /\d/.test(body) && NUMBER_LAST.exec(body)) || [];
    return word && saysOmitted(word)
      ? { ...split, body: word, left: number }
      : withStackedRange(split, index, rows);
  }
  if (left ?? right) return split;
  const [above, below] = [rows[index - 1], rows[index + 1]];
  const margin = layout.actionLeft(row.page);
  const isTitled = above?.page === row.page && /^SC/i.test(above.text);
  const leads =
    layout.isNextLine(above, row) &&
    above.x < margin + 10 &&
    !layout.isNextLine(rows[index - 2], above);
  const hangs = layout.isNextLine(row, below) && below.x < margin - 10;
  const number =
    (isTitled || leads ? loneNumber(above) : undefined) ?? (hangs ? loneNumber(below) : undefined);
  return number ? { ...split, left: number, leftInMargin: true } : split;
}
