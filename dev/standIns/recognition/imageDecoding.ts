import { MAX_IMAGE_MEGAPIXELS } from '@/constants/limits';
import { ScanInputError } from '@/domain/ocr/errors';
import type { GrayscaleImage } from '@/domain/ocr/types';

export async function decodeImage(uri: string, maxSide: number): Promise<GrayscaleImage> {
  const image = await loadImage(uri);
  if (image.width * image.height > MAX_IMAGE_MEGAPIXELS * 1e6) {
    const message = `image of ${image.width}x${image.height} pixels exceeds ${MAX_IMAGE_MEGAPIXELS} megapixels`;
    throw new ScanInputError('imageTooLarge', message);
  }
  const scale = Math.min(1, maxSide / Math.max(image.width, image.height));
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.filter = 'grayscale(1)';
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);

  const { data } = context.getImageData(0, 0, width, height);
  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index++) pixels[index] = data[index * 4]!;
  return { width, height, pixels };
}

/** The browser applies the EXIF orientation, and decodes the pixels only when the image is drawn. */
function loadImage(uri: string): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new ScanInputError('corruptImage', `image ${uri} cannot be decoded`));
    image.src = uri;
  });
}
