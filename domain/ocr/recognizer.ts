import { composePage, type PageReading, type PageTranscript } from './composePage';
import { addHalfTurn, detectUpright, estimatePose } from './detection/orientation';
import { fitPageFrame, mapLineToFrame, type PageFrame } from './detection/pageFrame';
import { detectPoints, type Detection } from './detection/pageModel';
import { traceLines } from './detection/traceLines';
import { repairLines } from './layout/repairLines';
import { getPageConfidence } from './quality';
import { readLines } from './readLines';
import { runSteps, throwIfAborted, type Steps } from './steps';
import type { TextLine } from './textLine';
import type { GrayscaleImage, PageSource, RecognitionRuntime, Recognizer } from './types';

/** Just above the photos of 12-megapixel cameras and a tabloid page at 300 dpi, which then need no resizing. */
const MAX_IMAGE_SIDE = 4500;
/** About 300 dpi for a large book. */
const PDF_LONGER_SIDE = 3300;
/** Below this the detector may have mistaken the direction, so the page is also read half a turn round. */
const MIN_UPRIGHT_CONFIDENCE = 0.5;

export function createRecognizer(runtime: RecognitionRuntime): Recognizer {
  return {
    async recognizePage(source, signal) {
      const { blocks, endsMidParagraph, quarterTurns, quality } = await transcribePage(
        runtime,
        source,
        signal,
      );
      return { blocks, endsMidParagraph, quarterTurns, quality };
    },
  };
}

export async function transcribePage(
  runtime: RecognitionRuntime,
  source: PageSource,
  signal?: AbortSignal,
): Promise<PageTranscript> {
  return runSteps(composePage(await readPage(runtime, source, signal)), signal);
}

/** Finds and reads the lines of a page, in the orientation in which they read best. */
export async function readPage(
  runtime: RecognitionRuntime,
  source: PageSource,
  signal?: AbortSignal,
): Promise<PageReading> {
  throwIfAborted(signal);
  const image = await (source.kind === 'image'
    ? runtime.decodeImage(source.uri, MAX_IMAGE_SIDE)
    : runtime.renderPdfPage(source.uri, source.pageIndex, PDF_LONGER_SIDE));
  const readDetection = async (detection: Detection): Promise<PageReading> => {
    const { frame, lines, rules } = await runSteps(locateLines(image, detection), signal);
    return { frame, rules, lines: await readLines(runtime, image, frame, lines, signal) };
  };

  const pose = await estimatePose(runtime, image);
  throwIfAborted(signal);
  const reading = await readDetection(await detectUpright(runtime, image, pose));
  const confidence = getPageConfidence(reading.lines);
  if (confidence >= MIN_UPRIGHT_CONFIDENCE || reading.lines.length === 0) return reading;
  const turned = await readDetection(
    await detectPoints(runtime, image, addHalfTurn(reading.frame.quarterTurns), pose.scale),
  );
  return getPageConfidence(turned.lines) > confidence ? turned : reading;
}

function* locateLines(
  image: GrayscaleImage,
  detection: Detection,
): Steps<{ frame: PageFrame; lines: TextLine[]; rules: TextLine[] }> {
  const fragments = yield* traceLines(detection.textPoints, detection);
  const rules = yield* traceLines(detection.rulePoints, detection);
  const frame = yield* fitPageFrame(fragments, image, detection.quarterTurns);
  const lines = yield* repairLines(fragments.map((line) => mapLineToFrame(line, frame)));
  return { frame, lines, rules: rules.map((rule) => mapLineToFrame(rule, frame)) };
}
