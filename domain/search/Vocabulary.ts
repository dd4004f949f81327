import { isOneEditApart, listPrefixDistances, TYPO_COST } from './distance';
import { appendToList } from './multimap';
import { listNumberSynonyms } from './numbers';
import { KEY_LETTERS, listPronunciations, listQueryPronunciations, type Pronunciation } from './phonetics';
import type { QueryWord } from './query';

/** The cost of reading one word of a query as each spelling that it can stand for. */
export type SpellingCosts = Map<string, number>;

const RESPELLING_COST = 1;
const CROSS_SCRIPT_COST = 2.5;
/** A difference says more about a short word than about a long one. */
const SHORT_WORD_DISTANCE_FACTOR = 1.5;
const MAX_SHORT_WORD_LENGTH = 5;
/** Traditions differ on the vowels inside a word, but hardly on whether it starts with one. */
const INITIAL_VOWEL_COST = 4;
const INITIAL_VOWELS = 'aeiouAE';
const INITIAL_SEMIVOWELS = 'hyYW';
const PREFIX_COST = 8;
/** A prefix can differ from the word in pronunciation, but has no typo. */
const MAX_PREFIX_DISTANCE = 4;
const MIN_TYPO_WORD_LENGTH = 4;
const MAX_TYPO_FREE_DISTANCE = 3;
const MAX_DISTANCE = TYPO_COST + 2;
const KEY_PREFIX_LENGTH = 2;
/** Keys of this length are rare enough that every word with a similar key can be measured. */
const MIN_SELECTIVE_KEY_LENGTH = 4;
/** Bounds the time of one look-up. Words are added in order of importance, so the least important are cut. */
const MAX_CANDIDATE_COUNT = 30;
const MAX_SAME_KEY_CANDIDATE_COUNT = 150;
const MAX_PREFIX_CANDIDATE_COUNT_PER_KEY = 8;

function listNeighborKeys(key: string): Set<string> {
  const keys = new Set<string>();
  for (let index = 0; index <= key.length; index += 1) {
    const start = key.slice(0, index);
    const end = key.slice(index + 1);
    keys.add(start + end);
    keys.add(start + end.charAt(0) + key.charAt(index) + end.slice(1));
    for (const letter of KEY_LETTERS) {
      keys.add(start + letter + end);
      keys.add(start + letter + key.slice(index));
    }
  }
  keys.delete(key);
  return keys;
}

/** Returns the cost of reading `query` as `word`, whose phonemes are `distance` apart. */
function getSoundCost(query: Pronunciation, word: Pronunciation, distance: number): number {
  const initials = [query.phonemes.charAt(0), word.phonemes.charAt(0)];
  const hasInitialVowelMismatch =
    initials.filter((initial) => INITIAL_VOWELS.includes(initial)).length === 1 &&
    !initials.some((initial) => INITIAL_SEMIVOWELS.includes(initial));
  return (
    (word.isHebrew === query.isHebrew ? RESPELLING_COST : CROSS_SCRIPT_COST) +
    distance * (query.spelling.length <= MAX_SHORT_WORD_LENGTH ? SHORT_WORD_DISTANCE_FACTOR : 1) +
    (hasInitialVowelMismatch ? INITIAL_VOWEL_COST : 0) +
    query.cost +
    word.cost
  );
}

function lowerCost(costs: SpellingCosts, spelling: string, cost: number): void {
  if (cost < (costs.get(spelling) ?? Infinity)) costs.set(spelling, cost);
}

/** The distinct words of a set of names, looked up by sound, by prefix and with one typo. */
export class Vocabulary {
  private readonly pronunciationsByKey = new Map<string, Pronunciation[]>();
  private readonly keysByPrefix = new Map<string, string[]>();
  private readonly spellingsByInitial = new Map<string, string[]>();

  /** `spelling` must not have been added before. */
  addSpelling(spelling: string): void {
    appendToList(this.spellingsByInitial, spelling.charAt(0), spelling);
    for (const pronunciation of listPronunciations(spelling)) {
      const { key } = pronunciation;
      const listLength = appendToList(this.pronunciationsByKey, key, pronunciation);
      if (listLength === 1) appendToList(this.keysByPrefix, key.slice(0, KEY_PREFIX_LENGTH), key);
    }
  }

  listSpellingsWithInitial(initial: string): readonly string[] {
    return this.spellingsByInitial.get(initial) ?? [];
  }

