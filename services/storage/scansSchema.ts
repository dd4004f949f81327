import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PageQuality } from '@/domain/ocr/types';
import type {
  PageFailure,
  PageState,
  ScanBlock,
  ScanLanguage,
  ScanPage,
  SendState,
} from '@/domain/scans/scan';

export const scansTable = sqliteTable('scans', {
  id: text('id').primaryKey(),
  title: text('title').notNull(),
  language: text('language').$type<ScanLanguage>().notNull().default('he'),
  revision: integer('revision').notNull().default(0),
  isPaused: integer('is_paused', { mode: 'boolean' }).notNull().default(false),
  sendState: text('send_state').$type<SendState>(),
  sentRevision: integer('sent_revision'),
  createdAt: text('created_at').notNull(),
});

/** A page's text is one column, so that one statement stores a page whole or not at all. */
export const scanPagesTable = sqliteTable(
  'scan_pages',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    scanId: text('scan_id').notNull(),
    fileName: text('file_name').notNull(),
    pdfPageIndex: integer('pdf_page_index'),
    state: text('state').$type<PageState>().notNull().default('pending'),
    /** Recognitions that were started and never finished, because the app was killed. */
    attemptCount: integer('attempt_count').notNull().default(0),
    failure: text('failure').$type<PageFailure>(),
    quality: text('quality', { mode: 'json' }).$type<PageQuality>(),
    quarterTurns: integer('quarter_turns').$type<ScanPage['quarterTurns']>().notNull().default(0),
    endsMidParagraph: integer('ends_mid_paragraph', { mode: 'boolean' }).notNull().default(false),
    blocks: text('blocks', { mode: 'json' }).$type<ScanBlock[]>().notNull().default([]),
  },
  (table) => [index('scan_pages_by_state').on(table.scanId, table.state)],
);
