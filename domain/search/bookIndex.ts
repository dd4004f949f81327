import type { Book } from '@/domain/library/types';

import { BAVLI_NAMES, CODE_VOLUME_TITLES, NICKNAMES, TITLES_CITED_BY_VOLUME } from './nicknames';
import { findCategoryProfile, getOmissionCost, getTitleRankCost } from './ranks';
import { TargetIndex } from './TargetIndex';
import type { Target, Term } from './targets';
import { splitPhrase, splitTitle, type TitlePart } from './titles';
import type { BookAliases } from './types';

export interface IndexedBook {
  book: Book;
  aliases: BookAliases | undefined;
  /** The provider's English title, which differs from that of `book` if the user renamed it. */
  title: string;
  /** `title` as `splitTitle` splits it. */
  phrases: string[];
  rankCost: number;
}

const MIN_SERIES_BOOK_COUNT = 4;
const VOLUME_PATTERN = /^(I+) (.+)/;

export function createIndexedBook(book: Book, aliases: BookAliases | undefined): IndexedBook {
  const title = aliases?.titleEn ?? book.titleEn;
  const phrases = splitTitle(title);
  // Commentaries are most of the catalogue, and no category profile ranks them.
  const profile = phrases.length === 1 ? findCategoryProfile(book.categoryId) : undefined;
  return { book, aliases, title, phrases, rankCost: profile?.rankCost ?? getTitleRankCost(phrases) };
}

/** Indexes books by the parts of their titles, so that every name of Genesis also finds its commentaries. */
export class BookIndexBuilder {
  readonly index = new TargetIndex<IndexedBook>();
  private readonly termsByKey = new Map<string, Term<IndexedBook>>();
  private readonly termsByPhrase = new Map<string, Term<IndexedBook>[]>();
  /** These two stand in no title, so a query can leave them out at no cost. */
  private readonly bavliTerm = this.index.createTerm(0);
  private readonly volumeTerm = this.index.createTerm(0);

  constructor() {
    for (const name of BAVLI_NAMES) this.index.addName(this.bavliTerm, name);
    for (const name of CODE_VOLUME_TITLES.flatMap((title) => [title, ...(NICKNAMES.get(title) ?? [])])) {
      this.index.addName(this.volumeTerm, name);
    }
  }

  /** Books are added in order of rank. */
  addBook(indexedBook: IndexedBook): void {
    const { book, aliases, title, phrases, rankCost } = indexedBook;
    const knownPhraseCount = this.termsByPhrase.size;
    const firstTerms = this.getTerms(phrases[0] ?? '');
    const terms = firstTerms.concat(phrases[1] ? this.getTerms(phrases[1]) : []);
    const partCount = terms.length;
    if (book.categoryId.startsWith('talmud.bavli')) terms.push(this.bavliTerm);
    if (TITLES_CITED_BY_VOLUME.has(title) && !hasSeveralHeadings(aliases)) terms.push(this.volumeTerm);
    const target = this.index.addTarget(indexedBook, terms, rankCost);

    const titleHe = aliases?.titleHe ?? book.titleHe;
    const hasNewPhrase = this.termsByPhrase.size > knownPhraseCount;
    // Most Hebrew titles only combine a known name of the commentator with one of a known base text.
    if (hasNewPhrase || !hasKnownCommentator(target, titleHe)) this.addVariant(target, partCount, titleHe);
    for (const variant of aliases?.variants ?? []) this.addVariant(target, partCount, variant);
    if (partCount > 1) {
      for (const nickname of NICKNAMES.get(title) ?? []) this.index.addWholeName(target, nickname);
    }
    if (book.titleEn !== title) this.index.addWholeName(target, book.titleEn);
    if (book.titleHe !== titleHe) this.index.addWholeName(target, book.titleHe);
  }

  /** A name with as many parts as the title names each of them, for every book that shares one. */
  private addVariant(target: Target<IndexedBook>, partCount: number, name: string): void {
    const texts = partCount === 1 ? [name] : listPartTexts(name);
    if (texts.length !== partCount) {
      const [commentator = '', baseTitle] = splitTitle(name);
      const [firstTerm] = target.terms;
      if (baseTitle && firstTerm && target.value.phrases.length > 1)
        this.index.addName(firstTerm, commentator);
      return this.index.addWholeName(target, name);
    }
    for (let partIndex = 0; partIndex < partCount; partIndex += 1) {
      const term = target.terms[partIndex];
      if (term) this.index.addName(term, texts[partIndex] ?? '');
    }
  }

  private getTerms(phrase: string): Term<IndexedBook>[] {
    const knownTerms = this.termsByPhrase.get(phrase);
    if (knownTerms) return knownTerms;
    const terms: Term<IndexedBook>[] = [];
    for (const part of splitPhrase(phrase)) terms.push(this.termsByKey.get(part.key) ?? this.addTerm(part));
    this.termsByPhrase.set(phrase, terms);
    return terms;
  }

  private addTerm({ key, text }: TitlePart): Term<IndexedBook> {
    const term = this.index.createTerm(getOmissionCost(text));
    this.termsByKey.set(key, term);
    this.index.addName(term, text);
    // The volume number can also follow the title: `Kings 2`.
    if (text.startsWith('I')) this.index.addName(term, text.replace(VOLUME_PATTERN, '$2 $1'));
    for (const nickname of NICKNAMES.get(text) ?? []) this.index.addName(term, nickname);
    return term;
  }
}

/** Whether the commentator of `title` is known by this name, and has enough books to title them regularly. */
function hasKnownCommentator({ terms }: Target<IndexedBook>, title: string): boolean {
  const term = terms[0];
  if (!term || term.targets.length < MIN_SERIES_BOOK_COUNT) return false;
  const phrases = splitTitle(title);
  return phrases.length > 1 && term.names.includes(phrases[0] ?? '');
}

/** A book whose volumes are headings resolves their names to sections instead. */
function hasSeveralHeadings(aliases: BookAliases | undefined): boolean {
  return aliases?.headings?.includes('\n') ?? false;
}

function listPartTexts(name: string): string[] {
  const texts: string[] = [];
  for (const phrase of splitTitle(name)) {
    for (const part of splitPhrase(phrase)) texts.push(part.text);
  }
  return texts;
}
