// The patterns are matched against `Token.spelling`, which has no final letter forms.
const CONNECTIVE_PATTERN = /^(?:on|of|the|to|and|for|in|a|al|ha|ho|ve|shel|על|של)$/;
const DISAMBIGUATOR_PATTERN = /^(?:para?sh(?:a[sth]?|os?)|sedra|פרשת|פרשה|פ|hil[ck]?ho[st]|laws|הלכות|הל)$/;
const CLASSIFIER_PATTERN = new RegExp(
  `^(?:${[
    'sei?fer|book|chumash|navi|ספר|חומש|נביא',
    'm[ae]ss?e[ck]?h(?:e[st]h?|t[ao])|tractate|מסכת|מס',
    'megill?a[st]|מגי?לת',
    'perek|chapter|פרק',
    'pei?rush|commentary|פי?רוש',
    'rabbi|rav|reb|rabb?ei?nu|רבי|רבי?נו',
    'nusa[ck]?h|נוסח',
  ].join('|')})$`,
);

/**
 * A word that people add or leave out freely. A classifier, such as `tractate`, says what kind
 * of name follows, so a name that includes it is the better match. A disambiguator does so more strongly:
 * `parashat Shoftim` is not Judges, and `hilchot Shabbat` is not the tractate.
 */
export type FillerKind = 'connective' | 'classifier' | 'disambiguator';

export function getFillerKind(spelling: string): FillerKind | undefined {
  if (CONNECTIVE_PATTERN.test(spelling)) return 'connective';
  if (DISAMBIGUATOR_PATTERN.test(spelling)) return 'disambiguator';
  return CLASSIFIER_PATTERN.test(spelling) ? 'classifier' : undefined;
}
