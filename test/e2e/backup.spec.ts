import { expect, test } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { pickBackupFile } from './scenes/backup';

test('a backup carries a bookmark to another phone', async ({ page, browser }) => {
  await page.goto('/');
  const oldApp = new AppDriver(page, 'en');
  await oldApp.openReaderMenu('Bookmark');
  await page.getByRole('textbox').fill('Night seder');
  const download = page.waitForEvent('download');
  for (const name of ['Save', 'More', 'Settings', 'Backup', 'Save a backup']) await oldApp.press(name);
  const backupPath = await (await download).path();
  // A new context has storage of its own.
  const newApp = new AppDriver(await browser.newPage(), 'en');
  await newApp.page.goto('/');

  await newApp.openSettings('Backup');
  await pickBackupFile(newApp, backupPath);
  await newApp.press('Restore');
  await newApp.press('Go to Library');

  await newApp.openBook('genesis');
  await expect(newApp.page.getByRole('button', { name: /^Night seder, Genesis 1/ })).toBeVisible();
  await newApp.page.close();
});
