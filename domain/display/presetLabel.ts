import { translateToCells } from '@/domain/braille/translate';

/** Matches the slot and the whole words of the name, if an incomplete word follows them. */
const WHOLE_WORDS_PATTERN = /^\S+ .*\S(?= \S*$)/;

/**
 * Shortens `label`, a slot and a name, until it fits one line of a display of `cellCount` cells, counted in
 * uncontracted braille. Only the name's first word is ever split. The role that the screen reader appends may overflow.
 */
export function fitPresetLabel(label: string, cellCount: number): string {
  // A character takes at least one cell, marks aside, so a much longer label need not be translated.
  const characters = Array.from(label).slice(0, 2 * cellCount);
  while (characters.length > 1 && translateToCells(characters.join(''), 'default').length > cellCount) {
    characters.pop();
  }
  const fittedLabel = characters.join('');
  const endsWithWholeWord = fittedLabel === label || label[fittedLabel.length] === ' ';
  return (
    endsWithWholeWord ? fittedLabel : (WHOLE_WORDS_PATTERN.exec(fittedLabel)?.[0] ?? fittedLabel)
  ).trimEnd();
}
