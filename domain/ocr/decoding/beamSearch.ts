import { BLANK, CANDIDATE_COUNT, SPACE, type Frames } from './frames';
import { WORD_START_CONTEXT, getLetterFactor, getNextContext } from './letterModel';

const BEAM_WIDTH = 5;
/** Applies to a frame's candidates, and to a hypothesis relative to the best one. */
const MIN_PROBABILITY = 0.003;

/** Punctuation is ignored in a spelling, because a colon and a sof pasuq, for one, have the same glyph. */
const NON_ALPHANUMERIC = /[^\u05D0-\u05EAa-z0-9]/gi;

export interface Emission {
  codePoint: number;
  /** The frame in which the symbol is most probable, and its probability there. */
  frame: number;
  probability: number;
}

export interface SearchResult {
  emissions: Emission[];
  /** The share of the best text's spelling in the scores of all the texts that were kept. */
  confidence: number;
}

/** A text, as its last symbol and the text before it. The scores sum the CTC paths that spell it. */
interface Hypothesis extends Emission {
  parent: Hypothesis | null;
  context: number;
  /** Of the paths that end in a blank, up to the previous frame. */
  blankScore: number;
  /** Of all paths, up to the previous frame. */
  score: number;
  nextBlankScore: number;
  nextScore: number;
}

function createHypothesis(parent: Hypothesis | null, codePoint: number, frame: number): Hypothesis {
  const context = parent === null ? WORD_START_CONTEXT : getNextContext(parent.context, codePoint);
  const score = parent === null ? 1 : 0;
  return {
    codePoint,
    frame,
    probability: 0,
    parent,
    context,
    blankScore: score,
    score,
    nextBlankScore: 0,
    nextScore: 0,
  };
}

function getChild(beam: Hypothesis[], parent: Hypothesis, codePoint: number, frame: number): Hypothesis {
  for (const hypothesis of beam) {
    if (hypothesis.parent === parent && hypothesis.codePoint === codePoint) return hypothesis;
  }
  const child = createHypothesis(parent, codePoint, frame);
  beam.push(child);
  return child;
}

function addSymbolPaths(hypothesis: Hypothesis, score: number, frame: number, probability: number): void {
  hypothesis.nextScore += score * probability;
  if (probability > hypothesis.probability) {
    hypothesis.probability = probability;
    hypothesis.frame = frame;
  }
}

/** Adds the paths that leave `hypothesis` through each candidate of `frame`. */
function extendHypothesis(beam: Hypothesis[], hypothesis: Hypothesis, frames: Frames, frame: number): void {
  for (let index = frame * CANDIDATE_COUNT; index < (frame + 1) * CANDIDATE_COUNT; index++) {
    const probability = frames.symbolProbabilities[index] ?? 0;
    if (probability < MIN_PROBABILITY) return;
    const codePoint = frames.symbols[index] ?? BLANK;
    // The caller has already decided where the spaces are.
    if (codePoint === BLANK || codePoint === SPACE) {
      hypothesis.nextBlankScore += hypothesis.score * probability;
      hypothesis.nextScore += hypothesis.score * probability;
      continue;
    }
    // A repeated symbol is a new one only after a blank.
    const isRepeat = codePoint === hypothesis.codePoint;
    if (isRepeat && hypothesis.score > hypothesis.blankScore) {
      addSymbolPaths(hypothesis, hypothesis.score - hypothesis.blankScore, frame, probability);
    }
    const score = isRepeat ? hypothesis.blankScore : hypothesis.score;
    if (score > 0) {
      const factor = getLetterFactor(frames.letterCosts, hypothesis.context, codePoint);
      addSymbolPaths(getChild(beam, hypothesis, codePoint, frame), score * factor, frame, probability);
    }
  }
}

/** Moves `beam` past `frame`, and leaves it sorted, with a best score of 1. */
function advanceBeam(beam: Hypothesis[], frames: Frames, frame: number): void {
  for (const hypothesis of beam.slice()) extendHypothesis(beam, hypothesis, frames, frame);
  if (beam.length > 1) beam.sort((first, second) => second.nextScore - first.nextScore);
  const bestScore = beam[0]?.nextScore ?? 1;
  while (beam.length > BEAM_WIDTH || (beam[beam.length - 1]?.nextScore ?? 1) < MIN_PROBABILITY * bestScore)
    beam.pop();
  for (const hypothesis of beam) {
    hypothesis.blankScore = hypothesis.nextBlankScore / bestScore;
    hypothesis.score = hypothesis.nextScore / bestScore;
    hypothesis.nextBlankScore = 0;
    hypothesis.nextScore = 0;
  }
}

function isCertainBlank(frames: Frames, frame: number): boolean {
  const index = frame * CANDIDATE_COUNT;
  return frames.symbols[index] === BLANK && (frames.symbolProbabilities[index + 1] ?? 0) < MIN_PROBABILITY;
}

function listEmissions(hypothesis: Hypothesis): Emission[] {
  const emissions: Emission[] = [];
  for (let current = hypothesis; current.parent !== null; current = current.parent) emissions.push(current);
  return emissions.reverse();
}

function getSpelling(hypothesis: Hypothesis): string {
  const codePoints = listEmissions(hypothesis).map(({ codePoint }) => codePoint);
  return String.fromCharCode(...codePoints).replace(NON_ALPHANUMERIC, '');
}

/** Runs a CTC prefix beam search over the frames of one word. `endFrame` is exclusive. */
export function searchWord(frames: Frames, startFrame: number, endFrame: number): SearchResult {
  let best = createHypothesis(null, BLANK, startFrame);
  const beam = [best];
  let isAfterBlank = true;
  for (let frame = startFrame; frame < endFrame; frame++) {
    const isBlank = isCertainBlank(frames, frame);
    // Most frames continue a run of blanks, which changes no score.
    if (!isBlank || !isAfterBlank) advanceBeam(beam, frames, frame);
    isAfterBlank = isBlank;
  }

  let bestScore = 0;
  let scoreSum = 0;
  const scoresBySpelling = new Map<string, number>();
  for (const hypothesis of beam) {
    const score = hypothesis.score * getLetterFactor(frames.letterCosts, hypothesis.context, SPACE);
    const spelling = getSpelling(hypothesis);
    scoresBySpelling.set(spelling, (scoresBySpelling.get(spelling) ?? 0) + score);
    scoreSum += score;
    if (score > bestScore) {
      best = hypothesis;
      bestScore = score;
    }
  }
  const confidence = (scoresBySpelling.get(getSpelling(best)) ?? 0) / scoreSum;
  return { emissions: listEmissions(best), confidence };
}
