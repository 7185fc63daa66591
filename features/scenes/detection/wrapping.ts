import type { Candidate } from './candidates';
import { segmentsOf } from './fields';
import type { Layout } from './layout';
import { splitMargins } from './margins';
import type { Row } from './rows';
import { isTime } from './timeWords';
import { isPureTag, saysOmitted, TRANSITION } from './vocabulary';
import { isMostlyUppercase } from './wording';

export interface WholeHeading extends Candidate {
  heading: string;
  /** A line beneath that may be the rest of the heading, though a blank line sets it apart. */
  possibleEnd?: string;
}

const MAX_LINES = 6;
/** Headings often wrap earlier than action does, to leave room for the right-hand number. */
const NUMBER_ROOM = 0.85;

const isUnfinished = (text: string): boolean => /([-–—,/&+]|\([^)]*|\[[^\]]*)$/.test(text);
const endsInTime = (text: string): boolean =>
  isTime(segmentsOf(text).at(-1)?.words.slice(-1) ?? []);
const isOnlyTimeOrTag = (text: string): boolean =>
  segmentsOf(text).every(({ words }) => isTime(words) || isPureTag(words));

function joinRows(
  candidate: Candidate,
  rows: readonly Row[],
  layout: Layout,
  starts: ReadonlySet<number>,
): WholeHeading {
  const whole: WholeHeading = { ...candidate, heading: candidate.body };
  let lastLine = candidate.body;
  for (
    let at = candidate.index + 1;
    at < candidate.index + MAX_LINES && rows[at] && !starts.has(at);
    at++
  ) {
    const [above, row] = [rows[at - 1], rows[at]];
    const split = splitMargins(row, layout);
    const [text, x] = split.leftInMargin
      ? [split.body, split.bodyX]
      : [row.text.slice(0, split.bodyStart + split.body.length), row.x];
    const isNextLine = layout.isNextLine(above, row);
    const isAligned = x > candidate.row.x - 4 && x < candidate.bodyX + (isNextLine ? 50 : 4);
    const closesBracket = /\([^)]*$/.test(whole.heading) && /^[^(]*\)/.test(text);
    const isCapitals = isMostlyUppercase(text) && !/(^| )\p{Ll}{2,}[^)]*$/u.test(text);
    if (!isAligned || !(isCapitals || closesBracket) || TRANSITION.test(text)) break;

    const letterWidth = row.lines[0].width / row.lines[0].text.length;
    const wanted = (lastLine.length + 1 + text.split(' ')[0].length) * letterWidth;
    const inset = Math.max(0, candidate.bodyX - layout.actionLeft(row.page));
    const isFull = inset + wanted > NUMBER_ROOM * layout.actionWidth;
    const endsBlock = !layout.isNextLine(row, rows[at + 1]);
    const isComplete = endsInTime(whole.heading);
    const isTail = isOnlyTimeOrTag(text);
    const joins = isNextLine
      ? isUnfinished(whole.heading) ||
        (isTail && !isComplete && endsInTime(text)) ||
        (isFull && (endsBlock || isTail || !isComplete)) ||
        (endsBlock && (/^[-–—]/.test(text) || (!isComplete && endsInTime(text))))
      : isUnfinished(whole.heading) && endsBlock && (closesBracket || endsInTime(text));
    if (!joins) return isFull && !isComplete && endsBlock ? { ...whole, possibleEnd: text } : whole;

    whole.heading += /\p{L}-$/u.test(whole.heading) && !isTail ? text : ` ${text}`;
    if (!whole.left && !whole.right)
      [whole.left, whole.right] = [split.leftInMargin ? split.left : undefined, split.right];
    lastLine = text;
  }
  return whole;
}

/** Joins each heading that wraps onto the lines beneath it. */
export function joinWrapped(
  candidates: readonly Candidate[],
  rows: readonly Row[],
  layout: Layout,
): WholeHeading[] {
  const starts = new Set(
    candidates
      .filter(({ keyword, verdict }) => keyword ?? verdict === 'scene')
      .map(({ index }) => index),
  );
  const wholes = candidates.map((candidate) =>
    saysOmitted(candidate.body) || !isMostlyUppercase(candidate.body)
      ? { ...candidate, heading: candidate.body }
      : joinRows(candidate, rows, layout, starts),
  );
  return wholes.filter(({ index, body }, at) => {
    const before = wholes[at - 1];
    return (
      starts.has(index) ||
      before?.index !== index - 1 ||
      !before.heading.slice(before.body.length).includes(body)
    );
  });
}
