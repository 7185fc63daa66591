import initSqlJs from 'sql.js';

/** Real SQLite in memory: empty, or opened from a file's bytes. */
export async function sqliteConnection(bytes) {
  const database = new (await initSqlJs()).Database(bytes);
  const query = async (sql, values) => database.exec(sql, values)[0]?.values ?? [];
  return Object.assign(query, { database });
}
