import { findDisplayModel } from './models';
import { fitPresetLabel } from './presetLabel';
import { listShortcuts } from './shortcuts';

const PERKINS = { cellCount: 40, keyboardType: 'perkins', hasRoutingKeys: true };

it.each([
  ['Focus 14 BT 1234', 14, 'perkins'],
  ['Brailliant BI 20X 99', 20, 'perkins'],
  ['APH Mantis Q40 7', 40, 'qwerty'],
  ['Brailliant 80', 80, 'none'],
])('recognises the device "%s"', (deviceName, cellCount, keyboardType) => {
  expect(findDisplayModel(['Car audio', deviceName])).toMatchObject({ cellCount, keyboardType });
});

it('recognises no model among other devices', () => {
  expect(findDisplayModel(['Ford Focus', 'Focusrite'])).toBeUndefined();
});

it.each([
  ['1 Chumash', 14, '1 Chumash'],
  ['6 Chumash with Rashi', 14, '6 Chumash'],
  ['6 Chumash with Rashi', 16, '6 Chumash with'],
  ['6 Chumash with Rashi', 40, '6 Chumash with Rashi'],
  ['6 Commentaries', 14, '6 Commentari'],
])('fits the preset label "%s" to %i cells', (label, cellCount, expected) => {
  expect(fitPresetLabel(label, cellCount)).toBe(expected);
});

it.each([
  ['voiceOver', { kind: 'chord', dots: '3-6' }],
  ['talkBack', { kind: 'dots', dots: '8' }],
])('lists the activate command of %s', (screenReader, expectedInput) => {
  expect(listShortcuts(PERKINS, screenReader, false)[0].inputs).toEqual([
    expectedInput,
    { kind: 'routingKey' },
  ]);
});

it.each([
  [{ keyboardType: 'qwerty', hasRoutingKeys: true }, ['nextLayer', 'selectSlot', 'pan']],
  [{ keyboardType: 'none', hasRoutingKeys: false }, ['pan']],
])('lists no chord for the display %j', (profile, expectedCommands) => {
  const shortcuts = listShortcuts({ ...PERKINS, ...profile }, 'voiceOver', false);

  expect(shortcuts.map((shortcut) => shortcut.command)).toEqual(expectedCommands);
});
