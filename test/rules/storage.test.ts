import { readFileSync } from 'node:fs';

import { migrate, MIGRATIONS } from '@/features/core/db/migrate';
import { openSqlRepository } from '@/features/core/db/sqlRepository';
import { RECORD_KINDS, saving } from '@/model/records';

import { HARBOR, openedProject } from '../support/scripts';
import { sqliteConnection } from '../support/sqlite';

async function projectOnSqlite() {
  const query = await sqliteConnection();
  return { query, ...(await openedProject(HARBOR, await openSqlRepository(query))) };
}

test('a filled database of the first version opens whole', async () => {
  const repository = await openSqlRepository(
    await sqliteConnection(readFileSync('test/fixtures/version1/slugmark.db')),
  );
  const records = JSON.parse(readFileSync('test/fixtures/version1/records.json', 'utf8'));
  for (const [kind, expected] of Object.entries(records)) {
    expect(expected.length).toBeGreaterThan(0);
    expect(saving(await repository.list(kind))).toMatchObject(saving(expected));
  }
});

test('text is stored as text, whatever it holds', async () => {
  const { mark, onDisk } = await openedProject();
  const added = mark(100, {
    note: `'); DROP TABLE scenes; -- "é" 🎬\nline`,
    vendor: '007',
    custom: { size: '12' },
  });
  expect((await onDisk()).annotations[added.id]).toEqual(added);
});

test('a save that breaks a foreign key writes none of its changes, and its error quotes none', async () => {
  const { mark, onDisk, repository, store } = await openedProject();
  const added = mark(100);
  const before = await onDisk();
  const error = await repository
    .save({
      scenes: saving([{ ...store.getState().scenes[0], number: '99' }]),
      annotations: saving([{ ...added, note: 'secret', categoryId: 'none' }]),
    })
    .catch((thrown) => thrown);
  expect([error.failure, error.cause, error.stack.includes('secret')]).toEqual([
    'failed',
    undefined,
    false,
  ]);
  expect(await onDisk()).toEqual(before);
});

test('removing a project leaves no record, and none of its text in the file', async () => {
  const { query, mark, workspace, project, repository } = await projectOnSqlite();
  mark(100);
  await workspace.removeProject(project);
  for (const kind of RECORD_KINDS) expect(await repository.list(kind)).toEqual([]);
  expect(Buffer.from(query.database.export()).includes('dragon')).toBe(false);
});

test('a migration that rebuilds a parent table keeps its children', async () => {
  const { query, repository } = await projectOnSqlite();
  const [[create]] = await query("SELECT sql FROM sqlite_master WHERE name = 'projects'");
  const rebuild = [
    create.replace('projects', 'rebuilt'),
    'INSERT INTO rebuilt SELECT * FROM projects',
    'DROP TABLE projects',
    'ALTER TABLE rebuilt RENAME TO projects',
  ];
  await migrate(query, [...MIGRATIONS, rebuild.join('--> statement-breakpoint')]);
  expect(await repository.list('scenes')).toHaveLength(4);
  expect(await query('PRAGMA foreign_keys')).toEqual([[1]]);
});

test('a migration that would orphan records changes nothing', async () => {
  const { query, repository } = await projectOnSqlite();
  await expect(migrate(query, [...MIGRATIONS, 'DELETE FROM projects'])).rejects.toMatchObject({
    failure: 'failed',
  });
  expect([await repository.list('projects'), await query('PRAGMA user_version')]).toEqual([
    [expect.anything()],
    [[MIGRATIONS.length]],
  ]);
});

test('a file that is no database is reported and never written to', async () => {
  const query = jest.fn(await sqliteConnection(Buffer.from('not a database '.repeat(100))));
  await expect(openSqlRepository(query)).rejects.toMatchObject({ failure: 'failed' });
  expect(query.mock.calls).toEqual([['PRAGMA user_version']]);
});

test('a project leaves the Library as its deletion starts, and comes back if that fails', async () => {
  const { workspace, project, repository } = await openedProject();
  jest.spyOn(repository, 'remove').mockRejectedValue(new Error('busy'));
  const removal = workspace.removeProject(project);
  expect(workspace.catalog.getState().projects).toEqual([]);
  await expect(removal).rejects.toThrow('busy');
  expect(workspace.catalog.getState().projects).toEqual([project]);
});
