import { useMemo } from 'react';

import { useLocalization } from '@/context/LanguageContext';

import { useCatalog, useUnarrangedCatalog } from './useCatalog';

/** Returns a function that gives a book's title: the user's, or the provider's for a book that was removed. */
export function useBookTitleFormatter(): (bookId: string) => string {
  const { t, localizeValue } = useLocalization();
  const providerBooks = useUnarrangedCatalog().data?.books;
  const arrangedBooks = useCatalog().data?.books;
  const booksById = useMemo(
    () => new Map([...(providerBooks ?? []), ...(arrangedBooks ?? [])].map((book) => [book.id, book])),
    [providerBooks, arrangedBooks],
  );
  return (bookId) => {
    const book = booksById.get(bookId);
    if (book) return localizeValue(book.titleEn, book.titleHe);
    return providerBooks ? t('library.unlistedBook') : t('common.loading');
  };
}
