import { slotSchema } from '@/domain/cycles/cycle';

import type { AppCommand } from './keyBinding';

const LINK_PATTERN = /^nekudot:\/*(cycle|book|speech)\/([^/?#]+)\/?(?:[?#].*)?$/;
const SPEECH_COMMANDS = new Map<string, AppCommand>([
  ['toggle', { type: 'toggleSpeech' }],
  ['stop', { type: 'stopSpeech' }],
]);

/** True for a link that is meant for the app's commands, and not for the development client. */
export function isCommandLink(url: string): boolean {
  return /^nekudot:\/*(?!\/|$|expo-development-client)/i.test(url.trim());
}

export function parseCommandLink(url: string): AppCommand | undefined {
  const [, resource, argument = ''] = LINK_PATTERN.exec(url.trim().toLowerCase()) ?? [];
  // A title as people type it, such as `Bava%20Kamma`, becomes the book's id.
  if (resource === 'book')
    return { type: 'openBook', bookId: argument.replace(/'|%27/g, '').replace(/(%2[0c]|[ ,_+])+/g, '-') };
  if (resource === 'speech') return SPEECH_COMMANDS.get(argument);
  if (argument === 'next') return { type: 'nextCycle' };
  if (argument === 'previous') return { type: 'previousCycle' };
  const slot = slotSchema.safeParse(Number(argument)).data;
  return slot && { type: 'selectSlot', slot };
}

export function formatCommandLink(command: AppCommand): string {
  switch (command.type) {
    case 'selectSlot':
      return `nekudot://cycle/${command.slot}`;
    case 'nextCycle':
      return 'nekudot://cycle/next';
    case 'previousCycle':
      return 'nekudot://cycle/previous';
    case 'toggleSpeech':
      return 'nekudot://speech/toggle';
    case 'stopSpeech':
      return 'nekudot://speech/stop';
    case 'openBook':
      return `nekudot://book/${command.bookId}`;
  }
}
