import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useScanLibrary } from '@/context/ScansContext';
import type { ScanSnapshot } from '@/services/scans/ScanStore';

import { POSITIONS_QUERY_KEY } from './usePositions';

const formatRevisions = ({ scans }: ScanSnapshot): string =>
  scans.map(({ id, revision, title }) => `${id} ${revision} ${title}`).join();

/** Rereads the bookmarks and positions after a scan is revised, renamed or deleted, which changes its own. */
export function useScanLocationRefresh(): void {
  const { store } = useScanLibrary();
  const queryClient = useQueryClient();
  useEffect(() => {
    let revisions = formatRevisions(store.getValue());
    return store.subscribe(() => {
      const previousRevisions = revisions;
      revisions = formatRevisions(store.getValue());
      if (revisions === previousRevisions) return;
      for (const queryKey of [['bookmarks'], POSITIONS_QUERY_KEY])
        void queryClient.invalidateQueries({ queryKey });
    });
  }, [store, queryClient]);
}
