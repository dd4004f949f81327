import { test } from '@playwright/test';

import type { Language } from '@/domain/language';
import type { ThemeName } from '@/domain/settings/settings';
import { AppDriver } from '@/test/e2e/AppDriver';
import { SCENES } from '@/test/e2e/scenes';

interface Variant {
  language: Language;
  theme: ThemeName;
  viewport: { width: number; height: number };
  isLargest: boolean;
}

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const LARGEST_FONT_SCALE = 3.5;

const VARIANTS: Record<string, Variant> = {
  'en-light': { language: 'en', theme: 'light', viewport: PHONE, isLargest: false },
  'he-dark': { language: 'he', theme: 'dark', viewport: PHONE, isLargest: false },
  'he-black-on-white-small': {
    language: 'he',
    theme: 'blackOnWhite',
    viewport: SMALL_PHONE,
    isLargest: false,
  },
  'en-high-contrast-largest': {
    language: 'en',
    theme: 'highContrast',
    viewport: SMALL_PHONE,
    isLargest: true,
  },
  'he-true-black-largest': { language: 'he', theme: 'trueBlack', viewport: SMALL_PHONE, isLargest: true },
  'he-light-tablet': {
    language: 'he',
    theme: 'light',
    viewport: { width: 1024, height: 1366 },
    isLargest: false,
  },
  'en-light-landscape': {
    language: 'en',
    theme: 'light',
    viewport: { width: 844, height: 390 },
    isLargest: false,
  },
};

async function applyAppearance(app: AppDriver, { theme, isLargest }: Variant): Promise<void> {
  await app.openSettings(app.t('settings.appearance'));
  await app.press(app.t(`settings.themes.${theme}`));
  for (const language of isLargest ? (['he', 'en'] as const) : []) {
    const name = app.t('settings.larger', { name: app.t(`settings.languages.${language}`) });
    const button = app.page.getByRole('button', { name });
    while (await button.isEnabled()) await button.click();
  }
  await app.press(app.t('common.back'));
  await app.press(app.t('common.back'));
}

test.describe.configure({ mode: 'parallel' });

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use({ locale: variant.language, viewport: variant.viewport });
    for (const [sceneName, openScene] of Object.entries(SCENES)) {
      test(sceneName, async ({ page }) => {
        const app = new AppDriver(page, variant.language);
        await page.goto(`/?fontScale=${variant.isLargest ? LARGEST_FONT_SCALE : 1}`);
        await applyAppearance(app, variant);
        await openScene(app);
        await page.screenshot({ path: `output/screenshots/${variantName}/${sceneName}.png` });
      });
    }
  });
}
