import sharp from 'sharp';

import { encodePng } from './png';

const IMAGE = { width: 3, height: 2, pixels: Uint8Array.of(0x00, 0x11, 0x22, 0x33, 0x44, 0x55) };

function encodeFile(image, quarterTurns) {
  const encoder = encodePng(image, quarterTurns);
  let step = encoder.next();
  while (!step.done) step = encoder.next();
  return Buffer.concat(step.value);
}

const decodePixels = async (file) => [...(await sharp(file).greyscale().raw().toBuffer())];

it.each([
  [0, [0x00, 0x11, 0x22, 0x33, 0x44, 0x55]],
  [1, [0x33, 0x00, 0x44, 0x11, 0x55, 0x22]],
  [2, [0x55, 0x44, 0x33, 0x22, 0x11, 0x00]],
  [3, [0x22, 0x55, 0x11, 0x44, 0x00, 0x33]],
])('turns an image clockwise %i times', async (quarterTurns, expectedPixels) => {
  expect(await decodePixels(encodeFile(IMAGE, quarterTurns))).toEqual(expectedPixels);
});

it('keeps every row of an image of several bands', async () => {
  const pixels = Uint8Array.from({ length: 400 }, (_, index) => (index % 7) * 0x11);

  expect(await decodePixels(encodeFile({ width: 8, height: 50, pixels }, 0))).toEqual([...pixels]);
});

it('writes no EXIF data', async () => {
  expect((await sharp(encodeFile(IMAGE, 0)).metadata()).exif).toBeUndefined();
});
