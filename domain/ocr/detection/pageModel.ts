import type { GrayscaleImage, RecognitionRuntime, RecognizedPage, Tensor, TensorMap } from '../types';

export type QuarterTurns = RecognizedPage['quarterTurns'];

/** The offsets of the values of one point in an output of the `page` model. */
export const POINT = {
  x: 0,
  y: 1,
  confidence: 2,
  wordY: 3,
  bodyHeight: 4,
  upsideDown: 5,
  length: 6,
} as const;

/** The sides of the detector's input are multiples of this. */
const SIDE_MULTIPLE = 16;

/** Points on the centre curves of lines, ordered by x, in pixels of the turned and resized image. */
export interface Detection {
  textPoints: Float32Array;
  rulePoints: Float32Array;
  quarterTurns: QuarterTurns;
  /** Pixels of the source image for each pixel of the points. */
  scaleX: number;
  scaleY: number;
}

export function createImageTensor({ width, height, pixels }: GrayscaleImage): Tensor {
  return { type: 'uint8', shape: [height, width], data: pixels };
}

function getFloatOutput(outputs: TensorMap, name: string): Float32Array {
  const tensor = outputs[name];
  if (tensor?.type !== 'float32') throw new Error(`model page has no float32 output named ${name}`);
  return tensor.data;
}

function scaleSide(side: number, scale: number): number {
  return Math.max(1, Math.round((side * scale) / SIDE_MULTIPLE)) * SIDE_MULTIPLE;
}

/** Runs the line detector on `image`, turned clockwise by `quarterTurns` and resized by about `scale`. */
export async function detectPoints(
  runtime: RecognitionRuntime,
  image: GrayscaleImage,
  quarterTurns: QuarterTurns,
  scale: number,
): Promise<Detection> {
  const width = scaleSide(image.width, scale);
  const height = scaleSide(image.height, scale);
  const outputs = await runtime.runModel('page', {
    image: createImageTensor(image),
    size: { type: 'int32', shape: [2], data: new Int32Array([height, width]) },
    quarterTurns: { type: 'int32', shape: [1], data: new Int32Array([quarterTurns]) },
  });
  const isSideways = quarterTurns % 2 === 1;
  return {
    textPoints: getFloatOutput(outputs, 'textPoints'),
    rulePoints: getFloatOutput(outputs, 'rulePoints'),
    quarterTurns,
    scaleX: isSideways ? image.height / height : image.width / width,
    scaleY: isSideways ? image.width / width : image.height / height,
  };
}
