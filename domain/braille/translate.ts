import { CHARTS, type ChartName } from './charts';
import { createHebrewWordTranslator, type HebrewWordTranslator } from './hebrewWord';
import { CAPITAL_TERMINATOR } from './indicators';
import { tokenizeWord, type Token } from './tokens';
import { translateTokens } from './word';

const MIN_PASSAGE_WORD_COUNT = 3;
const MAX_CACHED_WORD_COUNT = 50_000;

/** The blank cell and white space other than U+0020. `\s` would also match the byte order mark. */
const OTHER_SPACE_PATTERN = /[\t-\r\u00A0\u1680\u2000-\u200A\u2028\u2029\u202F\u205F\u2800\u3000]/g;

interface TranslatedWord {
  /** The cells of the word outside a passage of capitals. */
  cells: string;
  /** `none` is a word without letters, which neither extends nor ends a passage. */
  letterCase: 'capitals' | 'other' | 'none';
}

const hebrewWordTranslators: Partial<Record<ChartName, HebrewWordTranslator>> = {};

/** There is one for each chart, so that short labels share its cache. */
function getHebrewWordTranslator(chartName: ChartName): HebrewWordTranslator {
  return (hebrewWordTranslators[chartName] ??= createHebrewWordTranslator(CHARTS[chartName]));
}

function getLetterCase(tokens: readonly Token[]): TranslatedWord['letterCase'] {
  let letterCase: TranslatedWord['letterCase'] = 'none';
  for (const { kind, text } of tokens) {
    if (kind === 'hebrew' || (kind === 'latin' && text !== text.toUpperCase())) return 'other';
    if (kind === 'latin' && text !== text.toLowerCase()) letterCase = 'capitals';
  }
  return letterCase;
}

function translateWord(word: string, translateHebrewWord: HebrewWordTranslator): TranslatedWord {
  // A word that is all Hebrew needs no tokens, which cost more than its translation.
  const hebrewCells = translateHebrewWord(word);
  if (hebrewCells) return { cells: hebrewCells, letterCase: 'other' };
  const tokens = tokenizeWord(word);
  return {
    cells: translateTokens(tokens, translateHebrewWord, 'outside'),
    letterCase: getLetterCase(tokens),
  };
}

/** Rewrites `wordCells` from the first to the last of `capitalIndexes`, if there are enough for a passage. */
function markCapitalPassage(
  wordCells: string[],
  words: readonly string[],
  capitalIndexes: readonly number[],
  translateHebrewWord: HebrewWordTranslator,
): void {
  if (capitalIndexes.length < MIN_PASSAGE_WORD_COUNT) return;
  capitalIndexes.forEach((wordIndex, index) => {
    const cells = translateTokens(
      tokenizeWord(words[wordIndex] ?? ''),
      translateHebrewWord,
      index === 0 ? 'first' : 'inside',
    );
    wordCells[wordIndex] = index === capitalIndexes.length - 1 ? cells + CAPITAL_TERMINATOR : cells;
  });
}

/** Returns a function like `translateToCells` that caches the cells of each word, for use on many texts. */
export function createTranslator(chartName: ChartName | 'ueb'): (text: string) => string {
  const translateHebrewWord = getHebrewWordTranslator(chartName === 'ueb' ? 'default' : chartName);
  const wordCache = new Map<string, TranslatedWord>();

  function translateAndCacheWord(word: string): TranslatedWord {
    const translated = translateWord(word, translateHebrewWord);
    if (wordCache.size >= MAX_CACHED_WORD_COUNT) wordCache.clear();
    wordCache.set(word, translated);
    return translated;
  }

  return (text) => {
    const words = text.replace(OTHER_SPACE_PATTERN, ' ').split(' ');
    const wordCells: string[] = [];
    let capitalIndexes: number[] = [];
    for (const word of words) {
      const { cells, letterCase } = wordCache.get(word) ?? translateAndCacheWord(word);
      if (letterCase === 'capitals') {
        capitalIndexes.push(wordCells.length);
      } else if (letterCase === 'other' && capitalIndexes.length > 0) {
        markCapitalPassage(wordCells, words, capitalIndexes, translateHebrewWord);
        capitalIndexes = [];
      }
      wordCells.push(cells);
    }
    markCapitalPassage(wordCells, words, capitalIndexes, translateHebrewWord);
    return wordCells.join(' ');
  };
}

/**
 * Translates `text` to six-dot Unicode cells, with U+0020 for each white space character. Hebrew follows the
 * chart, or the default chart under `ueb`; all else follows UEB grade 1. Apply `stripMarks` to `text` first.
 */
export function translateToCells(text: string, chartName: ChartName | 'ueb'): string {
  return createTranslator(chartName)(text);
}
