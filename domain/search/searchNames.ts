import { parseAddresses, type Address } from './address';
import type { IndexedBook } from './bookIndex';
import { getBaseBook, getHeadingIndex, getStructure, type IndexedHeading, type NameIndex } from './nameIndex';
import { parseQuery, type QueryWord } from './query';
import { getOmissionCost } from './ranks';
import { resolveAddress, resolveBaseHeading, resolveHeading, type Resolution } from './structure';
import type { TargetMatch } from './TargetIndex';
import type { NameSearchResult, SectionReference } from './types';

interface Search {
  index: NameIndex;
  query: QueryWord[];
  /** Element `n` holds the readings of the words from `n` on as an address. */
  addressesByPosition: Address[][];
}

interface Candidate {
  book: IndexedBook;
  resolution: Resolution | undefined;
  cost: number;
  order: number;
}

/** A book's exact name outweighs most of its rank: `Megillat Taanit` is not the tractate. */
const EXACT_NAME_COST = 1;
const EXACT_NAME_RANK_FACTOR = 0.25;
const ADDRESS_COST = 0.5;
const HEADING_COST = 1;
const OUT_OF_RANGE_COST = 4;
const UNSUPPORTED_ADDRESS_COST = 5;
/** The book is still offered when the words after its name mean nothing. */
const IGNORED_WORD_COST = 14;
/** Allows a name in another tradition's spelling, but no typo. */
const MAX_CLOSE_MATCH_COST = 5;
/** A result that costs this much more than the best is noise. */
const MAX_COST_ABOVE_BEST = 16;
/** The number of books whose headings are searched for the rest of one query. */
const MAX_HEADING_SEARCH_COUNT = 2;
const MIN_HEADING_WORD_LENGTH = 2;

function isCloseMatch({ cost, target }: TargetMatch<unknown>): boolean {
  return cost - target.rankCost <= MAX_CLOSE_MATCH_COST;
}

/** A loosely matched name is no result if unexplained words follow it: `יהי אור` is a verse, not the parasha ויחי. */
function getIgnoredWordsCost(match: TargetMatch<unknown>, ignoredWordCount: number): number {
  if (ignoredWordCount === 0) return 0;
  return isCloseMatch(match) ? ignoredWordCount * IGNORED_WORD_COST : Infinity;
}

function compareByCost(
  first: { cost: number; order: number },
  second: { cost: number; order: number },
): number {
  return first.cost - second.cost || first.order - second.order;
}

/** Returns the likeliest reading that is in range. */
function resolveAddresses(addresses: Address[], resolve: (address: Address) => Resolution): Resolution {
  const resolutions = addresses.map(resolve);
  return resolutions.find((resolution) => typeof resolution !== 'string') ?? resolutions[0] ?? 'unsupported';
}

/** An address that the book cannot have tells against a loosely matched name: `Brachos 2b` is not Bereishis. */
function getResolutionCost(match: TargetMatch<unknown>, resolution: Resolution): number {
  if (resolution === 'outOfRange') return OUT_OF_RANGE_COST;
  if (resolution !== 'unsupported') return ADDRESS_COST;
  return isCloseMatch(match) ? UNSUPPORTED_ADDRESS_COST : IGNORED_WORD_COST;
}

/** Reads the words after a book's name as its address. */
function completeBookMatch(search: Search, book: IndexedBook, match: TargetMatch<unknown>): Candidate {
  const { index, query, addressesByPosition } = search;
  const { cost, wordCount, target } = match;
  const addresses = addressesByPosition[wordCount] ?? [];
  if (addresses.length === 0) {
    const isExactName = wordCount === query.length && cost === target.rankCost;
    const totalCost = isExactName
      ? Math.min(cost, EXACT_NAME_COST + cost * EXACT_NAME_RANK_FACTOR)
      : cost + getIgnoredWordsCost(match, query.length - wordCount);
    return { book, resolution: undefined, cost: totalCost, order: target.order };
  }
  const { units } = getStructure(index, book);
  const resolution = resolveAddresses(addresses, (address) => {
    const headings =
      address.unit === 'chapter' ? getStructure(index, getBaseBook(index, book) ?? book).headings : [];
    return resolveAddress(units, headings, address);
  });
  return { book, resolution, cost: cost + getResolutionCost(match, resolution), order: target.order };
}

/** Reads the words after a heading's name, which end at `position`, as an address within it. */
function completeHeadingMatch(
  search: Search,
  match: TargetMatch<IndexedHeading>,
  position: number,
): Candidate {
  const { book, heading } = match.target.value;
  const { order } = match.target;
  const addresses = search.addressesByPosition[position] ?? [];
  const resolution = resolveAddresses(addresses, (address) => resolveAddress(heading.units, [], address));
  if (addresses.length === 0) {
    const ignoredCost = getIgnoredWordsCost(match, search.query.length - position);
    return { book, resolution: resolveHeading(heading), cost: match.cost + ignoredCost, order };
  }
  const cost = match.cost + getResolutionCost(match, resolution);
  return {
    book,
    resolution: resolution === 'unsupported' ? resolveHeading(heading) : resolution,
    cost,
    order,
  };
}

