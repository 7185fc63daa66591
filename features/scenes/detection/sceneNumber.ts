const PART = '(?: ?\\.? ?\\(?(?:[Pp][Tt]|PART|[Pp]art)\\.? ?\\d?\\)?| ?\\.? ?(?:bis|BIS|ter))';
const SUFFIX = '(?:[.-][A-Za-z]|(?!INT|E[XS]T)[A-Za-z]{1,3})\\d{0,2}';
const SINGLE = `(?:[A-Za-z]{1,3}-?)?\\d{1,4}(?:[./]\\d{1,3}){0,2}(?:${PART}|${SUFFIX}${PART}?)?`;

export const RANGE_WORD = '(?:[-–—,&/+]|[Tt]hru|THRU|[Tt]hrough|THROUGH|to|TO|and|AND)';

/** `12`, `12A`, `A12`, `2.7`, `8bis`, `12pt`, or a range of them. */
export const SCENE_NUMBER = `${SINGLE}(?: ?${RANGE_WORD} ?${SINGLE}){0,5}(?:-[A-Z])?`;

const WHOLE_NUMBER = new RegExp(`^${SCENE_NUMBER}$`);

export function isSceneNumber(text: string): boolean {
  return WHOLE_NUMBER.test(text);
}

/** Drops what is printed around a number: `12.`, `(12)`, `#12#`, `SCENE 12:`. */
export function bareNumber(text: string): string {
  const inner = text
    .replace(/^(SCENES?|SCN?|SEQ)\b\.? ?/i, '')
    .replace(/^[\s#*]+|[\s#*.:–—-]+$/g, '');
  return /.\(/.test(inner) ? inner : inner.replace(/^[([]|\.?[)\]]$/g, '');
}

/** Where a number stands in the count: 12A and A12 are both at 12, and 33-34 covers two. */
export interface NumberSpan {
  first: number;
  last: number;
}

export type SpanReader = (number: string) => NumberSpan | undefined;

/** Where most numbers read like `2.7`, the first figure is the episode's and doesn't count. */
export function spanReader(numbers: readonly string[]): SpanReader {
  const compound = /\d+[./-](?=[A-Z]?\d)/g;
  const hasEpisode = numbers.filter((number) => number.match(compound)).length > numbers.length / 2;
  return (number) => {
    const counted = hasEpisode ? number.replace(compound, '') : number.replace(/\.\d+/g, '');
    const figures = counted
      .replace(/(\d ?[a-z]+\.?| \(?p(?:ar)?t\.? ?)\d+/gi, '$1')
      .match(/\d+/g)
      ?.map(Number);
    return figures && { first: figures[0], last: Math.max(...figures) };
  };
}

function letters(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : letters(Math.floor(index / 26) - 1) + letter;
}

/**
 * A number for a scene between two others that no scene has: the next whole number where there is
 * room for it, else 12A after 12, or A1 before 1. `taken` holds numbers in capitals.
 */
export function numberBetween(
  before: string | undefined,
  after: string | undefined,
  taken: ReadonlySet<string>,
): string {
  const [, episode = '', count = '0'] =
    /(\d+\.)?(\d+)\D*$/.exec(before?.replace(/ ?pt.*/i, '') ?? '') ?? [];
  const limit = Number(/\d+(?!\d*\.\d)/.exec(after ?? '')?.[0] ?? Infinity);
  const whole = `${episode}${Number(count) + 1}`;
  if (Number(count) + 1 < limit && !taken.has(whole)) return whole;
  for (let index = 0; ; index++) {
    const number = before
      ? `${episode}${count}${letters(index)}`
      : `${letters(index)}${after ?? 1}`;
    if (!taken.has(number.toUpperCase())) return number;
  }
}
