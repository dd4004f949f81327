import { MAX_IMAGE_MEGAPIXELS, MAX_PDF_MEGABYTES, MAX_SCAN_PAGE_COUNT } from '@/constants/limits';
import { useLocalization } from '@/context/LanguageContext';
import { getQualityStatus, type RatedPage } from '@/domain/scans/qualityStatus';
import type { PageFailure } from '@/domain/scans/scan';

interface ScanFormatter {
  formatFailure: (failure: PageFailure | 'importFailed') => string;
  formatQuality: (page: RatedPage) => string;
  formatPageCount: (count: number) => string;
}

export function useScanFormatter(): ScanFormatter {
  const { t } = useLocalization();
  return {
    formatFailure: (failure) =>
      t(`scans.failures.${failure}`, {
        megapixels: MAX_IMAGE_MEGAPIXELS,
        megabytes: MAX_PDF_MEGABYTES,
        pageLimit: MAX_SCAN_PAGE_COUNT,
      }),
    formatQuality: (page) =>
      t(`scans.qualities.${getQualityStatus(page)}`, {
        edges: (page.quality?.cutOffEdges ?? []).map((edge) => t(`scans.edges.${edge}`)).join(', '),
      }),
    formatPageCount: (count) => t('scans.pageCount', { count }),
  };
}
