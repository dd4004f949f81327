import type { Database } from '@/services/storage/database';
import { listPageFileNames } from '@/services/storage/scanPages';
import { deleteEmptyScans } from '@/services/storage/scans';

import type { ScanFileStore } from './types';

const PAGE_FILE_PATTERN = /\.(jpg|pdf)$/;

/** Deletes the scans and the files that have no page. Call it inside `ScanStore.applyWrite`. */
export async function deleteOrphans(database: Database, fileStore: ScanFileStore): Promise<void> {
  await deleteEmptyScans(database);
  const usedFileNames = new Set(await listPageFileNames(database));
  for (const fileName of await fileStore.listFileNames()) {
    if (PAGE_FILE_PATTERN.test(fileName) && !usedFileNames.has(fileName))
      await fileStore.deleteFile(fileName);
  }
}
