import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FocusedMessage } from '@/components/common/FocusedMessage';
import { Group } from '@/components/common/Group';
import { Icon, type IconName } from '@/components/common/Icon';
import { InfoRow } from '@/components/common/InfoRow';
import { Note } from '@/components/common/Note';
import { ResourceView } from '@/components/common/ResourceView';
import { useLocalization } from '@/context/LanguageContext';
import { useTheme } from '@/context/ThemeContext';
import { getSendStatus, type Scan } from '@/domain/scans/scan';
import { usePageSummaries } from '@/hooks/useScanPages';
import { isSentPage } from '@/services/scans/uploadBody';

interface SendConfirmationProps {
  scan: Scan;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Lists everything that the upload holds. It must change whenever `writeUploadBody` does. */
export function SendConfirmation({ scan, onConfirm, onCancel }: SendConfirmationProps): ReactElement {
  const { t } = useLocalization();
  const { isLargeText } = useTheme();
  const renderIcon = (name: IconName): ReactNode => !isLargeText && <Icon name={name} />;
  return (
    <ResourceView resource={usePageSummaries(scan.id)} skeleton="rows">
      {(pages) => (
        <>
          <FocusedMessage role="heading" variant="heading">
            {t('sending.question', { title: scan.title })}
          </FocusedMessage>
          {getSendStatus(scan) === 'changed' && (
            <AppText variant="strong">{t('sending.details.changed')}</AppText>
          )}
          <AppText color="mutedText">{t('sending.purpose')}</AppText>
          <Group title={t('sending.leaves')}>
            <Card>
              <InfoRow
                title={t('sending.text')}
                description={t('sending.textDescription')}
                accessory={renderIcon('document-text-outline')}
              />
              <InfoRow
                title={t('sending.pictures', { count: pages.filter(isSentPage).length })}
                description={t('sending.picturesDescription')}
                accessory={renderIcon('images-outline')}
              />
              <InfoRow
                title={t('sending.number')}
                description={t('sending.numberDescription')}
                accessory={renderIcon('ticket-outline')}
              />
            </Card>
            <Note>{t('sending.stays')}</Note>
          </Group>
          <Button label={t('sending.send')} icon="paper-plane-outline" onPress={onConfirm} />
          <Button label={t('common.cancel')} variant="outlined" onPress={onCancel} />
        </>
      )}
    </ResourceView>
  );
}
