import { act, screen, waitFor } from '@testing-library/react-native';

import { flushUpdates, pressButton, pressButtons, relaunchApp, setConnected, typeText } from '../driver';
import { renameScan, saveScan } from './driver';
import { buildRecognizedPage } from '../fakes/scanning';

const listScanRequests = (phone) => phone.server.requestPaths.filter((path) => path.includes('scan'));
const findStatus = (name) => screen.findByRole('heading', { name });

async function sendScan(results) {
  const phone = await saveScan(results);
  await pressButtons(/^Send to publisher/, 'Send');
  await findStatus('Sent');
  return phone;
}

async function queueScanOffline() {
  const phone = await saveScan();
  await setConnected(phone, false);
  await pressButtons(/^Send to publisher/, 'Send');
  await findStatus('Queued');
  return phone;
}

/** The server refuses the first upload, and has space for the later ones. */
async function sendScanToFullServer() {
  const phone = await saveScan();
  phone.publisher.refusal = { status: 507, code: 'storage_full' };
  await pressButtons(/^Send to publisher/, 'Send');
  await waitFor(() => expect(listScanRequests(phone)).toEqual(['/scans']));
  await findStatus('Queued');
  phone.publisher.refusal = null;
  return phone;
}

async function approveScan() {
  const phone = await sendScan();
  phone.publisher.decideScan('approved');
  await pressButton('Check for an answer');
  await findStatus('Approved');
  return phone;
}

it('tells the server nothing about a scan without confirmation', async () => {
  const phone = await saveScan();

  await pressButtons(/^Send to publisher/, 'Cancel');
  await relaunchApp(phone);
  await pressButtons(/^My scans/, 'Sefer', 'Start reading');
  await screen.findByText(/^End of/);

  expect(listScanRequests(phone)).toEqual([]);
});

it('sends the sections with the page of each paragraph', async () => {
  const phone = await sendScan();

  expect(phone.publisher.uploads[0].manifest).toEqual({
    bookId: expect.stringMatching(/^scan-/),
    revision: expect.any(Number),
    title: 'Sefer',
    language: 'he',
    pageCount: 2,
    sections: [
      {
        id: expect.stringMatching(/\.1-0$/),
        groupLabel: 'שער הזהירות',
        label: 'פרק א',
        paragraphs: [
          { text: 'יסוד החסידות', pageIndex: 0 },
          { text: 'ושורש העבודה', pageIndex: 0 },
        ],
      },
      {
        id: expect.stringMatching(/\.2-0$/),
        groupLabel: 'שער הזהירות',
        label: 'פרק ב',
        paragraphs: [{ text: 'ענין הזהירות', pageIndex: 1 }],
      },
    ],
  });
});

it('leaves out the picture of a page without text', async () => {
  const phone = await sendScan([buildRecognizedPage(['שלום']), buildRecognizedPage([])]);

  expect(phone.publisher.uploads[0].pages).toHaveLength(1);
});

it('sends a queued scan after a restart, when the network returns', async () => {
  const phone = await queueScanOffline();
  await relaunchApp(phone);
  await pressButtons(/^My scans/, 'Sefer');
  await setConnected(phone, false);
  await screen.findByRole('button', { name: /^Queued/ });

  await setConnected(phone, true);

  expect(await screen.findByRole('button', { name: /^Sent/ })).toBeOnTheScreen();
});

it('does not send a cancelled scan', async () => {
  const phone = await queueScanOffline();
  await pressButton('Cancel sending');
  await screen.findByRole('button', { name: 'Send' });

  await setConnected(phone, true);
  await flushUpdates();

  expect(listScanRequests(phone)).toEqual([]);
});

it('repeats the same id and revision when the answer is lost', async () => {
  const phone = await saveScan();
  phone.publisher.dropsNextResponse = true;
  await pressButtons(/^Send to publisher/, 'Send');
  await waitFor(() => expect(phone.publisher.uploads).toHaveLength(1));
  await setConnected(phone, false);

  await setConnected(phone, true);
  await findStatus('Sent');

  expect(phone.publisher.uploads[1]).toEqual(phone.publisher.uploads[0]);
});

