import { inArray, sql } from 'drizzle-orm';

import { listChecksums } from '@/domain/downloads/manifest';
import type { Database } from '@/services/storage/database';
import { downloadsTable } from '@/services/storage/downloadsSchema';

import type { FileStore } from './types';

/** Keeps a statement below SQLite's limit on parameters, and its JavaScript work short. */
const ROWS_PER_STATEMENT = 200;

export type DownloadRecord = typeof downloadsTable.$inferSelect;

/** Returns the book's next record, or undefined to leave it as it is. */
type RecordChange = (record: DownloadRecord | undefined, bookId: string) => DownloadRecord | undefined;

export function listFileNames(record: DownloadRecord | undefined): string[] {
  return record ? [...listChecksums(record.installed), ...listChecksums(record.target)] : [];
}

/** The rows of `downloads`, mirrored in memory. Changes run one at a time, so each sees the result of the last. */
export class RecordStore {
  private readonly recordsByBookId = new Map<string, DownloadRecord>();
  private readonly listeners = new Set<() => void>();
  private readonly database: Database;
  private readonly fileStore: FileStore;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(database: Database, fileStore: FileStore) {
    this.database = database;
    this.fileStore = fileStore;
  }

  async loadRecords(): Promise<void> {
    let page: DownloadRecord[];
    do {
      page = await this.database
        .select()
        .from(downloadsTable)
        .orderBy(sql`rowid`)
        .limit(ROWS_PER_STATEMENT)
        .offset(this.recordsByBookId.size);
      for (const record of page) this.recordsByBookId.set(record.bookId, record);
    } while (page.length === ROWS_PER_STATEMENT);
  }

  addListener(listener: () => void): void {
    this.listeners.add(listener);
  }

  getRecord(bookId: string): DownloadRecord | undefined {
    return this.recordsByBookId.get(bookId);
  }

  /** In queue order. */
  listRecords(): DownloadRecord[] {
    return [...this.recordsByBookId.values()];
  }

  /** A change takes effect only once the database has it. */
  updateRecords(bookIds: readonly string[], change: RecordChange): Promise<void> {
    return this.runExclusively(async () => {
      const records = this.listChangedRecords(bookIds, change);
      for (let start = 0; start < records.length; start += ROWS_PER_STATEMENT) {
        const batch = records.slice(start, start + ROWS_PER_STATEMENT);
        await this.writeRows(batch);
        this.setRecords(batch);
      }
    });
  }

  /** For a change that the next launch derives again, and for one that the database has refused. */
  updateRecordsInMemory(bookIds: readonly string[], change: RecordChange): Promise<void> {
    return this.runExclusively(async () => this.setRecords(this.listChangedRecords(bookIds, change)));
  }

  /** Resolves to the deleted records. */
  deleteRecords(bookIds: readonly string[]): Promise<DownloadRecord[]> {
    return this.runExclusively(async () => {
      const records = bookIds.flatMap((bookId) => this.getRecord(bookId) ?? []);
      for (let start = 0; start < bookIds.length; start += ROWS_PER_STATEMENT) {
        const batch = bookIds.slice(start, start + ROWS_PER_STATEMENT);
        await this.database.delete(downloadsTable).where(inArray(downloadsTable.bookId, batch));
        for (const bookId of batch) this.recordsByBookId.delete(bookId);
        this.notifyListeners();
      }
      return records;
    });
  }

  /** Deletes those of `fileNames` that no record names. Books can share a file, such as an empty commentary. */
  deleteUnusedFiles(fileNames: readonly string[]): Promise<void> {
    return this.runExclusively(async () => {
      if (fileNames.length === 0) return;
      const usedNames = new Set(this.listRecords().flatMap(listFileNames));
      const unusedNames = fileNames.filter((fileName) => !usedNames.has(fileName));
      // A file that cannot be deleted now is deleted at the next launch.
      await Promise.allSettled(
        [...new Set(unusedNames)].map((fileName) => this.fileStore.deleteFile(fileName)),
      );
    });
  }

  private runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = Promise.allSettled([result]);
    return result;
  }

  private listChangedRecords(bookIds: readonly string[], change: RecordChange): DownloadRecord[] {
    return [...new Set(bookIds)].flatMap((bookId) => change(this.getRecord(bookId), bookId) ?? []);
  }

  private async writeRows(records: DownloadRecord[]): Promise<void> {
    await this.database
      .insert(downloadsTable)
      .values(records)
      .onConflictDoUpdate({
        target: downloadsTable.bookId,
        set: {
          status: sql`excluded.status`,
          failure: sql`excluded.failure`,
          installed: sql`excluded.installed`,
          target: sql`excluded.target`,
          checkedAt: sql`excluded.checked_at`,
        },
      });
  }

  private setRecords(records: DownloadRecord[]): void {
    for (const record of records) this.recordsByBookId.set(record.bookId, record);
    if (records.length > 0) this.notifyListeners();
  }

  private notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }
}
