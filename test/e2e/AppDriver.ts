import type { Page } from '@playwright/test';

import { selectByLanguage, type Language } from '@/domain/language';
import { getTranslator } from '@/i18n/translator';

export const PATHS = {
  genesis: [
    ['Tanakh', 'תנ״ך'],
    ['Torah', 'תורה'],
    ['Genesis', 'בראשית'],
  ],
  psalms: [
    ['Tanakh', 'תנ״ך'],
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

/** The steps that reach a screen or a state from Library, by the scene's name. */
export type Scenes = Record<string, (app: AppDriver) => Promise<void>>;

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

  async openReaderMenu(...names: string[]): Promise<void> {
    await this.startReading('genesis');
    for (const name of [this.t('reader.menu'), ...names]) await this.press(name);
  }

  async openBookMenu(...names: string[]): Promise<void> {
    await this.openBook('genesis');
    for (const name of [this.t('arrangement.menu'), ...names]) await this.press(name);
  }

  /** Ends on Library. */
  async downloadGenesis(): Promise<void> {
    await this.openBook('genesis');
    await this.press(this.t('downloads.download'));
    await this.waitForText(this.t('downloads.states.complete'));
    for (let depth = 0; depth < PATHS.genesis.length; depth += 1) await this.press(this.t('common.back'));
  }

  async search(query: string): Promise<void> {
    await this.press(this.t('search.title'));
    await this.page.getByRole('searchbox').fill(query);
  }

  async editCycle(slot: number): Promise<void> {
    await this.openSettings(this.t('cycles.title'));
    await this.page.getByRole('button', { name: new RegExp(`^${slot} `) }).click();
  }

  async waitForText(text: string): Promise<void> {
    await this.page.getByText(text, { exact: true }).filter({ visible: true }).waitFor();
  }

  async waitForHeading(name: string): Promise<void> {
    await this.page.getByRole('heading', { name }).first().waitFor();
  }
}
