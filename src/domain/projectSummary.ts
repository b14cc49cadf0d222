import type { TrackedProject } from './appData';
import { type CalendarDate, countDaysBetween } from './calendar';
import { computeDone } from './plan';
import { getLedger } from './projectPlans';

export interface ProjectSummary {
  done: number;
  /** The number of days with progress, after corrections. */
  workedDayCount: number;
  /** Null while the project is neither fully done nor marked complete. */
  finishDate: CalendarDate | null;
  /** Calendar days from `finishDate` to the deadline; negative when it finished late. */
  daysEarly: number | null;
}

/**
 * A project finished on the day its total was reached, or else on the day it was marked complete:
 * due on Friday, fully done on Thursday and marked complete on Monday, it is 1 day early.
 */
export function summarizeProject({ project, entries }: TrackedProject): ProjectSummary {
  const lastEntryDate = entries[entries.length - 1]?.date ?? project.startDate;
  const ledger = getLedger(entries, project.completedDate ?? lastEntryDate);
  const done = computeDone(project, ledger);
  const lastWorkedDay = ledger.days[ledger.days.length - 1];
  const finishDate =
    done === project.totalAmount && lastWorkedDay ? lastWorkedDay.date : project.completedDate;
  return {
    done,
    workedDayCount: ledger.days.length,
    finishDate,
    daysEarly: finishDate === null ? null : countDaysBetween(finishDate, project.deadline),
  };
}
