import { useLocalization } from '@/context/LanguageContext';
import type { BookDownload } from '@/services/downloads/types';

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_DISPLAYED_MEGABYTES = 0.1;

function formatMegabytes(byteCount: number): string {
  const megabytes = byteCount === 0 ? 0 : Math.max(MIN_DISPLAYED_MEGABYTES, byteCount / BYTES_PER_MEGABYTE);
  return String(Number(megabytes.toFixed(1)));
}

interface DownloadFormatter {
  formatSize: (byteCount: number) => string;
  /** Empty until the size of the download is known. */
  formatProgress: (download: Pick<BookDownload, 'state' | 'downloadedBytes' | 'totalBytes'>) => string;
}

export function useDownloadFormatter(): DownloadFormatter {
  const { t } = useLocalization();
  const formatSize = (byteCount: number): string => t('downloads.size', { size: formatMegabytes(byteCount) });
  return {
    formatSize,
    formatProgress({ state, downloadedBytes, totalBytes }) {
      if (totalBytes === 0) return '';
      if (state === 'complete') return formatSize(totalBytes);
      if (totalBytes >= BYTES_PER_MEGABYTE)
        return t('downloads.megabyteProgress', {
          size: formatMegabytes(downloadedBytes),
          total: formatMegabytes(totalBytes),
        });
      return t('downloads.kilobyteProgress', {
        size: Math.floor(downloadedBytes / BYTES_PER_KILOBYTE),
        total: Math.ceil(totalBytes / BYTES_PER_KILOBYTE),
      });
    },
  };
}
