import { getSendStatus, isScanId, type ScanLanguage } from '@/domain/scans/scan';
import { subscribeToForeground } from '@/services/device/foreground';
import type { Unsubscribe } from '@/services/device/observable';
import type { ScreenLock } from '@/services/device/screenLock';
import type { Database } from '@/services/storage/database';

import { refreshPendingApprovals } from './approvals';
import type { ScanServices } from './dependencies';
import { deleteOrphans } from './orphans';
import { RecognitionQueue } from './RecognitionQueue';
import { ScanBooks } from './ScanBooks';
import { ScanEditor } from './ScanEditor';
import { ScanImporter } from './ScanImporter';
import { ScanSender } from './ScanSender';
import { ScanStore } from './ScanStore';

type SpeechPermission =
  { kind: 'allowed'; language: ScanLanguage } | { kind: 'awaitingApproval'; scanId: string };

/** Everything about the user's scans. */
export interface ScanLibrary {
  store: ScanStore;
  books: ScanBooks;
  importer: ScanImporter;
  editor: ScanEditor;
  recognition: RecognitionQueue;
  sender: ScanSender;
  /** A scan may be read aloud only while its current text is approved. Any other book may always. */
  getSpeechPermission(bookId: string): SpeechPermission;
  /** Deletes what a kill has left behind: scans without a page, and files without one. */
  deleteOrphanedData(): Promise<void>;
  dispose(): void;
}

/** Reads the scans, and resumes the work that the last launch left unfinished. */
export async function openScanLibrary(services: ScanServices, database: Database): Promise<ScanLibrary> {
  const store = new ScanStore(database);
  await store.reloadScans();
  const books = new ScanBooks(store);
  const recognition = new RecognitionQueue(store, services);
  const sender = new ScanSender(store, books, services);
  const subscriptions = [
    subscribeToForeground(() => {
      sender.retryUploads();
      void refreshPendingApprovals(services.api, store);
    }),
    disableAutoLockWhileBusy(services.screenLock, recognition, sender),
  ];
  void refreshPendingApprovals(services.api, store);
  const deleteOrphanedData = (): Promise<void> =>
    store.applyWrite(() => deleteOrphans(database, services.scanFileStore));
  deleteOrphanedData().catch((error: unknown) => console.warn('unused scan files were not deleted', error));
  return {
    store,
    books,
    importer: new ScanImporter(store, services),
    editor: new ScanEditor(store),
    recognition,
    sender,
    deleteOrphanedData,
    getSpeechPermission(bookId) {
      if (!isScanId(bookId)) return { kind: 'allowed', language: 'he' };
      const scan = store.findScan(bookId);
      return scan && getSendStatus(scan) === 'approved'
        ? { kind: 'allowed', language: scan.language }
        : { kind: 'awaitingApproval', scanId: bookId };
    },
    dispose() {
      recognition.dispose();
      sender.dispose();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

function disableAutoLockWhileBusy(
  screenLock: ScreenLock,
  recognition: RecognitionQueue,
  sender: ScanSender,
): Unsubscribe {
  let wasBusy = false;
  function updateLock(isBusy: boolean): void {
    if (isBusy !== wasBusy) screenLock.setAutoLockDisabled(isBusy);
    wasBusy = isBusy;
  }
  const handleChange = (): void =>
    updateLock(recognition.state.getValue() === 'running' || !!sender.progress.getValue());
  const subscriptions = [recognition.state.subscribe(handleChange), sender.progress.subscribe(handleChange)];
  handleChange();
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    updateLock(false);
  };
}
