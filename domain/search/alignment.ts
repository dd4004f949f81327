import { getFillerKind } from './fillers';
import { appendToList } from './multimap';
import { parseSimpleNumber } from './numbers';
import type { QueryWord } from './query';
import type { SpellingCosts } from './Vocabulary';

/** The query words from `start` up to but not including `end` name a term, at `cost`. */
export interface Span {
  start: number;
  end: number;
  cost: number;
}

export interface Word<Term> {
  spelling: string;
  names: Name<Term>[];
  /** Computed on first use, which keeps it out of the time to build the index. */
  omissionCost: number | undefined;
}

export interface Name<Term> {
  term: Term;
  words: Word<Term>[];
  text: string;
}

const OMITTED_WORD_COST = 6;
const OMITTED_FILLER_COST = 0.5;
/** People shorten a name from its end more often than from its start. */
const OMITTED_START_COST = 1;
/** `ב"ר` is the Midrash, although `בר'` is Genesis. */
const UNMARKED_ACRONYM_COST = 3;
/** An abbreviation, in a name or in the query, is short enough to sound like many words. */
const INEXACT_ABBREVIATION_COST = 5;
const MAX_SPAN_COST = 26;
const ACRONYM_MARK_PATTERN = /["״”]/;
const ABBREVIATION_PATTERN = /^\S*(?:["״”].|[.'׳])$/;

function getOmissionCost<Term>(word: Word<Term>): number {
  word.omissionCost ??= getFillerKind(word.spelling) ? OMITTED_FILLER_COST : OMITTED_WORD_COST;
  return word.omissionCost;
}

function joinsPrefixes<Term>(spelling: string, words: readonly Word<Term>[], index: number): boolean {
  const word = words[index]?.spelling;
  if (word === undefined) return spelling === '';
  for (let length = 1; length <= spelling.length && spelling[length - 1] === word[length - 1]; length += 1) {
    if (joinsPrefixes(spelling.slice(length), words, index + 1)) return true;
  }
  return false;
}

/**
 * Whether `spelling` joins a prefix of each word of `name` from `firstWord` on: `ערו` and `הש`, or `lech` and
 * `lecha`. Only a filler can precede `firstWord`.
 */
export function isAcronymOf<Term>(spelling: string, { words }: Name<Term>, firstWord: Word<Term>): boolean {
  const start = words[0] === firstWord ? 0 : 1;
  const wordCount = words.length - start;
  if (wordCount < 2 || wordCount > spelling.length || words[start] !== firstWord) return false;
  const isStartOmissible = words[0] && getOmissionCost(words[0]) === OMITTED_FILLER_COST;
  return (start === 0 || isStartOmissible === true) && joinsPrefixes(spelling, words, start);
}

/** Adds `span` to those of `term`, or lowers the cost of the one over the same words. */
export function addSpan<Term>(spansByTerm: Map<Term, Span[]>, term: Term, span: Span): void {
  const equalSpan = spansByTerm.get(term)?.find(({ start, end }) => start === span.start && end === span.end);
  if (equalSpan) equalSpan.cost = Math.min(equalSpan.cost, span.cost);
  else appendToList(spansByTerm, term, span);
}

function getAbbreviationCost({ isAcronym }: QueryWord, nameText: string, isExact: boolean): number {
  if (!isExact) return isAcronym || ABBREVIATION_PATTERN.test(nameText) ? INEXACT_ABBREVIATION_COST : 0;
  return isAcronym && !ACRONYM_MARK_PATTERN.test(nameText) ? UNMARKED_ACRONYM_COST : 0;
}

/**
 * Adds a span for each run of query words that occurs, in order, among the words of `name`. `positionMasks` has, for
 * each spelling, one bit for each position whose query word can stand for it.
 */
export function alignName<Term>(
  spansByTerm: Map<Term, Span[]>,
  { term, words, text }: Name<Term>,
  query: readonly QueryWord[],
  costsByPosition: readonly SpellingCosts[],
  positionMasks: ReadonlyMap<string, number>,
): void {
  let totalOmissionCost = 0;
  let startMask = 0;
  for (const word of words) {
    totalOmissionCost += getOmissionCost(word);
    startMask |= positionMasks.get(word.spelling) ?? 0;
  }

  for (let start = 0; start < query.length; start += 1) {
    if ((startMask & (1 << start)) === 0) continue;
    let cost = totalOmissionCost;
    let nextWordIndex = 0;
    let isDistinctive = false;
    for (let position = start; nextWordIndex < words.length; position += 1) {
      const queryWord = query[position];
      const costs = costsByPosition[position];
      if (!queryWord || !costs) break;
      let wordIndex = nextWordIndex;
      while (wordIndex < words.length && !costs.has(words[wordIndex]?.spelling ?? '')) wordIndex += 1;
      const word = words[wordIndex];
      if (!word) {
        if (position === start || queryWord.skipCost === Infinity) break;
        cost += queryWord.skipCost;
        continue;
      }
      const omissionCost = getOmissionCost(word);
      const wordCost = costs.get(word.spelling) ?? 0;
      cost += wordCost + getAbbreviationCost(queryWord, text, wordCost === 0) - omissionCost;
      if (position === start && wordIndex > 0) cost += OMITTED_START_COST;
      nextWordIndex = wordIndex + 1;
      // A filler or a volume number does not identify a longer name.
      isDistinctive ||= omissionCost === OMITTED_WORD_COST && parseSimpleNumber(word.spelling) === undefined;
      const isComplete = start === position - words.length + 1;
      if ((isDistinctive || isComplete) && cost <= MAX_SPAN_COST) {
        addSpan(spansByTerm, term, { start, end: position + 1, cost });
      }
    }
  }
}
