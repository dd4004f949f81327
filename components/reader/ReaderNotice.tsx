import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { createStylesHook, useTheme } from '@/context/ThemeContext';
import { useAccessibleLabel } from '@/hooks/useAccessibleLabel';
import { SIZE, SPACING } from '@/theme/layout';

interface ReaderNoticeProps {
  icon: IconName;
  message: string;
  action?: { icon: IconName; label: string; onPress: () => void };
}

/** A status line above the preset bar. Unlike a toast it is not announced, so it never covers the braille line. */
export function ReaderNotice({ icon, message, action }: ReaderNoticeProps): ReactElement {
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const formatLabel = useAccessibleLabel();
  return (
    <View style={styles.bar}>
      <View style={styles.column}>
        {!isLargeText && <Icon name={icon} size={20} />}
        <View accessible role="note" aria-label={formatLabel(message)} style={styles.message}>
          <AppText aria-hidden variant="caption">
            {message}
          </AppText>
        </View>
        {action && <IconButton {...action} />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: SIZE.border,
    borderColor: colors.border,
    backgroundColor: colors.tint,
  },
  column: {
    width: '100%',
    maxWidth: SIZE.maxColumnWidth,
    minHeight: SIZE.minTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SIZE.screenMargin,
    paddingEnd: SPACING.md,
  },
  message: { flex: 1, paddingVertical: SPACING.xs },
}));
