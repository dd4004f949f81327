import type { TensorMap } from '../types';
import { searchWord, type Emission, type SearchResult } from './beamSearch';
import {
  BLANK,
  CANDIDATE_COUNT,
  FRAME_WIDTH,
  MARK_GROUP_COUNT,
  SPACE,
  readFrames,
  type Frames,
} from './frames';
import { isHebrewLetter } from './letterModel';
import { restoreLogicalOrder } from './logicalOrder';
import type { DecodedLine, DecodedWord } from './types';

export type { DecodedLine, DecodedWord } from './types';

const DOUBTFUL_CONFIDENCE = 0.9;
const MIN_SPACE_PROBABILITY = 0.5;
/** A frame with less than this keeps its other symbols, even next to a space. */
const MIN_SPACE_SHARE = 0.15;
/** The model emits a symbol near the middle of its glyph. */
const GLYPH_HALF_WIDTH = 8;

function getSpaceProbability(frames: Frames, frame: number): number {
  for (let index = frame * CANDIDATE_COUNT; index < (frame + 1) * CANDIDATE_COUNT; index++) {
    if (frames.symbols[index] === SPACE) return frames.symbolProbabilities[index] ?? 0;
  }
  return 0;
}

/** Searches each word separately, so that the alternatives of one do not crowd out those of the next. */
function searchWords(frames: Frames, startFrame: number, endFrame: number): SearchResult[] {
  const results: SearchResult[] = [];
  let wordStartFrame = startFrame;
  let previousProbability = 0;
  for (let frame = startFrame; frame < endFrame; frame++) {
    // The probability of one space can be spread over two frames.
    const probability = getSpaceProbability(frames, frame);
    if (probability >= MIN_SPACE_SHARE && probability + previousProbability > MIN_SPACE_PROBABILITY) {
      results.push(searchWord(frames, wordStartFrame, frame));
      wordStartFrame = frame + 1;
    }
    previousProbability = probability;
  }
  results.push(searchWord(frames, wordStartFrame, endFrame));
  return results;
}

function readCluster(frames: Frames, { codePoint, frame }: Emission): string {
  let cluster = String.fromCharCode(codePoint);
  if (!isHebrewLetter(codePoint)) return cluster;
  for (let group = 0; group < MARK_GROUP_COUNT; group++) {
    const mark = frames.marks[frame * MARK_GROUP_COUNT + group] ?? BLANK;
    if (mark !== BLANK) cluster += String.fromCharCode(mark);
  }
  return cluster;
}

function decodeLine(frames: Frames, lineIndex: number, width: number): DecodedLine {
  const startFrame = lineIndex * frames.frameCount;
  const endFrame = startFrame + Math.min(frames.frameCount, Math.ceil(width / FRAME_WIDTH));
  const getX = ({ frame }: Emission): number => (frame - startFrame + 0.5) * FRAME_WIDTH;
  const words: DecodedWord[] = [];
  let probabilitySum = 0;
  let symbolCount = 0;
  for (const { emissions, confidence } of searchWords(frames, startFrame, endFrame)) {
    const first = emissions[0];
    const last = emissions[emissions.length - 1];
    if (first === undefined || last === undefined) continue;
    let text = '';
    for (const emission of emissions) {
      text += readCluster(frames, emission);
      probabilitySum += emission.probability * (frames.uprightProbabilities[emission.frame] ?? 0);
    }
    symbolCount += emissions.length;
    words.push({
      text,
      confidence,
      isDoubtful: confidence < DOUBTFUL_CONFIDENCE,
      startX: Math.max(0, getX(first) - GLYPH_HALF_WIDTH),
      endX: Math.min(width, getX(last) + GLYPH_HALF_WIDTH),
    });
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
