import type { ReactElement } from 'react';

import { BackupFailure } from '@/components/backup/BackupFailure';
import { BackupProgress } from '@/components/backup/BackupProgress';
import { RestoreQuestion } from '@/components/backup/RestoreQuestion';
import { AppText } from '@/components/common/AppText';
import { ButtonBar } from '@/components/common/ButtonBar';
import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { InfoRow } from '@/components/common/InfoRow';
import { Note } from '@/components/common/Note';
import { Page } from '@/components/common/Page';
import { Row } from '@/components/common/Row';
import { StateMessage } from '@/components/common/StateMessage';
import { useDownloadFormatter } from '@/components/downloads/useDownloadFormatter';
import { useLocalization } from '@/context/LanguageContext';
import { useBackup } from '@/hooks/useBackup';

import type { ScreenProps } from './routes';

const CONTENT_KEYS = ['scans', 'reading', 'preferences'] as const;

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const { t } = useLocalization();
  const { formatSize } = useDownloadFormatter();
  const backup = useBackup();
  const { state, resetState } = backup;
  const answerBar = (
    <ButtonBar
      buttons={[
        { label: t('common.cancel'), variant: 'outlined', onPress: resetState },
        { label: t('backup.confirm'), onPress: backup.confirmRestore },
      ]}
    />
  );
  return (
    <Page
      title={t('backup.title')}
      takesFocusOnMount={state.status === 'idle' && !state.isInitial}
      bottom={state.status === 'confirming' && answerBar}
    >
      {state.status === 'idle' && (
        <>
          <AppText color="mutedText">{t('backup.introduction')}</AppText>
          <Card>
            <Row
              icon="share-outline"
              title={t('backup.save')}
              description={t('backup.saveDescription')}
              onPress={() => backup.saveBackup(true)}
            />
            <Row
              icon="folder-open-outline"
              title={t('backup.restore')}
              description={t('backup.restoreDescription')}
              onPress={backup.pickBackup}
            />
          </Card>
          <Group title={t('backup.contentsTitle')}>
            <Card>
              {CONTENT_KEYS.map((key) => (
                <InfoRow
                  key={key}
                  title={t(`backup.contents.${key}.title`)}
                  description={t(`backup.contents.${key}.description`)}
                />
              ))}
            </Card>
            <Note>{t('backup.contentsNote')}</Note>
          </Group>
        </>
      )}
      {state.status === 'running' && (
        <BackupProgress operation={state.operation} percent={state.percent} onCancel={resetState} />
      )}
      {state.status === 'shared' && (
        <StateMessage
          icon="checkmark-outline"
          title={t('backup.shared.title')}
          message={t('backup.shared.message', { size: formatSize(state.byteCount) })}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
          secondaryAction={{
            label: t('backup.shared.again'),
            onPress: () => backup.saveBackup(state.hasPageFiles),
          }}
        />
      )}
      {state.status === 'confirming' && (
        <RestoreQuestion backup={state.backup} phoneCounts={state.phoneCounts} />
      )}
      {state.status === 'failed' && <BackupFailure failure={state} backup={backup} />}
    </Page>
  );
}
