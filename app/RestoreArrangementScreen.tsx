import type { ReactElement } from 'react';

import { Page } from '@/components/common/Page';
import { StateMessage } from '@/components/common/StateMessage';
import { useSaveReporter } from '@/components/common/useSaveReporter';
import { useArrangement } from '@/context/ArrangementContext';
import { useLocalization } from '@/context/LanguageContext';

import type { ScreenProps } from './routes';

export function RestoreArrangementScreen({ navigation }: ScreenProps<'RestoreArrangement'>): ReactElement {
  const { t } = useLocalization();
  const { edits, restoreArrangement } = useArrangement();
  const reportSave = useSaveReporter();
  return (
    <Page title={t('arrangement.restore')}>
      {edits.length > 0 ? (
        <StateMessage
          icon="arrow-undo-outline"
          title={t('arrangement.restoreQuestion', { count: edits.length })}
          message={t('arrangement.restoreMessage')}
          action={{ label: t('arrangement.restoreButton'), onPress: () => reportSave(restoreArrangement()) }}
          secondaryAction={{ label: t('common.cancel'), onPress: navigation.goBack }}
        />
      ) : (
        <StateMessage
          icon="checkmark-outline"
          title={t('arrangement.originalTitle')}
          message={t('arrangement.originalMessage')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      )}
    </Page>
  );
}
