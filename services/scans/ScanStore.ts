import type { Book } from '@/domain/library/types';
import { buildScanBook } from '@/domain/scans/book';
import { isSavedScan, type Scan } from '@/domain/scans/scan';
import type { Observable, Unsubscribe } from '@/services/device/observable';
import type { Database } from '@/services/storage/database';
import { readScans } from '@/services/storage/scans';

export interface ScanSnapshot {
  /** Every scan, saved or not. A new array follows each write. */
  scans: readonly Scan[];
  /** The saved scans as catalogue entries. The array changes only when an entry does. */
  books: readonly Book[];
}

/** Runs the writes to the scan tables one at a time, and publishes the scans after each. */
export class ScanStore implements Observable<ScanSnapshot> {
  readonly database: Database;
  private readonly listeners = new Set<() => void>();
  private snapshot: ScanSnapshot = { scans: [], books: [] };
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(database: Database) {
    this.database = database;
  }

  // Arrow functions, because `useSyncExternalStore` calls them unbound.
  readonly getValue = (): ScanSnapshot => this.snapshot;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  findScan(scanId: string): Scan | undefined {
    return this.snapshot.scans.find(({ id }) => id === scanId);
  }

  applyWrite<Result>(write: (database: Database) => Promise<Result>): Promise<Result> {
    const result = this.lastWrite.then(() => write(this.database).finally(() => this.reloadScans()));
    this.lastWrite = result.catch(() => undefined);
    return result;
  }

  async reloadScans(): Promise<void> {
    const scans = await readScans(this.database);
    const books = scans.filter(isSavedScan).map(buildScanBook);
    const areBooksUnchanged = JSON.stringify(books) === JSON.stringify(this.snapshot.books);
    this.snapshot = { scans, books: areBooksUnchanged ? this.snapshot.books : books };
    for (const listener of this.listeners) listener();
  }
}
