export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32, xxxl: 48 } as const;

export const RADIUS = { field: 14, card: 20, button: 32, full: 999 } as const;

export const SIZE = {
  screenMargin: 20,
  maxColumnWidth: 720,
  minRowHeight: 62,
  minButtonHeight: 56,
  minTarget: 48,
  icon: 24,
  border: 1,
  emphasizedBorder: 2,
} as const;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.35;
