import { createContext, useSyncExternalStore } from 'react';

import type { InstalledBooks } from '@/services/library/installedBooks';

import { useRequiredContext } from './requiredContext';

export const InstalledBooksContext = createContext<InstalledBooks | null>(null);

export function useInstalledBooks(): InstalledBooks {
  return useRequiredContext(InstalledBooksContext, 'InstalledBooksContext');
}

/** Returns undefined if the book is not installed. */
export function useInstalledRevision(bookId: string | undefined): string | undefined {
  const { revisions } = useInstalledBooks();
  return useSyncExternalStore(revisions.subscribe, () => (bookId ? revisions.getValue()[bookId] : undefined));
}
