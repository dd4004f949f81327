const ONES = ['', ...'אבגדהוזחט'];
const TENS = ['', ...'יכלמנסעפצ'];
const HUNDREDS = ['', 'ק', 'ר', 'ש'];

/** Formats `value` in Hebrew letters, with a geresh or gershayim. */
export function formatHebrewNumeral(value: number): string {
  const letters = [
    'ת'.repeat(Math.floor(value / 400)),
    HUNDREDS[Math.floor((value % 400) / 100)],
    TENS[Math.floor((value % 100) / 10)],
    ONES[value % 10],
  ]
    .join('')
    .replace(/יה$/, 'טו')
    .replace(/יו$/, 'טז');
  return letters.length === 1 ? `${letters}׳` : `${letters.slice(0, -1)}״${letters.slice(-1)}`;
}
