import type { DocumentAddress, SearchDocument } from '@/domain/search/words/documents';
import type { WordQuery } from '@/domain/search/words/query';

export interface IndexedBook {
  bookId: string;
  /** Identifies the installed files from which the index is built. */
  revision: string;
  sectionCount: number;
  indexedSectionCount: number;
}

export interface NewBook extends Omit<IndexedBook, 'indexedSectionCount'> {
  /** The result of `getBookRank`. */
  rank: number;
}

export interface NewSection {
  bookId: string;
  sectionId: string;
  sectionIndex: number;
  /** The result of `listSectionDocuments`. */
  documents: readonly SearchDocument[];
}

export interface DocumentLocation extends DocumentAddress {
  sectionId: string;
}

export interface DocumentFilter {
  query: WordQuery;
  /** Undefined for all books. */
  bookIds: readonly string[] | undefined;
  offset: number;
  limit: number;
}

/** The persistent index. Each method is atomic. */
export interface WordStore {
  listBooks(): Promise<IndexedBook[]>;
  /** Starts an empty index of `book`, replacing any that exists. */
  resetBook(book: NewBook): Promise<void>;
  deleteBook(bookId: string): Promise<void>;
  /** Adds the next section of a book, and sets its `indexedSectionCount` to `sectionIndex + 1`. */
  addSection(section: NewSection): Promise<void>;
  /**
   * Lists every matching document by tier, then book rank, then reading order. The list may include a document
   * in which one of several words follows prefix letters that do not form a prefix.
   */
  findDocuments(filter: DocumentFilter): Promise<DocumentLocation[]>;
}
