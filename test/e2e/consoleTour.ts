import { randomUUID } from 'node:crypto';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { PENDING_SCAN, SAMPLE_BOOK } from '@/dev/publisher/samples';
import { sendSampleScan } from '@/dev/publisher/scanUpload';

import { SERVER_URL, type ConsoleDriver } from './ConsoleDriver';

const WINDOWS_1255_TEXT = Buffer.from([0xf9, 0xec, 0xe5, 0xed]);

type VisitPage = (name: string) => Promise<void>;

/** Lists the violations that axe-core finds, and content that is wider than the viewport. */
export async function listAccessibilityFaults(page: Page): Promise<string[]> {
  // The console has no frames, so axe-core needs no second page in which to merge their results.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const faults = violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
  const overflow = await page.evaluate(() => document.documentElement.scrollWidth - window.innerWidth);
  return overflow > 0 ? [...faults, `content overflows by ${overflow} px`] : faults;
}

/** Uses every page of the console, calls `inspectPage` on each, and deletes all that it created. */
export async function tourConsole(driver: ConsoleDriver, inspectPage: VisitPage): Promise<void> {
  const visitPage: VisitPage = async (name) => {
    await driver.page.waitForLoadState();
    await inspectPage(name);
  };
  const suffix = randomUUID().slice(0, 4);
  await driver.page.goto(`${SERVER_URL}/publisher`);
  await visitPage('sign-in');
  await driver.signIn();
  await tourScans(driver, `${PENDING_SCAN.title} ${suffix}`, visitPage);

  const category = `Essays ${suffix}`;
  await driver.addCategory(category);
  await visitPage('categories');
  await tourBooks(driver, category, visitPage);
  await driver.openTab('Categories');
  await driver.locateLink(category).click();
  await visitPage('category');
  await driver.locateLink('Delete').click();
  await driver.press('Delete category');
  await driver.expectNotice('Deleted.');

  await driver.page.goto(`${SERVER_URL}/publisher/unknown`);
  await visitPage('error');
  await driver.locateLink('Go to scans').click();
  await driver.press('Sign out');
  await driver.expectNotice('You are signed out.');
}

async function tourScans(driver: ConsoleDriver, title: string, visitPage: VisitPage): Promise<void> {
  await sendSampleScan(SERVER_URL, { ...PENDING_SCAN, bookId: `scan-${randomUUID()}`, title });
  await expect(driver.locateLink(title)).toBeVisible();
  await visitPage('queue');
  await driver.locateLink('Declined').click();
  await visitPage('queue-empty');
  await driver.locateLink('Waiting').click();
  await driver.approveScan(title);
  await visitPage('scan');
  await driver.locateLink('Publish as a book').click();
  await visitPage('scan-publish');
  await driver.locateLink('Cancel').click();
  await driver.locateLink('Delete').click();
  await visitPage('delete');
  await driver.press('Delete scan');
  await driver.expectNotice('Deleted.');
}

async function tourBooks(driver: ConsoleDriver, category: string, visitPage: VisitPage): Promise<void> {
  const title = `Collected ${category}`;
  await driver.uploadBook({ title, category, text: WINDOWS_1255_TEXT });
  await expect(driver.page.getByRole('alert')).toBeFocused();
  await visitPage('upload-refused');
  await driver.uploadFile('The first text.');
  await driver.press('Publish');
  await driver.locateLink('Replace the text').click();
  await visitPage('replace');
  await driver.uploadFile(SAMPLE_BOOK.text.replaceAll('*', ''));
  await driver.expectNotice('Uploaded.');
  await visitPage('book');
  await driver.openTab('Books');
  await visitPage('books');
  await driver.locateLink(title).click();
  await driver.locateLink('Edit details').click();
  await visitPage('edit');
  await driver.press('Save');
  await driver.press('Withdraw');
  await driver.locateLink('Delete').click();
  await driver.press('Delete book');
  await driver.expectNotice('Deleted.');
}
