// Writes pictures of every scene, and its accessibility tree, to output/screenshots/SCENE/.
import { writeFile } from 'node:fs/promises';

import { test, type Page } from '@playwright/test';

import { AppDriver } from '@/test/e2e/AppDriver';
import { SCENES } from '@/test/e2e/scenes';

import { VARIANTS, VIEWPORTS, type Variant } from './variants';

const LARGEST_FONT_SCALE = 3.5;
const MAX_FULL_HEIGHT = 3840;

async function applyAppearance(app: AppDriver, { theme, isLargest }: Variant): Promise<void> {
  await app.openSettings(app.t('settings.appearance'));
  await app.press(app.t(`settings.themes.${theme}`));
  for (const language of isLargest ? (['he', 'en'] as const) : []) {
    const name = new RegExp(`^${app.t('settings.more')}, .+, ${app.t(`settings.languages.${language}`)}$`);
    await app.page.getByRole('button', { name }).evaluate(async (button: HTMLElement) => {
      while (button.ariaDisabled !== 'true') {
        button.click();
        await new Promise((resolve) => setTimeout(resolve));
      }
    });
  }
  await app.press(app.t('common.back'));
  await app.press(app.t('common.back'));
}

/** Resolves when React has rendered the new size and the layout that it measured. */
async function resizeWindow(page: Page, size: { width: number; height: number }): Promise<void> {
  await page.setViewportSize(size);
  await page.evaluate(async () => {
    for (let frame = 0; frame < 4; frame += 1) await new Promise(requestAnimationFrame);
  });
}

function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
  });
}

test.describe.configure({ mode: 'parallel' });

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    const firstViewport = VIEWPORTS[variant.viewportNames[0]];
    test.use({ locale: variant.language, viewport: firstViewport });
    for (const [sceneName, openScene] of Object.entries(SCENES)) {
      test(sceneName, async ({ page }) => {
        const pathPrefix = `output/screenshots/${sceneName}/${variantName}`;
        const app = new AppDriver(page, variant.language);
        await page.goto(`/?fontScale=${variant.isLargest ? LARGEST_FONT_SCALE : 1}`);
        await applyAppearance(app, variant);
        await openScene(app);

        const overflow = await measureScrollOverflow(page);
        for (const viewportName of variant.viewportNames) {
          await resizeWindow(page, VIEWPORTS[viewportName]);
          await page.screenshot({ path: `${pathPrefix}.${viewportName}.png` });
        }
        const height = Math.min(firstViewport.height + overflow, MAX_FULL_HEIGHT);
        await resizeWindow(page, { width: firstViewport.width, height });
        await page.screenshot({ path: `${pathPrefix}.full.png` });
        await writeFile(`${pathPrefix}.yaml`, await page.locator('body').ariaSnapshot());
      });
    }
  });
}
