import { addDays, type CalendarDate, countDaysBetween } from './calendar';

// Every formatter uses the device's locale. They are cached because construction is slow on Hermes.

const DATE_STYLES = {
  /** Jan 13 */
  short: { month: 'short', day: 'numeric' },
  /** Wed, Jan 13 */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Wednesday, January 13 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const REFERENCE_SUNDAY = '2023-01-01';
const dateFormatters = new Map<string, Intl.DateTimeFormat>();
let numberFormatter: Intl.NumberFormat | undefined;

function getDateFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = JSON.stringify(options);
  const formatter = dateFormatters.get(key) ?? new Intl.DateTimeFormat(undefined, options);
  dateFormatters.set(key, formatter);
  return formatter;
}

function formatCalendarDate(date: CalendarDate, options: Intl.DateTimeFormatOptions): string {
  // The month grid is Gregorian, so dates are too, whichever calendar the locale prefers.
  const formatter = getDateFormatter({ ...options, timeZone: 'UTC', calendar: 'gregory' });
  return formatter.format(new Date(date));
}

/** Groups digits and keeps at most one decimal: `1,667`, `3.8`. */
export function formatNumber(value: number): string {
  numberFormatter ??= new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });
  return numberFormatter.format(value);
}

/** `+5` or `−2`. Hermes on iOS has no `signDisplay`. */
export function formatSignedNumber(value: number): string {
  return `${value < 0 ? '−' : '+'}${formatNumber(Math.abs(value))}`;
}

/** `8 pages`. The unit is the user's own text and is never inflected. */
export function formatAmount(value: number, unit: string): string {
  // Isolated, a right-to-left unit cannot reverse the sentence around it.
  return `${formatNumber(value)} ${RIGHT_TO_LEFT_LETTER.test(unit) ? `\u2068${unit}\u2069` : unit}`;
}

/** `1 day`, `3 days`, for the app's own nouns. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Adds the year when it differs from the year of `today`. */
export function formatDate(date: CalendarDate, style: DateStyle, today: CalendarDate): string {
  const isOtherYear = date.slice(0, 4) !== today.slice(0, 4);
  return formatCalendarDate(date, {
    ...DATE_STYLES[style],
    ...(isOtherYear && { year: 'numeric' }),
  });
}

/** `formatDate`, except for Yesterday, Today and Tomorrow. */
export function formatRelativeDate(
  date: CalendarDate,
  style: DateStyle,
  today: CalendarDate,
): string {
  const relativeName = ['Yesterday', 'Today', 'Tomorrow'][countDaysBetween(today, date) + 1];
  return relativeName ?? formatDate(date, style, today);
}

/** `January 2027` */
export function formatMonth(date: CalendarDate): string {
  return formatCalendarDate(date, { month: 'long', year: 'numeric' });
}

/** @param weekday 0 for Sunday through 6 for Saturday. */
export function formatWeekday(weekday: number, width: 'narrow' | 'short' | 'long'): string {
  return formatCalendarDate(addDays(REFERENCE_SUNDAY, weekday), { weekday: width });
}

/** The local time of `instant`: `7:00 PM` or `19:00`. */
export function formatTime(instant: Date, uses24HourClock: boolean): string {
  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  return getDateFormatter({ hour: 'numeric', minute: '2-digit', hourCycle }).format(instant);
}

/** `16 days left`, `Due today` or `3 days overdue`. */
export function formatDaysLeft(daysLeft: number): string {
  if (daysLeft === 0) return 'Due today';
  return `${formatCount(Math.abs(daysLeft), 'day')} ${daysLeft > 0 ? 'left' : 'overdue'}`;
}

/**
 * Abbreviates a number from `threshold` up, for a narrow column: `1.7k`, `50k`, `1M`. Hermes on iOS
 * has no compact notation.
 */
export function formatCompactNumber(value: number, threshold: number): string {
  if (Math.abs(value) < threshold) return formatNumber(value);
  const thousands = value / 1_000;
  if (Math.abs(Math.round(thousands)) >= 1_000) return `${formatNumber(thousands / 1_000)}M`;
  return `${formatNumber(Math.abs(thousands) < 10 ? thousands : Math.round(thousands))}k`;
}
