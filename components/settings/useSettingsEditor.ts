import { useSaveReporter } from '@/components/common/useSaveReporter';
import { useSettings } from '@/context/SettingsContext';
import type { Settings } from '@/domain/settings/settings';

/** Returns the settings and a function that changes them at once and reports a failed write. */
export function useSettingsEditor(): [Settings, (changes: Partial<Settings>) => void] {
  const { settings, updateSettings } = useSettings();
  const reportSave = useSaveReporter();
  return [settings, (changes) => reportSave(updateSettings(changes))];
}
