import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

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
    const { assets } = await getDocumentAsync({ type: [...mimeTypes], base64: false });
    const asset = assets?.[0];
    if (!asset) return undefined;
    // Some Android document providers do not report a size.
    return { uri: asset.uri, name: asset.name, byteCount: asset.size ?? new File(asset.uri).size };
  },
};
