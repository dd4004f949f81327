import type { BookContents, Section } from '@/domain/library/types';
import type { BookDownload } from '@/services/downloads/types';
import type { DownloadedBooks } from '@/services/library/installedBooks';

export interface FakeDownloadedBooks extends DownloadedBooks {
  installBook(contents: BookContents, sections: Section[]): void;
  updateDownload(bookId: string, changes: Partial<BookDownload>): void;
  removeBook(bookId: string): void;
}

/** Installed books in memory. A book's revision is its JSON. */
export function createFakeDownloadedBooks(): FakeDownloadedBooks {
  const booksById = new Map<string, { contents: BookContents; sections: Section[] }>();
  const listeners = new Set<() => void>();
  let downloads: Record<string, BookDownload> = {};

  function publishDownload(bookId: string, download: BookDownload | undefined): void {
    downloads = { ...downloads };
    if (download) downloads[bookId] = download;
    else delete downloads[bookId];
    for (const listener of listeners) listener();
  }

  return {
    downloads: {
      getValue: () => downloads,
      subscribe(listener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
    },
    readContents: async (bookId) => booksById.get(bookId)?.contents,
    async readSection(sectionId, commentatorIds) {
      const section = [...booksById.values()]
        .flatMap((book) => book.sections)
        .find(({ id }) => id === sectionId);
      if (!section) return undefined;
      const commentaries = section.commentaries.filter(({ commentatorId }) =>
        commentatorIds.includes(commentatorId),
      );
      return { section: { ...section, commentaries }, missingCommentatorIds: [] };
    },
    installBook(contents, sections) {
      const bookId = contents.book.id;
      const totalBytes = JSON.stringify(sections).length;
      booksById.set(bookId, { contents, sections });
      publishDownload(bookId, {
        bookId,
        state: 'complete',
        downloadedBytes: totalBytes,
        totalBytes,
        failure: null,
        revision: JSON.stringify(sections),
      });
    },
    updateDownload(bookId, changes) {
      const download = downloads[bookId];
      publishDownload(bookId, download && { ...download, ...changes });
    },
    removeBook(bookId) {
      booksById.delete(bookId);
      publishDownload(bookId, undefined);
    },
  };
}
