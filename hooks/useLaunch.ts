import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { CyclesBySlot } from '@/domain/cycles/cycle';
import type { Position } from '@/domain/reader/position';
import type { StoredSettings } from '@/domain/settings/settings';
import type { Services } from '@/services/services';
import { readCycles } from '@/services/storage/cycles';
import { openDatabase, type Database } from '@/services/storage/database';
import { readLaunchSnapshot, type LaunchSnapshot } from '@/services/storage/launchSnapshot';
import { readPositions } from '@/services/storage/positions';
import { readSettings } from '@/services/storage/settings';

import type { Resource } from './useCachedDocument';

export interface UserData {
  database: Database;
  settings: StoredSettings;
  cycles: CyclesBySlot;
  lastPosition: Position | undefined;
}

interface Launch {
  snapshot: LaunchSnapshot | undefined;
  userData: Resource<UserData>;
}

async function loadUserData(services: Services): Promise<UserData> {
  const database = await openDatabase(await services.openSqlConnection());
  const [settings, cycles, positions] = await Promise.all([
    readSettings(database),
    readCycles(database),
    readPositions(database),
  ]);
  return { database, settings, cycles, lastPosition: positions[0] };
}

/** Reads the launch snapshot and opens the database, in parallel and once per launch. */
export function useLaunch(): Launch {
  const services = useServices();
  const snapshotQuery = useQuery({
    queryKey: ['launchSnapshot'],
    queryFn: () => readLaunchSnapshot(services.keyValueStore),
  });
  const userDataQuery = useQuery({ queryKey: ['userData'], queryFn: () => loadUserData(services) });
  return {
    snapshot: snapshotQuery.data,
    userData: {
      data: userDataQuery.data,
      error: userDataQuery.error,
      retry: () => void userDataQuery.refetch(),
    },
  };
}
