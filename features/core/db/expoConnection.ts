import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './SqlConnection';

export async function openExpoConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('slugmark.db');
  return async (sql, values = []) => {
    const statement = await database.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync(values);
      return await result.getAllAsync();
    } finally {
      // Finalizing a failed statement fails too, with a message that hides the cause.
      await statement.finalizeAsync().catch(() => undefined);
    }
  };
}
