import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { useLocalization } from '@/context/LanguageContext';
import { useServices } from '@/context/ServicesContext';
import { writeLaunchSnapshot } from '@/services/storage/launchSnapshot';

import { RecoveryScreen } from './RecoveryScreen';
import type { RouteParams, ScreenProps } from './routes';

/** Confines a render error to one screen, so that the others, and a backup, stay within reach. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  const { t } = useLocalization();
  const { keyValueStore } = useServices();
  const navigation = useNavigation<ScreenProps<keyof RouteParams>['navigation']>();
  const { name } = useRoute();
  const exitAction =
    name === 'Library'
      ? { label: t('settings.title'), onPress: () => navigation.navigate('Settings') }
      : { label: t('recovery.openLibrary'), onPress: () => navigation.popTo('Library') };

  function handleError(): void {
    // The next launch must not reopen the screen that has failed.
    if (name === 'Reader') void writeLaunchSnapshot(keyValueStore, 'isReaderOpen', false);
  }

  return (
    <ErrorBoundary
      onError={handleError}
      renderFallback={(retry) => (
        <RecoveryScreen action={exitAction} secondaryAction={{ label: t('common.retry'), onPress: retry }} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
