import { isWordForm } from './prefixes';
import type { Phrase, WordQuery } from './query';
import type { Word } from './words';

type Readings = readonly (readonly Word[])[];

/** Returns the words of each occurrence of `phrase` in any of `readings`. */
export function findOccurrences(readings: Readings, phrase: Phrase): Word[][] {
  const occurrences: Word[][] = [];
  for (const words of readings) {
    for (let startIndex = 0; startIndex + phrase.length <= words.length; startIndex += 1) {
      if (
        phrase.every((queryWord, offset) => isWordForm(words[startIndex + offset]?.text ?? '', queryWord))
      ) {
        occurrences.push(words.slice(startIndex, startIndex + phrase.length));
      }
    }
  }
  return occurrences;
}

export function matchesQuery(readings: Readings, query: WordQuery): boolean {
  return query.every((phrase) => findOccurrences(readings, phrase).length > 0);
}
