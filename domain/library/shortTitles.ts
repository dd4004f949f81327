/** The width of the smallest supported braille display. */
const MIN_CELL_COUNT = 14;
/** Matches a final volume number or address, and captures it. */
const NUMBER_PATTERN = / ([IVX]+|\d[\d:]*[ab]?|[א-ת]['׳]?|[א-ת]{1,2}["״][א-ת])$/;
/** Matches a prefix that ends in a separator, or in the name of a collection of tractates. */
const BOUNDARY_PATTERN = /(?:[,;:]| on| to| על|Jerusalem Talmud|תלמוד ירושלמי|Tosefta|תוספתא) $/;
/** Fewer titles that start alike, such as the three that start with `Bava`, are no series. */
const MIN_SERIES_TITLE_COUNT = 4;

/** Returns the whole words with which all of `titles` start, with the space after them. A number keeps its word. */
function findCommonPrefix([firstTitle = '', ...otherTitles]: readonly string[]): string {
  let length = firstTitle.replace(NUMBER_PATTERN, '').length;
  while (!otherTitles.every((title) => title.startsWith(firstTitle.slice(0, length)))) length -= 1;
  return firstTitle.slice(0, firstTitle.slice(0, length).lastIndexOf(' ') + 1);
}

/** True if most of `titles` start with `prefix`, and go on with different words. */
function isSeriesName(prefix: string, titles: readonly string[]): boolean {
  const nextWords = titles
    .filter((title) => title.startsWith(prefix))
    .map((title) => title.slice(prefix.length).split(/[ ,;]/)[0]);
  return (
    nextWords.length >= MIN_SERIES_TITLE_COUNT &&
    nextWords.length > titles.length / 2 &&
    new Set(nextWords).size > 1
  );
}

/** Drops words from the end of `prefix` until its removal from `titles` would split no name. */
function trimToBoundary(prefix: string, titles: readonly string[]): string {
  if (prefix === '' || BOUNDARY_PATTERN.test(prefix) || isSeriesName(prefix, titles)) return prefix;
  return trimToBoundary(prefix.replace(/[^ ]* $/, ''), titles);
}

/** Returns the groups of two or more `titles` that a short braille line shows alike. */
function listAmbiguousGroups(titles: readonly string[]): string[][] {
  const titlesByStart = new Map<string, string[]>();
  for (const title of new Set(titles)) {
    const start = title.slice(0, MIN_CELL_COUNT);
    titlesByStart.set(start, [...(titlesByStart.get(start) ?? []), title]);
  }
  return [...titlesByStart.values()].filter((group) => group.length > 1);
}

function removeSeriesNames(titles: readonly string[]): string[] {
  const distinctTitles = [...new Set(titles)];
  const prefixes = listAmbiguousGroups(titles)
    .map((group) => trimToBoundary(findCommonPrefix(group), distinctTitles))
    .filter(Boolean)
    .sort((first, second) => first.length - second.length);
  // The shortest prefix is taken from every row that has it, so that the rows of one series stay alike.
  return titles.map((title) => title.slice(prefixes.find((prefix) => title.startsWith(prefix))?.length ?? 0));
}

/**
 * Returns what distinguishes each of `titles`, the rows of one list, on a short braille line, and never a fragment of a
 * name: `Blessings` for `Mishneh Torah, Blessings`, and `II` for `Noda BiYehudah II` beside `Noda BiYehudah I`.
 */
export function listShortTitles(titles: readonly string[]): string[] {
  const shortTitles = removeSeriesNames(titles);
  const ambiguousTitles = new Set(listAmbiguousGroups(shortTitles).flat());
  return shortTitles.map((title) => (ambiguousTitles.has(title) && NUMBER_PATTERN.exec(title)?.[1]) || title);
}
