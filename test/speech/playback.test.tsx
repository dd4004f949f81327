import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import {
  flushUpdates,
  getParagraph,
  getFocusedLabel,
  getParagraphLabel,
  moveCursor,
  openGenesis,
  pressButton,
  pressButtons,
  relaunchApp,
  runCustomAction,
} from '../driver';
import {
  createListenerPhone,
  findHiddenText,
  finishUtterances,
  startListening,
  waitForUtterance,
} from './driver';
import { saveScan } from '../scans/driver';

async function readFromParagraph(phone, paragraphNumber) {
  await runCustomAction(getParagraph(paragraphNumber), 'Read aloud');
  await waitForUtterance(phone, `פַסקה ${paragraphNumber}`);
}

/** The Reader repeats its opening focus request until the screen reader confirms it. */
async function confirmOpeningFocus(paragraphLabel) {
  await waitFor(() => expect(getFocusedLabel()).toBe(paragraphLabel));
  await moveCursor(1);
}

function performMagicTap(buttonName) {
  return fireEvent(screen.getByRole('button', { name: buttonName }), 'doubleTapWithTwoFingers');
}

describe('what is read', () => {
  it('skips English and says so when the phone has no voice for it', async () => {
    const phone = await createListenerPhone({ readAloudMode: 'withCommentary' });
    phone.speaker.isEnglishVoiceInstalled = false;
    await startListening(phone);

    await finishUtterances(phone, 1);

    expect(phone.speaker.listTexts()).toEqual(['פַסקה 1', 'פַסקה 2']);
    expect(screen.getByRole('button', { name: /^Now reading, English skipped/ })).toBeOnTheScreen();
  });

  it('continues into the next chapter without moving the cursor or the Reader', async () => {
    const phone = await startListening(await createListenerPhone());
    await confirmOpeningFocus('פַסקה 1');
    await readFromParagraph(phone, 14);
    jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();

    await finishUtterances(phone, 2);

    expect(phone.speaker.utterances.at(-1)).toMatchObject({ title: 'Genesis 2', subtitle: 'Verse 2' });
    expect(screen.getByText(/^End of Genesis 1\./)).toBeOnTheScreen();
    expect(screen.queryByTestId('spokenHighlight', { includeHiddenElements: true })).toBeNull();
    expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});

it('plays no audio for an unapproved scan, and leads to sending it', async () => {
  const phone = await saveScan();
  await pressButtons('Start reading', 'Read aloud');
  await screen.findByLabelText('Awaiting approval for reading aloud.');

  await pressButton('Send for approval');

  expect(await screen.findByRole('heading', { name: /^Send to/ })).toBeOnTheScreen();
  expect(phone.speaker.utterances).toEqual([]);
});

it('offers to check the approval of a scan that was sent', async () => {
  await saveScan();
  await pressButtons(/^Send to publisher/, 'Send');
  await screen.findByRole('heading', { name: 'Sent' });

  await pressButtons('Back', 'Start reading', 'Read aloud');

  expect(await screen.findByRole('button', { name: 'Check the approval' })).toBeOnTheScreen();
});

it('counts the files of scans in Storage', async () => {
  await saveScan();

  await pressButtons('Back', 'Settings', /^Storage/);

  expect(await screen.findByLabelText(/^Photos and PDFs of your scans/)).toBeOnTheScreen();
});

describe('controls', () => {
  it('starts at the current paragraph on the two-finger double tap, and pauses on the next', async () => {
    const phone = await startListening(await createListenerPhone());
    await pressButton('Stop reading');
    await moveCursor(1);
    await moveCursor(5);

    await performMagicTap('More');
    await waitForUtterance(phone, 'פַסקה 5');
    await performMagicTap('More');

    expect(phone.speaker.state).toBe('paused');
  });

  it("pauses on the two-finger double tap in the Reader's header, and resumes on another screen", async () => {
    const phone = await startListening(await createListenerPhone());

    await performMagicTap('More');
    expect(phone.speaker.state).toBe('paused');
    await pressButton('Back');
    await performMagicTap('Back');

    expect(phone.speaker.state).toBe('playing');
  });

  it('starts the open book on the two-finger double tap while another book is paused', async () => {
    const phone = await startListening(await createListenerPhone());
    await performMagicTap('More');
    await pressButtons('Back', 'Back', 'Psalms', 'Start reading');
    await screen.findByText(/^End of Psalms/);

    await performMagicTap('More');

    await waitFor(() => expect(phone.speaker.utterances.at(-1).title).toMatch(/^Psalms/));
  });

  it('stays silent if the voice arrives after the Reader has closed', async () => {
    const phone = await openGenesis(await createListenerPhone());
    phone.speech.stallOffset = 200_000;
    await pressButtons('Read aloud', 'Download the voice', 'Back');

    await act(() => phone.speech.releaseTransfer());

    expect(await screen.findByRole('button', { name: 'Stop reading' })).toBeOnTheScreen();
    expect(phone.speaker.utterances).toEqual([]);
  });

  it('continues a paused download of the voice when a paragraph is read aloud', async () => {
    const phone = await openGenesis(await createListenerPhone());
    phone.speech.stallOffset = 200_000;
    await pressButtons('Read aloud', 'Download the voice', 'Pause', 'Dismiss');
    await act(async () => phone.speech.releaseTransfer());

    await readFromParagraph(phone, 2);

    expect(phone.speaker.state).toBe('playing');
  });

  it('names the passage on Now reading once speech is paused', async () => {
    await startListening(await createListenerPhone());
    await pressButton(/^Now reading/);
    await screen.findByRole('button', { name: 'Genesis 1, Show in the text' });

    await pressButton('Pause');

    expect(screen.getByRole('button', { name: 'Genesis 1, Show in the text, Verse 1' })).toBeOnTheScreen();
  });

  it('offers to resume on Now reading after a stop', async () => {
    const phone = await startListening(await createListenerPhone());
    await finishUtterances(phone, 2);

    await pressButtons(/^Now reading/, 'Stop reading', 'Resume listening');

    await waitFor(() => expect(phone.speaker.listTexts().slice(2)).toEqual(['פַסקה 3', 'פַסקה 3']));
  });

  it('highlights the spoken paragraph, and pauses on the gesture, with no screen reader', async () => {
    const phone = await startListening(await createListenerPhone({}, { isScreenReaderEnabled: false }));
    await finishUtterances(phone, 1);

    await act(() => {
      const gesture = createGestureController('readAloudTap');
      gesture.begin();
      gesture.activate();
      gesture.end();
    });

    const paragraph = within(screen.getByTestId('paragraph-1'));
    expect(paragraph.getByTestId('spokenHighlight', { includeHiddenElements: true })).toBeTruthy();
    expect(phone.speaker.state).toBe('paused');
  });

  it('plays on after the Reader closes, and stops from another screen', async () => {
    const phone = await startListening(await createListenerPhone());
    await pressButtons('Back', 'Back');
    expect(phone.speaker.state).toBe('playing');

    await pressButton('Stop reading');

    expect(phone.speaker.state).toBe('stopped');
  });

  it('pauses at the start of the next chapter if the sleep timer says so', async () => {
    const phone = await startListening(await createListenerPhone());
    await readFromParagraph(phone, 14);
    await pressButtons(/^Now reading/, 'End of the chapter');

    await finishUtterances(phone, 1);

    expect(phone.speaker.state).toBe('paused');
  });

  it('offers the listening position, apart from the reading position, after a relaunch', async () => {
    const phone = await startListening(await createListenerPhone());
    await finishUtterances(phone, 4);
    await pressButton('Back');
    await flushUpdates();
    await relaunchApp(phone);
    await pressButtons(/^Tanakh,/, 'Genesis');
    expect(await screen.findByText('Genesis 1, paragraph 1')).toBeOnTheScreen();

    await pressButton('Resume listening, Genesis 1, paragraph 5');

    await waitFor(() => expect(phone.speaker.listTexts().slice(4)).toEqual(['פַסקה 5', 'פַסקה 5']));
  });
});

describe('vowels', () => {
  it('gives a refusal as the label of the paragraph on which the action ran', async () => {
    const phone = await openGenesis();
    phone.speech.refusedSectionIds = ['genesis.1'];

    await runCustomAction(getParagraph(2), 'Read aloud');

    await waitFor(() => expect(getParagraphLabel(2)).toBe('Vowels needed — connect to read aloud.'));
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  it('returns the cursor to the reason when Retry fails', async () => {
    const phone = await openGenesis();
    await confirmOpeningFocus('פסקה 1');
    phone.speech.refusedSectionIds = ['genesis.1'];
    await pressButton('Read aloud');
    await waitFor(() => expect(getFocusedLabel()).toBe('Vowels needed — connect to read aloud.'));
    jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();

    await pressButton('Retry');

    await waitFor(() => expect(getFocusedLabel()).toBe('Vowels needed — connect to read aloud.'));
  });

  it('moves the cursor to the reason when Resume listening fails', async () => {
    await startListening(await createListenerPhone());
    await pressButtons(/^Now reading/, /^Read-aloud settings/, 'Chassidish, Accent', 'Back', 'Dismiss');
    await pressButtons('Back', 'Back');

    await pressButton(/^Resume listening/);

    await waitFor(() => expect(getFocusedLabel()).toMatch(/^Download the Chassidish voice/));
  });

  it('fetches the vowels of a whole book and its commentaries, continuing after a failure', async () => {
    const phone = await openGenesis();
    phone.speech.refusedSectionIds = ['genesis.2'];
    await pressButtons('Back', /^Prepare for listening offline/);
    await findHiddenText('Some vowels are missing');
    phone.speech.refusedSectionIds = [];

    await pressButton('Retry');

    expect(await screen.findByLabelText(/^Ready for listening offline/)).toBeOnTheScreen();
    expect(phone.speech.vowelizeRequests).toMatchObject([
      { sectionId: 'genesis.1', commentatorIds: ['onkelos', 'rashi'] },
      { sectionId: 'genesis.2' },
      { sectionId: 'genesis.2' },
    ]);
  });
});
