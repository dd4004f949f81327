import type { Direction } from '@/domain/language';
import type { ThemeName } from '@/domain/settings/settings';

import { DARK_THEME_NAMES, PALETTES, type ColorPalette } from './colors';

const LARGE_TEXT_FONT_SCALE = 1.4;

export interface Theme {
  name: ThemeName;
  colors: ColorPalette;
  isDark: boolean;
  /** True where the tint equals the surface, so that a tinted area needs an outline to be seen. */
  needsOutlines: boolean;
  direction: Direction;
  /** The system's text size factor. */
  fontScale: number;
  /** True where rows give up decoration and stack their parts to make room for the text. */
  isLargeText: boolean;
}

export function createTheme(name: ThemeName, direction: Direction, fontScale: number): Theme {
  const colors = PALETTES[name];
  return {
    name,
    colors,
    isDark: DARK_THEME_NAMES.includes(name),
    needsOutlines: colors.tint === colors.surface,
    direction,
    fontScale,
    isLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
  };
}
