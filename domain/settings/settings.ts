import { z } from 'zod';

import { MAX_TEXT_SCALE, MIN_TEXT_SCALE } from '@/constants/limits';
import { LANGUAGES, type Language } from '@/domain/language';

export const THEME_NAMES = ['light', 'dark', 'trueBlack', 'blackOnWhite', 'highContrast'] as const;
export const TYPEFACE_NAMES = ['ezra', 'cardo', 'sans', 'rashi'] as const;
export const VOWEL_MODES = ['full', 'vowels', 'plain'] as const;
export const GRANULARITIES = ['whole', 'single'] as const;

export type ThemeName = (typeof THEME_NAMES)[number];
export type TypefaceName = (typeof TYPEFACE_NAMES)[number];
export type VowelMode = (typeof VOWEL_MODES)[number];
export type Granularity = (typeof GRANULARITIES)[number];

export interface SystemPreferences {
  language: Language;
  prefersDarkTheme: boolean;
}

const textScaleSchema = z.number().min(MIN_TEXT_SCALE).max(MAX_TEXT_SCALE).catch(MIN_TEXT_SCALE);

/** Each field has its own fallback, so that one missing or invalid value never resets the others. */
function createSettingsSchema(system: SystemPreferences) {
  return z.object({
    uiLang: z.enum(LANGUAGES).catch(system.language),
    textLang: z.enum(LANGUAGES).catch('he'),
    vowelMode: z.enum(VOWEL_MODES).catch('full'),
    showDots: z.boolean().catch(true),
    heScale: textScaleSchema,
    laScale: textScaleSchema,
    theme: z.enum(THEME_NAMES).catch(system.prefersDarkTheme ? 'dark' : 'light'),
    font: z.enum(TYPEFACE_NAMES).catch('ezra'),
    granularity: z.enum(GRANULARITIES).catch('whole'),
  });
}

export type Settings = z.infer<ReturnType<typeof createSettingsSchema>>;

/** The values that the user has set. The others follow the defaults and the system's preferences. */
export type StoredSettings = Record<string, unknown>;

export function parseSettings(storedSettings: StoredSettings, system: SystemPreferences): Settings {
  return createSettingsSchema(system).parse(storedSettings);
}
