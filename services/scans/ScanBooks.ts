import { getSectionBookId } from '@/domain/library/contents';
import type { BookContents, Section } from '@/domain/library/types';
import {
  buildScanContents,
  buildScanSection,
  formatScanSectionId,
  listParagraphTexts,
} from '@/domain/scans/book';
import { buildScanOutline, type OutlineSection, type ScanOutline } from '@/domain/scans/outline';
import { isSavedScan, type Scan } from '@/domain/scans/scan';
import { listOutlineBlocks, readPageRange } from '@/services/storage/scanPages';

import type { ScanStore } from './ScanStore';

/** Reads saved scans in the shapes of any other book. */
export class ScanBooks {
  private readonly store: ScanStore;
  private readonly outlinesByScanId = new Map<string, { revision: number; outline: ScanOutline }>();

  constructor(store: ScanStore) {
    this.store = store;
  }

  async readOutline({ id, revision }: Scan): Promise<ScanOutline> {
    const cached = this.outlinesByScanId.get(id);
    if (cached?.revision === revision) return cached.outline;
    const outline = buildScanOutline(await listOutlineBlocks(this.store.database, id));
    this.outlinesByScanId.set(id, { revision, outline });
    return outline;
  }

  async readParagraphTexts(scanId: string, section: OutlineSection): Promise<string[]> {
    const pageIds = section.paragraphs.flat().map(({ pageId }) => pageId);
    const pages = await readPageRange(
      this.store.database,
      scanId,
      Math.min(...pageIds),
      Math.max(...pageIds),
    );
    return listParagraphTexts(section, pages);
  }

  async readContents(bookId: string): Promise<BookContents | undefined> {
    const scan = this.store.findScan(bookId);
    return scan && isSavedScan(scan) ? buildScanContents(scan, await this.readOutline(scan)) : undefined;
  }

  async readSection(sectionId: string): Promise<Section | undefined> {
    const scan = this.store.findScan(getSectionBookId(sectionId));
    if (!scan) return undefined;
    const outline = await this.readOutline(scan);
    const section = outline.sections.find(
      (candidate) => formatScanSectionId(scan.id, candidate) === sectionId,
    );
    return (
      section && buildScanSection(scan, outline, section, await this.readParagraphTexts(scan.id, section))
    );
  }
}
