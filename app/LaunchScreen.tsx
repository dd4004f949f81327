import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrailleLogo } from '@/components/common/BrailleLogo';
import { Screen, ScreenBody } from '@/components/common/Screen';
import { StateMessage } from '@/components/common/StateMessage';
import { useLocalization } from '@/context/LanguageContext';

/** Native views have no heading levels, and ignore `aria-level`. */
const HEADING_PROPS = { role: 'heading', 'aria-level': 1 } as const;

/** Continues the splash in the user's theme while the database opens, or explains why it did not. */
export function LaunchScreen({
  hasFailed,
  onRetry,
}: {
  hasFailed: boolean;
  onRetry: () => void;
}): ReactElement {
  const { t } = useLocalization();
  if (!hasFailed) {
    return (
      <View role="main" style={styles.splash}>
        <View accessible {...HEADING_PROPS} aria-label={`${t('common.appName')}, ${t('common.loading')}`}>
          <BrailleLogo />
        </View>
      </View>
    );
  }
  return (
    <Screen>
      <ScreenBody>
        <StateMessage
          icon="alert-circle-outline"
          title={t('errors.launch.title')}
          message={t('errors.launch.message')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, justifyContent: 'center' },
});
