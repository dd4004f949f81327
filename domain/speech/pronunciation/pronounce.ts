import type { Accent } from '../accent';
import type { Phrase, SpeechLanguage } from '../phrases';
import { isPointed, normalizeWord } from '../points';
import { pronounceHebrew } from './hebrew';
import { formatIpa, type Pronunciation } from './phonemes';
import { pointWord } from './unpointed';
import { hasYiddishSpelling, pronounceYiddish } from './yiddish';

function pronounceWord(word: string, language: SpeechLanguage): Pronunciation {
  if (language === 'yi' && hasYiddishSpelling(word)) return pronounceYiddish(word);
  return pronounceHebrew(isPointed(word) ? word : pointWord(word));
}

/** Returns one pronunciation, of at least one syllable, for each word of `phrase`. */
export function pronouncePhrase({ words, language }: Phrase): Pronunciation[] {
  return words.map((word) => pronounceWord(normalizeWord(word), language));
}

/** Returns the words of `phrases` in IPA, separated by spaces. */
export function transcribePhrases(phrases: readonly Phrase[], accent: Accent): string {
  return phrases
    .flatMap(pronouncePhrase)
    .map((word) => formatIpa(word, accent))
    .join(' ');
}
