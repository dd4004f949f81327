import { type ReactElement, type ReactNode } from 'react';

import { ArrangementProvider } from '@/context/ArrangementContext';
import { CyclesProvider } from '@/context/CyclesContext';
import { DownloadsProvider } from '@/context/DownloadsContext';
import { InstalledBooksContext } from '@/context/InstalledBooksContext';
import { ScansContext } from '@/context/ScansContext';
import { DatabaseContext } from '@/context/ServicesContext';
import { SettingsProvider } from '@/context/SettingsContext';
import { SpeechProvider } from '@/context/SpeechContext';
import { WordSearchContext } from '@/context/WordSearchContext';
import type { UserData } from '@/services/userData';

/** Provides everything that was opened or read at launch. */
export function UserDataProvider({
  userData,
  children,
}: {
  userData: UserData;
  children: ReactNode;
}): ReactElement {
  const { database, settings, cycles, edits, downloads, scans, installedBooks, wordSearch } = userData;
  return (
    <DatabaseContext value={database}>
      <SettingsProvider initialSettings={settings}>
        <CyclesProvider initialCycles={cycles}>
          <ArrangementProvider initialEdits={edits}>
            <DownloadsProvider manager={downloads}>
              <ScansContext value={scans}>
                <InstalledBooksContext value={installedBooks}>
                  <WordSearchContext value={wordSearch}>
                    <SpeechProvider speech={userData.speech}>{children}</SpeechProvider>
                  </WordSearchContext>
                </InstalledBooksContext>
              </ScansContext>
            </DownloadsProvider>
          </ArrangementProvider>
        </CyclesProvider>
      </SettingsProvider>
    </DatabaseContext>
  );
}
