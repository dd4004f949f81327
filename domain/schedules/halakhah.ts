import { MIN_DATE } from './dates';
import { FRIDAY, getWeekday } from './dayNumbers';
import { getHebrewDate } from './hebrewCalendar';
import { countStudyDays, STUDY_DAYS_PER_WEEK, type Assignment, type Schedule } from './schedule';
import { KITZUR_SPANS, MISHNAH_BERURAH_SPANS } from './tables/halakhah.generated';
import { getTableItem } from './tables/lookup';
import { mergeRanges, parseSpan, type TextRange } from './textRange';

/** The schedule counts the se'ifim of this book, on which the Mishnah Berurah comments. */
const ORACH_CHAYIM_TITLE = 'Shulchan Arukh, Orach Chayim';
const LAST_SIMAN = 697;
/** The second cycle had about 1,804 pages, and the third is known to have one more. */
const ESTIMATED_CYCLE_PAGE_COUNT = 361 * STUDY_DAYS_PER_WEEK;

const REVIEW_REMARK = { en: 'review', he: 'חזרה' };
const ESTIMATE_REMARK = { en: 'estimated', he: 'משוער' };
const ESTIMATED_REVIEW_REMARK = { en: 'review, estimated', he: 'חזרה, משוער' };

/** Pages past the published table share the remaining simanim equally. */
function getPageRange(position: number): TextRange {
  const pageIndex = position % ESTIMATED_CYCLE_PAGE_COUNT;
  const publishedPageCount = MISHNAH_BERURAH_SPANS.length;
  const span = getTableItem(MISHNAH_BERURAH_SPANS, Math.min(pageIndex, publishedPageCount - 1));
  const range = parseSpan(ORACH_CHAYIM_TITLE, span);
  if (pageIndex < publishedPageCount) return range;

  const firstSiman = Number(range.end[0]);
  const simanimPerPage = (LAST_SIMAN - firstSiman + 1) / (ESTIMATED_CYCLE_PAGE_COUNT - publishedPageCount);
  const siman = firstSiman + Math.floor((pageIndex - publishedPageCount) * simanimPerPage);
  return parseSpan(ORACH_CHAYIM_TITLE, String(siman));
}

function getPageAssignment(position: number): Assignment {
  const isPublished = position < MISHNAH_BERURAH_SPANS.length;
  return { ranges: [getPageRange(position)], remark: isPublished ? undefined : ESTIMATE_REMARK };
}

/** Returns the review of the week whose last page precedes `nextPosition`. */
function getReviewAssignment(nextPosition: number): Assignment {
  const isPublished = nextPosition <= MISHNAH_BERURAH_SPANS.length;
  return {
    ranges: mergeRanges([getPageRange(nextPosition - STUDY_DAYS_PER_WEEK), getPageRange(nextPosition - 1)]),
    remark: isPublished ? REVIEW_REMARK : ESTIMATED_REVIEW_REMARK,
  };
}

/** One page of the Mishnah Berurah a day from Sunday to Thursday, then two days of review. */
export const DAF_HAYOMI_BHALACHA: Schedule = {
  firstDate: '2022-02-20',
  findAssignment({ dayNumber, elapsedDayCount }) {
    const position = countStudyDays(elapsedDayCount);
    return getWeekday(dayNumber) < FRIDAY ? getPageAssignment(position) : getReviewAssignment(position);
  },
};

export const KITZUR_YOMI: Schedule = {
  firstDate: MIN_DATE,
  findAssignment({ dayNumber }) {
    const { month, day } = getHebrewDate(dayNumber);
    const span = KITZUR_SPANS[month][day - 1];
    return span ? { ranges: [parseSpan('Kitzur Shulchan Arukh', span)] } : undefined;
  },
};
