import type { SceneFields } from '@/model/scene';

import type { KeywordFinder } from './keywords';
import { isDaylightWord, isOnlyTime, isTime, isTimeWord, SPELLS, TIME_LEADS } from './timeWords';
import { isPureTag, isShotOrTagWord, namesPlace, saysOmitted } from './vocabulary';
import { blankBrackets, wordsOf } from './wording';

export interface HeadingFields extends Omit<SceneFields, 'number' | 'heading'> {
  /** The time is the last segment only because nothing showed it to be anything else. */
  timeIsUnusual: boolean;
}

/** Whether the script itself uses these words for a place, a person or a thing. */
export type ScriptKnowledge = (words: readonly string[]) => boolean;

interface Segment {
  /** Where the separator before it starts. */
  cut: number;
  start: number;
  end: number;
  words: string[];
  afterDash: boolean;
}

interface Split {
  locationEnd: number;
  time?: Pick<Segment, 'start' | 'end'>;
  unusual?: boolean;
}

const SEPARATOR = /(\s-+|-+\s|--+|[–—−]+|\s[_~•·=|]\s)|[.,;:]\s|\.(?=\p{L}{3})|,(?=\p{L})/gu;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}'’:.]*/gu;

/** Cuts a heading at its dashes, full stops and commas. What is in brackets is passed over. */
export function segmentsOf(text: string): Segment[] {
  const open = blankBrackets(text);
  const segments: Segment[] = [];
  let [cut, start] = [0, 0];
  let afterDash = false;
  function close(end: number): void {
    const part = open.slice(start, end);
    const words = wordsOf(part);
    if (words.length === 0) return;
    const last = start + part.trimEnd().length;
    segments.push({ cut, start: last - part.trim().length, end: last, words, afterDash });
    [cut, afterDash] = [end, false];
  }
  for (const separator of open.matchAll(SEPARATOR)) {
    close(separator.index + (separator[0].startsWith('.') ? 1 : 0));
    start = separator.index + separator[0].length;
    afterDash ||= separator[1] !== undefined;
  }
  close(open.length);
  return segments;
}

