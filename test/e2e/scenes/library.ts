import { PATHS, type Scenes } from '../AppDriver';

export const LIBRARY_SCENES: Scenes = {
  async library(app) {
    await app.startReading('berakhot');
    for (let depth = 0; depth <= PATHS.berakhot.length; depth += 1) await app.press(app.t('common.back'));
    await app.page.getByText(app.t('library.continueReading')).scrollIntoViewIfNeeded();
  },
  async category(app) {
    await app.press(PATHS.genesis[0]);
  },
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
  async 'book-downloading'(app) {
    await app.openReaderMenu(app.t('reader.actions.bookmark'), app.t('common.save'));
    await app.page.getByRole('article').first().waitFor();
    await app.press(app.t('common.back'));
    await app.page.route('**/downloads/*', () => {});
    await app.press(app.t('downloads.download'));
    await app.page.getByText(app.t('downloads.states.downloading'), { exact: true }).waitFor();
  },
  'book-menu': (app) => app.openBookMenu(),
  rename: (app) => app.openBookMenu(app.t('arrangement.rename')),
  move: (app) => app.openBookMenu(app.t('arrangement.move')),
  remove: (app) => app.openBookMenu(app.t('arrangement.remove')),
  'arrange-sections': (app) => app.openBookMenu(app.t('arrangement.sections')),
  restore: (app) => app.openSettings(app.t('arrangement.restore')),
  async storage(app) {
    await app.downloadGenesis();
    await app.openSettings(app.t('downloads.storage'));
  },
};
