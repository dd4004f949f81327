import { Directory, File, Paths } from 'expo-file-system';
import { deleteAsync, getInfoAsync } from 'expo-file-system/legacy';

import type { ClipFileStore } from './audioOutput';

const DIRECTORY_NAME = 'speech';

/** Keeps the clips in the cache directory. The first write deletes those that a killed app left behind. */
export function createExpoClipFileStore(): ClipFileStore {
  const getFile = (clipNumber: number): File => new File(Paths.cache, DIRECTORY_NAME, `${clipNumber}.wav`);
  let cleanup: Promise<void> | undefined;
  let clipCount = 0;
  return {
    async writeClip(bytes) {
      const directory = new Directory(Paths.cache, DIRECTORY_NAME);
      cleanup ??= deleteFileOrWarn(directory.uri);
      await cleanup;
      directory.create({ idempotent: true });
      clipCount += 1;
      const file = getFile(clipCount);
      await file.write(bytes);
      return file.uri;
    },
    deleteClip: (uri) => void deleteFileOrWarn(uri),
    // The result of a native call arrives as an event, whereas Android suspends timers with the screen locked.
    yieldThread: async () => void (await getInfoAsync(getFile(clipCount).uri)),
  };
}

async function deleteFileOrWarn(uri: string): Promise<void> {
  try {
    await deleteAsync(uri, { idempotent: true });
  } catch (error) {
    console.warn(`${uri} was not deleted`, error);
  }
}
