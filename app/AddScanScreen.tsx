import { useState, type ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Note } from '@/components/common/Note';
import { Page } from '@/components/common/Page';
import { Row } from '@/components/common/Row';
import { PdfImportStatus } from '@/components/scans/PdfImportStatus';
import { useLocalization } from '@/context/LanguageContext';
import { useServices } from '@/context/ServicesContext';
import { formatScanId } from '@/domain/scans/scan';
import { usePdfImport } from '@/hooks/usePdfImport';

import type { ScreenProps } from './routes';

/** Starts a new scan, or with `scanId` adds pages to one. */
export function AddScanScreen({ navigation, route }: ScreenProps<'AddScan'>): ReactElement {
  const { t } = useLocalization();
  const { createUuid } = useServices();
  const [scanId] = useState(() => route.params?.scanId ?? formatScanId(createUuid()));
  const pdfImport = usePdfImport(scanId, () => navigation.popTo('ScanReview', { scanId }));
  return (
    <Page title={t(route.params ? 'scans.addPages' : 'scans.add')}>
      <Card>
        <Row
          icon="camera-outline"
          title={t('scans.photograph')}
          description={t('scans.photographDescription')}
          isDisabled={pdfImport.isImporting}
          onPress={() => navigation.replace('Capture', { scanId })}
        />
        <Row
          icon="document-text-outline"
          title={t('scans.importPdf')}
          description={t('scans.importPdfDescription')}
          isDisabled={pdfImport.isImporting}
          onPress={pdfImport.importPdf}
        />
      </Card>
      <PdfImportStatus pdfImport={pdfImport} />
      <Note>{t('scans.privacy')}</Note>
    </Page>
  );
}
