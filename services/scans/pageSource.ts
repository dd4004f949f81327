import type { PageSource } from '@/domain/ocr/types';
import type { ScanPage } from '@/domain/scans/scan';

import type { ScanFileStore } from './types';

export async function getPageSource(
  fileStore: ScanFileStore,
  { fileName, pdfPageIndex }: Pick<ScanPage, 'fileName' | 'pdfPageIndex'>,
): Promise<PageSource> {
  const uri = await fileStore.getFileUri(fileName);
  return pdfPageIndex === null ? { kind: 'image', uri } : { kind: 'pdf', uri, pageIndex: pdfPageIndex };
}
