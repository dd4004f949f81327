import { strToU8 } from 'fflate';

import {
  BACKUP_VERSION,
  checkLimit,
  getPageEntryName,
  MANIFEST_ENTRY_NAME,
  MAX_BACKUP_BYTE_COUNT,
  MAX_ENTRY_COUNT,
  RECORDS_ENTRY_NAME,
  type BackupManifest,
} from '@/domain/backup/format';
import { measureScanTextBytes, readRecords } from '@/services/storage/backupRecords';
import type { Database } from '@/services/storage/database';
import { listPageFileNames } from '@/services/storage/scanPages';

import { BackupTask, type TaskOptions } from './BackupTask';
import { readChunks, type StoredFile } from './fileChunks';
import { ZipWriter } from './ZipWriter';

/** Writes the user's data to `file`, whose store holds the page files. No scan may change meanwhile. */
export async function writeBackup(
  database: Database,
  file: StoredFile,
  hasPageFiles: boolean,
  options: TaskOptions,
): Promise<void> {
  const { fileStore } = file;
  const byteCountsByFileName = new Map<string, number>();
  let estimatedByteCount = await measureScanTextBytes(database);
  for (const fileName of hasPageFiles ? await listPageFileNames(database) : []) {
    const byteCount = await fileStore.getFileSize(fileName);
    byteCountsByFileName.set(fileName, byteCount);
    estimatedByteCount += byteCount;
  }
  checkLimit('byte count of the scans', estimatedByteCount, MAX_BACKUP_BYTE_COUNT);
  checkLimit('entry count', byteCountsByFileName.size + 2, MAX_ENTRY_COUNT);

  const zip = new ZipWriter(file, new BackupTask(options, estimatedByteCount));
  const manifest: BackupManifest = {
    version: BACKUP_VERSION,
    createdAt: new Date().toISOString(),
    hasPageFiles,
  };
  await zip.addEntry(MANIFEST_ENTRY_NAME, (appendChunk) => appendChunk(encodeLine(manifest)));
  await zip.addEntry(RECORDS_ENTRY_NAME, (appendChunk) =>
    readRecords(database, (kind, row) => appendChunk(encodeLine({ kind, row }))),
  );
  for (const [fileName, byteCount] of byteCountsByFileName) {
    await zip.addEntry(getPageEntryName(fileName), (appendChunk) =>
      readChunks({ fileStore, fileName }, { offset: 0, byteCount }, appendChunk),
    );
  }
  await zip.finishArchive();
}

function encodeLine(document: object): Uint8Array {
  return strToU8(`${JSON.stringify(document)}\n`);
}
