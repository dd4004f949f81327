import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const settingsTable = sqliteTable('settings', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }),
});

/** Holds only the slots that the user has edited; the others use the default cycles. */
export const cyclesTable = sqliteTable('cycles', {
  slot: integer('slot').primaryKey(),
  name: text('name').notNull(),
  presetId: text('preset_id'),
  layers: text('layers', { mode: 'json' }).notNull(),
  readAloudMode: text('read_aloud_mode').notNull(),
  continueChapter: integer('continue_chapter', { mode: 'boolean' }),
});

export const positionsTable = sqliteTable('positions', {
  bookId: text('book_id').primaryKey(),
  sectionId: text('section_id').notNull(),
  paragraphIndex: integer('paragraph_index').notNull(),
  layerIndex: integer('layer_index').notNull(),
  commentIndex: integer('comment_index').notNull(),
  slot: integer('slot').notNull(),
  ref: text('ref').notNull(),
  refHe: text('ref_he').notNull(),
  paragraphCount: integer('paragraph_count').notNull(),
  updatedAt: text('updated_at').notNull(),
});

/** Server responses. A migration that accompanies a change of their shape must empty this table. */
export const cachedDocumentsTable = sqliteTable('cached_documents', {
  key: text('key').primaryKey(),
  fetchedAt: integer('fetched_at').notNull(),
  body: text('body', { mode: 'json' }).notNull(),
});
