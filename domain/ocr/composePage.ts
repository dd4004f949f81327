import { removeStrayMarks } from './decoding/marks';
import type { PageFrame } from './detection/pageFrame';
import { detectScanLanguage } from './language';
import { findCutOffEdges, removeFacingPage } from './layout/imageEdges';
import { attachLabels, separateMargins } from './layout/margins';
import { orderRegions } from './layout/readingOrder';
import { groupRegions } from './layout/regions';
import { isText, judgeLegibility } from './quality';
import type { Steps } from './steps';
import { createBlock } from './text/blocks';
import { findParagraphs } from './text/paragraphs';
import { getLineText, getTypicalBodyHeight, type RecognizedLine, type TextLine } from './textLine';
import type { RecognizedBlock, RecognizedPage } from './types';

/** The lines of a page in one orientation, in the coordinates of `frame`. */
export interface PageReading {
  frame: PageFrame;
  lines: RecognizedLine[];
  rules: TextLine[];
}

/** A page together with the text that a book leaves out: running heads, page numbers and catchwords. */
export interface PageTranscript extends RecognizedPage {
  header: string[];
  footer: string[];
}

export function* composePage({ frame, lines, rules }: PageReading): Steps<PageTranscript> {
  const readLines = lines.filter(isText);
  const cleanLines = removeStrayMarks(readLines);
  yield;
  const textLines = attachLabels(readLines.map((line, index) => ({ ...line, ...cleanLines[index] })));
  const regions = removeFacingPage(yield* groupRegions(textLines), frame);
  yield;
  const pageLines = regions.flatMap((region) => region.lines);
  const bodyHeight = getTypicalBodyHeight(pageLines);
  const { header, body, footer } = separateMargins(regions, bodyHeight);
  const paragraphs = yield* findParagraphs(yield* orderRegions(body, rules), bodyHeight);

  const text = pageLines.map(getLineText).join(' ');
  const language = detectScanLanguage(text);
  const blocks: RecognizedBlock[] = [];
  for (const paragraph of paragraphs) {
    yield;
    blocks.push(createBlock(paragraph, language, bodyHeight));
  }
  const legibility = judgeLegibility(lines, text);
  const hasText = legibility !== 'noText';
  return {
    header: hasText ? header.map(getLineText) : [],
    blocks: hasText ? blocks : [],
    footer: hasText ? footer.map(getLineText) : [],
    endsMidParagraph: hasText && (paragraphs.at(-1)?.isOpen ?? false),
    quarterTurns: hasText ? frame.quarterTurns : 0,
    quality: { legibility, cutOffEdges: hasText ? findCutOffEdges(regions, frame) : [] },
  };
}
