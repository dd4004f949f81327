import { and, desc, eq, gte, lt } from 'drizzle-orm';

import { PORTION_POSITION_MAX_AGE_MS } from '@/constants/config';
import { positionSchema, type Position } from '@/domain/reader/position';

import type { Database } from './database';
import { portionPositionsTable, positionsTable } from './schema';

function getPortionExpiry(now: Date): string {
  return new Date(now.getTime() - PORTION_POSITION_MAX_AGE_MS).toISOString();
}

/** Returns one position per book that the user has opened, the most recent first. */
export async function readPositions(database: Database): Promise<Position[]> {
  const rows = await database.select().from(positionsTable).orderBy(desc(positionsTable.updatedAt));
  return rows.map((row) => positionSchema.parse(row));
}

/** Stores the position of its book and, separately, that of its portion, which other reading in the book leaves alone. */
export async function writePosition(database: Database, position: Position): Promise<void> {
  await database
    .insert(positionsTable)
    .values(position)
    .onConflictDoUpdate({ target: positionsTable.bookId, set: position });
  if (!position.portion) return;
  const row = { key: position.portion.key, position, updatedAt: position.updatedAt };
  await database
    .insert(portionPositionsTable)
    .values(row)
    .onConflictDoUpdate({ target: portionPositionsTable.key, set: row });
  await database
    .delete(portionPositionsTable)
    .where(lt(portionPositionsTable.updatedAt, getPortionExpiry(new Date(position.updatedAt))));
}

export async function readPortionPosition(
  database: Database,
  key: string,
  now: Date,
): Promise<Position | undefined> {
  const [row] = await database
    .select()
    .from(portionPositionsTable)
    .where(
      and(eq(portionPositionsTable.key, key), gte(portionPositionsTable.updatedAt, getPortionExpiry(now))),
    );
  return row && positionSchema.parse(row.position);
}
