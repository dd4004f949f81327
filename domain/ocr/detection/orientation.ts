import { getSum, getWeightedQuantile } from '../statistics';
import type { GrayscaleImage, RecognitionRuntime } from '../types';
import { detectPoints, POINT, type Detection, type QuarterTurns } from './pageModel';

/** The preview is just large enough for the detector to see the type of a newspaper page. */
const PREVIEW_PIXEL_COUNT = 330_000;
const MAX_PIXEL_COUNT = 4_000_000;
const MAX_SCALE = 2;
/** The detector is most accurate at about this body height. It is applied to the page's smaller type. */
const TARGET_BODY_HEIGHT = 8;
const SMALL_TYPE_QUANTILE = 0.2;
const MAX_SAMPLE_COUNT = 1000;

interface DetectionSummary {
  /** Proportional to the area that text covers. */
  textArea: number;
  isUpsideDown: boolean;
  /** In pixels of the source image. */
  smallBodyHeight: number;
}

export interface PagePose {
  quarterTurns: QuarterTurns;
  /** The factor by which to resize the image for the detector. */
  scale: number;
}

export function addHalfTurn(quarterTurns: QuarterTurns): QuarterTurns {
  return ([2, 3, 0, 1] as const)[quarterTurns];
}

function summarizeDetection({ textPoints, scaleY }: Detection): DetectionSummary {
  const sampleStep = Math.ceil(textPoints.length / POINT.length / MAX_SAMPLE_COUNT);
  const samples = [];
  for (let offset = 0; offset < textPoints.length; offset += sampleStep * POINT.length) {
    samples.push({
      weight: (textPoints[offset + POINT.confidence] ?? 0) ** 2,
      bodyHeight: textPoints[offset + POINT.bodyHeight] ?? 0,
      upsideDown: textPoints[offset + POINT.upsideDown] ?? 0,
    });
  }
  const smallBodyHeight = getWeightedQuantile(
    samples,
    (sample) => sample.bodyHeight,
    (sample) => sample.weight,
    SMALL_TYPE_QUANTILE,
  );
  return {
    textArea: sampleStep * getSum(samples.map((sample) => sample.weight * sample.bodyHeight)),
    isUpsideDown: getSum(samples.map((sample) => sample.weight * (sample.upsideDown - 0.5))) > 0,
    smallBodyHeight: smallBodyHeight * scaleY,
  };
}

/** Estimates the orientation and type size from two previews, because the detector ignores sideways text. */
export async function estimatePose(runtime: RecognitionRuntime, image: GrayscaleImage): Promise<PagePose> {
  const pixelCount = image.width * image.height;
  const previewScale = Math.min(getMaxPreviewScale(image), Math.sqrt(PREVIEW_PIXEL_COUNT / pixelCount));
  const unturned = summarizeDetection(await detectPoints(runtime, image, 0, previewScale));
  const turned = summarizeDetection(await detectPoints(runtime, image, 1, previewScale));
  const quarterTurns = turned.textArea > unturned.textArea ? 1 : 0;
  const { textArea, isUpsideDown, smallBodyHeight } = quarterTurns === 1 ? turned : unturned;
  // A page that looks empty in the preview may have type that is too small for it.
  const scale = textArea > 0 ? TARGET_BODY_HEIGHT / smallBodyHeight : 2 * previewScale;
  return {
    quarterTurns: isUpsideDown ? addHalfTurn(quarterTurns) : quarterTurns,
    scale: Math.min(scale, MAX_SCALE, Math.sqrt(MAX_PIXEL_COUNT / pixelCount)),
  };
}

/** An image of a single line has few pixels but large letters, so it is reduced as well. */
function getMaxPreviewScale(image: GrayscaleImage): number {
  return Math.min(image.width, image.height) < 200 ? 0.5 : 1;
}

/** Detects the lines in `pose`, or half a turn from it if the letters prove to be upside down. */
export async function detectUpright(
  runtime: RecognitionRuntime,
  image: GrayscaleImage,
  pose: PagePose,
): Promise<Detection> {
  const detection = await detectPoints(runtime, image, pose.quarterTurns, pose.scale);
  if (!summarizeDetection(detection).isUpsideDown) return detection;
  return detectPoints(runtime, image, addHalfTurn(pose.quarterTurns), pose.scale);
}
