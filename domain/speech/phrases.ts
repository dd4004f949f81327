import type { RichText } from '@/domain/text/richText';

import { extractLetters } from './points';
import { readToken } from './reading/readToken';
import { listTokens, type Boundary } from './reading/tokens';

export type SpeechLanguage = 'he' | 'yi';

export interface Phrase {
  language: SpeechLanguage;
  /** The words as they are said: Names substituted, and abbreviations and numbers written out. */
  words: readonly string[];
  /** What follows the phrase, which sets its intonation and its pause. `word` is a split for length alone. */
  boundary: Exclude<Boundary, 'joined'>;
}

/** About three seconds of speech, which bounds the time that one synthesis call blocks the thread. */
const MAX_PHRASE_LETTER_COUNT = 30;
/** A longer run of letters is no word, and is cut so that it fits in a phrase. */
const WORD_PATTERN = /(?:[א-ת][^א-ת ]*){1,24}/g;

/** The signs for an open and a closed paragraph, in brackets or after the end of a verse. */
const PARAGRAPH_SIGN_PATTERN = /[({[][פס][)}\]]|(\u05C3)\s*[פס](?=\s|$)/g;
/** Editions without ketiv markup print an unpointed ketiv, then the cantillated qere in square brackets. */
const BRACKETED_QERE_PATTERN = /(^|[\s\u05BE])[א-ת]+ \[([^\]]*[\u0591-\u05AF\u05BD][^\]]*)\]/g;
const QERE_BRACKET_PATTERN = /[[\]()]/g;

function selectSpokenText({ text, spans }: RichText): string {
  let spokenText = text;
  for (const { start, end, style } of spans) {
    if (style !== 'ketiv' && style !== 'qere') continue;
    const source = spokenText.slice(start, end);
    const replacement =
      style === 'ketiv' ? ' '.repeat(source.length) : source.replace(QERE_BRACKET_PATTERN, ' ');
    spokenText = spokenText.slice(0, start) + replacement + spokenText.slice(end);
  }
  if (spokenText.includes('[')) spokenText = spokenText.replace(BRACKETED_QERE_PATTERN, '$1$2');
  return spokenText.replace(PARAGRAPH_SIGN_PATTERN, '$1');
}

interface SpokenWord {
  text: string;
  letterCount: number;
  isJoined: boolean;
}

/** Splits a clause into the fewest phrases of about equal length, where possible not at a maqaf. */
function splitClause(words: readonly SpokenWord[]): string[][] {
  const totalCount = words.reduce((sum, word) => sum + word.letterCount, 0);
  const targetCount = totalCount / Math.ceil(totalCount / MAX_PHRASE_LETTER_COUNT);
  const groups: string[][] = [];
  let group: string[] = [];
  let letterCount = 0;
  let isJoined = false;
  for (const word of words) {
    const isFull = letterCount + word.letterCount > MAX_PHRASE_LETTER_COUNT;
    if (isFull || (letterCount >= targetCount && !isJoined)) {
      groups.push(group);
      group = [];
      letterCount = 0;
    }
    group.push(word.text);
    letterCount += word.letterCount;
    isJoined = word.isJoined;
  }
  return [...groups, group];
}

/** Splits Hebrew or Yiddish `text` into phrases. The ketiv, paragraph signs and other scripts are left out. */
export function splitPhrases(
  text: RichText,
  { language = 'he' }: { language?: SpeechLanguage } = {},
): Phrase[] {
  const tokens = listTokens(selectSpokenText(text));
  const phrases: Phrase[] = [];
  let clause: SpokenWord[] = [];
  tokens.forEach((token, index) => {
    const isYiddishWord = language === 'yi' && token.kind === 'word' && token.letters.length === 1;
    const reading = isYiddishWord ? token.text : readToken(tokens, index);
    for (const word of reading.match(WORD_PATTERN) ?? []) {
      const letterCount = word === token.text ? token.letters.length : extractLetters(word).length;
      clause.push({ text: word, letterCount, isJoined: token.boundary === 'joined' });
    }
    const isLast = index === tokens.length - 1;
    const boundary = isLast && token.boundary !== 'question' ? 'sentence' : token.boundary;
    if (boundary === 'joined' || boundary === 'word' || clause.length === 0) return;
    splitClause(clause).forEach((words, groupIndex, groups) => {
      phrases.push({ language, words, boundary: groupIndex === groups.length - 1 ? boundary : 'word' });
    });
    clause = [];
  });
  return phrases;
}
