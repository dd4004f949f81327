import { createContext } from 'react';

import { selectByLanguage, type Language } from '@/domain/language';
import { getTranslator, type Translator } from '@/i18n/translator';

import { useRequiredContext } from './requiredContext';

export const LanguageContext = createContext<Language | null>(null);

interface Localization {
  language: Language;
  t: Translator;
  /** Chooses between the two languages of a value that the server sends in both. */
  localizeValue: <Value>(english: Value, hebrew: Value) => Value;
}

function createLocalization(language: Language): Localization {
  return {
    language,
    t: getTranslator(language),
    localizeValue: (english, hebrew) => selectByLanguage(language, english, hebrew),
  };
}

const LOCALIZATIONS: Record<Language, Localization> = {
  en: createLocalization('en'),
  he: createLocalization('he'),
};

export function useLocalization(): Localization {
  return LOCALIZATIONS[useRequiredContext(LanguageContext, 'LanguageContext')];
}
