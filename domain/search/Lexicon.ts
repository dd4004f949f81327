import { addSpan, alignName, isAcronymOf, type Name, type Span, type Word } from './alignment';
import { appendToList } from './multimap';
import type { QueryWord } from './query';
import { isHebrewSpelling, listSpellings } from './tokens';
import { Vocabulary, type SpellingCosts } from './Vocabulary';

/** What one query word matches, wherever it stands in a query. */
interface WordMatch<Term> {
  costs: SpellingCosts;
  /** The names that are worth aligning with a query that has the word. */
  names: Name<Term>[];
  /** The names whose words the query word joins, shortened or in full. */
  acronymNames: Name<Term>[];
}

const ACRONYM_COST = 5;
const MAX_NAME_COUNT_PER_WORD = 120;
const MAX_ACRONYM_NAME_COUNT = 20;
const MAX_LATIN_ACRONYM_LENGTH = 3;
const MAX_HEBREW_ACRONYM_LENGTH = 6;
const MIN_JOINED_WORD_LENGTH = 2;
const MAX_CACHED_WORD_COUNT = 200;

/** A set of terms, each with any number of names, that finds the terms which parts of a query name. */
export class Lexicon<Term> {
  private readonly vocabulary = new Vocabulary();
  private readonly wordsBySpelling = new Map<string, Word<Term>>();
  /** Keyed by the text between two spaces, so that each distinct one is normalised once. */
  private readonly wordsByText = new Map<string, Word<Term>[]>();
  /** While the user types, only the last word is new. */
  private readonly matchCache = new Map<string, WordMatch<Term>>();

  /** Names are added in order of importance, and all before the first search. */
  addName(term: Term, text: string): void {
    const name: Name<Term> = { term, words: [], text };
    for (const wordText of text.split(' ')) {
      for (const word of this.wordsByText.get(wordText) ?? this.addWordText(wordText)) {
        name.words.push(word);
        word.names.push(name);
      }
    }
  }

  /** Returns, for each term that a part of the query names, the cheapest reading of each such part. */
  findSpans(query: readonly QueryWord[]): Map<Term, Span[]> {
    const matches = query.map((queryWord) => this.matchWord(queryWord));
    const costsByPosition = matches.map((match) => match.costs);
    const positionMasks = new Map<string, number>();
    costsByPosition.forEach((costs, position) =>
      costs.forEach((_, spelling) =>
        positionMasks.set(spelling, (positionMasks.get(spelling) ?? 0) | (1 << position)),
      ),
    );
    const spansByTerm = new Map<Term, Span[]>();
    const alignedNames = new Set<Name<Term>>();
    matches.forEach((match, start) => {
      for (const name of match.acronymNames) {
        addSpan(spansByTerm, name.term, { start, end: start + 1, cost: ACRONYM_COST });
      }
      for (const name of match.names) {
        if (alignedNames.has(name)) continue;
        alignedNames.add(name);
        alignName(spansByTerm, name, query, costsByPosition, positionMasks);
      }
    });
    return spansByTerm;
  }

  private addWordText(text: string): Word<Term>[] {
    const words = listSpellings(text).map((spelling) => {
      const knownWord = this.wordsBySpelling.get(spelling);
      if (knownWord) return knownWord;
      const word: Word<Term> = { spelling, names: [], omissionCost: undefined };
      this.wordsBySpelling.set(spelling, word);
      this.vocabulary.addSpelling(spelling);
      return word;
    });
    this.wordsByText.set(text, words);
    return words;
  }

  private matchWord(queryWord: QueryWord): WordMatch<Term> {
    const { spelling, isPrefix, isAcronym, isLiteral } = queryWord;
    const cacheKey = `${spelling} ${isPrefix} ${isAcronym} ${isLiteral}`;
    const cachedMatch = this.matchCache.get(cacheKey);
    if (cachedMatch) return cachedMatch;

    const costs = this.vocabulary.findSpellings(queryWord);
    const match = {
      costs,
      names: this.listLikeliestNames(costs),
      acronymNames: this.listAcronymNames(queryWord),
    };
    if (this.matchCache.size >= MAX_CACHED_WORD_COUNT) this.matchCache.clear();
    this.matchCache.set(cacheKey, match);
    return match;
  }

  /** Takes the names of the cheapest words first, and a few of each word before many of one. */
  private listLikeliestNames(costs: SpellingCosts): Name<Term>[] {
    const wordsByCost = new Map<number, Word<Term>[]>();
    costs.forEach((cost, spelling) => {
      const word = this.wordsBySpelling.get(spelling);
      if (word) appendToList(wordsByCost, cost, word);
    });
    const names: Name<Term>[] = [];
    for (const cost of [...wordsByCost.keys()].sort((first, second) => first - second)) {
      const words = wordsByCost.get(cost) ?? [];
      const share = Math.max(2, Math.floor((MAX_NAME_COUNT_PER_WORD - names.length) / (words.length + 1)));
      for (const word of words) {
        if (names.length >= MAX_NAME_COUNT_PER_WORD) return names;
        names.push(...word.names.slice(0, share));
        // A name that is this word alone has no rarer word to be found by.
        if (cost === 0) names.push(...word.names.slice(share).filter((name) => name.words.length === 1));
      }
    }
    return names;
  }

  private listAcronymNames({ spelling, isAcronym }: QueryWord): Name<Term>[] {
    if (spelling.length < 2 || (!isAcronym && this.wordsBySpelling.has(spelling))) return [];
    const maxLength = isHebrewSpelling(spelling) ? MAX_HEBREW_ACRONYM_LENGTH : MAX_LATIN_ACRONYM_LENGTH;
    const isShortened = isAcronym || spelling.length <= maxLength;
    const names: Name<Term>[] = [];
    for (const firstSpelling of this.vocabulary.listSpellingsWithInitial(spelling.charAt(0))) {
      if (
        !isShortened &&
        (firstSpelling.length < MIN_JOINED_WORD_LENGTH || !spelling.startsWith(firstSpelling))
      )
        continue;
      const firstWord = this.wordsBySpelling.get(firstSpelling);
      for (const name of firstWord?.names ?? []) {
        if (firstWord && isAcronymOf(spelling, name, firstWord)) names.push(name);
      }
      if (names.length >= MAX_ACRONYM_NAME_COUNT) break;
    }
    return names;
  }
}
