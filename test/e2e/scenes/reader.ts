import type { AppDriver, Scenes } from '../AppDriver';

const CHAPTER_ONE = ['1', 'א'] as const;
/** In the week of Bo, whose first aliyah ends in the middle of Exodus 10. */
const WEEK_OF_BO = new Date(2027, 0, 12, 12);

/** Ends in the Reader, at the first aliyah of Bo. */
export async function openWeeklyPortion(app: AppDriver): Promise<void> {
  await app.page.clock.setSystemTime(WEEK_OF_BO);
  await app.press(app.t('daily.title'));
  await app.page.getByRole('button', { name: /, (Weekly Portion|פרשת השבוע)/ }).click();
  const aliyot = app.page.getByRole('heading', { name: app.t('daily.aliyot') }).locator('..');
  await aliyot.getByRole('button').first().click();
  await app.page.getByRole('article').first().waitFor();
}

export const READER_SCENES: Scenes = {
  async 'reader-genesis'(app) {
    await app.startReading('genesis');
    await app.cycleParagraph(4);
    await app.cycleParagraph(2, 2);
  },
  async 'reader-talmud'(app) {
    await app.startReading('berakhot');
    await app.cycleParagraph(1, 3);
  },
  async 'reader-end'(app) {
    await app.openBook('psalms');
    await app.press(['117', 'קיז']);
    await app.page.getByRole('button', { name: app.t('reader.previous') }).scrollIntoViewIfNeeded();
  },
  async 'reader-loading'(app) {
    await app.openBook('genesis');
    await app.page.route('**/sections/*', () => {});
    await app.press(CHAPTER_ONE);
  },
  async 'reader-offline'(app) {
    await app.openBook('genesis');
    await app.page.route('**/sections/*', (route) => route.abort());
    await app.press(CHAPTER_ONE);
    await app.waitForHeading(app.t('errors.offline.title'));
  },
  async 'reader-server-error'(app) {
    await app.openBook('genesis');
    await app.page.route('**/sections/*', (route) =>
      route.fulfill({
        status: 502,
        headers: { 'access-control-allow-origin': '*' },
        json: { code: 'provider_unavailable', message: 'the provider did not answer' },
      }),
    );
    await app.press(['2', 'ב']);
    await app.waitForHeading(app.t('errors.provider_unavailable.title'));
  },
  async 'reader-portion-end'(app) {
    await openWeeklyPortion(app);
    await app.cycleParagraph(12);
    await app.page.getByText(app.t('daily.portionEnd')).scrollIntoViewIfNeeded();
  },
  async 'reader-empty-slot'(app) {
    await app.startReading('orachChayim');
    await app.press(`9 ${app.t('cycles.empty')}`);
  },
  async 'reader-menu'(app) {
    await app.startReading('genesis');
    await app.press(app.t('reader.menu'));
  },
  'go-to-paragraph': (app) => app.openReaderMenu(app.t('reader.actions.goToParagraph'), app.t('book.go')),
  bookmark: (app) => app.openReaderMenu(app.t('reader.actions.bookmark')),
};
