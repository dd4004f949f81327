import type { Book } from '@/domain/library/types';
import { buildScanBook } from '@/domain/scans/book';
import { isSavedScan, type Scan } from '@/domain/scans/scan';
import type { Observable } from '@/services/device/observable';
import { createObservableValue } from '@/services/device/observableValue';
import type { Database } from '@/services/storage/database';
import { readScans } from '@/services/storage/scans';

export interface ScanSnapshot {
  /** Increases with each write, also one that changes only a page. */
  version: number;
  /** Every scan, saved or not. */
  scans: readonly Scan[];
  /** The saved scans as catalogue entries. The array changes only when an entry does. */
  books: readonly Book[];
}

/** Runs the writes to the scan tables one at a time, and publishes the scans after each. */
export class ScanStore implements Observable<ScanSnapshot> {
  private readonly snapshot = createObservableValue<ScanSnapshot>({ version: 0, scans: [], books: [] });
  private lastWrite: Promise<unknown> = Promise.resolve();

  readonly database: Database;
  readonly getValue = this.snapshot.getValue;
  readonly subscribe = this.snapshot.subscribe;

  constructor(database: Database) {
    this.database = database;
  }

  findScan(scanId: string): Scan | undefined {
    return this.getValue().scans.find(({ id }) => id === scanId);
  }

  applyWrite<Result>(write: (database: Database) => Promise<Result>): Promise<Result> {
    const result = this.lastWrite.then(() => write(this.database).finally(() => this.reloadScans()));
    this.lastWrite = result.catch(() => undefined);
    return result;
  }

  async reloadScans(): Promise<void> {
    const scans = await readScans(this.database);
    const books = scans.filter(isSavedScan).map(buildScanBook);
    const previous = this.getValue();
    const areBooksUnchanged = JSON.stringify(books) === JSON.stringify(previous.books);
    this.snapshot.setValue({
      version: previous.version + 1,
      scans,
      books: areBooksUnchanged ? previous.books : books,
    });
  }
}
