import type { TrackedProject } from './appData';
import {
  type CalendarDate,
  getEarlierDate,
  getEnterableRange,
  getLaterDate,
  getWeekday,
  toCalendarDate,
  toDayNumber,
} from './calendar';
import { sumDailyAmounts } from './ledger';
import { MAX_OFF_DATE_COUNT } from './limits';
import { PACE_WINDOW_DAYS } from './pace';
import { getLedger } from './projectPlans';
import { getReplanDate } from './projectRules';
import type { Project } from './schemas';

export type RecoveryChange =
  | { kind: 'useBuffer'; dayCount: number }
  | { kind: 'workWeekday'; weekday: number }
  | { kind: 'workOffDates'; dates: readonly CalendarDate[] }
  | { kind: 'moveDeadline'; deadline: CalendarDate }
  | { kind: 'cutTotal'; totalAmount: number }
  | { kind: 'acceptTarget' };

/**
 * The project's `offDates` with the past occurrences of `weekday` added: for Saturdays, a project
 * that began on January 4 gains January 9 on January 13. Today is added once it has progress, since
 * that progress is already part of the pace.
 */
function addPastWeekdays(
  { project, entries }: TrackedProject,
  weekday: number,
  today: CalendarDate,
): CalendarDate[] {
  const ledger = getLedger(entries, today);
  const firstDate = getEarlierDate(project.startDate, ledger.firstEntryDate ?? project.startDate);
  const firstDay = toDayNumber(getLaterDate(firstDate, getEnterableRange(today).first));
  const todayDay = toDayNumber(today);
  const lastDay = sumDailyAmounts(ledger, today, today) > 0 ? todayDay : todayDay - 1;

  const offDates = new Set(project.offDates);
  const lastOccurrence = lastDay - ((getWeekday(lastDay) - weekday + 7) % 7);
  for (let day = lastOccurrence; day >= firstDay; day -= 7) {
    // At the limit, only the days that the pace depends on are worth a refusal.
    if (offDates.size >= MAX_OFF_DATE_COUNT && day < todayDay - PACE_WINDOW_DAYS) break;
    offDates.add(toCalendarDate(day));
  }
  return [...offDates].sort();
}

function getChangedFields(
  tracked: TrackedProject,
  change: RecoveryChange,
  today: CalendarDate,
): Partial<Project> {
  const { project } = tracked;
  switch (change.kind) {
    case 'useBuffer':
      return { bufferDays: project.bufferDays - change.dayCount };
    case 'workWeekday':
      return {
        weeklyOff: project.weeklyOff.filter((weekday) => weekday !== change.weekday),
        offDates: addPastWeekdays(tracked, change.weekday, today),
      };
    case 'workOffDates': {
      const workedDates = new Set(change.dates);
      return { offDates: project.offDates.filter((date) => !workedDates.has(date)) };
    }
    case 'moveDeadline':
      return { deadline: change.deadline };
    case 'cutTotal':
      return { totalAmount: change.totalAmount };
    case 'acceptTarget':
      return {};
  }
}

/** The project after `change`, re-planned from `today`. The result is not validated. */
export function applyRecoveryChange(
  tracked: TrackedProject,
  change: RecoveryChange,
  today: CalendarDate,
): Project {
  return {
    ...tracked.project,
    ...getChangedFields(tracked, change, today),
    baselineDate: getReplanDate(tracked.project.startDate, today),
  };
}
