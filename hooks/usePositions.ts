import { useQuery } from '@tanstack/react-query';

import { useDatabase } from '@/context/ServicesContext';
import type { Position } from '@/domain/reader/position';
import { readPositions } from '@/services/storage/positions';

export const POSITIONS_QUERY_KEY = ['positions'];

/** Returns one position per book and per daily portion, the most recent first, or undefined until they have been read. */
export function usePositions(): Position[] | undefined {
  const database = useDatabase();
  const query = useQuery({ queryKey: POSITIONS_QUERY_KEY, queryFn: () => readPositions(database) });
  return query.isError ? [] : query.data;
}
