import { AMUD_YOMI, DAF_A_WEEK, DAF_YOMI } from './bavli';
import { addDays, MAX_DATE } from './dates';
import { parseDayNumber } from './dayNumbers';
import {
  ARUKH_HASHULCHAN_YOMI,
  MISHNAH_YOMIT,
  RAMBAM_ONE_CHAPTER,
  RAMBAM_THREE_CHAPTERS,
} from './fixedCycles';
import { DAF_HAYOMI_BHALACHA, KITZUR_YOMI } from './halakhah';
import { buildPart } from './parts';
import type { Assignment, Schedule } from './schedule';
import { HAFTARAH, WEEKLY_PORTION } from './shabbat';
import { getTableItem } from './tables/lookup';
import { DAILY_PSALMS, TANAKH_929, TANAKH_YOMI } from './tanakh';
import type { TextRange } from './textRange';
import type { Aliyah, Portion, PortionOptions, ScheduleId } from './types';
import { YERUSHALMI_YOMI } from './yerushalmi';

const SCHEDULES: Record<ScheduleId, Schedule> = {
  weeklyPortion: WEEKLY_PORTION,
  haftarah: HAFTARAH,
  dafYomi: DAF_YOMI,
  dafAWeek: DAF_A_WEEK,
  amudYomi: AMUD_YOMI,
  yerushalmiYomi: YERUSHALMI_YOMI,
  mishnahYomit: MISHNAH_YOMIT,
  tanakh929: TANAKH_929,
  tanakhYomi: TANAKH_YOMI,
  dailyPsalms: DAILY_PSALMS,
  rambamOneChapter: RAMBAM_ONE_CHAPTER,
  rambamThreeChapters: RAMBAM_THREE_CHAPTERS,
  dafHaYomiBHalacha: DAF_HAYOMI_BHALACHA,
  arukhHaShulchanYomi: ARUKH_HASHULCHAN_YOMI,
  kitzurYomi: KITZUR_YOMI,
};

const MAFTIR_NAME = { en: 'Maftir', he: 'מפטיר' };
const ALIYAH_NAMES = [
  { en: 'First aliyah', he: 'ראשון' },
  { en: 'Second aliyah', he: 'שני' },
  { en: 'Third aliyah', he: 'שלישי' },
  { en: 'Fourth aliyah', he: 'רביעי' },
  { en: 'Fifth aliyah', he: 'חמישי' },
  { en: 'Sixth aliyah', he: 'שישי' },
  { en: 'Seventh aliyah', he: 'שביעי' },
  { en: 'Eighth aliyah', he: 'שמיני' },
];

/**
 * Returns the portion of the civil `date`, or `undefined` on a day that the schedule skips, before its first
 * day and after `MAX_DATE`. Throws a `RangeError` if `date` is not a valid `YYYY-MM-DD` date.
 */
export function getPortion(
  scheduleId: ScheduleId,
  date: string,
  options: PortionOptions,
): Portion | undefined {
  const { firstDate, findAssignment } = SCHEDULES[scheduleId];
  const dayNumber = parseDayNumber(date);
  if (date < firstDate || date > MAX_DATE) return undefined;
  const elapsedDayCount = dayNumber - parseDayNumber(firstDate);
  const assignment = findAssignment({ dayNumber, elapsedDayCount }, options);
  return assignment && buildPortion(scheduleId, date, assignment);
}

/** Returns the portion of the first day after `date` that has one. */
export function findNextPortion(
  scheduleId: ScheduleId,
  date: string,
  options: PortionOptions,
): Portion | undefined {
  const { firstDate } = SCHEDULES[scheduleId];
  let nextDate = date < firstDate ? firstDate : addDays(date, 1);
  for (; nextDate <= MAX_DATE; nextDate = addDays(nextDate, 1)) {
    const portion = getPortion(scheduleId, nextDate, options);
    if (portion) return portion;
  }
  return undefined;
}

function buildPortion(scheduleId: ScheduleId, date: string, assignment: Assignment): Portion {
  const { ranges, title, remark, aliyot = [] } = assignment;
  const [firstPart, ...otherParts] = ranges.map(buildPart);
  if (!firstPart) throw new RangeError(`schedule ${scheduleId} has an assignment with no range on ${date}`);
  const parts: Portion['parts'] = [firstPart, ...otherParts];
  const titleEn = title?.en ?? parts.map((part) => part.labelEn).join('; ');
  const titleHe = title?.he ?? parts.map((part) => part.labelHe).join('; ');
  return {
    scheduleId,
    date,
    titleEn: remark ? `${titleEn} (${remark.en})` : titleEn,
    titleHe: remark ? `${titleHe} (${remark.he})` : titleHe,
    parts,
    aliyot: buildAliyot(aliyot),
  };
}

function buildAliyot(ranges: readonly TextRange[]): Aliyah[] {
  return ranges.map((range, index) => {
    const name = index === ranges.length - 1 ? MAFTIR_NAME : getTableItem(ALIYAH_NAMES, index);
    return { ...buildPart(range), nameEn: name.en, nameHe: name.he };
  });
}
