import { decodeLines } from './decoding/decodeLines';
import type { DecodedWord } from './decoding/types';
import { mapPointToSource, type PageFrame } from './detection/pageFrame';
import { createImageTensor } from './detection/pageModel';
import { throwIfAborted } from './steps';
import { getWidth, interpolateKnot, sliceLine, type RecognizedLine, type TextLine } from './textLine';
import type { GrayscaleImage, RecognitionRuntime, TensorMap } from './types';

/** The geometry of the line model's input, in its pixels. */
const LINE_HEIGHT = 48;
const BODY_HEIGHT = 20;
const CELL_WIDTH = 16;
const MARGIN = 24;
/** Ink this far beyond a detected end belongs to the line; any further is a rule or the next column. */
const INK_MARGIN = 14;
/** In body heights. */
const MAX_BLANK_END = 2;
const MAX_LINE_WIDTH = 4096;
/** Bounds the memory of a batch and the time to decode it. */
const MAX_BATCH_WIDTH = 8192;
const MAX_BATCH_LINE_COUNT = 24;

/** Returns the pixels of the frame for each column of the line model's input. */
function getColumnStep(line: TextLine): number {
  return Math.max(line.bodyHeight / BODY_HEIGHT, getWidth(line) / MAX_LINE_WIDTH);
}

function getInputWidth(line: TextLine): number {
  return Math.ceil((getWidth(line) / getColumnStep(line) + 2 * MARGIN) / CELL_WIDTH) * CELL_WIDTH;
}

/** Groups lines of similar width, widest first, so that little of a batch is padding. */
function createBatches(lines: readonly TextLine[]): TextLine[][] {
  const batches: TextLine[][] = [];
  let batchWidth = Infinity;
  for (const line of [...lines].sort((a, b) => getInputWidth(b) - getInputWidth(a))) {
    const batch = batches.at(-1) ?? [];
    const isFull = (batch.length + 1) * batchWidth > MAX_BATCH_WIDTH || batch.length === MAX_BATCH_LINE_COUNT;
    if (isFull || getInputWidth(line) < 0.7 * batchWidth) {
      batches.push([line]);
      batchWidth = getInputWidth(line);
    } else {
      batch.push(line);
    }
  }
  return batches;
}

/** Returns the `crop` model's description of the curves of `lines`, each from its right end to its left. */
function describeCurves(lines: readonly TextLine[], frame: PageFrame): TensorMap {
  const width = Math.max(...lines.map(getInputWidth));
  const knotCount = width / CELL_WIDTH + 1;
  const knots = new Float32Array(lines.length * 4 * knotCount);
  const spans = new Float32Array(lines.length * 2);
  for (const [lineIndex, line] of lines.entries()) {
    const columnStep = getColumnStep(line);
    spans.set([MARGIN - INK_MARGIN, MARGIN + getWidth(line) / columnStep + INK_MARGIN], 2 * lineIndex);
    for (let knotIndex = 0; knotIndex < knotCount; knotIndex += 1) {
      const x = line.right - ((knotIndex * (width - 1)) / (knotCount - 1) - MARGIN) * columnStep;
      const { y, bodyHeight } = interpolateKnot(line.knots, x);
      const radius = ((LINE_HEIGHT - 1) / 2 / BODY_HEIGHT) * bodyHeight;
      const top = mapPointToSource(frame, x, y - radius);
      const bottom = mapPointToSource(frame, x, y + radius);
      // The model addresses a pixel by its centre.
      const offset = lineIndex * 4 * knotCount + knotIndex;
      knots[offset] = top.x - 0.5;
      knots[offset + knotCount] = bottom.x - 0.5;
      knots[offset + 2 * knotCount] = top.y - 0.5;
      knots[offset + 3 * knotCount] = bottom.y - 0.5;
    }
  }
  return {
    knots: { type: 'float32', shape: [lines.length, 2, 2, knotCount], data: knots },
    spans: { type: 'float32', shape: [lines.length, 2], data: spans },
  };
}

/** Show-through can lengthen a detected line, which would hide an indent or a centred heading. */
function trimToWords(line: TextLine, words: readonly DecodedWord[]): TextLine {
  if (words.length === 0) return line;
  const getFrameX = (column: number): number => line.right - (column - MARGIN) * getColumnStep(line);
  const left = getFrameX(Math.max(...words.map((word) => word.endX)));
  const right = getFrameX(Math.min(...words.map((word) => word.startX)));
  const tolerance = MAX_BLANK_END * line.bodyHeight;
  const span = {
    left: left - line.left > tolerance && left < line.right ? left : line.left,
    right: line.right - right > tolerance && right > line.left ? right : line.right,
  };
  return getWidth(span) < getWidth(line) ? sliceLine(line, span) : line;
}

/** Straightens and reads `lines`, which are in the coordinates of `frame`. The result is in any order. */
export async function readLines(
  runtime: RecognitionRuntime,
  image: GrayscaleImage,
  frame: PageFrame,
  lines: readonly TextLine[],
  signal?: AbortSignal,
): Promise<RecognizedLine[]> {
  const recognizedLines: RecognizedLine[] = [];
  for (const batch of createBatches(lines)) {
    throwIfAborted(signal);
    const crops = await runtime.runModel('crop', {
      image: createImageTensor(image),
      ...describeCurves(batch, frame),
    });
    const decodedLines = decodeLines(await runtime.runModel('line', crops), batch.map(getInputWidth));
    for (const [index, line] of batch.entries()) {
      const decoded = decodedLines[index];
      if (decoded) recognizedLines.push({ ...trimToWords(line, decoded.words), ...decoded });
    }
  }
  return recognizedLines;
}
