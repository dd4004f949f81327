import { formatPunctuatedNumeral } from '@/domain/hebrew/numerals';

import { MIN_DATE } from './dates';
import { DAYS_PER_WEEK, parseDayNumber } from './dayNumbers';
import { getScheduleBook, getShortNameHe } from './parts';
import type { Assignment, Schedule } from './schedule';
import { SHEKALIM_SPANS, TRACTATES } from './tables/bavli.generated';
import { getTableItem, locateCycleUnit } from './tables/lookup';
import type { Tractate } from './tables/types';
import { mergeRanges, parseSpan, type TextRange } from './textRange';

const SHEKALIM_TITLE = 'Jerusalem Talmud Shekalim';

/** The first seven cycles of Daf Yomi used an edition in which Shekalim has 12 dapim, not 21. */
const EIGHTH_CYCLE_DAY_NUMBER = parseDayNumber('1975-06-24');
const EARLY_SHEKALIM_DAF_COUNT = 12;

/** The Vilna edition prints these tractates, which have no Gemara, on the pages that follow Meilah. */
const MISHNAH_SPANS_BY_DAF: Record<string, Record<number, string>> = {
  'Mishnah Kinnim': { 22: '1:1-1:4', 23: '2:1-3:1', 24: '3:1-3:5', 25: '3:5-3:6' },
  'Mishnah Middot': { 34: '1:1-2:2', 35: '2:3-3:2', 36: '3:3-4:2', 37: '4:3-5:4' },
};

function getDaf(sideNumber: number): number {
  return Math.floor(sideNumber / 2);
}

function formatSide(sideNumber: number): string {
  return `${getDaf(sideNumber)}${sideNumber % 2 === 0 ? 'a' : 'b'}`;
}

/** A daf belongs to the tractate that has its side a. */
function getFirstDaf({ firstSideNumber }: Tractate): number {
  return Math.ceil(firstSideNumber / 2);
}

function countDapim(tractate: Tractate): number {
  return getDaf(tractate.firstSideNumber + tractate.sideCount - 1) - getFirstDaf(tractate) + 1;
}

function getSideRange({ title, firstSideNumber }: Tractate, sideNumber: number): TextRange {
  if (title === SHEKALIM_TITLE) {
    return parseSpan(title, getTableItem(SHEKALIM_SPANS, sideNumber - firstSideNumber));
  }
  const mishnahSpans = MISHNAH_SPANS_BY_DAF[title];
  if (mishnahSpans) return parseSpan(title, getTableItem(mishnahSpans, getDaf(sideNumber)));
  const side = formatSide(sideNumber);
  // Nazir 33b holds only Tosafot, on the Gemara of 33a, and the provider has no such section.
  return parseSpan(title, title === 'Nazir' && side === '33b' ? '33a' : side);
}

function listDafRanges(tractate: Tractate, daf: number): TextRange[] {
  const secondSideNumber = 2 * daf + 1;
  const nextTractate = TRACTATES[TRACTATES.indexOf(tractate) + 1];
  const ranges = [getSideRange(tractate, 2 * daf)];
  if (secondSideNumber < tractate.firstSideNumber + tractate.sideCount) {
    ranges.push(getSideRange(tractate, secondSideNumber));
  } else if (nextTractate?.firstSideNumber === secondSideNumber) {
    ranges.push(getSideRange(nextTractate, secondSideNumber));
  }
  return mergeRanges(ranges);
}

function buildDafTitle({ title }: Tractate, daf: number): { en: string; he: string } {
  const book = getScheduleBook(title);
  return {
    en: `${book.nameEn.replace(/^(Mishnah|Yerushalmi) /, '')} ${daf}`,
    he: `${getShortNameHe(book)} ${formatPunctuatedNumeral(daf)}`,
  };
}

function getDafAssignment(position: number): Assignment {
  const { item: tractate, unitIndex } = locateCycleUnit(TRACTATES, countDapim, position);
  const daf = getFirstDaf(tractate) + unitIndex;
  return { title: buildDafTitle(tractate, daf), ranges: listDafRanges(tractate, daf) };
}

function countEarlyDapim(tractate: Tractate): number {
  return tractate.title === SHEKALIM_TITLE ? EARLY_SHEKALIM_DAF_COUNT : countDapim(tractate);
}

function getEarlyDafAssignment(position: number): Assignment {
  const { item: tractate, unitIndex } = locateCycleUnit(TRACTATES, countEarlyDapim, position);
  const daf = getFirstDaf(tractate) + unitIndex;
  const title = buildDafTitle(tractate, daf);
  if (tractate.title !== SHEKALIM_TITLE) return { title, ranges: listDafRanges(tractate, daf) };

  // The page breaks of that edition are unknown, so each daf is an equal share of the Vilna sides.
  const sidesPerDaf = tractate.sideCount / EARLY_SHEKALIM_DAF_COUNT;
  const sideIndexes = [Math.floor(unitIndex * sidesPerDaf), Math.ceil((unitIndex + 1) * sidesPerDaf) - 1];
  const ranges = sideIndexes.map((index) => getSideRange(tractate, tractate.firstSideNumber + index));
  return { title, ranges: mergeRanges(ranges) };
}

export const DAF_YOMI: Schedule = {
  firstDate: MIN_DATE,
  findAssignment: ({ dayNumber, elapsedDayCount }) =>
    dayNumber < EIGHTH_CYCLE_DAY_NUMBER
      ? getEarlyDafAssignment(elapsedDayCount)
      : getDafAssignment(dayNumber - EIGHTH_CYCLE_DAY_NUMBER),
};

export const DAF_A_WEEK: Schedule = {
  firstDate: '2005-03-06',
  findAssignment: ({ elapsedDayCount }) => getDafAssignment(Math.floor(elapsedDayCount / DAYS_PER_WEEK)),
};

export const AMUD_YOMI: Schedule = {
  firstDate: '2023-10-16',
  findAssignment({ elapsedDayCount }) {
    const { item, unitIndex } = locateCycleUnit(TRACTATES, ({ sideCount }) => sideCount, elapsedDayCount);
    const sideNumber = item.firstSideNumber + unitIndex;
    const { en, he } = buildDafTitle(item, getDaf(sideNumber));
    return {
      title: sideNumber % 2 === 0 ? { en: `${en}a`, he: `${he} ע״א` } : { en: `${en}b`, he: `${he} ע״ב` },
      ranges: [getSideRange(item, sideNumber)],
    };
  },
};
