import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useLocalization } from '@/context/LanguageContext';
import { getStepText, type CycleStep, type CycleSteps } from '@/domain/cycles/steps';
import type { Paragraph } from '@/domain/library/types';
import type { RegisterParagraph } from '@/hooks/useParagraphFocus';
import type { RunCommand } from '@/hooks/useReader';
import { SPACING } from '@/theme/layout';

import { ParagraphPrint } from './ParagraphPrint';
import { ParagraphTarget } from './ParagraphTarget';

interface ParagraphViewProps {
  paragraph: Paragraph;
  steps: CycleSteps;
  step: CycleStep;
  runCommand: RunCommand;
  registerParagraph: RegisterParagraph;
  onHeightChange: (paragraphIndex: number, height: number) => void;
}

/** Memoised, with stable props: a layer change alters only the `step` of the paragraph that it concerns. */
export const ParagraphView = memo(function ParagraphView({
  paragraph,
  steps,
  step,
  runCommand,
  registerParagraph,
  onHeightChange,
}: ParagraphViewProps): ReactElement {
  const { localize } = useLocalization();
  const paragraphIndex = paragraph.index;
  const heading = localize(paragraph.headingEn, paragraph.headingHe);
  return (
    <View
      testID={`paragraph-${paragraphIndex}`}
      style={styles.container}
      onLayout={(event) => onHeightChange(paragraphIndex, event.nativeEvent.layout.height)}
    >
      {heading && (
        <AppText role="heading" variant="rowTitle" color="accent" isCentered style={styles.heading}>
          {heading}
        </AppText>
      )}
      <View>
        <ParagraphPrint number={paragraph.number} step={step} steps={steps} />
        <ParagraphTarget
          stepKey={`${step.layerIndex}:${step.commentIndex}`}
          label={getStepText(step)}
          language={step.blocks[0]?.language ?? 'he'}
          onActivate={() => runCommand({ type: 'nextLayer', paragraphIndex })}
          onEscape={step.layerIndex > 0 ? () => runCommand({ type: 'baseLayer', paragraphIndex }) : undefined}
          onMount={(view) => registerParagraph(paragraphIndex, view)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xxs },
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
