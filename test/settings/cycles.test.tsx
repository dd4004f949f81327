import { fireEvent, screen, waitFor } from '@testing-library/react-native';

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

async function openEditor() {
  const phone = await openGenesis();
  await pressButton('Edit cycle 1');
  return phone;
}

function listButtonTitles(namePattern) {
  return screen
    .getAllByRole('button', { name: namePattern })
    .map((button) => button.props.accessibilityLabel.split(',')[0]);
}

const listLayerNames = () => listButtonTitles(/, layer \d+ of/);
const listCommentatorNames = () => listButtonTitles(/^(Abarbanel|Onkelos|Ramban|Rashi)/);

it('builds a cycle in an empty slot and reads with it', async () => {
  await openGenesis();
  await pressButton('6 Empty');
  await pressButtons('Build a cycle', 'Add a layer', 'Ramban', 'Back');
  await flushUpdates();

  await pressCycleChord(3);

  expect(getParagraphLabel(3)).toBe('על דרך האמת');
});

it('says so when a new commentary cannot be fetched', async () => {
  const phone = await openEditor();
  phone.server.mode = 'offline';

  await pressButtons('Add a layer', 'Ramban', 'Back');

  expect(await screen.findByLabelText(/commentaries are not on your phone yet/)).toBeOnTheScreen();
});

it('lists the commentators of the open book first', async () => {
  await openEditor();

  await pressButton('Add a layer');

  await waitFor(() => expect(listCommentatorNames()).toEqual(['Onkelos', 'Rashi', 'Ramban', 'Abarbanel']));
});

it.each([' ramb', 'רמב״ן', 'רמבנ'])('finds a commentator by "%s"', async (query) => {
  await openEditor();
  await pressButton('Add a layer');

  await fireEvent.changeText(screen.getByLabelText('Search commentators'), query);

  expect(listCommentatorNames()).toEqual(['Ramban']);
});

it('reorders layers with a button', async () => {
  await openEditor();

  await pressButton('Move down, Rashi');

  expect(listLayerNames()).toEqual(['Text', 'Translation', 'Rashi']);
});

it('reorders layers with a custom action', async () => {
  await openEditor();

  await fireEvent(screen.getByRole('button', { name: /^Translation,/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'Move up, Translation' },
  });

  expect(listLayerNames()).toEqual(['Text', 'Translation', 'Rashi']);
});

it('names a layer', async () => {
  await openEditor();
  await pressButton(/^Rashi,/);

  await fireEvent.changeText(screen.getByLabelText('Name of this layer'), 'Peshat');

  expect(listLayerNames()).toEqual(['Text', 'Peshat', 'Translation']);
});

it('returns the cursor to a layer when its name field closes', async () => {
  await openEditor();

  await pressButtons(/^Rashi, Commentary/, 'Done');

  await waitFor(() => expect(getFocusedLabel()).toMatch(/^Rashi, Commentary/));
});

it('restores a cleared cycle with Undo', async () => {
  await openEditor();
  await pressButton('Clear this cycle');

  await pressButton('Undo');

  expect(listLayerNames()).toEqual(['Text', 'Rashi', 'Translation']);
});

it('refuses a name over the limit and names the limit', async () => {
  await openEditor();

  await fireEvent.changeText(screen.getByLabelText('Name'), 'a'.repeat(201));

  expect(screen.getByLabelText('Use at most 200 characters.')).toBeOnTheScreen();
});

it('keeps the name and the overrides after a relaunch', async () => {
  const phone = await launchApp();
  await pressButtons('Settings', /^Cycles/, /^1 Chumash/, /^Text only/, /^Stop/);
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Shnayim Mikra');

  await relaunchApp(phone);
  await pressButtons('Settings', /^Cycles/, /^1 Shnayim Mikra/);

  expect(
    screen.getAllByRole('button', { selected: true }).map((button) => button.props.accessibilityLabel),
  ).toEqual(['Text only, Read aloud', 'Stop, Continue to the next chapter']);
});

it('returns a paragraph to the text when its layer is deleted', async () => {
  await openGenesis();
  await pressCycleChord(3);

  await pressButtons('Edit cycle 1', 'Delete Rashi', 'Back');

  expect(getParagraphLabel(3)).toBe('פסקה 3');
});

it('keeps a paragraph on its layer when the layers are reordered', async () => {
  await openGenesis();
  await pressCycleChord(3, 2);

  await pressButtons('Edit cycle 1', 'Move up, Translation', 'Back');

  expect(getParagraphLabel(3)).toBe('Paragraph 3');
});

it('shows one comment a press at single granularity', async () => {
  await openGenesis();
  await pressButtons(
    'Back',
    'Back',
    'Back',
    'Settings',
    /^Cycles/,
    /^One comment/,
    'Back',
    'Back',
    /Continue reading/,
  );
  await screen.findByText(/^End of/);

  await pressCycleChord(3, 2);

  expect(getParagraphLabel(3)).toBe('דיבור שני');
});
