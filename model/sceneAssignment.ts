import type { Annotation } from './annotation';
import { boundsOf } from './geometry';
import type { ScriptPosition } from './scene';

export const UNASSIGNED = 'Unassigned';

/** A mark drawn around a heading starts a little above it. */
export const HALF_A_LINE = 6;

export function comparePositions(a: ScriptPosition, b: ScriptPosition): number {
  return a.startPage - b.startPage || a.startY - b.startY;
}

/** The last of the scenes, which are in script order, that starts at or before the point. */
export function sceneAt<T extends ScriptPosition>(
  scenes: readonly T[],
  page: number,
  y: number,
): T | undefined {
  const point = { startPage: page, startY: y + HALF_A_LINE };
  let low = 0;
  let high = scenes.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (comparePositions(scenes[middle], point) <= 0) low = middle + 1;
    else high = middle;
  }
  return scenes[low - 1];
}

/** A mark goes by its original shape, so that no conversion changes its scene. */
export function sceneOfMark<T extends ScriptPosition>(
  scenes: readonly T[],
  mark: Pick<Annotation, 'page' | 'original'>,
): T | undefined {
  return sceneAt(scenes, mark.page, boundsOf(mark.original.rects).y);
}

/** A heading this near the top of a page is the first thing on it. */
const PAGE_TOP = 90;

/** The scene that a page opens with or, before the first heading, the first on the page. */
export function sceneOpening<T extends ScriptPosition>(
  scenes: readonly T[],
  page: number,
): T | undefined {
  return sceneAt(scenes, page, PAGE_TOP) ?? (scenes[0]?.startPage === page ? scenes[0] : undefined);
}
