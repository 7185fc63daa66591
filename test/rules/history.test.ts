import fc from 'fast-check';

import { converted } from '@/features/annotations/rules/conversion';
import { duplicated, reframed } from '@/features/annotations/rules/marks';
import { deleteCategory, moveCategory } from '@/features/categories/categoryEdits';
import { saveCustomField } from '@/features/categories/customFieldEdits';
import { openSqlRepository } from '@/features/core/db/sqlRepository';
import { deleting, saving } from '@/model/records';
import { ANNOTATION_TYPES } from '@/model/shape';

import { memoryRepository } from '../support/memoryRepository';
import { HARBOR, openedProject } from '../support/scripts';
import { sqliteConnection } from '../support/sqlite';

const one = (list, pick) => list[pick % list.length];
const onMark = (edit) => (state, pick) => ({
  annotations: saving(state.annotations.length ? [edit(one(state.annotations, pick), pick)] : []),
});

const EDITS = [
  onMark((mark, pick) => converted(mark, one(ANNOTATION_TYPES, pick), { width: 612, height: 792 })),
  onMark((mark, pick) => reframed(mark, { x: 50, y: pick, w: 24, h: 24 })),
  onMark((mark, pick) => ({ ...mark, note: `note ${pick}`, unitCost: pick / 7 })),
  onMark(duplicated),
  (state, pick) => ({
    annotations: deleting(state.annotations.filter((_, index) => (pick >> index) & 1)),
  }),
  (state, pick) => moveCategory(state, one(state.categories, pick), 1),
  (state) =>
    state.categories[1] ? deleteCategory(state, state.categories[0], state.categories[1].id) : {},
];

test('undoing any run of edits restores the store and the database, and redoing restores the result', async () => {
  const run = fc.array(fc.tuple(fc.constantFrom(...EDITS, 'undo'), fc.nat(700)), {
    maxLength: 14,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(run, async (steps) => {
      const { store, mark, inMemory, onDisk } = await openedProject();
      [20, 130, 300].forEach((y) => mark(y));
      const before = await inMemory();
      const undoable = () => store.getState().undoSteps.length - 3;
      for (const [edit, pick] of steps) {
        if (edit !== 'undo') store.change('edit', edit(store.getState(), pick));
        else if (undoable() > 0) store.undo();
      }
      const [after, count] = [await inMemory(), undoable()];
      for (let step = 0; step < count; step++) store.undo();
      expect([await inMemory(), await onDisk()]).toEqual([before, before]);
      for (let step = 0; step < count; step++) store.redo();
      expect([await inMemory(), await onDisk()]).toEqual([after, after]);
    }),
    { numRuns: 30 },
  );
});

test('one visit to a field is one step, and an edit that changes nothing is none', async () => {
  const { store, mark } = await openedProject();
  const added = mark(100);
  const type = (note, visit) =>
    store.change('edit Note', { annotations: saving([{ ...added, note }]) }, visit);
  ['r', 'ra', 'rain'].forEach((note) => type(note, 'first'));
  ['rains', 'rain'].forEach((note) => type(note, 'second'));
  type('rain');
  store.undo();
  expect(store.getState().annotations).toEqual([added]);
});

test('an invalid edit is refused before it reaches the store', async () => {
  const { store, mark } = await openedProject();
  expect(() => mark(100, { complexity: 7 })).toThrow(/Complexity/);
  expect(store.getState().annotations).toEqual([]);
});

test('dropping a choice clears only the values that held it', async () => {
  const { store, mark, project } = await openedProject();
  ['Hire', 'Buy'].forEach((source) => mark(100, { custom: { source } }));
  store.change(
    'edit',
    saveCustomField(store.getState(), {
      id: 'source',
      projectId: project.id,
      name: 'Source',
      type: 'choice',
      choices: ['Buy'],
      order: 0,
    }),
  );
  expect(store.getState().annotations.map(({ custom }) => custom)).toEqual([{}, { source: 'Buy' }]);
});

const FILLABLE = {
  async 'the in-memory repository'() {
    const repository = memoryRepository();
    return [repository, (isFull) => Object.assign(repository, { isFull })];
  },
  async SQLite() {
    const query = await sqliteConnection();
    return [
      await openSqlRepository(query),
      (isFull) => query(`PRAGMA max_page_count = ${isFull ? 1 : 1e6}`),
    ];
  },
};

test.each(Object.keys(FILLABLE))(
  'when %s is full, edits wait in memory and a retry writes them in order',
  async (name) => {
    const [repository, setFull] = await FILLABLE[name]();
    const { store, mark, workspace, project, services, inMemory, onDisk } = await openedProject(
      HARBOR,
      repository,
    );
    await setFull(true);
    const added = mark(100, { note: 'x'.repeat(50_000) });
    store.change('edit', { annotations: saving([{ ...added, note: 'last' }]) });
    expect((await onDisk()).annotations).toEqual({});
    expect(workspace.saves.status.getState().failure.message).toMatch(/^Storage is full/);
    expect((await workspace.openProject(project)).getState().annotations).toMatchObject([
      { note: 'last' },
    ]);

    await setFull(false);
    expect(await onDisk()).toEqual(await inMemory());
    expect([workspace.saves.status.getState().failure, services.crash.errors]).toEqual([
      undefined,
      [],
    ]);
  },
);
