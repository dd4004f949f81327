import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { Reload, ReloadCause } from '@/context/ReloadContext';
import { useServices } from '@/context/ServicesContext';
import { openDatabase } from '@/services/storage/database';
import { readLaunchSnapshot, type LaunchSnapshot } from '@/services/storage/launchSnapshot';
import { openUserData, type UserData } from '@/services/userData';

import type { Resource } from './useCachedDocument';

const LAUNCH_KEY = 'launch';

interface Launch {
  snapshot: LaunchSnapshot | undefined;
  refreshSnapshot: () => void;
  userData: Resource<UserData>;
  /** Undefined until the first reload. */
  reloadCause: ReloadCause | undefined;
  reloadUserData: Reload;
}

/** Reads the launch snapshot and the user's data, in parallel, at launch and after each `reloadUserData`. */
export function useLaunch(): Launch {
  const services = useServices();
  const queryClient = useQueryClient();
  const [lastReload, setLastReload] = useState<{ count: number; cause?: ReloadCause }>({ count: 0 });
  const disposalRef = useRef<Promise<void>>(undefined);

  async function loadUserData(): Promise<UserData> {
    await disposalRef.current;
    // No screen is mounted at this point, so none can see its query disappear.
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== LAUNCH_KEY });
    const database = await queryClient.query({
      queryKey: [LAUNCH_KEY, 'database'],
      queryFn: async () => openDatabase(await services.openSqlConnection()),
      gcTime: Infinity,
    });
    return openUserData(services, database);
  }

  const snapshotQuery = useQuery({
    queryKey: [LAUNCH_KEY, 'snapshot', lastReload.count],
    queryFn: () => readLaunchSnapshot(services.keyValueStore),
  });
  const userDataQuery = useQuery({
    queryKey: [LAUNCH_KEY, 'userData', lastReload.count],
    queryFn: loadUserData,
  });
  const userData = userDataQuery.data;
  useEffect(() => {
    if (!userData) return;
    return () => {
      disposalRef.current = userData.dispose();
    };
  }, [userData]);
  const reloadUserData = useLatestCallback<Reload>((cause) =>
    setLastReload(({ count }) => ({ count: count + 1, cause })),
  );
  return {
    snapshot: snapshotQuery.data,
    refreshSnapshot: () => void snapshotQuery.refetch(),
    userData: {
      data: userData,
      error: userDataQuery.error,
      retry: () => void userDataQuery.refetch(),
    },
    reloadCause: lastReload.cause,
    reloadUserData,
  };
}
