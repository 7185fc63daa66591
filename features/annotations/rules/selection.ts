import { boundsOf, centreOf, gapTo, isWithin, type Point, type Rect } from '@/model/geometry';
import type { Geometry } from '@/model/shape';
import { groupBy, leastBy } from '@/utils/collections';

import { boxes } from './shapes';
import type { Word } from './words';

/** A drag past the end of a short line stays on that line. */
const LINE_PULL = 1000;

export function nearestWord(words: readonly Word[], point: Point): Word | undefined {
  return leastBy(words, (word) => {
    const gap = gapTo(word, point);
    return gap.y * LINE_PULL + gap.x;
  });
}

export function wordAt(words: readonly Word[], point: Point, reach: number): Word | undefined {
  return nearestWord(
    words.filter((word) => isWithin(word, point, reach)),
    point,
  );
}

/** The words from the anchor to the point. In dual dialogue the far end stays in the anchor's column. */
export function wordsReached(words: readonly Word[], anchor: Word, point: Point): Word[] {
  const reachable = anchor.column ? words.filter(({ column }) => column !== -anchor.column) : words;
  const ends = [anchor, nearestWord(reachable, point) ?? anchor].map((word) => words.indexOf(word));
  return words.slice(Math.min(...ends), Math.max(...ends) + 1);
}

/** One tight rectangle a line. */
export function selectionOf(words: readonly Word[]): Geometry {
  return boxes([...groupBy(words, ({ line }) => line).values()].map(boundsOf));
}

export function wordsInside(words: readonly Word[], rects: readonly Rect[]): Word[] {
  return words.filter((word) => rects.some((rect) => isWithin(rect, centreOf(word))));
}

function overlap(a: Rect, b: Rect): boolean {
  const { w, h } = boundsOf([a, b]);
  return a.w + b.w - w > 1 && a.h + b.h - h > 1;
}

/** The words that the rectangles hold or, if they hold none, touch. */
export function wordsBeneath(words: readonly Word[], rects: readonly Rect[]): Word[] {
  const inside = wordsInside(words, rects);
  return inside.length > 0
    ? inside
    : words.filter((word) => rects.some((rect) => overlap(rect, word)));
}
