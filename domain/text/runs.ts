import type { Language } from '@/domain/language';
import type { TextSpan } from '@/domain/library/types';

import type { RichText } from './richText';

export type Script = 'hebrew' | 'latin';

/** A maximal substring with one script and one set of styles. */
export interface TextRun {
  text: string;
  script: Script;
  styles: TextSpan['style'][];
}

const HEBREW_CHARACTERS = '\\u0591-\\u05F4\\uFB1D-\\uFB4F';
const LATIN_CHARACTERS = '0-9A-Za-z\\u00C0-\\u024F\\u1E00-\\u1EFF';
const HEBREW_PATTERN = new RegExp(`[${HEBREW_CHARACTERS}]`);

/** Matches from the first to the last character of a range in the script that is foreign to the language. */
const FOREIGN_RANGE_PATTERNS: Record<Language, RegExp> = {
  he: new RegExp(`[${LATIN_CHARACTERS}](?:[^${HEBREW_CHARACTERS}]*[${LATIN_CHARACTERS}])?`, 'g'),
  en: new RegExp(`[${HEBREW_CHARACTERS}](?:[^${LATIN_CHARACTERS}]*[${HEBREW_CHARACTERS}])?`, 'g'),
};

export function containsHebrew(text: string): boolean {
  return HEBREW_PATTERN.test(text);
}

export function getScript(language: Language): Script {
  return language === 'he' ? 'hebrew' : 'latin';
}

/** Splits `richText` at every change of style or script. Punctuation between two scripts takes the main script. */
export function splitIntoRuns({ text, spans, language }: RichText): TextRun[] {
  const mainScript = getScript(language);
  const foreignScript = mainScript === 'hebrew' ? 'latin' : 'hebrew';
  const foreignRanges = Array.from(text.matchAll(FOREIGN_RANGE_PATTERNS[language]), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
  const boundaries = new Set([text.length]);
  for (const range of [...spans, ...foreignRanges]) {
    boundaries.add(range.start).add(range.end);
  }
  boundaries.delete(0);

  const runs: TextRun[] = [];
  let start = 0;
  const containsStart = (range: { start: number; end: number }): boolean =>
    range.start <= start && start < range.end;
  for (const end of [...boundaries].sort((first, second) => first - second)) {
    runs.push({
      text: text.slice(start, end),
      script: foreignRanges.some(containsStart) ? foreignScript : mainScript,
      styles: spans.filter(containsStart).map((span) => span.style),
    });
    start = end;
  }
  return runs;
}
