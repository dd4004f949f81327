import { expect, test } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { ConsoleDriver } from './ConsoleDriver';
import { saveScan, setConnected } from './scenes/scans';

let publisher;

// The console has a browser context of its own, so that it stays online while the phone is not.
test.beforeEach(async ({ browser }) => {
  publisher = new ConsoleDriver(await browser.newPage());
  await publisher.signIn();
});

test.afterEach(() => publisher.page.close());

test('a scan sent offline reaches the console, and its approval reaches the app', async ({ page }) => {
  const app = new AppDriver(page, 'en');
  await page.goto('/');
  await saveScan(app, 'ספר הדרך');
  await setConnected(app, false);
  await app.press('Send to publisher');
  await app.press('Send');
  await app.waitForHeading('Queued');
  await expect(publisher.locateLink('ספר הדרך')).toBeHidden();

  await setConnected(app, true);
  await app.waitForHeading('Sent');
  await publisher.approveScan('ספר הדרך');
  await app.press('Check for an answer');

  await expect(page.getByRole('heading', { name: 'Approved' })).toBeVisible();
});

test('a book uploaded in the console downloads and reads in the app', async ({ page }) => {
  const app = new AppDriver(page, 'en');
  await page.goto('/');
  await app.waitForHeading('Books');
  await publisher.publishBook({
    title: 'Letters',
    text: '# אגרת ראשונה\r\n\r\nשמע בני מוסר אביך\r\n',
    category: 'Guides',
  });

  await page.reload();
  await app.press('Guides');
  await app.press('Letters');
  await page.getByText('On your phone', { exact: true }).waitFor();
  await page.route('**/sections/*', (route) => route.abort());
  await app.press('Start reading');

  await expect(page.getByRole('article')).toHaveAccessibleName('שמע בני מוסר אביך');
});

test('an approved scan without vowels gets them from the server and is read aloud', async ({ page }) => {
  const app = new AppDriver(page, 'en');
  await page.goto('/');
  await saveScan(app, 'ספר הקול');
  await app.press('Review and edit');
  await app.press('Heading 2');
  await page.getByLabel('Text', { exact: true }).fill('פתיחה\nויאמר משה אל העם');
  for (const name of ['Save', 'Done', 'Send to publisher', 'Send']) await app.press(name);
  await publisher.approveScan('ספר הקול');
  for (const name of ['Check for an answer', 'Done', 'Start reading', 'Read aloud']) await app.press(name);

  const [response] = await Promise.all([
    page.waitForResponse((response) => response.url().endsWith('/vowelise') && response.status() === 200),
    app.press(app.t('speech.downloadVoice')),
  ]);

  expect((await response.json()).paragraphs[0].textHe.normalize('NFD')).toBe(
    'וַיֹּאמֶר מֹשֶׁה אֶל הָעָם'.normalize('NFD'),
  );
  await expect(page.getByRole('button', { name: app.t('speech.pause') })).toBeVisible();
});
