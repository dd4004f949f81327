import type { HDate } from '@hebcal/core/dist/esm/index';
import { getLeyningOnDate, makeLeyningParts, type Aliyah, type Leyning } from '@hebcal/leyning';

import { MAX_DATE, MIN_DATE } from '@/domain/schedules/dates';
import { SATURDAY } from '@/domain/schedules/dayNumbers';
import type { ShabbatReading, YearTable } from '@/domain/schedules/tables/types';

import type { BookRegistry } from './books';
import { listYearDays, toHebcalDate, translateName } from './hebcal';
import { buildYearTable, ValuePool } from './tableBuilders';

/** The festivals that can fall on Shabbat, by hebcal's name. */
const FESTIVAL_TITLES: Record<string, [en: string, he: string]> = {
  'Rosh Hashana I (on Shabbat)': ['Rosh Hashanah, first day', 'יום ראשון של ראש השנה'],
  'Yom Kippur (on Shabbat)': ['Yom Kippur', 'יום הכיפורים'],
  'Sukkot I (on Shabbat)': ['Sukkot, first day', 'יום ראשון של סוכות'],
  'Sukkot Shabbat Chol ha-Moed': ['Shabbat Chol HaMoed Sukkot', 'שבת חול המועד סוכות'],
  'Shmini Atzeret (on Shabbat)': ['Shemini Atzeret', 'שמיני עצרת'],
  'Simchat Torah (on Shabbat)': ['Vezot Haberakhah', 'וזאת הברכה'],
  'Pesach I (on Shabbat)': ['Pesach, first day', 'יום ראשון של פסח'],
  'Pesach Shabbat Chol ha-Moed': ['Shabbat Chol HaMoed Pesach', 'שבת חול המועד פסח'],
  'Pesach VII (on Shabbat)': ['Pesach, seventh day', 'שביעי של פסח'],
  'Pesach VIII (on Shabbat)': ['Pesach, eighth day', 'אחרון של פסח'],
  'Shavuot II (on Shabbat)': ['Shavuot, second day', 'יום שני של שבועות'],
};

/** The usual spelling without vowels, where hebcal's differs. */
const PARASHA_NAMES_HE: Record<string, string> = {
  Tetzaveh: 'תצווה',
  'Ki Tisa': 'כי תישא',
  Metzora: 'מצורע',
  Kedoshim: 'קדושים',
  Bechukotai: 'בחוקותי',
  "Beha'alotcha": 'בהעלותך',
  Nitzavim: 'ניצבים',
};

function getTitles({ name, parsha }: Leyning): [en: string, he: string] {
  if (parsha) return [name.en, parsha.map((part) => PARASHA_NAMES_HE[part] ?? translateName(part)).join('–')];
  const titles = FESTIVAL_TITLES[name.en];
  if (!titles) throw new Error(`FESTIVAL_TITLES has no entry for "${name.en}"`);
  return titles;
}

function buildReading(registry: BookRegistry, shabbat: HDate, isIsrael: boolean): ShabbatReading {
  const leyning = getLeyningOnDate(shabbat, isIsrael) as Leyning;
  const listCitations = (passages: Aliyah | Aliyah[]): string[] =>
    [passages].flat().map(({ k, b, e }) => `${registry.registerBook('tanakh', k)} ${b}-${e}`);
  // The maftir, and a seventh aliyah from a second scroll, are not part of the portion itself.
  const portionAliyot = Object.entries(leyning.fullkriyah).filter(
    ([key]) => key !== 'M' && !leyning.reason?.[key],
  );
  const [titleEn, titleHe] = getTitles(leyning);
  return {
    titleEn,
    titleHe,
    citations: listCitations(makeLeyningParts(Object.fromEntries(portionAliyot))),
    aliyot: listCitations(Object.values(leyning.fullkriyah)),
    haftarah: {
      ashkenazi: listCitations(leyning.haft),
      sephardi: leyning.seph && listCitations(leyning.seph),
      chabad: leyning.chabad && listCitations(leyning.chabad),
    },
  };
}

export function buildShabbatTables(registry: BookRegistry): {
  readings: ShabbatReading[];
  diasporaWeeks: YearTable;
  israelWeeks: YearTable;
} {
  const readings = new ValuePool<ShabbatReading>();
  const buildWeeks = (isIsrael: boolean): YearTable =>
    buildYearTable(toHebcalDate(MIN_DATE).getFullYear(), toHebcalDate(MAX_DATE).getFullYear(), (year) =>
      listYearDays(year)
        .filter((day) => day.getDay() === SATURDAY)
        .map((shabbat) => readings.addValue(buildReading(registry, shabbat, isIsrael))),
    );
  return { diasporaWeeks: buildWeeks(false), israelWeeks: buildWeeks(true), readings: readings.values };
}
