import type { RecognitionRuntime } from '@/domain/ocr/types';

import { decodeImage } from './imageDecoding';
import { runModel } from './modelRunner';
import { renderPdfPage } from './pdfRendering';

/** Stands in for `modules/page-recognition` with a canvas and the WebAssembly builds of PDFium and ONNX Runtime. */
export const browserRecognitionRuntime: RecognitionRuntime = { decodeImage, renderPdfPage, runModel };
