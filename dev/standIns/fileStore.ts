import type { FileStore } from '@/services/downloads/types';

/** Stands in for expo-file-system with the origin private file system, which survives a reload. */
export function createBrowserFileStore(directoryName: string): FileStore {
  async function getDirectory(): Promise<FileSystemDirectoryHandle> {
    const root = await navigator.storage.getDirectory();
    return root.getDirectoryHandle(directoryName, { create: true });
  }

  async function getFile(fileName: string): Promise<File> {
    const directory = await getDirectory();
    return (await directory.getFileHandle(fileName)).getFile();
  }

  return {
    listFileNames: async () => Array.fromAsync((await getDirectory()).keys()),

    getFileSize: async (fileName) => (await getFile(fileName).catch(ignoreMissingFile))?.size ?? 0,

    async appendBytes(fileName, bytes) {
      const handle = await (await getDirectory()).getFileHandle(fileName, { create: true });
      const { size } = await handle.getFile();
      const stream = await handle.createWritable({ keepExistingData: true });
      await stream.write({ type: 'write', position: size, data: new Uint8Array(bytes) });
      await stream.close();
    },

    async readBytes(fileName, offset, byteCount) {
      const file = await getFile(fileName);
      return new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer());
    },

    async computeSha256(fileName) {
      const file = await getFile(fileName);
      const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', await file.arrayBuffer()));
      return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
    },

    deleteFile: async (fileName) => (await getDirectory()).removeEntry(fileName).catch(ignoreMissingFile),

    yieldThread: () => new Promise((resolve) => setTimeout(resolve, 0)),
  };
}

function ignoreMissingFile(error: unknown): undefined {
  if (error instanceof DOMException && error.name === 'NotFoundError') return undefined;
  throw error;
}
