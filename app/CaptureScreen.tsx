import { useState, type ReactElement } from 'react';

import { Page } from '@/components/common/Page';
import { StateMessage } from '@/components/common/StateMessage';
import { CaptureView } from '@/components/scans/CaptureView';
import { PdfImportStatus } from '@/components/scans/PdfImportStatus';
import { useLocalization } from '@/context/LanguageContext';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { usePdfImport } from '@/hooks/usePdfImport';

import type { ScreenProps } from './routes';

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>): ReactElement {
  const { scanId, retakePageId } = route.params;
  const { t } = useLocalization();
  const { permission, openSettings } = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const openReview = (): void => navigation.popTo('ScanReview', { scanId });
  const pdfImport = usePdfImport(scanId, openReview);
  const importAction = { label: t('scans.importPdf'), onPress: pdfImport.importPdf };

  return (
    <Page title={t('scans.capture.title')}>
      <PdfImportStatus pdfImport={pdfImport} />
      {permission === 'denied' && (
        <StateMessage
          icon="camera-outline"
          title={t('scans.capture.deniedTitle')}
          message={t('scans.capture.deniedMessage')}
          action={importAction}
          secondaryAction={{ label: t('scans.capture.openSettings'), onPress: openSettings }}
        />
      )}
      {hasCameraFailed && (
        <StateMessage
          icon="camera-outline"
          title={t('scans.capture.unavailableTitle')}
          message={t('scans.capture.unavailableMessage')}
          action={{ label: t('common.retry'), onPress: () => setHasCameraFailed(false) }}
          secondaryAction={importAction}
        />
      )}
      {permission === 'granted' && !hasCameraFailed && (
        <CaptureView
          scanId={scanId}
          initialRetakePageId={retakePageId}
          onCameraError={() => setHasCameraFailed(true)}
          onDone={openReview}
        />
      )}
    </Page>
  );
}
