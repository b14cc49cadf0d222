import { type AppData, countEntries } from '../domain/appData';
import type { CalendarDate } from '../domain/calendar';
import { formatCount, formatTime } from '../domain/format';
import type { Backup } from '../storage/backup';
import { toLocalDate } from './localTime';
import { describeWhen } from './planText';

/** `3 projects and 200 entries` */
export function describeContents(data: AppData): string {
  const entries = formatCount(countEntries(data), 'entry', 'entries');
  return `${formatCount(data.projects.length, 'project')} and ${entries}`;
}

/** `yesterday at 9:41 PM` */
export function describeBackupTime(
  backup: Backup,
  today: CalendarDate,
  uses24HourClock: boolean,
): string {
  const instant = new Date(backup.exportedAt);
  return `${describeWhen(toLocalDate(instant), today)} at ${formatTime(instant, uses24HourClock)}`;
}
