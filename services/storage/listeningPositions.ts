import { desc, eq } from 'drizzle-orm';

import { listeningPositionSchema, type ListeningPosition } from '@/domain/speech/playback/position';

import type { Database } from './database';
import { listeningPositionsTable } from './speechSchema';

/** Returns one position per book, the most recent first. */
export async function readListeningPositions(database: Database): Promise<ListeningPosition[]> {
  const rows = await database
    .select()
    .from(listeningPositionsTable)
    .orderBy(desc(listeningPositionsTable.updatedAt));
  return rows.flatMap(({ position }) => listeningPositionSchema.safeParse(position).data ?? []);
}

export async function writeListeningPosition(database: Database, position: ListeningPosition): Promise<void> {
  const row = { bookId: position.bookId, position, updatedAt: Date.now() };
  await database
    .insert(listeningPositionsTable)
    .values(row)
    .onConflictDoUpdate({ target: listeningPositionsTable.bookId, set: row });
}

/** Keeps the position's rank among the most recent. */
export async function updateListeningPosition(
  database: Database,
  position: ListeningPosition,
): Promise<void> {
  await database
    .update(listeningPositionsTable)
    .set({ position })
    .where(eq(listeningPositionsTable.bookId, position.bookId));
}

export async function deleteListeningPosition(database: Database, bookId: string): Promise<void> {
  await database.delete(listeningPositionsTable).where(eq(listeningPositionsTable.bookId, bookId));
}
