import { type CalendarDate, countDaysBetween } from '../domain/calendar';
import {
  formatAmount,
  formatCount,
  formatDate,
  formatDaysLeft,
  formatNumber,
} from '../domain/format';
import { isRecovering, type Plan } from '../domain/plan';
import type { Project } from '../domain/schemas';

// The sentences that explain a plan. Cards, toasts and reminders share them.

/** `today`, `tomorrow` or `on Mon, Jan 18`, for use inside a sentence. */
export function describeWhen(date: CalendarDate, today: CalendarDate): string {
  const relativeName = ['yesterday', 'today', 'tomorrow'][countDaysBetween(today, date) + 1];
  return relativeName ?? `on ${formatDate(date, 'medium', today)}`;
}

/** The headline of today: `5 of 8 pages today`, `Day off`, `Starts Feb 1`. */
export function describeDay(project: Project, plan: Plan, today: CalendarDate): string {
  switch (plan.dayState) {
    case 'finished':
      return `All ${formatAmount(project.totalAmount, project.unit)} done`;
    case 'overdue':
      return formatDaysLeft(plan.daysLeft);
    case 'notStarted':
      return `Starts ${formatDate(project.startDate, 'short', today)}`;
    case 'dayOff':
      return 'Day off';
    case 'targetMet':
      return 'Done for today';
    case 'inBuffer':
    case 'working':
      return `${formatNumber(plan.loggedToday)} of ${formatAmount(plan.todayTarget, project.unit)} today`;
  }
}

/** `Next: 10 pages tomorrow.` Meaningful once nothing is left to do today. */
function describeNextTarget(project: Project, plan: Plan, today: CalendarDate): string {
  const amount = formatAmount(plan.requiredPace, project.unit);
  return plan.nextWorkday
    ? `Next: ${amount} ${describeWhen(plan.nextWorkday, today)}.`
    : `${amount} left.`;
}

/** Where a change leaves the day, with the new daily target. */
export function describeOutcome(project: Project, plan: Plan, today: CalendarDate): string {
  if (plan.remaining === 0) return 'Nothing is left to do.';
  if (plan.risk === 'overdue') return `${formatAmount(plan.remaining, project.unit)} left.`;
  if (plan.remainingToday > 0) {
    const target = formatAmount(plan.todayTarget, project.unit);
    return `${formatNumber(plan.remainingToday)} to go today. Daily target: ${target}.`;
  }
  const nextTarget = describeNextTarget(project, plan, today);
  return plan.dayState === 'targetMet' ? `Today is covered. ${nextTarget}` : nextTarget;
}

export function describeCapExcess(plan: Plan): string {
  return `Exceeds your limit by ${formatNumber(plan.capExcess)}.`;
}

export function describeCapRemedy(project: Project): string {
  const hasDaysOff = project.weeklyOff.length > 0 || project.offDates.length > 0;
  const hasBuffer = project.bufferDays > 0;
  if (hasDaysOff && hasBuffer) return 'Try fewer days off or buffer days.';
  if (hasBuffer) return 'Try fewer buffer days.';
  return hasDaysOff ? 'Try fewer days off.' : 'Try a later deadline.';
}

