import { type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '@/context/LanguageContext';
import { createStylesHook, useTheme } from '@/context/ThemeContext';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { SIZE, SPACING } from '@/theme/layout';

import { Button } from './Button';
import { FocusedMessage } from './FocusedMessage';

/** In a narrower column, large text puts the button under the message. */
const MIN_LARGE_TEXT_ROW_WIDTH = 560;

/**
 * Offers to undo a deletion. Unlike a toast it does not time out, and it takes the screen reader's cursor
 * from the control that has just disappeared.
 */
export function UndoBar({ message, onUndo }: { message: string; onUndo: () => void }): ReactElement {
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isStacked = useColumnWidth() < MIN_LARGE_TEXT_ROW_WIDTH && isLargeText;

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + SPACING.sm }]}>
      <View style={[styles.column, isStacked && styles.stackedColumn]}>
        <FocusedMessage numberOfLines={2} style={styles.message}>
          {message}
        </FocusedMessage>
        <Button label={t('common.undo')} variant="outlined" icon="arrow-undo-outline" onPress={onUndo} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SIZE.screenMargin,
  },
  stackedColumn: { flexDirection: 'column', alignItems: 'stretch' },
  message: { flexGrow: 1, flexShrink: 1 },
}));
