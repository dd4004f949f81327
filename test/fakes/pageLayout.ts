import { composePage, type PageTranscript } from '@/domain/ocr/composePage';
import { runSteps } from '@/domain/ocr/steps';
import { createTextLine, type RecognizedLine, type TextLine } from '@/domain/ocr/textLine';

/** The page is 1000 by 1400, with its origin at the centre. Body type is 10 high, at a pitch of 20. */
const FRAME = { width: 1000, height: 1400, rotation: 0, shear: 0, convergence: 0 };
const LINE_PITCH = 20;

export interface LineOptions {
  y?: number;
  left?: number;
  right?: number;
  bodyHeight?: number;
  confidence?: number;
}

export function buildCurve({ y = 0, left = -300, right = 300, bodyHeight = 10 }: LineOptions = {}): TextLine {
  return createTextLine([left, right].map((x) => ({ x, y, bodyHeight })));
}

/** A word that ends in `?` is doubtful, and loses that mark. */
export function buildLine(text: string, options: LineOptions = {}): RecognizedLine {
  const { confidence = 1 } = options;
  const words = text.split(' ').map((word) => ({
    text: word.replace(/\?$/, ''),
    confidence,
    isDoubtful: word.endsWith('?'),
    startX: 0,
    endX: 0,
  }));
  return { ...buildCurve(options), words, confidence };
}

/** Returns `lineCount` full lines from `y` down, each of which repeats `word`. */
export function buildColumn(word: string, lineCount: number, options: LineOptions = {}): RecognizedLine[] {
  const text = Array.from({ length: 12 }, () => word).join(' ');
  return Array.from({ length: lineCount }, (_, index) =>
    buildLine(text, { ...options, y: (options.y ?? 0) + index * LINE_PITCH }),
  );
}

export function composeLines(lines: RecognizedLine[], rules: TextLine[] = []): Promise<PageTranscript> {
  return runSteps(composePage({ frame: FRAME, lines, rules }));
}

/** Returns the text of each block, with a run of one word written once. */
export function summarizeBlocks({ blocks }: PageTranscript): string[] {
  return blocks.map(({ text }) =>
    text
      .split(' ')
      .filter((word, index, words) => word !== words[index - 1])
      .join(' '),
  );
}
