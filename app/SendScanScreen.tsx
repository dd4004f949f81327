import { useState, type ReactElement } from 'react';

import { Page } from '@/components/common/Page';
import { useSaveReporter } from '@/components/common/useSaveReporter';
import { SendConfirmation } from '@/components/scans/SendConfirmation';
import { SendStatus } from '@/components/scans/SendStatus';
import { useLocalization } from '@/context/LanguageContext';
import { useScan, useScanLibrary } from '@/context/ScansContext';
import { getSendStatus } from '@/domain/scans/scan';

import type { ScreenProps } from './routes';

/** Asks before a scan is sent, and afterwards shows its state at the publisher. */
export function SendScanScreen({ navigation, route }: ScreenProps<'SendScan'>): ReactElement | null {
  const { t } = useLocalization();
  const scan = useScan(route.params.scanId);
  const { sender } = useScanLibrary();
  const reportSave = useSaveReporter();
  const [isResending, setIsResending] = useState(false);
  if (!scan) return null;
  const status = getSendStatus(scan);
  return (
    <Page title={t('sending.title')} takesFocus={false}>
      {status === 'unsent' || status === 'changed' || isResending ? (
        <SendConfirmation
          scan={scan}
          onConfirm={() => reportSave(sender.queueScan(scan).then(() => setIsResending(false)))}
          onCancel={navigation.goBack}
        />
      ) : (
        <SendStatus
          scan={scan}
          status={status}
          onResend={() => setIsResending(true)}
          onClose={navigation.goBack}
        />
      )}
    </Page>
  );
}
