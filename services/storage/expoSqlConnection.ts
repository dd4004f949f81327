import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './database';

export async function openExpoSqlConnection(name: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name);
  await database.execAsync('PRAGMA journal_mode = WAL');
  return {
    executeScript: (sql) => database.execAsync(sql),
    async queryRows(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
