import { expect } from '@playwright/test';

import type { ThemeName } from '@/domain/settings/settings';

import { PATHS, type AppDriver, type Scenes } from '../AppDriver';

/** Launches the app without its database, and so without a catalogue, in the theme that it had. */
async function reinstallApp(app: AppDriver): Promise<void> {
  const appUrl = app.page.url();
  await app.page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await app.page.goto('/blank');
  // The SQLite worker of the previous page releases its files a little later.
  await expect(() =>
    app.page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      for await (const name of root.keys()) await root.removeEntry(name, { recursive: true });
    }),
  ).toPass();
  const { theme } = JSON.parse(await app.page.evaluate(() => localStorage.getItem('settings') ?? '{}')) as {
    theme?: ThemeName;
  };
  await app.page.goto(appUrl);
  if (!theme) return;
  await app.openSettings(
    app.t('settings.appearance'),
    app.t(`settings.themes.${theme}`),
    app.t('common.back'),
    app.t('common.back'),
  );
}

/** Opens Berakhot and starts a download that stalls after its text, before its commentaries. */
async function startStalledDownload(app: AppDriver): Promise<void> {
  await app.openBook('berakhot');
  await app.page.route('**/downloads/*', () => {});
  await app.page.route('**/downloads/*', (route) => route.continue(), { times: 1 });
  await app.press(app.t('downloads.download'));
  await app.page.getByRole('progressbar', { name: /^[1-9]0%/ }).waitFor();
}

async function removeBerakhot(app: AppDriver): Promise<void> {
  await app.openBook('berakhot');
  for (const key of ['menu', 'remove', 'remove'] as const) await app.press(app.t(`arrangement.${key}`));
  await app.waitForHeading(app.t('arrangement.emptiedTitle'));
}

export const LIBRARY_SCENES: Scenes = {
  async library(app) {
    await app.startReading('berakhot');
    for (let depth = 0; depth <= PATHS.berakhot.length; depth += 1) await app.press(app.t('common.back'));
    await app.page.getByText(app.t('library.continueReading')).scrollIntoViewIfNeeded();
  },
  async 'library-loading'(app) {
    await app.page.route('**/books', () => {});
    await reinstallApp(app);
    await app.waitForHeading(app.t('library.title'));
  },
  async 'library-offline'(app) {
    await app.page.route('**/books', (route) => route.abort());
    await reinstallApp(app);
    await app.waitForHeading(app.t('library.offlineTitle'));
  },
  async category(app) {
    await app.press(PATHS.genesis[0]);
  },
  'category-emptied': removeBerakhot,
  async 'book-talmud'(app) {
    await app.startReading('berakhot');
    await app.press(app.t('common.back'));
    await app.page.getByText(app.t('book.continue')).waitFor();
  },
  async 'book-code'(app) {
    await app.openBook('orachChayim');
    await app.page.getByText(app.t('book.start')).waitFor();
  },
  async 'book-loading'(app) {
    await app.page.route('**/sections', () => {});
    await app.openBook('psalms');
  },
  async 'book-offline'(app) {
    await app.page.route('**/sections', (route) => route.abort());
    await app.openBook('psalms');
    await app.waitForHeading(app.t('errors.offline.title'));
  },
  async 'book-downloading'(app) {
    await app.openReaderMenu(app.t('reader.actions.bookmark'), app.t('common.save'));
    await app.page.getByRole('article').first().waitFor();
    await app.press(app.t('common.back'));
    await app.page.route('**/downloads/*', () => {});
    await app.press(app.t('downloads.download'));
    await app.waitForText(app.t('downloads.states.downloading'));
  },
  async 'book-paused'(app) {
    await startStalledDownload(app);
    await app.press(app.t('downloads.pause'));
    await app.waitForText(app.t('downloads.states.paused'));
  },
  async 'book-failed'(app) {
    await app.openBook('berakhot');
    await app.page.route('**/downloads/*', (route) => route.fulfill({ status: 200, body: '' }));
    await app.press(app.t('downloads.download'));
    await app.waitForText(app.t('downloads.states.failed'));
  },
  'book-menu': (app) => app.openBookMenu(),
  rename: (app) => app.openBookMenu(app.t('arrangement.rename')),
  move: (app) => app.openBookMenu(app.t('arrangement.move')),
  remove: (app) => app.openBookMenu(app.t('arrangement.remove')),
  async 'arrange-sections'(app) {
    await app.openBook('psalms');
    for (const key of ['menu', 'sections'] as const) await app.press(app.t(`arrangement.${key}`));
  },
  async restore(app) {
    await removeBerakhot(app);
    await app.press(app.t('arrangement.restore'));
  },
  async storage(app) {
    await app.downloadGenesis();
    await app.page.route('**/downloads/*', () => {});
    await app.press(PATHS.berakhot[0]);
    for (const key of ['arrangement.menu', 'downloads.downloadAll', 'downloads.download'] as const)
      await app.press(app.t(key));
    await app.waitForText(app.t('downloads.states.downloading'));
  },
};
