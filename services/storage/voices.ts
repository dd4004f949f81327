import { eq } from 'drizzle-orm';

import type { Accent } from '@/domain/speech/accent';

import type { Database } from './database';
import { voicesTable } from './speechSchema';

type VoiceRow = typeof voicesTable.$inferSelect;

export async function readVoice(database: Database, accent: Accent): Promise<VoiceRow | undefined> {
  const [row] = await database.select().from(voicesTable).where(eq(voicesTable.accent, accent));
  return row;
}

export async function writeVoice(database: Database, row: VoiceRow): Promise<void> {
  await database.insert(voicesTable).values(row).onConflictDoUpdate({ target: voicesTable.accent, set: row });
}

export async function updateVoiceStatus(
  database: Database,
  accent: Accent,
  status: VoiceRow['status'],
): Promise<void> {
  await database.update(voicesTable).set({ status }).where(eq(voicesTable.accent, accent));
}

export async function deleteVoice(database: Database, accent: Accent): Promise<void> {
  await database.delete(voicesTable).where(eq(voicesTable.accent, accent));
}
