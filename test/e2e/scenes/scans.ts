import sharp from 'sharp';

import { createPdf } from '@/test/fakes/pdf';
import { renderPagePng, renderPagesPdf } from '@/test/fakes/renderedPage';

import type { AppDriver, Scenes } from '../AppDriver';

/** Enough that recognition is still running when Cancel is pressed. */
const LONG_PDF_PAGE_COUNT = 120;

/** Photographs `pageCount` pages of the preview's sample book, and waits for the status on the last. */
export async function photographPages(app: AppDriver, pageCount: number): Promise<void> {
  await app.press(app.t('scans.add'));
  await app.press(app.t('scans.photograph'));
  for (let number = 1; number <= pageCount; number += 1) {
    await app.press(app.t('scans.capture.shutter'));
    const status = `${app.t('scans.qualities.readable')}. ${app.t('scans.page', { number })}.`;
    await app.page.getByRole('note', { name: status }).waitFor();
  }
}

async function reviewPages(app: AppDriver, pageCount: number): Promise<void> {
  await photographPages(app, pageCount);
  await app.press(app.t('scans.capture.done'));
  await app.page
    .getByRole('button', { name: app.t('scans.kinds.heading1') })
    .first()
    .waitFor();
}

/** Ends on the book's page. */
export async function saveScan(app: AppDriver, title: string): Promise<void> {
  await reviewPages(app, 1);
  await app.page.getByLabel(app.t('scans.review.bookTitle'), { exact: true }).fill(title);
  await app.press(app.t('scans.review.save'));
  await app.page.getByText(app.t('book.start')).waitFor();
}

async function importPdf(app: AppDriver, buffer: Buffer): Promise<void> {
  await app.press(app.t('scans.add'));
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.press(app.t('scans.importPdf')),
  ]);
  await chooser.setFiles({ name: 'sefer.pdf', mimeType: 'application/pdf', buffer });
}

async function openSending(app: AppDriver): Promise<void> {
  await saveScan(app, 'מסילת ישרים');
  await app.press(app.t('sending.title'));
  await app.waitForHeading(app.t('sending.leaves'));
}

export const SCAN_SCENES: Scenes = {
  async 'scan-bad-file'(app) {
    await importPdf(app, Buffer.from('not a PDF'));
    await app.page.getByRole('alert').waitFor();
  },
  async 'scan-no-text'(app) {
    await importPdf(app, await renderPagesPdf([[]]));
    await app.waitForHeading(app.t('scans.qualities.noText'));
  },
  async 'scan-stopped'(app) {
    const jpeg = await sharp(await renderPagePng([{ paragraph: 'שלום עליכם' }]))
      .toColourspace('b-w')
      .jpeg()
      .toBuffer();
    await importPdf(
      app,
      createPdf(Array(LONG_PDF_PAGE_COUNT).fill({ jpeg, width: 1400, height: 2000, textLines: [] })),
    );
    await app.press(app.t('common.cancel'));
    await app.page.getByRole('button', { name: app.t('scans.progress.resume'), exact: true }).waitFor();
  },
  async 'scan-camera-refused'(app) {
    await app.page.goto(`${app.page.url()}${app.page.url().includes('?') ? '&' : '?'}cameraDenied`);
    await app.press(app.t('scans.add'));
    await app.press(app.t('scans.photograph'));
    await app.waitForHeading(app.t('scans.capture.deniedTitle'));
  },
  'scan-capture': (app) => photographPages(app, 1),
  'scan-review': (app) => reviewPages(app, 2),
  async 'scan-edit'(app) {
    await reviewPages(app, 1);
    await app.press(app.t('scans.kinds.heading1'));
    await app.waitForHeading(app.t('scans.block.picture'));
  },
  'scan-book': (app) => saveScan(app, 'מסילת ישרים'),
  'scan-send': openSending,
  async 'scan-queued'(app) {
    await openSending(app);
    await app.page.context().setOffline(true);
    await app.press(app.t('sending.send'));
    await app.waitForHeading(app.t('sending.statuses.queued'));
  },
};
