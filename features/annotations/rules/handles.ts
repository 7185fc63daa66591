import type { Annotation } from '@/model/annotation';
import {
  boundsOf,
  centreOf,
  clamp,
  distanceBetween,
  grownTo,
  isWithin,
  type Point,
  type Rect,
  type Size,
} from '@/model/geometry';
import type { PageText } from '@/model/pageText';
import { SPACING } from '@/theme/tokens';
import { leastBy } from '@/utils/collections';

import { redrawn, reframed } from './marks';
import { selectionOf, wordsBeneath, wordsReached } from './selection';
import { keptOnPage, KIND_OF } from './shapes';
import { type Word, wordsOfPage } from './words';

/** Something on the selected mark that can be dragged. */
export interface Grip {
  /** The mark once the grip has been dragged this far. */
  draggedBy(travel: Point): Annotation;
}

export interface Handle extends Grip, Point {
  name: string;
  /** For a text mark's end: the edge of the line that the handle hangs from. */
  stem?: Rect;
}

export interface Controls {
  handles: Handle[];
  /** Dragging inside it moves the mark. A selection of words has none. */
  frame?: Rect & Grip;
  /** A selection's lines. Dragging them drags the nearer end. */
  lines?: readonly Rect[];
}

// In screen points. The frame of a small mark is drawn larger, to leave room between its handles.
const SMALLEST_FRAME = 60;
const KNOB_OFFSET = 6;
/** In page points. */
const SMALLEST_SIDE = 8;

function endHandles(
  mark: Annotation,
  words: readonly Word[],
  held: readonly Word[],
  scale: number,
): Handle[] {
  const [first, last] = [held[0], held[held.length - 1]];
  const [top, bottom] = [mark.rects[0], mark.rects[mark.rects.length - 1]];
  function handle(
    name: string,
    word: Word,
    anchor: Word,
    x: number,
    line: Rect,
    y: number,
  ): Handle {
    const reached = (travel: Point): Point => ({ x: x + travel.x, y: centreOf(word).y + travel.y });
    const draggedBy = (travel: Point): Annotation =>
      redrawn(mark, selectionOf(wordsReached(words, anchor, reached(travel))));
    return { name, x, y, stem: { ...line, x, w: 0 }, draggedBy };
  }
  return [
    handle('start', first, last, top.x, top, top.y - KNOB_OFFSET / scale),
    handle(
      'end',
      last,
      first,
      bottom.x + bottom.w,
      bottom,
      bottom.y + bottom.h + KNOB_OFFSET / scale,
    ),
  ];
}

/** Drags one end of a span. It stays on the page and never crosses the other end. */
function stretched(
  start: number,
  length: number,
  isFarEnd: boolean,
  travel: number,
  limit: number,
): [start: number, length: number] {
  const [end, least] = [start + length, Math.min(length, SMALLEST_SIDE)];
  if (isFarEnd) return [start, clamp(length + travel, least, limit - start)];
  const moved = clamp(start + travel, 0, end - least);
  return [moved, end - moved];
}

function cornerHandles(mark: Annotation, bounds: Rect, frame: Rect, page: Size): Handle[] {
  return [false, true].flatMap((isBottom) =>
    [false, true].map((isRight) => ({
      name: `${isBottom ? 'bottom' : 'top'}-${isRight ? 'right' : 'left'}`,
      x: frame.x + (isRight ? frame.w : 0),
      y: frame.y + (isBottom ? frame.h : 0),
      draggedBy(travel: Point): Annotation {
        const [x, w] = stretched(bounds.x, bounds.w, isRight, travel.x, page.width);
        const [y, h] = stretched(bounds.y, bounds.h, isBottom, travel.y, page.height);
        return reframed(mark, { x, y, w, h });
      },
    })),
  );
}

/** What a selected mark offers, at `scale` screen points to a page point. */
export function controlsOf(mark: Annotation, page: PageText, scale: number): Controls {
  const words = wordsOfPage(page);
  const held = KIND_OF[mark.type] === 'text' ? wordsBeneath(words, mark.rects) : [];
  if (held.length > 0) return { handles: endHandles(mark, words, held, scale), lines: mark.rects };
  const isNote = mark.type === 'textNote';
  const bounds = boundsOf(mark.rects);
  const isRoomy = Math.max(bounds.w, bounds.h) * scale >= SMALLEST_FRAME;
  const frame = {
    ...(isNote ? bounds : grownTo(bounds, (isRoomy ? 16 : SMALLEST_FRAME) / scale, 16 / scale)),
    draggedBy: ({ x, y }: Point) =>
      reframed(mark, keptOnPage({ ...bounds, x: bounds.x + x, y: bounds.y + y }, page)),
  };
  return { frame, handles: isNote ? [] : cornerHandles(mark, bounds, frame, page) };
}

/** A handle comes before the frame. Each takes touches over 44 screen points at any zoom. */
export function gripAt(
  { handles, frame, lines = [] }: Controls,
  point: Point,
  scale: number,
): Grip | undefined {
  const touch = SPACING.touch / scale;
  const near = handles.filter(({ x, y }) => isWithin({ x, y, w: 0, h: 0 }, point, touch / 2));
  const handle = leastBy(
    lines.some((line) => isWithin(line, point)) ? handles : near,
    (candidate) => distanceBetween(candidate, point),
  );
  return handle ?? (frame && isWithin(grownTo(frame, touch), point) ? frame : undefined);
}
