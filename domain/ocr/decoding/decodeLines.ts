import type { TensorMap } from '../types';
import {
  BLANK,
  CANDIDATE_COUNT,
  FRAME_WIDTH,
  MARK_GROUP_COUNT,
  SPACE,
  readFrames,
  type Frames,
} from './frames';
import { restoreLogicalOrder } from './logicalOrder';
import type { DecodedLine, DecodedWord } from './types';

export type { DecodedLine, DecodedWord } from './types';

const DOUBTFUL_CONFIDENCE = 0.75;
/** The model emits a symbol near the middle of its glyph. */
const GLYPH_HALF_WIDTH = 8;
const ALEF = 0x5d0;
const TAV = 0x5ea;

interface Emission {
  codePoint: number;
  probability: number;
  frame: number;
}

/** Collapses the best symbol of each frame by the CTC rule, keeping the most probable frame of each symbol. */
function listEmissions(frames: Frames, startFrame: number, endFrame: number): Emission[] {
  const emissions: Emission[] = [];
  let current: Emission | null = null;
  for (let frame = startFrame; frame < endFrame; frame++) {
    const codePoint = frames.symbols[frame * CANDIDATE_COUNT] ?? BLANK;
    if (codePoint === BLANK) {
      current = null;
      continue;
    }
    const probability = frames.symbolProbabilities[frame * CANDIDATE_COUNT] ?? 0;
    if (current === null || current.codePoint !== codePoint) {
      current = { codePoint, probability, frame };
      emissions.push(current);
    } else if (probability > current.probability) {
      current.probability = probability;
      current.frame = frame;
    }
  }
  return emissions;
}

function readCluster(frames: Frames, { codePoint, frame }: Emission): string {
  let cluster = String.fromCharCode(codePoint);
  if (codePoint < ALEF || codePoint > TAV) return cluster;
  for (let group = 0; group < MARK_GROUP_COUNT; group++) {
    const mark = frames.marks[frame * MARK_GROUP_COUNT + group] ?? BLANK;
    if (mark !== BLANK) cluster += String.fromCharCode(mark);
  }
  return cluster;
}

function decodeLine(frames: Frames, lineIndex: number, width: number): DecodedLine {
  const startFrame = lineIndex * frames.frameCount;
  const endFrame = startFrame + Math.min(frames.frameCount, Math.ceil(width / FRAME_WIDTH));
  const words: DecodedWord[] = [];
  let word: DecodedWord | null = null;
  let probabilitySum = 0;
  let symbolCount = 0;
  for (const emission of listEmissions(frames, startFrame, endFrame)) {
    if (emission.codePoint === SPACE) {
      word = null;
      continue;
    }
    const x = (emission.frame - startFrame + 0.5) * FRAME_WIDTH;
    if (word === null) {
      word = {
        text: '',
        confidence: 1,
        isDoubtful: false,
        startX: Math.max(0, x - GLYPH_HALF_WIDTH),
        endX: x,
      };
      words.push(word);
    }
    word.text += readCluster(frames, emission);
    word.confidence = Math.min(word.confidence, emission.probability);
    word.isDoubtful = word.confidence < DOUBTFUL_CONFIDENCE;
    word.endX = Math.min(width, x + GLYPH_HALF_WIDTH);
    probabilitySum += emission.probability * (frames.uprightProbabilities[emission.frame] ?? 0);
    symbolCount++;
  }
  return {
    words: restoreLogicalOrder(words),
    confidence: symbolCount === 0 ? 0 : probabilitySum / symbolCount,
  };
}

/** Decodes one batch of the `line` model. `widths` holds the width of each crop before padding, in pixels. */
export function decodeLines(outputs: TensorMap, widths: readonly number[]): DecodedLine[] {
  const frames = readFrames(outputs);
  return widths.map((width, lineIndex) => decodeLine(frames, lineIndex, width));
}
