import type { TrackedProject } from './appData';
import {
  type CalendarDate,
  getEnterableRange,
  getWeekday,
  listWeekdays,
  toCalendarDate,
  toDayNumber,
} from './calendar';
import type { Ledger } from './ledger';
import { computePlanFromLedger, type Plan } from './plan';
import { applyRecoveryChange, type RecoveryChange } from './recoveryChange';
import { compareOutcomes, type Goal, hasTimeLeft } from './recoveryGoals';
import type { Project } from './schemas';
import { findFirstInteger } from './search';
import { findWorkdayFrom, type Schedule } from './workdays';

export interface SearchContext {
  tracked: TrackedProject;
  today: CalendarDate;
  ledger: Ledger;
  schedule: Schedule;
  /** The project and its plan with a new baseline and no other change. */
  replanned: { project: Project; plan: Plan };
  goals: readonly Goal[];
}

/** The changes of one kind, numbered by size from `low` through `high`. */
interface SizeRange {
  low: number;
  high: number;
  computePlanAt: (size: number) => Plan;
}

function computeChangedPlan(
  { replanned, ledger, today, schedule }: SearchContext,
  fields: Partial<Project>,
  changedSchedule = schedule,
): Plan {
  return computePlanFromLedger({ ...replanned.project, ...fields }, ledger, today, changedSchedule);
}

/** The smallest size that meets the best reachable goal; null when none is reachable. */
function findSizeForGoals(range: SizeRange, goals: readonly Goal[]): number | null {
  const { low, high, computePlanAt } = range;
  if (high < low) return null;
  const bestPlan = computePlanAt(high);
  const goal = goals.find((isMet) => isMet(bestPlan));
  return goal ? findFirstInteger(low, high, (size) => goal(computePlanAt(size))) : null;
}

/** `findSizeForGoals`, falling back to the smallest size that does as well as the largest. */
function findBestSize(range: SizeRange, goals: readonly Goal[]): number | null {
  if (range.high < range.low) return null;
  const bestPlan = range.computePlanAt(range.high);
  return findSizeForGoals(range, [...goals, (plan) => compareOutcomes(plan, bestPlan) <= 0]);
}

function findBufferChange(context: SearchContext): RecoveryChange | null {
  const { bufferDays } = context.tracked.project;
  const computePlanAt = (size: number) =>
    computeChangedPlan(context, { bufferDays: bufferDays - size });
  const dayCount = findBestSize({ low: 1, high: bufferDays, computePlanAt }, context.goals);
  return dayCount === null ? null : { kind: 'useBuffer', dayCount };
}

/** The weekly day off that helps most; among equals, the one that comes first from today. */
function findWeekdayChange({ tracked, ledger, today }: SearchContext): RecoveryChange | null {
  const [best] = listWeekdays(getWeekday(toDayNumber(today)))
    .filter((weekday) => tracked.project.weeklyOff.includes(weekday))
    .map((weekday) => {
      const change: RecoveryChange = { kind: 'workWeekday', weekday };
      const project = applyRecoveryChange(tracked, change, today);
      return { change, plan: computePlanFromLedger(project, ledger, today) };
    })
    .sort((first, second) => compareOutcomes(first.plan, second.plan));
  return best?.change ?? null;
}

/** Gives up the specific days off after today, the nearest first. */
function findOffDatesChange(context: SearchContext): RecoveryChange | null {
  const { tracked, schedule, today } = context;
  const firstDay = Math.max(toDayNumber(today) + 1, toDayNumber(tracked.project.startDate));
  const deadlineDay = toDayNumber(tracked.project.deadline);
  const pastDays = schedule.offDays.filter((day) => day < firstDay);
  const upcomingDays = schedule.offDays.filter((day) => day >= firstDay && day <= deadlineDay);
  const computePlanAt = (size: number) => {
    const offDays = pastDays.concat(schedule.offDays.slice(pastDays.length + size));
    return computeChangedPlan(context, {}, { ...schedule, offDays });
  };
  const range = { low: 1, high: upcomingDays.length, computePlanAt };
  const dateCount = findBestSize(range, context.goals);
  if (dateCount === null) return null;
  return { kind: 'workOffDates', dates: upcomingDays.slice(0, dateCount).map(toCalendarDate) };
}

function findDeadlineChange(context: SearchContext): RecoveryChange | null {
  const { project, plan } = context.replanned;
  const firstValidDay = findWorkdayFrom(
    context.schedule,
    toDayNumber(project.baselineDate),
    project.bufferDays + 1,
  );
  const range: SizeRange = {
    low: Math.max(firstValidDay, toDayNumber(project.deadline) + 1),
    high: toDayNumber(getEnterableRange(context.today).last),
    computePlanAt: (day) => computeChangedPlan(context, { deadline: toCalendarDate(day) }),
  };
  // A project without time left needs a new deadline even when no date meets a goal.
  const findSize = hasTimeLeft(plan) ? findSizeForGoals : findBestSize;
  const deadlineDay = findSize(range, context.goals);
  if (deadlineDay === null) return null;
  return { kind: 'moveDeadline', deadline: toCalendarDate(deadlineDay) };
}

/** A cut always leaves work to do: stopping at what is done is completing, not recovering. */
function findTotalChange(context: SearchContext): RecoveryChange | null {
  const { project, plan } = context.replanned;
  const range: SizeRange = {
    low: 1,
    high: project.totalAmount - Math.max(plan.done + 1, project.initialDone),
    computePlanAt: (size) =>
      computeChangedPlan(context, { totalAmount: project.totalAmount - size }),
  };
  const cutAmount = findSizeForGoals(range, context.goals);
  if (cutAmount === null) return null;
  return { kind: 'cutTotal', totalAmount: project.totalAmount - cutAmount };
}

/** At most one change of each kind, from the kind that gives up least to the one that gives up most. */
export function listCandidateChanges(context: SearchContext): RecoveryChange[] {
  if (context.goals.length === 0) return [];
  return [
    findBufferChange(context),
    findWeekdayChange(context),
    findOffDatesChange(context),
    findDeadlineChange(context),
    findTotalChange(context),
  ].filter((change) => change !== null);
}
