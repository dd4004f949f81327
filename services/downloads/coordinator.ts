import { listChecksums, listMissingCommentatorIds, type DownloadManifest } from '@/domain/downloads/manifest';
import { getSectionBookId } from '@/domain/library/contents';
import type { BookContents } from '@/domain/library/types';
import type { ApiClient } from '@/services/api/client';
import type { NetworkMonitor } from '@/services/device/network';
import type { Unsubscribe } from '@/services/device/observable';
import type { Database } from '@/services/storage/database';

import { EditionReader } from './editionReader';
import { isFileValid } from './fileTransfer';
import { measureStoredBytes } from './installer';
import { ProgressTracker } from './progressTracker';
import { listFileNames, RecordStore, type DownloadRecord } from './recordStore';
import { DownloadScheduler } from './scheduler';
import type { DownloadedSection, DownloadManager, FileStore, Transport } from './types';

export interface DownloadServices {
  api: ApiClient;
  database: Database;
  transport: Transport;
  fileStore: FileStore;
  network: NetworkMonitor;
}

type SubscribeToForeground = (listener: () => void) => Unsubscribe;

/** The download manager without React Native, so that it also runs in Node. */
export async function openDownloadCoordinator(
  services: DownloadServices,
  subscribeToForeground: SubscribeToForeground,
): Promise<DownloadManager> {
  const coordinator = new DownloadCoordinator(services);
  await coordinator.restoreState();
  coordinator.startDownloads(services.network, subscribeToForeground);
  return coordinator;
}

/** Turns commands into changes of the records. The scheduler and the progress tracker follow those changes. */
class DownloadCoordinator implements DownloadManager {
  readonly downloads: ProgressTracker;
  private readonly fileStore: FileStore;
  private readonly store: RecordStore;
  private readonly scheduler: DownloadScheduler;
  private readonly reader: EditionReader;
  private commentatorIds: readonly string[] = [];
  private subscriptions: Unsubscribe[] = [];

  constructor({ api, database, transport, fileStore }: DownloadServices) {
    this.fileStore = fileStore;
    this.store = new RecordStore(database, fileStore);
    this.downloads = new ProgressTracker(this.store);
    this.reader = new EditionReader(fileStore);
    this.scheduler = new DownloadScheduler({
      api,
      transport,
      fileStore,
      store: this.store,
      progress: this.downloads,
      getCommentatorIds: () => this.commentatorIds,
    });
  }

  /** Reconciles the records with the files, which a kill or a restored device backup can leave inconsistent. */
  async restoreState(): Promise<void> {
    const [fileNames] = await Promise.all([this.fileStore.listFileNames(), this.store.loadRecords()]);
    const existingNames = new Set(fileNames);
    await this.store.updateRecordsInMemory(this.listBookIds(), (record) => {
      if (!record || listChecksums(record.installed).every((name) => existingNames.has(name)))
        return undefined;
      return { ...uninstallEdition(record), status: record.status === 'complete' ? 'active' : record.status };
    });
    await this.store.deleteUnusedFiles(fileNames);
    for (const { bookId, target } of this.store.listRecords()) {
      if (target) this.downloads.setStoredBytes(bookId, await measureStoredBytes(this.fileStore, target));
    }
    this.downloads.publishSnapshot();
  }

  startDownloads(network: NetworkMonitor, subscribeToForeground: SubscribeToForeground): void {
    let isOnline = true;
    this.subscriptions = [
      network.subscribe((isConnected) => {
        // The monitor also reports changes of signal strength, which must not restore the retries.
        if (isConnected === isOnline) return;
        isOnline = isConnected;
        this.downloads.setOnline(isOnline);
        if (isOnline) this.scheduler.startAttempts();
        else this.scheduler.stopAttempts();
      }),
      subscribeToForeground(() => {
        if (isOnline) this.scheduler.startAttempts();
      }),
    ];
    if (isOnline) this.scheduler.startAttempts();
  }

