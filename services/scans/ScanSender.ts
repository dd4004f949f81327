import { ScanInputError } from '@/domain/ocr/errors';
import { getNextRevision } from '@/domain/scans/revisionNumber';
import { getSendStatus, type Scan, type SendState } from '@/domain/scans/scan';
import { RequestError, type RequestErrorCode } from '@/services/api/client';
import { postScan } from '@/services/api/scans';
import type { Unsubscribe } from '@/services/device/observable';
import { createObservableValue } from '@/services/device/observableValue';
import { DownloadError } from '@/services/downloads/errors';
import { updateScan } from '@/services/storage/scans';

import { convertApproval, recordSendState } from './approvals';
import type { ScanServices } from './dependencies';
import type { ScanBooks } from './ScanBooks';
import type { ScanStore } from './ScanStore';
import { getBodyContentType, getBodyFileName, isBodyFileName, writeUploadBody } from './uploadBody';

const FIRST_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;
const PERMANENT_ERROR_CODES: RequestErrorCode[] = [
  'invalid_request',
  'limit_exceeded',
  'unsupported_file_type',
];

interface SendProgress {
  scanId: string;
  phase: 'preparing' | 'uploading';
  fraction: number;
}

/**
 * Uploads the scans that the user has agreed to send. The server identifies an upload by scan id and revision, so
 * repeating one never creates a second copy.
 */
export class ScanSender {
  readonly progress = createObservableValue<SendProgress | undefined>(undefined);

  private readonly store: ScanStore;
  private readonly books: ScanBooks;
  private readonly services: ScanServices;
  private readonly subscriptions: Unsubscribe[];
  private activeUpload: { bodyFileName: string; controller: AbortController } | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  /** Holds the scans for which the server had no space. `retryUploads` does not shorten their delay. */
  private readonly deferralTimersByScanId = new Map<string, ReturnType<typeof setTimeout>>();
  private lastFailedScanId: string | undefined;
  private isOnline = true;
  private queuedFileNames: string | undefined;

  constructor(store: ScanStore, books: ScanBooks, services: ScanServices) {
    this.store = store;
    this.books = books;
    this.services = services;
    this.subscriptions = [
      store.subscribe(() => this.handleScansChange()),
      services.network.subscribe((isConnected) => {
        // The monitor also reports changes of signal strength, which must not cut the retry delay short.
        if (isConnected === this.isOnline) return;
        this.isOnline = isConnected;
        this.retryUploads();
      }),
    ];
    this.handleScansChange();
  }

  /** Records the user's consent to send the current revision of `scan`. */
  async queueScan({ id, revision, sendState }: Scan): Promise<void> {
    await this.store.applyWrite((database) => {
      // After a restore the server may hold another text under this revision or a later one, and would refuse it again.
      const isRenumbered =
        (sendState === 'declined' || sendState === 'rejected') &&
        this.store.findScan(id)?.revision === revision;
      const sentRevision = isRenumbered ? getNextRevision(revision, new Date()) : revision;
      const changes = { sendState: 'queued', sentRevision } as const;
      return updateScan(database, id, isRenumbered ? { ...changes, revision: sentRevision } : changes);
    });
    this.endDeferral(id);
  }

  async cancelSending(scanId: string): Promise<void> {
    await this.store.applyWrite((database) =>
      updateScan(database, scanId, { sendState: null, sentRevision: null }),
    );
  }

  dispose(): void {
    this.isOnline = false;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.deferralTimersByScanId.forEach((timer) => clearTimeout(timer));
    this.retryUploads();
  }

  /** Tries the queue now, without waiting for the retry delay. */
  retryUploads(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    this.updateUpload();
  }

  private endDeferral(scanId: string): void {
    clearTimeout(this.deferralTimersByScanId.get(scanId));
    this.deferralTimersByScanId.delete(scanId);
    this.retryUploads();
  }

  private listQueuedScans(): Scan[] {
    return this.store.getValue().scans.filter((scan) => getSendStatus(scan) === 'queued');
  }

