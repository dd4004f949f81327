import type { FileUploader } from '@/services/device/fileUploader';

/** Stands in for expo-file-system's upload. The stand-in file store gives out blob URLs. */
export const browserFileUploader: FileUploader = {
  async uploadFile({ url, fileUri, contentType, signal }) {
    const body = await (await fetch(fileUri)).arrayBuffer();
    const headers = { 'Content-Type': contentType };
    const response = await fetch(url, { method: 'POST', headers, body, signal, credentials: 'omit' });
    return { status: response.status, body: await response.text() };
  },
};
