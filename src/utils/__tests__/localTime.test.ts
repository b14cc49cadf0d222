import { runInTimeZone } from '../../../test/timeZone';
import { toInstant, toLocalDate, toLocalTime, toTimeInstant } from '../localTime';

describe.each([
  ['Pacific/Kiritimati', '2027-01-12', '00:30'],
  ['Australia/Eucla', '2027-01-11', '19:15'],
  ['Pacific/Pago_Pago', '2027-01-10', '23:30'],
])('in %s', (timeZone, date, time) => {
  runInTimeZone(timeZone);
  const instant = new Date('2027-01-11T10:30:00.000Z');

  it('converts an instant to the local date and time, and back', () => {
    expect([toLocalDate(instant), toLocalTime(instant)]).toEqual([date, time]);
    expect(toInstant(date, time)).toEqual(instant);
  });
});

describe('in Europe/Berlin, where 02:30 is skipped on 2023-03-26', () => {
  runInTimeZone('Europe/Berlin');

  it('keeps that time on the same date', () => {
    expect(toLocalDate(toInstant('2023-03-26', '02:30'))).toBe('2023-03-26');
  });

  it('still shows 02:30 in a time picker', () => {
    expect(toLocalTime(toTimeInstant('02:30'))).toBe('02:30');
  });
});
