import { type ReactElement, type ReactNode } from 'react';

import { ArrangementProvider } from '@/context/ArrangementContext';
import { CyclesProvider } from '@/context/CyclesContext';
import { DownloadsProvider } from '@/context/DownloadsContext';
import { DatabaseContext } from '@/context/ServicesContext';
import { SettingsProvider } from '@/context/SettingsContext';
import { WordSearchContext } from '@/context/WordSearchContext';
import type { UserData } from '@/hooks/useLaunch';

/** Provides everything that was opened or read at launch. */
export function UserDataProvider({
  userData,
  children,
}: {
  userData: UserData;
  children: ReactNode;
}): ReactElement {
  const { database, settings, cycles, edits, downloads, wordSearch } = userData;
  return (
    <DatabaseContext value={database}>
      <SettingsProvider initialSettings={settings}>
        <CyclesProvider initialCycles={cycles}>
          <ArrangementProvider initialEdits={edits}>
            <DownloadsProvider manager={downloads}>
              <WordSearchContext value={wordSearch}>{children}</WordSearchContext>
            </DownloadsProvider>
          </ArrangementProvider>
        </CyclesProvider>
      </SettingsProvider>
    </DatabaseContext>
  );
}
