import { and, eq, gte, lt } from 'drizzle-orm';

import { PORTION_POSITION_MAX_AGE_MS } from '@/constants/config';
import { positionSchema, type Position } from '@/domain/reader/position';

import type { Database } from './database';
import { portionPositionsTable, positionsTable } from './schema';

function getPortionExpiry(now: Date): string {
  return new Date(now.getTime() - PORTION_POSITION_MAX_AGE_MS).toISOString();
}

/** Returns one position per book and one per daily portion, the most recent first. */
export async function readPositions(database: Database): Promise<Position[]> {
  const [bookRows, portionRows] = await Promise.all([
    database.select().from(positionsTable),
    database.select().from(portionPositionsTable),
  ]);
  return [...bookRows.map((row) => ({ ...row, portion: null })), ...portionRows.map((row) => row.position)]
    .map((position) => positionSchema.parse(position))
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

/** A portion's position and its book's are stored apart, so that neither kind of reading overwrites the other. */
export async function writePosition(database: Database, position: Position): Promise<void> {
  const { portion, ...bookRow } = position;
  if (!portion) {
    await database
      .insert(positionsTable)
      .values(bookRow)
      .onConflictDoUpdate({ target: positionsTable.bookId, set: bookRow });
    return;
  }
  const row = { key: portion.key, position, updatedAt: position.updatedAt };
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
