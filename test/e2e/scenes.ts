import type { Page } from '@playwright/test';

import { selectByLanguage, type Language } from '@/domain/language';
import { getTranslator } from '@/i18n/translator';

const CHAPTER_ONE = ['1', 'א'] as const;
const PATHS = {
  genesis: [
    ['Tanakh', 'תנ"ך'],
    ['Torah', 'תורה'],
    ['Genesis', 'בראשית'],
  ],
  psalms: [
    ['Tanakh', 'תנ"ך'],
    ['Writings', 'כתובים'],
    ['Psalms', 'תהילים'],
  ],
  berakhot: [
    ['Talmud', 'תלמוד'],
    ['Bavli', 'בבלי'],
    ['Seder Zeraim', 'סדר זרעים'],
    ['Berakhot', 'ברכות'],
  ],
  orachChayim: [
    ['Halakhah', 'הלכה'],
    ['Shulchan Arukh', 'שולחן ערוך'],
    ['Shulchan Arukh, Orach Chayim', 'שולחן ערוך, אורח חיים'],
  ],
} as const;

type BilingualName = readonly [english: string, hebrew: string];

/** Drives the preview as a user would, in either interface language. */
export class AppDriver {
  readonly page: Page;
  readonly language: Language;
  readonly t: ReturnType<typeof getTranslator>;

  constructor(page: Page, language: Language) {
    this.page = page;
    this.language = language;
    this.t = getTranslator(language);
  }

  /** Presses the control whose label is `name`, or starts with it and a comma. */
  async press(name: string | BilingualName): Promise<void> {
    const label = typeof name === 'string' ? name : selectByLanguage(this.language, ...name);
    const pattern = new RegExp(`^${RegExp.escape(label)}($|,)`);
    await this.page.getByRole('button', { name: pattern }).first().click();
  }

  async openBook(book: keyof typeof PATHS): Promise<void> {
    for (const name of PATHS[book]) await this.press(name);
  }

  async startReading(book: keyof typeof PATHS): Promise<void> {
    await this.openBook(book);
    await this.press(this.t('book.start'));
    await this.page.getByRole('article').first().waitFor();
  }

  async cycleParagraph(paragraphNumber: number, pressCount = 1): Promise<void> {
    const paragraph = this.page.getByRole('article').nth(paragraphNumber - 1);
    for (let press = 0; press < pressCount; press += 1)
      await paragraph.click({ position: { x: 100, y: 12 } });
  }

  async openSettings(...pageTitles: string[]): Promise<void> {
    for (const title of [this.t('settings.title'), ...pageTitles]) await this.press(title);
  }

  async editCycle(slot: number): Promise<void> {
    await this.openSettings(this.t('cycles.title'));
    await this.page.getByRole('button', { name: new RegExp(`^${slot} `) }).click();
  }

  async waitForHeading(name: string): Promise<void> {
    await this.page.getByRole('heading', { name }).first().waitFor();
  }
}

/** Each screen and state, as the steps that reach it from Library. Screenshots and accessibility checks share them. */
export const SCENES: Record<string, (app: AppDriver) => Promise<void>> = {
  async library(app) {
    await app.startReading('berakhot');
    for (let depth = 0; depth <= PATHS.berakhot.length; depth += 1) await app.press(app.t('common.back'));
    await app.page.getByText(app.t('library.continueReading')).waitFor();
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
