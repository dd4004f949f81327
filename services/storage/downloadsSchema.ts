import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DownloadManifest } from '@/domain/downloads/manifest';
import type { DownloadFailure } from '@/services/downloads/types';

/** One row per downloaded or requested book, in queue order. The size of each file on disk is its progress. */
export const downloadsTable = sqliteTable('downloads', {
  bookId: text('book_id').primaryKey(),
  status: text('status', { enum: ['active', 'paused', 'failed', 'complete'] }).notNull(),
  failure: text('failure').$type<DownloadFailure>(),
  /** The edition that is read. All its files are verified. */
  installed: text('installed', { mode: 'json' }).$type<DownloadManifest>(),
  /** The edition that is being fetched. */
  target: text('target', { mode: 'json' }).$type<DownloadManifest>(),
  /** When the server last confirmed `installed`, in milliseconds since the epoch. */
  checkedAt: integer('checked_at').notNull(),
});
