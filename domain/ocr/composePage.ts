import { removeStrayMarks } from './decoding/marks';
import { getQuarterTurns, type PageFrame } from './detection/pageFrame';
import { detectScanLanguage } from './language';
import { findCutOffEdges, removeFacingPage } from './layout/imageEdges';
import { separateMargins } from './layout/margins';
import { orderRegions } from './layout/readingOrder';
import { groupRegions } from './layout/regions';
import { removeNoise, resolveLabels } from './layout/strayLines';
import { judgeLegibility } from './quality';
import { mapInSteps, type Steps } from './steps';
import { createBlock } from './text/blocks';
import { findParagraphs } from './text/paragraphs';
import { getLineText, getTypicalBodyHeight, type RecognizedLine, type TextLine } from './textLine';
import type { RecognizedPage } from './types';

const MAX_SAMPLE_LINE_COUNT = 60;
const LANGUAGE_SAMPLE_LENGTH = 2000;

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

/** Works on interleaved samples of the page, each of which is short enough for one step and still typical of it. */
function* cleanMarks(lines: readonly RecognizedLine[]): Steps<RecognizedLine[]> {
  const sampleCount = Math.ceil(lines.length / MAX_SAMPLE_LINE_COUNT);
  const cleanLines: RecognizedLine[] = [];
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex += 1) {
    const sample = lines.filter((_, index) => index % sampleCount === sampleIndex);
    const cleaned = removeStrayMarks(sample);
    cleanLines.push(...sample.map((line, index) => ({ ...line, ...cleaned[index] })));
    yield;
  }
  return cleanLines;
}

export function* composePage({ frame, lines, rules }: PageReading): Steps<PageTranscript> {
  const textLines = yield* resolveLabels(yield* cleanMarks(yield* removeNoise(lines)));
  const regions = removeFacingPage(yield* groupRegions(textLines), frame);
  yield;
  const pageLines = regions.flatMap((region) => region.lines);
  const bodyHeight = getTypicalBodyHeight(pageLines);
  const { header, body, footer } = separateMargins(regions, bodyHeight);
  const paragraphs = yield* findParagraphs(yield* orderRegions(body, rules, bodyHeight), bodyHeight);

  const text = (yield* mapInSteps(pageLines, getLineText)).join(' ');
  const language = detectScanLanguage(text.slice(0, LANGUAGE_SAMPLE_LENGTH));
  const blocks = yield* mapInSteps(paragraphs, (paragraph) => createBlock(paragraph, language, bodyHeight));
  const legibility = judgeLegibility(lines, text);
  const hasText = legibility !== 'noText';
  return {
    header: hasText ? header.map(getLineText) : [],
    blocks: hasText ? blocks : [],
    footer: hasText ? footer.map(getLineText) : [],
    endsMidParagraph: hasText && (paragraphs.at(-1)?.isOpen ?? false),
    quarterTurns: hasText ? getQuarterTurns(frame) : 0,
    quality: { legibility, cutOffEdges: hasText ? findCutOffEdges(regions, frame) : [] },
  };
}
