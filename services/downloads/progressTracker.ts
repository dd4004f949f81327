import { listChecksums, sumByteCounts } from '@/domain/downloads/manifest';
import type { Observable, Unsubscribe } from '@/services/device/observable';

import type { DownloadRecord, RecordStore } from './recordStore';
import type { BookDownload, DownloadState } from './types';

const PROGRESS_INTERVAL_MS = 300;

type Snapshot = Readonly<Record<string, BookDownload>>;
type Phase = 'preparing' | 'downloading';

/** Combines the stored records with the progress of this launch into the snapshots that screens show. */
export class ProgressTracker implements Observable<Snapshot> {
  private readonly store: RecordStore;
  private readonly listeners = new Set<() => void>();
  private readonly phasesByBookId = new Map<string, Phase>();
  private readonly storedBytesByBookId = new Map<string, number>();
  private snapshot: Snapshot = {};
  private isOnline = true;
  private progressTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(store: RecordStore) {
    this.store = store;
    store.addListener(() => this.publishSnapshot());
  }

  // Arrow functions, because `useSyncExternalStore` calls them unbound.
  readonly getValue = (): Snapshot => this.snapshot;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.publishSnapshot();
  }

  setPhase(bookId: string, phase: Phase): void {
    this.phasesByBookId.set(bookId, phase);
    this.publishSnapshot();
  }

  getStoredBytes(bookId: string): number {
    return this.storedBytesByBookId.get(bookId) ?? 0;
  }

  /** Takes effect with the next snapshot. */
  setStoredBytes(bookId: string, byteCount: number): void {
    this.storedBytesByBookId.set(bookId, byteCount);
  }

  /** Publishes at most once per `PROGRESS_INTERVAL_MS`. */
  addStoredBytes(bookId: string, byteCount: number): void {
    this.setStoredBytes(bookId, this.getStoredBytes(bookId) + byteCount);
    this.progressTimer ??= setTimeout(() => this.publishSnapshot(), PROGRESS_INTERVAL_MS);
  }

  publishSnapshot(): void {
    clearTimeout(this.progressTimer);
    this.progressTimer = undefined;
    for (const bookId of this.phasesByBookId.keys()) {
      if (this.store.getRecord(bookId)?.status !== 'active') this.phasesByBookId.delete(bookId);
    }
    const records = this.store.listRecords();
    const snapshot: Record<string, BookDownload> = {};
    let hasChanged = records.length !== Object.keys(this.snapshot).length;
    for (const record of records) {
      const previous = this.snapshot[record.bookId];
      const current = this.describeRecord(record);
      const isUnchanged = previous !== undefined && areDownloadsEqual(previous, current);
      snapshot[record.bookId] = isUnchanged ? previous : current;
      hasChanged ||= !isUnchanged;
    }
    if (!hasChanged) return;
    this.snapshot = snapshot;
    for (const listener of this.listeners) listener();
  }

  private describeRecord(record: DownloadRecord): BookDownload {
    const { bookId, installed, target, failure } = record;
    const totalBytes = sumByteCounts(target ?? installed);
    return {
      bookId,
      state: this.getState(record),
      downloadedBytes: target ? Math.min(this.getStoredBytes(bookId), totalBytes) : totalBytes,
      totalBytes,
      failure,
      revision: installed && listChecksums(installed).join(),
    };
  }

  private getState({ bookId, status }: DownloadRecord): DownloadState {
    if (status !== 'active') return status;
    return this.isOnline ? (this.phasesByBookId.get(bookId) ?? 'queued') : 'waiting';
  }
}

function areDownloadsEqual(left: BookDownload, right: BookDownload): boolean {
  return (
    left.state === right.state &&
    left.downloadedBytes === right.downloadedBytes &&
    left.totalBytes === right.totalBytes &&
    left.failure === right.failure &&
    left.revision === right.revision
  );
}
