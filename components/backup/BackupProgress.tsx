import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CardBlock } from '@/components/common/CardBlock';
import { FocusedMessage } from '@/components/common/FocusedMessage';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useLocalization } from '@/context/LanguageContext';
import type { BackupOperation } from '@/hooks/useBackup';

interface BackupProgressProps {
  operation: BackupOperation;
  percent: number;
  onCancel: () => void;
}

export function BackupProgress({ operation, percent, onCancel }: BackupProgressProps): ReactElement {
  const { t } = useLocalization();
  return (
    <>
      <Card>
        <CardBlock>
          <ProgressBar
            title={t(`backup.progress.${operation}`)}
            detail={`${percent}%`}
            fraction={percent / 100}
          />
          <FocusedMessage variant="caption" color="mutedText">
            {t(`backup.progressNotes.${operation}`)}
          </FocusedMessage>
        </CardBlock>
      </Card>
      <Button label={t('common.cancel')} variant="outlined" onPress={onCancel} />
    </>
  );
}
