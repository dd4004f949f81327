import type { ScanFileStore } from '@/services/scans/types';

import { createBrowserFileStore } from './fileStore';

/** Object URLs stand in for file URIs. */
export function createBrowserScanFileStore(directoryName: string): ScanFileStore {
  const urisByFileName = new Map<string, string>();

  async function getFileHandle(fileName: string, create: boolean): Promise<FileSystemFileHandle> {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle(directoryName, { create: true });
    return directory.getFileHandle(fileName, { create });
  }

  return {
    ...createBrowserFileStore(directoryName),

    async importFile(sourceUri, fileName) {
      const content = await (await fetch(sourceUri)).blob();
      await content.stream().pipeTo(await (await getFileHandle(fileName, true)).createWritable());
      URL.revokeObjectURL(sourceUri);
      urisByFileName.delete(fileName);
    },

    async getFileUri(fileName) {
      const file = await (await getFileHandle(fileName, false)).getFile();
      const uri = urisByFileName.get(fileName) ?? URL.createObjectURL(file);
      urisByFileName.set(fileName, uri);
      return uri;
    },
  };
}
