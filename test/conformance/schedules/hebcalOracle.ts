// Describes a day's portion twice, from our code and from hebcal, in a form that must be equal.
import { HDate } from '@hebcal/core/dist/esm/index';
import * as learning from '@hebcal/learning';
import { tanakhYomi } from '@hebcal/learning/tanakhYomiBase';
import { getLeyningOnDate, type Aliyah, type Leyning } from '@hebcal/leyning';

import type {
  Portion,
  PortionBoundary,
  PortionOptions,
  PortionPart,
  ScheduleId,
} from '@/domain/schedules/types';
import { KITZUR_CORRECTIONS } from '@/tools/schedules/kitzurCorrections';

interface Oracle {
  describeActual: (portion: Portion) => string;
  /** Returns a falsy value, or throws hebcal's "too early" error, on a day with no portion. */
  describeExpected: (day: HDate, options: PortionOptions) => string | null | undefined;
}

/** hebcal's Amud Yomi restarts these tractates at 2a; the values are the sides between 2a and their start. */
const SIDE_OFFSETS: Record<string, number> = { Kinnim: 41, Tamid: 47, Midot: 64 };

/** Removes the differences of spelling and punctuation between hebcal's names and the provider's. */
export function normalizeDescription(description: string): string {
  return description
    .toLowerCase()
    .replace(/mishnah|mishneh.torah|pirkei|arukh.hashulchan|'/g, '')
    .replace(/[kc]h/g, 'h')
    .replace(/baba/g, 'bava')
    .replace(/hashanah/g, 'hashana')
    .replace(/([a-z])\1/g, '$1')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

function describeBoundary({ sectionId, segmentNumber }: PortionBoundary): string {
  return `${sectionId} ${segmentNumber ?? ''}`;
}

function describeParts(parts: PortionPart[]): string {
  return parts.map(({ start, end }) => `${describeBoundary(start)} to ${describeBoundary(end)}`).join('; ');
}

function describeRange(book: string, start: unknown, end: unknown = start): string {
  return `${book} ${start} to ${book} ${end}`;
}

function describePassages(passages: Aliyah | Aliyah[]): string {
  return [passages]
    .flat()
    .map(({ k, b, e }) => describeRange(k, b, e))
    .join('; ');
}

/** Describes consecutive units as one range for each book. */
function describeUnits(units: [book: string, span: string][]): string {
  return [...Map.groupBy(units, ([book]) => book)]
    .map(([book, bookUnits]) => {
      const addresses = bookUnits.flatMap(([, span]) => span.split('-'));
      return describeRange(book, addresses[0], addresses.at(-1));
    })
    .join('; ');
}

const leyningsByKey = new Map<string, Leyning>();

function getLeyning(day: HDate, isIsrael: boolean): Leyning {
  const shabbat = day.onOrAfter(6);
  const key = `${shabbat.abs()} ${isIsrael}`;
  const leyning = leyningsByKey.get(key) ?? (getLeyningOnDate(shabbat, isIsrael) as Leyning);
  leyningsByKey.set(key, leyning);
  return leyning;
}

const mishnahIndex = new learning.MishnaYomiIndex();
const describeTitle = (portion: Portion): string => portion.titleEn;
const describePortionParts = (portion: Portion): string => describeParts(portion.parts);
const describeDaf = (daf: learning.DafPage): string => `${daf.getName()} ${daf.getBlatt()}`;
const describeRambam = (readings: learning.RambamReading[]): string =>
  describeUnits(readings.map(({ name, perek }) => [name, `${perek}`]));

export const HEBCAL_ORACLES: Record<ScheduleId, Oracle> = {
  weeklyPortion: {
    describeActual: ({ parts, aliyot }) => `${describeBoundary(parts[0].start)}: ${describeParts(aliyot)}`,
    describeExpected(day, { isIsrael }) {
      const aliyot = Object.values(getLeyning(day, isIsrael).fullkriyah);
      return `${aliyot[0]?.k} ${aliyot[0]?.b}: ${describePassages(aliyot)}`;
    },
  },
  haftarah: {
    describeActual: describePortionParts,
    describeExpected(day, { isIsrael, rite }) {
      const { haft, seph = haft, chabad = seph } = getLeyning(day, isIsrael);
      return describePassages({ ashkenaz: haft, sefard: haft, ari: chabad, mizrach: seph }[rite]);
    },
  },
  dafYomi: {
    describeActual: describeTitle,
    describeExpected: (day) => describeDaf(new learning.DafYomi(day)),
  },
  dafAWeek: {
    describeActual: describeTitle,
    describeExpected: (day) => describeDaf(learning.dafWeekly(day)),
  },
  amudYomi: {
    describeActual: describeTitle,
    describeExpected(day) {
      const { name, amud, side } = learning.calculateDirshuAmud(day);
      const sideNumber = 2 * amud + 'ab'.indexOf(side) + (SIDE_OFFSETS[name] ?? 0);
      return `${name} ${Math.floor(sideNumber / 2)}${'ab'[sideNumber % 2]}`;
    },
  },
  yerushalmiYomi: {
    describeActual: describeTitle,
    describeExpected(day) {
      const daf = learning.yerushalmiYomi(day, learning.vilna);
      return daf && `Yerushalmi ${daf.name} ${daf.blatt}`;
    },
  },
  mishnahYomit: {
    describeActual: describePortionParts,
    describeExpected: (day) => describeUnits(mishnahIndex.lookup(day).map(({ k, v }) => [k, v])),
  },
  tanakh929: {
    describeActual: describePortionParts,
    describeExpected(day) {
      const reading = learning.calculate929(day);
      return reading && describeRange(reading.book, reading.bookChap);
    },
  },
  tanakhYomi: {
    describeActual: ({ titleEn, parts }) =>
      `${titleEn.replace('part', '')}: ${describeBoundary(parts[0].start)}`,
    describeExpected(day) {
      const seder = tanakhYomi(day);
      return seder && `${seder.render('en')}: ${seder.verses.split('-')[0]}`;
    },
  },
  dailyPsalms: {
    describeActual: describePortionParts,
    describeExpected: (day) => describeRange('Psalms', ...learning.dailyPsalms(day)),
  },
  rambamOneChapter: {
    describeActual: describePortionParts,
    describeExpected: (day) => describeRambam([learning.dailyRambam1(day)]),
  },
  rambamThreeChapters: {
    describeActual: describePortionParts,
    describeExpected: (day) => describeRambam(learning.dailyRambam3(day)),
  },
  dafHaYomiBHalacha: {
    // hebcal's table ends, and every portion after it must say that it is an estimate.
    describeActual: (portion) =>
      portion.titleEn.includes('estimated') ? 'unpublished' : describePortionParts(portion),
    describeExpected(day) {
      const reading = learning.dirshuDafHalacha(day);
      return reading ? describeRange('Shulchan Arukh, Orach Chayim', reading.b, reading.e) : 'unpublished';
    },
  },
  arukhHaShulchanYomi: {
    describeActual: describePortionParts,
    describeExpected(day) {
      const { k, v } = learning.arukhHaShulchanYomi(day);
      const [start = '', end = ''] = v.split('-');
      return describeRange(k, start, end.includes('.') ? end : `${parseInt(start, 10)}.${end}`);
    },
  },
  kitzurYomi: {
    describeActual: describePortionParts,
    describeExpected(day) {
      const reading = learning.kitzurShulchanAruch(day, 'B');
      if (!reading?.e) return undefined;
      const span = `${reading.b}-${reading.e}`;
      const [start, end] = (KITZUR_CORRECTIONS[span] ?? span).replace(':E', '').split('-');
      return describeRange('Kitzur Shulchan Arukh', start, end);
    },
  },
};

export function createHebcalDate(date: string): HDate {
  return new HDate(new Date(`${date}T12:00`));
}

/** Returns hebcal's description of a day, or `none`. */
export function describeHebcalDay(scheduleId: ScheduleId, day: HDate, options: PortionOptions): string {
  try {
    return HEBCAL_ORACLES[scheduleId].describeExpected(day, options) ?? 'none';
  } catch (error) {
    if (error instanceof RangeError && error.message.includes('too early')) return 'none';
    throw error;
  }
}
