import { expect, test } from '@playwright/test';

import { AppDriver } from './AppDriver';

test.beforeEach(async ({ page }) => {
  await page.goto('/?screenReader');
  const app = new AppDriver(page, 'en');
  await app.press('Skip');
  await app.startReading('berakhot');
});

test('Berakhot 2a cycles through Rashi, Tosafot, quoted verses and the translation', async ({ page }) => {
  const app = new AppDriver(page, 'en');
  const paragraph = page.getByTestId('paragraph-0');

  await app.cycleParagraph(1);
  await expect(paragraph).toContainText('Rashi');
  await app.cycleParagraph(1);
  await expect(paragraph).toContainText('Tosafot');
  await app.cycleParagraph(1);
  await expect(paragraph).toContainText('Quoted verses 1 of');
  const verseCount = Number(/1 of (\d+)/.exec(await paragraph.innerText())[1]);
  await app.cycleParagraph(1, verseCount);
  await expect(paragraph).toContainText('Translation');
});

test('a paragraph keeps focus when it is cycled from the keyboard', async ({ page }) => {
  await expect(page.getByRole('article').first()).toBeFocused();

  await page.keyboard.press('Enter');

  await expect(page.getByTestId('paragraph-0')).toContainText('Rashi');
  await expect(page.getByRole('article').first()).toBeFocused();
});

test('a reload reopens the paragraph in view, with the server unreachable', async ({ page }) => {
  await new AppDriver(page, 'en').cycleParagraph(9);
  await page.waitForFunction(() => localStorage.getItem('lastPosition')?.includes('"paragraphIndex":8'));
  await page.route(/\/(books|sections)/, (route) => route.abort());

  await page.reload();

  await expect(page.getByRole('article').nth(8)).toBeFocused();
  await expect(page.getByRole('article').nth(8)).toBeInViewport();
});

test('a swipe turns the section', async ({ page }) => {
  await page.mouse.move(320, 400);
  await page.mouse.down();
  await page.mouse.move(80, 400, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText(/^End of Berakhot 2b\./)).toBeAttached();
});
