import { type Plan, RISK_LEVELS } from './plan';

/** A condition on a changed plan. Once a change meets it, so does every larger one of its kind. */
export type Goal = (plan: Plan) => boolean;

export function isOnTrack(plan: Plan): boolean {
  return plan.risk === 'onTrack';
}

export function hasTimeLeft(plan: Plan): boolean {
  return plan.daysLeft >= 0 && plan.workdaysLeft > 0;
}

/** Negative when `first` has the less urgent risk. */
export function compareRisks(first: Plan, second: Plan): number {
  return RISK_LEVELS.indexOf(second.risk) - RISK_LEVELS.indexOf(first.risk);
}

/** Negative when `first` has the less urgent risk or, at equal risk, the lower daily amount. */
export function compareOutcomes(first: Plan, second: Plan): number {
  return compareRisks(first, second) || first.requiredPace - second.requiredPace;
}

/**
 * The goals that size a change, best first: on track, then the daily cap, then the original daily
 * amount. Goals that `replanned` meets are left out.
 *
 * Re-planning alone clears the catch-up, and hides the pace of a project without earlier entries.
 * "On track" then proves nothing, so the daily amount must fit too: at 17 a day against an original
 * 10, the goal is 10, although one more day (13 a day) would already be on track.
 *
 * @param replanned The plan with a new baseline and no other change.
 * @param originalPace The daily amount of the plan as it was made.
 */
export function listGoals(replanned: Plan, originalPace: number, dailyCap: number | null): Goal[] {
  const createAmountGoal = (dailyAmount: number): Goal => {
    return (plan) => hasTimeLeft(plan) && plan.requiredPace <= dailyAmount;
  };
  const fitsOriginalPace = createAmountGoal(originalPace);
  const fitsDailyAmount =
    dailyCap !== null && replanned.capExcess > 0 ? createAmountGoal(dailyCap) : fitsOriginalPace;
  const isRiskConclusive = !replanned.isForecastEarly && !isOnTrack(replanned);
  const isRecovered: Goal = (plan) =>
    isOnTrack(plan) && (isRiskConclusive || fitsDailyAmount(plan));

  const goals = new Set([isRecovered, fitsDailyAmount, fitsOriginalPace]);
  return [...goals].filter((goal) => !goal(replanned));
}
