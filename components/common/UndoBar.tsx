import { type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '@/context/LanguageContext';
import { createStylesHook } from '@/context/ThemeContext';
import { SIZE, SPACING } from '@/theme/layout';

import { Button } from './Button';
import { FocusedMessage } from './FocusedMessage';

/**
 * Offers to undo a deletion. Unlike a toast it does not time out, and it takes the screen reader's cursor
 * from the control that has just disappeared.
 */
export function UndoBar({ message, onUndo }: { message: string; onUndo: () => void }): ReactElement {
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + SPACING.sm }]}>
      <View style={styles.column}>
        <FocusedMessage numberOfLines={2} style={styles.message}>
          {message}
        </FocusedMessage>
        <Button label={t('common.undo')} variant="outlined" icon="arrow-undo-outline" onPress={onUndo} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  bar: {
    alignItems: 'center',
    paddingTop: SPACING.sm,
    borderTopWidth: SIZE.border,
    borderColor: colors.border,
    backgroundColor: colors.tint,
  },
  column: {
    width: '100%',
    maxWidth: SIZE.maxColumnWidth,
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    gap: SPACING.sm,
    paddingHorizontal: SIZE.screenMargin,
  },
  message: { flexGrow: 1, flexShrink: 1 },
}));
