import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useLocalization } from '@/context/LanguageContext';
import { getLayerKey } from '@/domain/cycles/cycle';
import { getStepText, type CycleStep, type CycleSteps } from '@/domain/cycles/steps';
import { stripMarks, stripRichTextMarks, type MarkOptions } from '@/domain/hebrew/marks';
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
  marks: MarkOptions;
  runCommand: RunCommand;
  registerParagraph: RegisterParagraph;
  onHeightChange: (paragraphIndex: number, height: number) => void;
}

/** Memoised, with stable props: a layer change alters only the `step` of the paragraph that it concerns. */
export const ParagraphView = memo(function ParagraphView({
  paragraph,
  steps,
  step: sourceStep,
  marks,
  runCommand,
  registerParagraph,
  onHeightChange,
}: ParagraphViewProps): ReactElement {
  const { localizeValue } = useLocalization();
  const paragraphIndex = paragraph.index;
  const step = { ...sourceStep, blocks: sourceStep.blocks.map((block) => stripRichTextMarks(block, marks)) };
  const stepKey = `${getLayerKey(step.layer)}:${step.commentIndex}`;
  const heading = localizeValue(paragraph.headingEn, paragraph.headingHe);
  return (
    <View
      testID={`paragraph-${paragraphIndex}`}
      style={styles.container}
      onLayout={(event) => onHeightChange(paragraphIndex, event.nativeEvent.layout.height)}
    >
      {heading && (
        <AppText role="heading" variant="rowTitle" color="accent" isCentered style={styles.heading}>
          {stripMarks(heading, marks)}
        </AppText>
      )}
      <View>
        {/* Replaced for each step, because on iOS an update of a mounted Text would disturb VoiceOver. */}
        <ParagraphPrint key={stepKey} number={paragraph.number} step={step} steps={steps} />
        <ParagraphTarget
          stepKey={stepKey}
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
