import { MAX_PDF_MEGABYTES, MAX_SCAN_PAGE_COUNT } from '@/constants/limits';

import { ScanInputError } from './errors';

export function assertPdfByteCount(byteCount: number): void {
  if (byteCount > MAX_PDF_MEGABYTES * 1e6) {
    throw new ScanInputError('pdfTooLarge', `PDF of ${byteCount} bytes exceeds ${MAX_PDF_MEGABYTES} MB`);
  }
}

export function assertPdfPageCount(pageCount: number): void {
  if (pageCount > MAX_SCAN_PAGE_COUNT) {
    throw new ScanInputError('tooManyPages', `PDF of ${pageCount} pages exceeds ${MAX_SCAN_PAGE_COUNT}`);
  }
}
