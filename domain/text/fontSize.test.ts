import { getFittingFontSize } from './fontSize';

const REQUEST = { script: 'hebrew', baseSize: 24, scale: 4, lineWidth: 680 };

it('applies the whole scale where every word fits', () => {
  expect(getFittingFontSize({ ...REQUEST, text: 'בְּרֵאשִׁ֖ית בָּרָ֣א' })).toBe(96);
});

it('reduces the size until the longest word fits', () => {
  expect(getFittingFontSize({ ...REQUEST, text: 'וְהָאֲחַשְׁדַּרְפְּנִים', lineWidth: 280 })).toBeCloseTo(38.6, 1);
});

it('never goes below the base size', () => {
  expect(getFittingFontSize({ ...REQUEST, text: 'א'.repeat(80) })).toBe(24);
});
