import { getCalendars, getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

import { isIsraelTimeZone } from '@/domain/schedules/dates';
import type { SystemPreferences } from '@/domain/settings/settings';

/** Older Android versions report Hebrew by its withdrawn code, `iw`. */
const HEBREW_LANGUAGE_CODES = ['he', 'iw'];

export function getSystemPreferences(): SystemPreferences {
  return {
    language: HEBREW_LANGUAGE_CODES.includes(getLocales()[0].languageCode ?? '') ? 'he' : 'en',
    prefersDarkTheme: Appearance.getColorScheme() === 'dark',
    isIsrael: isIsraelTimeZone(getCalendars()[0].timeZone),
  };
}
