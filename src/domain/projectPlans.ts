import type { TrackedProject } from './appData';
import { type CalendarDate, getEarlierDate, listDates } from './calendar';
import { buildLedger, type Ledger } from './ledger';
import { computePlanFromLedger, type Plan } from './plan';
import type { ProgressEntry } from './schemas';

// Both caches are keyed by immutable objects, so a change to one project recomputes only its plan.
const ledgerCache = new WeakMap<readonly ProgressEntry[], { date: CalendarDate; ledger: Ledger }>();
const planCache = new WeakMap<TrackedProject, { today: CalendarDate; plan: Plan }>();

/** The memoized ledger of a project's `entries`. */
export function getLedger(entries: readonly ProgressEntry[], today: CalendarDate): Ledger {
  // The ledger is the same on every day from the last entry on.
  const date = getEarlierDate(today, entries[entries.length - 1]?.date ?? today);
  const cached = ledgerCache.get(entries);
  if (cached?.date === date) return cached.ledger;
  const ledger = buildLedger(entries, date);
  ledgerCache.set(entries, { date, ledger });
  return ledger;
}

function computeTrackedPlan({ project, entries }: TrackedProject, today: CalendarDate): Plan {
  return computePlanFromLedger(project, getLedger(entries, today), today);
}

/** The memoized plan of `tracked`: the same arguments return the same object. */
export function getPlan(tracked: TrackedProject, today: CalendarDate): Plan {
  const cached = planCache.get(tracked);
  if (cached?.today === today) return cached.plan;
  const plan = computeTrackedPlan(tracked, today);
  planCache.set(tracked, { today, plan });
  return plan;
}

export interface DatedPlan {
  date: CalendarDate;
  plan: Plan;
}

/** The plan on each day from `today` through `lastDate` if nothing more is logged. */
export function listPlansWithoutProgress(
  tracked: TrackedProject,
  today: CalendarDate,
  lastDate: CalendarDate,
): DatedPlan[] {
  return listDates(today, lastDate).map((date) => ({
    date,
    plan: computeTrackedPlan(tracked, date),
  }));
}
