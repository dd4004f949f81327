import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { createStylesHook } from '@/context/ThemeContext';
import { useAccessibleLabel } from '@/hooks/useAccessibleLabel';
import { SIZE, SPACING } from '@/theme/layout';

interface ReaderNoticeProps {
  icon: IconName;
  message: string;
  action?: { icon: IconName; label: string; onPress: () => void };
}

/** A status line above the preset bar. Unlike a toast it is not announced, so it never covers the braille line. */
export function ReaderNotice({ icon, message, action }: ReaderNoticeProps): ReactElement {
  const styles = useStyles();
  const formatLabel = useAccessibleLabel();
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={20} />
      <View accessible role="note" aria-label={formatLabel(message)} style={styles.message}>
        <AppText aria-hidden variant="caption">
          {message}
        </AppText>
      </View>
      {action && <IconButton {...action} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  notice: {
    minHeight: SIZE.minTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SIZE.screenMargin,
    paddingEnd: SPACING.xs,
    borderTopWidth: SIZE.border,
    borderColor: colors.border,
    backgroundColor: colors.tint,
  },
  message: { flex: 1, paddingVertical: SPACING.xs },
}));
