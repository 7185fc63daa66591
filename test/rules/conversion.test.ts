import fc from 'fast-check';

import { converted } from '@/features/annotations/rules/conversion';
import { reframed } from '@/features/annotations/rules/marks';
import { boxes, inkOf, KIND_OF, noteAt } from '@/features/annotations/rules/shapes';
import { ANNOTATION_TYPES } from '@/model/shape';

import { looseMark } from '../support/scripts';

const PAGE = { width: 612, height: 792 };
const rect = (x, y, w, h) => ({ x, y, w, h });
const shape = (rects, inkPaths = null) => ({ rects, inkPaths });
const shapeOf = ({ rects, inkPaths }) => ({ rects, inkPaths });
const through = (mark, ...types) =>
  types.reduce((current, type) => converted(current, type, PAGE), mark);

const LINES = shape([rect(200, 100, 80, 12), rect(100, 112, 60, 12)]);
const FROM_LINES = {
  highlight: LINES,
  underline: LINES,
  strikethrough: LINES,
  rectangle: shape([rect(100, 100, 180, 24)]),
  freehand: shape(
    [rect(100, 100, 180, 24)],
    [
      [200, 100, 280, 100, 280, 112, 200, 112, 200, 100],
      [100, 112, 160, 112, 160, 124, 100, 124, 100, 112],
    ],
  ),
  textNote: shape([rect(100, 100, 24, 24)]),
};
const fromOneBox = (box, inkPaths, note) => ({
  highlight: shape([box]),
  underline: shape([box]),
  strikethrough: shape([box]),
  rectangle: shape([box]),
  freehand: shape([box], inkPaths),
  textNote: shape([note]),
});

/** For a mark made as each type, its geometry as every type. */
const EXPECTED = {
  highlight: FROM_LINES,
  underline: FROM_LINES,
  strikethrough: FROM_LINES,
  rectangle: fromOneBox(
    rect(50, 60, 100, 40),
    [[50, 60, 150, 60, 150, 100, 50, 100, 50, 60]],
    rect(50, 60, 24, 24),
  ),
  freehand: fromOneBox(
    rect(10, 20, 60, 30),
    [
      [10, 40, 30, 20],
      [40, 50, 70, 25],
    ],
    rect(10, 20, 24, 24),
  ),
  textNote: fromOneBox(
    rect(300, 400, 24, 24),
    [[300, 400, 324, 400, 324, 424, 300, 424, 300, 400]],
    rect(300, 400, 24, 24),
  ),
};

const PAIRS = ANNOTATION_TYPES.flatMap((from) =>
  ANNOTATION_TYPES.filter((to) => to !== from).map((to) => [from, to]),
);

test.each(PAIRS)('%s converts to %s', (from, to) => {
  const mark = looseMark(from, EXPECTED[from][from]);
  expect(through(mark, to)).toEqual({ ...mark, type: to, ...EXPECTED[from][to] });
});

test('a conversion goes by the shape on the page, and a note by the shape it came from', () => {
  const mark = looseMark('highlight', LINES);
  expect(through(mark, 'rectangle', 'freehand').inkPaths).toEqual([
    [100, 100, 280, 100, 280, 124, 100, 124, 100, 100],
  ]);
  expect(shapeOf(through(mark, 'textNote', 'freehand'))).toEqual(FROM_LINES.freehand);
});

test('a flat stroke becomes thick enough to see, and a note stays on the page', () => {
  const stroke = looseMark(
    'freehand',
    inkOf([
      [
        { x: 600, y: 790 },
        { x: 610, y: 790 },
      ],
    ]),
  );
  expect(through(stroke, 'highlight').rects).toEqual([rect(600, 780, 10, 12)]);
  expect(through(stroke, 'textNote').rects).toEqual([rect(588, 768, 24, 24)]);
});

test('moving and resizing carry the original along, and it comes back on the page', () => {
  const box = through(looseMark('freehand', EXPECTED.freehand.freehand), 'rectangle');
  expect(through(reframed(box, rect(110, 20, 120, 30)), 'freehand').inkPaths).toEqual([
    [110, 40, 150, 20],
    [170, 50, 230, 25],
  ]);
  const note = reframed(through(looseMark('highlight', LINES), 'textNote'), rect(588, 300, 24, 24));
  expect(through(note, 'underline').rects).toEqual([
    rect(532, 300, 80, 12),
    rect(432, 312, 60, 12),
  ]);
});

const point = fc.record({
  x: fc.nat(61200).map((n) => n / 100),
  y: fc.nat(79200).map((n) => n / 100),
});
const box = fc
  .tuple(point, fc.nat(300), fc.nat(40))
  .map(([{ x, y }, w, h]) => rect(Math.min(x, 606 - w), Math.min(y, 786 - h), w + 6, h + 6));
const SHAPES = {
  text: fc.array(box, { minLength: 1, maxLength: 4 }).map(boxes),
  rectangle: box.map((only) => boxes([only])),
  ink: fc.array(fc.array(point, { minLength: 1 }), { minLength: 1, maxLength: 3 }).map(inkOf),
  note: point.map((corner) => noteAt(corner, PAGE)),
};
const anyType = fc.constantFrom(...ANNOTATION_TYPES);
const anyMark = anyType.chain((type) =>
  SHAPES[KIND_OF[type]].map((made) => looseMark(type, made, { note: 'kept', qty: 3 })),
);

test('any chain of conversions that ends at the first type gives the first mark', () => {
  fc.assert(
    fc.property(anyMark, fc.array(anyType), (mark, chain) => {
      expect(through(mark, ...chain, mark.type)).toEqual(mark);
    }),
    { numRuns: 400 },
  );
});

test('conversions change only type and geometry, and stay on the page', () => {
  fc.assert(
    fc.property(anyMark, fc.array(anyType), (mark, chain) => {
      const result = through(mark, ...chain);
      expect({ ...result, type: mark.type, ...shapeOf(mark) }).toEqual(mark);
      for (const { x, y, w, h } of result.rects)
        expect(Math.min(x, y, 612 - x - w, 792 - y - h)).toBeGreaterThan(-0.02);
    }),
    { numRuns: 400 },
  );
});
