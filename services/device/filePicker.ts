import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export interface PickedFile {
  /** A temporary copy, which the app may move or delete. */
  uri: string;
  name: string;
  byteCount: number;
}

export interface FilePicker {
  /** Opens the system's file picker. Resolves to undefined if the user cancels. */
  pickFile(mimeTypes: readonly string[]): Promise<PickedFile | undefined>;
}

export const systemFilePicker: FilePicker = {
  async pickFile(mimeTypes) {
    // On Android the picker's own copy runs on the interface thread, which a large file would freeze.
    const copyToCacheDirectory = Platform.OS !== 'android';
    const { assets } = await getDocumentAsync({ type: [...mimeTypes], base64: false, copyToCacheDirectory });
    const asset = assets?.[0];
    if (!asset) return undefined;
    const uri = copyToCacheDirectory ? asset.uri : await copyToCache(asset.uri);
    // Some Android document providers do not report a size.
    return { uri, name: asset.name, byteCount: asset.size ?? new File(uri).size };
  },
};

async function copyToCache(sourceUri: string): Promise<string> {
  const copy = new File(Paths.cache, 'picked-file');
  await new File(sourceUri).copy(copy, { overwrite: true });
  return copy.uri;
}