/** Why the project has its risk level, and what would fix it. */
export function describeRisk(project: Project, plan: Plan, today: CalendarDate): string {
  const remaining = formatAmount(plan.remaining, project.unit);
  const requiredPace = `${formatNumber(plan.requiredPace)} a day`;
  if (plan.risk === 'done') return 'Nothing is left. Mark it complete when you are ready.';
  if (plan.risk === 'overdue') return `${remaining} left. A new deadline gives you a fresh plan.`;
  if (plan.workdaysLeft === 0) {
    return plan.nextWorkday
      ? `You are into your buffer with ${remaining} left. Use buffer days to spread them out.`
      : `No workdays are left for the last ${remaining}. Try a later deadline.`;
  }
  if (plan.capExcess > 0) return `${describeCapExcess(plan)} ${describeCapRemedy(project)}`;
  if (plan.dayState === 'inBuffer') return 'Into your buffer: today’s target is all that is left.';
  if (plan.workdaysLeft === 1 && plan.remainingToday > 0)
    return 'Last workday: today’s target is all that is left.';
  if (plan.catchUpExtra > 0) {
    return `The target includes ${formatNumber(plan.catchUpExtra)} extra a day to catch up.`;
  }
  if (isRecovering(plan)) return 'You are on plan. Earlier days still lower your average.';
  if (plan.isPaceTooSlow) {
    return plan.actualPace
      ? `You average ${formatNumber(plan.actualPace)} a day. It takes ${requiredPace}.`
      : `Nothing logged lately. It takes ${requiredPace}.`;
  }
  return `${requiredPace} gets you there by ${formatDate(plan.effectiveDeadline, 'short', today)}.`;
}

export function describeForecast(plan: Plan, today: CalendarDate): string {
  if (plan.actualPace === null) return 'Log progress to see a forecast.';
  if (plan.actualPace === 0) return 'No recent progress.';
  if (plan.isForecastEarly) {
    const estimate = plan.forecastDate
      ? formatDate(plan.forecastDate, 'short', today)
      : 'beyond 3 years';
    return `Early estimate: ${estimate}. It settles after your first workday.`;
  }
  if (plan.forecastDate === null) return 'Forecast at this pace: Beyond 3 years.';

  const pace = isRecovering(plan) ? 'your 7-day average' : 'this pace';
  const finish = `At ${pace} you finish ${formatDate(plan.forecastDate, 'short', today)}`;
  if (plan.risk === 'overdue') return `${finish}.`;
  const delay = countDaysBetween(plan.effectiveDeadline, plan.forecastDate);
  if (delay === 0) return `${finish}, right on plan.`;
  return `${finish}, ${formatCount(Math.abs(delay), 'day')} ${delay > 0 ? 'after' : 'ahead of'} your plan.`;
}

/** `13 → 10 problems a day`, or `Still 10 problems a day`. */
export function describePaceChange(before: Plan, after: Plan, unit: string): string {
  const pace = `${formatAmount(after.requiredPace, unit)} a day`;
  // An overdue project has no daily amount to compare with.
  if (before.risk === 'overdue') return pace;
  return before.requiredPace === after.requiredPace
    ? `Still ${pace}`
    : `${formatNumber(before.requiredPace)} → ${pace}`;
}

/** `16 days left` or `Due Apr 9`; null when `describeDay` says it all. */
export function describeTimeLeft(project: Project, plan: Plan, today: CalendarDate): string | null {
  if (plan.dayState === 'finished' || plan.dayState === 'overdue') return null;
  return plan.dayState === 'notStarted'
    ? `Due ${formatDate(project.deadline, 'short', today)}`
    : formatDaysLeft(plan.daysLeft);
}

/** True when today is told as an amount against a target, and not by `describeDay`'s words. */
export function isWorkingDay({ dayState }: Plan): boolean {
  return dayState === 'working' || dayState === 'inBuffer' || dayState === 'targetMet';
}

/** The sentence under a card: the risk, and the next target once nothing is left to do today. */
export function describeAdvice(project: Project, plan: Plan, today: CalendarDate): string {
  const risk = describeRisk(project, plan, today);
  if (plan.remainingToday > 0 || plan.nextWorkday === null) return risk;
  const nextTarget = describeNextTarget(project, plan, today);
  return plan.risk === 'onTrack' ? nextTarget : `${nextTarget} ${risk}`;
}

/** `39 of 120 pages` */
export function describeProgress(
  project: Pick<Project, 'totalAmount' | 'unit'>,
  done: number,
): string {
  return `${formatNumber(done)} of ${formatAmount(project.totalAmount, project.unit)}`;
}
