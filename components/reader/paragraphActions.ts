import { use, useMemo } from 'react';

import { BrailleOutputContext } from '@/context/BrailleOutputContext';
import { useLocalization } from '@/context/LanguageContext';
import { formatBrailleLabel } from '@/domain/braille/label';

/** The custom actions of every paragraph. They never vary, so that their order can be learned by touch. */
export const PARAGRAPH_ACTIONS = [
  'nextCycle',
  'previousCycle',
  'previousLayer',
  'baseLayer',
  'whereAmI',
  'goToParagraph',
  'bookmark',
  'nextSection',
  'previousSection',
  'readAloud',
  'stopSpeech',
] as const;

export type ParagraphAction = (typeof PARAGRAPH_ACTIONS)[number];

/** `nextLayer` is the screen reader's activate command, and a tap. */
export type RunParagraphAction = (action: ParagraphAction | 'nextLayer', paragraphIndex: number) => void;

export interface LabelledAction {
  name: ParagraphAction;
  label: string;
}

/** Builds the list once for all the paragraphs of a section. */
export function useLabelledActions(): LabelledAction[] {
  const { t } = useLocalization();
  const brailleOutput = use(BrailleOutputContext);
  return useMemo(
    () =>
      PARAGRAPH_ACTIONS.map((name) => ({
        name,
        label: formatBrailleLabel(t(`reader.actions.${name}`), brailleOutput),
      })),
    [t, brailleOutput],
  );
}
