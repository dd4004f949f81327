import { distance } from 'fastest-levenshtein';

/** What a character error rate counts. No measure counts cantillation, which the recogniser leaves out. */
export const MEASURES = ['letters', 'vowels', 'everything'] as const;
export type Measure = (typeof MEASURES)[number];

export interface Comparison {
  expected: string;
  actual: string;
}

const REMOVED_CHARACTERS: Record<Measure, RegExp> = {
  letters: /[^\u05D0-\u05EA]/g,
  vowels: /[^\u05D0-\u05EA\u05B0-\u05BC\u05BF\u05C1\u05C2]/g,
  everything: /[\u0591-\u05AF\u05BD\u05C0\u05C4\u05C5\u034F\u200C-\u200F]/g,
};

/** Code points that print alike. */
const EQUIVALENTS: readonly (readonly [RegExp, string])[] = [
  [/\u05F0/g, 'וו'],
  [/\u05F1/g, 'וי'],
  [/\u05F2/g, 'יי'],
  [/\u05C7/g, '\u05B8'],
  [/\u05BA/g, '\u05B9'],
  [/[״“”„]/g, '"'],
  [/[׳‘’]/g, "'"],
  [/\u05BE/g, '-'],
  [/\u05C3/g, ':'],
];

function normalizeText(text: string, measure: Measure): string {
  let normalized = text;
  for (const [pattern, replacement] of EQUIVALENTS) normalized = normalized.replace(pattern, replacement);
  return normalized.normalize('NFKD').replace(REMOVED_CHARACTERS[measure], '').replace(/\s+/g, ' ').trim();
}

/** Returns the summed Levenshtein distance as a percentage of the summed length of the expected texts. */
export function getErrorRate(comparisons: readonly Comparison[], measure: Measure): number {
  let errorCount = 0;
  let length = 0;
  for (const { expected, actual } of comparisons) {
    const reference = normalizeText(expected, measure);
    errorCount += distance(reference, normalizeText(actual, measure));
    length += reference.length;
  }
  return (100 * errorCount) / length;
}

/** Like `getErrorRate` for letters, but compares each expected passage with its closest part of the actual text. */
export function getPassageErrorRate(comparisons: readonly Comparison[]): number {
  let errorCount = 0;
  let length = 0;
  for (const { expected, actual } of comparisons) {
    const passage = normalizeText(expected, 'letters');
    errorCount += getSubstringDistance(passage, normalizeText(actual, 'letters'));
    length += passage.length;
  }
  return (100 * errorCount) / length;
}

/** Sellers' algorithm: the least edit distance between `pattern` and any substring of `text`. */
function getSubstringDistance(pattern: string, text: string): number {
  let previous = new Int32Array(text.length + 1);
  for (let row = 1; row <= pattern.length; row += 1) {
    const current = new Int32Array(text.length + 1).fill(row);
    for (let column = 1; column <= text.length; column += 1) {
      const substitution = (previous[column - 1] ?? 0) + (pattern[row - 1] === text[column - 1] ? 0 : 1);
      current[column] = Math.min(substitution, (previous[column] ?? 0) + 1, (current[column - 1] ?? 0) + 1);
    }
    previous = current;
  }
  return Math.min(...previous);
}
