import type { TrackedProject } from './appData';
import { computeBaseline } from './baseline';
import type { CalendarDate } from './calendar';
import { isBehind, computeDailyTarget, computePlanFromLedger, type Plan } from './plan';
import { getLedger, getPlan } from './projectPlans';
import { validateProjectChange } from './projectRules';
import { applyRecoveryChange, type RecoveryChange } from './recoveryChange';
import { compareOutcomes, compareRisks, hasTimeLeft, isOnTrack, listGoals } from './recoveryGoals';
import { listCandidateChanges, type SearchContext } from './recoverySearch';
import type { Project } from './schemas';
import { getSchedule } from './workdays';

export { applyRecoveryChange, type RecoveryChange };

const MAX_OPTION_COUNT = 3;

export interface RecoveryOption {
  change: RecoveryChange;
  /** The changed project, with its new `baselineDate`. */
  project: Project;
  /** The plan of `project` today. */
  plan: Plan;
}

function createSearchContext(tracked: TrackedProject, today: CalendarDate): SearchContext {
  const ledger = getLedger(tracked.entries, today);
  const schedule = getSchedule(tracked.project);
  const project = applyRecoveryChange(tracked, { kind: 'acceptTarget' }, today);
  const plan = computePlanFromLedger(project, ledger, today);
  // Not `baselinePace`, which keeps falling once the planned finish has passed.
  const { startAmount, workdayCount } = computeBaseline(tracked.project, ledger, today, schedule);
  const originalPace = computeDailyTarget(project.totalAmount - startAmount, workdayCount);
  const goals = listGoals(plan, originalPace, project.dailyCap);
  return { tracked, today, ledger, schedule, replanned: { project, plan }, goals };
}

function createOption(
  { tracked, today, ledger }: SearchContext,
  change: RecoveryChange,
): RecoveryOption {
  const project = applyRecoveryChange(tracked, change, today);
  return { change, project, plan: computePlanFromLedger(project, ledger, today) };
}

/** The changes that do better than re-planning alone: a lower risk or a lower daily amount. */
function listHelpfulOptions(context: SearchContext): RecoveryOption[] {
  return listCandidateChanges(context)
    .map((change) => createOption(context, change))
    .filter(({ plan }) => hasTimeLeft(plan) && compareOutcomes(plan, context.replanned.plan) < 0);
}

/** The valid `options` with the least urgent risk. Validation is slow, so it stops at three. */
function selectBestOptions(
  { tracked, today }: SearchContext,
  options: readonly RecoveryOption[],
): RecoveryOption[] {
  const rankedOptions = [...options].sort((first, second) => compareRisks(first.plan, second.plan));
  const bestOptions = new Set<RecoveryOption>();
  for (const option of rankedOptions) {
    if (bestOptions.size === MAX_OPTION_COUNT) break;
    if (validateProjectChange(tracked, option.project, today).ok) bestOptions.add(option);
  }
  return options.filter((option) => bestOptions.has(option));
}

/**
 * The target can be accepted when the pace supports it: 12 a day at a pace of 12. A project without
 * a pace can accept it only when none of `otherOptions` is on track.
 */
function canAcceptTarget(replanned: Plan, otherOptions: readonly RecoveryOption[]): boolean {
  if (!isOnTrack(replanned)) return false;
  return !replanned.isForecastEarly || !otherOptions.some(({ plan }) => isOnTrack(plan));
}

/**
 * Up to three changes that help a project that is at risk, late or overdue, the smallest first.
 * When more than three help, those with the least urgent resulting risk are kept.
 */
export function listRecoveryOptions(
  tracked: TrackedProject,
  today: CalendarDate,
): RecoveryOption[] {
  if (tracked.project.status !== 'active') return [];
  if (!isBehind(getPlan(tracked, today).risk)) return [];

  const context = createSearchContext(tracked, today);
  const options = selectBestOptions(context, listHelpfulOptions(context));
  if (!canAcceptTarget(context.replanned.plan, options)) return options;
  const acceptance: RecoveryOption = { change: { kind: 'acceptTarget' }, ...context.replanned };
  return selectBestOptions(context, [acceptance, ...options]);
}
