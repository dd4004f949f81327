import { isPrayerBook } from '@/domain/library/catalog';
import type { Paragraph, Section, TextSpan } from '@/domain/library/types';

type TextRange = Pick<TextSpan, 'start' | 'end'>;

const VOWEL_PATTERN = /[\u05B0-\u05BB]/;
const LETTER_PATTERN = /[א-תa-z]/i;
/** The Divine Name is often printed without vowels inside a vowelled prayer. */
const DIVINE_NAME_PATTERN = /^[ובלכמ]?(יי|יהוה|ה['׳])[^א-ת]*$/;

/** Returns the runs of words that are wholly in small print and have no vowels. */
function listInstructionRanges(text: string, spans: readonly TextSpan[]): TextRange[] {
  const smallSpans = spans.filter(({ style }) => style === 'small');
  if (smallSpans.length === 0) return [];
  const ranges: TextRange[] = [];
  let isInRun = false;
  for (const { 0: word, index: start } of text.matchAll(/\S+/g)) {
    const end = start + word.length;
    const isInstruction =
      !VOWEL_PATTERN.test(word) && smallSpans.some((span) => span.start <= start && end <= span.end);
    const lastRange = ranges.at(-1);
    if (isInstruction && isInRun && lastRange) lastRange.end = end;
    else if (isInstruction) ranges.push({ start, end });
    isInRun = isInstruction;
  }
  return ranges.filter(({ start, end }) => {
    const content = text.slice(start, end);
    return LETTER_PATTERN.test(content) && !/^[([]/.test(content) && !DIVINE_NAME_PATTERN.test(content);
  });
}

function addBrackets(source: string | null, sourceSpans: TextSpan[]): [string | null, TextSpan[]] {
  if (source === null) return [source, sourceSpans];
  let text = source;
  let spans = sourceSpans;
  // From the end, so that the offsets of the remaining ranges stay valid.
  for (const { start, end } of listInstructionRanges(source, sourceSpans).reverse()) {
    text = `${text.slice(0, start)}[${text.slice(start, end)}]${text.slice(end)}`;
    const shiftOffset = (offset: number): number =>
      offset + (offset > start ? 1 : 0) + (offset >= end ? 1 : 0);
    spans = spans.map((span) => ({ ...span, start: shiftOffset(span.start), end: shiftOffset(span.end) }));
  }
  return [text, spans];
}

function hasVowelledSmallPrint({ textHe, spansHe }: Paragraph): boolean {
  return spansHe.some(
    ({ style, start, end }) => style === 'small' && VOWEL_PATTERN.test(textHe?.slice(start, end) ?? ''),
  );
}

/**
 * Puts a prayer book's instructions in square brackets, since braille has no small print. Small print with
 * vowels is a prayer that is said only sometimes, and so may be the small print of its translation.
 */
export function bracketInstructions(section: Section): Section {
  if (!isPrayerBook(section.categoryId)) return section;
  const paragraphs = section.paragraphs.map((paragraph): Paragraph => {
    const [textHe, spansHe] = addBrackets(paragraph.textHe, paragraph.spansHe);
    if (hasVowelledSmallPrint(paragraph)) return { ...paragraph, textHe, spansHe };
    const [textEn, spansEn] = addBrackets(paragraph.textEn, paragraph.spansEn);
    return { ...paragraph, textHe, spansHe, textEn, spansEn };
  });
  return { ...section, paragraphs };
}
