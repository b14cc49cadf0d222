import {
  type AppData,
  countEntries,
  listActiveProjects,
  type Moment,
  replaceProject,
  type TrackedProject,
} from '../domain/appData';
import type { CalendarDate } from '../domain/calendar';
import { addEntry, deleteEntry, editEntry, type EntryDraft, restoreEntry } from '../domain/entries';
import { formatNumber, formatSignedNumber } from '../domain/format';
import { MAX_ENTRY_COUNT } from '../domain/limits';
import type { Plan } from '../domain/plan';
import { getPlan } from '../domain/projectPlans';
import { createFailure, createSuccess, type Result } from '../domain/result';
import type { ProgressEntry } from '../domain/schemas';
import { describeOutcome } from '../utils/planText';
import type { Toast } from './state';
import type { Change, StoreCore } from './storeCore';

interface EntryOutcome {
  /** The plan after the change. */
  plan: Plan;
  /** A sentence on where the change leaves the day. */
  detail: string;
}

type AdditionOutcome =
  | { entry: null; plan: Plan }
  | (EntryOutcome & { entry: ProgressEntry; message: string; hasMetTarget: boolean });

/** Resolves to the project's new plan. */
type EntryAction = Promise<Result<Plan>>;

export function createEntryActions(core: StoreCore) {
  const { createId, haptics } = core.services;

  function createEntryChange(data: AppData, tracked: TrackedProject, { today }: Moment) {
    const nextData = replaceProject(data, tracked);
    if (countEntries(nextData) > MAX_ENTRY_COUNT) {
      const limit = formatNumber(MAX_ENTRY_COUNT);
      return createFailure(
        `Countback holds up to ${limit} entries. Delete an old project to make room.`,
      );
    }
    const plan = getPlan(tracked, today);
    return createSuccess({
      data: nextData,
      plan,
      detail: describeOutcome(tracked.project, plan, today),
    });
  }

  function changeEntries(
    projectId: string,
    change: (tracked: TrackedProject, moment: Moment) => Result<TrackedProject>,
  ): Promise<Result<EntryOutcome>> {
    return core.runProjectChange(projectId, (tracked, data, moment) => {
      const result = change(tracked, moment);
      return result.ok ? createEntryChange(data, result.value, moment) : result;
    });
  }

  /** Shows `toast` for a successful change, with an Undo that runs `revert`. */
  function reportChange(
    result: Result<EntryOutcome>,
    toast: Pick<Toast, 'tone' | 'message'>,
    projectId: string,
    revert: (tracked: TrackedProject) => Result<TrackedProject>,
  ): Result<Plan> {
    if (!result.ok) return result;
    const undo = async () => {
      const undone = await changeEntries(projectId, revert);
      if (undone.ok)
        core.showToast({ tone: 'info', message: 'Undone', detail: undone.value.detail });
    };
    core.showToast({
      ...toast,
      detail: result.value.detail,
      action: { label: 'Undo', onPress: undo },
    });
    return createSuccess(result.value.plan);
  }

  function createAddition(
    tracked: TrackedProject,
    data: AppData,
    moment: Moment,
    draft: EntryDraft,
  ): Result<Change<AdditionOutcome>> {
    const { id: projectId, name, unit } = tracked.project;
    const previousPlan = getPlan(tracked, moment.today);
    const requested = { id: createId(), projectId, ...draft, createdAt: moment.timestamp };
    const addition = addEntry(tracked, requested, moment.today);
    if (!addition.ok) return addition;
    const { entry } = addition.value;
    if (!entry) return createSuccess({ data, plan: previousPlan, entry });

    const change = createEntryChange(data, addition.value.tracked, moment);
    if (!change.ok) return change;
    const amount = `${formatSignedNumber(entry.amount)} ${unit}`;
    const label = listActiveProjects(data).length > 1 ? `${amount} · ${name}` : amount;
    return createSuccess({
      ...change.value,
      entry,
      message: entry.amount < draft.amount ? `${label}: that was all that was left` : label,
      hasMetTarget: previousPlan.remainingToday > 0 && change.value.plan.remainingToday === 0,
    });
  }

  /** @param createDraft Runs when the queue reaches this action. Null logs nothing. */
  async function logDraft(
    projectId: string,
    createDraft: (plan: Plan, today: CalendarDate) => EntryDraft | null,
  ): EntryAction {
    const result = await core.runProjectChange<AdditionOutcome>(
      projectId,
      (tracked, data, moment) => {
        const plan = getPlan(tracked, moment.today);
        const draft = createDraft(plan, moment.today);
        return draft
          ? createAddition(tracked, data, moment, draft)
          : createSuccess({ data, plan, entry: null });
      },
    );
    if (!result.ok) return result;
    const outcome = result.value;
    if (!outcome.entry) return createSuccess(outcome.plan);

    if (outcome.hasMetTarget) haptics.playSuccess();
    const toast = { tone: 'success', message: outcome.message } as const;
    return reportChange(createSuccess(outcome), toast, projectId, (tracked) =>
      deleteEntry(tracked, outcome.entry.id),
    );
  }

  return {
    logEntry(projectId: string, draft: EntryDraft): EntryAction {
      return logDraft(projectId, () => draft);
    },

    logAmount(projectId: string, amount: number): EntryAction {
      return logDraft(projectId, (_, today) => ({ amount, date: today, note: null }));
    },

    /** A second tap finds nothing left of the target and logs nothing. */
    logRestOfToday(projectId: string): EntryAction {
      return logDraft(projectId, ({ remainingToday }, today) =>
        remainingToday > 0 ? { amount: remainingToday, date: today, note: null } : null,
      );
    },

    async editEntry(entry: ProgressEntry, draft: EntryDraft): EntryAction {
      const result = await changeEntries(entry.projectId, (tracked, { today }) =>
        editEntry(tracked, entry, draft, today),
      );
      return reportChange(
        result,
        { tone: 'success', message: 'Entry updated' },
        entry.projectId,
        (tracked) => restoreEntry(tracked, entry),
      );
    },

    async deleteEntry(entry: ProgressEntry): EntryAction {
      const result = await changeEntries(entry.projectId, (tracked) =>
        deleteEntry(tracked, entry.id),
      );
      return reportChange(
        result,
        { tone: 'deleted', message: 'Entry deleted' },
        entry.projectId,
        (tracked) => restoreEntry(tracked, entry),
      );
    },
  };
}
