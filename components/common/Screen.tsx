import { NavigationContext } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/context/ThemeContext';
import { SIZE, SPACING } from '@/theme/layout';

/** The frame of a screen: clear of the status bar, the notch in landscape and the keyboard. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  // Undefined on the launch screen, which is outside the navigator.
  const navigation = use(NavigationContext);
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  // `left` and `right` are physical sides, so both take the larger inset to stay correct when mirrored.
  const insetStyle = { paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) };
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      collapsable={false}
      // The native header is hidden, so VoiceOver's escape gesture has no Back button of the system to press.
      onAccessibilityEscape={() => navigation?.canGoBack() && navigation.goBack()}
      style={[styles.screen, insetStyle]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** A screen's scrolling content, in a centred column that ends above the home indicator. */
export function ScreenBody({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
      <View style={[styles.column, { paddingBottom: insets.bottom + SPACING.xl }]}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1, alignItems: 'center' },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZE.maxColumnWidth,
    gap: SPACING.sm,
    paddingTop: SPACING.xxs,
    paddingHorizontal: SIZE.screenMargin,
  },
}));
