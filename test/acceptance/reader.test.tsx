import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  flushUpdates,
  getFocusedLabel,
  getParagraphLabel,
  layOutParagraphs,
  moveToBackground,
  openGenesis,
  pressCycleChord,
  pressEscapeChord,
  relaunchApp,
  scrollSection,
} from '../driver';

it('acceptance check 1: two presses of the cycle chord show the translation in place, with no announcement', async () => {
  await openGenesis();

  await pressCycleChord(3, 2);

  expect(getParagraphLabel(3)).toBe('Paragraph 3');
  await waitFor(() => expect(getFocusedLabel()).toBe('Paragraph 3'));
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).not.toHaveBeenCalled();
});

it('acceptance check 2: Dots 1-2 + Space restores the base text', async () => {
  const phone = await openGenesis();
  await pressCycleChord(3, 2);

  await pressEscapeChord(phone, 3);

  expect(getParagraphLabel(3)).toBe('פסקה 3');
});

it('acceptance check 3: panning to the end reaches the end marker and loads nothing', async () => {
  const phone = await openGenesis();
  await layOutParagraphs(100);
  phone.server.requestPaths.length = 0;

  await scrollSection(1400);
  await flushUpdates();

  expect(screen.getByText('End of Genesis 1. 14 paragraphs.')).toBeOnTheScreen();
  expect(screen.getAllByRole('article')).toHaveLength(14);
  expect(phone.server.requestPaths).toEqual([]);
});

it('acceptance check 4: after background, kill and relaunch the app opens at paragraph 7', async () => {
  const phone = await openGenesis();
  await pressCycleChord(7, 2);

  await moveToBackground(phone);
  await relaunchApp(phone);

  await waitFor(() => expect(getFocusedLabel()).toBe('פסקה 7'));
});
