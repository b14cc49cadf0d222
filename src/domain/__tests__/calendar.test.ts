import { assertProperty, createDateArbitrary } from '../../../test/arbitraries';
import { FRIDAY, MONDAY } from '../../../test/factories';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getEnterableRange,
  getMonthStart,
  getWeekday,
  isCalendarDate,
  listDates,
  listWeekdays,
  toCalendarDate,
  toDayNumber,
} from '../calendar';

const dateArbitrary = createDateArbitrary(-30_000, 30_000);

describe('day numbers', () => {
  it('convert back to the same date', () => {
    assertProperty(dateArbitrary, (date) => {
      expect(toCalendarDate(toDayNumber(date))).toBe(date);
    });
  });

  it('have the weekday of their date, also before 1970', () => {
    assertProperty(dateArbitrary, (date) => {
      expect(getWeekday(toDayNumber(date))).toBe(new Date(date).getUTCDay());
    });
  });
});

describe('day arithmetic', () => {
  it("lists five distinct dates across Europe's autumn clock change", () => {
    expect(listDates('2025-10-24', '2025-10-28')).toEqual([
      '2025-10-24',
      '2025-10-25',
      '2025-10-26',
      '2025-10-27',
      '2025-10-28',
    ]);
  });

  it("steps back onto the day of Europe's spring clock change", () => {
    expect(addDays('2023-03-27', -1)).toBe('2023-03-26');
  });

  it('lists no dates for a reversed range', () => {
    expect(listDates(FRIDAY, MONDAY)).toEqual([]);
  });

  it('counts a negative distance to an earlier date', () => {
    expect(countDaysBetween(FRIDAY, MONDAY)).toBe(-4);
  });

  it('orders the weekdays from the week start', () => {
    expect(listWeekdays(1)).toEqual([1, 2, 3, 4, 5, 6, 0]);
  });
});

describe('month arithmetic', () => {
  it('steps back across a year boundary', () => {
    expect(getMonthStart(MONDAY, -1)).toBe('2026-12-01');
  });

  it('stops at the end of a shorter month', () => {
    expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  });

  it('allows 10 years on either side of a leap day', () => {
    expect(getEnterableRange('2028-02-29')).toEqual({ first: '2018-02-28', last: '2038-02-28' });
  });
});

describe('isCalendarDate', () => {
  it.each(['2028-02-29', '2027-12-31', '9999-12-31'])('accepts %s', (text) => {
    expect(isCalendarDate(text)).toBe(true);
  });

  it.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-1-1', '2027-01-11T00:00', ''])(
    'rejects "%s"',
    (text) => {
      expect(isCalendarDate(text)).toBe(false);
    },
  );
});
