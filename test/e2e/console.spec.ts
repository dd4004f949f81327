import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { PENDING_SCAN } from '@/dev/publisher/samples';
import { sendSampleScan } from '@/dev/publisher/scanUpload';

import { ConsoleDriver, SERVER_URL } from './ConsoleDriver';
import { listAccessibilityFaults, tourConsole } from './consoleTour';

test('every page of the console passes axe-core and fits a small phone', async ({ page }) => {
  test.slow();
  await page.setViewportSize({ width: 320, height: 640 });

  await tourConsole(new ConsoleDriver(page), async (name) => {
    expect.soft(await listAccessibilityFaults(page), name).toEqual([]);
  });
});

test('a scan that arrives is announced and leaves the keyboard focus where it was', async ({ page }) => {
  const driver = new ConsoleDriver(page);
  await driver.signIn();
  const focusedRow = page.locator(`#${PENDING_SCAN.bookId}`);
  await focusedRow.focus();

  await sendSampleScan(SERVER_URL, {
    ...PENDING_SCAN,
    bookId: `scan-${randomUUID()}`,
    title: 'Late arrival',
  });

  await expect(driver.locateLink('Late arrival')).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: 'scans are waiting.' })).toBeAttached();
  await expect(focusedRow).toBeFocused();
});