/** `HALL NIGHT` is a place and a time, where `CHRISTMAS NIGHT` is only a time. */
function startsWithPlace(words: string[]): boolean {
  const lead = words
    .slice(0, Math.max(0, words.findIndex(isTimeWord)))
    .findLast((word) => !TIME_LEADS.has(word));
  return (
    lead !== undefined && (namesPlace([lead]) || isPureTag([lead]) || /^(SHOT|POV)$|S'$/.test(lead))
  );
}

/** A time that fills a segment. Of several, the one that tells the light wins. */
function splitAtTimeSegment(segments: Segment[]): Split | undefined {
  const times = segments.filter(({ words }) => isTime(words) && !startsWithPlace(words));
  const dashed = times.filter(({ afterDash }) => afterDash);
  const choices = dashed.length > 0 && !dashed.every(isRelative) ? dashed : times;
  const time = choices.find((segment) => !isRelative(segment)) ?? choices[0];
  return time && { locationEnd: times[0].cut, time };
}

function isRelative({ words }: Segment): boolean {
  return !words.some(isDaylightWord);
}

/** A time with no separator before it (`BARN NIGHT`) or after it (`NIGHT WIDE SHOT`). */
function splitInsideSegment(text: string, segment: Segment, isFirst: boolean): Split | undefined {
  const open = blankBrackets(text).slice(segment.start, segment.end);
  const tokens = [...open.matchAll(WORD)].map(({ 0: token, index }) => ({
    word: wordsOf(token).join(''),
    start: segment.start + index,
    end: segment.start + index + token.length,
  }));
  const words = tokens.map(({ word }) => word);
  for (const [at, word] of words.entries()) {
    if (!isTimeWord(word)) continue;
    let [first, last] = [at, at];
    while (first > (isFirst ? 1 : 0) && TIME_LEADS.has(words[first - 1])) first--;
    while (last + 1 < words.length && isTime(words.slice(at, last + 2))) last++;
    const next = tokens[last + 1];
    const stops =
      !next || isShotOrTagWord(next.word) || /[/([]/.test(text.slice(tokens[last].end, next.start));
    const isName = (isFirst && first === 0) || ['OF', 'THE', 'ON'].includes(words[at - 1]);
    if (!stops || isName) continue;
    const locationEnd =
      tokens[['AT', 'BY', 'THE'].includes(words[first - 1]) ? first - 1 : first].start;
    return { locationEnd, time: { start: tokens[first].start, end: tokens[last].end } };
  }
  return undefined;
}

/** The specification's rule: the last segment is the time, unless it is seen to be something else. */
function splitAtLastDash(segments: Segment[], knows: ScriptKnowledge): Split | undefined {
  const first = segments.findLastIndex(({ afterDash }) => afterDash);
  if (first < 1) return undefined;
  const words = segments.slice(first).flatMap((segment) => segment.words);
  const isSomethingElse =
    namesPlace(words) ||
    saysOmitted(words.join(' ')) ||
    words.some((word) => isShotOrTagWord(word) || word.endsWith("'S")) ||
    knows(words);
  if (isSomethingElse && !SPELLS.has(words[words.length - 1])) return undefined;
  const time = { start: segments[first].start, end: segments[segments.length - 1].end };
  return { locationEnd: segments[first].cut, time, unusual: true };
}

function splitHeading(text: string, segments: Segment[], knows: ScriptKnowledge): Split {
  const insideSegments = (): Split | undefined =>
    segments
      .map((segment, index) => splitInsideSegment(text, segment, index === 0))
      .findLast(Boolean);
  return (
    splitAtTimeSegment(segments.slice(1)) ??
    insideSegments() ??
    splitAtLastDash(segments, knows) ?? { locationEnd: text.length }
  );
}

/** Drops separators from the end, but not the dot of initials such as L.A. */
function tidy(text: string): string {
  const trimmed = text.replace(/[\s,;:/–—−-]+$/, '').trim();
  return /\.\p{L}\.$/u.test(trimmed) ? trimmed : trimmed.replace(/\s*\.+$/, '');
}

/** Puts `DAY. HALL` and `HALL (DAY)` in the usual order, unless the heading has a time there too. */
function withTimeLast(text: string): string {
  const [first, ...rest] = segmentsOf(text);
  if (!first || rest.some(({ words }) => words.some(isTimeWord))) return text;
  if (rest.length > 0 && isOnlyTime(first.words))
    return `${tidy(text.slice(rest[0].start))} - ${text.slice(first.start, first.end)}`;
  const [, place, aside = ''] = /^([^(]+)\(([^)]+)\)\.?$/.exec(text) ?? [];
  return isOnlyTime(wordsOf(aside)) && ![first, ...rest].some(({ words }) => isTime(words))
    ? `${tidy(place)} - ${aside}`
    : text;
}

/** Reads I/E, location and time of day from a heading that has no scene number in it. */
export function readFields(
  heading: string,
  findKeyword: KeywordFinder,
  knows: ScriptKnowledge,
): HeadingFields {
  const match = findKeyword(heading);
  const omitted = saysOmitted(heading);
  const ie = match?.ie ?? '';
  if (omitted && !match) return { ie, omitted, location: '', timeOfDay: '', timeIsUnusual: false };

  // Some writers put the place first: KITCHEN - INT. - DAY.
  const restWords = wordsOf(match?.rest ?? '');
  const placeLeads =
    match?.leadIn && restWords.length < 3 && (!restWords[0] || isTimeWord(restWords[0]));
  const text = withTimeLast(
    placeLeads ? `${tidy(match.leadIn)} - ${match.rest}` : (match?.rest ?? heading),
  );
  const segments = segmentsOf(text);
  const { locationEnd, time, unusual } = splitHeading(text, segments, match ? knows : () => true);

  // A year or FLASHBACK would otherwise make one set look like several.
  const place = segments.filter(({ start }) => start < locationEnd);
  const kept = place.findLastIndex(({ words, afterDash }) => !afterDash || !isPureTag(words));
  return {
    ie,
    omitted,
    location: tidy(text.slice(0, place[Math.max(kept, 0) + 1]?.cut ?? locationEnd)),
    timeOfDay: time ? tidy(text.slice(time.start, time.end)) : '',
    timeIsUnusual: unusual ?? false,
  };
}
