/** Every letter that occurs in a prefix. */
export const PREFIX_LETTERS = 'והבכלמשד';

const CONJUNCTIONS = ['', 'ו'];
const SUBORDINATORS = ['', 'ש', 'ד', 'כש', 'מש', 'לכש', 'כד', 'מד', 'לכד'];
/** The article contracts after bet, kaf and lamed, so only mem is written before it. */
const PREPOSITIONS = ['', 'ה', 'ב', 'כ', 'ל', 'מ', 'מה'];
const COMPOUND_PREPOSITIONS = ['כב', 'כל', 'כמ', 'מב', 'מל', 'למ', 'בד', 'לד'];

/** The sequences of letters that can be attached before a word, including the empty one. */
const PREFIXES: ReadonlySet<string> = new Set(
  CONJUNCTIONS.flatMap((conjunction) => [
    ...SUBORDINATORS.flatMap((subordinator) =>
      PREPOSITIONS.map((preposition) => conjunction + subordinator + preposition),
    ),
    ...COMPOUND_PREPOSITIONS.map((preposition) => conjunction + preposition),
  ]),
);

/** A single letter takes no prefix, because the result would nearly always be another word. */
const PREFIXABLE_WORD_PATTERN = /^[א-ת]{2}/;

export function acceptsPrefixes(queryWord: string): boolean {
  return PREFIXABLE_WORD_PATTERN.test(queryWord);
}

/** Lists every normalised word that `queryWord` matches. */
export function listWordForms(queryWord: string): string[] {
  return acceptsPrefixes(queryWord) ? Array.from(PREFIXES, (prefix) => prefix + queryWord) : [queryWord];
}

/** Returns whether `textWord` is one of `listWordForms(queryWord)`. */
export function isWordForm(textWord: string, queryWord: string): boolean {
  if (textWord === queryWord) return true;
  return (
    textWord.endsWith(queryWord) &&
    acceptsPrefixes(queryWord) &&
    PREFIXES.has(textWord.slice(0, -queryWord.length))
  );
}
