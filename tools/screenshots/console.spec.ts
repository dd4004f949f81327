// Writes a picture of every page of the publisher's console to output/screenshots/console/, and runs axe-core on it.
import { expect, test } from '@playwright/test';

import { ConsoleDriver } from '@/test/e2e/ConsoleDriver';
import { listAccessibilityFaults, tourConsole } from '@/test/e2e/consoleTour';

const TIMEOUT_MS = 600_000;
const VIEWPORTS = { phone: { width: 390, height: 844 }, desktop: { width: 1280, height: 800 } };

test('console', async ({ page }) => {
  test.setTimeout(TIMEOUT_MS);
  await tourConsole(new ConsoleDriver(page), async (name) => {
    for (const [device, viewport] of Object.entries(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        const path = `output/screenshots/console/${name}.${device}.${colorScheme}.png`;
        await page.screenshot({ path, fullPage: true });
        expect.soft(await listAccessibilityFaults(page), path).toEqual([]);
      }
    }
  });
});
