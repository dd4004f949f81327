import { ScanInputError } from '@/domain/ocr/errors';
import { assertPdfByteCount, assertPdfPageCount } from '@/domain/ocr/inputLimits';
import type { GrayscaleImage, RenderedPdfPage } from '@/domain/ocr/types';
import { PDFiumLibrary, type PDFiumDocument, type PDFiumPage } from '@hyzyla/pdfium';
import wasmAsset from '@hyzyla/pdfium/pdfium.wasm';

import { fetchAsset } from '../assets';

const wasmFile = fetchAsset(wasmAsset);
let library: Promise<PDFiumLibrary> | undefined;

async function loadLibrary(): Promise<PDFiumLibrary> {
  return PDFiumLibrary.init({ wasmBinary: await (await wasmFile).arrayBuffer() });
}

export async function renderPdfPage(
  uri: string,
  pageIndex: number,
  longerSide: number,
): Promise<RenderedPdfPage> {
  const pdfium = await (library ??= loadLibrary());
  let document: PDFiumDocument | undefined;
  try {
    const file = await (await fetch(uri)).blob();
    assertPdfByteCount(file.size);
    document = await pdfium.loadDocument(new Uint8Array(await file.arrayBuffer()));
    const pageCount = document.getPageCount();
    assertPdfPageCount(pageCount);
    return { ...(await renderPage(document.getPage(pageIndex), longerSide)), pageCount };
  } catch (error) {
    if (error instanceof ScanInputError) throw error;
    // The library reports the cause only in its message.
    const code = /password|security/i.test(String(error)) ? 'encryptedPdf' : 'corruptPdf';
    throw new ScanInputError(code, `pageIndex ${pageIndex} of PDF ${uri} cannot be read: ${String(error)}`);
  } finally {
    document?.destroy();
  }
}

async function renderPage(page: PDFiumPage, longerSide: number): Promise<GrayscaleImage> {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = longerSide / Math.max(originalWidth, originalHeight);
  const { width, height, data } = await page.render({
    width: Math.max(1, Math.round(originalWidth * scale)),
    height: Math.max(1, Math.round(originalHeight * scale)),
    colorSpace: 'Gray',
    render: 'bitmap',
  });
  return { width, height, pixels: data };
}
