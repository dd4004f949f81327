export const LANGUAGES = ['en', 'he'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Direction = 'ltr' | 'rtl';

export function getDirection(language: Language): Direction {
  return language === 'he' ? 'rtl' : 'ltr';
}

export function getOtherLanguage(language: Language): Language {
  return language === 'he' ? 'en' : 'he';
}

/** Returns the variant for `language` of a value that the server sends in both languages. */
export function selectByLanguage<Value>(language: Language, english: Value, hebrew: Value): Value {
  return language === 'he' ? hebrew : english;
}
