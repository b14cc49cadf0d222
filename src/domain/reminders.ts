import type { TrackedProject } from './appData';
import { addDays, type CalendarDate } from './calendar';
import { computePlan } from './plan';
import { type DatedPlan, listPlansWithoutProgress } from './projectPlans';
import type { ReminderKind } from './schemas';

const HORIZON_DAYS = 14;

/** iOS keeps only 64 pending notifications for an app. */
const MAX_PENDING_REMINDERS = 60;

export interface Reminder extends DatedPlan {
  kind: ReminderKind;
}

/**
 * The reminders from `firstDate` on, nearest first, assuming no further progress: one on each day
 * with something to do. The first workday that is at risk or late gets the risk reminder in its
 * place, unless that reminder has already fired in this episode.
 */
export function planReminders(
  tracked: TrackedProject,
  today: CalendarDate,
  firstDate: CalendarDate,
  hasRiskReminderFired: boolean,
): Reminder[] {
  const days = listPlansWithoutProgress(tracked, today, addDays(today, HORIZON_DAYS)).filter(
    ({ date, plan }) => date >= firstDate && plan.todayTarget > 0,
  );
  const riskDay = hasRiskReminderFired
    ? undefined
    : days.find(({ plan }) => plan.risk === 'atRisk' || plan.risk === 'late');
  return days
    .filter((day) => day === riskDay || day.plan.remainingToday > 0)
    .map((day) => ({ ...day, kind: day === riskDay ? 'risk' : 'daily' }));
}

/**
 * Shares the budget in rounds and returns how many reminders each list keeps: ten projects keep
 * their nearest six each. In a round that does not fit, earlier dates win.
 */
export function shareReminderBudget(reminderLists: readonly (readonly Reminder[])[]): number[] {
  const counts = reminderLists.map(() => 0);
  let budget = MAX_PENDING_REMINDERS;
  for (let round = 0; round <= HORIZON_DAYS && budget > 0; round += 1) {
    const kept = reminderLists
      .map((reminders, listIndex) => ({ listIndex, date: reminders[round]?.date ?? '' }))
      .filter(({ date }) => date !== '')
      .sort((first, second) => Number(first.date > second.date) - Number(first.date < second.date))
      .slice(0, budget);
    for (const { listIndex } of kept) counts[listIndex] = round + 1;
    budget -= kept.length;
  }
  return counts;
}

/** What is still to do of the target on `date`, ignoring anything logged for later days. */
export function computeAmountLeftOn(
  { project, entries }: TrackedProject,
  date: CalendarDate,
): number {
  const earlierEntries = entries.filter((entry) => entry.date <= date);
  return computePlan(project, earlierEntries, date).remainingToday;
}
