import * as v from 'valibot';

import type { TrackedProject } from './appData';
import {
  type CalendarDate,
  getEnterableRange,
  getLaterDate,
  isInRange,
  toDayNumber,
} from './calendar';
import { formatCount, formatNumber } from './format';
import { MAX_DATE_DISTANCE_YEARS } from './limits';
import { getLedger } from './projectPlans';
import { createFailure, createSuccess, type Failure, type Result } from './result';
import { type Project, projectSchema } from './schemas';
import { countWorkdays, getSchedule } from './workdays';

export const DATE_LIMIT_MESSAGE = `Choose a date within ${MAX_DATE_DISTANCE_YEARS} years of today.`;

/** The baseline date of a plan that is made anew on `today`. */
export function getReplanDate(startDate: CalendarDate, today: CalendarDate): CalendarDate {
  return getLaterDate(startDate, today);
}

/** Lists one failure for each schema rule that `value` breaks, named after its top-level field. */
export function listSchemaFailures(schema: v.GenericSchema, value: unknown): Failure[] {
  const { issues = [] } = v.safeParse(schema, value, { abortPipeEarly: true });
  return issues.map((issue) => createFailure(issue.message, String(issue.path?.[0]?.key)));
}

function hasSameItems<T>(first: readonly T[], second: readonly T[]): boolean {
  const firstItems = new Set(first);
  return first.length === second.length && second.every((item) => firstItems.has(item));
}

function hasSameSchedule(first: Project, second: Project): boolean {
  return (
    first.startDate === second.startDate &&
    first.deadline === second.deadline &&
    first.bufferDays === second.bufferDays &&
    hasSameItems(first.weeklyOff, second.weeklyOff) &&
    hasSameItems(first.offDates, second.offDates)
  );
}

/** Only newly entered dates are limited, so a project stays editable as it ages. */
function findDistantDate(project: Project, previous: Project | null, today: CalendarDate) {
  const range = getEnterableRange(today);
  const previousOffDates = new Set(previous?.offDates);
  const distantField =
    (['startDate', 'deadline'] as const).find(
      (field) => project[field] !== previous?.[field] && !isInRange(project[field], range),
    ) ??
    (project.offDates.some((date) => !previousOffDates.has(date) && !isInRange(date, range))
      ? 'offDates'
      : null);
  return distantField && createFailure(DATE_LIMIT_MESSAGE, distantField);
}

/**
 * Checks the dates of a project whose fields are each valid. An unchanged schedule always passes,
 * so an overdue project can be renamed.
 *
 * @param previous The stored project, or null when `project` is new.
 */
export function findScheduleFailure(
  project: Project,
  previous: Project | null,
  today: CalendarDate,
): Failure | null {
  if (previous && hasSameSchedule(project, previous)) return null;
  const distantDateFailure = findDistantDate(project, previous, today);
  if (distantDateFailure) return distantDateFailure;

  if (previous ? project.deadline < today : project.deadline <= today) {
    const earliest = previous ? 'today or later' : 'after today';
    return createFailure(`Choose a deadline ${earliest}.`, 'deadline');
  }
  if (project.startDate > project.deadline) {
    return createFailure('The start cannot be after the deadline.', 'startDate');
  }
  const workdayCount = countWorkdays(
    getSchedule(project),
    toDayNumber(getLaterDate(today, project.startDate)),
    toDayNumber(project.deadline),
  );
  if (workdayCount === 0) {
    return createFailure('Every day until this deadline is a day off.', 'deadline');
  }
  if (workdayCount <= project.bufferDays) {
    const workdays = formatCount(workdayCount, 'workday');
    const message = `With ${workdays} left, the buffer can be ${formatNumber(workdayCount - 1)} at most.`;
    return createFailure(message, 'bufferDays');
  }
  return null;
}

/**
 * Checks that `initialDone` and the done amount both lie in 0..total.
 *
 * @param loggedAmount The signed sum of the project's entries.
 */
export function findAmountFailure(project: Project, loggedAmount: number): Failure | null {
  const { initialDone, totalAmount } = project;
  const done = initialDone + loggedAmount;
  if (done > totalAmount) {
    const message = `The total cannot be less than the ${formatNumber(done)} already done.`;
    return createFailure(message, 'totalAmount');
  }
  if (initialDone < 0 || done < 0) {
    const message = `Your entries add up to ${formatNumber(loggedAmount)}. To go lower, subtract or delete an entry.`;
    return createFailure(message, 'done');
  }
  if (initialDone > totalAmount) {
    const message = `Your entries subtract ${formatNumber(-loggedAmount)}, so the project would have started above its total. Edit those entries first.`;
    return createFailure(message, 'done');
  }
  return null;
}

/** The first rule that changing `previous` into `project` on `today` would break. */
export function findChangeFailure(
  project: Project,
  previous: Project,
  loggedAmount: number,
  today: CalendarDate,
): Failure | null {
  return (
    listSchemaFailures(projectSchema, project)[0] ??
    findAmountFailure(project, loggedAmount) ??
    findScheduleFailure(project, previous, today)
  );
}

/** Accepts `project` as the next state of `tracked` unless `findChangeFailure` refuses it. */
export function validateProjectChange(
  tracked: TrackedProject,
  project: Project,
  today: CalendarDate,
): Result<Project> {
  const { netAmount } = getLedger(tracked.entries, today);
  return findChangeFailure(project, tracked.project, netAmount, today) ?? createSuccess(project);
}
