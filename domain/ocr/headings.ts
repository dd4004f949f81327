import { getMean, getSum } from './statistics';
import type { HeadingStyle } from './types';

interface Heading {
  text: string;
  style: HeadingStyle;
}

/** Words that open a heading, from the largest division of a book to the smallest. */
const DIVISION_WORDS: readonly (readonly string[])[] = [
  ['ספר', 'חלק', 'טייל'],
  ['שער', 'מאמר', 'מסכת', 'הלכות', 'פרשת'],
  ['פרק', 'כלל', 'קאפיטל', 'מזמור', 'דרוש'],
  ['סימן', 'משנה', 'הלכה', 'שאלה'],
  ['סעיף', 'אות'],
];

/** Sizes that differ by less than this ratio are one type size, measured with noise. */
const MIN_LEVEL_SIZE_RATIO = 1.15;

/** Returns the index in `DIVISION_WORDS` of the first word of `text`, or null. */
export function findDivisionRank(text: string): number | null {
  const firstWord =
    text
      .replace(/[^\u05D0-\u05EA ]/g, '')
      .trim()
      .split(' ')[0] ?? '';
  const rank = DIVISION_WORDS.findIndex((words) => words.includes(firstWord));
  return rank < 0 ? null : rank;
}

/** Assigns levels to all the headings of a book, given in reading order. The first level is always used. */
export function assignHeadingLevels(headings: readonly Heading[]): (1 | 2)[] {
  const ranks = headings.map((heading) => findDivisionRank(heading.text));
  const sizes = headings.map((heading) => Math.log(heading.style.relativeSize));
  const distinctRanks = [...new Set(ranks)].filter((rank) => rank !== null).sort((a, b) => a - b);
  const getRankSize = (rank: number | undefined): number =>
    getMean(sizes.filter((_, index) => ranks[index] === rank));

  if (distinctRanks.length < 2) {
    // Headings with the same division word share a level, so their mean replaces each one's size.
    const pooledSizes = sizes.map((size, index) =>
      ranks[index] === null ? size : getRankSize(distinctRanks[0]),
    );
    const threshold = findSizeThreshold(pooledSizes);
    return pooledSizes.map((size) => (size > threshold ? 1 : 2));
  }

  // With three or more divisions, a largest one that occurs once is the title of the book.
  const hasTitle = distinctRanks.length > 2 && ranks.filter((rank) => rank === distinctRanks[0]).length === 1;
  const [upperRank = 0, lowerRank] = distinctRanks.slice(hasTitle ? 1 : 0);
  const upperSize = getRankSize(upperRank);
  const lowerSize = getRankSize(lowerRank);
  const threshold = Math.max((upperSize + lowerSize) / 2, lowerSize + Math.log(MIN_LEVEL_SIZE_RATIO) / 2);
  return ranks.map((rank, index) => {
    const isUpper = rank === null ? (sizes[index] ?? 0) > threshold : rank <= upperRank;
    return isUpper ? 1 : 2;
  });
}

/** Splits logarithmic `sizes` in two by Otsu's method. Returns -Infinity when they form one cluster. */
function findSizeThreshold(sizes: readonly number[]): number {
  const sorted = [...sizes].sort((a, b) => a - b);
  const total = getSum(sorted);
  let threshold = -Infinity;
  let bestVariance = 0;
  let lowerSum = 0;
  for (let lowerCount = 1; lowerCount < sorted.length; lowerCount += 1) {
    const largestLowerSize = sorted[lowerCount - 1] ?? 0;
    const upperCount = sorted.length - lowerCount;
    lowerSum += largestLowerSize;
    const distance = (total - lowerSum) / upperCount - lowerSum / lowerCount;
    const variance = lowerCount * upperCount * distance * distance;
    if (distance >= Math.log(MIN_LEVEL_SIZE_RATIO) && variance > bestVariance) {
      bestVariance = variance;
      threshold = largestLowerSize;
    }
  }
  return threshold;
}
