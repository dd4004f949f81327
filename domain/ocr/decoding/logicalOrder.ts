import type { DecodedWord } from './types';

/** Matches the same span in both directions. `tools/ocr/training/alphabet.py` holds the same pattern. */
const LEFT_TO_RIGHT_RUN = /[0-9]*[A-Za-z](?:[A-Za-z0-9 .,;:'/-]*[A-Za-z])?[0-9]*|[0-9]+(?:[.,:/-][0-9]+)*/g;
const LEFT_TO_RIGHT_CHARACTER = /[A-Za-z0-9]/;

/** Reverses the digit and Latin runs, which the model reads from right to left like the rest of the line. */
export function restoreLogicalOrder(words: DecodedWord[]): DecodedWord[] {
  const glyphOrderText = words.map((word) => word.text).join(' ');
  if (!LEFT_TO_RIGHT_CHARACTER.test(glyphOrderText)) return words;

  const orderedWords = [...words];
  const logicalText = glyphOrderText.replace(LEFT_TO_RIGHT_RUN, (run: string, offset: number) => {
    const firstWordIndex = glyphOrderText.slice(0, offset).split(' ').length - 1;
    const runWords = orderedWords.splice(firstWordIndex, run.split(' ').length);
    orderedWords.splice(firstWordIndex, 0, ...runWords.reverse());
    return run.split('').reverse().join('');
  });
  const texts = logicalText.split(' ');
  return orderedWords.map((word, index) => ({ ...word, text: texts[index] ?? word.text }));
}
