import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';

import { buildParagraph } from '../builders';
import {
  getParagraphLabel,
  launchApp,
  layOutParagraphs,
  openBook,
  openGenesis,
  pressButton,
  pressButtons,
  pressCycleChord,
  relaunchApp,
  scrollSection,
} from '../driver';
import { createPhone } from '../fakes/phone';

const HIDDEN = { includeHiddenElements: true };

async function changeAppearance(...buttonNames) {
  await pressButtons('More', /^Text and appearance/);
  await pressButtons(...buttonNames);
  await pressButton('Back');
}

it('stays on paragraph 7 when the text size goes from 1× to 4×', async () => {
  await openGenesis(createPhone({ isScreenReaderEnabled: false }));
  await layOutParagraphs(100);
  await scrollSection(600);

  await changeAppearance(...Array(8).fill(/^More, .+, Hebrew$/));
  await layOutParagraphs(400);
  await pressButton('Back');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 2400, animated: false });
  expect(await screen.findByText('Genesis 1, paragraph 7')).toBeOnTheScreen();
});

it('multiplies the system size by the factor of each script inside one paragraph', async () => {
  const phone = createPhone({ fontScale: 1.2 });
  phone.server.library.sections['genesis.1'].paragraphs = [buildParagraph(0, { textHe: 'שלום peace' })];
  await openGenesis(phone);

  await changeAppearance(/^More, .+, Hebrew$/);

  expect(screen.getByText('שלום', HIDDEN)).toHaveStyle({ fontSize: 36 });
  expect(screen.getByText('peace', HIDDEN)).toHaveStyle({ fontSize: 18 * 1.2 });
});

it('sets Hebrew in the chosen typeface', async () => {
  await openGenesis();

  await changeAppearance(/^Typeface/, 'Rashi script', 'Back');

  expect(screen.getAllByText('פסקה', HIDDEN)[0]).toHaveStyle({ fontFamily: 'NotoRashi-Regular' });
});

it('shows the typeface samples at the size at which the user reads', async () => {
  await launchApp(createPhone({ fontScale: 1.25 }));

  await pressButtons('Settings', /^Text and appearance/, 'Plain, Vowels and cantillation', /^Typeface/);

  expect(screen.getAllByText(/הארץ:$/, HIDDEN)[0]).toHaveStyle({ fontSize: 30 });
});

it('keeps a theme after a relaunch', async () => {
  const phone = await launchApp();
  await pressButton('Settings');
  await pressButton(/^Text and appearance/);
  await pressButton(/^High contrast/);

  await relaunchApp(phone);

  expect(await screen.findByText('Books')).toHaveStyle({ color: '#FFE94D' });
});

it('makes Hebrew the translation layer when the text language is English', async () => {
  await launchApp();
  await pressButtons('Settings', /^Language/, 'English, Main text', 'Back', 'Back');
  await openBook('Tanakh', 'Genesis');
  await pressButton('Start reading');
  await screen.findByText(/^End of/);

  await pressCycleChord(1);

  expect([1, 2].map(getParagraphLabel)).toEqual(['פסקה 1', 'Paragraph 2']);
});

it('reports a setting that could not be saved', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const phone = await openGenesis();
  await pressButtons('More', /^Text and appearance/);
  phone.storage.mode = 'full';

  await pressButton(/^Dark/);

  expect(await screen.findByText(/^That change was not saved/)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
});

it('labels a switch with the prop that native views read', async () => {
  await launchApp();

  await pressButtons('Settings', /^Text and appearance/);

  expect(screen.getByRole('switch').props.accessibilityLabel).toBe('Dagesh and shin dots, Also rafe');
});
