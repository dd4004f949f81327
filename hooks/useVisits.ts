import { useQuery } from '@tanstack/react-query';

import { useDatabase } from '@/context/ServicesContext';
import type { Visit } from '@/domain/reader/visit';
import { deleteVisits, readVisits } from '@/services/storage/visits';

import type { Resource } from './useCachedDocument';
import { POSITIONS_QUERY_KEY } from './usePositions';

/** Under the positions' key, so that whatever rereads those rereads the visits too. */
const VISITS_QUERY_KEY = [...POSITIONS_QUERY_KEY, 'visits'];

/** Returns the reading history, the most recent first. */
export function useVisits(): { visits: Resource<Visit[]>; clearVisits: () => Promise<void> } {
  const database = useDatabase();
  const { data, error, refetch } = useQuery({
    queryKey: VISITS_QUERY_KEY,
    queryFn: () => readVisits(database),
    gcTime: 0,
  });
  return {
    visits: { data, error, retry: () => void refetch() },
    async clearVisits() {
      await deleteVisits(database);
      await refetch();
    },
  };
}
