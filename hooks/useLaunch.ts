import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { CyclesBySlot } from '@/domain/cycles/cycle';
import type { LibraryEdit } from '@/domain/library/arrangement';
import type { Position } from '@/domain/reader/position';
import { parseSettings, type StoredSettings } from '@/domain/settings/settings';
import { openDownloadManager } from '@/services/downloads/manager';
import type { DownloadManager } from '@/services/downloads/types';
import { createInstalledBooks, type InstalledBooks } from '@/services/library/installedBooks';
import { openScanLibrary, type ScanLibrary } from '@/services/scans/scanLibrary';
import type { Services } from '@/services/services';
import { openSpeech, type Speech } from '@/services/speech/speech';
import { readCycles } from '@/services/storage/cycles';
import { openDatabase, type Database } from '@/services/storage/database';
import { readLaunchSnapshot, type LaunchSnapshot } from '@/services/storage/launchSnapshot';
import { readLibraryEdits } from '@/services/storage/libraryEdits';
import { readPositions } from '@/services/storage/positions';
import { readSettings } from '@/services/storage/settings';
import type { WordSearch } from '@/services/wordSearch/types';
import { openWordSearch } from '@/services/wordSearch/wordSearch';

import type { Resource } from './useCachedDocument';

export interface UserData {
  database: Database;
  settings: StoredSettings;
  cycles: CyclesBySlot;
  edits: LibraryEdit[];
  downloads: DownloadManager;
  scans: ScanLibrary;
  installedBooks: InstalledBooks;
  wordSearch: WordSearch;
  speech: Speech;
  lastPosition: Position | undefined;
}

interface Launch {
  snapshot: LaunchSnapshot | undefined;
  userData: Resource<UserData>;
}

async function loadUserData(services: Services): Promise<UserData> {
  const database = await openDatabase(await services.openSqlConnection());
  const [settings, cycles, edits, positions] = await Promise.all([
    readSettings(database),
    readCycles(database),
    readLibraryEdits(database),
    readPositions(database),
  ]);
  const downloads = await openDownloadManager({ ...services, database });
  const scans = await openScanLibrary(services, database);
  const installedBooks = createInstalledBooks(downloads, scans);
  const wordSearch = openWordSearch({ store: services.wordStore, books: installedBooks });
  const speech = await openSpeech(
    { ...services, database, scans, books: installedBooks },
    { settings: parseSettings(settings, services.systemPreferences), cycles, edits },
  );
  return {
    database,
    settings,
    cycles,
    edits,
    downloads,
    scans,
    installedBooks,
    wordSearch,
    speech,
    lastPosition: positions[0],
  };
}

/** Reads the launch snapshot and opens the database, in parallel and once per launch. */
export function useLaunch(): Launch {
  const services = useServices();
  const snapshotQuery = useQuery({
    queryKey: ['launchSnapshot'],
    queryFn: () => readLaunchSnapshot(services.keyValueStore),
  });
  const userDataQuery = useQuery({ queryKey: ['userData'], queryFn: () => loadUserData(services) });
  const userData = userDataQuery.data;
  useEffect(
    () => () => {
      userData?.speech.dispose();
      userData?.wordSearch.dispose();
      userData?.downloads.dispose();
      userData?.scans.dispose();
    },
    [userData],
  );
  return {
    snapshot: snapshotQuery.data,
    userData: {
      data: userData,
      error: userDataQuery.error,
      retry: () => void userDataQuery.refetch(),
    },
  };
}
