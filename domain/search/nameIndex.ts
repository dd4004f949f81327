import { BookIndexBuilder, createIndexedBook, type IndexedBook } from './bookIndex';
import { appendToList } from './multimap';
import { NICKNAMES } from './nicknames';
import { findCategoryProfile } from './ranks';
import { parseStructure, type Heading, type Structure } from './structure';
import { TargetIndex } from './TargetIndex';
import type { Term } from './targets';
import type { BookAliases, ExtraName, NameSources } from './types';

export interface IndexedHeading {
  book: IndexedBook;
  heading: Heading;
}

export interface IndexedExtraName {
  book: IndexedBook;
  extraName: ExtraName;
}

export interface NameIndex {
  books: TargetIndex<IndexedBook>;
  /** The headings that are found by their own name, without the name of their book. */
  headings: TargetIndex<IndexedHeading>;
  extraNames: TargetIndex<IndexedExtraName>;
  booksByTitle: Map<string, IndexedBook>;
  /** These two are filled when a query first names a book. */
  structuresByBook: Map<IndexedBook, Structure>;
  headingIndexesByBook: Map<IndexedBook, TargetIndex<IndexedHeading>>;
}

/** The headings of the well-known books in these categories are found by their own name. */
const STANDALONE_HEADING_CATEGORY_PATTERN =
  /^(?:tanakh|talmud|halakhah\.shulchan-arukh$|liturgy|chasidut\.chabad)/;
const MAX_STANDALONE_HEADING_RANK_COST = 2;
/** Ranks the book Judges above the parasha Shoftim, and a parasha above every other heading. */
const PARASHA_RANK_COST = 1.5;
/** The first parasha has the name of its book, which must come first in any spelling. */
const FIRST_PARASHA_RANK_COST = 3;
const HEADING_RANK_COST = 5;
const OMITTED_ANCESTOR_COST = 0.25;
/** A few milliseconds of work on a phone. */
const ITEM_COUNT_PER_STEP = 100;

export function getBaseBook(index: NameIndex, { title, phrases }: IndexedBook): IndexedBook | undefined {
  return index.booksByTitle.get(phrases[1] ?? /^Onkelos (.+)/.exec(title)?.[1] ?? '');
}

export function getStructure(index: NameIndex, indexedBook: IndexedBook): Structure {
  const knownStructure = index.structuresByBook.get(indexedBook);
  if (knownStructure) return knownStructure;
  const { book, aliases, title } = indexedBook;
  const { categoryId } = (getBaseBook(index, indexedBook) ?? indexedBook).book;
  const structure = parseStructure(
    { id: book.id, ref: title, refHe: aliases?.titleHe ?? book.titleHe },
    aliases?.units || (findCategoryProfile(categoryId)?.units ?? ''),
    aliases?.headings ?? '',
  );
  index.structuresByBook.set(indexedBook, structure);
  return structure;
}

function getHeadingRankCost({ book, rankCost }: IndexedBook, { start }: Heading): number {
  if (book.categoryId !== 'tanakh.torah') return HEADING_RANK_COST + rankCost;
  return start[0] === 1 ? FIRST_PARASHA_RANK_COST : PARASHA_RANK_COST;
}

function* addHeadings(
  headingIndex: TargetIndex<IndexedHeading>,
  book: IndexedBook,
  headings: readonly Heading[],
  getRankCost: (heading: Heading) => number,
): Generator<void, void> {
  const termsByHeading: Term<IndexedHeading>[][] = [];
  for (const heading of headings) {
    if (termsByHeading.length % ITEM_COUNT_PER_STEP === 0) yield;
    const term = headingIndex.createTerm(OMITTED_ANCESTOR_COST);
    for (const name of heading.names) headingIndex.addName(term, name);
    for (const name of NICKNAMES.get(heading.names[0] ?? '') ?? []) headingIndex.addName(term, name);
    const terms = [term, ...(termsByHeading[heading.parentIndex ?? -1] ?? [])];
    termsByHeading.push(terms);
    headingIndex.addTarget({ book, heading }, terms, getRankCost(heading));
  }
}

/** Runs `steps` without pauses, for a caller that has no screen to keep responsive. */
export function runToCompletion<Result>(steps: Generator<void, Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

export function getHeadingIndex(index: NameIndex, book: IndexedBook): TargetIndex<IndexedHeading> {
  const knownIndex = index.headingIndexesByBook.get(book);
  if (knownIndex) return knownIndex;
  const headingIndex = new TargetIndex<IndexedHeading>();
  runToCompletion(addHeadings(headingIndex, book, getStructure(index, book).headings, () => 0));
  index.headingIndexesByBook.set(book, headingIndex);
  return headingIndex;
}

function* visitInSteps<Item>(items: readonly Item[], visit: (item: Item) => void): Generator<void, void> {
  for (let start = 0; start < items.length; start += ITEM_COUNT_PER_STEP) {
    items.slice(start, start + ITEM_COUNT_PER_STEP).forEach(visit);
    yield;
  }
}

function* listBooksByRank({ catalog, aliases }: NameSources): Generator<void, IndexedBook[]> {
  const aliasesById = new Map<string, BookAliases>();
  for (const bookAliases of aliases?.books ?? []) aliasesById.set(bookAliases.id, bookAliases);
  const booksByRankCost = new Map<number, IndexedBook[]>();
  yield* visitInSteps(catalog.books, (book) => {
    const indexedBook = createIndexedBook(book, aliasesById.get(book.id));
    appendToList(booksByRankCost, indexedBook.rankCost, indexedBook);
  });
  const rankCosts = [...booksByRankCost.keys()].sort((first, second) => first - second);
  return rankCosts.flatMap((rankCost) => booksByRankCost.get(rankCost) ?? []);
}

/** Builds the index in steps of a few milliseconds. The caller lets other work run between them. */
export function* buildNameIndex(sources: NameSources): Generator<void, NameIndex> {
  const books = yield* listBooksByRank(sources);
  const builder = new BookIndexBuilder();
  const index: NameIndex = {
    books: builder.index,
    headings: new TargetIndex(),
    extraNames: new TargetIndex(),
    booksByTitle: new Map(),
    structuresByBook: new Map(),
    headingIndexesByBook: new Map(),
  };
  yield* visitInSteps(books, (book) => {
    builder.addBook(book);
    if (book.phrases.length === 1) index.booksByTitle.set(book.title, book);
  });

  for (const book of books) {
    if (book.rankCost > MAX_STANDALONE_HEADING_RANK_COST) break;
    if (!book.aliases?.headings || !STANDALONE_HEADING_CATEGORY_PATTERN.test(book.book.categoryId)) continue;
    const { headings } = getStructure(index, book);
    yield* addHeadings(index.headings, book, headings, (heading) => getHeadingRankCost(book, heading));
  }

  const namedBookIds = new Set(sources.extraNames.map((extraName) => extraName.bookId));
  const namedBooks = books.filter(({ book }) => namedBookIds.has(book.id));
  const namedBooksById = new Map(namedBooks.map((book) => [book.book.id, book]));
  yield* visitInSteps(sources.extraNames, (extraName) => {
    const book = namedBooksById.get(extraName.bookId);
    if (book)
      index.extraNames.addWholeName(index.extraNames.addTarget({ book, extraName }, [], 0), extraName.name);
  });
  return index;
}
