import { and, between, eq, ne, sql, type SQL } from 'drizzle-orm';

import type { HeadingStyle } from '@/domain/ocr/types';
import type { BlockAddress, OutlineBlock } from '@/domain/scans/outline';
import type { BlockKind, PageState, ScanPage } from '@/domain/scans/scan';

import type { Database } from './database';
import { scanPagesTable as pages, scansTable } from './scansSchema';

type PageRow = typeof pages.$inferSelect;

/** A page without its text. */
export interface PageSummary extends Omit<ScanPage, 'scanId' | 'blocks' | 'endsMidParagraph'> {
  blockCount: number;
  doubtfulWordCount: number;
  heading1Count: number;
  heading2Count: number;
}

interface DetectedHeading extends BlockAddress {
  text: string;
  style: HeadingStyle;
  pageState: PageState;
}

/** Adds a photo, or with `pdfPageCount` every page of a PDF, in one statement. */
export async function insertPages(
  database: Database,
  scanId: string,
  fileName: string,
  pdfPageCount?: number,
): Promise<void> {
  const pageIndexes = pdfPageCount ? Array.from({ length: pdfPageCount }, (_, index) => index) : [null];
  await database.run(sql`INSERT INTO ${pages} (scan_id, file_name, pdf_page_index)
    SELECT ${scanId}, ${fileName}, value FROM json_each(${JSON.stringify(pageIndexes)}) ORDER BY key`);
}

export async function updatePage(
  database: Database,
  pageId: number,
  changes: Partial<PageRow>,
): Promise<void> {
  await database.update(pages).set(changes).where(eq(pages.id, pageId));
}

export async function changePageStates(
  database: Database,
  scanId: string,
  fromState: PageState,
  toState: PageState,
): Promise<void> {
  await database
    .update(pages)
    .set({ state: toState })
    .where(and(eq(pages.scanId, scanId), eq(pages.state, fromState)));
}

export async function resetFailedPages(database: Database, scanId: string): Promise<void> {
  await database
    .update(pages)
    .set({ state: 'pending', failure: null })
    .where(and(eq(pages.scanId, scanId), eq(pages.failure, 'recognitionFailed')));
}

export async function deletePage(database: Database, pageId: number): Promise<void> {
  await database.delete(pages).where(eq(pages.id, pageId));
}

export async function deleteScanPages(
  database: Database,
  scanId: string,
  scope: 'all' | 'unsaved' | 'pending',
): Promise<void> {
  const filters = { all: undefined, unsaved: ne(pages.state, 'saved'), pending: eq(pages.state, 'pending') };
  await database.delete(pages).where(and(eq(pages.scanId, scanId), filters[scope]));
}

export async function readPage(database: Database, pageId: number): Promise<PageRow | undefined> {
  const [page] = await database.select().from(pages).where(eq(pages.id, pageId));
  return page;
}

export function readPageRange(
  database: Database,
  scanId: string,
  firstId: number,
  lastId: number,
): Promise<ScanPage[]> {
  // The unary plus makes SQLite search by id instead of walking the scan's index.
  return database
    .select()
    .from(pages)
    .where(and(between(pages.id, firstId, lastId), sql`+${pages.scanId} = ${scanId}`))
    .orderBy(pages.id)
    .execute();
}

/** Returns the pending page that the user waits for most: a photo before a PDF page, and a newer scan first. */
export async function findPendingPage(database: Database): Promise<PageRow | undefined> {
  const [row] = await database
    .select({ page: pages })
    .from(scansTable)
    .innerJoin(pages, eq(pages.scanId, scansTable.id))
    .where(and(eq(scansTable.isPaused, false), eq(pages.state, 'pending')))
    .orderBy(sql`${pages.pdfPageIndex} IS NOT NULL`, sql`${scansTable.createdAt} DESC`, pages.id)
    .limit(1);
  return row?.page;
}

export async function listPageFileNames(database: Database): Promise<string[]> {
  const rows = await database.selectDistinct({ fileName: pages.fileName }).from(pages);
  return rows.map(({ fileName }) => fileName);
}

function sumOverBlocks(expression: SQL): SQL<number> {
  return sql<number>`(SELECT TOTAL(${expression}) FROM json_each(blocks))`;
}

export function listPageSummaries(database: Database, scanId: string): Promise<PageSummary[]> {
  const { id, fileName, pdfPageIndex, state, failure, quality, quarterTurns } = pages;
  return database
    .select({
      id,
      fileName,
      pdfPageIndex,
      state,
      failure,
      quality,
      quarterTurns,
      blockCount: sql<number>`json_array_length(blocks)`,
      doubtfulWordCount: sumOverBlocks(sql`json_array_length(value, '$.doubtfulWords')`),
      heading1Count: sumOverBlocks(sql`value ->> 'kind' = 'heading1'`),
      heading2Count: sumOverBlocks(sql`value ->> 'kind' = 'heading2'`),
    })
    .from(pages)
    .where(eq(pages.scanId, scanId))
    .orderBy(pages.id)
    .execute();
}

export async function listDetectedHeadings(database: Database, scanId: string): Promise<DetectedHeading[]> {
  const rows = await database.values<[number, number, string, string, PageState]>(sql`
    SELECT page.id, value ->> 'id', value ->> 'text', value -> 'headingStyle', page.state
    FROM ${pages} AS page, json_each(page.blocks) AS block
    WHERE page.scan_id = ${scanId} AND value ->> 'headingStyle' IS NOT NULL
    ORDER BY page.id, block.key`);
  return rows.map(([pageId, blockId, text, style, pageState]) => ({
    pageId,
    blockId,
    text,
    style: JSON.parse(style) as HeadingStyle,
    pageState,
  }));
}

/** Lists the blocks of the saved pages, without the text of the paragraphs. */
export async function listOutlineBlocks(database: Database, scanId: string): Promise<OutlineBlock[]> {
  const rows = await database.values<[number, number, number, number, BlockKind, string]>(sql`
    WITH numbered AS (
      SELECT id, ROW_NUMBER() OVER (ORDER BY id) AS number FROM ${pages} WHERE scan_id = ${scanId}
    )
    SELECT page.id, numbered.number, page.ends_mid_paragraph, value ->> 'id', value ->> 'kind',
      IIF(value ->> 'kind' = 'paragraph', '', value ->> 'text')
    FROM numbered JOIN ${pages} AS page ON page.id = numbered.id, json_each(page.blocks) AS block
    WHERE page.state = 'saved'
    ORDER BY page.id, block.key`);
  return rows.map(([pageId, pageNumber, endsMidParagraph, blockId, kind, headingText]) => ({
    pageId,
    pageNumber,
    endsMidParagraph: endsMidParagraph === 1,
    blockId,
    kind,
    headingText,
  }));
}
