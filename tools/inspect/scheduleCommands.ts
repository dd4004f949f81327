import type { Command } from 'commander';

import { MAX_DATE, MIN_DATE } from '@/domain/schedules/dates';
import { parseDayNumber } from '@/domain/schedules/dayNumbers';
import { getPortion } from '@/domain/schedules/portions';
import { SCHEDULE_IDS, SCHEDULE_NAMES } from '@/domain/schedules/types';

import { printRecords } from './output';

function listPortionRecords(date: string, isIsrael: boolean): string[] {
  const dayNumber = parseDayNumber(date);
  if (dayNumber < parseDayNumber(MIN_DATE) || dayNumber > parseDayNumber(MAX_DATE)) {
    throw new RangeError(`date ${date} is outside the supported range, ${MIN_DATE} to ${MAX_DATE}`);
  }
  return SCHEDULE_IDS.flatMap((scheduleId) => {
    const refs = getPortion(scheduleId, date, { isIsrael, rite: 'ashkenaz' })?.parts.map((part) => part.ref);
    return refs ? [`${SCHEDULE_NAMES[scheduleId].nameEn}\t${refs.join('; ')}`] : [];
  });
}

export function addScheduleCommands(program: Command): void {
  program
    .command('list-portions')
    .description('print the name and reference of each schedule that has a portion on a civil date')
    .argument('<YYYY-MM-DD>')
    .option('--israel', "follow Israel's weekly portion", false)
    .action((date: string, { israel }: { israel: boolean }) => {
      printRecords(listPortionRecords(date, israel));
    });
}
