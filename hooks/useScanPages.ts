import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useScans } from '@/context/ScansContext';
import { useDatabase } from '@/context/ServicesContext';
import type { ScanPage } from '@/domain/scans/scan';
import { listPageSummaries, readPage, type PageSummary } from '@/services/storage/scanPages';

import type { Resource } from './useCachedDocument';

/** Lists the pages of a scan without their text, again after every change. */
export function usePageSummaries(scanId: string): Resource<PageSummary[]> {
  const database = useDatabase();
  const version = useScans((snapshot) => snapshot.version);
  const { data, error, refetch } = useQuery({
    queryKey: ['scanPageSummaries', scanId, version],
    queryFn: () => listPageSummaries(database, scanId),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return { data, error, retry: () => void refetch() };
}

/** Returns undefined until the page has been read. */
export function useScanPage(pageId: number | undefined): ScanPage | undefined {
  const database = useDatabase();
  const version = useScans((snapshot) => snapshot.version);
  const { data } = useQuery({
    queryKey: ['scanPage', pageId, version],
    queryFn: pageId === undefined ? skipToken : async () => (await readPage(database, pageId)) ?? null,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data && data.id === pageId ? data : undefined;
}
