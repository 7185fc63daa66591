import fc from 'fast-check';

import { wordsOfPage } from '@/features/annotations/rules/words';
import { parseRecord } from '@/model/records';
import { sceneFrom } from '@/model/scene';
import { comparePositions } from '@/model/sceneAssignment';

import { detect, KEYWORDS, line, pageOf } from '../../support/scripts';

const PIECES = [
  'INT.',
  'EXT',
  'I/E',
  '12',
  '12A',
  '3-4',
  'thru',
  '-',
  '--',
  '(',
  ')',
  '*',
  'DAY',
  'OMITTED',
  'CONTINUED:',
  'MAYA',
  'walks in.',
  'SET LIST',
  '#',
  '1.',
];
const piece = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom(...PIECES) },
  fc.fullUnicodeString({ minLength: 1, maxLength: 6 }),
);
const text = fc
  .tuple(
    fc.array(piece, { minLength: 1, maxLength: 6 }),
    fc.constantFrom(' ', ' ', ''),
    fc.constantFrom(1, 1, 1, 1, 60),
  )
  .map(([pieces, gap, times]) => pieces.join(gap).repeat(times).trim() || 'x');
const anyLine = fc
  .tuple(text, fc.constantFrom(40, 108, 108, 180, 266, 540), fc.nat(64))
  .map(([words, x, row]) => line(words, x, 12 * row));
const anyPages = fc.array(fc.array(anyLine, { maxLength: 40, size: 'max' }), {
  minLength: 1,
  maxLength: 6,
});

test('random lines and keywords always give valid, numbered scenes in script order', () => {
  fc.assert(
    fc.property(anyPages, fc.string({ minLength: 1 }), (lines, keyword) => {
      const { scenes, pages } = detect(
        lines.map((onPage, index) => pageOf(onPage, index + 1)),
        [...KEYWORDS, { keyword: `A${keyword}`, ie: 'INT' }],
      );
      expect(scenes).toEqual(scenes.toSorted(comparePositions));
      for (const scene of scenes)
        expect(parseRecord('scenes', sceneFrom(scene, 'p')).number).not.toBe('');
      expect(pages.flatMap(wordsOfPage).filter(({ x, w }) => !Number.isFinite(x + w))).toEqual([]);
    }),
    { numRuns: 200 },
  );
});
