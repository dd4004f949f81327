// The app's download manager in Node, over real HTTP, SQLite and files.
import { createHash } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { appendFile, open, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { setImmediate } from 'node:timers/promises';

import { drizzle } from 'drizzle-orm/sqlite-proxy';
import { migrate } from 'drizzle-orm/sqlite-proxy/migrator';

import { REPOSITORY_ROOT } from '@/dev/stack/environment';
import { createApiClient } from '@/services/api/client';
import { openDownloadCoordinator } from '@/services/downloads/coordinator';
import { createFetchTransport } from '@/services/downloads/fetchTransport';
import type { BookDownload, DownloadManager, FileStore } from '@/services/downloads/types';
import type { Database } from '@/services/storage/database';

export interface NodeDevice {
  database: Database;
  fileStore: FileStore;
  /** Ends the previous launch, if any, and starts a manager on the same database and files. */
  launchManager(): Promise<DownloadManager>;
  setConnected(isConnected: boolean): void;
  dispose(): void;
}

export async function createNodeDevice(apiUrl: string): Promise<NodeDevice> {
  const directory = mkdtempSync(join(tmpdir(), 'nekudot-device-'));
  const connection = new DatabaseSync(join(directory, 'nekudot.db'), { returnArrays: true });
  const database = drizzle(async (sql, parameters) => ({ rows: connection.prepare(sql).all(...parameters) }));
  await migrate(database, async (statements) => connection.exec(statements.join(';\n')), {
    migrationsFolder: join(REPOSITORY_ROOT, 'services/storage/migrations'),
  });
  const fileStore = createNodeFileStore(join(directory, 'downloads'));
  const networkListeners = new Set<(isConnected: boolean) => void>();
  const network = {
    subscribe(listener: (isConnected: boolean) => void) {
      networkListeners.add(listener);
      return () => networkListeners.delete(listener);
    },
  };
  const services = {
    api: createApiClient(apiUrl),
    database,
    transport: createFetchTransport(fetch),
    fileStore,
    network,
  };
  let manager: DownloadManager | undefined;

  return {
    database,
    fileStore,
    async launchManager() {
      manager?.dispose();
      manager = await openDownloadCoordinator(services, () => () => {});
      return manager;
    },
    setConnected: (isConnected) => networkListeners.forEach((listener) => listener(isConnected)),
    dispose() {
      manager?.dispose();
      connection.close();
      rmSync(directory, { recursive: true });
    },
  };
}

/** Resolves to the download of `bookId` once it is complete, and rejects if it fails. */
export function waitForCompletion({ downloads }: DownloadManager, bookId: string): Promise<BookDownload> {
  return new Promise((resolve, reject) => {
    function checkState(): void {
      const download = downloads.getValue()[bookId];
      if (download?.state === 'complete') resolve(download);
      if (download?.state === 'failed')
        reject(new Error(`download of ${bookId} failed: ${download.failure}`));
    }
    downloads.subscribe(checkState);
    checkState();
  });
}

function createNodeFileStore(directory: string): FileStore {
  mkdirSync(directory);
  const getPath = (fileName: string): string => join(directory, fileName);
  return {
    listFileNames: () => readdir(directory),
    getFileSize: async (fileName) => statSync(getPath(fileName), { throwIfNoEntry: false })?.size ?? 0,
    appendBytes: (fileName, bytes) => appendFile(getPath(fileName), bytes),
    async readBytes(fileName, offset, byteCount) {
      const handle = await open(getPath(fileName));
      try {
        const { buffer, bytesRead } = await handle.read(new Uint8Array(byteCount), 0, byteCount, offset);
        return buffer.subarray(0, bytesRead);
      } finally {
        await handle.close();
      }
    },
    computeSha256: async (fileName) =>
      createHash('sha256')
        .update(await readFile(getPath(fileName)))
        .digest('hex'),
    yieldThread: () => setImmediate(),
    deleteFile: (fileName) => rm(getPath(fileName), { force: true }),
  };
}
