import { eq, getTableColumns, notInArray, sql } from 'drizzle-orm';

import type { Scan } from '@/domain/scans/scan';

import type { Database } from './database';
import { deleteListeningPosition } from './listeningPositions';
import { scanPagesTable, scansTable } from './scansSchema';
import { bookmarksTable, keyBindingsTable, libraryEditsTable, positionsTable } from './schema';
import { visitsTable } from './visitsSchema';
import { deleteBookVowels } from './vowels';

type ScanChanges = Partial<
  Pick<Scan, 'title' | 'language' | 'revision' | 'isPaused' | 'sendState' | 'sentRevision'>
>;

/** Returns the scans that have a page, the oldest first. */
export function readScans(database: Database): Promise<Scan[]> {
  return database
    .select({
      ...getTableColumns(scansTable),
      pageCount: sql<number>`COUNT(*)`,
      pendingPageCount: sql<number>`SUM(${scanPagesTable.state} = 'pending')`,
      savedPageCount: sql<number>`SUM(${scanPagesTable.state} = 'saved')`,
    })
    .from(scansTable)
    .innerJoin(scanPagesTable, eq(scanPagesTable.scanId, scansTable.id))
    .groupBy(scansTable.id)
    .orderBy(scansTable.createdAt)
    .execute();
}

/** Creates the scan, or resumes its recognition if it exists. */
export async function upsertScan(database: Database, id: string, title: string, now: Date): Promise<void> {
  await database
    .insert(scansTable)
    .values({ id, title, createdAt: now.toISOString() })
    .onConflictDoUpdate({ target: scansTable.id, set: { isPaused: false } });
}

export async function updateScan(database: Database, id: string, changes: ScanChanges): Promise<void> {
  await database.update(scansTable).set(changes).where(eq(scansTable.id, id));
}

/** Deletes the scans that have no page, each after the rows that refer to it, so that a kill leaves none behind. */
export async function deleteEmptyScans(database: Database): Promise<void> {
  const isEmpty = notInArray(
    scansTable.id,
    database.selectDistinct({ id: scanPagesTable.scanId }).from(scanPagesTable),
  );
  for (const { id } of await database.select({ id: scansTable.id }).from(scansTable).where(isEmpty)) {
    await database.delete(bookmarksTable).where(eq(bookmarksTable.bookId, id));
    await database.delete(positionsTable).where(eq(positionsTable.bookId, id));
    await database.delete(visitsTable).where(eq(visitsTable.bookId, id));
    await database.delete(keyBindingsTable).where(sql`${keyBindingsTable.command} ->> 'bookId' = ${id}`);
    await deleteListeningPosition(database, id);
    await deleteBookVowels(database, id);
    await database.delete(libraryEditsTable).where(sql`instr(${libraryEditsTable.targetId}, ${id}) = 1`);
    await database.delete(scansTable).where(eq(scansTable.id, id));
  }
}
