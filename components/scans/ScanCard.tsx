import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { useLocalization } from '@/context/LanguageContext';
import { getSendStatus, type Scan } from '@/domain/scans/scan';

import { SEND_STATUS_ICONS } from './icons';

interface ScanCardProps {
  scan: Scan;
  onOpen: (screenName: 'ScanReview' | 'AddScan' | 'SendScan') => void;
}

/** What only a scan offers, with its state at the publisher. */
export function ScanCard({ scan, onOpen }: ScanCardProps): ReactElement {
  const { t } = useLocalization();
  const status = getSendStatus(scan);
  const isSendable = status === 'unsent' || status === 'changed';
  return (
    <Card>
      <Row
        icon="create-outline"
        title={t('scans.edit')}
        description={t('scans.editDescription')}
        onPress={() => onOpen('ScanReview')}
      />
      <Row icon="add-circle-outline" title={t('scans.addPages')} onPress={() => onOpen('AddScan')} />
      <Row
        icon={SEND_STATUS_ICONS[status]}
        title={t(isSendable ? 'sending.title' : `sending.statuses.${status}`)}
        description={t(isSendable ? `sending.statuses.${status}` : `sending.summaries.${status}`)}
        onPress={() => onOpen('SendScan')}
      />
    </Card>
  );
}
