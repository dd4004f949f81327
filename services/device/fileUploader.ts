import { File } from 'expo-file-system';

export interface UploadRequest {
  url: string;
  fileUri: string;
  contentType: string;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export interface FileUploader {
  /** Streams a file as the body of a POST. Resolves for any status, and rejects if the connection fails. */
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
}

export const systemFileUploader: FileUploader = {
  uploadFile: ({ url, fileUri, contentType, signal, onProgress }) =>
    new File(fileUri).upload(url, {
      headers: { 'Content-Type': contentType },
      signal,
      // A background session would outlive the app, which could then no longer cancel it.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
};
