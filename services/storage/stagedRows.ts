import { getTableColumns, getTableName, sql } from 'drizzle-orm';

import type { BackupRecord, RecordKind } from '@/domain/backup/records';

import { RECORD_KINDS, TABLES_BY_KIND } from './backupRecords';
import type { Database } from './database';
import { stagedRowsTable } from './stagingSchema';

/** Inserting a row of this kind fires the trigger that replaces the user's data. */
const COMMIT_KIND = 'commit';

export async function stageRecords(database: Database, records: readonly BackupRecord[]): Promise<void> {
  if (records.length === 0) return;
  await database
    .insert(stagedRowsTable)
    .values(records.map((record) => ({ recordKind: record.kind, columnValues: listColumnValues(record) })));
}

export async function deleteStagedRows(database: Database): Promise<void> {
  await database.delete(stagedRowsTable);
}

/**
 * Replaces the user's data with the staged rows, in one statement and therefore whole or not at all. A transaction
 * cannot do this: background writers share the connection, and would join it and be rolled back with it.
 */
export async function commitStagedRows(database: Database): Promise<void> {
  await database.run(
    sql.raw(`CREATE TEMP TRIGGER IF NOT EXISTS commit_staged_rows
      AFTER INSERT ON staged_rows WHEN NEW.record_kind = '${COMMIT_KIND}' BEGIN
        DELETE FROM vowelled_books WHERE book_id IN (SELECT id FROM scans);
        DELETE FROM vowelled_sections WHERE book_id IN (SELECT id FROM scans);
        ${RECORD_KINDS.map(buildReplacementSql).join('\n')}
        DELETE FROM staged_rows;
      END`),
  );
  await database.insert(stagedRowsTable).values({ recordKind: COMMIT_KIND, columnValues: [] });
}

function listColumnValues({ kind, row }: BackupRecord): unknown[] {
  const valuesByField: Record<string, unknown> = row;
  return Object.entries(getTableColumns(TABLES_BY_KIND[kind])).map(([fieldName, column]) => {
    const value = valuesByField[fieldName] ?? null;
    return value === null ? null : column.mapToDriverValue(value);
  });
}

function buildReplacementSql(kind: RecordKind): string {
  const tableName = getTableName(TABLES_BY_KIND[kind]);
  const columns = Object.values(getTableColumns(TABLES_BY_KIND[kind]));
  return `DELETE FROM ${tableName};
    INSERT INTO ${tableName} (${columns.map(({ name }) => `"${name}"`).join(', ')})
    SELECT ${columns.map((_, index) => `column_values ->> ${index}`).join(', ')}
    FROM staged_rows WHERE record_kind = '${kind}' ORDER BY id;`;
}
