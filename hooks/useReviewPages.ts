import { useQuery } from '@tanstack/react-query';

import { useScanLibrary } from '@/context/ScansContext';
import type { PageSummary } from '@/services/storage/scanPages';

import type { Resource } from './useCachedDocument';
import { usePageSummaries } from './useScanPages';

/** Lists the pages of a fully recognised scan, once the new ones have their heading levels. */
export function useReviewPages(scanId: string): Resource<PageSummary[]> {
  const { editor } = useScanLibrary();
  const pages = usePageSummaries(scanId);
  const preparation = useQuery({
    queryKey: ['scanReview', scanId],
    queryFn: () => editor.prepareReview(scanId).then(() => null),
    gcTime: 0,
    refetchOnMount: 'always',
  });
  if (preparation.error)
    return { data: undefined, error: preparation.error, retry: () => void preparation.refetch() };
  const isPrepared = pages.data?.every(({ state }) => state !== 'recognized');
  return { ...pages, data: isPrepared ? pages.data : undefined };
}
