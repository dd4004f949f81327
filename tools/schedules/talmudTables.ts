import { HDate } from '@hebcal/core/dist/esm/index';
import {
  calculateDirshuAmud,
  DirshuAmudYomiEvent,
  dirshuAmudYomiStart,
  MishnaYomiIndex,
  mishnaYomiStart,
  vilna,
  YerushalmiYomiEvent,
} from '@hebcal/learning';

import type { Tractate, Volume } from '@/domain/schedules/tables/types';

import type { BookRegistry, Collection } from './books';
import { extractUrlSpan, listDays } from './hebcal';
import { groupVolumes } from './tableBuilders';

const BAVLI_SIDE_COUNT = 5406;
const MISHNAH_CYCLE_DAY_COUNT = 2096;

/** Side 2a. */
const FIRST_SIDE_NUMBER = 4;
/** These continue Meilah's pagination, although hebcal's Amud Yomi restarts each at 2a. */
const CONTINUED_TRACTATE_NAMES = ['Kinnim', 'Tamid', 'Midot'];
const TRACTATE_COLLECTIONS: Record<string, Collection> = {
  Shekalim: 'yerushalmi',
  Kinnim: 'mishnah',
  Midot: 'mishnah',
};

/** The last halakhah of the tractates in which it starts after side a of the last daf. */
const LAST_HALAKHOT: Record<string, string> = {
  Shabbat: '24:5',
  Beitzah: '5:8',
  'Bava Kamma': '10:11',
  Shevuot: '8:4',
  Makkot: '3:13',
  Niddah: '4:7',
};

/** The two dapim that hebcal's map of the Jerusalem Talmud lacks. */
const UNMAPPED_DAF_STARTS: Record<string, string> = { 'Peah 10': '2:1:1', 'Niddah 13': '4:6:1' };

function listAmudYomiDays(): HDate[] {
  return listDays(new HDate(dirshuAmudYomiStart), BAVLI_SIDE_COUNT);
}

export function buildTractates(registry: BookRegistry): Tractate[] {
  const tractates: Tractate[] = [];
  let nextSideNumber = FIRST_SIDE_NUMBER;
  for (const [name, days] of Map.groupBy(listAmudYomiDays(), (day) => calculateDirshuAmud(day).name)) {
    const firstSideNumber = CONTINUED_TRACTATE_NAMES.includes(name) ? nextSideNumber : FIRST_SIDE_NUMBER;
    const title = registry.registerBook(TRACTATE_COLLECTIONS[name] ?? 'bavli', name);
    tractates.push({ title, firstSideNumber, sideCount: days.length });
    nextSideNumber = firstSideNumber + days.length;
  }
  return tractates;
}

export function buildShekalimSpans(): string[] {
  return listAmudYomiDays()
    .filter((day) => calculateDirshuAmud(day).name === 'Shekalim')
    .map((day) => extractUrlSpan(new DirshuAmudYomiEvent(day).url()));
}

export function buildMishnahVolumes(registry: BookRegistry): Volume[] {
  const index = new MishnaYomiIndex();
  const mishnayot = listDays(new HDate(mishnaYomiStart), MISHNAH_CYCLE_DAY_COUNT).flatMap((day) =>
    index.lookup(day),
  );
  return groupVolumes(mishnayot.map(({ k, v }) => ({ title: registry.registerBook('mishnah', k), span: v })));
}

/** Returns the start and end of side a of `daf`, which is all that hebcal maps. */
function getFirstSide(name: string, daf: number): string[] {
  const url = new YerushalmiYomiEvent(new HDate(vilna.startAbs), { name, blatt: daf, ed: 'vilna' }).url();
  const span = url ? extractUrlSpan(url) : UNMAPPED_DAF_STARTS[`${name} ${daf}`];
  if (!span) throw new Error(`hebcal has no address for Jerusalem Talmud ${name} ${daf}`);
  return span.split('-');
}

/** A daf runs to the segment in which the next one starts, and the last daf to the end of the tractate. */
function buildYerushalmiSpans(name: string, dafCount: number): string[] {
  const firstSides = Array.from({ length: dafCount }, (_, index) => getFirstSide(name, index + 1));
  const lastHalakhah = LAST_HALAKHOT[name] ?? firstSides.flat().at(-1)?.replace(/:\d+$/, '');
  return firstSides.map(([start], index) => `${start}-${firstSides[index + 1]?.[0] ?? lastHalakhah}`);
}

export function buildYerushalmiVolumes(registry: BookRegistry): Volume[] {
  return vilna.shas.map(([name, dafCount]) => ({
    title: registry.registerBook('yerushalmi', name),
    spans: buildYerushalmiSpans(name, dafCount),
  }));
}
