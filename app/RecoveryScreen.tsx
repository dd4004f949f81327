import type { ReactElement } from 'react';

import { Screen, ScreenBody } from '@/components/common/Screen';
import { StateMessage, type StateAction } from '@/components/common/StateMessage';
import { useLocalization } from '@/context/LanguageContext';

interface RecoveryScreenProps {
  action: StateAction;
  secondaryAction?: StateAction;
}

/** Takes the place of a screen, or of the whole app, after a render error. */
export function RecoveryScreen(actions: RecoveryScreenProps): ReactElement {
  const { t } = useLocalization();
  return (
    <Screen>
      <ScreenBody>
        <StateMessage
          icon="alert-circle-outline"
          title={t('recovery.title')}
          message={t('recovery.message')}
          {...actions}
        />
      </ScreenBody>
    </Screen>
  );
}
