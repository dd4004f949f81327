import { createContext, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { parseSettings, type Settings, type StoredSettings } from '@/domain/settings/settings';
import { writeLaunchSnapshot } from '@/services/storage/launchSnapshot';
import { writeSettings } from '@/services/storage/settings';

import { useRequiredContext } from './requiredContext';
import { useDatabase, useServices } from './ServicesContext';

interface SettingsContextValue {
  settings: Settings;
  /** Applies `changes` at once, and rejects if they could not be stored. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

const SettingsContext = createContext<SettingsContextValue | null>(null);

interface SettingsProviderProps {
  initialSettings: StoredSettings;
  children: ReactNode;
}

export function SettingsProvider({ initialSettings, children }: SettingsProviderProps): ReactElement {
  const { keyValueStore, systemPreferences } = useServices();
  const database = useDatabase();
  const [storedSettings, setStoredSettings] = useState(initialSettings);

  useEffect(() => {
    void writeLaunchSnapshot(keyValueStore, 'settings', storedSettings);
  }, [keyValueStore, storedSettings]);

  const value = useMemo<SettingsContextValue>(
    () => ({
      settings: parseSettings(storedSettings, systemPreferences),
      updateSettings(changes) {
        setStoredSettings((current) => ({ ...current, ...changes }));
        return writeSettings(database, changes);
      },
    }),
    [database, storedSettings, systemPreferences],
  );
  return <SettingsContext value={value}>{children}</SettingsContext>;
}

export function useSettings(): SettingsContextValue {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}
