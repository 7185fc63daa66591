import { shareOf } from '@/utils/collections';

import { type KeywordFinder, type KeywordMatch, repairKeyword } from './keywords';
import type { Layout } from './layout';
import { splitMargins, type SplitRow } from './margins';
import { learnNumbering, type Numbering, settleRightNumber } from './numbering';
import type { Row } from './rows';
import { isSceneNumber } from './sceneNumber';
import type { Script } from './script';
import { withNeighbouringNumbers } from './stackedNumbers';
import { isTimeWord, YEAR } from './timeWords';
import { saysOmitted, TRANSITION } from './vocabulary';
import { isMostlyUppercase, isProse, wordsOf } from './wording';

/**
 * `doubtful` is a scene that Review points at, `ifInSequence` is one only if its number fits between
 * its neighbours', and `suggestion` is offered to the user.
 */
export type Verdict = 'scene' | 'doubtful' | 'ifInSequence' | 'suggestion';

export interface Candidate extends SplitRow {
  /** The row's place among the script's rows. */
  index: number;
  keyword?: KeywordMatch;
  /** The heading with its keyword spelled right, where OCR damaged it. */
  repaired?: string;
  verdict: Verdict;
}

type Unjudged = Omit<Candidate, 'verdict'>;

interface Habits {
  rows: readonly Row[];
  layout: Layout;
  numbering: Numbering;
  hasKeywords: boolean;
  /** This writer doesn't put headings in capitals. */
  mixedCase: boolean;
  /** This writer says INTERIOR for INT. */
  spellsOut: boolean;
  /** Headings have a blank line above them. */
  setApart: boolean;
}

const INDENT = 30;

const tellsTime = (text: string): boolean => wordsOf(text).some(isTimeWord);

type Place = Record<'indented' | 'inDialogue' | 'inParagraph' | 'alone', boolean>;

function placeOf({ index, row, bodyX }: Unjudged, { rows, layout, setApart }: Habits): Place {
  const above = rows[index - 1];
  const follows = layout.isNextLine(above, row) && !TRANSITION.test(above.text);
  const indented = bodyX > layout.actionLeft(row.page) + INDENT;
  return {
    indented,
    inDialogue: indented && follows && above.x > layout.actionLeft(row.page) + INDENT,
    inParagraph: follows && setApart && !isMostlyUppercase(above.text),
    alone: !follows && !layout.isNextLine(row, rows[index + 1]),
  };
}

function judgeKeywordRow(
  row: Unjudged,
  keyword: KeywordMatch,
  habits: Habits,
): Verdict | undefined {
  const { indented, inDialogue, inParagraph, alone } = placeOf(row, habits);
  const { left, right, body } = row;
  const isUpper = isMostlyUppercase(body);
  const isNumbered = left ? row.leftInMargin || left === right || (isUpper && !inDialogue) : right;
  if (isNumbered && (isUpper || !inDialogue)) return 'scene';

  const timed = tellsTime(keyword.rest);
  const words = wordsOf(keyword.rest);
  // EST. 1892 on a sign, or a telephone extension.
  const isFigure = YEAR.test(words[0] ?? '')
    ? /^EST/i.test(keyword.keyword)
    : !/\p{L}/u.test(keyword.rest);
  if (isFigure && !timed && !keyword.leadIn)
    return alone && !indented && !YEAR.test(words[0]) ? 'suggestion' : undefined;
  if (inDialogue) return undefined;

  if (!isUpper) {
    const hasStop = /^[.:/]/.test(body.slice(keyword.keyword.length));
    if (inParagraph || keyword.leadIn || !(hasStop || (timed && alone))) return undefined;
    const startsAsHeading = isMostlyUppercase(keyword.keyword) && !indented && !keyword.spelledOut;
    if (isProse(body))
      return startsAsHeading && /^[^\p{Ll}]{3}/u.test(keyword.rest) ? 'doubtful' : 'suggestion';
    return habits.mixedCase || left || (startsAsHeading && (alone || timed))
      ? 'scene'
      : 'suggestion';
  }
  if (keyword.spelledOut)
    return (timed || (habits.spellsOut && !indented)) && !inParagraph ? 'scene' : 'suggestion';
  if (inParagraph) return timed ? 'doubtful' : 'suggestion';
  return timed || !(indented || keyword.leadIn) ? 'scene' : 'doubtful';
}

