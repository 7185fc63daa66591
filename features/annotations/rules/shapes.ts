import {
  boundsOf,
  clamp,
  grownTo,
  type Point,
  type Rect,
  rectAround,
  type Size,
} from '@/model/geometry';
import type { AnnotationType, Geometry, OriginalShape } from '@/model/shape';
import { chunksOf } from '@/utils/collections';

export const KIND_OF: Record<AnnotationType, OriginalShape['kind']> = {
  highlight: 'text',
  underline: 'text',
  strikethrough: 'text',
  rectangle: 'rectangle',
  freehand: 'ink',
  textNote: 'note',
};

export const NOTE_SIZE = 24;
const LINE_HEIGHT = 12;
const TOO_THIN = 6;

const hundredths = (points: number): number => Math.round(points * 100) / 100 + 0;

export function boxes(rects: readonly Rect[]): Geometry {
  const rounded = rects.map(({ x, y, w, h }) => ({
    x: hundredths(x),
    y: hundredths(y),
    w: hundredths(w),
    h: hundredths(h),
  }));
  return { rects: rounded, inkPaths: null };
}

/** Ink has its bounds as its one rectangle. */
export function inkOf(strokes: readonly Point[][]): Geometry {
  const inkPaths = strokes.map((stroke) =>
    stroke.flatMap(({ x, y }) => [hundredths(x), hundredths(y)]),
  );
  return { ...boxes([boundsOf(strokes.map(rectAround))]), inkPaths };
}

export function strokesOf({ inkPaths }: Geometry): Point[][] {
  return (inkPaths ?? []).map((path) => chunksOf(path, 2).map(([x, y]) => ({ x, y })));
}

export function pointOnPage({ x, y }: Point, page: Size): Point {
  return { x: clamp(x, 0, page.width), y: clamp(y, 0, page.height) };
}

/** Slides a rectangle onto the page, and trims it only if it is larger than the page. */
export function keptOnPage(rect: Rect, page: Size): Rect {
  const [w, h] = [Math.min(rect.w, page.width), Math.min(rect.h, page.height)];
  return { x: clamp(rect.x, 0, page.width - w), y: clamp(rect.y, 0, page.height - h), w, h };
}

export function noteAt({ x, y }: Point, page: Size): Geometry {
  return boxes([keptOnPage({ x, y, w: NOTE_SIZE, h: NOTE_SIZE }, page)]);
}

/** A side too thin to see or tap becomes as thick as a line of text. */
export function thickened(rect: Rect, page: Size): Rect {
  const least = (side: number): number => (side < TOO_THIN ? LINE_HEIGHT : side);
  return keptOnPage(grownTo(rect, least(rect.w), least(rect.h)), page);
}

/** Moves and stretches a shape as `from` becomes `to`. */
export function mapped(shape: Geometry, from: Rect, to: Rect): Geometry {
  const [across, down] = [from.w ? to.w / from.w : 1, from.h ? to.h / from.h : 1];
  const place = ({ x, y }: Point): Point => ({
    x: to.x + (x - from.x) * across,
    y: to.y + (y - from.y) * down,
  });
  if (shape.inkPaths) return inkOf(strokesOf(shape).map((stroke) => stroke.map(place)));
  return boxes(
    shape.rects.map((rect) => ({ ...place(rect), w: rect.w * across, h: rect.h * down })),
  );
}
