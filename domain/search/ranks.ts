// A rank cost is added to the cost of every match, so it decides between books that a query names equally well.

const COMMENTARY_RANK_COST = 6;
const OTHER_RANK_COST = 4;
const WELL_KNOWN_RANK_COST = 2;
const WELL_KNOWN_COMMENTARY_RANK_COST = 3;

interface CategoryProfile {
  pattern: RegExp;
  /** If absent, each book is ranked by its title. */
  rankCost?: number;
  /** The `units` of `GET /aliases` that every book here has, assumed until its own arrive. */
  units: string;
}

const CATEGORY_PROFILES: CategoryProfile[] = [
  { pattern: /^tanakh(?:$|\.(?:torah|prophets|writings)$)/, rankCost: 0, units: 'i\t1-' },
  { pattern: /^talmud\.bavli\.seder-[a-z]+$/, rankCost: 0, units: 't\t3-' },
  { pattern: /^mishnah\.seder-[a-z]+$/, rankCost: 1, units: 'i\t1-' },
  { pattern: /^halakhah\.(?:shulchan-arukh|mishneh-torah\.sefer-[a-z]+)$/, rankCost: 2, units: 'i\t1-' },
  { pattern: /^talmud\.yerushalmi\.seder-[a-z]+$/, rankCost: 2, units: 'ii\t1-' },
  // Some commentaries, such as Mishnah Berurah, do not name the base text whose simanim they follow.
  { pattern: /^halakhah\.shulchan-arukh\.commentary(?:$|\.)/, units: 'i\t1-' },
];

const WELL_KNOWN_TITLES = new Set([
  'Arukh HaShulchan',
  'Ben Ish Hai',
  'Bereshit Rabbah',
  'Birkat Hamazon',
  'Biur Halacha',
  'Chafetz Chaim',
  'Chayyei Adam',
  'Derekh Hashem',
  'Duties of the Heart',
  'Ein Yaakov',
  'Guide for the Perplexed',
  'Kitzur Shulchan Arukh',
  'Kuzari',
  'Likutei Moharan',
  'Magen Avraham',
  'Mesillat Yesharim',
  'Midrash Tanchuma',
  'Mishnah Berurah',
  'Nefesh HaChayim',
  'Orchot Tzadikim',
  'Pesach Haggadah',
  'Sefat Emet',
  'Sefer HaChinukh',
  "Sha'arei Teshuvah",
  'Siddur Ashkenaz',
  'Siddur Edot HaMizrach',
  'Siddur Sefard',
  'Tanya',
  'Tur',
  'Weekday Siddur Chabad',
  'Zohar',
]);

const WELL_KNOWN_COMMENTATORS = new Set([
  'Bartenura',
  'Ibn Ezra',
  'Or HaChaim',
  'Ramban',
  'Rashbam',
  'Rashi',
  'Sforno',
  'Siftei Kohen',
  'Tosafot',
  'Turei Zahav',
]);

/** The cost of leaving out a part of a title. `Peah` is the Mishnah before the other collections. */
const OMISSION_COSTS = new Map([
  ['Mishnah', 1],
  ['Shulchan Arukh', 0.5],
  ['Torah', 2],
  ['Mishneh Torah', 3],
  ['Jerusalem Talmud', 2],
  ['Tosefta', 3],
  ['Introduction', 8],
]);
const DEFAULT_OMISSION_COST = 5;

export function findCategoryProfile(categoryId: string): CategoryProfile | undefined {
  return CATEGORY_PROFILES.find(({ pattern }) => pattern.test(categoryId));
}

/** Returns the rank cost of a book outside the profiled categories, given its title as `splitTitle` splits it. */
export function getTitleRankCost(phrases: readonly string[]): number {
  const firstPhrase = phrases[0] ?? '';
  if (phrases.length === 1)
    return WELL_KNOWN_TITLES.has(firstPhrase) ? WELL_KNOWN_RANK_COST : OTHER_RANK_COST;
  return WELL_KNOWN_COMMENTATORS.has(firstPhrase) ? WELL_KNOWN_COMMENTARY_RANK_COST : COMMENTARY_RANK_COST;
}

export function getOmissionCost(titlePart: string): number {
  return OMISSION_COSTS.get(titlePart) ?? DEFAULT_OMISSION_COST;
}
