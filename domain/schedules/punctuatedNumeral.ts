import { formatHebrewNumeral } from '@/domain/hebrew/numerals';

/** Formats `value` in letters, with a geresh after a single letter or gershayim before the last one. */
export function formatPunctuatedNumeral(value: number): string {
  const letters = formatHebrewNumeral(value);
  return letters.length === 1 ? `${letters}׳` : `${letters.slice(0, -1)}״${letters.slice(-1)}`;
}
