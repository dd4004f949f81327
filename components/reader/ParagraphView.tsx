import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useLocalization } from '@/context/LanguageContext';
import { useSettings } from '@/context/SettingsContext';
import { getLayerKey } from '@/domain/cycles/cycle';
import { getStepText, type CycleStep, type CycleSteps } from '@/domain/cycles/steps';
import { stripMarks, stripRichTextMarks, type MarkOptions } from '@/domain/hebrew/marks';
import type { Paragraph } from '@/domain/library/types';
import { useAccessibleLabel } from '@/hooks/useAccessibleLabel';
import { getParagraphNativeId, type RegisterParagraph } from '@/hooks/useParagraphFocus';
import { formatLabelPrefix } from '@/i18n/formatters';
import { SPACING } from '@/theme/layout';

import type { LabelledAction, RunParagraphAction } from './paragraphActions';
import { ParagraphPrint } from './ParagraphPrint';
import { ParagraphTarget } from './ParagraphTarget';

interface ParagraphViewProps {
  paragraph: Paragraph;
  steps: CycleSteps;
  step: CycleStep;
  marks: MarkOptions;
  /** Replaces the label, but not the print. */
  statusText: string | undefined;
  /** Starts the label. */
  cycleLabel: string | undefined;
  isBookmarked: boolean;
  isPortionEnd: boolean;
  isSpoken: boolean;
  customActions: readonly LabelledAction[];
  runAction: RunParagraphAction;
  registerParagraph: RegisterParagraph;
  onHeightChange: (paragraphIndex: number, height: number) => void;
}

/** Memoised, with stable props: a layer change alters only the `step` of the paragraph that it concerns. */
export const ParagraphView = memo(function ParagraphView({
  paragraph,
  steps,
  step: sourceStep,
  marks,
  statusText,
  cycleLabel,
  isBookmarked,
  isPortionEnd,
  isSpoken,
  customActions,
  runAction,
  registerParagraph,
  onHeightChange,
}: ParagraphViewProps): ReactElement {
  const { t, language, localizeValue } = useLocalization();
  const { showLabelPrefix } = useSettings().settings;
  const formatLabel = useAccessibleLabel();
  const paragraphIndex = paragraph.index;
  const step = { ...sourceStep, blocks: sourceStep.blocks.map((block) => stripRichTextMarks(block, marks)) };
  const stepKey = `${getLayerKey(step.layer)}:${step.commentIndex}`;
  const textLanguage = step.blocks[0]?.language ?? language;
  const layerLabel = showLabelPrefix && formatLabelPrefix(step, paragraph.number, textLanguage);
  const text = [cycleLabel && `${cycleLabel}:`, layerLabel, getStepText(step)].filter(Boolean).join(' ');
  const heading = localizeValue(paragraph.headingEn, paragraph.headingHe);
  return (
    <View
      testID={`paragraph-${paragraphIndex}`}
      style={styles.container}
      onLayout={(event) => onHeightChange(paragraphIndex, event.nativeEvent.layout.height)}
    >
      {heading && (
        <AppText
          accessible
          role="heading"
          variant="rowTitle"
          color="accent"
          isCentered
          style={styles.heading}
        >
          {stripMarks(heading, marks)}
        </AppText>
      )}
      <View>
        {/* Replaced for each step, because on iOS an update of a mounted Text would disturb VoiceOver. */}
        <ParagraphPrint
          key={stepKey}
          number={paragraph.number}
          step={step}
          steps={steps}
          isBookmarked={isBookmarked}
          isSpoken={isSpoken}
        />
        <ParagraphTarget
          nativeId={getParagraphNativeId(paragraphIndex)}
          stepKey={statusText ?? cycleLabel ?? stepKey}
          label={formatLabel(statusText ?? text)}
          language={statusText ? language : textLanguage}
          customActions={customActions}
          canEscape={step.layerIndex > 0 || !!statusText}
          onAction={(action) => runAction(action, paragraphIndex)}
          onMount={(view) => registerParagraph(paragraphIndex, view)}
        />
      </View>
      {isPortionEnd && (
        <AppText accessible variant="label" color="accent" isCentered style={styles.heading}>
          {t('daily.portionEnd')}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xxs },
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
