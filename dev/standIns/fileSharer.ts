import type { FileSharer } from '@/services/device/fileSharer';

/** A browser download stands in for the share sheet. */
export const downloadFileSharer: FileSharer = {
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
