import type { Scenes } from '../AppDriver';

export const DAILY_SCENES: Scenes = {
  daily: (app) => app.press(app.t('daily.title')),
  async portion(app) {
    await app.press(app.t('daily.title'));
    await app.page.getByRole('button', { name: /Weekly Portion$|פרשת השבוע$/ }).click();
  },
  'daily-settings': (app) => app.openSettings(app.t('daily.settings')),
  async 'prayer-book'(app) {
    await app.press(app.t('daily.title'));
    await app.press(app.t('daily.prayerBook'));
    await app.page.getByRole('progressbar').waitFor({ state: 'detached' });
  },
};
