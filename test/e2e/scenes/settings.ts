import type { AppDriver, Scenes } from '../AppDriver';

/** Reloads the preview with a file system that never answers, or that refuses, so that SQLite does not open. */
async function relaunchWithoutStorage({ page }: AppDriver, mode: 'unresponsive' | 'broken'): Promise<void> {
  await page.addInitScript((isBroken) => {
    navigator.storage.getDirectory = () =>
      isBroken ? Promise.reject(new Error('storage is unavailable')) : new Promise(() => {});
  }, mode === 'broken');
  await page.reload();
}

export const SETTINGS_SCENES: Scenes = {
  settings: (app) => app.openSettings(),
  appearance: (app) => app.openSettings(app.t('settings.appearance')),
  typeface: (app) => app.openSettings(app.t('settings.appearance'), app.t('settings.typeface')),
  language: (app) => app.openSettings(app.t('settings.language')),
  about: (app) => app.openSettings(app.t('about.title')),
  license: (app) => app.openSettings(app.t('about.title'), 'OFL-1.1'),
  async 'save-failed'(app) {
    await app.openSettings(app.t('daily.settings'));
    // SQLite runs in a worker.
    await app.page.evaluate(() => {
      Worker.prototype.postMessage = () => {
        throw new Error('storage is unavailable');
      };
    });
    await app.press(app.t('daily.rites.sefard'));
    await app.page.getByText(app.t('common.saveFailed')).hover();
  },
  async launch(app) {
    await relaunchWithoutStorage(app, 'unresponsive');
    await app.waitForHeading(app.t('common.appName'));
  },
  async 'launch-failed'(app) {
    await relaunchWithoutStorage(app, 'broken');
    await app.waitForHeading(app.t('errors.launch.title'));
  },
};
