import { addDays, type CalendarDate, type DateRange } from '../domain/calendar';

/** Joins consecutive dates: the 13th, 14th and 20th become the ranges 13–14 and 20–20. */
export function groupConsecutiveDates(dates: readonly CalendarDate[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of [...dates].sort()) {
    const lastRange = ranges[ranges.length - 1];
    if (lastRange && addDays(lastRange.last, 1) === date) lastRange.last = date;
    else ranges.push({ first: date, last: date });
  }
  return ranges;
}
