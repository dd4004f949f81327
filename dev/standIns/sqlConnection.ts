import { DATABASE_NAME } from '@/constants/config';
import type { SqlConnection } from '@/services/storage/database';
import { openExpoSqlConnection } from '@/services/storage/expoSqlConnection';

/** Where expo-sqlite keeps its files in the browser's private file system. */
const SQLITE_DIRECTORY_NAME = 'expo-sqlite';
const POLL_INTERVAL_MS = 100;
const UNLOCK_TIMEOUT_MS = 5000;

async function areFilesUnlocked(): Promise<boolean> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(SQLITE_DIRECTORY_NAME, { create: true });
  try {
    for await (const handle of directory.values()) {
      // Opening a locked file for writing fails, and an aborted stream changes nothing.
      if (handle instanceof FileSystemFileHandle) await (await handle.createWritable()).abort();
    }
    return true;
  } catch {
    return false;
  }
}

/** Opens the app's real database, once the worker of the page before a reload has released its files. */
export async function openBrowserSqlConnection(): Promise<SqlConnection> {
  const deadline = Date.now() + UNLOCK_TIMEOUT_MS;
  while (!(await areFilesUnlocked())) {
    if (Date.now() > deadline) throw new Error(`${DATABASE_NAME} is open in another tab of the preview`);
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return openExpoSqlConnection(DATABASE_NAME);
}
