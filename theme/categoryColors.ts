import { getRootCategoryId } from '@/domain/library/catalog';
import type { ThemeName } from '@/domain/settings/settings';

import { DARK_THEME_NAMES, PALETTES } from './colors';

export const CATEGORY_COLORS: Record<string, { light: string; dark: string }> = {
  tanakh: { light: '#0B5A6B', dark: '#5CC2D6' },
  mishnah: { light: '#3A73AD', dark: '#86B7EA' },
  talmud: { light: '#A17A25', dark: '#E0BA62' },
  midrash: { light: '#4A7A50', dark: '#8FCB96' },
  halakhah: { light: '#8C1422', dark: '#F08A92' },
  kabbalah: { light: '#59408A', dark: '#B7A0EA' },
  liturgy: { light: '#A8486A', dark: '#F2A0BD' },
  'jewish-thought': { light: '#5F68A8', dark: '#A9B1EE' },
  tosefta: { light: '#0E7A70', dark: '#63CFC2' },
  chasidut: { light: '#66802B', dark: '#B5D074' },
  musar: { light: '#7D3F6E', dark: '#D9A0CB' },
  responsa: { light: '#B4552F', dark: '#F2A585' },
  'second-temple': { light: '#80613F', dark: '#D2B28E' },
  reference: { light: '#5E6672', dark: '#AEB6C2' },
};

export function getCategoryColor(themeName: ThemeName, categoryId: string): string {
  const colors = CATEGORY_COLORS[getRootCategoryId(categoryId)];
  if (!colors || themeName === 'blackOnWhite') return PALETTES[themeName].mutedText;
  return DARK_THEME_NAMES.includes(themeName) ? colors.dark : colors.light;
}
