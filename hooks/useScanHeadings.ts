import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useInstalledBooks } from '@/context/InstalledBooksContext';
import { listScanHeadings } from '@/domain/scans/book';
import { isScanId } from '@/domain/scans/scan';
import type { ExtraName } from '@/domain/search/types';

const NO_HEADINGS: ExtraName[] = [];

/** Returns the headings of all saved scans, as names of the sections that they start. */
export function useScanHeadings(): ExtraName[] {
  const books = useInstalledBooks();
  const revisions = useSyncExternalStore(books.revisions.subscribe, books.revisions.getValue);
  const scanRevisions = Object.entries(revisions).filter(([bookId]) => isScanId(bookId));
  const { data } = useQuery({
    queryKey: ['scanHeadings', scanRevisions],
    enabled: scanRevisions.length > 0,
    async queryFn() {
      const contentsList = await Promise.all(scanRevisions.map(([bookId]) => books.readContents(bookId)));
      return contentsList.flatMap((contents) => (contents ? listScanHeadings(contents) : []));
    },
    gcTime: 0,
  });
  return data ?? NO_HEADINGS;
}
