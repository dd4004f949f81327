import type { GrayscaleImage, RecognitionRuntime, Tensor, TensorMap } from '../types';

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

/** How an image is presented to the detector. */
export interface View {
  /** Clockwise, in radians. */
  rotation: number;
  scale: number;
}

/** Points on the centre curves of lines, ordered by x, in pixels of `view` from its top left corner. */
export interface Detection {
  view: View;
  width: number;
  height: number;
  textPoints: Float32Array;
  rulePoints: Float32Array;
}

export function createImageTensor({ width, height, pixels }: GrayscaleImage): Tensor {
  return { type: 'uint8', shape: [height, width], data: pixels };
}

function getFloatOutput(outputs: TensorMap, name: string): Float32Array {
  const tensor = outputs[name];
  if (tensor?.type !== 'float32') throw new Error(`model page has no float32 output named ${name}`);
  return tensor.data;
}

function padSide(side: number): number {
  return Math.ceil(side / SIDE_MULTIPLE) * SIDE_MULTIPLE;
}

export async function detectPoints(
  runtime: RecognitionRuntime,
  image: GrayscaleImage,
  view: View,
): Promise<Detection> {
  const cosine = Math.cos(view.rotation);
  const sine = Math.sin(view.rotation);
  const scaledWidth = image.width * view.scale;
  const scaledHeight = image.height * view.scale;
  const width = padSide(scaledWidth * Math.abs(cosine) + scaledHeight * Math.abs(sine));
  const height = padSide(scaledWidth * Math.abs(sine) + scaledHeight * Math.abs(cosine));
  const sizes = [Math.ceil(scaledHeight), Math.ceil(scaledWidth), height, width];
  const transform = [cosine / scaledWidth, sine / scaledWidth, -sine / scaledHeight, cosine / scaledHeight];
  const outputs = await runtime.runModel('page', {
    image: createImageTensor(image),
    sizes: { type: 'int32', shape: [2, 2], data: new Int32Array(sizes) },
    transform: { type: 'float32', shape: [2, 2], data: new Float32Array(transform) },
  });
  return {
    view,
    width,
    height,
    textPoints: getFloatOutput(outputs, 'textPoints'),
    rulePoints: getFloatOutput(outputs, 'rulePoints'),
  };
}
