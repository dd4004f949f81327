import { MAX_NAME_LENGTH, MAX_SCAN_PAGE_COUNT } from '@/constants/limits';
import { ScanInputError } from '@/domain/ocr/errors';
import { assertPdfByteCount } from '@/domain/ocr/inputLimits';
import type { PickedFile } from '@/services/device/filePicker';
import type { Database } from '@/services/storage/database';
import { deletePage, deleteScanPages, insertPages, readPage, updatePage } from '@/services/storage/scanPages';
import { updateScan, upsertScan } from '@/services/storage/scans';

import type { ScanServices } from './dependencies';
import { deleteOrphans } from './orphans';
import { reviseScan } from './revision';
import type { ScanStore } from './ScanStore';

/** Enough to open the document and count its pages. */
const PROBE_SIDE_PIXELS = 32;

/** Adds and removes the pages of scans. A scan exists while it has a page. */
export class ScanImporter {
  private readonly store: ScanStore;
  private readonly services: ScanServices;

  constructor(store: ScanStore, services: ScanServices) {
    this.store = store;
    this.services = services;
  }

  addPhoto(scanId: string, uri: string): Promise<void> {
    return this.store.applyWrite(async (database) => {
      this.assertPageCount(scanId, 1);
      const fileName = await this.importFile(uri, 'jpg');
      await upsertScan(database, scanId, '', new Date());
      await insertPages(database, scanId, fileName);
    });
  }

  /** Replaces a page that is not saved yet with a new photo. */
  retakePage(scanId: string, pageId: number, uri: string): Promise<void> {
    return this.writeAndCleanUp(async (database) => {
      const fileName = await this.importFile(uri, 'jpg');
      await updateScan(database, scanId, { isPaused: false });
      await updatePage(database, pageId, {
        fileName,
        pdfPageIndex: null,
        state: 'pending',
        attemptCount: 0,
        failure: null,
        quality: null,
        quarterTurns: 0,
        blocks: [],
      });
    });
  }

  /** Rejects with `ScanInputError`, and adds nothing, if the file is unreadable or over a limit. */
  addPdf(scanId: string, { uri, name, byteCount }: PickedFile): Promise<void> {
    return this.writeAndCleanUp(async (database) => {
      // Importing first lets the clean-up delete the picker's copy of a refused file.
      const fileName = await this.importFile(uri, 'pdf');
      assertPdfByteCount(byteCount);
      const pageCount = await this.countPdfPages(await this.services.scanFileStore.getFileUri(fileName));
      this.assertPageCount(scanId, pageCount);
      const title = name
        .replace(/\.pdf$/i, '')
        .replace(/[_\s]+/g, ' ')
        .trim()
        .slice(0, MAX_NAME_LENGTH);
      await upsertScan(database, scanId, title, new Date());
      await insertPages(database, scanId, fileName, pageCount);
    });
  }

  removePage(pageId: number): Promise<void> {
    return this.writeAndCleanUp(async (database) => {
      const page = await readPage(database, pageId);
      const scan = page?.state === 'saved' ? this.store.findScan(page.scanId) : undefined;
      await (scan
        ? reviseScan(database, scan, () => deletePage(database, pageId))
        : deletePage(database, pageId));
    });
  }

  removePages(scanId: string, scope: 'all' | 'unsaved' | 'pending'): Promise<void> {
    return this.writeAndCleanUp((database) => deleteScanPages(database, scanId, scope));
  }

  private writeAndCleanUp(write: (database: Database) => Promise<void>): Promise<void> {
    return this.store.applyWrite((database) =>
      write(database).finally(() => deleteOrphans(database, this.services.scanFileStore)),
    );
  }

  private async importFile(uri: string, extension: 'jpg' | 'pdf'): Promise<string> {
    const fileName = `${this.services.createUuid()}.${extension}`;
    await this.services.scanFileStore.importFile(uri, fileName);
    return fileName;
  }

  /** Tries the second page too, so that a damaged first page does not refuse the whole document. */
  private async countPdfPages(uri: string): Promise<number> {
    const { recognitionRuntime } = this.services;
    const { pageCount } = await recognitionRuntime
      .renderPdfPage(uri, 0, PROBE_SIDE_PIXELS)
      .catch((error: unknown) =>
        recognitionRuntime.renderPdfPage(uri, 1, PROBE_SIDE_PIXELS).catch(() => Promise.reject(error)),
      );
    return pageCount;
  }

  private assertPageCount(scanId: string, addedPageCount: number): void {
    const pageCount = (this.store.findScan(scanId)?.pageCount ?? 0) + addedPageCount;
    if (pageCount > MAX_SCAN_PAGE_COUNT) {
      throw new ScanInputError(
        'tooManyPages',
        `scan would have ${pageCount} pages; the limit is ${MAX_SCAN_PAGE_COUNT}`,
      );
    }
  }
}
