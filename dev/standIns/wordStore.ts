import type { DocumentAddress } from '@/domain/search/words/documents';
import { matchesQuery } from '@/domain/search/words/matching';
import { listReadings, type Word } from '@/domain/search/words/words';
import { createYielder } from '@/domain/timeSlice';
import type { DocumentLocation, IndexedBook, WordStore } from '@/services/wordSearch/wordStore';

interface StoredDocument {
  sectionId: string;
  address: DocumentAddress;
  tier: number;
  readings: Word[][];
}

interface StoredBook {
  book: IndexedBook;
  rank: number;
  documents: StoredDocument[];
}

/** The browser's SQLite has no FTS5. This store scans every document, and is rebuilt on each page load. */
export function createMemoryWordStore(): WordStore {
  const booksById = new Map<string, StoredBook>();
  const yieldIfDue = createYielder();
  return {
    listBooks: async () => Array.from(booksById.values(), ({ book }) => book),
    async resetBook({ rank, ...book }) {
      booksById.set(book.bookId, { book: { ...book, indexedSectionCount: 0 }, rank, documents: [] });
    },
    async deleteBook(bookId) {
      booksById.delete(bookId);
    },
    async addSection({ bookId, sectionId, sectionIndex, documents }) {
      const storedBook = booksById.get(bookId);
      if (!storedBook) throw new Error(`word index has no book with bookId ${bookId}`);
      for (const { address, tier, richText } of documents) {
        await yieldIfDue();
        storedBook.documents.push({ sectionId, address, tier, readings: listReadings(richText) });
      }
      storedBook.book = { ...storedBook.book, indexedSectionCount: sectionIndex + 1 };
    },
    async findDocuments({ query, bookIds, offset, limit }) {
      return [...booksById.values()]
        .filter(({ book }) => !bookIds || bookIds.includes(book.bookId))
        .sort((first, second) => first.rank - second.rank)
        .flatMap(({ documents }) => documents.filter(({ readings }) => matchesQuery(readings, query)))
        .sort((first, second) => first.tier - second.tier)
        .slice(offset, offset + limit)
        .map(({ sectionId, address }): DocumentLocation => ({ sectionId, ...address }));
    },
  };
}
