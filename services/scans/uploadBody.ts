import { strFromU8, strToU8 } from 'fflate';

import { MAX_NAME_LENGTH, MAX_SCAN_UPLOAD_MEGABYTES } from '@/constants/limits';
import type { ScanManifest } from '@/domain/library/types';
import { runSteps } from '@/domain/ocr/steps';
import type { GrayscaleImage } from '@/domain/ocr/types';
import { describeScanSection, formatScanSectionId } from '@/domain/scans/book';
import { encodePng } from '@/domain/scans/png';
import type { Scan } from '@/domain/scans/scan';
import { RequestError } from '@/services/api/client';
import { concatenateBytes } from '@/services/concatenateBytes';
import type { Database } from '@/services/storage/database';
import { listPageSummaries, type PageSummary } from '@/services/storage/scanPages';

import type { ScanServices } from './dependencies';
import { getPageSource } from './pageSource';
import type { ScanBooks } from './ScanBooks';

const PAGE_SIDE_PIXELS = 1600;
const BLANK_PAGE: GrayscaleImage = { width: 1, height: 1, pixels: Uint8Array.of(255) };
const BODY_FILE_EXTENSION = '.upload';

interface BodySources {
  services: ScanServices;
  database: Database;
  books: ScanBooks;
}

export function getBodyFileName({ id, revision }: Scan): string {
  return `${id}.${revision}${BODY_FILE_EXTENSION}`;
}

export function isBodyFileName(fileName: string): boolean {
  return fileName.endsWith(BODY_FILE_EXTENSION);
}

/** The scan's random id is the multipart boundary. JSON has no line break, so the manifest cannot contain a delimiter. */
export function getBodyContentType({ id }: Scan): string {
  return `multipart/form-data; boundary=${id}`;
}

/**
 * Writes the multipart body of `POST /scans` to a file, a page at a time, unless an earlier attempt finished it.
 * Pages are encoded anew from their pixels, so no EXIF or PDF metadata can reach the file.
 */
export async function writeUploadBody(
  { services, database, books }: BodySources,
  scan: Scan,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { scanFileStore } = services;
  const fileName = getBodyFileName(scan);
  const closingDelimiter = `--${scan.id}--\r\n`;
  const closingOffset = (await scanFileStore.getFileSize(fileName)) - closingDelimiter.length;
  const ending =
    closingOffset > 0 && (await scanFileStore.readBytes(fileName, closingOffset, closingDelimiter.length));
  if (ending && strFromU8(ending) === closingDelimiter) return;
  await scanFileStore.deleteFile(fileName);

  async function appendField(disposition: string, contentType: string, content: Uint8Array[]): Promise<void> {
    const header = `--${scan.id}\r\nContent-Disposition: form-data; ${disposition}\r\nContent-Type: ${contentType}\r\n\r\n`;
    await scanFileStore.appendBytes(
      fileName,
      concatenateBytes([strToU8(header), ...content, strToU8('\r\n')]),
    );
    if ((await scanFileStore.getFileSize(fileName)) > MAX_SCAN_UPLOAD_MEGABYTES * 1_000_000) {
      throw new RequestError(
        'limit_exceeded',
        `upload of ${scan.id} exceeds ${MAX_SCAN_UPLOAD_MEGABYTES} MB`,
      );
    }
  }

  const pages = (await listPageSummaries(database, scan.id)).filter(isSentPage);
  const manifest = await buildManifest(books, scan, pages);
  await appendField('name="manifest"', 'application/json', [strToU8(JSON.stringify(manifest))]);

  for (const [pageIndex, page] of pages.entries()) {
    onProgress(pageIndex / pages.length);
    const png = await runSteps(encodePng(await decodePage(services, page), page.quarterTurns), signal);
    await appendField(`name="page"; filename="${pageIndex + 1}.png"`, 'image/png', png);
  }
  await scanFileStore.appendBytes(fileName, strToU8(closingDelimiter));
}

/** A page without text, such as an accidental photo of the room, is never sent. */
export function isSentPage({ state, blockCount }: PageSummary): boolean {
  return state === 'saved' && blockCount > 0;
}

async function buildManifest(
  books: ScanBooks,
  scan: Scan,
  pages: readonly PageSummary[],
): Promise<ScanManifest> {
  const outline = await books.readOutline(scan);
  const pageIndexesById = new Map(pages.map(({ id }, pageIndex) => [id, pageIndex]));
  const sections: ScanManifest['sections'] = [];
  for (const section of outline.sections) {
    const texts = await books.readParagraphTexts(scan.id, section);
    sections.push({
      id: formatScanSectionId(scan.id, section),
      groupLabel: outline.groupLabels[section.groupIndex ?? -1]?.slice(0, MAX_NAME_LENGTH) ?? null,
      label: describeScanSection(scan, outline, section).labelHe.slice(0, MAX_NAME_LENGTH),
      paragraphs: section.paragraphs.map(([firstBlock], index) => ({
        text: texts[index] ?? '',
        pageIndex: pageIndexesById.get(firstBlock?.pageId ?? -1) ?? 0,
      })),
    });
  }
  const { id: bookId, revision, title, language } = scan;
  return { bookId, revision, title, language, pageCount: pages.length, sections };
}

async function decodePage(
  { scanFileStore, recognitionRuntime }: ScanServices,
  page: PageSummary,
): Promise<GrayscaleImage> {
  // A backup can be made, and restored, without the page files.
  if ((await scanFileStore.getFileSize(page.fileName)) === 0) return BLANK_PAGE;
  const source = await getPageSource(scanFileStore, page);
  return source.kind === 'pdf'
    ? recognitionRuntime.renderPdfPage(source.uri, source.pageIndex, PAGE_SIDE_PIXELS)
    : recognitionRuntime.decodeImage(source.uri, PAGE_SIDE_PIXELS);
}
