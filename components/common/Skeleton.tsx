import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { useLocalization } from '@/context/LanguageContext';
import { createStylesHook } from '@/context/ThemeContext';
import { useAccessibleLabel } from '@/hooks/useAccessibleLabel';
import { RADIUS, SIZE, SPACING } from '@/theme/layout';

import { Card } from './Card';

export type SkeletonShape = 'rows' | 'tiles' | 'paragraphs';

const LINE_WIDTHS: DimensionValue[] = ['46%', '62%', '38%', '70%', '54%'];
const TILE_COUNT = 20;

/** The outline of content that is loading. It is static, so it needs no reduced-motion variant. */
export function Skeleton({ shape }: { shape: SkeletonShape }): ReactElement {
  const { t } = useLocalization();
  const styles = useStyles();
  const formatLabel = useAccessibleLabel();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={formatLabel(t('common.loading'))}
      style={styles.container}
    >
      {shape === 'rows' && (
        <Card>
          {LINE_WIDTHS.map((width, index) => (
            <View key={index} style={styles.row}>
              <View style={[styles.line, { width }]} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          ))}
        </Card>
      )}
      {shape === 'tiles' && (
        <>
          <View style={[styles.block, styles.button]} />
          <View style={[styles.line, { width: LINE_WIDTHS[0] }]} />
          <View style={styles.tiles}>
            {Array.from({ length: TILE_COUNT }, (_, index) => (
              <View key={index} style={[styles.block, styles.tile]} />
            ))}
          </View>
        </>
      )}
      {shape === 'paragraphs' &&
        LINE_WIDTHS.map((width, index) => (
          <View key={index} style={styles.paragraph}>
            <View style={styles.line} />
            <View style={styles.line} />
            <View style={[styles.line, { width }]} />
          </View>
        ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, needsOutlines }) => {
  const fill = { backgroundColor: colors.border, opacity: needsOutlines ? 0.3 : 0.7 };
  return {
    container: { gap: SPACING.xl },
    row: { minHeight: SIZE.minRowHeight, justifyContent: 'center', gap: SPACING.xs },
    line: { ...fill, width: '100%', height: 14, borderRadius: RADIUS.full },
    shortLine: { width: '28%', height: 10 },
    block: { ...fill, height: SIZE.minButtonHeight },
    button: { borderRadius: RADIUS.button },
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
    tile: { flexBasis: '17%', flexGrow: 1, borderRadius: RADIUS.field },
    paragraph: { gap: SPACING.lg, paddingVertical: SPACING.xs, alignItems: 'flex-end', direction: 'ltr' },
  };
});
