import { expect, test } from '@playwright/test';

import { AppDriver, PATHS } from './AppDriver';
import { SERVER_URL } from './ConsoleDriver';
import { saveScan } from './scenes/scans';
import { startListening } from './scenes/speech';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
/** Added by the browser to every request, and not by the app. */
const BROWSER_HEADER_PATTERN =
  /^(sec-.*|accept-(encoding|language)|connection|content-length|host|origin|referer|user-agent)$/;
const ANONYMOUS_HEADERS = [
  'accept',
  'cache-control',
  'content-type',
  'if-none-match',
  'if-range',
  'pragma',
  'range',
];

const requests = [];
let cookies;

async function returnToLibrary(app, depth) {
  for (let step = 0; step < depth; step += 1) await app.press('Back');
}

/** Uses every feature that could make a request. */
async function tourApp(app) {
  await app.downloadGenesis();
  await startListening(app);
  await app.press('Stop reading');
  await returnToLibrary(app, PATHS.genesis.length + 1);
  await app.search('brachos 2a');
  await app.press('Berakhot 2a');
  await app.cycleParagraph(1);
  await app.page.getByRole('article').first().waitFor();
  await app.press(app.t('speech.title'));
  await app.press('Stop reading');
  await returnToLibrary(app, 2);
  for (const name of ['Daily learning', 'Prayer Book', 'Morning']) await app.press(name);
  await app.page.getByRole('article').first().waitFor();
  await returnToLibrary(app, 3);
  for (const name of ['Guides', 'A Path to Study']) await app.press(name);
  await app.page.getByText('On your phone', { exact: true }).waitFor();
  await returnToLibrary(app, 2);
  await app.openSettings('About');
  await returnToLibrary(app, 1);
  await app.press('Backup');
  await Promise.all([app.page.waitForEvent('download'), app.press('Save a backup')]);
  await returnToLibrary(app, 2);
  await saveScan(app, 'ספר המסע');
  await app.press('Send to publisher');
  await app.press('Send');
  await app.press('Check for an answer');
  await app.page.getByText('No answer yet.').waitFor();
}

test.beforeAll(async ({ browser }) => {
  test.setTimeout(180_000);
  const page = await browser.newPage();
  page
    .context()
    .on('request', (request) => requests.push({ url: new URL(request.url()), headers: request.headers() }));
  await page.goto('/');
  await tourApp(new AppDriver(page, 'en'));
  cookies = await page.context().cookies();
  await page.close();
});

const listServerRequests = () => requests.filter(({ url }) => url.origin === SERVER_URL);

test('a full tour contacts only our server and the preview itself', ({ baseURL }) => {
  const origins = requests.filter(({ url }) => url.protocol !== 'data:').map(({ url }) => url.origin);

  expect(new Set(origins)).toEqual(new Set([baseURL, SERVER_URL]));
});

test('a full tour sets no cookie', () => {
  expect(cookies).toEqual([]);
});

test('a full tour sends no header that could identify the user', () => {
  const headerNames = listServerRequests().flatMap(({ headers }) => Object.keys(headers));

  expect(
    headerNames.filter((name) => !BROWSER_HEADER_PATTERN.test(name) && !ANONYMOUS_HEADERS.includes(name)),
  ).toEqual([]);
});

test('the only random id in an address is that of the sent scan, in the request for its approval', () => {
  const addresses = listServerRequests().map(({ url }) =>
    (url.pathname + url.search).replace(UUID_PATTERN, 'UUID'),
  );

  expect(new Set(addresses.filter((address) => address.includes('UUID')))).toEqual(
    new Set(['/books/scan-UUID/approval']),
  );
});

test('no search query leaves the phone', () => {
  expect(requests.filter(({ url }) => url.href.includes('brachos'))).toEqual([]);
});
