import { translateToCells } from '@/domain/braille/translate';

/** The screen reader appends " sel btn" to the selected preset. */
const SUFFIX_CELL_COUNT = 8;

/** Shortens `label` until it fits one line of a display of `cellCount` cells, counted in uncontracted braille. */
export function fitPresetLabel(label: string, cellCount: number): string {
  const cellBudget = cellCount - SUFFIX_CELL_COUNT;
  // A character takes at least one cell, marks aside, so a much longer label need not be translated.
  const characters = Array.from(label).slice(0, 2 * cellBudget);
  while (characters.length > 1 && translateToCells(characters.join(''), 'default').length > cellBudget) {
    characters.pop();
  }
  return characters.join('').trimEnd();
}
