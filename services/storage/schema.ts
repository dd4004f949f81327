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

export const portionPositionsTable = sqliteTable('portion_positions', {
  key: text('key').primaryKey(),
  position: text('position', { mode: 'json' }).notNull(),
  updatedAt: text('updated_at').notNull(),
});

export const keyBindingsTable = sqliteTable('key_bindings', {
  keyName: text('key_name').primaryKey(),
  command: text('command', { mode: 'json' }).notNull(),
});

export const bookmarksTable = sqliteTable('bookmarks', {
  /** The section id and the paragraph index, so that a paragraph has at most one bookmark. */
  id: text('id').primaryKey(),
  bookId: text('book_id').notNull(),
  sectionId: text('section_id').notNull(),
  paragraphIndex: integer('paragraph_index').notNull(),
  ref: text('ref').notNull(),
  refHe: text('ref_he').notNull(),
  label: text('label').notNull(),
  createdAt: text('created_at').notNull(),
});

/** An append-only log that is replayed, in the order of `id`, over the provider's catalogue and contents. */
export const libraryEditsTable = sqliteTable('library_edits', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  targetKind: text('target_kind').notNull(),
  targetId: text('target_id').notNull(),
  action: text('action').notNull(),
  value: text('value'),
});

/** Server responses. A migration that accompanies a change of their shape must empty this table. */
export const cachedDocumentsTable = sqliteTable('cached_documents', {
  key: text('key').primaryKey(),
  fetchedAt: integer('fetched_at').notNull(),
  body: text('body', { mode: 'json' }).notNull(),
});