  /** Finds the words that `spelling` can stand for. With `isPrefix`, it can also be the start of a word. */
  findSpellings({ spelling, isPrefix, isLiteral }: QueryWord): SpellingCosts {
    const costs: SpellingCosts = new Map([[spelling, 0]]);
    for (const synonym of listNumberSynonyms(spelling)) lowerCost(costs, synonym, RESPELLING_COST);
    if (spelling < 'a') return costs;

    this.addLiteralMatches(costs, spelling, isPrefix);
    if (isLiteral) return costs;
    for (const query of listQueryPronunciations(spelling)) {
      this.addSoundMatches(costs, query);
      if (isPrefix) this.addSoundPrefixMatches(costs, query);
    }
    return costs;
  }

  private addLiteralMatches(costs: SpellingCosts, spelling: string, isPrefix: boolean): void {
    const allowsTypo = spelling.length >= MIN_TYPO_WORD_LENGTH;
    for (const other of this.listSpellingsWithInitial(spelling.charAt(0))) {
      if (isPrefix && other.startsWith(spelling)) lowerCost(costs, other, PREFIX_COST);
      else if (allowsTypo && isOneEditApart(spelling, other)) lowerCost(costs, other, TYPO_COST);
    }
  }

  private addSoundMatches(costs: SpellingCosts, query: Pronunciation): void {
    const { spelling, key } = query;
    if (query.phonemes.length === 1) return;
    const allowsTypo = spelling.length >= MIN_TYPO_WORD_LENGTH;
    const maxDistance = allowsTypo ? MAX_DISTANCE : MAX_TYPO_FREE_DISTANCE;
    const candidates = (this.pronunciationsByKey.get(key) ?? []).filter(
      (entry) => Math.abs(entry.phonemes.length - query.phonemes.length) <= query.phonemes.length / 2 + 1,
    );
    candidates.length = Math.min(candidates.length, MAX_SAME_KEY_CANDIDATE_COUNT);
    if (allowsTypo && query.cost === 0) candidates.push(...this.listTypoCandidates(query));

    for (const entry of candidates) {
      const isCrossScript = entry.isHebrew !== query.isHebrew;
      const distance = listPrefixDistances(query.phonemes, entry.phonemes, isCrossScript, maxDistance).at(-1);
      if (distance === undefined || distance > maxDistance) continue;
      lowerCost(costs, entry.spelling, getSoundCost(query, entry, distance));
    }
  }

  private listTypoCandidates(query: Pronunciation): Pronunciation[] {
    const isSelective = query.key.length >= MIN_SELECTIVE_KEY_LENGTH;
    const candidates: Pronunciation[] = [];
    for (const key of listNeighborKeys(query.key)) {
      for (const entry of this.pronunciationsByKey.get(key) ?? []) {
        if (entry.isHebrew !== query.isHebrew) continue;
        if (isOneEditApart(query.phonemes, entry.phonemes)) candidates.unshift(entry);
        else if (isSelective && entry.phonemes[0] === query.phonemes[0]) candidates.push(entry);
      }
    }
    return candidates.slice(0, MAX_CANDIDATE_COUNT);
  }

  private addSoundPrefixMatches(costs: SpellingCosts, query: Pronunciation): void {
    if (query.key.length < KEY_PREFIX_LENGTH) return;
    const candidates: Pronunciation[] = [];
    for (const key of this.keysByPrefix.get(query.key.slice(0, KEY_PREFIX_LENGTH)) ?? []) {
      if (candidates.length >= MAX_CANDIDATE_COUNT) break;
      if (!key.startsWith(query.key)) continue;
      const entries = (this.pronunciationsByKey.get(key) ?? []).slice(0, MAX_PREFIX_CANDIDATE_COUNT_PER_KEY);
      candidates.push(...entries.filter((entry) => !costs.has(entry.spelling)));
    }
    for (const entry of candidates) {
      const isCrossScript = entry.isHebrew !== query.isHebrew;
      const distance = Math.min(
        ...listPrefixDistances(query.phonemes, entry.phonemes, isCrossScript, MAX_PREFIX_DISTANCE),
      );
      if (distance > MAX_PREFIX_DISTANCE) continue;
      lowerCost(costs, entry.spelling, PREFIX_COST + getSoundCost(query, entry, distance));
    }
  }
}
