import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { RITES } from '@/domain/prayer/types';
import { formatHebrewDate, MAX_DATE, MIN_DATE } from '@/domain/schedules/dates';
import { getPortion } from '@/domain/schedules/portions';
import { SCHEDULE_IDS, type PortionOptions, type ScheduleId } from '@/domain/schedules/types';

import { listDates } from './schedules/dates';
import {
  createHebcalDate,
  describeHebcalDay,
  HEBCAL_ORACLES,
  normalizeDescription,
} from './schedules/hebcalOracle';

/** Coprime with the week, so that the samples fall on every weekday. */
const SAMPLE_STEP_DAY_COUNT = 29;

const DAYS = [
  ...listDates('2020-01-01', '2039-12-31'),
  ...listDates(MIN_DATE, MAX_DATE, SAMPLE_STEP_DAY_COUNT),
  MAX_DATE,
].map((date) => ({ date, hebcalDate: createHebcalDate(date) }));

function listDisagreements(scheduleId: ScheduleId, options: PortionOptions): string[] {
  return DAYS.flatMap(({ date, hebcalDate }) => {
    const portion = getPortion(scheduleId, date, options);
    const actual = portion ? HEBCAL_ORACLES[scheduleId].describeActual(portion) : 'none';
    const expected = describeHebcalDay(scheduleId, hebcalDate, options);
    const isEqual = normalizeDescription(actual) === normalizeDescription(expected);
    return isEqual ? [] : `${date}: ${actual}, expected ${expected}`;
  });
}

describe('on every day of twenty years and every 29th day from 1923 to 2100', () => {
  for (const scheduleId of SCHEDULE_IDS) {
    it(`${scheduleId} agrees with hebcal`, () => {
      assert.deepEqual(listDisagreements(scheduleId, { isIsrael: false, rite: 'ashkenaz' }), []);
    });
  }

  it('weeklyPortion agrees with hebcal in Israel', () => {
    assert.deepEqual(listDisagreements('weeklyPortion', { isIsrael: true, rite: 'ashkenaz' }), []);
  });

  for (const rite of RITES) {
    it(`haftarah agrees with hebcal in Israel for rite ${rite}`, () => {
      assert.deepEqual(listDisagreements('haftarah', { isIsrael: true, rite }), []);
    });
  }

  it('the Hebrew date agrees with hebcal', () => {
    const disagreements = DAYS.filter(({ date, hebcalDate }) => {
      const expected = hebcalDate.toString().replace("Sh'vat", 'Shevat');
      const actual = formatHebrewDate(date, 'en').replace(/^\w+,/, '');
      return normalizeDescription(actual) !== normalizeDescription(expected);
    });

    assert.deepEqual(disagreements, []);
  });
});
