import type { TensorMap } from '../types';

/** Pixels of the input that one output frame covers. */
export const FRAME_WIDTH = 4;
/** The most probable symbols that the model reports for a frame, best first. */
export const CANDIDATE_COUNT = 3;
/** Vowel; dagesh or rafe; shin or sin dot. */
export const MARK_GROUP_COUNT = 3;
/** The code point of the CTC blank, and of an absent mark. */
export const BLANK = 0;
export const SPACE = 0x20;

/** The outputs of the `line` model, indexed by `lineIndex * frameCount + frame`. */
export interface Frames {
  frameCount: number;
  /** `CANDIDATE_COUNT` code points for each frame. */
  symbols: Int32Array;
  symbolProbabilities: Float32Array;
  /** `MARK_GROUP_COUNT` code points for each frame, in NFD order. They belong to the frame's letter. */
  marks: Int32Array;
  /** The probability that the frame is part of upright text. */
  uprightProbabilities: Float32Array;
  /** The table of `letterModel.ts`. It is a constant of the graph, so that one asset holds both models. */
  letterCosts: Uint8Array;
}

function getIntegers(outputs: TensorMap, name: string): Int32Array {
  const tensor = outputs[name];
  if (tensor?.type !== 'int32') throw new Error(`The line model has no int32 output named ${name}.`);
  return tensor.data;
}

function getBytes(outputs: TensorMap, name: string): Uint8Array {
  const tensor = outputs[name];
  if (tensor?.type !== 'uint8') throw new Error(`The line model has no uint8 output named ${name}.`);
  return tensor.data;
}

function getFloats(outputs: TensorMap, name: string): Float32Array {
  const tensor = outputs[name];
  if (tensor?.type !== 'float32') throw new Error(`The line model has no float32 output named ${name}.`);
  return tensor.data;
}

export function readFrames(outputs: TensorMap): Frames {
  return {
    frameCount: outputs.symbols?.shape[1] ?? 0,
    symbols: getIntegers(outputs, 'symbols'),
    symbolProbabilities: getFloats(outputs, 'symbolProbabilities'),
    marks: getIntegers(outputs, 'marks'),
    uprightProbabilities: getFloats(outputs, 'uprightProbabilities'),
    letterCosts: getBytes(outputs, 'letterCosts'),
  };
}
