import * as fc from 'fast-check';

import { assertProperty, createDateArbitrary, daysOffArbitrary } from '../../../test/arbitraries';
import { MONDAY, WEDNESDAY } from '../../../test/factories';
import { addDays, toCalendarDate, toDayNumber } from '../calendar';
import { countWorkdays, createSchedule, findWorkdayFrom, findWorkdayUntil } from '../workdays';
import { SATURDAY, SUNDAY, WEEKEND } from './examples';
import { listWorkDates } from './referencePlan';

const dateArbitrary = createDateArbitrary(-20, 60);
const searchArbitrary = fc.tuple(daysOffArbitrary, dateArbitrary, fc.integer({ min: 1, max: 15 }));
/** Enough for 15 workdays at one workday a week with 8 of them taken off. */
const SEARCH_DAY_COUNT = 170;

describe('countWorkdays', () => {
  it('equals a day-by-day count', () => {
    assertProperty(
      fc.tuple(daysOffArbitrary, dateArbitrary, dateArbitrary),
      ([daysOff, first, last]) => {
        expect(countWorkdays(createSchedule(daysOff), toDayNumber(first), toDayNumber(last))).toBe(
          listWorkDates(daysOff, first, last).length,
        );
      },
    );
  });

  it('removes a day once when it is off for several reasons', () => {
    const schedule = createSchedule({
      weeklyOff: WEEKEND,
      offDates: [WEDNESDAY, WEDNESDAY, SATURDAY],
    });

    expect(countWorkdays(schedule, toDayNumber(MONDAY), toDayNumber(SUNDAY))).toBe(4);
  });
});

describe('findWorkdayFrom', () => {
  it('equals a day-by-day search', () => {
    assertProperty(searchArbitrary, ([daysOff, first, ordinal]) => {
      const day = findWorkdayFrom(createSchedule(daysOff), toDayNumber(first), ordinal);

      expect(toCalendarDate(day)).toBe(
        listWorkDates(daysOff, first, addDays(first, SEARCH_DAY_COUNT))[ordinal - 1],
      );
    });
  });

  it('is Infinity when every weekday is off', () => {
    const schedule = createSchedule({ weeklyOff: [0, 1, 2, 3, 4, 5, 6], offDates: [] });

    expect(findWorkdayFrom(schedule, toDayNumber(MONDAY), 1)).toBe(Infinity);
  });
});

describe('findWorkdayUntil', () => {
  it('equals a day-by-day search', () => {
    assertProperty(searchArbitrary, ([daysOff, last, ordinal]) => {
      const day = findWorkdayUntil(createSchedule(daysOff), toDayNumber(last), ordinal);

      expect(toCalendarDate(day)).toBe(
        listWorkDates(daysOff, addDays(last, -SEARCH_DAY_COUNT), last).at(-ordinal),
      );
    });
  });
});
