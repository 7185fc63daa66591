import fc from 'fast-check';

import { trackTouches } from '@/features/page/rules/touchTracker';
import {
  AT_REST,
  carried,
  confined,
  fitScale,
  revealing,
  toPage,
} from '@/features/page/rules/viewport';

const STAGE = {
  width: 306,
  height: 700,
  footroom: 100,
  covered: 0,
  page: { width: 612, height: 792 },
};

test('a page at rest is centred above the controls', () => {
  expect(confined(STAGE, AT_REST)).toEqual({ x: 0, y: 102, zoom: 1 });
});

test('a pinch keeps the point under the fingers where it is', () => {
  const [rest, fingers] = [confined(STAGE, AT_REST), { x: 100, y: 300 }];
  expect(toPage(STAGE, carried(STAGE, rest, fingers, fingers, 4), fingers)).toEqual(
    toPage(STAGE, rest, fingers),
  );
});

test('any mark, from any zoom, is brought wholly clear of the sheet', () => {
  const stage = { ...STAGE, covered: 450 };
  fc.assert(
    fc.property(fc.nat(780), fc.nat(780), fc.integer({ min: 1, max: 6 }), (a, b, zoom) => {
      const rect = { x: 100, y: Math.min(a, b), w: 300, h: Math.abs(a - b) + 12 };
      const view = revealing(stage, confined(stage, { x: 0, y: -500, zoom }), rect);
      const scale = fitScale(stage) * view.zoom;
      expect(view.y + rect.y * scale).toBeGreaterThan(-0.01);
      expect(view.y + (rect.y + rect.h) * scale).toBeLessThan(250.01);
    }),
  );
});

function track(isFinger, script) {
  const heard = [];
  const note = (name) => () => void heard.push(name);
  const tracker = trackTouches({
    onDrag: () => ({ move: note('move'), end: note('end'), cancel: note('cancel') }),
    onTap: note('tap'),
    onCarry: note('carry'),
    onRelease: note('release'),
  });
  for (const [event, id, x] of script) tracker[event]([{ id, x, y: 0 }], isFinger);
  return heard;
}

test('a touch that barely moves is a tap, and an interrupted stroke is cancelled', () => {
  expect(
    track(true, [
      ['down', 1, 0],
      ['move', 1, 4],
      ['up', 1, 4],
    ]),
  ).toEqual(['tap']);
  expect(track(true, [['down', 1, 0], ['move', 1, 20], ['cancel']])).toEqual(['move', 'cancel']);
});

test("a second contact cancels a finger's stroke, but a palm leaves a pen's alone", () => {
  const script = [
    ['down', 1, 0],
    ['move', 1, 20],
    ['down', 2, 90],
    ['move', 2, 99],
    ['up', 2, 99],
    ['up', 1, 20],
  ];
  expect(track(true, script)).toEqual(['move', 'cancel', 'carry', 'release']);
  expect(track(false, script)).toEqual(['move', 'end']);
});
