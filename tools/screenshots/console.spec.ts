// Writes a picture of every page of the publisher's console to output/screenshots/console/.
import { test } from '@playwright/test';

import { ConsoleDriver } from '@/test/e2e/ConsoleDriver';
import { tourConsole } from '@/test/e2e/consoleTour';

const VIEWPORTS = { phone: { width: 390, height: 844 }, desktop: { width: 1280, height: 800 } };

test('console', async ({ page }) => {
  test.slow();
  await tourConsole(new ConsoleDriver(page), async (name) => {
    for (const [device, viewport] of Object.entries(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        const path = `output/screenshots/console/${name}.${device}.${colorScheme}.png`;
        await page.screenshot({ path, fullPage: true });
      }
    }
  });
});
