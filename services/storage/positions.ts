import { desc } from 'drizzle-orm';

import { positionSchema, type Position } from '@/domain/reader/position';

import type { Database } from './database';
import { positionsTable } from './schema';

/** Returns one position per book that the user has opened, the most recent first. */
export async function readPositions(database: Database): Promise<Position[]> {
  const rows = await database.select().from(positionsTable).orderBy(desc(positionsTable.updatedAt));
  return rows.map((row) => positionSchema.parse(row));
}

export async function writePosition(database: Database, position: Position): Promise<void> {
  await database
    .insert(positionsTable)
    .values(position)
    .onConflictDoUpdate({ target: positionsTable.bookId, set: position });
}
