import type { Route } from '@playwright/test';

import { renderPagesPdf, type PageBlock } from '@/test/fakes/renderedPage';

import type { AppDriver, Scenes } from '../AppDriver';

const TITLE = 'מסילת ישרים';
const ONE_LINE_PAGE: PageBlock[] = [{ paragraph: 'יסוד החסידות ושורש העבודה התמימה' }];

async function reloadWithParameter(app: AppDriver, name: string): Promise<void> {
  const url = new URL(app.page.url());
  url.searchParams.set(name, '');
  await app.page.goto(url.href);
}

/** Playwright's offline mode does not fire the event that NetInfo listens to in Chromium. */
export async function setConnected(app: AppDriver, isConnected: boolean): Promise<void> {
  await app.page.context().setOffline(!isConnected);
  await app.page.waitForFunction((isOnline) => navigator.onLine === isOnline, isConnected);
  await app.page.evaluate(() => Reflect.get(navigator, 'connection').dispatchEvent(new Event('change')));
}

async function openCamera(app: AppDriver): Promise<void> {
  await app.press(app.t('scans.add'));
  await app.press(app.t('scans.photograph'));
}

/** Photographs `pageCount` pages of the preview's sample book, and waits for the status on the last. */
async function photographPages(app: AppDriver, pageCount: number): Promise<void> {
  await openCamera(app);
  for (let number = 1; number <= pageCount; number += 1) {
    await app.press(app.t('scans.capture.shutter'));
    const status = `${app.t('scans.qualities.readable')}. ${app.t('scans.page', { number })}.`;
    await app.page.getByRole('note', { name: status }).waitFor();
  }
}

async function reviewPages(app: AppDriver, pageCount: number): Promise<void> {
  await photographPages(app, pageCount);
  await app.press(app.t('common.done'));
  await app.page
    .getByRole('button', { name: app.t('scans.kinds.heading1') })
    .first()
    .waitFor();
}

async function finishReview(app: AppDriver, title: string): Promise<void> {
  await app.page.getByLabel(app.t('scans.review.bookTitle'), { exact: true }).fill(title);
  await app.press(app.t('scans.review.save'));
  await app.page.getByText(app.t('book.start')).waitFor();
}

/** Ends on the book's page. */
export async function saveScan(app: AppDriver, title: string): Promise<void> {
  await reviewPages(app, 1);
  await finishReview(app, title);
}

async function importPdf(app: AppDriver, buffer: Buffer): Promise<void> {
  await app.press(app.t('scans.add'));
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.press(app.t('scans.importPdf')),
  ]);
  await chooser.setFiles({ name: 'sefer.pdf', mimeType: 'application/pdf', buffer });
}

/** Recognition stays at the second of three pages: the line model never loads, and the first page has no line. */
async function startRecognition(app: AppDriver): Promise<void> {
  await app.page.route('**/line.*onnx*', () => {});
  await app.page.reload();
  await importPdf(app, await renderPagesPdf([[], ONE_LINE_PAGE, []]));
  await app.page.getByRole('progressbar', { name: app.t('scans.pageOf', { number: 2, total: 3 }) }).waitFor();
}

/** Ends on the book's page. One line is much quicker to recognise than a photo. */
async function saveShortScan(app: AppDriver): Promise<void> {
  await importPdf(app, await renderPagesPdf([ONE_LINE_PAGE]));
  await finishReview(app, TITLE);
}

async function openSending(app: AppDriver): Promise<void> {
  await saveShortScan(app);
  await app.press(app.t('sending.title'));
  await app.waitForHeading(app.t('sending.leaves'));
}

/** `answerUpload` replaces the server, which limits the uploads of one client. */
async function sendScan(
  app: AppDriver,
  answerUpload: (route: Route) => unknown,
  heading: string,
): Promise<void> {
  await app.page.route('**/scans', answerUpload);
  await app.page.route('**/approval', (route) => route.abort());
  await openSending(app);
  await app.press(app.t('sending.send'));
  await app.page.getByRole('heading', { name: heading, exact: true }).waitFor();
}

function createApprovalHandler(state: 'pending' | 'approved' | 'declined'): (route: Route) => Promise<void> {
  return (route) => {
    const revision = Number(/"revision":(\d+)/.exec(route.request().postData() ?? '')?.[1]);
    return route.fulfill({ json: { state, revision, ttsApproved: state === 'approved' } });
  };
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
  'scan-running': startRecognition,
  async 'scan-stopped'(app) {
    await startRecognition(app);
    await app.press(app.t('common.cancel'));
    await app.page.getByRole('button', { name: app.t('scans.progress.resume'), exact: true }).waitFor();
  },
  async 'scan-stalled'(app) {
    // SQLite runs in a worker, so this fails each update of a page as a full disk would.
    await app.page.evaluate(() => {
      Worker.prototype.postMessage = new Proxy(Worker.prototype.postMessage, {
        apply(postMessage, worker, parameters) {
          if (/update \W*scan_pages/.test(JSON.stringify(parameters[0]))) throw new Error('disk is full');
          Reflect.apply(postMessage, worker, parameters);
        },
      });
    });
    await importPdf(app, await renderPagesPdf([[]]));
    await app.waitForHeading(app.t('scans.progress.stalledTitle'));
  },
  async 'scan-discard'(app) {
    await startRecognition(app);
    await app.press(app.t('common.cancel'));
    await app.press(app.t('scans.review.discard'));
    await app.page.getByText(app.t('scans.deletePagesMessage')).waitFor();
  },
  async 'scan-camera-refused'(app) {
    await reloadWithParameter(app, 'cameraDenied');
    await openCamera(app);
    await app.waitForHeading(app.t('scans.capture.deniedTitle'));
  },
  async 'scan-capture'(app) {
    await reloadWithParameter(app, 'badPhotos');
    await openCamera(app);
    await app.press(app.t('scans.capture.shutter'));
    await app.page.getByRole('note', { name: app.t('scans.advice.cutOff') }).waitFor();
  },
  'scan-review': (app) => reviewPages(app, 2),
  async 'scan-edit'(app) {
    await reviewPages(app, 1);
    await app.press(app.t('scans.kinds.heading1'));
    await app.page.getByText(app.t('scans.block.picture')).waitFor();
  },
  'scan-book': (app) => saveScan(app, TITLE),
  async 'scan-delete'(app) {
    await saveShortScan(app);
    await app.press(app.t('arrangement.menu'));
    await app.press(app.t('scans.delete'));
    await app.page.getByText(app.t('scans.deleteMessage')).waitFor();
  },
  'scan-send': openSending,
  async 'scan-queued'(app) {
    await openSending(app);
    await setConnected(app, false);
    await app.press(app.t('sending.send'));
    await app.waitForHeading(app.t('sending.statuses.queued'));
  },
  async 'scan-uploading'(app) {
    await sendScan(app, () => {}, app.t('sending.inProgress'));
    await app.page.getByRole('progressbar', { name: app.t('sending.uploading') }).waitFor();
  },
  'scan-sent': (app) => sendScan(app, createApprovalHandler('pending'), app.t('sending.statuses.sent')),
  'scan-approved': (app) =>
    sendScan(app, createApprovalHandler('approved'), app.t('sending.statuses.approved')),
  'scan-declined': (app) =>
    sendScan(app, createApprovalHandler('declined'), app.t('sending.statuses.declined')),
  'scan-not-sent': (app) =>
    sendScan(app, (route) => route.fulfill({ status: 413 }), app.t('sending.statuses.rejected')),
};
