import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useDatabase } from '@/context/ServicesContext';
import type { Position } from '@/domain/reader/position';
import { readPositions } from '@/services/storage/positions';

export const POSITIONS_QUERY_KEY = ['positions'];

/**
 * Returns one position per book and per daily portion, the most recent first, or undefined until they have been read.
 * A covered screen renders a change only when it regains focus, since positions change each time the Reader is covered.
 */
export function usePositions(): Position[] | undefined {
  const database = useDatabase();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: POSITIONS_QUERY_KEY,
    queryFn: () => readPositions(database),
    notifyOnChangeProps: () => (navigation.isFocused() ? ['data', 'isError'] : []),
  });
  // The state only requests a render, and only if the positions differ from those at the previous focus.
  const [, setFocusedData] = useState<unknown>(query.data);
  useEffect(
    () =>
      navigation.addListener('focus', () => setFocusedData(queryClient.getQueryData(POSITIONS_QUERY_KEY))),
    [navigation, queryClient],
  );
  return query.isError ? [] : query.data;
}
