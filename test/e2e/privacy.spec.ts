import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { AppDriver, PATHS } from './AppDriver';
import { SERVER_URL } from './ConsoleDriver';
import { openWeeklyPortion } from './scenes/reader';
import { saveScan } from './scenes/scans';
import { enableCommentaries, startListening } from './scenes/speech';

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
const API_PATHS = Object.keys(JSON.parse(readFileSync('server/openapi.json', 'utf8')).paths);
/** The app reads the licence from the list of voices. */
const UNUSED_API_PATHS = ['/health', '/voices/license'];

const requests = [];
let cookies;

async function goBack(app, stepCount) {
  for (let step = 0; step < stepCount; step += 1) await app.press('Back');
}

/** Uses every feature that could make a request. */
async function tourApp(app) {
  await app.downloadGenesis();
  await startListening(app);
  await app.press('Stop reading');
  for (const name of ['More', app.t('brailleExport.title')]) await app.press(name);
  await Promise.all([app.page.waitForEvent('download'), app.press(app.t('brailleExport.start'))]);
  await goBack(app, PATHS.genesis.length + 2);
  await enableCommentaries(app);
  await app.search('brachos 2a');
  await app.press('Berakhot 2a');
  await app.cycleParagraph(1);
  await app.page.getByRole('article').first().waitFor();
  await Promise.all([app.page.waitForRequest('**/vowelise'), app.press(app.t('speech.title'))]);
  await app.press('Stop reading');
  await goBack(app, 2);
  await openWeeklyPortion(app);
  await goBack(app, 2);
  for (const name of ['Prayer Book', 'Morning']) await app.press(name);
  await app.page.getByRole('article').first().waitFor();
  await goBack(app, 3);
  for (const name of ['Guides', 'A Path to Study']) await app.press(name);
  await app.page.getByText('On your phone', { exact: true }).waitFor();
  await goBack(app, 2);
  await app.openSettings('About');
  await goBack(app, 1);
  await app.press('Backup');
  await Promise.all([app.page.waitForEvent('download'), app.press('Save a backup')]);
  await goBack(app, 2);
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
    .on('request', (request) =>
      requests.push({ url: new URL(request.url()), headers: request.headers(), body: request.postData() }),
    );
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

/** Returns the OpenAPI path that `url` matches, or else its own path. */
function findApiPath({ pathname }) {
  const matchesPath = (path) => new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`).test(pathname);
  return API_PATHS.includes(pathname) ? pathname : (API_PATHS.find(matchesPath) ?? pathname);
}

function listBodies(path) {
  return listServerRequests()
    .filter(({ url, body }) => url.pathname === path && body)
    .map(({ body }) => body);
}

test('a full tour reaches every public endpoint that the app uses, and no other', () => {
  const paths = listServerRequests().map(({ url }) => findApiPath(url));

  expect(new Set(paths)).toEqual(new Set(API_PATHS).difference(new Set(UNUSED_API_PATHS)));
});

test('the only query parameter is the list of commentators', () => {
  const names = listServerRequests().flatMap(({ url }) => [...url.searchParams.keys()]);

  expect(new Set(names)).toEqual(new Set(['commentators']));
});

test('a request for vowels has only the ids of a book, a section and commentators', () => {
  const keys = listBodies('/vowelise').flatMap((body) => Object.keys(JSON.parse(body)));

  expect(new Set(keys)).toEqual(new Set(['bookId', 'sectionId', 'commentatorIds']));
});

test('a sent scan has only a manifest and pages, and its manifest describes only the book', () => {
  const [body] = listBodies('/scans');
  const fieldNames = Array.from(body.matchAll(/form-data; name="(\w+)"/g), ([, name]) => name);
  const manifest = JSON.parse(/^\{.*\}$/m.exec(body)[0]);

  expect(fieldNames).toEqual(['manifest', 'page']);
  expect(Object.keys(manifest)).toEqual(['bookId', 'revision', 'title', 'language', 'pageCount', 'sections']);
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
  expect(requests.filter(({ url, body }) => `${url.href} ${body}`.includes('brachos'))).toEqual([]);
});
