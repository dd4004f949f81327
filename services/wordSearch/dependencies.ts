import type { DownloadManager } from '@/services/downloads/types';

import type { WordStore } from './wordStore';

/** The part of the download manager that word search uses. */
export type DownloadedBooks = Pick<DownloadManager, 'downloads' | 'readContents' | 'readSection'>;

export interface WordSearchDependencies {
  store: WordStore;
  downloads: DownloadedBooks;
}
