import type { Paragraph, Section, TextSpan } from '@/domain/library/types';

const PRAYER_BOOK_CATEGORY_PATTERN = /^liturgy\.siddur($|\.)/;

/** Returns the ranges of small print, with those that touch or overlap merged. */
function listSmallRanges(spans: readonly TextSpan[]): { start: number; end: number }[] {
  const ranges: { start: number; end: number }[] = [];
  for (const { start, end } of spans
    .filter(({ style }) => style === 'small')
    .sort((first, second) => first.start - second.start)) {
    const previous = ranges.at(-1);
    if (previous && start <= previous.end + 1) previous.end = Math.max(previous.end, end);
    else ranges.push({ start, end });
  }
  return ranges;
}

function bracketSmallPrint(source: string | null, sourceSpans: TextSpan[]): [string | null, TextSpan[]] {
  if (source === null) return [source, sourceSpans];
  let text = source;
  let spans = sourceSpans;
  // From the end, so that the offsets of the remaining ranges stay valid.
  for (const range of listSmallRanges(sourceSpans).reverse()) {
    const content = text.slice(range.start, range.end);
    const isWholeWords = !/[א-תa-z\u0591-\u05C7]/i.test(
      `${text[range.start - 1] ?? ''}${text[range.end] ?? ''}`.replace(/[־׃]/g, ''),
    );
    if (!isWholeWords || /^[([]/.test(content) || !/[א-תa-z]/i.test(content)) continue;
    text = `${text.slice(0, range.start)}[${content}]${text.slice(range.end)}`;
    const shiftOffset = (offset: number): number =>
      offset + (offset > range.start ? 1 : 0) + (offset >= range.end ? 1 : 0);
    spans = spans.map((span) => ({ ...span, start: shiftOffset(span.start), end: shiftOffset(span.end) }));
  }
  return [text, spans];
}

/** A prayer book prints its instructions small. Braille has no small print, so they also get square brackets. */
export function bracketInstructions(section: Section): Section {
  if (!PRAYER_BOOK_CATEGORY_PATTERN.test(section.categoryId)) return section;
  const paragraphs = section.paragraphs.map((paragraph): Paragraph => {
    const [textHe, spansHe] = bracketSmallPrint(paragraph.textHe, paragraph.spansHe);
    const [textEn, spansEn] = bracketSmallPrint(paragraph.textEn, paragraph.spansEn);
    return { ...paragraph, textHe, spansHe, textEn, spansEn };
  });
  return { ...section, paragraphs };
}
