// Hermes has no Intl.PluralRules; without it Hebrew's dual form would silently become the plural.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import type { Language } from '@/domain/language';

import { englishMessages } from './en';
import { hebrewMessages } from './he';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishMessages };
  }
}

export type Translator = TFunction;

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  initAsync: false,
  resources: { en: { translation: englishMessages }, he: { translation: hebrewMessages } },
  // Messages are rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
});

const TRANSLATORS: Record<Language, Translator> = { en: i18n.getFixedT('en'), he: i18n.getFixedT('he') };

export function getTranslator(language: Language): Translator {
  return TRANSLATORS[language];
}
