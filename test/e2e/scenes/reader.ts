import type { Scenes } from '../AppDriver';

const CHAPTER_ONE = ['1', 'א'] as const;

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
