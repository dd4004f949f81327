import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/context/ThemeContext';
import { SIZE, SPACING } from '@/theme/layout';

import { Button } from './Button';

/** A screen's main buttons, side by side and pinned under its scrolling body. */
export function ButtonBar({ buttons }: { buttons: ComponentProps<typeof Button>[] }): ReactElement {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + SPACING.sm }]}>
      <View style={styles.row}>
        {buttons.map((button) => (
          <Button key={button.label} {...button} style={styles.button} />
        ))}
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
    backgroundColor: colors.surface,
  },
  row: {
    width: '100%',
    maxWidth: SIZE.maxColumnWidth,
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
}));
