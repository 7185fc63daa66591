import { eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { drizzle } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';

import {
  type Changes,
  parseRecord,
  RECORD_KINDS,
  type RecordKind,
  type RecordOf,
  savedIn,
} from '@/model/records';
import { chunksOf } from '@/utils/collections';

import { throwAsStorageError } from '../StorageError';
import { migrate, MIGRATIONS } from './migrate';
import type { Repository } from './Repository';
import * as schema from './schema';
import { inTransaction, type SqlConnection } from './SqlConnection';

const TABLES: Record<RecordKind, SQLiteTable & { id: SQLiteColumn; projectId?: SQLiteColumn }> =
  schema;

/** Keeps each statement well within SQLite's limit on bound values. */
const ROWS_PER_STATEMENT = 100;

function incomingValues(table: SQLiteTable): Record<string, SQL> {
  const names = Object.keys(getTableColumns(table)).filter((name) => name !== 'id');
  return Object.fromEntries(
    names.map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]),
  );
}

export async function openSqlRepository(query: SqlConnection): Promise<Repository> {
  // This driver reads `casing` only from its third argument.
  const db = drizzle(
    async (statement, values) => ({ rows: await query(statement, values) }),
    undefined,
    { casing: 'snake_case' },
  );
  const oneAtATime = pLimit(1);
  const inTurn = <T>(work: () => PromiseLike<T>): Promise<T> =>
    oneAtATime(work).catch(throwAsStorageError);

  function select<Kind extends RecordKind>(kind: Kind, where?: SQL): Promise<RecordOf<Kind>[]> {
    const table: SQLiteTable = TABLES[kind];
    return inTurn(async () =>
      (await db.select().from(table).where(where)).map((row) => parseRecord(kind, row)),
    );
  }

  /** Parents are written before their children, and deleted after them. */
  async function write(changes: Changes): Promise<void> {
    for (const kind of RECORD_KINDS) {
      const table = TABLES[kind];
      const records = savedIn<unknown>(changes[kind]).map((record) => parseRecord(kind, record));
      for (const rows of chunksOf(records, ROWS_PER_STATEMENT)) {
        await db
          .insert(table)
          .values(rows)
          .onConflictDoUpdate({ target: table.id, set: incomingValues(table) });
      }
    }
    for (const kind of [...RECORD_KINDS].reverse()) {
      const deleted = Object.entries(changes[kind] ?? {}).flatMap(([id, record]) =>
        record ? [] : id,
      );
      for (const ids of chunksOf(deleted, ROWS_PER_STATEMENT)) {
        await db.delete(TABLES[kind]).where(inArray(TABLES[kind].id, ids));
      }
    }
  }

  await inTurn(async () => {
    await migrate(query, MIGRATIONS);
    // A deleted script must not linger in the file's free pages.
    await query('PRAGMA secure_delete = ON');
  });

  return {
    list(kind, projectId) {
      const owner = TABLES[kind].projectId;
      return select(kind, owner && projectId ? eq(owner, projectId) : undefined);
    },
    get: async (kind, id) => (await select(kind, eq(TABLES[kind].id, id)))[0],
    save: (changes) => inTurn(() => inTransaction(query, () => write(changes))),
    remove: (projectId) => inTurn(() => write({ projects: { [projectId]: null } })),
  };
}
