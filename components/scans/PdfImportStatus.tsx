import type { ReactElement } from 'react';

import { FocusedMessage } from '@/components/common/FocusedMessage';
import { Note } from '@/components/common/Note';
import { useLocalization } from '@/context/LanguageContext';
import type { PdfImport } from '@/hooks/usePdfImport';

import { useScanFormatter } from './useScanFormatter';

export function PdfImportStatus({ pdfImport }: { pdfImport: PdfImport }): ReactElement | null {
  const { t } = useLocalization();
  const { formatFailure } = useScanFormatter();
  if (pdfImport.isImporting) return <Note>{t('scans.importing')}</Note>;
  if (!pdfImport.failure) return null;
  return (
    <FocusedMessage role="alert" variant="strong" color="accent">
      {formatFailure(pdfImport.failure)}
    </FocusedMessage>
  );
}
