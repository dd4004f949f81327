import type { Scenes } from '../AppDriver';

export const BRAILLE_SCENES: Scenes = {
  export: (app) => app.openReaderMenu(app.t('brailleExport.title')),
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
  async 'key-conflict'(app) {
    await app.openSettings(app.t('keys.title'), app.t('reader.actions.nextCycle'));
    await app.waitForHeading(app.t('keys.pressNow'));
    await app.page.keyboard.press('Digit3');
    await app.waitForHeading(app.t('keys.conflict', { key: '3' }));
  },
};
