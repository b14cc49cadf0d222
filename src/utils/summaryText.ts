import type { TrackedProject } from '../domain/appData';
import type { CalendarDate } from '../domain/calendar';
import { formatCount, formatDate } from '../domain/format';
import { summarizeProject } from '../domain/projectSummary';

/** `Finished Jan 14, 1 day before the deadline.`, or the deadline of an unfinished project. */
export function describeFinish(tracked: TrackedProject, today: CalendarDate): string {
  const { done, finishDate, daysEarly } = summarizeProject(tracked);
  if (finishDate === null || daysEarly === null) {
    return `Set aside, with a deadline of ${formatDate(tracked.project.deadline, 'short', today)}.`;
  }
  const distance = `${formatCount(Math.abs(daysEarly), 'day')} ${daysEarly > 0 ? 'before' : 'after'}`;
  const verb = done === tracked.project.totalAmount ? 'Finished' : 'Closed';
  return `${verb} ${formatDate(finishDate, 'short', today)}, ${daysEarly === 0 ? 'right on' : distance} the deadline.`;
}
