import type { AppDriver, Scenes } from '../AppDriver';

/** On the Shabbat after it, 929 and Tanakh Yomi have no portion. */
const FRIDAY = new Date(2027, 0, 15, 12);

async function openPrayerBook(app: AppDriver): Promise<void> {
  await app.press(app.t('daily.title'));
  await app.press(app.t('daily.prayerBook'));
}

export const DAILY_SCENES: Scenes = {
  daily: (app) => app.press(app.t('daily.title')),
  async 'daily-next-day'(app) {
    await app.page.clock.setSystemTime(FRIDAY);
    await app.press(app.t('daily.title'));
    await app.press(app.t('daily.nextDay'));
  },
  async portion(app) {
    await app.press(app.t('daily.title'));
    await app.page.getByRole('button', { name: /, (Weekly Portion|פרשת השבוע) · / }).click();
  },
  async 'portion-unavailable'(app) {
    await app.press(app.t('daily.title'));
    await app.page.getByRole('button', { name: /Arukh HaShulchan Yomi$|ערוך השולחן היומי$/ }).click();
    await app.waitForHeading(app.t('errors.not_found.title'));
  },
  'daily-settings': (app) => app.openSettings(app.t('daily.settings')),
  async 'prayer-book'(app) {
    await openPrayerBook(app);
    await app.waitForHeading(app.t('daily.allPrayers'));
  },
  async 'prayer-service'(app) {
    await openPrayerBook(app);
    await app.press(['Weekday', 'ימות החול']);
    await app.page.getByRole('button', { name: /^(Morning|שחרית)$/ }).click();
  },
  async 'prayer-book-offline'(app) {
    await app.page.route('**/books/*/sections', (route) => route.abort());
    await openPrayerBook(app);
    await app.waitForHeading(app.t('errors.offline.title'));
  },
};
