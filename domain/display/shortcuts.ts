import type { DisplayProfile } from './models';

export type ScreenReaderName = 'voiceOver' | 'talkBack';

export type ShortcutCommand =
  | 'nextLayer'
  | 'baseLayer'
  | 'nextParagraph'
  | 'previousParagraph'
  | 'pan'
  | 'nextSection'
  | 'previousSection'
  | 'chooseRotor'
  | 'nextCycle'
  | 'previousCycle'
  | 'actions'
  | 'toggleSpeech'
  | 'pauseSpeech'
  | 'selectSlot';

export type ShortcutInput =
  { kind: 'chord' | 'dots'; dots: string } | { kind: 'routingKey' | 'panningKeys' | 'numberKeys' };

export interface Shortcut {
  command: ShortcutCommand;
  inputs: ShortcutInput[];
}

/** The screen readers' default Perkins commands. A chord is dots with Space. */
const PERKINS_INPUTS: Record<ScreenReaderName, [ShortcutCommand, ShortcutInput][]> = {
  voiceOver: [
    ['nextLayer', { kind: 'chord', dots: '3-6' }],
    ['baseLayer', { kind: 'chord', dots: '1-2' }],
    ['nextParagraph', { kind: 'chord', dots: '4' }],
    ['previousParagraph', { kind: 'chord', dots: '1' }],
    ['nextSection', { kind: 'chord', dots: '1-3-5' }],
    ['previousSection', { kind: 'chord', dots: '2-4-6' }],
    ['chooseRotor', { kind: 'chord', dots: '5-6' }],
    ['nextCycle', { kind: 'chord', dots: '6' }],
    ['previousCycle', { kind: 'chord', dots: '3' }],
    ['toggleSpeech', { kind: 'chord', dots: '1-5-6' }],
  ],
  talkBack: [
    ['nextLayer', { kind: 'dots', dots: '8' }],
    ['baseLayer', { kind: 'chord', dots: '1-2' }],
    ['nextParagraph', { kind: 'dots', dots: '4-8' }],
    ['previousParagraph', { kind: 'dots', dots: '1-7' }],
    ['actions', { kind: 'chord', dots: '1-3-4' }],
    ['pauseSpeech', { kind: 'chord', dots: '7-8' }],
  ],
};

/** Swipes are mirrored in a right-to-left interface, and so are the chords that stand for them. */
const MIRRORED_COMMANDS: Partial<Record<ShortcutCommand, ShortcutCommand>> = {
  nextSection: 'previousSection',
  previousSection: 'nextSection',
};

/** Lists the Reader's commands that a display with `profile` can send through `screenReader`. */
export function listShortcuts(
  profile: DisplayProfile,
  screenReader: ScreenReaderName,
  isMirrored: boolean,
): Shortcut[] {
  const entries = profile.keyboardType === 'perkins' ? [...PERKINS_INPUTS[screenReader]] : [];
  if (profile.hasRoutingKeys) entries.push(['nextLayer', { kind: 'routingKey' }]);
  if (profile.keyboardType === 'qwerty') entries.push(['selectSlot', { kind: 'numberKeys' }]);
  entries.push(['pan', { kind: 'panningKeys' }]);

  const inputsByCommand = new Map<ShortcutCommand, ShortcutInput[]>();
  for (const [defaultCommand, input] of entries) {
    const command = (isMirrored && MIRRORED_COMMANDS[defaultCommand]) || defaultCommand;
    inputsByCommand.set(command, [...(inputsByCommand.get(command) ?? []), input]);
  }
  return Array.from(inputsByCommand, ([command, inputs]) => ({ command, inputs }));
}
