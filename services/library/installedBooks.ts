import type { BookContents } from '@/domain/library/types';
import { isSavedScan, isScanId } from '@/domain/scans/scan';
import type { Observable } from '@/services/device/observable';
import type { DownloadedSection, DownloadManager } from '@/services/downloads/types';
import type { ScanLibrary } from '@/services/scans/scanLibrary';

export type DownloadedBooks = Pick<DownloadManager, 'downloads' | 'readContents' | 'readSection'>;

type Revisions = Readonly<Record<string, string>>;

/** The books that are whole on the phone: downloads and saved scans. Reading them never uses the network. */
export interface InstalledBooks {
  /** By book id, a value that changes with the book's text. The object changes only when an entry does. */
  revisions: Observable<Revisions>;
  /** Resolves to undefined if the book is not installed. */
  readContents(bookId: string): Promise<BookContents | undefined>;
  /** Resolves to undefined if the section's book is not installed. */
  readSection(sectionId: string, commentatorIds: readonly string[]): Promise<DownloadedSection | undefined>;
}

export function createInstalledBooks(
  downloads: DownloadedBooks,
  scans?: Pick<ScanLibrary, 'store' | 'books'>,
): InstalledBooks {
  let sources: unknown[] = [];
  let revisions: Revisions = {};

  function getRevisions(): Revisions {
    const bookDownloads = downloads.downloads.getValue();
    const scanList = scans?.store.getValue().scans;
    if (sources[0] === bookDownloads && sources[1] === scanList) return revisions;
    sources = [bookDownloads, scanList];
    const entries = [
      ...Object.values(bookDownloads).flatMap(({ bookId, revision }) =>
        revision === null ? [] : [[bookId, revision] as const],
      ),
      ...(scanList ?? [])
        .filter(isSavedScan)
        .map(({ id, revision, title }) => [id, `${revision} ${title}`] as const),
    ];
    const isUnchanged =
      entries.length === Object.keys(revisions).length &&
      entries.every(([bookId, revision]) => revisions[bookId] === revision);
    if (!isUnchanged) revisions = Object.fromEntries(entries);
    return revisions;
  }

  return {
    revisions: {
      getValue: getRevisions,
      subscribe(listener) {
        const subscriptions = [downloads.downloads.subscribe(listener), scans?.store.subscribe(listener)];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
      },
    },
    readContents: async (bookId) =>
      isScanId(bookId) ? scans?.books.readContents(bookId) : downloads.readContents(bookId),
    async readSection(sectionId, commentatorIds) {
      if (!isScanId(sectionId)) return downloads.readSection(sectionId, commentatorIds);
      const section = await scans?.books.readSection(sectionId);
      return section && { section, missingCommentatorIds: [] };
    },
  };
}
