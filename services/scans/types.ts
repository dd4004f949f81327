import type { FileStore } from '@/services/downloads/types';

/** The directory of the photos and PDF files that scans are made from. */
export interface ScanFileStore extends FileStore {
  /** Moves a temporary file of the camera or the file picker into the directory. */
  importFile(sourceUri: string, fileName: string): Promise<void>;
  /** Resolves to a URI that `RecognitionRuntime` and `<Image>` accept. It is valid until the app exits. */
  getFileUri(fileName: string): Promise<string>;
}
