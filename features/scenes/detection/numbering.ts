import { shareOf } from '@/utils/collections';

import type { SplitRow } from './margins';
import { bareNumber, isSceneNumber, spanReader } from './sceneNumber';
import { isTime, YEAR } from './timeWords';
import { blankBrackets, wordsOf } from './wording';

/** Where this script prints its scene numbers. */
export interface Numbering {
  left: boolean;
  /** The left numbers stand in the margin, not in the line. */
  leftInMargin: boolean;
  right: boolean;
  /** The only number comes straight after the heading: `INT. HALL - NIGHT 12`. */
  trailing: boolean;
}

function splitLastWord(body: string): { before: string; number: string } | undefined {
  const space = body.lastIndexOf(' ');
  const number = bareNumber(body.slice(space + 1));
  return space > 0 && isSceneNumber(number) ? { before: body.slice(0, space), number } : undefined;
}

/** Story days (`DAY 1`, `DAY 1`, `DAY 2`), years and house numbers don't climb scene by scene. */
function hasTrailingNumbers(headings: readonly SplitRow[]): boolean {
  const endings = headings.flatMap(({ body }) => splitLastWord(body) ?? []);
  const spanOf = spanReader(endings.map(({ number }) => number));
  const climbs = endings.slice(1).map(({ number }, index) => {
    const previous = endings[index].number;
    const step = (spanOf(number)?.first ?? 0) - (spanOf(previous)?.last ?? 0);
    return number !== previous && step >= 0 && step <= 5;
  });
  return (
    endings.length > 0.6 * headings.length &&
    shareOf(climbs, (climbed) => !climbed) <= 0.2 &&
    shareOf(endings, ({ number }) => YEAR.test(number)) < 0.5 &&
    (endings.length > 2 ||
      endings.some(({ before }) => isTime(wordsOf(blankBrackets(before)).slice(-1))))
  );
}

/** Learns the numbering style from the rows that start with a keyword. */
export function learnNumbering(headings: readonly SplitRow[]): Numbering {
  const numbered = headings.filter(({ left }) => left);
  const left = numbered.length > 0.2 * headings.length;
  const isTwin = (split: SplitRow): boolean =>
    (split.right ?? splitLastWord(split.body)?.number) === split.left;
  return {
    left,
    leftInMargin: shareOf(numbered, ({ leftInMargin }) => leftInMargin) > 0.5,
    right: left ? shareOf(numbered, isTwin) >= 0.3 : shareOf(headings, ({ right }) => right) > 0.2,
    trailing: !left && hasTrailingNumbers(headings),
  };
}

/** Decides by the script's style whether the end of a row is its scene number or part of its text. */
export function settleRightNumber(split: SplitRow, numbering: Numbering): SplitRow {
  const { row, left, body, bodyStart, right } = split;
  if (right) {
    const isText = numbering.left
      ? !numbering.right && left && right !== left
      : !isSceneNumber(right);
    return isText ? { ...split, body: row.text.slice(bodyStart), right: undefined } : split;
  }
  // A long heading runs into the right-hand number, with or without a space.
  const twinAt =
    left && (numbering.right || !numbering.left)
      ? body.replace(/\.$/, '').length - left.length
      : -1;
  if (left && twinAt > 0 && body.startsWith(left, twinAt) && !/\d/.test(body[twinAt - 1])) {
    return { ...split, body: body.slice(0, twinAt).trimEnd(), right: left };
  }
  const ending = numbering.trailing || /#\w+#$/.test(body) ? splitLastWord(body) : undefined;
  return ending
    ? { ...split, body: ending.before.replace(/ [-–—]+$/, ''), right: ending.number }
    : split;
}
