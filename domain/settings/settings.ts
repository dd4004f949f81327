import { z } from 'zod';

import { MAX_TEXT_SCALE, MIN_TEXT_SCALE } from '@/constants/limits';
import { CHART_NAMES } from '@/domain/braille/charts';
import { HEBREW_OUTPUT_MODES } from '@/domain/braille/label';
import { DEFAULT_PAGE_SIZE, PAGE_SIZE_LIMITS, type PageSize } from '@/domain/braille/pageSize';
import { KEYBOARD_TYPES } from '@/domain/display/models';
import { LANGUAGES, type Language } from '@/domain/language';
import { RITES } from '@/domain/prayer/types';
import { SCHEDULE_IDS } from '@/domain/schedules/types';
import { ACCENTS } from '@/domain/speech/accent';

export const THEME_NAMES = ['light', 'dark', 'trueBlack', 'blackOnWhite', 'highContrast'] as const;
export const TYPEFACE_NAMES = ['ezra', 'cardo', 'sans', 'rashi'] as const;
export const VOWEL_MODES = ['full', 'vowels', 'plain'] as const;
export const VOWEL_OVERRIDES = ['inherit', 'on', 'off'] as const;
export const SPEECH_MODES = ['textOnly', 'withCommentary'] as const;
export const SPEECH_SPEEDS = [0.5, 0.6, 0.7, 0.8, 0.9, 1, 1.1, 1.25, 1.5, 1.75, 2] as const;
export const GRANULARITIES = ['whole', 'single'] as const;

export type ThemeName = (typeof THEME_NAMES)[number];
export type TypefaceName = (typeof TYPEFACE_NAMES)[number];
export type VowelMode = (typeof VOWEL_MODES)[number];
export type Granularity = (typeof GRANULARITIES)[number];

export interface SystemPreferences {
  language: Language;
  prefersDarkTheme: boolean;
  isIsrael: boolean;
}

const textScaleSchema = z.number().min(MIN_TEXT_SCALE).max(MAX_TEXT_SCALE).catch(MIN_TEXT_SCALE);

function createPageSizeSchema(name: keyof PageSize) {
  return z
    .int()
    .min(PAGE_SIZE_LIMITS[name].min)
    .max(PAGE_SIZE_LIMITS[name].max)
    .catch(DEFAULT_PAGE_SIZE[name]);
}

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
    /** By book id. A book with no entry follows `vowelMode`. */
    vowelOverrides: z.record(z.string(), z.enum(VOWEL_OVERRIDES)).catch({}),
    cellCount: z.int().positive().catch(40),
    keyboardType: z.enum(KEYBOARD_TYPES).catch('perkins'),
    hasRoutingKeys: z.boolean().catch(true),
    hebrewOutput: z.enum(HEBREW_OUTPUT_MODES).catch('text'),
    brailleChart: z.enum(CHART_NAMES).catch('default'),
    showLabelPrefix: z.boolean().catch(false),
    wasDisplaySetupOffered: z.boolean().catch(false),
    rite: z.enum(RITES).catch('ashkenaz'),
    isIsrael: z.boolean().catch(system.isIsrael),
    /** In the order in which they were pinned. */
    pinnedSchedules: z.array(z.enum(SCHEDULE_IDS)).catch([]),
    recentSearches: z.array(z.string()).catch([]),
    accent: z.enum(ACCENTS).catch('litvish'),
    speed: z
      .number()
      .min(Math.min(...SPEECH_SPEEDS))
      .max(Math.max(...SPEECH_SPEEDS))
      .catch(1),
    readAloudMode: z.enum(SPEECH_MODES).catch('textOnly'),
    continueChapter: z.boolean().catch(true),
    cellsPerLine: createPageSizeSchema('cellsPerLine'),
    linesPerPage: createPageSizeSchema('linesPerPage'),
  });
}

export type Settings = z.infer<ReturnType<typeof createSettingsSchema>>;

/** The values that the user has set. The others follow the defaults and the system's preferences. */
export type StoredSettings = Record<string, unknown>;

export function parseSettings(storedSettings: StoredSettings, system: SystemPreferences): Settings {
  return createSettingsSchema(system).parse(storedSettings);
}

/** Returns the marks to show in one book, whose menu can turn its vowels on or off. */
export function getBookMarkOptions(
  { vowelMode, showDots, vowelOverrides }: Settings,
  bookId: string,
): Pick<Settings, 'vowelMode' | 'showDots'> {
  const override = vowelOverrides[bookId];
  if (override === 'off') return { vowelMode: 'plain', showDots };
  return { vowelMode: override === 'on' && vowelMode === 'plain' ? 'vowels' : vowelMode, showDots };
}
