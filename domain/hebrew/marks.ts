import type { Settings } from '@/domain/settings/settings';
import type { RichText } from '@/domain/text/richText';

export type MarkOptions = Pick<Settings, 'vowelMode' | 'showDots'>;

const CANTILLATION = '\\u0591-\\u05AF';
const VOWELS = '\\u05B0-\\u05BB\\u05C7';
const HOLAM = '\\u05B9';
const DAGESH = '\\u05BC';
/** Rafe, the shin and sin dots, and varika, which is a form of rafe. */
const OTHER_DOTS = '\\u05BF\\u05C1\\u05C2\\uFB1E';
/** Meteg, the upper and lower dots, and the joiners that only position marks. */
const MINOR_MARKS = '\\u05BD\\u05C4\\u05C5\\u034F\\u200C\\u200D';
const NON_VOWEL_MARKS = `[${CANTILLATION}${DAGESH}${OTHER_DOTS}${MINOR_MARKS}]`;
const ANY_MARK = `[${CANTILLATION}${VOWELS}${DAGESH}${OTHER_DOTS}${MINOR_MARKS}]`;

/** A vav that is itself a vowel: shuruk or holam. */
const VOWEL_VAV = `ו${NON_VOWEL_MARKS}*[${DAGESH}${HOLAM}]${NON_VOWEL_MARKS}*(?!${ANY_MARK})`;

/**
 * A vav with a dot and no vowel, with its marks in any order. Before another vowel vav it is a doubled
 * consonant instead, and the dot is a dagesh.
 */
const SHURUK = `ו${NON_VOWEL_MARKS}*${DAGESH}${NON_VOWEL_MARKS}*(?!${ANY_MARK}|${VOWEL_VAV})`;

const PRESENTATION_FORM_PATTERN = /[\uFB1D-\uFB4F]/g;
const CANTILLATION_PATTERN = new RegExp(`[${CANTILLATION}]+`, 'g');
const VOWEL_AND_CANTILLATION_PATTERN = new RegExp(`[${CANTILLATION}${VOWELS}${MINOR_MARKS}]+`, 'g');
const OTHER_DOTS_PATTERN = new RegExp(`[${OTHER_DOTS}]`, 'g');
const DAGESH_PATTERN = new RegExp(DAGESH, 'g');
const SHURUK_PATTERN = new RegExp(SHURUK, 'g');
const SHURUK_OR_DAGESH_PATTERN = new RegExp(`(${SHURUK})|${DAGESH}`, 'g');
/** Paseq and the inverted nun, which stand between words, with the spaces around them. */
const SEPARATOR_SIGN_PATTERN = /\s*[\u05C0\u05C6][\s\u05C0\u05C6]*/g;

function convertMarks(source: string, { vowelMode, showDots }: MarkOptions): string {
  let text = source.replace(PRESENTATION_FORM_PATTERN, (form) => form.normalize('NFKD'));
  if (!showDots) {
    text = text.replace(OTHER_DOTS_PATTERN, '');
    text =
      vowelMode === 'plain' ? text.replace(DAGESH_PATTERN, '') : text.replace(SHURUK_OR_DAGESH_PATTERN, '$1');
  }
  if (vowelMode === 'full') return text;
  if (vowelMode === 'vowels') return text.replace(CANTILLATION_PATTERN, '');
  return text
    .replace(SHURUK_PATTERN, (shuruk) => shuruk.replace(DAGESH_PATTERN, ''))
    .replace(VOWEL_AND_CANTILLATION_PATTERN, '')
    .replace(SEPARATOR_SIGN_PATTERN, ' ')
    .replace(/\u05BE/g, '-')
    .replace(/\u05C3/g, ':');
}

/**
 * Removes the marks that `options` hide, and moves the spans to match. The screen, braille and export all
 * go through this function. The dots switch alone governs dagesh, rafe and the shin and sin dots; the dot
 * of shuruk is a vowel.
 */
export function stripRichTextMarks(richText: RichText, options: MarkOptions): RichText {
  if (options.vowelMode === 'full' && options.showDots) return richText;
  const boundaries = new Set([
    ...richText.spans.flatMap((span) => [span.start, span.end]),
    richText.text.length,
  ]);
  const offsetsByBoundary = new Map<number, number>();
  let text = '';
  let start = 0;
  for (const end of [...boundaries].sort((first, second) => first - second)) {
    const segment = convertMarks(richText.text.slice(start, end), options);
    // A dropped sign can have its own span, which would leave a space on each side of it.
    text += start > 0 && /^$|\s$/.test(text.slice(-1)) ? segment.trimStart() : segment;
    offsetsByBoundary.set(end, text.length);
    start = end;
  }
  const spans = richText.spans
    .map((span) => ({
      ...span,
      start: offsetsByBoundary.get(span.start) ?? 0,
      end: offsetsByBoundary.get(span.end) ?? 0,
    }))
    .filter((span) => span.start < span.end);
  return { ...richText, text, spans };
}

export function stripMarks(text: string, options: MarkOptions): string {
  return stripRichTextMarks({ language: 'he', text, spans: [] }, options).text;
}
