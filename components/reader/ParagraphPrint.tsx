import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { DirectionView } from '@/components/common/DirectionView';
import { Icon } from '@/components/common/Icon';
import { useSettings } from '@/context/SettingsContext';
import { createStylesHook, useTheme } from '@/context/ThemeContext';
import type { CycleStep, CycleSteps } from '@/domain/cycles/steps';
import { formatHebrewNumeral } from '@/domain/hebrew/numerals';
import { getDirection } from '@/domain/language';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { RADIUS, SIZE, SPACING } from '@/theme/layout';

import { LayerTag } from './LayerTag';
import { ReadingText } from './ReadingText';

const GUTTER_WIDTH = 32;
const LAYER_BAR_WIDTH = 4;
/** From this combined text size on, the number moves above the text, which then takes the full width. */
const MIN_SCALE_WITHOUT_GUTTER = 1.75;

interface ParagraphPrintProps {
  number: number;
  step: CycleStep;
  steps: CycleSteps;
  isBookmarked: boolean;
  isSpoken: boolean;
}

/** What a sighted reader sees of a paragraph. It is hidden from screen readers, which get a label instead. */
export function ParagraphPrint({
  number,
  step,
  steps,
  isBookmarked,
  isSpoken,
}: ParagraphPrintProps): ReactElement {
  const theme = useTheme();
  const { heScale, laScale } = useSettings().settings;
  const styles = useStyles();
  const columnWidth = useColumnWidth();
  const language = step.blocks[0]?.language ?? 'he';
  const { kind } = step.layer;
  const hasGutter =
    !theme.isLargeText && theme.fontScale * Math.max(heScale, laScale) < MIN_SCALE_WITHOUT_GUTTER;
  const lineWidth = columnWidth - 2 * SIZE.screenMargin - (hasGutter ? GUTTER_WIDTH : 0);
  const layerTag = kind !== 'base' && (
    <DirectionView direction={theme.direction} style={!hasGutter && styles.remainingWidth}>
      <LayerTag step={step} steps={steps} color={kind} />
    </DirectionView>
  );

  return (
    <DirectionView
      aria-hidden
      direction={getDirection(language)}
      style={[
        styles.paragraph,
        hasGutter && styles.withGutter,
        kind !== 'base' && [styles.layerCard, { borderStartColor: theme.colors[kind] }],
      ]}
    >
      {isSpoken && <View testID="spokenHighlight" style={styles.highlight} />}
      <View
        style={
          hasGutter ? [styles.gutter, kind === 'base' && styles[`${language}BaseGutter`]] : styles.topLine
        }
      >
        <AppText variant="caption" color="mutedText" style={{ writingDirection: getDirection(language) }}>
          {language === 'he' ? formatHebrewNumeral(number) : String(number)}
        </AppText>
        {isBookmarked && <Icon name="bookmark" size={14} />}
        {!hasGutter && layerTag}
      </View>
      <View style={[styles.blocks, hasGutter && styles.remainingWidth]}>
        {hasGutter && layerTag}
        {step.blocks.map((block, index) => (
          <ReadingText
            key={index}
            richText={block}
            variant={kind === 'commentary' ? 'commentary' : 'text'}
            lineWidth={lineWidth}
          />
        ))}
      </View>
    </DirectionView>
  );
}

const useStyles = createStylesHook(({ colors, needsOutlines }) => ({
  // Out of the flow, so that the text does not move when it is spoken.
  highlight: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.field,
    borderWidth: needsOutlines ? SIZE.emphasizedBorder : 0,
    borderColor: colors.accent,
    backgroundColor: colors.tint,
  },
  paragraph: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xxs },
  withGutter: { flexDirection: 'row' },
  // The padding makes up for the border, so that the text stays in line with the base paragraphs.
  layerCard: {
    paddingStart: SPACING.sm - LAYER_BAR_WIDTH,
    paddingEnd: SPACING.sm - SIZE.border,
    paddingVertical: SPACING.sm,
    borderWidth: SIZE.border,
    borderStartWidth: LAYER_BAR_WIDTH,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  topLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  gutter: { alignItems: 'flex-start', minWidth: GUTTER_WIDTH, paddingEnd: SPACING.xxs },
  heBaseGutter: { paddingTop: SPACING.sm },
  enBaseGutter: { paddingTop: SPACING.xxs },
  blocks: { gap: SPACING.xs },
  remainingWidth: { flex: 1 },
}));
