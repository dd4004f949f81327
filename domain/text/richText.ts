import { getOtherLanguage, type Language } from '@/domain/language';
import type { Paragraph, TextSpan } from '@/domain/library/types';

/** Plain text in one language, with styles as UTF-16 ranges beside it. */
export interface RichText {
  language: Language;
  text: string;
  spans: readonly TextSpan[];
}

export type BilingualText = Pick<Paragraph, 'textHe' | 'textEn' | 'spansHe' | 'spansEn'>;

export function getRichText(source: BilingualText, language: Language): RichText | undefined {
  const text = language === 'he' ? source.textHe : source.textEn;
  const spans = language === 'he' ? source.spansHe : source.spansEn;
  return text ? { language, text, spans } : undefined;
}

/** Returns the text in `language`, or in the other language if it is absent. */
export function getPreferredRichText(source: BilingualText, language: Language): RichText {
  return (
    getRichText(source, language) ??
    getRichText(source, getOtherLanguage(language)) ?? { language, text: '', spans: [] }
  );
}

/** The quoted words that open a comment, up to a dash. A later dash is ordinary punctuation. */
const OPENING_WORDS_PATTERN = /^.{1,120}?(?= [-–—] )/;

/** Editions of Rashi and Tosafot on the Talmud end a comment's opening words with a dash instead of setting them bold. */
export function emphasizeOpeningWords(comment: RichText): RichText {
  if (comment.language !== 'he' || comment.spans.some(({ style }) => style === 'bold')) return comment;
  const end = OPENING_WORDS_PATTERN.exec(comment.text)?.[0].length;
  return end ? { ...comment, spans: [...comment.spans, { start: 0, end, style: 'bold' }] } : comment;
}
