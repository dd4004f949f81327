import { openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME } from '@/constants/config';

import type { SqlConnection } from './database';

export async function openExpoSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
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
