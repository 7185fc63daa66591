import type { DetectedScene, Doubt } from '@/model/scene';
import { nameKey } from '@/utils/text';

import type { HeadingFields } from './fields';
import { numberBetween, spanReader } from './sceneNumber';
import { likelyTime } from './timeWords';
import type { WholeHeading } from './wrapping';

/** Marks that no writer types, or a figure or small letter inside a word in capitals. */
const DAMAGE = /[\ufffd~^|{}\\]|\p{Lu}{2}[\d&]\p{Lu}|\p{Lu}{2}\p{Ll}\p{Lu}|\p{Lu}{4}\d+$/u;

/** What the page leaves in doubt about one heading. */
export function headingDoubts(
  found: WholeHeading,
  fields: HeadingFields,
  read: (heading: string) => HeadingFields,
): Doubt[] {
  const { heading, repaired, possibleEnd, verdict } = found;
  const doubts: Doubt[] = [];
  function rewrite(label: string, better: string): Doubt['fix'] {
    const { ie, location, timeOfDay } = read(better);
    return { label, fields: { heading: better, ie, location, timeOfDay } };
  }

  if (verdict === 'doubtful') {
    doubts.push({ kind: 'maybeNotScene', reason: 'This line is not set like the other headings.' });
  }
  if (repaired) {
    const fix = rewrite(
      `Read it as ${repaired.split(' ')[0]}`,
      repaired + heading.slice(found.body.length),
    );
    doubts.push({
      kind: 'damagedHeading',
      reason: 'The first word looks misspelled or misread.',
      fix,
    });
  } else if (possibleEnd) {
    const fix = rewrite('Join the lines', `${heading} ${possibleEnd}`);
    doubts.push({
      kind: 'damagedHeading',
      reason: `The heading may go on with “${possibleEnd}”.`,
      fix,
    });
  } else if (DAMAGE.test(heading)) {
    doubts.push({ kind: 'damagedHeading', reason: 'Some of the heading looks misread.' });
  } else if (found.keyword && /([-–—,]|\([^)]*)$/.test(heading)) {
    doubts.push({ kind: 'damagedHeading', reason: 'The heading looks cut off.' });
  }
  if (fields.timeIsUnusual) {
    const timeOfDay = likelyTime(fields.timeOfDay);
    const location = `${fields.location} - ${fields.timeOfDay}`;
    doubts.push({
      kind: 'unusualTime',
      reason: `“${fields.timeOfDay}” is an unusual time of day.`,
      fix: timeOfDay
        ? { label: `Read it as ${timeOfDay}`, fields: { timeOfDay } }
        : { label: 'Move it to the location', fields: { location, timeOfDay: '' } },
    });
  }
  return doubts;
}

type Numbered = Pick<DetectedScene, 'number' | 'numberPrinted' | 'startPage'>;

function gapReason(from: number, to: number): string {
  const missing = from === to ? `Scene ${from} is` : `Scenes ${from} to ${to} are`;
  return `${missing} missing before this one.`;
}

/** For each scene of the list as it now stands, what is odd about its place in the numbering. */
export function sequenceDoubts(scenes: readonly Numbered[]): (Doubt | undefined)[] {
  const numbers = scenes.map(({ number }) => number);
  const spans = numbers.map(spanReader(numbers));
  const taken = new Set(numbers.map(nameKey));
  const counted = new Set(spans.flatMap((span) => (span ? [span.first, span.last] : [])));
  const isNumberedScript =
    scenes.filter(({ numberPrinted }) => numberPrinted).length > scenes.length / 2;
  const firstUses = new Map<string, Numbered>();
  let reached: number | undefined;

  return scenes.map((scene, index): Doubt | undefined => {
    const [span, next, before] = [spans[index], spans[index + 1], reached];
    const twin = firstUses.get(nameKey(scene.number));
    if (!twin) firstUses.set(nameKey(scene.number), scene);
    function renumber(): Doubt['fix'] {
      const number = numberBetween(numbers[index - 1], numbers[index + 1], taken);
      return { label: `Make it ${number}`, fields: { number } };
    }
    // One stray number casts no doubt on the scene after it.
    const isStray =
      span &&
      next &&
      before !== undefined &&
      next.first >= before &&
      (span.first < before || span.first > next.first + 1);
    if (span && !isStray) reached = span.last;

    // Parts of one scene (12pt) share its number.
    if (twin && !/pt/i.test(scene.number)) {
      const reason = `Scene ${scene.number} is also on page ${twin.startPage}.`;
      return { kind: 'numberRepeat', reason, fix: renumber() };
    }
    if (isNumberedScript && !scene.numberPrinted) {
      return {
        kind: 'numberMissing',
        reason: 'The other scenes have printed numbers, and this one has none.',
      };
    }
    if (!span || before === undefined) return undefined;
    // A12 may come before 11A as well as after it.
    const slack = /^[a-z]/i.test(numbers[index - 1]) ? 1 : 0;
    if (span.first < before - slack || (isStray && span.first > before)) {
      const reason = `Scene ${scene.number} comes after scene ${numbers[index - 1]}.`;
      return { kind: 'numberOrder', reason, fix: renumber() };
    }
    const hasGap = scene.numberPrinted && span.first > before + 1 && !counted.has(before + 1);
    return hasGap
      ? { kind: 'numberGap', reason: gapReason(before + 1, span.first - 1) }
      : undefined;
  });
}
