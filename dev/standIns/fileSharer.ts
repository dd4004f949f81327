import type { FileSharer } from '@/services/device/fileSharer';

function downloadFile(name: string, mimeType: string, content: BlobPart): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
}

/** A browser download stands in for the share sheet. */
export const downloadFileSharer: FileSharer = {
  shareFile: async ({ name, mimeType, content }) => downloadFile(name, mimeType, content),

  // The bytes are copied, because the caller deletes the file before the download has read it.
  shareStoredFile: async ({ name, mimeType, uri }) =>
    downloadFile(name, mimeType, await (await fetch(uri)).arrayBuffer()),
};
