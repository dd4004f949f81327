import { ScanInputError } from '@/domain/ocr/errors';
import { convertRecognizedBlocks } from '@/domain/scans/blocks';
import type { ScanPage } from '@/domain/scans/scan';
import type { Unsubscribe } from '@/services/device/observable';
import { createObservableValue } from '@/services/device/observableValue';
import { findPendingPage, readPage, resetFailedPages, updatePage } from '@/services/storage/scanPages';
import { updateScan } from '@/services/storage/scans';

import type { ScanServices } from './dependencies';
import { getPageSource } from './pageSource';
import type { ScanStore } from './ScanStore';

/** A page during which the app has died this often is marked as failed, so that it cannot crash every launch. */
const MAX_ATTEMPT_COUNT = 3;

type QueueState = 'idle' | 'running' | 'stalled' | 'disposed';

/** Recognises the pending pages one at a time and stores each at once, so that a kill loses at most one page's work. */
export class RecognitionQueue {
  /** `stalled`: a page could not be stored, and nothing runs until the next write to the scans. */
  readonly state = createObservableValue<QueueState>('idle');

  private readonly store: ScanStore;
  private readonly services: ScanServices;
  private readonly unsubscribe: Unsubscribe;
  private activePage: { scanId: string; controller: AbortController } | undefined;

  constructor(store: ScanStore, services: ScanServices) {
    this.store = store;
    this.services = services;
    this.unsubscribe = store.subscribe(() => this.handleScansChange());
    this.handleScansChange();
  }

  /** Pauses or resumes the recognition of a scan. Resuming also restarts a stalled queue. */
  setPaused(scanId: string, isPaused: boolean): Promise<void> {
    return this.store.applyWrite((database) => updateScan(database, scanId, { isPaused }));
  }

  /** Queues the pages again that failed for a cause in the phone, such as low memory, and not in their file. */
  retryFailedPages(scanId: string): Promise<void> {
    return this.store.applyWrite(async (database) => {
      await updateScan(database, scanId, { isPaused: false });
      await resetFailedPages(database, scanId);
    });
  }

  dispose(): void {
    this.setState('disposed');
    this.unsubscribe();
    this.activePage?.controller.abort();
  }

  private setState(state: QueueState): void {
    if (this.state.getValue() !== 'disposed') this.state.setValue(state);
  }

  private listActiveScanIds(): string[] {
    const { scans } = this.store.getValue();
    return scans.filter((scan) => scan.pendingPageCount > 0 && !scan.isPaused).map(({ id }) => id);
  }

  private handleScansChange(): void {
    const activeScanIds = this.listActiveScanIds();
    if (this.activePage && !activeScanIds.includes(this.activePage.scanId))
      this.activePage.controller.abort();
    if (this.state.getValue() === 'stalled') this.setState('idle');
    if (this.state.getValue() === 'idle' && activeScanIds.length > 0) void this.processPages();
  }

  private async processPages(): Promise<void> {
    this.setState('running');
    try {
      while (this.state.getValue() === 'running' && this.listActiveScanIds().length > 0)
        await this.processNextPage();
      this.setState('idle');
    } catch (error) {
      console.warn('a recognised page was not stored', error);
      this.setState('stalled');
    }
  }

  private async processNextPage(): Promise<void> {
    const page = await this.store.applyWrite(async (database) => {
      const pendingPage = await findPendingPage(database);
      if (pendingPage)
        await updatePage(database, pendingPage.id, { attemptCount: pendingPage.attemptCount + 1 });
      return pendingPage;
    });
    if (!page) return;
    const result: Partial<ScanPage> =
      page.attemptCount < MAX_ATTEMPT_COUNT
        ? await this.recognizePage(page)
        : { state: 'recognized', failure: 'recognitionFailed' };
    if (this.state.getValue() === 'disposed') return;
    await this.store.applyWrite(async (database) => {
      // The user may have retaken or deleted the page meanwhile.
      if ((await readPage(database, page.id))?.fileName !== page.fileName) return;
      await updatePage(database, page.id, { ...result, attemptCount: 0 });
    });
  }

  /** Returns the changes to `page`, which are none if its scan was paused or deleted. */
  private async recognizePage(page: ScanPage): Promise<Partial<ScanPage>> {
    const controller = new AbortController();
    this.activePage = { scanId: page.scanId, controller };
    try {
      const source = await getPageSource(this.services.scanFileStore, page);
      const { blocks, ...properties } = await this.services.recognizer.recognizePage(
        source,
        controller.signal,
      );
      return { ...properties, blocks: convertRecognizedBlocks(blocks), state: 'recognized' };
    } catch (error) {
      if (controller.signal.aborted) return {};
      if (error instanceof ScanInputError) return { state: 'recognized', failure: error.code };
      console.warn(`page ${page.id} of scan ${page.scanId} was not recognised`, error);
      return { state: 'recognized', failure: 'recognitionFailed' };
    } finally {
      this.activePage = undefined;
    }
  }
}
