import type { ReactElement } from 'react';

import { Screen, ScreenBody } from '@/components/common/Screen';
import { StateMessage } from '@/components/common/StateMessage';
import { useLocalization } from '@/context/LanguageContext';

import type { ScreenProps } from './routes';

/** The first screen after a restore, in the restored language and theme. */
export function RestoredScreen({ navigation }: ScreenProps<'Restored'>): ReactElement {
  const { t } = useLocalization();
  return (
    <Screen>
      <ScreenBody>
        <StateMessage
          icon="checkmark-outline"
          title={t('backup.restored.title')}
          message={t('backup.restored.message')}
          action={{ label: t('recovery.openLibrary'), onPress: navigation.goBack }}
        />
      </ScreenBody>
    </Screen>
  );
}
