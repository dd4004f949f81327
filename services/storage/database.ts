import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import migrationBundle from './migrations/migrations';

export type SqlValue = string | number | null;

export interface SqlConnection {
  executeScript(sql: string): Promise<void>;
  /** Returns each row as an array of column values. */
  queryRows(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
}

export type Database = SqliteRemoteDatabase;

/** Applies the pending migrations to `connection` and returns a query builder over it. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await applyMigrations(connection, Object.values(migrationBundle.migrations));
  return drizzle(async (sql, parameters, method) => {
    const rows = await connection.queryRows(sql, parameters);
    // Drizzle expects `get` to yield one row, or undefined, where the other methods yield a list.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

/** `PRAGMA user_version` counts the applied scripts, and changes in the same transaction as each. */
async function applyMigrations(connection: SqlConnection, scripts: readonly string[]): Promise<void> {
  const versionRows = await connection.queryRows('PRAGMA user_version', []);
  const appliedCount = Number(versionRows[0]?.[0]);
  for (const [scriptIndex, script] of scripts.entries()) {
    if (scriptIndex < appliedCount) continue;
    await connection.executeScript('BEGIN');
    try {
      await connection.executeScript(`${script}\nPRAGMA user_version = ${scriptIndex + 1}; COMMIT;`);
    } catch (error) {
      await connection.executeScript('ROLLBACK');
      throw error;
    }
  }
}
