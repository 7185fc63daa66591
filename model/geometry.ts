/** In page points, from the top left of the page as displayed, after CropBox and rotation. */
export interface Rect extends Point {
  w: number;
  h: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export function clamp(value: number, lowest: number, highest: number): number {
  'worklet';
  return Math.min(Math.max(value, lowest), highest);
}

/** The smallest rectangle around one or more rectangles. */
export function boundsOf(rects: readonly Rect[]): Rect {
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  const right = Math.max(...rects.map((rect) => rect.x + rect.w));
  const bottom = Math.max(...rects.map((rect) => rect.y + rect.h));
  return { x, y, w: right - x, h: bottom - y };
}

export function rectAround(points: readonly Point[]): Rect {
  return boundsOf(points.map((point) => ({ ...point, w: 0, h: 0 })));
}

export function centreOf({ x, y, w, h }: Rect): Point {
  return { x: x + w / 2, y: y + h / 2 };
}

export function distanceBetween(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** How far outside the rectangle a point lies, along each axis. */
export function gapTo(rect: Rect, { x, y }: Point): Point {
  return {
    x: Math.max(0, rect.x - x, x - rect.x - rect.w),
    y: Math.max(0, rect.y - y, y - rect.y - rect.h),
  };
}

export function isWithin(rect: Rect, point: Point, reach: number = 0): boolean {
  const gap = gapTo(rect, point);
  return gap.x <= reach && gap.y <= reach;
}

/** Grows a rectangle about its centre until it has at least this size. */
export function grownTo(rect: Rect, width: number, height: number = width): Rect {
  const [w, h] = [Math.max(rect.w, width), Math.max(rect.h, height)];
  return { x: rect.x - (w - rect.w) / 2, y: rect.y - (h - rect.h) / 2, w, h };
}
