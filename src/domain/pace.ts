import { type DayNumber, toCalendarDate } from './calendar';
import { type Ledger, sumDailyAmounts } from './ledger';
import { countWorkdays, type Schedule } from './workdays';

export const PACE_WINDOW_DAYS = 7;

/** Units per workday as a fraction, so that 3 workdays at a pace of 1/3 complete exactly 1 unit. */
export interface Pace {
  amount: number;
  workdayCount: number;
}

function computeWindowPace(
  ledger: Ledger,
  schedule: Schedule,
  paceStart: DayNumber,
  last: DayNumber,
): Pace {
  const first = last - PACE_WINDOW_DAYS + 1;
  return {
    amount: sumDailyAmounts(ledger, toCalendarDate(first), toCalendarDate(last)),
    workdayCount: Math.max(1, countWorkdays(schedule, Math.max(first, paceStart), last)),
  };
}

/**
 * The faster of the 7-day windows that end today and yesterday, so that an unfinished today does
 * not lower the pace: 10 on Monday and nothing yet on Tuesday is a pace of 10, not 5.
 */
export function computePace(
  ledger: Ledger,
  schedule: Schedule,
  paceStart: DayNumber,
  today: DayNumber,
): Pace {
  const current = computeWindowPace(ledger, schedule, paceStart, today);
  const previous = computeWindowPace(ledger, schedule, paceStart, today - 1);
  const isCurrentFaster =
    current.amount * previous.workdayCount >= previous.amount * current.workdayCount;
  return isCurrentFaster ? current : previous;
}

/**
 * The number of workdays after today that `remaining` takes at `pace`; `Infinity` at a pace of 0.
 * With 40 remaining, 4 logged today and a pace of 10, today contributes 6 and the result is 4.
 */
export function countWorkdaysNeeded(
  pace: Pace,
  day: { remaining: number; loggedToday: number; hasTarget: boolean },
): number {
  // Amounts are scaled by `pace.workdayCount` to stay integers.
  const todayContribution = day.hasTarget
    ? Math.max(0, pace.amount - day.loggedToday * pace.workdayCount)
    : 0;
  const laterAmount = day.remaining * pace.workdayCount - todayContribution;
  return laterAmount <= 0 ? 0 : Math.ceil(laterAmount / pace.amount);
}
