import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface FileSharer {
  /** Opens the system's share sheet for `file`. */
  shareFile(file: SharedFile): Promise<void>;
}

export const systemFileSharer: FileSharer = {
  async shareFile({ name, mimeType, content }) {
    // The receiving app may read the file after the sheet has closed, so the system is left to purge it.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    await file.write(content);
    // Given a MIME type, iOS would append that type's extension and share `Genesis.brf.txt`.
    await shareAsync(file.uri, Platform.OS === 'android' ? { mimeType } : {});
  },
};
