import type { Book } from '@/domain/library/types';

const SEDARIM = ['zeraim', 'moed', 'nashim', 'nezikin', 'kodashim', 'tahorot'];

/** A book ranks by the first of these that contains it. The primary texts precede the works about them. */
const CATEGORY_IDS = [
  'tanakh.torah',
  'tanakh.prophets',
  'tanakh.writings',
  ...SEDARIM.map((seder) => `mishnah.seder-${seder}`),
  ...SEDARIM.map((seder) => `talmud.bavli.seder-${seder}`),
  'talmud.yerushalmi',
  'midrash',
  'halakhah',
  'liturgy',
  'tanakh',
  'mishnah',
  'talmud',
];

const RANKS_PER_CATEGORY = 256;

/** Returns a non-negative integer below 2¹³ that orders the hits of different books. Books can share a rank. */
export function getBookRank({ categoryId, order }: Book): number {
  const categoryIndex = CATEGORY_IDS.findIndex((id) => `${categoryId}.`.startsWith(`${id}.`));
  const categoryRank = categoryIndex < 0 ? CATEGORY_IDS.length : categoryIndex;
  return categoryRank * RANKS_PER_CATEGORY + Math.min(order, RANKS_PER_CATEGORY - 1);
}
