import { composePage, type PageReading, type PageTranscript } from './composePage';
import { locateLines } from './detection/locateLines';
import { estimateView } from './detection/orientation';
import type { View } from './detection/pageModel';
import { getPageConfidence } from './quality';
import { readLines } from './readLines';
import { runSteps, throwIfAborted } from './steps';
import type { PageSource, RecognitionRuntime, Recognizer } from './types';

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
  const readView = async (view: View, canTurnOver: boolean): Promise<PageReading> => {
    throwIfAborted(signal);
    const { frame, lines, rules } = await locateLines(runtime, image, view, { canTurnOver, signal });
    return { frame, rules, lines: await readLines(runtime, image, frame, lines, signal) };
  };

  const view = await estimateView(runtime, image);
  const reading = await readView(view, true);
  const confidence = getPageConfidence(reading.lines);
  if (confidence >= MIN_UPRIGHT_CONFIDENCE || reading.lines.length === 0) return reading;
  const turned = await readView({ ...view, rotation: reading.frame.rotation + Math.PI }, false);
  return getPageConfidence(turned.lines) > confidence ? turned : reading;
}
