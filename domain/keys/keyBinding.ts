import { z } from 'zod';

import { slotSchema } from '@/domain/cycles/cycle';

/** What an assigned key or a `nekudot://` link can do, from any screen. */
const appCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('selectSlot'), slot: slotSchema }),
  z.object({ type: z.enum(['nextCycle', 'previousCycle']) }),
  z.object({ type: z.literal('toggleSpeech') }),
  z.object({ type: z.literal('stopSpeech') }),
  z.object({ type: z.literal('openBook'), bookId: z.string() }),
]);

export const keyBindingSchema = z.object({
  /** The same on both platforms, such as `Ctrl+KeyK`. */
  keyName: z.string(),
  command: appCommandSchema,
});

export type AppCommand = z.infer<typeof appCommandSchema>;
export type CycleCommand = Exclude<AppCommand, { type: 'openBook' | 'toggleSpeech' | 'stopSpeech' }>;
export type KeyBinding = z.infer<typeof keyBindingSchema>;

export interface KeyPress {
  /** The W3C name of the physical key, such as `Digit3`. */
  code: string;
  hasControl: boolean;
  hasAlt: boolean;
  hasShift: boolean;
  hasMeta: boolean;
}

/** Control + digit also counts, because VoiceOver's Quick Nav can take the bare digits. */
const NUMBER_KEY_PATTERN = /^(?:Ctrl\+)?(?:Digit|Numpad)([1-9])$/;
const NAVIGATION_KEY_PATTERN = /^(?:Shift\+)?(?:Tab|Enter|NumpadEnter|Space|Escape|Arrow\w+)$/;

const KEY_SYMBOLS: Record<string, string> = {
  Meta: '⌘',
  Minus: '-',
  Equal: '=',
  BracketLeft: '[',
  BracketRight: ']',
  Backslash: '\\',
  Semicolon: ';',
  Quote: "'",
  Backquote: '`',
  Comma: ',',
  Period: '.',
  Slash: '/',
  ArrowLeft: '←',
  ArrowRight: '→',
  ArrowUp: '↑',
  ArrowDown: '↓',
  PageUp: 'PgUp',
  PageDown: 'PgDn',
  NumpadAdd: '#+',
  NumpadSubtract: '#-',
  NumpadMultiply: '#*',
  NumpadDivide: '#/',
  NumpadDecimal: '#.',
};

export function getKeyName({ code, hasControl, hasAlt, hasShift, hasMeta }: KeyPress): string {
  return [hasControl && 'Ctrl', hasAlt && 'Alt', hasShift && 'Shift', hasMeta && 'Meta', code]
    .filter(Boolean)
    .join('+');
}

/** Returns `keyName` as it is printed on the keys: `Ctrl+K` for `Ctrl+KeyK`, and `#3` for the number pad's 3. */
export function formatKeyName(keyName: string): string {
  return keyName
    .split('+')
    .map((code) => KEY_SYMBOLS[code] ?? code.replace(/^(Key|Digit)/, '').replace('Numpad', '#'))
    .join('+');
}

/** These keys move through the interface, so they cannot be assigned. */
export function isNavigationKey(keyName: string): boolean {
  return NAVIGATION_KEY_PATTERN.test(keyName);
}

export function findNumberKeyCommand(keyName: string): CycleCommand | undefined {
  const slot = slotSchema.safeParse(Number(NUMBER_KEY_PATTERN.exec(keyName)?.[1])).data;
  return slot && { type: 'selectSlot', slot };
}

export function findAssignedCommand(
  bindings: readonly KeyBinding[],
  keyName: string,
): AppCommand | undefined {
  return bindings.find((binding) => binding.keyName === keyName)?.command;
}
