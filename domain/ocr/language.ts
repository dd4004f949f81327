const NON_LETTER = /[^\u05D0-\u05EA\u05F0-\u05F2\s\u05BE-]/g;
const WORD_SEPARATOR = /[\s\u05BE-]+/;

/** Frequent Yiddish words that are rare or absent in Hebrew and Aramaic. */
const YIDDISH_WORDS = new Set(
  'און איז דער די דאס ניט נישט האט האב מיט פון אויף צו זיך ער זי וואס װאס איך מיר זיין זײן ווי װי פאר אויך זיי זײ'.split(
    ' ',
  ),
);

/** Far below their share of Yiddish prose, so that Yiddish with many Hebrew quotations still counts. */
const MIN_YIDDISH_WORD_SHARE = 0.08;

export function detectScanLanguage(text: string): 'he' | 'yi' {
  const words = text.normalize('NFD').replace(NON_LETTER, '').split(WORD_SEPARATOR).filter(Boolean);
  const yiddishWords = words.filter((word) => YIDDISH_WORDS.has(word));
  // Aramaic repeats one of the words, so a single distinct word is no evidence.
  if (new Set(yiddishWords).size < 2) return 'he';
  return yiddishWords.length / words.length >= MIN_YIDDISH_WORD_SHARE ? 'yi' : 'he';
}
