import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { createStylesHook } from '@/context/ThemeContext';
import { RADIUS, SIZE, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';

const VISIBILITY_MS = 8000;

/** Reports a failure outside the Reader, on screen and to the screen reader. */
export function showErrorToast(message: string, accessibleMessage: string): void {
  Toast.show({ type: 'error', text1: message });
  AccessibilityInfo.announceForAccessibility(accessibleMessage);
}

export function hideToast(): void {
  Toast.hide();
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <Toast
      type="error"
      position="bottom"
      bottomOffset={insets.bottom + SPACING.md}
      visibilityTime={VISIBILITY_MS}
      config={{
        error: ({ text1, isVisible }) =>
          isVisible &&
          text1 && (
            <View role="alert" style={styles.toast}>
              <Icon name="alert-circle-outline" />
              <AppText style={styles.message}>{text1}</AppText>
            </View>
          ),
      }}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    width: '90%',
    maxWidth: SIZE.maxColumnWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: SIZE.emphasizedBorder,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  message: { flex: 1 },
}));
