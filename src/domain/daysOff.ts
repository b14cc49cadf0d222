import type { TrackedProject } from './appData';
import { type CalendarDate, getWeekday, isInRange, toDayNumber } from './calendar';
import { formatWeekday } from './format';
import { validateProjectChange } from './projectRules';
import { createFailure, createSuccess, type Result } from './result';
import type { Project } from './schemas';

export interface SharedDaysOff {
  /** The projects with the days off added. */
  changed: Project[];
  /** The projects, unchanged, that would have too few workdays or too many days off. */
  refused: Project[];
}

/** Keeps `baselineDate`: days off are not a new plan. */
function replaceOffDates(
  tracked: TrackedProject,
  offDates: CalendarDate[],
  today: CalendarDate,
): Result<Project> {
  return validateProjectChange(tracked, { ...tracked.project, offDates }, today);
}

/** Adds `dates` as specific days off. When all are already off, the result is the same object. */
export function addDaysOff(
  tracked: TrackedProject,
  dates: readonly CalendarDate[],
  today: CalendarDate,
): Result<Project> {
  const { project } = tracked;
  const offDates = new Set(project.offDates);
  const newDates = [...new Set(dates)].filter(
    (date) => !offDates.has(date) && !project.weeklyOff.includes(getWeekday(toDayNumber(date))),
  );
  if (newDates.length === 0) return createSuccess(project);
  return replaceOffDates(tracked, [...project.offDates, ...newDates].sort(), today);
}

/** Makes a specific day off a workday again. One date of a weekly day off cannot become one. */
export function removeDayOff(
  tracked: TrackedProject,
  date: CalendarDate,
  today: CalendarDate,
): Result<Project> {
  const { project } = tracked;
  const weekday = getWeekday(toDayNumber(date));
  if (project.weeklyOff.includes(weekday)) {
    const message = `Every ${formatWeekday(weekday, 'long')} is a day off. Edit the project to change that.`;
    return createFailure(message, 'weeklyOff');
  }
  const offDates = project.offDates.filter((offDate) => offDate !== date);
  return replaceOffDates(tracked, offDates, today);
}

/**
 * Adds to each active project the `dates` between its start and its deadline: a holiday in March
 * leaves a project due in February untouched. Overdue projects have no days left to take off.
 */
export function shareDaysOff(
  projects: readonly TrackedProject[],
  dates: readonly CalendarDate[],
  today: CalendarDate,
): SharedDaysOff {
  const shared: SharedDaysOff = { changed: [], refused: [] };
  for (const tracked of projects) {
    const { project } = tracked;
    if (project.status !== 'active' || project.deadline < today) continue;
    const range = { first: project.startDate, last: project.deadline };
    const relevantDates = dates.filter((date) => isInRange(date, range));
    const result = addDaysOff(tracked, relevantDates, today);
    if (!result.ok) shared.refused.push(project);
    else if (result.value !== project) shared.changed.push(result.value);
  }
  return shared;
}
