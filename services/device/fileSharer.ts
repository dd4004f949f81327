import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const SHARED_DIRECTORY_NAME = 'shared';

interface FileDescription {
  name: string;
  mimeType: string;
}

export interface FileSharer {
  /** Opens the system's share sheet for a file with `content`. */
  shareFile(file: FileDescription & { content: string }): Promise<void>;
  /** Opens the share sheet for the file at `uri`, which may be moved away. */
  shareStoredFile(file: FileDescription & { uri: string }): Promise<void>;
}

async function openShareSheet(file: File, mimeType: string): Promise<void> {
  // Given a MIME type, iOS would append that type's extension and share `Genesis.brf.txt`.
  await shareAsync(file.uri, Platform.OS === 'android' ? { mimeType } : {});
}

/** The receiving app may read a file after the sheet has closed, so it is left in the cache for the system to purge. */
export const systemFileSharer: FileSharer = {
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    await file.write(content);
    await openShareSheet(file, mimeType);
  },

  async shareStoredFile({ name, mimeType, uri }) {
    // Such a file can have 500 MB, so only the latest is kept.
    const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, name);
    await new File(uri).move(file);
    await openShareSheet(file, mimeType);
  },
};
