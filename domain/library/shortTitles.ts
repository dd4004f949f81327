/** The width of the smallest supported braille display. */
const MIN_CELL_COUNT = 14;
const VOLUME_PATTERN = / (?:[IVX]+|\d+|[א-ת]['׳]?)$/;

/** Returns the whole words with which all of `titles` start, with the space after them. A volume keeps its word. */
function findCommonPrefix([firstTitle = '', ...otherTitles]: readonly string[]): string {
  let length = firstTitle.replace(VOLUME_PATTERN, '').length;
  while (!otherTitles.every((title) => title.startsWith(firstTitle.slice(0, length)))) length -= 1;
  return firstTitle.slice(0, firstTitle.slice(0, length).lastIndexOf(' ') + 1);
}

/**
 * Returns `titles`, the rows of one list, without the opening words that would make rows look the same on a short
 * braille line: `Mishneh Torah, Blessings` beside `Mishneh Torah, Circumcision` becomes `Blessings`.
 */
export function listShortTitles(titles: readonly string[]): string[] {
  const titlesByStart = new Map<string, string[]>();
  for (const title of new Set(titles)) {
    const start = title.slice(0, MIN_CELL_COUNT);
    titlesByStart.set(start, [...(titlesByStart.get(start) ?? []), title]);
  }
  const prefixes = [...titlesByStart.values()]
    .filter((group) => group.length > 1)
    .map(findCommonPrefix)
    .filter(Boolean)
    .sort((first, second) => first.length - second.length);
  // The shortest prefix is taken from every row that has it, so that the rows of one series stay alike.
  return titles.map((title) => title.slice(prefixes.find((prefix) => title.startsWith(prefix))?.length ?? 0));
}
