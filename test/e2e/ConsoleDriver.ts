import { expect, type Locator, type Page } from '@playwright/test';

import { TEST_LOGIN } from '@/dev/publisher/login';
import { buildLoopbackUrl } from '@/dev/stack/network';
import { BROWSER_TEST_PORTS } from '@/dev/stack/ports';

export { TEST_LOGIN };

/** Set API_URL together with PREVIEW_URL to test a stack that already runs. */
export const SERVER_URL = process.env.API_URL || buildLoopbackUrl(BROWSER_TEST_PORTS.server);

interface BookUpload {
  title: string;
  text: string | Buffer;
  /** The default is the first category. */
  category?: string;
}

/** Drives the publisher's console as the publisher would. */
export class ConsoleDriver {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** Ends on the live queue. The server allows ten sign-ins a minute, across all tests. */
  async signIn(): Promise<void> {
    await this.page.goto(`${SERVER_URL}/publisher`);
    await this.page.getByLabel('Email').fill(TEST_LOGIN.email);
    await this.page.getByLabel('Password').fill(TEST_LOGIN.password);
    await this.press('Sign in');
    await expect(this.page.getByText('Live', { exact: true })).toBeVisible();
  }

  async openTab(name: 'Scans' | 'Books' | 'Categories'): Promise<void> {
    await this.page.getByRole('navigation', { name: 'Console' }).getByRole('link', { name }).click();
    await expect(this.page.getByRole('heading', { level: 1, name })).toBeVisible();
  }

  async press(name: string): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  /** Locates the first link of the content whose name starts with `name`, such as a scan in the queue. */
  locateLink(name: string): Locator {
    const pattern = new RegExp(`^${RegExp.escape(name)}`);
    return this.page.getByRole('main').getByRole('link', { name: pattern }).first();
  }

  /** Waits for the scan to appear in the open queue, with no reload, and approves it. */
  async approveScan(title: string): Promise<void> {
    await this.locateLink(title).click();
    await this.press('Approve');
    await this.expectNotice('Approved.');
  }

  async addCategory(title: string): Promise<void> {
    await this.openTab('Categories');
    await this.page.getByLabel('Title in English').fill(title);
    await this.press('Add category');
    await this.expectNotice('Saved.');
  }

  /** Ends on the book's preview, or on the form if the file is refused. */
  async uploadBook({ title, text, category }: BookUpload): Promise<void> {
    await this.openTab('Books');
    await this.locateLink('Upload a book').click();
    await this.page.getByLabel('Title in English').fill(title);
    if (category) await this.page.getByLabel('Category').selectOption(category);
    await this.uploadFile(text);
  }

  async uploadFile(text: string | Buffer): Promise<void> {
    const file = { name: 'book.txt', mimeType: 'text/plain', buffer: Buffer.from(text) };
    await this.page.getByLabel('File', { exact: true }).setInputFiles(file);
    await this.press('Upload and preview');
  }

  async publishBook(book: BookUpload): Promise<void> {
    await this.uploadBook(book);
    await this.press('Publish');
    await this.expectNotice('Published.');
  }

  async expectNotice(text: string): Promise<void> {
    await expect(this.page.getByRole('status').filter({ hasText: text })).toBeVisible();
  }
}
