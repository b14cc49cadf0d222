import { parseAmount } from './amount';
import type { Moment, TrackedProject } from './appData';
import type { CalendarDate } from './calendar';
import { addEntry, sumProgress, editEntry, type EntryDraft, omitEntry } from './entries';
import { formatAmount } from './format';
import { PREVIEW_ID, WHOLE_NUMBER_MESSAGE } from './forms';
import { createFailure, createSuccess, type Result } from './result';
import type { ProgressEntry } from './schemas';

export type EntryMode = 'add' | 'subtract' | 'set';

export interface EntryFormValues {
  mode: EntryMode;
  amount: string;
  date: CalendarDate;
  note: string;
}

export interface EntryPreview {
  draft: EntryDraft;
  /** The project as it would be after saving `draft`. */
  tracked: TrackedProject;
}

/**
 * A project that is logged by position opens in that mode, and so does its newest entry, which
 * shows the position that it reached.
 *
 * @param draft The entry to edit, or the values to start a new one with.
 */
export function createEntryFormValues(
  tracked: TrackedProject,
  draft: Partial<EntryDraft>,
  today: CalendarDate,
): EntryFormValues {
  const { amount = 0, date = today } = draft;
  const { entryMode } = tracked.project;
  const common = { date, note: draft.note ?? '' };
  if (amount === 0) return { ...common, mode: entryMode, amount: '' };
  if (entryMode === 'set' && draft === tracked.entries[tracked.entries.length - 1]) {
    return { ...common, mode: 'set', amount: String(sumProgress(tracked)) };
  }
  return { ...common, mode: amount < 0 ? 'subtract' : 'add', amount: String(Math.abs(amount)) };
}

/** Converts a position to a difference: "I'm on page 212" with 200 done is +12. */
function computeDifference(
  tracked: TrackedProject,
  position: number,
  date: CalendarDate,
  today: CalendarDate,
): Result<number> {
  if (position < 0) return createFailure('Enter a number from 0 up.', 'amount');
  if (date < today && tracked.entries.some((entry) => entry.date > date)) {
    return createFailure('You logged more after that day. Use Add or Subtract.', 'amount');
  }
  const difference = position - sumProgress(tracked);
  if (difference === 0) {
    const done = formatAmount(position, tracked.project.unit);
    return createFailure(`You are already at ${done}.`, 'amount');
  }
  return createSuccess(difference);
}

function parseSignedAmount(
  tracked: TrackedProject,
  { mode, amount: text, date }: EntryFormValues,
  today: CalendarDate,
): Result<number> {
  const amount = parseAmount(text);
  if (amount === null) return createFailure(WHOLE_NUMBER_MESSAGE, 'amount');
  const { totalAmount, unit } = tracked.project;
  if (Math.abs(amount) > totalAmount) {
    return createFailure(`The whole project is ${formatAmount(totalAmount, unit)}.`, 'amount');
  }
  if (mode === 'set') return computeDifference(tracked, amount, date, today);
  return createSuccess(mode === 'subtract' ? -Math.abs(amount) : amount);
}

/**
 * Validates the entry form by the rules that saving it applies.
 *
 * @param previous The entry being edited, or null for a new one.
 */
export function previewEntryForm(
  tracked: TrackedProject,
  previous: ProgressEntry | null,
  values: EntryFormValues,
  { today, timestamp }: Moment,
): Result<EntryPreview> {
  const others = previous ? omitEntry(tracked, previous.id) : tracked;
  const amount = parseSignedAmount(others, values, today);
  if (!amount.ok) return amount;
  const draft = { amount: amount.value, date: values.date, note: values.note.trim() || null };

  if (previous) {
    const edit = editEntry(tracked, previous, draft, today);
    return edit.ok ? createSuccess({ draft, tracked: edit.value }) : edit;
  }
  const entry = { ...draft, id: PREVIEW_ID, projectId: tracked.project.id, createdAt: timestamp };
  const addition = addEntry(tracked, entry, today);
  return addition.ok ? createSuccess({ draft, tracked: addition.value.tracked }) : addition;
}
