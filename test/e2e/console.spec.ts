import { randomUUID } from 'node:crypto';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { PENDING_SCAN } from '@/dev/publisher/samples';
import { sendSampleScan } from '@/dev/publisher/scanUpload';

import { ConsoleDriver, SERVER_URL } from './ConsoleDriver';
import { tourConsole } from './consoleTour';

for (const [colorScheme, width] of [
  ['light', 1280],
  ['dark', 320],
] as const) {
  test(`every page of the console fits and passes axe-core (${colorScheme}, ${width} px)`, async ({
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 800 });
    const findings: string[] = [];

    await tourConsole(new ConsoleDriver(page), async (name) => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      findings.push(...violations.map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].html}`));
      const contentWidth = await page.evaluate(() => document.documentElement.scrollWidth);
      if (contentWidth > width) findings.push(`${name}: content is ${contentWidth} px wide`);
    });

    expect(findings).toEqual([]);
  });
}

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
