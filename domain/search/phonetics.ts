import { isHebrewSpelling } from './tokens';

/**
 * One way to pronounce a spelling. `phonemes` has one ASCII symbol a sound: `$` is sh, `x` is ch, `c` is tz
 * and `H` is a final h. A Hebrew letter with several sounds has an upper-case symbol of its own.
 */
export interface Pronunciation {
  spelling: string;
  isHebrew: boolean;
  phonemes: string;
  /** The consonant classes of `phonemes`. All spellings of a word, in either script, tend to share it. */
  key: string;
  /** Added to the cost of a match, for a pronunciation that is not the plain one. */
  cost: number;
}

const HEBREW_LETTERS = 'אבגדהוזחטיכלמנסעפצקרשת';
const HEBREW_PHONEMES = 'ABgdhWzxtYKlmnsEPckrST';

const PHONEMES_BY_LETTER: Record<string, string> = { c: 'k', q: 'k', j: 'y', w: 'v' };
[...HEBREW_LETTERS].forEach((letter, index) => {
  PHONEMES_BY_LETTER[letter] = HEBREW_PHONEMES.charAt(index);
});

/** The pairs of letters that spell one sound, by their first and second letter. */
const DIGRAPH_PHONEMES: Record<string, Record<string, string>> = {
  s: { h: '$' },
  c: { h: 'x' },
  k: { h: 'x' },
  t: { z: 'c', s: 'c', h: 't' },
  p: { h: 'f' },
  b: { h: 'v' },
  o: { o: 'u', u: 'u', i: 'o' },
  e: { e: 'i', i: 'e' },
  ו: { ו: 'v' },
};

/** Sounds that one tradition or another confuses. Vowels and the letters that stand for them have no class. */
const CONSONANT_CLASSES = ['bvB', 'kxhHK', 's$tczST', 'pfP', 'g', 'd', 'l', 'm', 'n', 'r'];
const VOWEL_PHONEMES = 'aeiouyAEWY';
export const KEY_LETTERS = CONSONANT_CLASSES.map((phonemes) => phonemes.charAt(0));

const KEY_LETTER_BY_PHONEME: Record<string, string> = {};
for (const phonemes of [...CONSONANT_CLASSES, VOWEL_PHONEMES]) {
  for (const phoneme of phonemes) {
    KEY_LETTER_BY_PHONEME[phoneme] = phonemes === VOWEL_PHONEMES ? '' : phonemes.charAt(0);
  }
}

/** The article or the conjunction, before a stem of at least three letters. */
const PARTICLE_PATTERN = /^(?:[וה]|h[ao]|ve)(?=...)/;
const PARTICLE_INITIALS = 'והhv';
const PARTICLE_COST = 3;

/** Other readings of a query's letters. */
const RESPELLINGS: readonly { cost: number; respell: (spelling: string) => string }[] = [
  // French: Chabbat, Meguila.
  { cost: 2, respell: (spelling) => spelling.replace(/ch/g, 'sh').replace(/gu(?=[ei])/g, 'g') },
  // A silent h that only lengthens a vowel: Ohr.
  { cost: 0, respell: (spelling) => spelling.replace(/([aeo])h(?=[^aeiou])/g, '$1') },
  // A dropped vowel that leaves a false digraph: Tshuva.
  { cost: 0, respell: (spelling) => spelling.replace(/t(?=sh)/g, 'te') },
  // A consonantal vav, written double or single: מצוות, מצות.
  { cost: 1, respell: (spelling) => spelling.replace(/וו/, 'ו') },
  { cost: 1, respell: (spelling) => spelling.replace(/([^ו])ו(?=[^ו])/, '$1וו') },
  // German: Schabbos.
  { cost: 1, respell: (spelling) => spelling.replace(/sch/g, 'sh') },
];

/** A vav is a consonant at the start of a word, and before a letter that carries its vowel. */
function isConsonantalVav(spelling: string, index: number): boolean {
  const next = spelling[index + 1];
  return index === 0 || next === 'א' || (next === 'ה' && index + 2 === spelling.length);
}

/** One pass builds both strings, because this runs for every word of the catalogue. */
function pronounceSpelling(spelling: string, cost: number): Pronunciation {
  const isHebrew = isHebrewSpelling(spelling);
  let phonemes = '';
  let key = '';
  let previousPhoneme = '';
  let previousKeyLetter = '';
  for (let index = 0; index < spelling.length; index += 1) {
    const letter = spelling[index] ?? '';
    const digraphPhoneme = DIGRAPH_PHONEMES[letter]?.[spelling[index + 1] ?? ''];
    if (digraphPhoneme) index += 1;
    const isFinalH = letter === 'h' && index === spelling.length - 1;
    const phoneme = digraphPhoneme ?? (isFinalH ? 'H' : (PHONEMES_BY_LETTER[letter] ?? letter));
    if (isHebrew || phoneme !== previousPhoneme) phonemes += phoneme;
    previousPhoneme = phoneme;

    const isVav = phoneme === 'W' && isConsonantalVav(spelling, index);
    const keyLetter = isVav ? 'b' : (KEY_LETTER_BY_PHONEME[phoneme] ?? phoneme);
    if (keyLetter === '' || keyLetter === previousKeyLetter) continue;
    key += keyLetter;
    previousKeyLetter = keyLetter;
  }
  // Transliterations disagree on a final guttural: Noah, Noach, Sara, Sarah.
  return { spelling, isHebrew, phonemes, key: previousKeyLetter === 'k' ? key.slice(0, -1) : key, cost };
}

/** Returns the plain pronunciation, and the one without a leading particle if there can be one. */
export function listPronunciations(spelling: string): Pronunciation[] {
  const plain = pronounceSpelling(spelling, 0);
  const particle = PARTICLE_INITIALS.includes(spelling[0] ?? '') && PARTICLE_PATTERN.exec(spelling)?.[0];
  if (!particle) return [plain];
  const stem = pronounceSpelling(spelling.slice(particle.length), PARTICLE_COST);
  stem.spelling = spelling;
  return [plain, stem];
}

export function listQueryPronunciations(spelling: string): Pronunciation[] {
  const pronunciations = listPronunciations(spelling);
  for (const { cost, respell } of RESPELLINGS) {
    const respelling = respell(spelling);
    if (respelling !== spelling) pronunciations.push(pronounceSpelling(respelling, cost));
  }
  return pronunciations;
}
