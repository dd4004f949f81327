import type { Rite } from '@/domain/prayer/types';

export const SCHEDULE_IDS = [
  'weeklyPortion',
  'haftarah',
  'dafYomi',
  'dafAWeek',
  'amudYomi',
  'yerushalmiYomi',
  'mishnahYomit',
  'tanakh929',
  'tanakhYomi',
  'dailyPsalms',
  'rambamOneChapter',
  'rambamThreeChapters',
  'dafHaYomiBHalacha',
  'arukhHaShulchanYomi',
  'kitzurYomi',
] as const;

export type ScheduleId = (typeof SCHEDULE_IDS)[number];

export const SCHEDULE_GROUPS = ['torah', 'talmud', 'halakhah'] as const;

type ScheduleGroup = (typeof SCHEDULE_GROUPS)[number];

export const SCHEDULE_NAMES: Record<ScheduleId, { nameEn: string; nameHe: string; group: ScheduleGroup }> = {
  weeklyPortion: { nameEn: 'Weekly Portion', nameHe: 'פרשת השבוע', group: 'torah' },
  haftarah: { nameEn: 'Haftarah', nameHe: 'הפטרה', group: 'torah' },
  dafYomi: { nameEn: 'Daf Yomi', nameHe: 'הדף היומי', group: 'talmud' },
  dafAWeek: { nameEn: 'Daf a Week', nameHe: 'הדף השבועי', group: 'talmud' },
  amudYomi: { nameEn: 'Amud Yomi', nameHe: 'העמוד היומי', group: 'talmud' },
  yerushalmiYomi: { nameEn: 'Yerushalmi Yomi', nameHe: 'הירושלמי היומי', group: 'talmud' },
  mishnahYomit: { nameEn: 'Mishnah Yomit', nameHe: 'משנה יומית', group: 'talmud' },
  tanakh929: { nameEn: '929', nameHe: '929', group: 'torah' },
  tanakhYomi: { nameEn: 'Tanakh Yomi', nameHe: 'תנ״ך יומי', group: 'torah' },
  dailyPsalms: { nameEn: 'Daily Psalms', nameHe: 'תהילים יומי', group: 'torah' },
  rambamOneChapter: { nameEn: 'Daily Rambam', nameHe: 'הרמב״ם היומי', group: 'halakhah' },
  rambamThreeChapters: {
    nameEn: 'Daily Rambam (3 Chapters)',
    nameHe: 'הרמב״ם היומי (שלושה פרקים)',
    group: 'halakhah',
  },
  dafHaYomiBHalacha: { nameEn: "Daf HaYomi B'Halacha", nameHe: 'הדף היומי בהלכה', group: 'halakhah' },
  arukhHaShulchanYomi: { nameEn: 'Arukh HaShulchan Yomi', nameHe: 'ערוך השולחן היומי', group: 'halakhah' },
  kitzurYomi: { nameEn: 'Kitzur Yomi', nameHe: 'קיצור שולחן ערוך יומי', group: 'halakhah' },
};

export function listScheduleIds(group: ScheduleGroup): ScheduleId[] {
  return SCHEDULE_IDS.filter((id) => SCHEDULE_NAMES[id].group === group);
}

export interface PortionOptions {
  isIsrael: boolean;
  rite: Rite;
}

export interface PortionBoundary {
  sectionId: string;
  /** The provider's number, as in `Paragraph.number`; `null` means the whole section. */
  segmentNumber: number | null;
}

/** A contiguous range of one book. Both boundaries are inclusive. */
export interface PortionPart {
  bookId: string;
  /** The provider's English reference. */
  ref: string;
  labelEn: string;
  labelHe: string;
  /** The book's name without that of its collection. */
  shortNameHe: string;
  /** The top-level category. */
  categoryId: string;
  start: PortionBoundary;
  end: PortionBoundary;
}

export interface Aliyah extends PortionPart {
  nameEn: string;
  nameHe: string;
}

export interface Portion {
  scheduleId: ScheduleId;
  /** The civil date, as `YYYY-MM-DD`. */
  date: string;
  titleEn: string;
  titleHe: string;
  parts: [PortionPart, ...PortionPart[]];
  /** Empty except in the weekly portion. */
  aliyot: Aliyah[];
}
