import { MAX_DATE_DISTANCE_YEARS } from './limits';

/** A date without a time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

/** Days since 1970-01-01. Integer arithmetic on it is unaffected by daylight saving time. */
export type DayNumber = number;

const MILLISECONDS_PER_UTC_DAY = 86_400_000;
const CALENDAR_DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const EPOCH_WEEKDAY = 4;

export function toDayNumber(date: CalendarDate): DayNumber {
  // ECMAScript parses a date-only ISO string as midnight UTC.
  return Date.parse(date) / MILLISECONDS_PER_UTC_DAY;
}

export function toCalendarDate(day: DayNumber): CalendarDate {
  return new Date(day * MILLISECONDS_PER_UTC_DAY).toISOString().slice(0, 10);
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

/** True for an existing date: `2028-02-29` is one, `2027-02-29` is not. */
export function isCalendarDate(text: string): boolean {
  if (!CALENDAR_DATE_PATTERN.test(text)) return false;
  const dayOfMonth = getDayOfMonth(text);
  return dayOfMonth <= 28 || dayOfMonth <= countDaysInMonth(text);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(day: DayNumber): number {
  return (((day + EPOCH_WEEKDAY) % 7) + 7) % 7;
}

/** The seven weekdays in display order: `[1, 2, 3, 4, 5, 6, 0]` for `weekStart` 1. */
export function listWeekdays(weekStart: number): number[] {
  return Array.from({ length: 7 }, (_, index) => (weekStart + index) % 7);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(toDayNumber(date) + dayCount);
}

/** Signed distance: 4 from Monday to Friday, −4 from Friday to Monday. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return toDayNumber(to) - toDayNumber(from);
}

/** Every date from `first` through `last`; empty when `last` precedes `first`. */
export function listDates(first: CalendarDate, last: CalendarDate): CalendarDate[] {
  const firstDay = toDayNumber(first);
  const length = Math.max(0, toDayNumber(last) - firstDay + 1);
  return Array.from({ length }, (_, index) => toCalendarDate(firstDay + index));
}

/** The first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  const monthIndex = Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1 + monthOffset;
  const year = String(Math.floor(monthIndex / 12)).padStart(4, '0');
  const month = String((monthIndex % 12) + 1).padStart(2, '0');
  return `${year}-${month}-01`;
}

function countDaysInMonth(date: CalendarDate): number {
  return countDaysBetween(getMonthStart(date), getMonthStart(date, 1));
}

/** Keeps the day of the month where it exists: January 31 plus one month is February 28. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const monthStart = getMonthStart(date, monthCount);
  return addDays(monthStart, Math.min(getDayOfMonth(date), countDaysInMonth(monthStart)) - 1);
}

export function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}

export function getEarlierDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first < second ? first : second;
}

export interface DateRange {
  first: CalendarDate;
  last: CalendarDate;
}

/** The dates that a user may enter on `today`. */
export function getEnterableRange(today: CalendarDate): DateRange {
  const monthCount = MAX_DATE_DISTANCE_YEARS * 12;
  return { first: addMonths(today, -monthCount), last: addMonths(today, monthCount) };
}

export function isInRange(date: CalendarDate, range: DateRange): boolean {
  return date >= range.first && date <= range.last;
}
