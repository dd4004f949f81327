import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { StateMessage } from '@/components/common/StateMessage';
import { useLocalization } from '@/context/LanguageContext';

/** A category or book whose contents the user has all moved or removed. */
export function EmptiedState(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalization();
  return (
    <StateMessage
      icon="eye-off-outline"
      title={t('arrangement.emptiedTitle')}
      message={t('arrangement.emptiedMessage')}
      action={{
        label: t('arrangement.restore'),
        onPress: () => navigation.dispatch(CommonActions.navigate('RestoreArrangement')),
      }}
    />
  );
}
