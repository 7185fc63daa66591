import { type Annotation, characterNames, inScriptOrder } from '@/model/annotation';
import { isWithin, type Point } from '@/model/geometry';
import { leastBy, sumBy } from '@/utils/collections';
import { distinctNames, nameKey } from '@/utils/text';

const areaOf = ({ rects }: Annotation): number => sumBy(rects, ({ w, h }) => w * h);

/** The mark that a tap selects: the smallest at the point, or the next larger than the selected one. */
export function markAt(
  marks: readonly Annotation[],
  point: Point,
  reach: number,
  selectedId?: string,
): Annotation | undefined {
  const hits = marks
    .filter(({ rects }) => rects.some((rect) => isWithin(rect, point, reach)))
    .sort((a, b) => areaOf(a) - areaOf(b));
  return hits[(hits.findIndex(({ id }) => id === selectedId) + 1) % hits.length];
}

/** The mark before or after this one in the script. Only the pages concerned are sorted. */
export function markBeside(
  marks: readonly Annotation[],
  mark: Annotation,
  step: 1 | -1,
): Annotation | undefined {
  const nextPage = leastBy(marks, ({ page }) =>
    (page - mark.page) * step > 0 ? page * step : Infinity,
  )?.page;
  const nearby = inScriptOrder(marks.filter(({ page }) => page === mark.page || page === nextPage));
  return nearby[nearby.findIndex(({ id }) => id === mark.id) + step];
}

const MAX_SUGGESTIONS = 8;

export interface Completion {
  name: string;
  /** The field's text once the name is chosen. */
  text: string;
}

/** Known names that hold what has been typed so far. */
export function completeName(typed: string, known: readonly string[]): Completion[] {
  const key = nameKey(typed);
  return distinctNames(known)
    .filter((name) => nameKey(name) !== key && nameKey(name).includes(key))
    .slice(0, MAX_SUGGESTIONS)
    .map((name) => ({ name, text: name }));
}

/** Completes the last name in a Character field or, if that one is whole, offers another. */
export function completeCharacter(typed: string, known: readonly string[]): Completion[] {
  const last = typed.slice(typed.lastIndexOf(',') + 1);
  const isWhole = known.some((name) => nameKey(name) === nameKey(last));
  const kept = characterNames(isWhole ? typed : typed.slice(0, typed.length - last.length));
  const taken = new Set(kept.map(nameKey));
  const others = known.filter((name) => !taken.has(nameKey(name)));
  return completeName(isWhole ? '' : last, others).map(({ name }) => ({
    name,
    text: [...kept, name].join(', '),
  }));
}
