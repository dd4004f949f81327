import type { TypefaceName } from '@/domain/settings/settings';

import type { FontFamily } from './fontAssets';

export interface Typeface {
  regular: FontFamily;
  bold: FontFamily;
  italic?: FontFamily;
  boldItalic?: FontFamily;
  /** Evens out the letter height where the bold face comes from another family. */
  boldScale?: number;
}

export const LATIN_TYPEFACE: Typeface = {
  regular: 'Atkinson-Regular',
  bold: 'Atkinson-Bold',
  italic: 'Atkinson-Italic',
  boldItalic: 'Atkinson-BoldItalic',
};

export const HEBREW_TYPEFACES: Record<TypefaceName, Typeface> = {
  // Ezra SIL has no bold face, iOS does not synthesise one, and Cardo's bold Hebrew is barely heavier.
  ezra: { regular: 'EzraSIL-Regular', bold: 'NotoSerif-Bold', boldScale: 1.1 },
  cardo: { regular: 'Cardo-Regular', bold: 'NotoSerif-Bold' },
  sans: { regular: 'NotoSans-Regular', bold: 'NotoSans-Bold' },
  rashi: { regular: 'NotoRashi-Regular', bold: 'NotoRashi-Bold' },
};

export interface TypeSize {
  fontSize: number;
  lineHeight: number;
}

interface InterfaceType extends TypeSize {
  weight: 'regular' | 'bold';
  /** The largest text size factor at which a long word fits a 320-point screen. */
  maxScale: number;
}

export const INTERFACE_TYPE = {
  title: { fontSize: 32, lineHeight: 40, weight: 'bold', maxScale: 1.25 },
  heading: { fontSize: 21, lineHeight: 28, weight: 'bold', maxScale: 1.7 },
  rowTitle: { fontSize: 17, lineHeight: 22, weight: 'bold', maxScale: 2 },
  barTitle: { fontSize: 17, lineHeight: 22, weight: 'bold', maxScale: 1.3 },
  body: { fontSize: 16, lineHeight: 24, weight: 'regular', maxScale: 2 },
  strong: { fontSize: 16, lineHeight: 24, weight: 'bold', maxScale: 2 },
  caption: { fontSize: 14, lineHeight: 19, weight: 'regular', maxScale: 2 },
  label: { fontSize: 14, lineHeight: 19, weight: 'bold', maxScale: 2 },
} as const satisfies Record<string, InterfaceType>;

export type TextVariant = keyof typeof INTERFACE_TYPE;

export const READING_TYPE = {
  hebrewText: { fontSize: 24, lineHeight: 42 },
  hebrewCommentary: { fontSize: 20, lineHeight: 34 },
  latin: { fontSize: 18, lineHeight: 28 },
} as const satisfies Record<string, TypeSize>;

export const SMALL_PRINT_SCALE = 0.82;
