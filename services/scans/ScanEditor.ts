import { MAX_NAME_LENGTH } from '@/constants/limits';
import { assignHeadingLevels } from '@/domain/ocr/headings';
import { detectScanLanguage } from '@/domain/ocr/language';
import { applyBlockEdit, listRunningHeads, type BlockEdit } from '@/domain/scans/blocks';
import { hasUnsavedPages, type BlockKind, type Scan, type ScanLanguage } from '@/domain/scans/scan';
import type { Database } from '@/services/storage/database';
import {
  changePageStates,
  listDetectedHeadings,
  listPageSummaries,
  readPage,
  updatePage,
} from '@/services/storage/scanPages';
import { updateScan } from '@/services/storage/scans';

import { renameScan, reviseScan } from './revision';
import type { ScanStore } from './ScanStore';

const LANGUAGE_SAMPLE_PAGE_COUNT = 5;

/** The changes that the user makes in a review. Each is stored at once. */
export class ScanEditor {
  private readonly store: ScanStore;

  constructor(store: ScanStore) {
    this.store = store;
  }

  /** Assigns heading levels to the newly recognised pages and, before the first review, suggests a title and language. */
  prepareReview(scanId: string): Promise<void> {
    return this.applyScanWrite(scanId, async (database, scan) => {
      const pages = await listPageSummaries(database, scanId);
      if (!pages.some(({ state }) => state === 'recognized')) return;
      await removeRunningHeads(database, scanId);
      const firstHeading = await assignPendingLevels(database, scanId);
      const textPages = pages.filter(({ blockCount }) => blockCount > 0);
      if (textPages.every(({ state }) => state === 'recognized')) {
        const title = scan.title || (firstHeading ?? '').slice(0, MAX_NAME_LENGTH);
        await updateScan(database, scanId, { title, language: await detectLanguage(database, textPages) });
      }
      await changePageStates(database, scanId, 'recognized', 'inReview');
    });
  }

  setTitle(scanId: string, title: string): Promise<void> {
    return this.store.applyWrite(async (database) => {
      // A debounced call can follow the scan's deletion.
      const scan = this.store.findScan(scanId);
      if (scan) await renameScan(database, scan, title);
    });
  }

  setLanguage(scanId: string, language: ScanLanguage): Promise<void> {
    return this.store.applyWrite((database) => updateScan(database, scanId, { language }));
  }

  editBlock(scanId: string, pageId: number, blockId: number, edit: BlockEdit): Promise<void> {
    return this.applyScanWrite(scanId, async (database, scan) => {
      const page = await readPage(database, pageId);
      if (!page) throw new Error(`page ${pageId} of scan ${scanId} does not exist`);
      const writeBlocks = (): Promise<void> =>
        updatePage(database, pageId, { blocks: applyBlockEdit(page.blocks, blockId, edit) });
      const block = page.blocks.find(({ id }) => id === blockId);
      const changesBook = page.state === 'saved' && (block?.text !== edit.text || block.kind !== edit.kind);
      await (changesBook ? reviseScan(database, scan, writeBlocks) : writeBlocks());
    });
  }

  /** Adds the reviewed pages to the book. */
  saveScan(scanId: string, title: string): Promise<void> {
    return this.applyScanWrite(scanId, async (database, scan) => {
      await renameScan(database, scan, title);
      if (!hasUnsavedPages(scan)) return;
      await reviseScan(database, { ...scan, title }, () =>
        changePageStates(database, scanId, 'inReview', 'saved'),
      );
    });
  }

  private applyScanWrite(
    scanId: string,
    write: (database: Database, scan: Scan) => Promise<void>,
  ): Promise<void> {
    return this.store.applyWrite(async (database) => {
      const scan = this.store.findScan(scanId);
      if (!scan) throw new Error(`scan ${scanId} does not exist`);
      await write(database, scan);
    });
  }
}

async function removeRunningHeads(database: Database, scanId: string): Promise<void> {
  for (const { pageId, blockId, pageState } of listRunningHeads(
    await listDetectedHeadings(database, scanId),
  )) {
    const page = pageState === 'recognized' && (await readPage(database, pageId));
    if (page) await updatePage(database, pageId, { blocks: page.blocks.filter(({ id }) => id !== blockId) });
  }
}

/** Clusters the headings of the whole scan, and changes only those not reviewed yet. Returns the first heading's text. */
async function assignPendingLevels(database: Database, scanId: string): Promise<string | undefined> {
  const headings = await listDetectedHeadings(database, scanId);
  const levels = assignHeadingLevels(headings);
  const kindsByPageId = new Map<number, Map<number, BlockKind>>();
  for (const [index, { pageId, blockId, pageState }] of headings.entries()) {
    if (pageState !== 'recognized') continue;
    const kinds = kindsByPageId.get(pageId) ?? new Map<number, BlockKind>();
    kindsByPageId.set(pageId, kinds.set(blockId, levels[index] === 2 ? 'heading2' : 'heading1'));
  }
  for (const [pageId, kinds] of kindsByPageId) {
    const blocks = (await readPage(database, pageId))?.blocks ?? [];
    await updatePage(database, pageId, {
      blocks: blocks.map((block) => ({ ...block, kind: kinds.get(block.id) ?? block.kind })),
    });
  }
  return headings[0]?.text;
}

/** Samples pages from the whole scan, since a Yiddish book often opens with Hebrew approbations. */
async function detectLanguage(database: Database, pages: readonly { id: number }[]): Promise<ScanLanguage> {
  const stride = Math.ceil(pages.length / LANGUAGE_SAMPLE_PAGE_COUNT);
  const samples = await Promise.all(
    pages.filter((_, index) => index % stride === 0).map(({ id }) => readPage(database, id)),
  );
  return detectScanLanguage(samples.flatMap((page) => page?.blocks.map(({ text }) => text) ?? []).join(' '));
}
