import { sql } from 'drizzle-orm';

import type { Settings, StoredSettings } from '@/domain/settings/settings';

import type { Database } from './database';
import { settingsTable } from './schema';

export async function readSettings(database: Database): Promise<StoredSettings> {
  const rows = await database.select().from(settingsTable);
  return Object.fromEntries(rows.map((row) => [row.key, row.value]));
}

export async function writeSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  await database
    .insert(settingsTable)
    .values(Object.entries(changes).map(([key, value]) => ({ key, value })))
    .onConflictDoUpdate({ target: settingsTable.key, set: { value: sql`excluded.value` } });
}
