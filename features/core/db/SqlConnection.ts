export type SqlValue = string | number | null;

/** Runs one statement and gives its rows. */
export type SqlConnection = (sql: string, values?: SqlValue[]) => Promise<unknown[][]>;

/** Callers take turns: SQLite refuses a transaction that overlaps another. */
export async function inTransaction(
  query: SqlConnection,
  work: () => Promise<void>,
): Promise<void> {
  await query('BEGIN');
  try {
    await work();
    await query('COMMIT');
  } catch (error) {
    // A full disk has already rolled back, and this second failure would hide that cause.
    await query('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
