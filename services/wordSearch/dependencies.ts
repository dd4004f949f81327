import type { InstalledBooks } from '@/services/library/installedBooks';

import type { WordStore } from './wordStore';

export interface WordSearchDependencies {
  store: WordStore;
  books: InstalledBooks;
}
