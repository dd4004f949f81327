import type { Section, TextSpan } from '@/domain/library/types';
import { needsVowels } from '@/domain/speech/vowelCoverage';

import type { Passage } from './passages';

const MARK_PATTERN = /[\u0591-\u05C7]/g;

export interface HebrewText {
  text: string;
  spans: readonly TextSpan[];
}

/**
 * Vowelising only adds marks, so a source text and its result have the same key. A result is looked up by
 * this key and not by its reference, so that it is never used once the source has changed.
 */
function getTextKey({ text }: HebrewText): string {
  return text.replace(MARK_PATTERN, '');
}

function listHebrewTexts({ paragraphs, commentaries, quotedVerses }: Section): HebrewText[] {
  return [...paragraphs, ...commentaries.flatMap(({ comments }) => comments), ...quotedVerses].flatMap(
    ({ textHe, spansHe }) => (textHe ? [{ text: textHe, spans: spansHe }] : []),
  );
}

function listUnvowelledKeys(section: Section): string[] {
  return listHebrewTexts(section)
    .filter(({ text }) => needsVowels(text))
    .map(getTextKey);
}

/** True if every text of `section` has vowels of its own or is among `vowelledTexts`. */
export function isSectionVowelled(section: Section, vowelledTexts: readonly HebrewText[]): boolean {
  const keys = new Set(vowelledTexts.map(getTextKey));
  return listUnvowelledKeys(section).every((key) => keys.has(key));
}

/** Adds to `storedTexts` the texts of `result` that `source` has without vowels. */
export function mergeVowelledTexts(
  storedTexts: readonly HebrewText[],
  source: Section,
  result: Section,
): HebrewText[] {
  const sourceKeys = new Set(listUnvowelledKeys(source));
  const addedTexts = listHebrewTexts(result).filter((text) => sourceKeys.has(getTextKey(text)));
  return [...new Map([...storedTexts, ...addedTexts].map((text) => [getTextKey(text), text])).values()];
}

export interface VowelledPassages {
  /** The passages that can be spoken, in order. */
  passages: Passage[];
  unvowelledPassages: Passage[];
}

export function applyVowels(
  sourcePassages: readonly Passage[],
  vowelledTexts: readonly HebrewText[],
): VowelledPassages {
  const textsByKey = new Map(vowelledTexts.map((text) => [getTextKey(text), text]));
  const result: VowelledPassages = { passages: [], unvowelledPassages: [] };
  for (const passage of sourcePassages) {
    if (passage.text.language !== 'he' || !needsVowels(passage.text.text)) {
      result.passages.push(passage);
      continue;
    }
    const vowelledText = textsByKey.get(getTextKey(passage.text));
    if (vowelledText) result.passages.push({ ...passage, text: { language: 'he', ...vowelledText } });
    else result.unvowelledPassages.push(passage);
  }
  return result;
}