  private handleScansChange(): void {
    const queuedFileNames = this.listQueuedScans().map(getBodyFileName).join();
    if (queuedFileNames === this.queuedFileNames) return;
    this.queuedFileNames = queuedFileNames;
    if (!this.activeUpload) void this.deleteUnusedBodies();
    this.updateUpload();
  }

  /** Stops an upload that was cancelled, edited or deleted, and starts the next one. */
  private updateUpload(): void {
    const sendableScans = this.isOnline
      ? this.listQueuedScans().filter(({ id }) => !this.deferralTimersByScanId.has(id))
      : [];
    if (this.activeUpload) {
      const { bodyFileName, controller } = this.activeUpload;
      if (!sendableScans.map(getBodyFileName).includes(bodyFileName)) controller.abort();
      return;
    }
    // The scans are tried in turn, so that one that keeps failing does not block the others.
    const nextIndex = sendableScans.findIndex(({ id }) => id === this.lastFailedScanId) + 1;
    const nextScan = sendableScans[nextIndex] ?? sendableScans[0];
    if (nextScan && !this.retryTimer) void this.runUpload(nextScan);
  }

  private async runUpload(scan: Scan): Promise<void> {
    const controller = new AbortController();
    this.activeUpload = { bodyFileName: getBodyFileName(scan), controller };
    try {
      await recordSendState(this.store, scan, await this.uploadScan(scan, controller.signal));
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    } catch (error) {
      if (!controller.signal.aborted) this.scheduleRetry(scan.id, error);
    }
    await this.deleteUnusedBodies();
    this.activeUpload = undefined;
    this.progress.setValue(undefined);
    this.updateUpload();
  }

  private scheduleRetry(scanId: string, error: unknown): void {
    // Space is freed only by the publisher, and each attempt uploads the body from its first byte.
    if (error instanceof RequestError && error.code === 'storage_full') {
      const timer = setTimeout(() => this.endDeferral(scanId), MAX_RETRY_DELAY_MS);
      this.deferralTimersByScanId.set(scanId, timer);
      return;
    }
    this.lastFailedScanId = scanId;
    this.retryTimer = setTimeout(() => this.retryUploads(), this.retryDelayMs);
    this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  /** Resolves to the scan's new state, and rejects if the upload should be tried again. */
  private async uploadScan(scan: Scan, signal: AbortSignal): Promise<SendState> {
    const { services, books } = this;
    const createReporter = (phase: SendProgress['phase']) => (fraction: number) =>
      this.progress.setValue({ scanId: scan.id, phase, fraction });
    const reportPreparation = createReporter('preparing');
    const reportUpload = createReporter('uploading');
    try {
      reportPreparation(0);
      await writeUploadBody(
        { services, books, database: this.store.database },
        scan,
        signal,
        reportPreparation,
      );
      reportUpload(0);
      const approval = await postScan(services.api, services.fileUploader, {
        fileUri: await services.scanFileStore.getFileUri(getBodyFileName(scan)),
        contentType: getBodyContentType(scan),
        signal,
        onProgress: reportUpload,
      });
      return convertApproval(scan, approval);
    } catch (error) {
      const isRefused = error instanceof RequestError && PERMANENT_ERROR_CODES.includes(error.code);
      const isDiskFull = error instanceof DownloadError && error.failure === 'diskFull';
      if (isRefused || isDiskFull || error instanceof ScanInputError) return 'rejected';
      throw error;
    }
  }

  /** A body holds the scan's text and pictures, so it must not outlive the scan's entry in the queue. */
  private async deleteUnusedBodies(): Promise<void> {
    const { scanFileStore } = this.services;
    try {
      for (const fileName of (await scanFileStore.listFileNames()).filter(isBodyFileName)) {
        const isQueued = this.listQueuedScans().map(getBodyFileName).includes(fileName);
        if (!isQueued) await scanFileStore.deleteFile(fileName);
      }
    } catch (error) {
      console.warn('unused upload files were not deleted', error);
    }
  }
}