/** Reads the words after a book's name as one of its headings: `Siddur Ashkenaz Mincha`. */
function listOwnHeadings(search: Search, bookMatch: TargetMatch<IndexedBook>): Candidate[] {
  const { target, wordCount, cost } = bookMatch;
  return getHeadingIndex(search.index, target.value)
    .findMatches(search.query.slice(wordCount))
    .map((match) => completeHeadingMatch(search, match, wordCount + match.wordCount))
    .map((candidate) => ({ ...candidate, cost: candidate.cost + cost + HEADING_COST }));
}

/** Reads the words after a commentator's name as a heading of the base text: `Rashi Noach`. */
function listBaseHeadings(search: Search, bookMatches: readonly TargetMatch<IndexedBook>[]): Candidate[] {
  const { index, query } = search;
  const lowestCost = Math.min(...bookMatches.map((match) => match.cost));
  const wordCount = bookMatches.find((match) => match.cost === lowestCost)?.wordCount ?? 0;
  const commentaryMatches = bookMatches.filter(
    (match) => match.wordCount === wordCount && getBaseBook(index, match.target.value),
  );
  if (commentaryMatches.length === 0) return [];
  return index.headings
    .findMatches(query.slice(wordCount))
    .filter((headingMatch) => wordCount + headingMatch.wordCount === query.length)
    .flatMap(({ target, cost }) => {
      const match = commentaryMatches.find(
        (other) => getBaseBook(index, other.target.value) === target.value.book,
      );
      if (!match) return [];
      const book = match.target.value;
      // The heading stands for the base text, which the query therefore does not omit.
      const baseOmissionCost = getOmissionCost(target.value.book.title);
      const resolution = resolveBaseHeading(getStructure(index, book).units, target.value.heading);
      return [{ book, resolution, cost: match.cost + cost - baseOmissionCost, order: match.target.order }];
    });
}

function listBookCandidates(search: Search): Candidate[] {
  const { index, query } = search;
  const matches = index.books.findMatches(query);
  const candidates = matches.map((match) => completeBookMatch(search, match.target.value, match));

  const lowestCost = Math.min(...candidates.map((candidate) => candidate.cost));
  const getPotential = (match: TargetMatch<IndexedBook>): number =>
    match.cost - match.wordCount * IGNORED_WORD_COST;
  const partialMatches = matches
    .filter(({ cost }) => cost < lowestCost)
    .filter(({ wordCount }) => (query[wordCount]?.spelling.length ?? 0) >= MIN_HEADING_WORD_LENGTH)
    .sort((first, second) => getPotential(first) - getPotential(second));
  const ownHeadings = partialMatches
    .filter((match) => match.target.value.aliases?.headings)
    .slice(0, MAX_HEADING_SEARCH_COUNT)
    .flatMap((match) => listOwnHeadings(search, match));
  return [...candidates, ...ownHeadings, ...listBaseHeadings(search, partialMatches)];
}

function listExtraNameCandidates(search: Search): Candidate[] {
  return search.index.extraNames.findMatches(search.query).flatMap((match) => {
    const { book, extraName } = match.target.value;
    const { sectionId, name, ref = name } = extraName;
    if (sectionId === undefined) return [completeBookMatch(search, book, match)];
    if (match.wordCount < search.query.length) return [];
    const section = { id: sectionId, ref, refHe: ref };
    return [{ book, resolution: section, cost: match.cost, order: match.target.order }];
  });
}

function getSection({ resolution }: Candidate): SectionReference | null {
  return typeof resolution === 'object' ? resolution : null;
}

/** Returns up to `limit` books and sections that `query` names, best first. */
export function searchNames(index: NameIndex, query: string, limit: number): NameSearchResult[] {
  const words = parseQuery(query);
  const addressesByPosition = words.map((_, position) =>
    position > 0 ? parseAddresses(words.slice(position)) : [],
  );
  const search: Search = { index, query: words, addressesByPosition };
  const candidates = [
    ...listExtraNameCandidates(search),
    ...listBookCandidates(search),
    ...index.headings.findMatches(words).map((match) => completeHeadingMatch(search, match, match.wordCount)),
  ].filter(({ cost }) => cost < Infinity);
  const maxCost = Math.min(...candidates.map((candidate) => candidate.cost)) + MAX_COST_ABOVE_BEST;

  const resultsById = new Map<string, NameSearchResult>();
  for (const candidate of candidates.filter(({ cost }) => cost <= maxCost).sort(compareByCost)) {
    const section = getSection(candidate);
    const bookId = candidate.book.book.id;
    const id = section?.id ?? bookId;
    if (resultsById.size >= limit || resultsById.has(id)) continue;
    resultsById.set(id, { bookId, section, isAddressOutOfRange: candidate.resolution === 'outOfRange' });
  }
  return [...resultsById.values()];
}
