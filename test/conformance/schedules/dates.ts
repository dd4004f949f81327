import { addDays } from '@/domain/schedules/dates';

export function listDates(firstDate: string, lastDate: string, stepDayCount = 1): string[] {
  const dates: string[] = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, stepDayCount)) dates.push(date);
  return dates;
}
