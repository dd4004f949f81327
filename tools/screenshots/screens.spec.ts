import { test } from '@playwright/test';

import type { Language } from '@/domain/language';
import { AppDriver, SCENES } from '@/test/e2e/scenes';

interface Variant {
  language: Language;
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
  fontScale: number;
}

const PHONE = { language: 'en', colorScheme: 'light', width: 390, height: 844, fontScale: 1 } as const;
const VARIANTS: Record<string, Variant> = {
  'en-light': PHONE,
  'he-dark': { ...PHONE, language: 'he', colorScheme: 'dark' },
};

for (const [variantName, { language, colorScheme, width, height, fontScale }] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use({ locale: language, colorScheme, viewport: { width, height } });
    for (const [sceneName, openScene] of Object.entries(SCENES)) {
      test(sceneName, async ({ page }) => {
        await page.goto(`/?fontScale=${fontScale}`);
        await openScene(new AppDriver(page, language));
        await page.screenshot({ path: `output/screenshots/${variantName}/${sceneName}.png` });
      });
    }
  });
}
