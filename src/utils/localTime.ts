import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { Moment } from '../domain/appData';
import { addDays, type CalendarDate } from '../domain/calendar';

// The only conversions between instants and the device's local calendar.

export function toLocalDate(instant: Date): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** The local time of `instant` as `HH:mm`. */
export function toLocalTime(instant: Date): string {
  return lightFormat(instant, 'HH:mm');
}

/** The instant at which local clocks show `time` (`HH:mm`) on `date`. */
export function toInstant(date: CalendarDate, time = '00:00'): Date {
  return parseISO(`${date}T${time}`);
}

export function toMoment(instant: Date): Moment {
  return { today: toLocalDate(instant), timestamp: instant.toISOString() };
}

/** An instant that shows `time` (`HH:mm`), for pickers and formatters that take only a `Date`. */
export function toTimeInstant(time: string): Date {
  // Hermes applies today's offset to past dates, so the instant must be near today. A time that
  // today's clock change skips exists tomorrow.
  const today = toLocalDate(new Date());
  const instant = toInstant(today, time);
  return toLocalTime(instant) === time ? instant : toInstant(addDays(today, 1), time);
}