function judgeNumberedRow(row: Unjudged, habits: Habits): Verdict | undefined {
  const { numbering, hasKeywords, layout } = habits;
  const { left, right, body, leftInMargin } = row;
  const { inParagraph, inDialogue, indented } = placeOf(row, habits);
  const isUpper = isMostlyUppercase(body);
  if (saysOmitted(body) && (isUpper || leftInMargin || !inDialogue)) return 'scene';
  if (!/\p{L}{2}|\p{Lu}\.\p{Lu}/u.test(body))
    return left === right && YEAR.test(body) ? 'ifInSequence' : undefined;
  if (left && left === right && isSceneNumber(left)) return leftInMargin ? 'scene' : 'ifInSequence';
  if (!left)
    return !numbering.left &&
      hasKeywords &&
      (numbering.right || numbering.trailing) &&
      isUpper &&
      !indented
      ? 'ifInSequence'
      : undefined;

  if (row.row.x > layout.actionLeft(row.row.page) + INDENT) return undefined;
  if (!numbering.left) return !hasKeywords && leftInMargin && isUpper ? 'ifInSequence' : undefined;
  const isOutside = row.row.x < layout.actionLeft(row.row.page) - 10;
  const isInStyle = numbering.leftInMargin
    ? leftInMargin && (isUpper || isOutside)
    : isUpper && !numbering.right;
  return isInStyle && (isOutside || !inParagraph) ? 'ifInSequence' : undefined;
}

/** A line set like a heading that ends in a time, or that a stray mark keeps from being one. */
function looksLikeHeading(row: Unjudged, habits: Habits, findKeyword: KeywordFinder): boolean {
  const { text } = row.row;
  const { indented, inParagraph } = placeOf(row, habits);
  if (indented || inParagraph || /\p{Ll}{3}/u.test(text) || TRANSITION.test(text)) return false;
  if (findKeyword(text.replace(/^\S{1,3} /, ''))) return true;
  if (saysOmitted(text)) return habits.numbering.left;
  return /^[^:"“]+\S ?(?:[-–—]+ |--|[–—])(DAY|NIGHT|MORNING|AFTERNOON|EVENING|DAWN|DUSK)\.?$/.test(
    text,
  );
}

/** Finds every row that may start a scene, and weighs the page's evidence for each. */
export function findCandidates({ rows, layout, keywords, findKeyword }: Script): Candidate[] {
  const possible = rows.flatMap((row, index): Unjudged | [] => {
    // Most rows are plain sentences, and are passed over at the cost of one test.
    const isPlain = row.lines.length === 1 && /^\D{0,4}[a-z]\D*$/.test(row.text);
    if (isPlain && !findKeyword(row.text)) return [];
    const split = splitMargins(row, layout);
    return { ...split, index, keyword: findKeyword(split.body) };
  });
  const titled = possible.filter(({ keyword, body }) => keyword && !isProse(body));
  const spellsOut =
    titled.length > 1 && shareOf(titled, ({ keyword }) => keyword?.spelledOut) > 0.5;
  const keyworded = titled.filter(({ keyword }) => spellsOut || !keyword?.spelledOut);
  const capitals = keyworded.filter(({ body }) => isMostlyUppercase(body));
  const mixedCase = keyworded.length - capitals.length > Math.max(2, capitals.length / 4);
  const headings = mixedCase ? keyworded : capitals;
  const habits: Habits = {
    rows,
    layout,
    numbering: learnNumbering(headings),
    hasKeywords: headings.length > 0,
    mixedCase,
    spellsOut,
    setApart: shareOf(headings, ({ index, row }) => layout.isNextLine(rows[index - 1], row)) <= 0.5,
  };

  return possible.flatMap((found): Candidate | [] => {
    const isCue =
      !found.keyword &&
      !found.left &&
      !found.right &&
      found.bodyX > layout.actionLeft(found.row.page) + 3 * INDENT;
    if (isCue) return [];
    const split = withNeighbouringNumbers(
      settleRightNumber(found, habits.numbering),
      found.index,
      rows,
      layout,
      findKeyword,
    );
    const row = { ...split, index: found.index, keyword: findKeyword(split.body) };
    const isNumbered = Boolean(row.left ?? row.right);
    const repaired =
      row.keyword || !isMostlyUppercase(row.body) ? undefined : repairKeyword(row.body, keywords);
    if (repaired && (row.leftInMargin || row.right || tellsTime(row.body))) {
      return { ...row, repaired, keyword: findKeyword(repaired), verdict: 'scene' };
    }
    const verdict = row.keyword
      ? judgeKeywordRow(row, row.keyword, habits)
      : ((isNumbered ? judgeNumberedRow(row, habits) : undefined) ??
        (looksLikeHeading(row, habits, findKeyword) ? 'suggestion' : undefined));
    return verdict ? { ...row, verdict } : [];
  });
}
