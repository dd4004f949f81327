import { getBookRank } from '@/domain/search/words/bookRank';
import { listSectionDocuments } from '@/domain/search/words/documents';
import type { Observable, Unsubscribe } from '@/services/device/observable';
import type { InstalledBooks } from '@/services/library/installedBooks';

import type { WordSearchDependencies } from './dependencies';
import type { WordIndexStatus } from './types';
import type { IndexedBook, WordStore } from './wordStore';

/** Keeps a `WordStore` synchronised with the installed books, one section at a time. */
export class Indexer {
  readonly status: Observable<WordIndexStatus> = {
    getValue: () => this.currentStatus,
    subscribe: (listener) => {
      this.listeners.add(listener);
      return () => void this.listeners.delete(listener);
    },
  };

  private readonly store: WordStore;
  private readonly books: InstalledBooks;
  private readonly unsubscribe: Unsubscribe;
  private readonly listeners = new Set<() => void>();
  private currentStatus: WordIndexStatus = { pendingBookCount: 0, hasFailed: false };
  private revisionsByBookId: Readonly<Record<string, string>>;
  private indexedBooksById = new Map<string, IndexedBook>();
  private isPassRequested = false;
  private isRunning = false;
  private isDisposed = false;
  private lastRun = Promise.resolve();

  constructor({ store, books }: WordSearchDependencies) {
    this.store = store;
    this.books = books;
    this.revisionsByBookId = books.revisions.getValue();
    this.unsubscribe = books.revisions.subscribe(() => this.handleBooksChange());
    this.requestPass();
  }

  retryAfterFailure(): void {
    if (this.currentStatus.hasFailed && !this.isRunning) this.requestPass();
  }

  /** Resolves once the store is no longer being written to. */
  dispose(): Promise<void> {
    this.isDisposed = true;
    this.unsubscribe();
    this.listeners.clear();
    return this.lastRun;
  }

  private handleBooksChange(): void {
    const revisions = this.books.revisions.getValue();
    if (revisions === this.revisionsByBookId) return;
    this.revisionsByBookId = revisions;
    this.requestPass();
  }

  /** A running pass stops after its current section, and the next one resumes from the stored progress. */
  private requestPass(): void {
    this.isPassRequested = true;
    if (!this.isRunning) this.lastRun = this.runPasses();
    this.publishStatus();
  }

  private isInterrupted(): boolean {
    return this.isPassRequested || this.isDisposed;
  }

  private async runPasses(): Promise<void> {
    this.isRunning = true;
    while (this.isPassRequested && !this.isDisposed) {
      this.isPassRequested = false;
      let isSuccessful = await this.attemptTask('list and delete books', () => this.loadIndexedBooks());
      for (const [bookId, revision] of isSuccessful ? this.listPendingBooks() : []) {
        if (this.isInterrupted()) break;
        const isIndexed = await this.attemptTask(`index book ${bookId}`, () =>
          this.indexBook(bookId, revision),
        );
        isSuccessful &&= isIndexed;
      }
      if (isSuccessful && !this.isInterrupted()) this.publishStatus(false);
    }
    this.isRunning = false;
  }

  /** Returns whether `task` succeeded. A failure is published, and does not stop the other books. */
  private async attemptTask(description: string, task: () => Promise<void>): Promise<boolean> {
    try {
      await task();
      this.publishStatus();
      return true;
    } catch (error) {
      // An interrupted task can fail because its book was just removed or replaced.
      if (!this.isInterrupted()) {
        console.warn(`word index failed to ${description}`, error);
        this.publishStatus(true);
      }
      return false;
    }
  }

  /** Reads the stored progress, and deletes the books that are no longer installed. */
  private async loadIndexedBooks(): Promise<void> {
    const books = await this.store.listBooks();
    this.indexedBooksById = new Map(books.map((book) => [book.bookId, book]));
    for (const { bookId } of books) {
      if (bookId in this.revisionsByBookId) continue;
      // Just after launch the list of downloads can still be empty, so absence from it is not enough.
      if (await this.books.readContents(bookId)) continue;
      await this.store.deleteBook(bookId);
      this.indexedBooksById.delete(bookId);
    }
  }

  private listPendingBooks(): [bookId: string, revision: string][] {
    return Object.entries(this.revisionsByBookId).filter(([bookId, revision]) => {
      const book = this.indexedBooksById.get(bookId);
      return book?.revision !== revision || book.indexedSectionCount < book.sectionCount;
    });
  }

  private async indexBook(bookId: string, revision: string): Promise<void> {
    const contents = await this.books.readContents(bookId);
    if (!contents) throw new Error(`book ${bookId} is readable but has no installed contents`);
    let book = this.indexedBooksById.get(bookId);
    const sectionCount = contents.sections.length;
    if (book?.revision !== revision || book.sectionCount !== sectionCount) {
      await this.store.resetBook({ bookId, revision, sectionCount, rank: getBookRank(contents.book) });
      book = { bookId, revision, sectionCount, indexedSectionCount: 0 };
      this.indexedBooksById.set(bookId, book);
    }

    for (const [sectionIndex, { id: sectionId }] of contents.sections.entries()) {
      if (sectionIndex < book.indexedSectionCount) continue;
      const downloadedSection = await this.books.readSection(sectionId, contents.commentatorIds);
      if (this.isInterrupted()) return;
      if (!downloadedSection) throw new Error(`section ${sectionId} of book ${bookId} is not installed`);
      const documents = listSectionDocuments(downloadedSection.section);
      await this.store.addSection({ bookId, sectionId, sectionIndex, documents });
      this.indexedBooksById.set(bookId, { ...book, indexedSectionCount: sectionIndex + 1 });
    }
  }

  private publishStatus(hasFailed = this.currentStatus.hasFailed): void {
    const pendingBookCount = this.listPendingBooks().length;
    const previousStatus = this.currentStatus;
    if (pendingBookCount === previousStatus.pendingBookCount && hasFailed === previousStatus.hasFailed)
      return;
    this.currentStatus = { pendingBookCount, hasFailed };
    for (const listener of this.listeners) listener();
  }
}