  queueBooks(bookIds: readonly string[]): Promise<void> {
    return this.store.updateRecords(bookIds, (record, bookId) => {
      if (record) return resumeRecord(record);
      return { bookId, status: 'active', failure: null, installed: null, target: null, checkedAt: 0 };
    });
  }

  pauseDownload(bookId: string): Promise<void> {
    return this.store.updateRecords([bookId], (record) =>
      record?.status === 'active' ? { ...record, status: 'paused' } : undefined,
    );
  }

  resumeDownload(bookId: string): Promise<void> {
    return this.store.updateRecords([bookId], resumeRecord);
  }

  async removeDownloads(bookIds: readonly string[]): Promise<void> {
    const records = await this.store.deleteRecords(bookIds);
    for (const bookId of bookIds) {
      await this.scheduler.waitForAttempt(bookId);
      this.downloads.setStoredBytes(bookId, 0);
    }
    await this.store.deleteUnusedFiles(records.flatMap(listFileNames));
  }

  setCommentatorIds(commentatorIds: readonly string[]): void {
    this.commentatorIds = [...commentatorIds];
    void this.store.updateRecordsInMemory(this.listBookIds(), (record) => {
      if (record?.status !== 'complete' || !record.installed) return undefined;
      const missingIds = listMissingCommentatorIds(record.installed, this.commentatorIds);
      return missingIds.length > 0 ? { ...record, status: 'active' } : undefined;
    });
  }

  readContents(bookId: string): Promise<BookContents | undefined> {
    return this.readInstalledEdition(bookId, (edition) => this.reader.readContents(edition));
  }

  readSection(sectionId: string, commentatorIds: readonly string[]): Promise<DownloadedSection | undefined> {
    return this.readInstalledEdition(getSectionBookId(sectionId), (edition) =>
      this.reader.readSection(edition, sectionId, commentatorIds),
    );
  }

  dispose(): void {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    this.scheduler.stopAttempts();
  }

  private listBookIds(): string[] {
    return this.store.listRecords().map(({ bookId }) => bookId);
  }

  private async readInstalledEdition<Result>(
    bookId: string,
    readEdition: (edition: DownloadManifest) => Promise<Result | undefined>,
  ): Promise<Result | undefined> {
    const edition = this.store.getRecord(bookId)?.installed;
    if (!edition) return undefined;
    try {
      return await readEdition(edition);
    } catch (error) {
      await this.uninstallIfCorrupt(bookId, edition);
      if (this.store.getRecord(bookId)?.installed === edition) throw error;
      // The edition was corrupt, or an update or a removal deleted its files during the read.
      return this.readInstalledEdition(bookId, readEdition);
    }
  }

  /** Keeps the valid files, so that Retry fetches only the others. */
  private async uninstallIfCorrupt(bookId: string, edition: DownloadManifest): Promise<void> {
    const validities = await Promise.all(edition.files.map((file) => isFileValid(this.fileStore, file)));
    const corruptFiles = edition.files.filter((_, index) => !validities[index]);
    if (corruptFiles.length === 0 || this.store.getRecord(bookId)?.installed !== edition) return;
    for (const { sha256 } of corruptFiles) await this.fileStore.deleteFile(sha256);
    const target = this.store.getRecord(bookId)?.target ?? edition;
    this.downloads.setStoredBytes(bookId, await measureStoredBytes(this.fileStore, target));
    await this.store.updateRecords([bookId], (record) =>
      record?.installed === edition
        ? { ...uninstallEdition(record), status: 'failed', failure: 'corruptFile' }
        : undefined,
    );
  }
}

function resumeRecord(record: DownloadRecord | undefined): DownloadRecord | undefined {
  const isStopped = record?.status === 'paused' || record?.status === 'failed';
  return isStopped ? { ...record, status: 'active', failure: null } : undefined;
}

function uninstallEdition(record: DownloadRecord): DownloadRecord {
  return { ...record, installed: null, target: record.target ?? record.installed };
}
