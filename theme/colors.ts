import type { ThemeName } from '@/domain/settings/settings';

export interface ColorPalette {
  background: string;
  surface: string;
  tint: string;
  border: string;
  text: string;
  mutedText: string;
  accent: string;
  onAccent: string;
  commentary: string;
  translation: string;
  quotedVerses: string;
}

export const PALETTES: Record<ThemeName, ColorPalette> = {
  light: {
    background: '#F8F6F2',
    surface: '#FFFFFF',
    tint: '#F8ECEC',
    border: '#E4DFD6',
    text: '#1B1A19',
    mutedText: '#4D4F57',
    accent: '#8C1422',
    onAccent: '#FFFFFF',
    commentary: '#8C1422',
    translation: '#173F6B',
    quotedVerses: '#17502F',
  },
  dark: {
    background: '#111317',
    surface: '#1B1E25',
    tint: '#2E1F25',
    border: '#30343F',
    text: '#F3F1EC',
    mutedText: '#BCC1CB',
    accent: '#F5A9AE',
    onAccent: '#2A080C',
    commentary: '#F5A9AE',
    translation: '#A6C8F2',
    quotedVerses: '#98D8AE',
  },
  trueBlack: {
    background: '#000000',
    surface: '#000000',
    tint: '#1C1114',
    border: '#3A3A3A',
    text: '#EDEDED',
    mutedText: '#B5B5B5',
    accent: '#F5A9AE',
    onAccent: '#000000',
    commentary: '#F5A9AE',
    translation: '#A6C8F2',
    quotedVerses: '#98D8AE',
  },
  blackOnWhite: {
    background: '#FFFFFF',
    surface: '#FFFFFF',
    tint: '#FFFFFF',
    border: '#000000',
    text: '#000000',
    mutedText: '#000000',
    accent: '#000000',
    onAccent: '#FFFFFF',
    commentary: '#000000',
    translation: '#000000',
    quotedVerses: '#000000',
  },
  highContrast: {
    background: '#000000',
    surface: '#000000',
    tint: '#000000',
    border: '#FFFFFF',
    text: '#FFE94D',
    mutedText: '#FFFFFF',
    accent: '#FFE94D',
    onAccent: '#000000',
    commentary: '#FFE94D',
    translation: '#7FE9FF',
    quotedVerses: '#8CFF9E',
  },
};

export const DARK_THEME_NAMES: readonly ThemeName[] = ['dark', 'trueBlack', 'highContrast'];
