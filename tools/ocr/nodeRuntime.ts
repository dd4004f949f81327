import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import type * as Pdfium from '@hyzyla/pdfium';
import type * as OnnxRuntime from 'onnxruntime-node';

import { MAX_IMAGE_MEGAPIXELS } from '@/constants/limits';
import { ScanInputError } from '@/domain/ocr/errors';
import { assertPdfByteCount, assertPdfPageCount } from '@/domain/ocr/inputLimits';
import type {
  GrayscaleImage,
  ModelName,
  RecognitionRuntime,
  RenderedPdfPage,
  Tensor,
  TensorMap,
} from '@/domain/ocr/types';

import { createTensorView, hostRealm, requireInHostRealm, sharp } from './hostRealm';

const MODEL_DIRECTORY = join(__dirname, '../../assets/models');

const { PDFiumLibrary } = requireInHostRealm('@hyzyla/pdfium') as typeof Pdfium;
const onnxRuntime = requireInHostRealm('onnxruntime-node') as typeof OnnxRuntime;

const sessions = new Map<ModelName, Promise<OnnxRuntime.InferenceSession>>();
let pdfLibrary: Promise<Pdfium.PDFiumLibrary> | undefined;

/** Returns the Node counterpart of the phone's module. A `uri` is a `file:` URI or a path. Models use one thread. */
export function createNodeRuntime(): RecognitionRuntime {
  return { decodeImage, renderPdfPage, runModel };
}

function resolvePath(uri: string): string {
  return uri.startsWith('file:') ? fileURLToPath(uri) : uri;
}

function createLocalView(bytes: Uint8Array): Uint8Array {
  return new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);
}

async function decodeImage(uri: string, maxSide: number): Promise<GrayscaleImage> {
  try {
    // The bytes are read here because sharp caches a file by its path, even after the file changes.
    const image = sharp(await readFile(resolvePath(uri)), { limitInputPixels: false, autoOrient: true });
    const { width, height } = await image.metadata();
    if (width * height > MAX_IMAGE_MEGAPIXELS * 1e6) {
      const message = `image ${uri} of ${width}x${height} pixels exceeds ${MAX_IMAGE_MEGAPIXELS} megapixels`;
      throw new ScanInputError('imageTooLarge', message);
    }
    const { data, info } = await image
      .flatten({ background: 'white' })
      .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true, kernel: 'linear' })
      .toColourspace('b-w')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { width: info.width, height: info.height, pixels: createLocalView(data) };
  } catch (error) {
    if (error instanceof ScanInputError) throw error;
    throw new ScanInputError('corruptImage', `image ${uri} cannot be decoded: ${String(error)}`);
  }
}

async function renderPdfPage(uri: string, pageIndex: number, longerSide: number): Promise<RenderedPdfPage> {
  const library = await (pdfLibrary ??= PDFiumLibrary.init());
  let document: Pdfium.PDFiumDocument | undefined;
  try {
    assertPdfByteCount((await stat(resolvePath(uri))).size);
    document = await library.loadDocument(await readFile(resolvePath(uri)));
    const pageCount = document.getPageCount();
    assertPdfPageCount(pageCount);
    return { ...(await renderGrayscale(document.getPage(pageIndex), longerSide)), pageCount };
  } catch (error) {
    if (error instanceof ScanInputError) throw error;
    // The library reports the cause only in its message.
    if (/password|security/i.test(String(error)) && !String(error).includes('ENOENT')) {
      throw new ScanInputError('encryptedPdf', `PDF ${uri} is encrypted`);
    }
    throw new ScanInputError(
      'corruptPdf',
      `page index ${pageIndex} of PDF ${uri} cannot be read: ${String(error)}`,
    );
  } finally {
    document?.destroy();
  }
}

async function renderGrayscale(page: Pdfium.PDFiumPage, longerSide: number): Promise<GrayscaleImage> {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  if (!(originalWidth > 0 && originalHeight > 0)) throw new Error('the page has no size');
  const scale = longerSide / Math.max(originalWidth, originalHeight);
  const { width, height, data } = await page.render({
    width: Math.max(1, Math.round(originalWidth * scale)),
    height: Math.max(1, Math.round(originalHeight * scale)),
    colorSpace: 'Gray',
    render: 'bitmap',
  });
  return { width, height, pixels: createLocalView(data) };
}

function loadSession(name: ModelName): Promise<OnnxRuntime.InferenceSession> {
  const session =
    sessions.get(name) ??
    onnxRuntime.InferenceSession.create(join(MODEL_DIRECTORY, `${name}.onnx`), { intraOpNumThreads: 1 });
  sessions.set(name, session);
  return session;
}

async function runModel(name: ModelName, inputs: TensorMap): Promise<TensorMap> {
  const feeds: Record<string, OnnxRuntime.Tensor> = {};
  for (const [key, { type, shape, data }] of Object.entries(inputs)) {
    feeds[key] = new onnxRuntime.Tensor(type, createTensorView(hostRealm, type, shape, data).data, [
      ...shape,
    ]);
  }
  const session = await loadSession(name);
  const outputs: Record<string, Tensor> = {};
  for (const [key, { type, dims, data }] of Object.entries(await session.run(feeds))) {
    outputs[key] = createTensorView(globalThis, type, [...dims], data as Tensor['data']);
  }
  return outputs;
}
