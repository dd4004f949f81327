import type { CyclesBySlot } from '@/domain/cycles/cycle';
import type { LibraryEdit } from '@/domain/library/arrangement';
import type { Position } from '@/domain/reader/position';
import { parseSettings, type StoredSettings } from '@/domain/settings/settings';

import { discardInterruptedBackups } from './backup/backups';
import { openDownloadManager } from './downloads/manager';
import type { DownloadManager } from './downloads/types';
import { createInstalledBooks, type InstalledBooks } from './library/installedBooks';
import { openScanLibrary, type ScanLibrary } from './scans/scanLibrary';
import type { Services } from './services';
import { openSpeech, type Speech } from './speech/speech';
import { readCycles } from './storage/cycles';
import type { Database } from './storage/database';
import { readLibraryEdits } from './storage/libraryEdits';
import { readPositions } from './storage/positions';
import { readSettings } from './storage/settings';
import type { WordSearch } from './wordSearch/types';
import { openWordSearch } from './wordSearch/wordSearch';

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
  /** Stops all background work. The data may be opened again once this resolves. */
  dispose(): Promise<void>;
}

/** Reads what the first screen needs, and resumes the background work. */
export async function openUserData(services: Services, database: Database): Promise<UserData> {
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
  discardInterruptedBackups({ ...services, scans }).catch((error: unknown) =>
    console.warn('the temporary data of a backup was not deleted', error),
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
    dispose() {
      speech.dispose();
      downloads.dispose();
      scans.dispose();
      return wordSearch.dispose();
    },
  };
}
