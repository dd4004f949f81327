import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import { DownloadError } from './errors';
import type { FileStore } from './types';

/** Left free so that SQLite can still save positions and bookmarks. */
const RESERVED_BYTE_COUNT = 20 * 1024 * 1024;

/** Keeps the files in `directoryName` under the document directory, which the operating system never purges. */
export function createExpoFileStore(directoryName: string): FileStore {
  const getDirectory = (): Directory => new Directory(Paths.document, directoryName);
  const getFile = (fileName: string): File => new File(Paths.document, directoryName, fileName);

  return {
    async listFileNames() {
      const directory = getDirectory();
      // `Directory.list` is synchronous and creates a native object for each of thousands of files.
      return directory.exists ? readDirectoryAsync(directory.uri) : [];
    },

    getFileSize: async (fileName) => getFile(fileName).size,

    async appendBytes(fileName, bytes) {
      // On iOS an append to a full disk raises an Objective-C exception instead of rejecting.
      const availableByteCount = Paths.availableDiskSpace;
      if (availableByteCount < bytes.length + RESERVED_BYTE_COUNT) {
        throw new DownloadError(
          'diskFull',
          `cannot append to ${fileName}: ${availableByteCount} bytes are free`,
        );
      }
      getDirectory().create({ idempotent: true });
      await getFile(fileName).write(bytes, { append: true });
    },

    async readBytes(fileName, offset, byteCount) {
      const handle = getFile(fileName).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return await handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },

    computeSha256: (fileName) => getFile(fileName).digest('SHA-256'),

    async deleteFile(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },

    // The result of a native call arrives as an event, whereas Android suspends timers with the screen locked.
    // The path names no file, because `getInfoAsync` adds up the sizes in a directory.
    yieldThread: async () => void (await getInfoAsync(getFile('yield').uri)),
  };
}
