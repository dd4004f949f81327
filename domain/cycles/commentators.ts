import { stripMarks } from '@/domain/hebrew/marks';
import type { Commentator } from '@/domain/library/types';

const FINAL_LETTERS: Record<string, string> = { ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ' };

function normalizeName(name: string): string {
  return stripMarks(name, { vowelMode: 'plain', showDots: false })
    .toLowerCase()
    .normalize('NFD')
    .replace(/[ךםןףץ]/g, (letter) => FINAL_LETTERS[letter] ?? letter)
    .replace(/[^a-z0-9א-ת]/g, '');
}

/** Returns a search over `commentators` by any part of either name. Those who wrote on most books come first. */
export function createCommentatorSearch(
  commentators: readonly Commentator[],
): (query: string) => Commentator[] {
  const entries = [...commentators]
    .sort((first, second) => second.bookCount - first.bookCount)
    .map((commentator) => ({
      commentator,
      names: [commentator.nameEn, commentator.nameHe].map(normalizeName),
    }));
  return (query) => {
    const term = normalizeName(query);
    const matches = entries.filter(({ names }) => names.some((name) => name.includes(term)));
    const exactMatches = matches.filter(({ names }) => names.includes(term));
    return [...new Set([...exactMatches, ...matches])].map(({ commentator }) => commentator);
  };
}
