import { THEME_NAMES } from '@/domain/settings/settings';

import { CATEGORY_COLORS, getCategoryColor } from './categoryColors';
import { PALETTES } from './colors';

const TEXT_COLORS = ['text', 'mutedText', 'accent', 'commentary', 'translation', 'quotedVerses'];
const GROUNDS = ['background', 'surface', 'tint'];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(THEME_NAMES)('the %s theme', (themeName) => {
  const palette = PALETTES[themeName];

  it.each([
    ...TEXT_COLORS.flatMap((text) => GROUNDS.map((ground) => [text, ground])),
    ['onAccent', 'accent'],
  ])('has 7:1 contrast for %s on %s', (text, ground) => {
    expect(getContrast(palette[text], palette[ground])).toBeGreaterThanOrEqual(7);
  });

  it('has 3:1 contrast for every category colour on the surface', () => {
    const contrasts = Object.keys(CATEGORY_COLORS).map((id) =>
      getContrast(getCategoryColor(themeName, id), palette.surface),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(3);
  });
});
