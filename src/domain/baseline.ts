import { type CalendarDate, type DayNumber, toDayNumber } from './calendar';
import { type Ledger, sumDailyAmounts } from './ledger';
import { computeDone, findPlannedFinishDay, type PlanInput } from './plan';
import { countWorkdays, type Schedule } from './workdays';

/** The plan as it was made on `baselineDate`. It stays the same once its last day has passed. */
export interface Baseline {
  firstDay: DayNumber;
  lastDay: DayNumber;
  workdayCount: number;
  /** The done amount at the start of `firstDay`. */
  startAmount: number;
}

/** 50 due on Friday and re-planned on Wednesday with 20 done: 3 workdays, starting from 20. */
export function computeBaseline(
  project: PlanInput,
  ledger: Ledger,
  today: CalendarDate,
  schedule: Schedule,
): Baseline {
  const firstDay = toDayNumber(project.baselineDate);
  const lastDay = Math.max(firstDay, findPlannedFinishDay(project, schedule));
  const doneSinceBaseline = sumDailyAmounts(ledger, project.baselineDate, today);
  return {
    firstDay,
    lastDay,
    workdayCount: countWorkdays(schedule, firstDay, lastDay),
    startAmount: Math.max(0, computeDone(project, ledger) - doneSinceBaseline),
  };
}
