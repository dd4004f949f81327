import {
  listChecksums,
  listIncludedCommentatorIds,
  listMissingCommentatorIds,
  type DownloadManifest,
  type DownloadStatus,
} from '@/domain/downloads/manifest';
import type { ApiClient } from '@/services/api/client';
import { fetchDownloadStatus, getDownloadFileUrl } from '@/services/api/downloads';

import { transferFile } from './fileTransfer';
import { waitForNetwork } from './networkTimeout';
import type { ProgressTracker } from './progressTracker';
import { listFileNames, type DownloadRecord, type RecordStore } from './recordStore';
import type { FileStore, Transport } from './types';

export interface InstallerContext {
  api: ApiClient;
  transport: Transport;
  fileStore: FileStore;
  store: RecordStore;
  progress: ProgressTracker;
  /** Returns the commentators of the user's cycles. */
  getCommentatorIds(): readonly string[];
}

export async function measureStoredBytes(
  fileStore: FileStore,
  manifest: DownloadManifest | null,
): Promise<number> {
  const sizes = await Promise.all(listChecksums(manifest).map((sha256) => fileStore.getFileSize(sha256)));
  return sizes.reduce((sum, size) => sum + size, 0);
}

/** Makes one attempt to install the server's current edition. Resolves to `preparing` if it does not exist yet. */
export async function installEdition(
  context: InstallerContext,
  record: DownloadRecord,
  signal: AbortSignal,
): Promise<DownloadStatus['status']> {
  const { fileStore, progress } = context;
  const { bookId } = record;
  const requestedIds = listRequestedCommentatorIds(context, record);
  const response = await waitForNetwork(
    fetchDownloadStatus(context.api, bookId, requestedIds, signal),
    signal,
  );
  if (response.status === 'preparing') {
    progress.setPhase(bookId, 'preparing');
    return 'preparing';
  }

  const { manifest } = response;
  progress.setStoredBytes(bookId, await measureStoredBytes(fileStore, manifest));
  await commitChange(context, bookId, signal, () => ({ target: manifest }));
  progress.setPhase(bookId, 'downloading');
  for (const file of manifest.files) {
    await transferFile({
      transport: context.transport,
      fileStore,
      url: getDownloadFileUrl(context.api, file.sha256),
      file,
      signal,
      onProgress: (byteCount) => progress.addStoredBytes(bookId, byteCount),
    });
  }

  await commitChange(context, bookId, signal, () => {
    const addedIds = context.getCommentatorIds().filter((id) => !requestedIds.includes(id));
    const status = listMissingCommentatorIds(manifest, addedIds).length > 0 ? 'active' : 'complete';
    return { status, installed: manifest, target: null, checkedAt: Date.now() };
  });
  return 'ready';
}

/** Queues the installed book of `record` if the server has another edition. */
export async function checkForUpdate(
  context: InstallerContext,
  record: DownloadRecord,
  signal: AbortSignal,
): Promise<DownloadStatus['status']> {
  const requestedIds = listRequestedCommentatorIds(context, record);
  const request = fetchDownloadStatus(context.api, record.bookId, requestedIds, signal);
  const response = await waitForNetwork(request, signal);
  if (response.status === 'preparing') return 'preparing';

  const isCurrent = listChecksums(response.manifest).join() === listChecksums(record.installed).join();
  await commitChange(context, record.bookId, signal, () =>
    isCurrent ? { installed: response.manifest, checkedAt: Date.now() } : { status: 'active' },
  );
  return 'ready';
}

/** A book keeps a commentary that has left the user's cycles, so that an update never takes text away. */
function listRequestedCommentatorIds(
  context: InstallerContext,
  { installed, target }: DownloadRecord,
): string[] {
  const includedIds = [installed, target].flatMap(listIncludedCommentatorIds);
  return [...new Set([...context.getCommentatorIds(), ...includedIds])];
}

/** Changes the record with one statement, unless the attempt was aborted, and then deletes the files that it dropped. */
async function commitChange(
  { store }: InstallerContext,
  bookId: string,
  signal: AbortSignal,
  getChange: () => Partial<DownloadRecord>,
): Promise<void> {
  const previousNames = listFileNames(store.getRecord(bookId));
  await store.updateRecords([bookId], (record) => {
    if (signal.aborted || !record) throw new Error(`download of ${bookId} was aborted`);
    return { ...record, ...getChange() };
  });
  await store.deleteUnusedFiles(previousNames);
}
