import { createPdf, type PdfPage } from '@/test/fakes/pdf';
import { createFileWriter } from '@/test/fakes/temporaryFiles';

import { sharp } from './hostRealm';
import { createNodeRuntime } from './nodeRuntime';

const runtime = createNodeRuntime();
const writeFile = createFileWriter();
const PDF_PAGE: PdfPage = { jpeg: Buffer.alloc(0), width: 100, height: 200, textLines: [] };

function createImage(width: number, height: number, background: string) {
  return sharp({ create: { width, height, channels: 4, background } });
}

describe('decodeImage', () => {
  it('applies the EXIF orientation and limits the longer side', async () => {
    const uri = writeFile(
      await createImage(40, 20, 'red').withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    );

    expect(await runtime.decodeImage(uri, 10)).toMatchObject({ width: 5, height: 10 });
  });

  it('makes transparent pixels white', async () => {
    const uri = writeFile(await createImage(2, 1, '#00000000').png().toBuffer());

    expect((await runtime.decodeImage(uri, 10)).pixels).toEqual(new Uint8Array([255, 255]));
  });

  it.each([
    ['corruptImage', 'not an image'],
    ['imageTooLarge', '<svg xmlns="http://www.w3.org/2000/svg" width="11000" height="11000"/>'],
  ])('rejects with %s', async (code, content) => {
    await expect(runtime.decodeImage(writeFile(content), 10)).rejects.toMatchObject({ code });
  });
});

describe('renderPdfPage', () => {
  it('renders at the given size and counts the pages', async () => {
    const uri = writeFile(createPdf([PDF_PAGE, PDF_PAGE]));

    expect(await runtime.renderPdfPage(uri, 1, 50)).toMatchObject({ width: 25, height: 50, pageCount: 2 });
  });

  it.each([
    ['corruptPdf', Buffer.from('%PDF-1.4 truncated')],
    ['encryptedPdf', createPdf([PDF_PAGE], { isEncrypted: true })],
    ['tooManyPages', createPdf(Array.from({ length: 2001 }, () => PDF_PAGE))],
  ])('rejects with %s', async (code, content) => {
    await expect(runtime.renderPdfPage(writeFile(content), 0, 50)).rejects.toMatchObject({ code });
  });

  it('rejects a page index beyond the end', async () => {
    await expect(runtime.renderPdfPage(writeFile(createPdf([PDF_PAGE])), 1, 50)).rejects.toMatchObject({
      code: 'corruptPdf',
    });
  });
});
