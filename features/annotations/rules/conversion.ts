import type { Annotation } from '@/model/annotation';
import { boundsOf, distanceBetween, type Point, type Rect, type Size } from '@/model/geometry';
import type { AnnotationType, Geometry } from '@/model/shape';

import { boxes, inkOf, keptOnPage, KIND_OF, mapped, noteAt, thickened } from './shapes';

function outline({ x, y, w, h }: Rect): Point[] {
  return [
    { x, y },
    { x: x + w, y },
    { x: x + w, y: y + h },
    { x, y: y + h },
    { x, y },
  ];
}

/** A note dragged to the edge may have carried its larger original over it. */
function restored({ rects, inkPaths }: Geometry, page: Size): Geometry {
  const bounds = boundsOf(rects);
  const kept = keptOnPage(bounds, page);
  const isOnPage = distanceBetween(bounds, kept) + (bounds.w - kept.w) + (bounds.h - kept.h) < 0.05;
  return isOnPage ? { rects, inkPaths } : mapped({ rects, inkPaths }, bounds, kept);
}

function shapeAs(type: AnnotationType, mark: Annotation, page: Size): Geometry {
  const kind = KIND_OF[type];
  if (kind === 'note') return noteAt(boundsOf(mark.rects), page);
  if (kind === mark.original.kind) return restored(mark.original, page);
  // A note's square says nothing of what it stands for.
  const { rects } =
    mark.type === 'textNote' && mark.original.kind !== 'note'
      ? restored(mark.original, page)
      : mark;
  const visible = (kind === 'rectangle' ? [boundsOf(rects)] : rects).map((rect) =>
    thickened(rect, page),
  );
  return kind === 'ink' ? inkOf(visible.map(outline)) : boxes(visible);
}

/** Changes a mark's type and geometry, and nothing else. The way back restores its original shape. */
export function converted(mark: Annotation, type: AnnotationType, page: Size): Annotation {
  return type === mark.type ? mark : { ...mark, type, ...shapeAs(type, mark, page) };
}
