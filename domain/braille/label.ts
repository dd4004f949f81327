import { containsHebrew } from '@/domain/text/runs';

import { convertToLabelAscii } from './cells';
import type { ChartName } from './charts';
import { replaceHebrewRanges } from './scripts';
import { translateToCells } from './translate';

export const HEBREW_OUTPUT_MODES = ['text', 'cells', 'ascii'] as const;

interface BrailleLabelOptions {
  mode: (typeof HEBREW_OUTPUT_MODES)[number];
  chartName: ChartName;
}

/** Returns the accessible label for `text`. English stays text, for the screen reader's own braille table. */
export function formatBrailleLabel(text: string, { mode, chartName }: BrailleLabelOptions): string {
  if (mode === 'text' || !containsHebrew(text)) return text;
  return replaceHebrewRanges(text, (range) => {
    const cells = translateToCells(range, chartName);
    return mode === 'cells' ? cells : convertToLabelAscii(cells);
  });
}
