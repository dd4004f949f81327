import { Directory, File, Paths } from 'expo-file-system';

import { createExpoFileStore } from '@/services/downloads/expoFileStore';

import type { ScanFileStore } from './types';

export function createExpoScanFileStore(directoryName: string): ScanFileStore {
  const getFile = (fileName: string): File => new File(Paths.document, directoryName, fileName);

  return {
    ...createExpoFileStore(directoryName),

    async importFile(sourceUri, fileName) {
      new Directory(Paths.document, directoryName).create({ idempotent: true });
      await new File(sourceUri).move(getFile(fileName), { overwrite: true });
    },

    getFileUri: async (fileName) => getFile(fileName).uri,
  };
}
