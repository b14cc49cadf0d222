import { MONDAY, TUESDAY } from '../../../test/factories';
import { type CalendarDate, toDayNumber } from '../calendar';
import { buildLedger } from '../ledger';
import { computePace, countWorkdaysNeeded } from '../pace';
import { createSchedule } from '../workdays';
import { buildLoggedProject } from './examples';

function computeTuesdayPace(amountsByDate: Record<CalendarDate, number>) {
  const { project, entries } = buildLoggedProject({}, amountsByDate);
  const ledger = buildLedger(entries, TUESDAY);
  return computePace(ledger, createSchedule(project), toDayNumber(MONDAY), toDayNumber(TUESDAY));
}

describe('computePace', () => {
  it('is not lowered by an unfinished today', () => {
    expect(computeTuesdayPace({ [MONDAY]: 10, [TUESDAY]: 2 })).toEqual({
      amount: 10,
      workdayCount: 1,
    });
  });

  it('is raised by a faster today', () => {
    expect(computeTuesdayPace({ [MONDAY]: 10, [TUESDAY]: 20 })).toEqual({
      amount: 30,
      workdayCount: 2,
    });
  });
});

describe('countWorkdaysNeeded', () => {
  const pace = { amount: 10, workdayCount: 1 };

  it("counts what is left of today's pace", () => {
    expect(countWorkdaysNeeded(pace, { remaining: 36, loggedToday: 4, hasTarget: true })).toBe(3);
  });

  it('counts nothing for a day without a target', () => {
    expect(countWorkdaysNeeded(pace, { remaining: 36, loggedToday: 4, hasTarget: false })).toBe(4);
  });

  it('is Infinity at a pace of 0', () => {
    const day = { remaining: 1, loggedToday: 0, hasTarget: true };

    expect(countWorkdaysNeeded({ amount: 0, workdayCount: 5 }, day)).toBe(Infinity);
  });
});
