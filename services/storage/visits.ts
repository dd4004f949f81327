import { desc, eq, sql } from 'drizzle-orm';

import { MAX_VISIT_COUNT } from '@/constants/limits';
import type { Position } from '@/domain/reader/position';
import { continuesVisit, type Visit } from '@/domain/reader/visit';

import type { Database } from './database';
import { visitsTable } from './visitsSchema';

/** Returns the most recent first. */
export function readVisits(database: Database, maxCount: number = MAX_VISIT_COUNT): Promise<Visit[]> {
  return database.select().from(visitsTable).orderBy(desc(visitsTable.id)).limit(maxCount).execute();
}

export async function updateVisit(database: Database, visit: Visit): Promise<void> {
  await database.update(visitsTable).set(visit).where(eq(visitsTable.id, visit.id));
}

/** Moves the latest visit to `position`, or starts a new one and drops the oldest beyond `MAX_VISIT_COUNT`. */
export async function recordVisit(database: Database, position: Position, isJump: boolean): Promise<void> {
  const { layerIndex, commentIndex, ...row } = position;
  const [latestVisit] = await readVisits(database, 1);
  if (latestVisit && continuesVisit(latestVisit, position, isJump)) {
    return updateVisit(database, { ...row, id: latestVisit.id });
  }
  await database.insert(visitsTable).values(row);
  await database
    .delete(visitsTable)
    .where(sql`id NOT IN (SELECT id FROM ${visitsTable} ORDER BY id DESC LIMIT ${MAX_VISIT_COUNT})`);
}

export async function deleteVisits(database: Database): Promise<void> {
  await database.delete(visitsTable);
}
