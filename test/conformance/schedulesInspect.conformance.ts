import assert from 'node:assert/strict';
import { describe, it, mock } from 'node:test';

import { Command } from 'commander';

import { getCivilDate } from '@/domain/schedules/dates';
import { addScheduleCommands } from '@/tools/inspect/scheduleCommands';

function runListPortions(...args: string[]): string[] {
  const program = new Command();
  addScheduleCommands(program);
  const write = mock.method(process.stdout, 'write', () => true);
  try {
    program.parse(['list-portions', ...args], { from: 'user' });
    return String(write.mock.calls[0]?.arguments[0]).trimEnd().split('\n');
  } finally {
    write.mock.restore();
  }
}

describe('inspect list-portions', () => {
  it('prints fifteen records on a Monday', () => {
    assert.equal(runListPortions('2027-01-11').length, 15);
  });

  it("prints Israel's weekly portion with --israel", () => {
    assert.equal(runListPortions('2027-06-26', '--israel')[0], 'Weekly Portion\tNumbers 13:1-15:41');
  });

  it('joins the references of a portion of several parts', () => {
    assert.equal(runListPortions('2027-03-12')[2], 'Daf Yomi\tMeilah 22a; Mishnah Kinnim 1:1-4');
  });

  it('rejects a date that does not exist', () => {
    assert.throws(() => runListPortions('2027-02-30'), /"2027-02-30" is not a valid calendar date/);
  });

  it('rejects a date after 2100', () => {
    assert.throws(
      () => runListPortions('2101-01-01'),
      /outside the supported range, 1923-09-11 to 2100-12-31/,
    );
  });

  // Jest cannot change the time zone of a running test.
  for (const [timeZone, utcOffset] of [
    ['Pacific/Kiritimati', '+14:00'],
    ['Asia/Jerusalem', '+03:00'],
    ['America/New_York', '-04:00'],
    ['Pacific/Pago_Pago', '-11:00'],
  ]) {
    it(`prints Zevachim 111 at 00:20 on 2018-08-02 in ${timeZone}`, () => {
      process.env.TZ = timeZone;

      const date = getCivilDate(new Date(`2018-08-02T00:20${utcOffset}`));

      assert.equal(runListPortions(date)[2], 'Daf Yomi\tZevachim 111a-111b');
    });
  }
});
