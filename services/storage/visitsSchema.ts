import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Slot } from '@/domain/cycles/cycle';
import type { PortionMark } from '@/domain/reader/position';

/** The reading history, in the order of `id`. */
export const visitsTable = sqliteTable('visits', {
  id: integer('id').primaryKey(),
  bookId: text('book_id').notNull(),
  sectionId: text('section_id').notNull(),
  paragraphIndex: integer('paragraph_index').notNull(),
  slot: integer('slot').$type<Slot>().notNull(),
  ref: text('ref').notNull(),
  refHe: text('ref_he').notNull(),
  paragraphCount: integer('paragraph_count').notNull(),
  portion: text('portion', { mode: 'json' }).$type<PortionMark>(),
  updatedAt: text('updated_at').notNull(),
});
