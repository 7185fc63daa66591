import { StorageError } from '../StorageError';
import initial from './migrations/0000_initial.sql';
import { inTransaction, type SqlConnection } from './SqlConnection';

/** Add each new file of `npm run migration` here. A released one is never edited. */
export const MIGRATIONS: readonly string[] = [initial];

/** Brings the database up to date in one transaction. Its version is how many migrations it has had. */
export async function migrate(query: SqlConnection, migrations: readonly string[]): Promise<void> {
  const version = Number((await query('PRAGMA user_version'))[0][0]);
  if (version > migrations.length) throw new StorageError('newerVersion');
  if (version < migrations.length) {
    // A script page's text overflows the usual 4 KB. This has no effect once there are tables.
    await query('PRAGMA page_size = 16384');
    // Rebuilding a table with foreign keys on would delete its children.
    await query('PRAGMA foreign_keys = OFF');
    await inTransaction(query, async () => {
      const statements = migrations
        .slice(version)
        .flatMap((sql) => sql.split('--> statement-breakpoint'));
      for (const statement of statements) await query(statement.trim());
      if ((await query('PRAGMA foreign_key_check')).length > 0) throw new StorageError('failed');
      await query(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  await query('PRAGMA foreign_keys = ON');
}
