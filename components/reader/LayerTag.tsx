import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useLocalization } from '@/context/LanguageContext';
import { useTheme } from '@/context/ThemeContext';
import type { CycleStep, CycleSteps } from '@/domain/cycles/steps';
import { formatStepName } from '@/i18n/formatters';
import { RADIUS, SIZE, SPACING } from '@/theme/layout';

const DOT_SIZE = 7;

interface LayerTagProps {
  step: CycleStep;
  steps: CycleSteps;
  color: 'commentary' | 'translation' | 'quotedVerses';
}

/** The name of the displayed layer, and one dot for each layer that this paragraph has. */
export function LayerTag({ step, steps, color }: LayerTagProps): ReactElement {
  const { language } = useLocalization();
  const dotColor = useTheme().colors[color];
  const layerIndexes = [...new Set(steps.map(({ layerIndex }) => layerIndex))];
  return (
    <View style={styles.tag}>
      <AppText variant="label" color={color} style={styles.name}>
        {formatStepName(step, language)}
      </AppText>
      <View style={styles.dots}>
        {layerIndexes.map((layerIndex) => (
          <View
            key={layerIndex}
            style={[
              styles.dot,
              { borderColor: dotColor },
              layerIndex === step.layerIndex && { backgroundColor: dotColor },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.xs },
  name: { flexShrink: 1 },
  dots: { maxWidth: '50%', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xxs },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.full, borderWidth: SIZE.border },
});
