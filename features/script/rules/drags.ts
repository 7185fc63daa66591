import { controlsOf, gripAt } from '@/features/annotations/rules/handles';
import { isSpeck, smoothed } from '@/features/annotations/rules/ink';
import { type MarkPlace, newMark, redrawn } from '@/features/annotations/rules/marks';
import { nearestWord, selectionOf, wordsReached } from '@/features/annotations/rules/selection';
import {
  boxes,
  inkOf,
  KIND_OF,
  NOTE_SIZE,
  noteAt,
  pointOnPage,
  strokesOf,
  thickened,
} from '@/features/annotations/rules/shapes';
import { type Word, wordsOfPage } from '@/features/annotations/rules/words';
import type { PageTouch } from '@/features/page/rules/pageGestures';
import type { Annotation } from '@/model/annotation';
import { gapTo, grownTo, type Point, rectAround } from '@/model/geometry';
import type { PageText } from '@/model/pageText';
import { ANNOTATION_TYPE_LABELS, type Geometry } from '@/model/shape';

/** What one drag does to a mark. It is previewed while it moves, and committed once. */
export interface Drag {
  /** For the undo history. */
  label: string;
  /** Whether the mark takes its text from where it ends up. */
  captures: boolean;
  /** The mark after the path so far, or nothing if that makes no mark. */
  markAfter(path: Point[]): Annotation | undefined;
}

/** How far from a line of text a text tool still finds it, in page points. */
const TEXT_REACH = { x: 200, y: 14 };
const BAND_HEIGHT = 12;

const lastOf = (path: Point[]): Point => path[path.length - 1];

export function addLabel({ type }: MarkPlace): string {
  return `add ${ANNOTATION_TYPE_LABELS[type]}`;
}

export function noteCentredOn({ x, y }: Point, page: PageText): Geometry {
  return noteAt({ x: x - NOTE_SIZE / 2, y: y - NOTE_SIZE / 2 }, page);
}

function wordNear(words: readonly Word[], point: Point): Word | undefined {
  const near = words.filter((word) => {
    const gap = gapTo(word, point);
    return gap.x <= TEXT_REACH.x && gap.y <= TEXT_REACH.y;
  });
  return nearestWord(near, point);
}

/** Selects from the first word that the drag comes near. Where there is none, it marks the dragged band. */
function textShaper(page: PageText): (path: Point[]) => Geometry {
  const words = wordsOfPage(page);
  let anchor: Word | undefined;
  return (path) => {
    anchor ??= wordNear(words, path[0]) ?? wordNear(words, lastOf(path));
    if (anchor) return selectionOf(wordsReached(words, anchor, lastOf(path)));
    return boxes([thickened(grownTo(rectAround([path[0], lastOf(path)]), 0, BAND_HEIGHT), page)]);
  };
}

/** A drag with a tool, which makes a new mark. */
export function toolDrag(place: MarkPlace, page: PageText, scale: number): Drag {
  const shapeOf: (path: Point[]) => Geometry | undefined = {
    text: textShaper(page),
    rectangle: (path: Point[]) =>
      isSpeck(path, scale)
        ? undefined
        : boxes([thickened(rectAround([path[0], lastOf(path)]), page)]),
    ink: (path: Point[]) => (isSpeck(path, scale) ? undefined : inkOf([smoothed(path, scale)])),
    note: (path: Point[]) => noteCentredOn(lastOf(path), page),
  }[KIND_OF[place.type]];
  return {
    label: addLabel(place),
    captures: true,
    markAfter(path) {
      const shape = shapeOf(path.map((point) => pointOnPage(point, page)));
      return shape && newMark(place, shape);
    },
  };
}

/** A further stroke of the ink just drawn. It may be as small as the dot on an i. */
export function strokeDrag(ink: Annotation, page: PageText, scale: number): Drag {
  const earlier = strokesOf(ink);
  return {
    label: 'add stroke',
    captures: true,
    markAfter: (path) =>
      redrawn(
        ink,
        inkOf([
          ...earlier,
          smoothed(
            path.map((point) => pointOnPage(point, page)),
            scale,
          ),
        ]),
      ),
  };
}

/** A drag on the selected mark's handle or body, if the touch is on either. */
export function gripDrag(
  mark: Annotation,
  page: PageText,
  { point, scale }: PageTouch,
): Drag | undefined {
  const controls = controlsOf(mark, page, scale);
  const grip = gripAt(controls, point, scale);
  const isMove = grip === controls.frame;
  return (
    grip && {
      label: isMove ? 'move mark' : 'resize mark',
      captures: !isMove,
      markAfter: (path) =>
        grip.draggedBy({ x: lastOf(path).x - point.x, y: lastOf(path).y - point.y }),
    }
  );
}
