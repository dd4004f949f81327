import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { HebrewText } from '@/domain/speech/playback/vowelledTexts';

/** One row per requested voice. The size of its file on disk is its progress. */
export const voicesTable = sqliteTable('voices', {
  accent: text('accent').primaryKey(),
  sha256: text('sha256').notNull(),
  byteCount: integer('byte_count').notNull(),
  license: text('license').notNull(),
  status: text('status', { enum: ['active', 'paused', 'complete'] }).notNull(),
});

export const listeningPositionsTable = sqliteTable('listening_positions', {
  bookId: text('book_id').primaryKey(),
  position: text('position', { mode: 'json' }).notNull(),
  updatedAt: integer('updated_at').notNull(),
});

/** The results of vowelising. Unlike cached sections they are never evicted. */
export const vowelledSectionsTable = sqliteTable(
  'vowelled_sections',
  {
    sectionId: text('section_id').primaryKey(),
    bookId: text('book_id').notNull(),
    texts: text('texts', { mode: 'json' }).$type<HebrewText[]>().notNull(),
  },
  (table) => [index('vowelled_sections_book_id').on(table.bookId)],
);

/** The books whose vowels were fetched whole, and with which commentators. */
export const vowelledBooksTable = sqliteTable('vowelled_books', {
  bookId: text('book_id').primaryKey(),
  commentatorIds: text('commentator_ids', { mode: 'json' }).$type<string[]>().notNull(),
});
