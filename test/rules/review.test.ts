import fc from 'fast-check';

import { detectScenes } from '@/features/scenes/detection/detectScenes';
import { detectAgain } from '@/features/scenes/review/rules/detectAgain';
import { entriesOf, summaryOf } from '@/features/scenes/review/rules/entries';
import { parseHeading, withFields } from '@/features/scenes/review/rules/fieldEdits';
import {
  addScene,
  moveScene,
  removeScene,
  setOmitted,
  startOnPage,
} from '@/features/scenes/review/rules/listEdits';
import { readingMessage } from '@/features/scenes/review/rules/readingMessage';
import { saving } from '@/model/records';

import { memoryRepository } from '../support/memoryRepository';
import { HARBOR, KEYWORDS, openedProject, study } from '../support/scripts';

async function reviewing(source, repository) {
  const opened = await openedProject(source, repository);
  const { store } = opened;
  const script = study(source);
  return {
    ...opened,
    script,
    apply: (edit, ...rest) => store.change('edit', edit(store.getState(), script, ...rest)),
    scenes: () => store.getState().scenes,
    numbers: () =>
      store
        .getState()
        .scenes.map(({ number }) => number)
        .join(' '),
    lineWith: (text) => placeOf(script.rows.find((row) => row.text.includes(text))),
  };
}
const placeOf = ({ page, y }) => ({ startPage: page, startY: y });
const again = (state, script) => detectAgain(state, script, detectScenes(script));
const setFields = (state, script, scene, fields) => ({
  scenes: saving([withFields(scene, fields)]),
});

test('a split takes its fields and speakers from where it falls, and a lettered number', async () => {
  const { apply, lineWith, scenes, numbers } = await reviewing(HARBOR);
  apply(addScene, lineWith('THE WELL'));
  apply(addScene, lineWith('coat steams'));
  expect(numbers()).toBe('1 2 2A A3 3 3A');
  expect(scenes().slice(1, 3)).toMatchObject([
    { speakers: [] },
    { location: 'THE WELL', timeOfDay: 'LATER', speakers: ['TOM'] },
  ]);
  expect(scenes()[5]).toMatchObject({ ie: 'INT', location: 'KITCHEN', timeOfDay: 'DAY' });
});

test("a merge keeps the first scene's fields, takes in the second's speakers and raises no gap", async () => {
  const { apply, scenes, store } = await reviewing(HARBOR);
  apply(removeScene, scenes()[1]);
  expect(scenes()[0]).toMatchObject({
    number: '1',
    location: 'KITCHEN',
    speakers: ['MAYA', 'TOM'],
  });
  expect(summaryOf(entriesOf(store.getState()))).toBe('3 scenes · 0 omitted · 0 to check');
});

test('supplied numbers close up until the scenes are confirmed, and then stay', async () => {
  const { apply, lineWith, scenes, numbers, store } = await reviewing(HARBOR.replace(/#\w+/g, '#'));
  apply(removeScene, scenes()[2]);
  expect(numbers()).toBe('1 2 3');
  store.setDetails({ scenesConfirmed: true });
  apply(addScene, lineWith('THE WELL'));
  apply(removeScene, scenes()[0]);
  apply(again);
  expect(numbers()).toBe('2 2A 3');
});

test('detecting again with the same keywords changes nothing that the user did', async () => {
  const { apply, lineWith, scenes } = await reviewing(HARBOR);
  apply(setFields, scenes()[0], { number: '1B', location: 'SCULLERY' });
  apply(moveScene, scenes()[1], lineWith('THE WELL'));
  apply(removeScene, scenes()[2]);
  apply(setOmitted, scenes()[2], true);
  const before = scenes();
  apply(again);
  expect(scenes()).toEqual(before);
});

test('a typed heading reads the same in any letter case and spacing', () => {
  expect(parseHeading('ext/int  car — night', [], KEYWORDS)).toEqual({
    ie: 'INT/EXT',
    location: 'CAR',
    timeOfDay: 'NIGHT',
  });
});

test('unread pages are named in ranges', () => {
  expect(readingMessage({ outcome: 'partlyScanned', unreadPages: [3, 7, 8, 9] })).toContain(
    'pages 3, 7–9.',
  );
});

test('after any run of edits, merges, splits and undos, scenes are in order and every mark is in the right one', async () => {
  const source = Array(4).fill(HARBOR).join('\n');
  const step = fc.tuple(fc.nat(8), fc.nat(200), fc.nat(200));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 20, size: 'max' }), async (steps) => {
      const { apply, scenes, script, store, mark, inMemory, onDisk } = await reviewing(
        source,
        memoryRepository(),
      );
      const marked = script.rows
        .filter((_, index) => index % 4 === 0)
        .map(({ page, y }) => mark(y, { page }));
      for (const [action, a, b] of steps) {
        const scene = scenes()[a % scenes().length];
        const line = placeOf(script.rows[b % script.rows.length]);
        [
          () => apply(addScene, line),
          () => store.getState().undoSteps.length > marked.length && store.undo(),
          store.redo,
          () => apply(again),
          () => apply(removeScene, scene),
          () => apply(moveScene, scene, line),
          () =>
            apply(moveScene, scene, startOnPage(store.getState(), script, scene, line.startPage)),
          () => apply(setOmitted, scene, !scene.omitted),
          () => apply(setFields, scene, { number: String(b) }),
        ][scene ? action : 0]();

        const depths = scenes().map(({ startPage, startY }) => startPage * 1000 + startY);
        expect(depths).toEqual([...new Set(depths)].sort((x, y) => x - y));
        expect(scenes().map(({ order }) => order)).toEqual([...depths.keys()]);
        const rightScenes = marked.map(
          ({ page, rects }) =>
            scenes()[depths.findLastIndex((depth) => depth <= page * 1000 + rects[0].y)]?.id ??
            null,
        );
        expect(store.getState().annotations.map(({ sceneId }) => sceneId)).toEqual(rightScenes);
      }
      expect(await onDisk()).toEqual(await inMemory());
    }),
    { numRuns: 40 },
  );
});
