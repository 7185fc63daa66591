import { controlsOf, gripAt } from '@/features/annotations/rules/handles';
import { smoothed } from '@/features/annotations/rules/ink';
import { captured, fittedToText } from '@/features/annotations/rules/marks';
import { completeCharacter, markBeside } from '@/features/annotations/rules/markSearch';
import { selectionOf, wordsReached } from '@/features/annotations/rules/selection';
import { boxes, inkOf } from '@/features/annotations/rules/shapes';
import { textOf, wordsOfPage } from '@/features/annotations/rules/words';
import { centreOf } from '@/model/geometry';

import { detect, line, looseMark, pageOf } from '../support/scripts';

const [PAGE] = detect([
  pageOf([
    line('7', 60, 72),
    line('INT. HALL - DAY', 108, 72),
    line('7', 540, 72),
    line('*', 570, 72),
    line('A hall with a well-', 108, 96),
    line('worn rug.', 108, 108),
    line('*', 570, 108),
    line('MAYA', 190, 132),
    line('DR. TOM', 420, 132),
    line('Left one', 108, 144),
    line('Right one', 340, 144),
    line('left two.', 108, 156),
    line('They stop.', 108, 180),
  ]),
]).pages;
const WORDS = wordsOfPage(PAGE);
const word = (text) => WORDS.find((candidate) => candidate.text === text);
const capture = (type, shape, details) =>
  captured(looseMark(type, shape, details), WORDS, ['MAYA', 'DR. TOM']).mark;

test('words come in reading order, column by column, without numbers or stars', () => {
  expect(textOf(WORDS)).toBe(
    'INT. HALL - DAY A hall with a well-worn rug. MAYA Left one left two. DR. TOM Right one They stop.',
  );
});

test('a drag past the end of a line, or over the gutter, stays where it began', () => {
  expect(textOf(wordsReached(WORDS, word('worn'), { x: 500, y: 114 }))).toBe('worn rug.');
  expect(textOf(wordsReached(WORDS, word('Left'), centreOf(word('Right'))))).toBe('Left one');
});

test('an open loop captures the words in it, and a line beneath them captures none', () => {
  const loop = [
    { x: 180, y: 178 },
    { x: 104, y: 178 },
    { x: 104, y: 194 },
    { x: 180, y: 194 },
  ];
  expect(capture('freehand', inkOf([loop])).text).toBe('They stop.');
  expect(capture('freehand', inkOf([loop.slice(2)])).text).toBe('');
});

test("a speaker's name fills an empty Character, and edited text is never recaptured", () => {
  const name = selectionOf([word('DR.'), word('TOM')]);
  expect(capture('highlight', name).character).toBe('DR. TOM');
  expect(capture('highlight', name, { character: 'NURSE' }).character).toBe('NURSE');
  expect(capture('highlight', name, { text: 'mine', textEdited: true }).text).toBe('mine');
});

test('Fit to text takes the words that a small shape touches, and needs some', () => {
  const over = (x) => looseMark('highlight', boxes([{ x, y: 188, w: 24, h: 24 }]));
  expect(fittedToText(over(96), WORDS).rects).toEqual([{ x: 108, y: 180, w: 28.8, h: 12 }]);
  expect(fittedToText(over(400), WORDS)).toBeUndefined();
});

test('smoothing drops a tremor, rounds a corner and keeps both ends', () => {
  const shaky = Array.from({ length: 21 }, (_, x) => ({ x: 5 * x, y: (x % 2) * 0.3 }));
  expect(smoothed(shaky, 1)).toEqual([
    { x: 0, y: 0 },
    { x: 100, y: 0 },
  ]);
  const corner = smoothed(
    [
      { x: 0, y: 0 },
      { x: 40, y: 0 },
      { x: 40, y: 40 },
    ],
    1,
  );
  expect(corner).toHaveLength(6);
  expect(corner).not.toContainEqual({ x: 40, y: 0 });
});

test.each([0.5, 1, 4])('at scale %d a tiny box can still be both moved and resized', (scale) => {
  const controls = controlsOf(
    looseMark('rectangle', boxes([{ x: 300, y: 400, w: 8, h: 8 }])),
    PAGE,
    scale,
  );
  const corner = controls.handles.at(-1);
  expect(gripAt(controls, { x: 304, y: 404 }, scale)).toBe(controls.frame);
  expect(gripAt(controls, { x: corner.x + 21 / scale, y: corner.y + 21 / scale }, scale)).toBe(
    corner,
  );
  expect(corner.draggedBy({ x: 900, y: -900 }).rects).toEqual([{ x: 300, y: 400, w: 312, h: 8 }]);
});

test('the next mark is the next in the script, on whatever page', () => {
  const marks = [
    [9, 50],
    [2, 300],
    [5, 10],
    [2, 100],
  ].map(([page, y]) => looseMark('rectangle', boxes([{ x: 0, y, w: 9, h: 9 }]), { page }));
  expect(marks.map((mark) => marks.indexOf(markBeside(marks, mark, 1)))).toEqual([-1, 2, 0, 1]);
  expect(marks.map((mark) => marks.indexOf(markBeside(marks, mark, -1)))).toEqual([2, 3, 1, -1]);
});

test.each([
  ['', ['MAYA', 'TOM']],
  ['to', ['TOM']],
  ['maya', ['maya, TOM']],
  ['Tom, ma', ['Tom, MAYA']],
])('Character "%s" completes to %j', (typed, texts) => {
  expect(completeCharacter(typed, ['MAYA', 'TOM']).map(({ text }) => text)).toEqual(texts);
});

test('a drag on a selected text mark goes to its nearer end, and not to the tool', () => {
  const controls = controlsOf(
    looseMark('highlight', selectionOf([word('A'), word('well-')])),
    PAGE,
    4,
  );
  expect([150, 200, 300].map((x) => gripAt(controls, { x, y: 102 }, 4)?.name)).toEqual([
    'start',
    'end',
    undefined,
  ]);
});
