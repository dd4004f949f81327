import type { ScheduleBook } from '@/domain/schedules/tables/types';

import { translateName } from './hebcal';

export type Collection = 'tanakh' | 'mishnah' | 'bavli' | 'yerushalmi' | 'rambam' | 'arukhHaShulchan';

/** Each prefix precedes hebcal's name of a book: in the provider's title, and in our two labels. */
const COLLECTIONS: Record<
  Collection,
  { titlePrefix: string; prefixEn: string; prefixHe: string; categoryId: string }
> = {
  tanakh: { titlePrefix: '', prefixEn: '', prefixHe: '', categoryId: 'tanakh' },
  mishnah: { titlePrefix: 'Mishnah ', prefixEn: 'Mishnah ', prefixHe: 'משנה ', categoryId: 'mishnah' },
  bavli: { titlePrefix: '', prefixEn: '', prefixHe: '', categoryId: 'talmud' },
  yerushalmi: {
    titlePrefix: 'Jerusalem Talmud ',
    prefixEn: 'Yerushalmi ',
    prefixHe: 'ירושלמי ',
    categoryId: 'talmud',
  },
  rambam: { titlePrefix: 'Mishneh Torah, ', prefixEn: '', prefixHe: '', categoryId: 'halakhah' },
  arukhHaShulchan: {
    titlePrefix: 'Arukh HaShulchan, ',
    prefixEn: 'Arukh HaShulchan, ',
    prefixHe: 'ערוך השולחן, ',
    categoryId: 'halakhah',
  },
};

const PROVIDER_SPELLINGS: Record<string, string> = {
  Nachum: 'Nahum',
  Berachot: 'Berakhot',
  'Rosh Hashana': 'Rosh Hashanah',
  Gitin: 'Gittin',
  'Baba Kamma': 'Bava Kamma',
  'Baba Metzia': 'Bava Metzia',
  'Baba Batra': 'Bava Batra',
  Bechorot: 'Bekhorot',
  Arachin: 'Arakhin',
  Midot: 'Middot',
  'Vessels of the Sanctuary and Those who Serve Therein':
    'Vessels of the Sanctuary and Those Who Serve Therein',
  'The Sanhedrin and the Penalties within their Jurisdiction':
    'The Sanhedrin and the Penalties within Their Jurisdiction',
};

/** Exceptions to the rules of `COLLECTIONS`, keyed by the title that the rules give. */
const BOOK_OVERRIDES: Record<string, Partial<ScheduleBook> & { title?: string }> = {
  Psalms: { nameHe: 'תהילים' },
  'Mishnah Taanit': { title: "Mishnah Ta'anit" },
  'Mishnah Avot': { title: 'Pirkei Avot', nameEn: 'Pirkei Avot', nameHe: 'פרקי אבות' },
  'Mishneh Torah, Eruvin': { nameHe: 'הלכות עירובין' },
  'Mishneh Torah, Transmission of the Oral Law': { sectionDepth: 0 },
  'Mishneh Torah, Positive Mitzvot': { sectionDepth: 0 },
  'Mishneh Torah, Negative Mitzvot': { sectionDepth: 0 },
};

/** Follows the server's rule for ids. */
function createSlug(title: string): string {
  return title
    .toLowerCase()
    .replaceAll("'", '')
    .replace(/[^a-z0-9]+/g, '-');
}

/** Collects the books that the tables cite. */
export class BookRegistry {
  readonly books: Record<string, ScheduleBook> = {
    'Shulchan Arukh, Orach Chayim': {
      nodeId: 'shulchan-arukh-orach-chayim',
      nameEn: 'Orach Chayim',
      nameHe: 'אורח חיים',
      categoryId: 'halakhah',
      sectionDepth: 1,
    },
    'Kitzur Shulchan Arukh': {
      nodeId: 'kitzur-shulchan-arukh',
      nameEn: 'Kitzur Shulchan Arukh',
      nameHe: 'קיצור שולחן ערוך',
      categoryId: 'halakhah',
      sectionDepth: 1,
    },
  };

  /** Records the book that hebcal calls `hebcalName`, and returns the provider's title. */
  registerBook(collection: Collection, hebcalName: string): string {
    const { titlePrefix, prefixEn, prefixHe, categoryId } = COLLECTIONS[collection];
    const name = PROVIDER_SPELLINGS[hebcalName] ?? hebcalName;
    const { title = titlePrefix + name, ...overrides } = BOOK_OVERRIDES[titlePrefix + name] ?? {};
    this.books[title] ??= {
      nodeId: collection === 'arukhHaShulchan' ? `arukh-hashulchan.${createSlug(name)}` : createSlug(title),
      nameEn: prefixEn + name,
      nameHe: prefixHe + translateName(hebcalName),
      categoryId,
      sectionDepth: collection === 'yerushalmi' ? 2 : 1,
      ...overrides,
    };
    return title;
  }
}
