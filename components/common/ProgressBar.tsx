import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/context/ThemeContext';
import { useAccessibleLabel } from '@/hooks/useAccessibleLabel';
import { RADIUS, SIZE, SPACING } from '@/theme/layout';

import { AppText } from './AppText';

/** The label changes only in steps of this size, so that progress does not flood the braille line. */
const LABEL_STEP_PERCENT = 10;

interface ProgressBarProps {
  title: string;
  detail: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ title, detail, fraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const formatLabel = useAccessibleLabel();
  const labelPercent = Math.floor((fraction * 100) / LABEL_STEP_PERCENT) * LABEL_STEP_PERCENT;
  return (
    <View accessible role="progressbar" aria-label={formatLabel(`${labelPercent}%, ${title}`)}>
      <View aria-hidden style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="caption" color="mutedText">
            {detail}
          </AppText>
        </View>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, needsOutlines }) => ({
  content: { gap: SPACING.sm },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  track: {
    height: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.full,
    borderWidth: needsOutlines ? SIZE.border : 0,
    borderColor: colors.border,
    backgroundColor: needsOutlines ? colors.surface : colors.border,
  },
  fill: { height: '100%', backgroundColor: colors.accent },
}));