it('shows an upload in progress as being sent, not as queued', async () => {
  const phone = await saveScan();
  phone.publisher.fileUploader.uploadFile = ({ onProgress }) => new Promise(() => onProgress(0.5));

  await pressButtons(/^Send to publisher/, 'Send');
  await screen.findByLabelText('50%, Uploading the pages');

  expect(screen.queryByRole('heading', { name: 'Queued' })).toBeNull();
});

it('stops retrying an upload that the server refuses', async () => {
  const phone = await saveScan();
  phone.publisher.refusal = { status: 413, code: 'limit_exceeded' };

  await pressButtons(/^Send to publisher/, 'Send');

  expect(await findStatus('Not sent')).toBeOnTheScreen();
});

describe('a scan for which the server had no space', () => {
  const advanceMinutes = (minutes) => act(() => jest.advanceTimersByTimeAsync(minutes * 60_000));

  beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
  afterEach(() => jest.useRealTimers());

  it('is not uploaded again within 15 minutes, even after a reconnection', async () => {
    const phone = await sendScanToFullServer();

    await setConnected(phone, false);
    await setConnected(phone, true);
    await advanceMinutes(14);

    expect(listScanRequests(phone)).toEqual(['/scans']);
  });

  it('is uploaded again after 15 minutes', async () => {
    await sendScanToFullServer();

    await advanceMinutes(15);

    expect(await findStatus('Sent')).toBeOnTheScreen();
  });
});

it('sends a later scan while the server has no space for an earlier one', async () => {
  const phone = await sendScanToFullServer();
  phone.scanning.queuePdf([buildRecognizedPage(['שלום'])], { name: 'Later.pdf' });

  await pressButtons('Done', 'Back', 'Add a book', /^Import PDF/, 'Save to My scans');
  await pressButtons(/^Send to publisher/, 'Send');
  await findStatus('Sent');

  expect(phone.publisher.uploads[0].manifest.title).toBe('Later');
});

it('shows that a scan was declined', async () => {
  const phone = await sendScan();
  phone.publisher.decideScan('declined');

  await relaunchApp(phone);
  await pressButtons(/^My scans/, 'Sefer');

  expect(await screen.findByRole('button', { name: /^Declined/ })).toBeOnTheScreen();
});

it('remembers an approval offline', async () => {
  const phone = await approveScan();
  phone.server.mode = 'offline';

  await relaunchApp(phone);
  await pressButtons(/^My scans/, 'Sefer');

  expect(await screen.findByRole('button', { name: /^Approved/ })).toBeOnTheScreen();
});

it('needs a new approval after the text changes', async () => {
  await approveScan();

  await pressButtons('Done', /^Review and edit/, 'יסוד החסידות');
  await typeText('Text', 'טקסט אחר');
  await pressButtons('Save', 'Done');

  expect(
    await screen.findByRole('button', { name: 'Send to publisher, Changed since it was sent' }),
  ).toBeOnTheScreen();
});

it('deletes the prepared upload of a deleted scan', async () => {
  const phone = await saveScan();
  phone.server.mode = 'offline';
  await pressButtons(/^Send to publisher/, 'Send');
  await waitFor(() => expect(listScanRequests(phone)).toEqual(['/scans']));

  await pressButtons('Done', 'Menu', /^Delete/, 'Delete');

  await waitFor(() => expect([...phone.scanning.fileStore.files.keys()]).toEqual([]));
});

it('sends a renamed scan under its new title', async () => {
  const phone = await saveScan();
  await renameScan('Mussar');

  await pressButtons(/^Send to publisher/, 'Send');
  await findStatus('Sent');

  expect(phone.publisher.uploads[0].manifest.title).toBe('Mussar');
});

it('keeps the approval of a renamed scan', async () => {
  await approveScan();
  await pressButton('Back');

  await renameScan('Mussar');

  expect(await screen.findByRole('button', { name: /^Approved/ })).toBeOnTheScreen();
});
