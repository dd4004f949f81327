import { DAGESH, extractLetters, HIRIQ, KAMATZ, PATACH, RAFE, SIN_DOT } from '../points';
import { getConsonant } from './letters';
import type { Consonant, Pronunciation, Syllable, Vowel } from './phonemes';

type Sound = { consonant: Consonant } | { vowel: Vowel };

/** Letters and points that only words from Hebrew have. These words keep their Hebrew spelling. */
const HEBREW_SPELLING_PATTERN = new RegExp(
  `[חת\\u05B0-\\u05B3\\u05B5\\u05B6\\u05B9\\u05BB${SIN_DOT}]|ב${RAFE}|כ${DAGESH}|ה$|[^אי][${PATACH}${KAMATZ}]|[^י]${HIRIQ}`,
);
/** Groups: a letter or digraph, and its points. */
const GRAPHEME_PATTERN = new RegExp(`(וו|וי(?!${HIRIQ})|יי(?!${HIRIQ})|[א-ת])([^א-ת]*)`, 'g');
const VOWEL_LETTER_PATTERN = /^(?:[אעי]|ו(?!ו))/;
const UNSTRESSED_PREFIX_PATTERN = /^(?:גע|בא|פאר|דער|צע|אנט|אזוי|אוועק|אר(?=ו[יםנ]|יי|יב|אפ))/;
const ONSET_CLUSTER_PATTERN = /^ʃ?[ptkbdgfʃ][lrv]$|^ʃ[ptmn]$/;

/** Returns whether a word of a Yiddish text is spelled by sound, rather than as in Hebrew. */
export function hasYiddishSpelling(word: string): boolean {
  return !HEBREW_SPELLING_PATTERN.test(word) && /[אעיו]/.test(word);
}

function readGrapheme(letters: string, marks: string, rest: string, isAfterVowel: boolean): Sound[] {
  switch (letters) {
    case 'וו':
      return [{ consonant: 'v' }];
    case 'וי':
      return [{ vowel: 'holam' }];
    case 'יי':
      return marks.includes(PATACH) ? [{ vowel: 'patach' }, { consonant: 'j' }] : [{ vowel: 'tsere' }];
    case 'ו':
      return [{ vowel: 'shuruk' }];
    case 'ע':
      return [{ vowel: 'segol' }];
    case 'י':
      return !marks && isAfterVowel && VOWEL_LETTER_PATTERN.test(rest)
        ? [{ consonant: 'j' }]
        : [{ vowel: 'hiriq' }];
    case 'א':
      if (marks.includes(KAMATZ)) return [{ vowel: 'closedKamatz' }];
      return !marks && /^(?:י|ו(?!ו))/.test(rest) ? [] : [{ vowel: 'patach' }];
    default: {
      // Bet is a stop unless it has a rafe, and pe is one only with a dagesh.
      const hasDagesh = letters === 'ב' || marks.includes(DAGESH);
      const consonant = getConsonant({ character: letters, hasDagesh, isSin: false });
      return consonant ? [{ consonant }] : [];
    }
  }
}

function listSounds(word: string): Sound[] {
  const sounds: Sound[] = [];
  // An initial double yod is a consonant and a vowel, as in yidish.
  const spelling = word.replace(/^יי(?![^א-ת])/, `יי${HIRIQ}`);
  for (const match of spelling.matchAll(GRAPHEME_PATTERN)) {
    const [source, letters = '', marks = ''] = match;
    const isAfterVowel = match.index === 0 || 'vowel' in (sounds.at(-1) ?? {});
    sounds.push(...readGrapheme(letters, marks, spelling.slice(match.index + source.length), isAfterVowel));
  }
  return sounds;
}

/** Returns the pronunciation of a normalised Yiddish word. The stress is on the first syllable of the stem. */
export function pronounceYiddish(word: string): Pronunciation {
  const syllables: Syllable[] = [];
  let consonants: Consonant[] = [];
  for (const sound of listSounds(word)) {
    if ('consonant' in sound) {
      consonants.push(sound.consonant);
      continue;
    }
    const onsetLength = ONSET_CLUSTER_PATTERN.test(consonants.slice(-2).join('')) ? 2 : 1;
    syllables.at(-1)?.coda.push(...consonants.splice(0, consonants.length - onsetLength));
    syllables.push({ onset: consonants, vowel: sound.vowel, coda: [] });
    consonants = [];
  }
  const last = syllables.at(-1);
  if (!last) return { syllables: [{ onset: consonants, vowel: 'sheva', coda: [] }], stressIndex: 0 };
  last.coda.push(...consonants);

  const hasWeakEnding = syllables.length === 2 && /^(?:גע|דער).?ע[רנןל]$/.test(extractLetters(word));
  const hasPrefix =
    syllables.length > 1 && !hasWeakEnding && UNSTRESSED_PREFIX_PATTERN.test(extractLetters(word));
  const stressIndex = hasPrefix ? 1 : 0;
  syllables.forEach((syllable, index) => {
    if (syllable.vowel === 'segol' && index !== stressIndex) syllable.vowel = 'sheva';
  });
  return { syllables, stressIndex };
}
