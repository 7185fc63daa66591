import simplify from 'simplify-js';

import { boundsOf, centreOf, isWithin, type Point, rectAround } from '@/model/geometry';
import type { Geometry } from '@/model/shape';

import { strokesOf } from './shapes';
import type { Word } from './words';

/** In screen points. */
const TREMOR = 0.6;
const SPECK = 8;

const towards = (from: Point, to: Point, limit: number): Point => {
  const share = Math.min(0.25, limit / (Math.hypot(to.x - from.x, to.y - from.y) || 1));
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
};

/** One round of Chaikin's corner cutting. The limit keeps a drawn box a box. */
function cutCorners(points: Point[], limit: number): Point[] {
  return points.flatMap((point, index) => {
    const [before, after] = [points[index - 1], points[index + 1]];
    return before && after ? [towards(point, before, limit), towards(point, after, limit)] : point;
  });
}

/** Takes the tremor and the corners out of a stroke drawn at `scale` screen points to a page point. */
export function smoothed(path: Point[], scale: number): Point[] {
  const steady = simplify(path, TREMOR / scale, true);
  return simplify(cutCorners(cutCorners(steady, 5 / scale), 2 / scale), 0.05 / scale, true);
}

export function isSpeck(path: readonly Point[], scale: number): boolean {
  const { w, h } = rectAround(path);
  return Math.hypot(w, h) * scale < SPECK;
}

/** A loop need not be closed: it holds a point that has ink on three of its four sides. */
function surrounds(strokes: Point[][], { x, y }: Point): boolean {
  const sides = new Set<string>();
  for (const stroke of strokes) {
    for (let index = 1; index < stroke.length; index++) {
      const [a, b] = [stroke[index - 1], stroke[index]];
      if (a.y > y !== b.y > y)
        sides.add(a.x + ((y - a.y) * (b.x - a.x)) / (b.y - a.y) < x ? 'left' : 'right');
      if (a.x > x !== b.x > x)
        sides.add(a.y + ((x - a.x) * (b.y - a.y)) / (b.x - a.x) < y ? 'above' : 'below');
    }
  }
  return sides.size >= 3;
}

export function wordsCircled(words: readonly Word[], ink: Geometry): Word[] {
  const [strokes, bounds] = [strokesOf(ink), boundsOf(ink.rects)];
  return words.filter(
    (word) => isWithin(bounds, centreOf(word)) && surrounds(strokes, centreOf(word)),
  );
}
