import type { TrackedProject } from './appData';
import {
  addDays,
  type CalendarDate,
  type DayNumber,
  getMonthStart,
  listDates,
  toDayNumber,
} from './calendar';
import { sumLoggedAmounts } from './ledger';
import { findPlannedFinishDay, type Plan } from './plan';
import { getPlan } from './projectPlans';
import { countWorkdays, getSchedule, isWorkday, type Schedule } from './workdays';

export interface CalendarDay {
  date: CalendarDate;
  isDayOff: boolean;
  /** A workday after the planned finish, up to and including the deadline. */
  isBuffer: boolean;
  isDeadline: boolean;
  /** The signed sum of the day's entries, as logged; 0 after today. */
  logged: number;
  /** The target of today or a coming workday if every earlier one is met; null without one. */
  target: number | null;
  /** The done amount to reach by the end of the day; null when `target` is. */
  runningTotal: number | null;
}

type DayTarget = Pick<CalendarDay, 'target' | 'runningTotal'>;

const NO_TARGET: DayTarget = { target: null, runningTotal: null };

function createDayTarget(target: number, runningTotal: number): DayTarget {
  return target > 0 ? { target, runningTotal } : NO_TARGET;
}

/**
 * The sum of the first `metCount` targets. Rounding each target up puts the remainder on the first
 * days: 50 over 4 workdays is 13, 13, 12, 12, so the first three sum to 38.
 */
function sumTargets(amount: number, workdayCount: number, metCount: number): number {
  const sum = metCount * Math.floor(amount / workdayCount);
  return Math.min(amount, sum + Math.min(metCount, amount % workdayCount));
}

/** With no workday left until the effective deadline, the next workday takes all that remains. */
function computeLaterTarget(
  plan: Plan,
  schedule: Schedule,
  firstLaterDay: DayNumber,
  day: DayNumber,
): DayTarget {
  if (day < firstLaterDay || !isWorkday(schedule, day)) return NO_TARGET;
  const amount = plan.remaining - plan.remainingToday;
  const finishDay = toDayNumber(plan.effectiveDeadline);
  const workdayCount = Math.max(1, countWorkdays(schedule, firstLaterDay, finishDay));
  const ordinal = countWorkdays(schedule, firstLaterDay, day);
  const sumThroughDay = sumTargets(amount, workdayCount, ordinal);
  return createDayTarget(
    sumThroughDay - sumTargets(amount, workdayCount, ordinal - 1),
    plan.done + plan.remainingToday + sumThroughDay,
  );
}

/** One item for each day of the month that begins on `monthStart`. */
export function listCalendarDays(
  tracked: TrackedProject,
  today: CalendarDate,
  monthStart: CalendarDate,
): CalendarDay[] {
  const { project, entries } = tracked;
  const plan = getPlan(tracked, today);
  const schedule = getSchedule(project);
  const plannedFinishDay = findPlannedFinishDay(project, schedule);
  const firstLaterDay = Math.max(toDayNumber(today) + 1, toDayNumber(project.startDate));

  return listDates(monthStart, addDays(getMonthStart(monthStart, 1), -1)).map((date) => {
    const day = toDayNumber(date);
    const isDayOff = !isWorkday(schedule, day);
    return {
      date,
      isDayOff,
      isBuffer: !isDayOff && day > plannedFinishDay && date <= project.deadline,
      isDeadline: date === project.deadline,
      logged: sumLoggedAmounts(entries, date, today),
      ...(date === today
        ? createDayTarget(plan.todayTarget, plan.done + plan.remainingToday)
        : computeLaterTarget(plan, schedule, firstLaterDay, day)),
    };
  });
}
