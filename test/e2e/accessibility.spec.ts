import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { SCENES } from './scenes';

test.describe.configure({ mode: 'parallel' });

for (const [language, colorScheme] of [
  ['en', 'light'],
  ['he', 'dark'],
]) {
  test.describe(`${language}, ${colorScheme}`, () => {
    test.use({ locale: language, colorScheme });
    for (const [sceneName, openScene] of Object.entries(SCENES)) {
      test(`axe-core finds nothing on ${sceneName}`, async ({ page }) => {
        await page.goto('/');
        await openScene(new AppDriver(page, language));

        // The app has no frames, so axe-core needs no second page in which to merge their results.
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();

        expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
      });
    }
  });
}
