import type { Direction } from '@/domain/language';
import type { ThemeName } from '@/domain/settings/settings';

import { DARK_THEME_NAMES, PALETTES, type ColorPalette } from './colors';
import { INTERFACE_TYPE, type TextVariant } from './typography';

const LARGE_TEXT_FONT_SCALE = 1.4;

/** The width for which `maxScale` in `INTERFACE_TYPE` is set. */
const NARROWEST_WIDTH = 320;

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
  /** The shorter side of the window, so that interface text keeps its size when the device rotates. */
  portraitWidth: number;
}

export function createTheme(
  name: ThemeName,
  direction: Direction,
  fontScale: number,
  portraitWidth: number,
): Theme {
  const colors = PALETTES[name];
  return {
    name,
    colors,
    isDark: DARK_THEME_NAMES.includes(name),
    needsOutlines: colors.tint === colors.surface,
    direction,
    fontScale,
    isLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
    portraitWidth,
  };
}

/** Returns the system's text size factor, capped where a long word of `variant` would no longer fit the window. */
export function getInterfaceScale({ fontScale, portraitWidth }: Theme, variant: TextVariant): number {
  const widthRatio = Math.max(1, portraitWidth / NARROWEST_WIDTH);
  return Math.min(fontScale, INTERFACE_TYPE[variant].maxScale * widthRatio);
}
