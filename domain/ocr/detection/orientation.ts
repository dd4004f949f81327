import { getSum, getWeightedQuantile } from '../statistics';
import type { GrayscaleImage, RecognitionRuntime } from '../types';
import { detectPoints, POINT, type Detection, type View } from './pageModel';

/** A preview is just large enough for the detector to see the type of a newspaper page. */
const PREVIEW_PIXEL_COUNT = 330_000;
/** An image with a shorter side than this holds a line or two of large letters, so its preview is reduced too. */
const MIN_PAGE_SIDE = 200;
const MAX_PIXEL_COUNT = 3_500_000;
const MAX_SCALE = 2;
/** The detector is most accurate at about this body height. It is applied to the page's smaller type. */
const TARGET_BODY_HEIGHT = 8;
const SMALL_TYPE_QUANTILE = 0.2;
const MAX_SAMPLE_COUNT = 1000;
/** The detector follows lines up to about 25 degrees. Beyond that, no preview is confident or stands out. */
const MIN_TEXT_AREA_RATIO = 4;
const MIN_MEAN_CONFIDENCE = 0.82;
/** Far more than sideways text yields, so a preview that has it needs no comparison. */
const DECISIVE_TEXT_AREA = 8000;
const DECISIVE_CONFIDENCE = 0.86;

interface DetectionSummary {
  view: View;
  /** Proportional to the area that text covers. */
  textArea: number;
  meanConfidence: number;
  isUpsideDown: boolean;
  smallBodyHeight: number;
}

export function summarizeDetection({ textPoints, view }: Detection): DetectionSummary {
  const sampleStep = Math.ceil(textPoints.length / POINT.length / MAX_SAMPLE_COUNT);
  const samples = [];
  for (let offset = 0; offset < textPoints.length; offset += sampleStep * POINT.length) {
    const confidence = textPoints[offset + POINT.confidence] ?? 0;
    samples.push({
      confidence,
      // Wood grain and dirt yield many faint points, which must not outvote the text.
      weight: confidence ** 6,
      bodyHeight: textPoints[offset + POINT.bodyHeight] ?? 0,
      upsideDown: textPoints[offset + POINT.upsideDown] ?? 0,
    });
  }
  const totalWeight = getSum(samples.map((sample) => sample.weight));
  return {
    view,
    textArea: sampleStep * getSum(samples.map((sample) => sample.weight * sample.bodyHeight)),
    meanConfidence: getSum(samples.map((sample) => sample.weight * sample.confidence)) / totalWeight,
    isUpsideDown: getSum(samples.map((sample) => sample.weight * sample.upsideDown)) > totalWeight / 2,
    smallBodyHeight: getWeightedQuantile(
      samples,
      (sample) => sample.bodyHeight,
      (sample) => sample.weight,
      SMALL_TYPE_QUANTILE,
    ),
  };
}

/** Estimates the direction and size of the type from previews, using that the detector ignores sideways text. */
export async function estimateView(runtime: RecognitionRuntime, image: GrayscaleImage): Promise<View> {
  const pixelCount = image.width * image.height;
  const maxPreviewScale = Math.min(image.width, image.height) < MIN_PAGE_SIDE ? 0.5 : 1;
  const previewScale = Math.min(maxPreviewScale, Math.sqrt(PREVIEW_PIXEL_COUNT / pixelCount));
  const comparePreviews = async (rotation: number): Promise<[DetectionSummary, DetectionSummary?]> => {
    const first = summarizeDetection(await detectPoints(runtime, image, { rotation, scale: previewScale }));
    const fillsPreview = first.textArea > DECISIVE_TEXT_AREA && first.meanConfidence > DECISIVE_CONFIDENCE;
    if (fillsPreview) return [first];
    const view = { rotation: rotation + Math.PI / 2, scale: previewScale };
    const second = summarizeDetection(await detectPoints(runtime, image, view));
    return second.textArea > first.textArea ? [second, first] : [first, second];
  };

  const [straight, other] = await comparePreviews(0);
  const isClear =
    straight.textArea > MIN_TEXT_AREA_RATIO * (other?.textArea ?? 0) &&
    straight.meanConfidence > MIN_MEAN_CONFIDENCE;
  const [diagonal] = isClear ? [straight] : await comparePreviews(Math.PI / 4);
  const best = diagonal.textArea > straight.textArea ? diagonal : straight;
  // A diagonal view encloses the image, so it has twice the area.
  const viewPixelCount = best === straight ? pixelCount : 2 * pixelCount;
  // A page that looks empty in the previews may have type that is too small for them.
  const magnification = best.textArea > 0 ? TARGET_BODY_HEIGHT / best.smallBodyHeight : 2;
  return {
    rotation: best.view.rotation + (best.isUpsideDown ? Math.PI : 0),
    scale: Math.min(previewScale * magnification, MAX_SCALE, Math.sqrt(MAX_PIXEL_COUNT / viewPixelCount)),
  };
}
