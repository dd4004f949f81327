import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The rows of a backup that is being restored. It is empty at any other time. */
export const stagedRowsTable = sqliteTable('staged_rows', {
  id: integer('id').primaryKey(),
  recordKind: text('record_kind').notNull(),
  /** The row's values as SQLite stores them, in the order of its table's columns. */
  columnValues: text('column_values', { mode: 'json' }).$type<unknown[]>().notNull(),
});
