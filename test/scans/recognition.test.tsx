import { screen, waitFor } from '@testing-library/react-native';

import { ScanInputError } from '@/domain/ocr/errors';

import { getFocusedLabel, launchApp, pressButton, pressButtons, relaunchApp } from '../driver';
import { importPdf } from './driver';
import { createPhone } from '../fakes/phone';
import { buildRecognizedPage } from '../fakes/scanning';

const THREE_PAGES = ['אחד', 'שנים', 'שלשה'].map((text) => buildRecognizedPage([text]));

/** Imports three pages, and holds the recognition of the second. */
async function suspendAtSecondPage() {
  const phone = createPhone();
  phone.scanning.suspendRecognition(1);
  await importPdf(THREE_PAGES, phone);
  await screen.findByLabelText('30%, Page 2 of 3');
  await waitFor(() => expect(phone.scanning.recognizedSources).toHaveLength(2));
  return phone;
}

const listRecognizedIndexes = (phone) => phone.scanning.recognizedSources.map(({ pageIndex }) => pageIndex);

it('resumes after a kill at the page that it had reached', async () => {
  const phone = await suspendAtSecondPage();
  phone.scanning.discardSuspendedCalls();
  phone.scanning.resumeRecognition();

  await relaunchApp(phone);
  await pressButton('Sefer, Unfinished scan · 3 pages');
  await screen.findByRole('button', { name: 'Save to My scans' });

  expect(listRecognizedIndexes(phone)).toEqual([0, 1, 1, 2]);
});

it('gives up on a page during which the app has died three times', async () => {
  const phone = await suspendAtSecondPage();
  for (const callCount of [3, 4]) {
    await relaunchApp(phone);
    await waitFor(() => expect(phone.scanning.recognizedSources).toHaveLength(callCount));
  }

  await relaunchApp(phone);

  await waitFor(() => expect(listRecognizedIndexes(phone)).toEqual([0, 1, 1, 1, 2]));
});

it('keeps the pages read before a cancellation', async () => {
  await suspendAtSecondPage();

  await pressButtons('Cancel', 'Keep only the finished pages', 'Delete');

  expect(await screen.findByLabelText('Review scan, 1 page · read on this phone')).toBeOnTheScreen();
});

it('continues a cancelled recognition', async () => {
  const phone = await suspendAtSecondPage();
  await pressButton('Cancel');
  await screen.findByRole('button', { name: 'Continue' });
  phone.scanning.resumeRecognition();

  await pressButton('Continue');

  expect(await screen.findByLabelText('Review scan, 3 pages · read on this phone')).toBeOnTheScreen();
});

it('deletes the file of a discarded scan', async () => {
  const phone = await suspendAtSecondPage();

  await pressButtons('Cancel', 'Discard this scan', 'Delete');

  await waitFor(() => expect(phone.scanning.fileStore.files.size).toBe(0));
});

it('keeps the other pages when one is damaged', async () => {
  await importPdf([THREE_PAGES[0], new ScanInputError('corruptPdf', 'bad stream'), THREE_PAGES[2]]);

  await pressButtons('Save to My scans', '3');

  expect(await screen.findByLabelText('שלשה')).toBeOnTheScreen();
});

it('names the cause on the page that is damaged', async () => {
  await importPdf([THREE_PAGES[0], new ScanInputError('corruptPdf', 'bad stream')]);

  await pressButton(/^1 page has no text/);

  expect(
    await screen.findByLabelText('Could not be read, The PDF is damaged, or is not a PDF.'),
  ).toBeOnTheScreen();
});

it('reports a scan without text', async () => {
  await importPdf([buildRecognizedPage([])]);

  expect(await screen.findByRole('heading', { name: 'No Hebrew text found' })).toBeOnTheScreen();
});

it.each([
  ['locked with a password', new ScanInputError('encryptedPdf', 'encrypted'), undefined],
  ['damaged', new ScanInputError('corruptPdf', 'no trailer'), undefined],
  ['larger than 500 MB', THREE_PAGES, 500_000_001],
  ['at most 2000 pages', Array(2001).fill(THREE_PAGES[0]), undefined],
])('refuses a file with the words "%s"', async (cause, results, byteCount) => {
  const phone = await launchApp();
  phone.scanning.queuePdf(results, { byteCount });

  await pressButtons('Add a book', /^Import PDF/);

  expect(await screen.findByRole('alert', { name: new RegExp(cause) })).toBeOnTheScreen();
});

it('puts the cursor on the review when recognition ends', async () => {
  const phone = await suspendAtSecondPage();

  phone.scanning.resumeRecognition();

  await waitFor(() => expect(getFocusedLabel()).toBe('Review scan, 3 pages · read on this phone'));
});

it('disables the automatic lock only while it recognises', async () => {
  const phone = await importPdf(THREE_PAGES);

  await screen.findByRole('button', { name: 'Save to My scans' });

  expect(phone.services.screenLock.setAutoLockDisabled.mock.calls).toEqual([[true], [false]]);
});

it('reads a page again that failed for lack of memory', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const results = [new Error('out of memory')];
  await importPdf(results);
  await screen.findByRole('heading', { name: 'Could not be read' });
  results[0] = THREE_PAGES[0];

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'אחד' })).toBeOnTheScreen();
});

describe('when a page cannot be stored', () => {
  async function stallQueue() {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const phone = await suspendAtSecondPage();
    phone.storage.mode = 'full';
    phone.scanning.resumeRecognition();
    await screen.findByRole('heading', { name: 'A page could not be stored' });
    phone.storage.mode = 'working';
    return phone;
  }

  it('continues on Retry', async () => {
    await stallQueue();

    await pressButton('Retry');

    expect(await screen.findByLabelText('Review scan, 3 pages · read on this phone')).toBeOnTheScreen();
  });

  it('recognises the next scan after the stalled one is discarded', async () => {
    const phone = await stallQueue();
    await pressButtons('Discard this scan', 'Delete');
    phone.scanning.queuePdf([THREE_PAGES[0]]);

    await pressButtons('Add a book', /^Import PDF/);

    expect(await screen.findByRole('button', { name: 'אחד' })).toBeOnTheScreen();
  });
});

it('puts the cursor on the review after a page is deleted', async () => {
  await importPdf(THREE_PAGES);

  await pressButtons('Delete page 1', 'Delete');

  await waitFor(() => expect(getFocusedLabel()).toBe('Review scan, 2 pages · read on this phone'));
});
