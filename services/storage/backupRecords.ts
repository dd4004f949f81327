import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { RecordCounts, RecordKind } from '@/domain/backup/records';

import type { Database } from './database';
import { scanPagesTable, scansTable } from './scansSchema';
import {
  bookmarksTable,
  cyclesTable,
  keyBindingsTable,
  libraryEditsTable,
  portionPositionsTable,
  positionsTable,
  settingsTable,
} from './schema';
import { listeningPositionsTable } from './speechSchema';
import { visitsTable } from './visitsSchema';

/** Few enough pages of text to decode within one time slice. */
const BATCH_ROW_COUNT = 25;

/** The tables that hold the user's own data, in the order of a backup. The others can be fetched again. */
export const TABLES_BY_KIND: Record<RecordKind, SQLiteTable> = {
  setting: settingsTable,
  cycle: cyclesTable,
  keyBinding: keyBindingsTable,
  bookmark: bookmarksTable,
  position: positionsTable,
  portionPosition: portionPositionsTable,
  listeningPosition: listeningPositionsTable,
  visit: visitsTable,
  libraryEdit: libraryEditsTable,
  scan: scansTable,
  scanPage: scanPagesTable,
};

export const RECORD_KINDS = Object.keys(TABLES_BY_KIND) as RecordKind[];

/** Passes each row of the user's data to `onRecord`, with one batch in memory at a time. */
export async function readRecords(
  database: Database,
  onRecord: (kind: RecordKind, row: object) => Promise<void>,
): Promise<void> {
  for (const kind of RECORD_KINDS) {
    const table = TABLES_BY_KIND[kind];
    let lastRowId: number | undefined = 0;
    while (lastRowId !== undefined) {
      const batch: { rowId: number; row: object }[] = await database
        .select({ rowId: sql<number>`rowid`, row: getTableColumns(table) })
        .from(table)
        .where(sql`rowid > ${lastRowId}`)
        .orderBy(sql`rowid`)
        .limit(BATCH_ROW_COUNT);
      for (const { row } of batch) await onRecord(kind, row);
      lastRowId = batch.at(-1)?.rowId;
    }
  }
}

export async function countRecords(database: Database): Promise<RecordCounts> {
  const counts: RecordCounts = {};
  for (const kind of RECORD_KINDS) counts[kind] = await database.$count(TABLES_BY_KIND[kind]);
  return counts;
}

export async function measureScanTextBytes(database: Database): Promise<number> {
  const [row] = await database
    .select({ byteCount: sql<number>`TOTAL(octet_length(blocks))` })
    .from(scanPagesTable);
  return row?.byteCount ?? 0;
}
