import { checkLimit, MAX_BACKUP_BYTE_COUNT } from '@/domain/backup/format';
import { getCivilDate } from '@/domain/schedules/dates';
import type { PickedFile } from '@/services/device/filePicker';
import type { ScanLibrary } from '@/services/scans/scanLibrary';
import type { Services } from '@/services/services';
import { writeLaunchSnapshot } from '@/services/storage/launchSnapshot';
import { commitStagedRows, deleteStagedRows } from '@/services/storage/stagedRows';

import type { TaskOptions } from './BackupTask';
import type { StoredFile } from './fileChunks';
import { readBackup, type BackupSummary } from './readBackup';
import { RestoreStager } from './RestoreStager';
import { writeBackup } from './writeBackup';

/** An archive lies among the page files, under this extension, while it is written or restored. */
const ARCHIVE_EXTENSION = '.backup';

export interface BackupServices extends Pick<
  Services,
  'scanFileStore' | 'fileSharer' | 'keyValueStore' | 'createUuid'
> {
  scans: Pick<ScanLibrary, 'store' | 'deleteOrphanedData'>;
}

/** A valid backup on the phone, until it is passed to `restoreBackup` or `discardBackup`. */
export interface OpenedBackup extends BackupSummary {
  file: StoredFile;
}

function createArchiveFile({ scanFileStore, createUuid }: BackupServices): StoredFile {
  return { fileStore: scanFileStore, fileName: createUuid() + ARCHIVE_EXTENSION };
}

function logCleanUpFailure(error: unknown): void {
  console.warn('the temporary data of a backup was not deleted; the next launch retries', error);
}

export function discardBackup({ file }: Pick<OpenedBackup, 'file'>): Promise<void> {
  return file.fileStore.deleteFile(file.fileName).catch(logCleanUpFailure);
}

/** Writes a backup, reads it back as a restore would, and only then opens the share sheet. */
export async function shareBackup(
  services: BackupServices,
  hasPageFiles: boolean,
  { signal, onProgress }: TaskOptions,
): Promise<BackupSummary> {
  const file = createArchiveFile(services);
  const createPassOptions = (startPercent: number): TaskOptions => ({
    signal,
    onProgress: (percent) => onProgress(startPercent + Math.floor(percent / 2)),
  });
  try {
    // The scans' write lock keeps their rows and files consistent with each other.
    await services.scans.store.applyWrite((database) =>
      writeBackup(database, file, hasPageFiles, createPassOptions(0)),
    );
    const summary = await readBackup(file, createPassOptions(50));
    await services.fileSharer.shareStoredFile({
      uri: await services.scanFileStore.getFileUri(file.fileName),
      name: `Nekudot ${getCivilDate(new Date())}.zip`,
      mimeType: 'application/zip',
    });
    return summary;
  } finally {
    await discardBackup({ file });
  }
}

/** Validates all of `pickedFile` without changing the user's data. */
export async function openBackup(
  services: BackupServices,
  pickedFile: PickedFile,
  options: TaskOptions,
): Promise<OpenedBackup> {
  const file = createArchiveFile(services);
  try {
    // Importing first lets the picker's copy of a refused file be deleted.
    await services.scanFileStore.importFile(pickedFile.uri, file.fileName);
    checkLimit('byte count of the picked file', pickedFile.byteCount, MAX_BACKUP_BYTE_COUNT);
    return { ...(await readBackup(file, options)), file };
  } catch (error) {
    await discardBackup({ file });
    throw error;
  }
}

/** Replaces the user's data with `backup`. If it resolves, the app must reload; if it rejects, nothing has changed. */
export async function restoreBackup(
  services: BackupServices,
  backup: OpenedBackup,
  options: TaskOptions,
): Promise<void> {
  let isCommitted = false;
  try {
    // The scans' write lock keeps their clean-up from deleting the staged files.
    await services.scans.store.applyWrite(async (database) => {
      const stager = new RestoreStager(services, database);
      await deleteStagedRows(database);
      await readBackup(backup.file, options, stager);
      await stager.flushRecords();
      // This copy would otherwise count as newer than the restored positions.
      await writeLaunchSnapshot(services.keyValueStore, 'lastPosition', null);
      await commitStagedRows(database);
      isCommitted = true;
    });
  } catch (error) {
    if (!isCommitted) throw error;
  } finally {
    await discardRestore(services, backup.file).catch(logCleanUpFailure);
  }
}

/** Deletes the page files that no row refers to, the staged rows, and last the archive, which marks the work as undone. */
async function discardRestore({ scans }: BackupServices, file: StoredFile): Promise<void> {
  await scans.deleteOrphanedData();
  await scans.store.applyWrite(deleteStagedRows);
  await discardBackup({ file });
}

/** Deletes what a kill during a backup or a restore has left behind. */
export async function discardInterruptedBackups(services: BackupServices): Promise<void> {
  const fileStore = services.scanFileStore;
  for (const fileName of await fileStore.listFileNames()) {
    if (fileName.endsWith(ARCHIVE_EXTENSION)) await discardRestore(services, { fileStore, fileName });
  }
}
