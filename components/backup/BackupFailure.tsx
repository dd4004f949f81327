import type { ReactElement } from 'react';

import { StateMessage } from '@/components/common/StateMessage';
import { MAX_BACKUP_MEGABYTES } from '@/constants/limits';
import { useLocalization } from '@/context/LanguageContext';
import type { Backup, BackupState } from '@/hooks/useBackup';

interface BackupFailureProps {
  failure: Extract<BackupState, { status: 'failed' }>;
  backup: Backup;
}

export function BackupFailure({ failure: { operation, cause }, backup }: BackupFailureProps): ReactElement {
  const { t } = useLocalization();
  const limit = MAX_BACKUP_MEGABYTES;
  const cancelAction = { label: t('common.cancel'), onPress: backup.resetState };
  if (operation !== 'saving') {
    return (
      <StateMessage
        icon="alert-circle-outline"
        title={t(`backup.restoreFailures.${cause}.title`)}
        message={`${t(`backup.restoreFailures.${cause}.message`, { limit })} ${t('backup.unchanged')}`}
        action={{ label: t('backup.chooseFile'), onPress: backup.pickBackup }}
        secondaryAction={cancelAction}
      />
    );
  }
  const saveCause = cause === 'tooLarge' || cause === 'storage' ? cause : 'unverified';
  const retryAction = { label: t('common.retry'), onPress: () => backup.saveBackup(true) };
  const textOnlyAction = { label: t('backup.saveWithoutPictures'), onPress: () => backup.saveBackup(false) };
  const actions = {
    tooLarge: { action: textOnlyAction, secondaryAction: cancelAction },
    // A phone with no room for a second copy of the pictures may have room for the rest.
    storage: { action: retryAction, secondaryAction: textOnlyAction },
    unverified: { action: retryAction, secondaryAction: cancelAction },
  };
  return (
    <StateMessage
      icon="alert-circle-outline"
      title={t(`backup.saveFailures.${saveCause}.title`)}
      message={t(`backup.saveFailures.${saveCause}.message`, { limit })}
      {...actions[saveCause]}
    />
  );
}
