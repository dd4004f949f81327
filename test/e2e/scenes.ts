import { selectByLanguage } from '@/domain/language';

import { PATHS, type AppDriver } from './AppDriver';
import { BACKUP_SCENES } from './backupScenes';
import { SCAN_SCENES } from './scanScenes';
import { SPEECH_SCENES } from './speechScenes';

const CHAPTER_ONE = ['1', 'א'] as const;

/** Each screen and state, as the steps that reach it from Library. Screenshots and accessibility checks share them. */
export const SCENES: Record<string, (app: AppDriver) => Promise<void>> = {
  ...SCAN_SCENES,
  ...SPEECH_SCENES,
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
  export: (app) => app.openReaderMenu(app.t('brailleExport.title')),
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
  ...BACKUP_SCENES,
  'search-empty': (app) => app.press(app.t('search.title')),
  async search(app) {
    await app.search(app.t('search.examples.daf'));
    await app.waitForHeading(app.t('search.goTo'));
  },
  async 'search-words'(app) {
    await app.downloadGenesis();
    await app.search('יהי אור');
    await app.page
      .getByRole('button', { name: /:(3|ג),/ })
      .first()
      .scrollIntoViewIfNeeded();
  },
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
  settings: (app) => app.openSettings(),
  appearance: (app) => app.openSettings(app.t('settings.appearance')),
  async 'appearance-end'(app) {
    await app.openSettings(app.t('settings.appearance'));
    await app.page
      .getByRole('button', { name: app.t('settings.themes.highContrast') })
      .scrollIntoViewIfNeeded();
  },
  typeface: (app) => app.openSettings(app.t('settings.appearance'), app.t('settings.typeface')),
  language: (app) => app.openSettings(app.t('settings.language')),
  about: (app) => app.openSettings(app.t('about.title')),
  license: (app) => app.openSettings(app.t('about.title'), 'OFL-1.1'),
  cycles: (app) => app.openSettings(app.t('cycles.title')),
  async 'cycle-editor'(app) {
    await app.editCycle(2);
    await app.press(app.t('cycles.deleteLayer', { name: selectByLanguage(app.language, 'Ran', 'ר״ן') }));
  },
  async 'cycle-editor-end'(app) {
    await app.editCycle(1);
    await app.press(app.t('layers.translation'));
    await app.page.getByRole('button', { name: app.t('cycles.clear') }).scrollIntoViewIfNeeded();
  },
  'cycle-editor-empty': (app) => app.editCycle(6),
  async 'layer-picker'(app) {
    await app.startReading('genesis');
    await app.press(app.t('cycles.edit', { slot: 1 }));
    await app.press(app.t('cycles.addLayer'));
  },
};
