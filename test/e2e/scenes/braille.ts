import type { Scenes } from '../AppDriver';

const KEY_CAPTURE_TIMEOUT_MS = 15_000;

export const BRAILLE_SCENES: Scenes = {
  export: (app) => app.openReaderMenu(app.t('brailleExport.title')),
  async 'export-progress'(app) {
    await app.openReaderMenu(app.t('brailleExport.title'), app.t('brailleExport.book'));
    await app.page.route(/\/sections\/genesis\.2\d/, () => {});
    await app.press(app.t('brailleExport.start'));
    await app.page.getByRole('progressbar', { name: /^30%/ }).scrollIntoViewIfNeeded();
  },
  braille: (app) => app.openSettings(app.t('braille.title')),
  async 'display-setup'(app) {
    await app.page.goto(`${app.page.url()}${app.page.url().includes('?') ? '&' : '?'}screenReader`);
    await app.waitForHeading(app.t('braille.setupTitle'));
  },
  shortcuts: (app) => app.openSettings(app.t('keys.shortcuts')),
  async keys(app) {
    await app.openSettings(app.t('keys.title'), app.t('reader.actions.nextCycle'));
    await app.waitForHeading(app.t('keys.pressNow'));
    await app.page.keyboard.press('Control+KeyM');
    await app.waitForHeading(app.t('keys.assigned'));
  },
  async 'key-timeout'(app) {
    await app.page.clock.install();
    await app.openSettings(app.t('keys.title'), app.t('reader.actions.nextCycle'));
    await app.waitForHeading(app.t('keys.pressNow'));
    await app.page.clock.fastForward(KEY_CAPTURE_TIMEOUT_MS);
    await app.waitForHeading(app.t('keys.notHeard'));
  },
  async 'key-conflict'(app) {
    await app.openSettings(app.t('keys.title'), app.t('reader.actions.nextCycle'));
    await app.waitForHeading(app.t('keys.pressNow'));
    await app.page.keyboard.press('Digit3');
    await app.waitForHeading(app.t('keys.conflict', { key: '3' }));
  },
};
