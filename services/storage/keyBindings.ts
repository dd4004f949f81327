import { eq } from 'drizzle-orm';

import { keyBindingSchema, type KeyBinding } from '@/domain/keys/keyBinding';

import type { Database } from './database';
import { keyBindingsTable } from './schema';

export async function readKeyBindings(database: Database): Promise<KeyBinding[]> {
  const rows = await database.select().from(keyBindingsTable).orderBy(keyBindingsTable.keyName);
  return rows.map((row) => keyBindingSchema.parse(row));
}

export async function writeKeyBinding(database: Database, binding: KeyBinding): Promise<void> {
  await database
    .insert(keyBindingsTable)
    .values(binding)
    .onConflictDoUpdate({ target: keyBindingsTable.keyName, set: binding });
}

export async function deleteKeyBinding(database: Database, keyName: string): Promise<void> {
  await database.delete(keyBindingsTable).where(eq(keyBindingsTable.keyName, keyName));
}
