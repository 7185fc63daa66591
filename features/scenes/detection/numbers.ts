import type { Doubt } from '@/model/scene';
import { leastBy } from '@/utils/collections';

import type { Candidate } from './candidates';
import type { Row } from './rows';
import { isSceneNumber, numberBetween, type SpanReader, spanReader } from './sceneNumber';
import { CONTINUED, saysOmitted } from './vocabulary';
import { isMostlyUppercase } from './wording';
import type { WholeHeading } from './wrapping';

export interface NumberedCandidate extends WholeHeading {
  printed?: string;
  numberDoubt?: Doubt;
}

const MISREAD_FIGURES: Record<string, string> = {
  l: '1',
  I: '1',
  i: '1',
  '|': '1',
  O: '0',
  o: '0',
  S: '5',
  Z: '2',
  B: '8',
};
/** How far ahead a number may jump when no later number bounds it. */
const MAX_LEAP = 5;

/** What a margin may say: as printed, and with OCR's stray spaces and look-alike letters put right. */
function readingsOf(margin: string | undefined): string[] {
  if (!margin) return [];
  const closed = isSceneNumber(margin) ? margin : margin.replace(/[^\w|]/g, '');
  const asFigures = (text: string): string =>
    text.replace(/./g, (letter) => MISREAD_FIGURES[letter] ?? letter);
  const readings = [
    margin,
    closed,
    asFigures(closed.slice(0, -1)) + closed.slice(-1),
    asFigures(closed),
  ];
  return readings.filter((reading) => isSceneNumber(reading) && !/^l+\d/.test(reading));
}

/** The number where nothing on the page speaks against it. */
function plainNumber({ left, right }: Candidate): string | undefined {
  const [fromLeft, fromRight] = [readingsOf(left)[0], readingsOf(right)[0]];
  return left && right && fromLeft !== fromRight ? undefined : (fromLeft ?? fromRight);
}

/** 0 where the number follows on, a little where it only fits, and 1 or more where it doesn't. */
function misfit(
  number: string,
  before: string | undefined,
  after: string | undefined,
  spanOf: SpanReader,
): number {
  const { first = 0, last = 0 } = spanOf(number) ?? {};
  const high = after === undefined ? undefined : spanOf(after)?.first;
  const low =
    (before === undefined ? undefined : spanOf(before)?.last) ??
    Math.max(0, (high ?? 0) - MAX_LEAP);
  if (number === before || number === after) return 1;
  const isBounded = high !== undefined && high >= low;
  if (first < low || (isBounded ? last > high : first > low + MAX_LEAP)) return 2;
  return first <= low + 1 ? 0 : 0.5;
}

function disagreement({ left, right }: Candidate, printed: string): Doubt | undefined {
  const margins = [left, right].map(readingsOf);
  const other = margins.find((readings) => readings.length > 0 && !readings.includes(printed))?.[0];
  if (!other) return undefined;
  return {
    kind: 'marginsDisagree',
    reason: `The left margin says ${left} and the right margin says ${right}.`,
    fix: { label: `Use ${other}`, fields: { number: other } },
  };
}

/** A page top that carries on the scene before it, under that scene's number or heading. */
function carriesOn(
  found: NumberedCandidate,
  previous: NumberedCandidate | undefined,
  rows: readonly Row[],
): boolean {
  const isPageTop = rows[found.index - 2]?.page !== found.row.page;
  if (!previous || found.printed !== previous.printed) return false;
  // A stacked range may say OMITTED beside both of its ends.
  if (!isPageTop) return saysOmitted(found.body) && found.body === previous.body;
  if (found.printed)
    return !found.keyword || (CONTINUED.test(found.body) && !CONTINUED.test(previous.body));
  return (
    found.body.startsWith(previous.body) &&
    /^\W*CONTINUED\W*\d*\W*$/.test(found.body.slice(previous.body.length))
  );
}

/** Reads each scene's printed number from both margins and its place in the sequence. */
export function readNumbers(
  candidates: readonly WholeHeading[],
  rows: readonly Row[],
): NumberedCandidate[] {
  const sure = candidates.map((found) =>
    found.verdict === 'scene' ? plainNumber(found) : undefined,
  );
  const spanOf = spanReader(sure.filter((number) => number !== undefined));
  const nextSure: (string | undefined)[] = [];
  for (let at = candidates.length - 2; at >= 0; at--)
    nextSure[at] = sure[at + 1] ?? nextSure[at + 1];

  let before: string | undefined;
  let previous: NumberedCandidate | undefined;
  return candidates.flatMap((candidate, at): NumberedCandidate | [] => {
    if (candidate.verdict === 'suggestion') return candidate;
    const fit = (number: string): number => misfit(number, before, nextSure[at], spanOf);
    const readings = [...readingsOf(candidate.left), ...readingsOf(candidate.right)];
    const best = leastBy(readings, fit);
    const printed = best && fit(best) === 0 ? best : (plainNumber(candidate) ?? best);
    const found = {
      ...candidate,
      printed,
      numberDoubt: printed ? disagreement(candidate, printed) : undefined,
    };
    if (carriesOn(found, previous, rows)) return [];
    if (found.verdict === 'ifInSequence' && (!printed || fit(printed) >= 1)) {
      const isWorthOffering =
        found.leftInMargin && printed !== before && isMostlyUppercase(found.body);
      return isWorthOffering ? { ...candidate, verdict: 'suggestion' } : [];
    }
    before = printed ?? before;
    previous = found;
    return found;
  });
}

/** Fills in the numbers that are not printed, never with one that is. */
export function supplyNumbers(printed: readonly (string | undefined)[]): string[] {
  const taken = new Set(printed.flatMap((number) => number?.toUpperCase() ?? []));
  const nextPrinted = [...printed];
  for (let at = printed.length - 2; at >= 0; at--) nextPrinted[at] ??= nextPrinted[at + 1];
  let before: string | undefined;
  return printed.map((number, at) => {
    before = number ?? numberBetween(before, nextPrinted[at], taken);
    taken.add(before.toUpperCase());
    return before;
  });
}
