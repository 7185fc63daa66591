import { findAppearances } from '@/features/breakdown/rules/appearances';
import { byCharacter } from '@/features/breakdown/rules/byCharacter';
import { columnsOf } from '@/features/breakdown/rules/columns';
import { describeFilters, filterRows } from '@/features/breakdown/rules/filtering';
import { flatRows, groupRows } from '@/features/breakdown/rules/grouping';
import { rowsOf, totalOf } from '@/features/breakdown/rules/rows';
import { sortRows } from '@/features/breakdown/rules/sorting';
import { NO_FILTERS } from '@/model/viewState';

import { HARBOR, openedProject, study } from '../support/scripts';

let state, rows;
const sceneId = (number) => state.scenes.find((scene) => scene.number === number).id;
const letters = (some) => some.map(({ mark }) => mark.text).join('');

beforeAll(async () => {
  const { store, mark } = await openedProject();
  const { scenes, categories } = store.getState();
  mark(scenes[3].startY, { text: 'e', character: ' maya ', unitCost: 9, vendor: 'Éclair' });
  mark(scenes[2].startY, {
    text: 'd',
    character: 'Tom, MAYA',
    unitCost: 100,
    vfxType: 'CG',
    categoryId: categories[6].id,
  });
  mark(scenes[1].startY, { text: 'c', character: 'MAYA’S MOTHER', unitCost: 9, vendor: 'Zed' });
  mark(scenes[0].startY - 5, { text: 'b', character: 'Maya', unitCost: 10, vendor: 'acme' });
  mark(20, { text: 'a', unitCost: 1 });
  state = store.getState();
  rows = rowsOf(state, ['1']);
});

test('rows are in script order. A mark around a heading is in its scene, and one before the first is Unassigned', () => {
  expect(rows.map(columnsOf([])[0].value)).toEqual(['Unassigned', '1', '2', 'A3', '3']);
});

test.each([
  ['scene', 'bcdea', 'edcba'],
  ['unitCost', 'acebd', 'dbcea'],
  ['vendor', 'becad', 'cebad'],
])('sorting by %s keeps ties in script order and blanks last', (id, ascending, descending) => {
  const column = columnsOf([]).find((candidate) => candidate.id === id);
  expect([false, true].map((direction) => letters(sortRows(rows, column, direction)))).toEqual([
    ascending,
    descending,
  ]);
});

test('filters match whole names in any case, and combine', () => {
  const filtered = (filters) => letters(filterRows(rows, { ...NO_FILTERS, ...filters }, state));
  expect(filtered({ characters: ['Maya'] })).toBe('bde');
  expect(filtered({ characters: ["maya's mother"] })).toBe('c');
  expect(
    filtered({ characters: ['MAYA'], locations: [' kitchen'], fromSceneId: sceneId('2') }),
  ).toBe('e');
  expect(filtered({ fromSceneId: sceneId('3'), toSceneId: sceneId('2') })).toBe('cde');
  expect(filtered({ vfxTypes: ['CG'], categoryIds: [state.categories[6].id] })).toBe('d');
});

test('a filter on a deleted category or scene hides nothing', () => {
  const stale = { ...NO_FILTERS, categoryIds: ['gone'], toSceneId: 'gone' };
  expect([letters(filterRows(rows, stale, state)), describeFilters(stale, state)]).toEqual([
    'abcde',
    [],
  ]);
});

test('a row with two characters is in both groups, and counts once in the total', () => {
  const groups = groupRows(rows, 'character');
  expect(groups.map((group) => `${group.title} ${totalOf(group.rows)}`)).toEqual([
    'Maya 119',
    'MAYA’S MOTHER 9',
    'Tom 100',
    'No character 1',
  ]);
  expect(totalOf(flatRows(groups)).toFixed(2)).toBe('129.00');
});

test('sorting by the grouped column orders the groups', () => {
  const groups = groupRows(rows, 'location', { columnId: 'location', descending: true });
  expect(groups.map(({ title }) => title)).toEqual([
    'YARD',
    "MAYA'S BARN",
    'KITCHEN',
    'Unassigned',
  ]);
});

test('a character appears where they speak or the action names them, and not for a heading, dialogue or a longer name', () => {
  const appearances = findAppearances(study(HARBOR), state.scenes, [
    'MAYA',
    "Maya's mother",
    'WILL',
  ]);
  const listed = byCharacter([], NO_FILTERS, state.scenes, appearances);
  expect(
    listed.map(({ name, untagged }) => [
      name,
      untagged.map(({ scene, presence }) => `${scene.number} ${presence}`),
    ]),
  ).toEqual([
    ['MAYA', ['1 Speaks', '3 Named in the action']],
    ["MAYA'S MOTHER", ['2 Named in the action']],
  ]);
  expect(
    byCharacter(rows, NO_FILTERS, state.scenes, appearances).flatMap(({ untagged }) => untagged),
  ).toEqual([]);
});
