import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildParagraph } from '../builders';
import {
  flushUpdates,
  getFocusedLabel,
  getParagraphLabel,
  launchApp,
  openGenesis,
  pressButton,
  pressButtons,
  pressCycleChord,
  relaunchApp,
} from '../driver';
import { createPhone } from '../fakes/phone';

const BRAILLE_SETTINGS = ['More', 'Settings', /^Braille display/];

describe('Hebrew output', () => {
  it.each([
    [/Braille cells/, '⠃⠄⠗⠌⠁⠩⠔⠹'],
    [/Substitute characters/, "b'r/a%9?"],
  ])('changes the label, and not the print, for %s', async (modeName, expectedLabel) => {
    const phone = createPhone();
    phone.server.library.sections['genesis.1'].paragraphs = [buildParagraph(0, { textHe: 'בְּרֵאשִׁית' })];
    await openGenesis(phone);

    await pressButtons(...BRAILLE_SETTINGS, modeName, 'Back', 'Back');

    expect(getParagraphLabel(1)).toBe(expectedLabel);
    expect(screen.getByText('בְּרֵאשִׁית', { includeHiddenElements: true })).toBeTruthy();
  });

  it('covers the Hebrew interface', async () => {
    await launchApp(createPhone({ language: 'he' }));

    await pressButtons('הגדרות', /^צג ברייל/, /תאי ברייל/);

    expect(screen.getByRole('button', { name: '⠭⠵⠗⠓' })).toBeOnTheScreen();
  });
});

it('starts a label with the layer and number when the prefix is on', async () => {
  await openGenesis();
  await pressButtons(...BRAILLE_SETTINGS);
  await fireEvent(screen.getByLabelText(/^Name the layer first/), 'valueChange', true);
  await pressButtons('Back', 'Back');

  await pressCycleChord(3);

  expect(getParagraphLabel(3)).toBe('רש״י 3 דיבור ראשון דיבור שני');
});

it('gives a preset label the whole line of a 14-cell display', async () => {
  await openGenesis();

  await pressButtons(...BRAILLE_SETTINGS, ...Array(4).fill(/^Less, \d+, Cells/), 'Back', 'Back');

  expect(screen.getByRole('button', { selected: true }).props.accessibilityLabel).toBe('1 Chumash');
});

it('offers detection only where the platform lists paired devices', async () => {
  await launchApp();

  await pressButtons('Settings', /^Braille display/);

  expect(screen.queryAllByRole('button', { name: 'Detect my display' })).toHaveLength(
    Platform.OS === 'android' ? 1 : 0,
  );
});

describe('Detect my display', () => {
  async function detectDisplay(devices) {
    jest.replaceProperty(Platform, 'OS', 'android');
    const phone = createPhone();
    phone.services.brailleDisplay.listPairedDeviceNames = async () => devices;
    await launchApp(phone);
    await pressButtons('Settings', /^Braille display/, 'Detect my display');
  }

  it('applies the profile of a paired display', async () => {
    await detectDisplay({ status: 'listed', names: ['Headphones', 'APH Mantis Q40 1234'] });

    expect(await screen.findByRole('button', { name: /^QWERTY/, selected: true })).toBeOnTheScreen();
  });

  it.each([
    [{ status: 'listed', names: ['Focus 14 BT'] }, /^Found Focus 14, 14 cells/],
    [{ status: 'listed', names: ['Headphones'] }, /^No known display is paired/],
    [{ status: 'denied' }, /^Nekudot is not allowed to find nearby devices/],
  ])('moves the cursor to the result for %j', async (devices, expectedLabel) => {
    await detectDisplay(devices);

    await waitFor(() => expect(getFocusedLabel()).toMatch(expectedLabel));
  });
});

describe('the display set-up', () => {
  it('sets one comment at a time when it is finished', async () => {
    await launchApp({ ...createPhone(), isSetupDue: false });

    await pressButtons('Done', 'Settings', /^Cycles/);

    expect(screen.getByRole('button', { name: /^One comment/, selected: true })).toBeOnTheScreen();
  });

  it('is not offered again after it was skipped', async () => {
    const phone = await launchApp();

    await relaunchApp(phone);
    await screen.findByText('Books');

    expect(screen.queryByRole('button', { name: 'Skip' })).toBeNull();
  });
});

describe('export', () => {
  const WHOLE_BOOK = ['More', /^Export/, /^Whole book/];

  it('fetches the sections that are not on the phone, and starts each on a new page', async () => {
    const { sharedFiles } = await openGenesis();

    await pressButtons(...WHOLE_BOOK, 'Export and share');

    await waitFor(() => expect(sharedFiles[0].content.match(/\f/g)).toHaveLength(2));
  });

  it("includes the cycle's layers on request", async () => {
    const { sharedFiles } = await openGenesis();
    await pressButtons('More', /^Export/);

    await fireEvent(await screen.findByRole('switch'), 'valueChange', true);
    await pressButton('Export and share');

    await waitFor(() => expect(sharedFiles[0].content).toContain(',PARAGRAPH #C'));
  });

  it('explains sections that cannot be fetched', async () => {
    const phone = await openGenesis();
    phone.server.mode = 'offline';

    await pressButtons(...WHOLE_BOOK, 'Export and share');

    expect(await screen.findByLabelText(/^Some pages are not on your phone/)).toBeOnTheScreen();
  });

  it('shares nothing after Cancel', async () => {
    const { sharedFiles } = await openGenesis();
    await pressButtons('Back', 'Back', 'Psalms', 'Menu', /^Export/, 'Export and share');

    await pressButton('Cancel');
    await flushUpdates();

    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(sharedFiles).toEqual([]);
  });
});
