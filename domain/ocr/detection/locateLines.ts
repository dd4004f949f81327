import { repairLines } from '../layout/repairLines';
import { mapInSteps, runSteps, type Steps } from '../steps';
import type { TextLine } from '../textLine';
import type { GrayscaleImage, RecognitionRuntime } from '../types';
import { summarizeDetection } from './orientation';
import { fitPageFrame, mapLineToFrame, measureSkew, type PageFrame } from './pageFrame';
import { detectPoints, type Detection, type View } from './pageModel';
import { traceLines } from './traceLines';

/** In radians. At a greater skew the detector runs again on a levelled view, where it finds line ends better. */
const MAX_SKEW = 0.15;

/** The lines and horizontal rules of a page, in the coordinates of `frame`. */
export interface PageGeometry {
  frame: PageFrame;
  lines: TextLine[];
  rules: TextLine[];
}

/** Finds the lines in `view`. With `canTurnOver`, it adds half a turn if the letters look upside down. */
export async function locateLines(
  runtime: RecognitionRuntime,
  image: GrayscaleImage,
  view: View,
  { canTurnOver, signal }: { canTurnOver: boolean; signal?: AbortSignal },
): Promise<PageGeometry> {
  let detection = await detectPoints(runtime, image, view);
  let fragments = await runSteps(traceLines(detection.textPoints, detection), signal);
  const skew = measureSkew(fragments);
  const turn = canTurnOver && summarizeDetection(detection).isUpsideDown ? Math.PI : 0;
  if (turn > 0 || Math.abs(skew) > MAX_SKEW) {
    detection = await detectPoints(runtime, image, { ...view, rotation: view.rotation - skew + turn });
    fragments = await runSteps(traceLines(detection.textPoints, detection), signal);
  }
  return runSteps(rectifyPage(image, detection, fragments), signal);
}

function* rectifyPage(
  image: GrayscaleImage,
  detection: Detection,
  fragments: readonly TextLine[],
): Steps<PageGeometry> {
  const frame = yield* fitPageFrame(fragments, image, detection.view.rotation);
  const mapLine = (line: TextLine): TextLine => mapLineToFrame(line, frame, detection.view.rotation);
  const lines = yield* repairLines(yield* mapInSteps(fragments, mapLine));
  const rules = yield* mapInSteps(yield* traceLines(detection.rulePoints, detection), mapLine);
  return { frame, lines, rules };
}
