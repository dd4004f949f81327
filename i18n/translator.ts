// Hermes has no Intl.PluralRules; without it Hebrew's dual form would silently become the plural.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import type { Language } from '@/domain/language';

import * as messages from './messages';

type EnglishMessages = { [Feature in keyof typeof messages]: (typeof messages)[Feature]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishMessages };
  }
}

export type Translator = TFunction;

function collectMessages(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(messages).map(([feature, bilingual]) => [feature, bilingual[language]]),
  );
}

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  initAsync: false,
  resources: { en: { translation: collectMessages('en') }, he: { translation: collectMessages('he') } },
  // Messages are rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
});

const TRANSLATORS: Record<Language, Translator> = { en: i18n.getFixedT('en'), he: i18n.getFixedT('he') };

export function getTranslator(language: Language): Translator {
  return TRANSLATORS[language];
}
