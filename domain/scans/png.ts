import { buf as computeCrc32 } from 'crc-32';
import { strToU8, Zlib } from 'fflate';

import type { GrayscaleImage, RecognizedPage } from '@/domain/ocr/types';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
/** Sixteen grey levels keep print legible at half the size of 256. */
const BIT_DEPTH = 4;
const ROWS_PER_STEP = 16;

/**
 * Encodes `image`, turned clockwise by `quarterTurns`, as a PNG file that holds pixels and no metadata.
 * It yields after each band of rows, so that the caller can let other work run.
 */
export function* encodePng(
  image: GrayscaleImage,
  quarterTurns: RecognizedPage['quarterTurns'],
): Generator<void, Uint8Array[]> {
  const { width, height, origin, columnStep, rowStep } = getTraversal(image, quarterTurns);
  const header = new DataView(new ArrayBuffer(13));
  header.setUint32(0, width);
  header.setUint32(4, height);
  header.setUint8(8, BIT_DEPTH);
  const parts = [SIGNATURE, buildChunk('IHDR', new Uint8Array(header.buffer))];
  const compressor = new Zlib({ level: 1 }, (data) => parts.push(buildChunk('IDAT', data)));

  // Each row starts with its filter type, 0.
  const rowByteCount = 1 + Math.ceil(width / 2);
  for (let firstRow = 0; firstRow < height; firstRow += ROWS_PER_STEP) {
    const rowCount = Math.min(ROWS_PER_STEP, height - firstRow);
    const band = new Uint8Array(rowCount * rowByteCount);
    for (let row = 0; row < rowCount; row += 1) {
      let source = origin + (firstRow + row) * rowStep;
      for (let byteIndex = 1; byteIndex < rowByteCount; byteIndex += 1, source += 2 * columnStep) {
        const highBits = (image.pixels[source] ?? 0) & 0xf0;
        band[row * rowByteCount + byteIndex] = highBits | ((image.pixels[source + columnStep] ?? 0) >> 4);
      }
    }
    compressor.push(band, firstRow + rowCount === height);
    yield;
  }
  return [...parts, buildChunk('IEND', new Uint8Array())];
}

/** Returns the size of the turned image, and the offsets that walk `pixels` in its order. */
function getTraversal(
  { width, height }: GrayscaleImage,
  quarterTurns: RecognizedPage['quarterTurns'],
): { width: number; height: number; origin: number; columnStep: number; rowStep: number } {
  return {
    0: { width, height, origin: 0, columnStep: 1, rowStep: width },
    1: { width: height, height: width, origin: (height - 1) * width, columnStep: -width, rowStep: 1 },
    2: { width, height, origin: height * width - 1, columnStep: -1, rowStep: -width },
    3: { width: height, height: width, origin: width - 1, columnStep: width, rowStep: -1 },
  }[quarterTurns];
}

function buildChunk(type: string, data: Uint8Array): Uint8Array {
  const chunk = new Uint8Array(data.length + 12);
  const view = new DataView(chunk.buffer);
  view.setUint32(0, data.length);
  chunk.set(strToU8(type), 4);
  chunk.set(data, 8);
  view.setInt32(data.length + 8, computeCrc32(chunk.subarray(4, data.length + 8)));
  return chunk;
}
