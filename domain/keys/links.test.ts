import { isCommandLink, parseCommandLink } from './links';

it.each([
  ['nekudot://cycle/3', { type: 'selectSlot', slot: 3 }],
  ['Nekudot://Cycle/Next/ ', { type: 'nextCycle' }],
  ['nekudot://cycle/previous?source=shortcut', { type: 'previousCycle' }],
  ['nekudot://book/Bava%20Kamma', { type: 'openBook', bookId: 'bava-kamma' }],
  ['nekudot://cycle/10', undefined],
  ['nekudot://other/1', undefined],
])('parses %s', (url, expected) => {
  expect(parseCommandLink(url)).toEqual(expected);
});

it.each(['nekudot://', 'nekudot://expo-development-client/?url=x', 'https://example.org'])(
  'ignores %s',
  (url) => {
    expect(isCommandLink(url)).toBe(false);
  },
);
