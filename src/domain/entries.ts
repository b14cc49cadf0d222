import type { TrackedProject } from './appData';
import { type CalendarDate, getEnterableRange, isInRange } from './calendar';
import { formatAmount } from './format';
import { compareEntries, sumAmounts } from './ledger';
import { DATE_LIMIT_MESSAGE, listSchemaFailures } from './projectRules';
import { createFailure, createSuccess, type Failure, type Result } from './result';
import { entrySchema, type ProgressEntry } from './schemas';
import { findFirstIndex } from './search';

/** The fields of an entry that the user chooses. */
export type EntryDraft = Pick<ProgressEntry, 'amount' | 'date' | 'note'>;

export interface EntryAddition {
  tracked: TrackedProject;
  /** The stored entry; null when nothing remained to log. */
  entry: ProgressEntry | null;
}

/** The done amount before clamping, so that a change which leaves 0..total can be refused. */
export function sumProgress({ project, entries }: TrackedProject): number {
  return project.initialDone + sumAmounts(entries);
}

export function omitEntry(tracked: TrackedProject, entryId: string): TrackedProject {
  return { ...tracked, entries: tracked.entries.filter(({ id }) => id !== entryId) };
}

function insertSorted(tracked: TrackedProject, entry: ProgressEntry): TrackedProject {
  const index = findFirstIndex(tracked.entries, (other) => compareEntries(other, entry) > 0);
  const entries = tracked.entries.slice();
  entries.splice(index, 0, entry);
  return { ...tracked, entries };
}

/** Accepts `tracked` only if its done amount lies in 0..total. */
function validateDone(tracked: TrackedProject, field?: string): Result<TrackedProject> {
  const { totalAmount, unit } = tracked.project;
  const done = sumProgress(tracked);
  if (done > totalAmount) {
    const excess = formatAmount(done - totalAmount, unit);
    return createFailure(`That would take the project ${excess} past its total.`, field);
  }
  if (done < 0) {
    return createFailure(
      `That would take the project ${formatAmount(-done, unit)} below 0.`,
      field,
    );
  }
  return createSuccess(tracked);
}

function findDateFailure(date: CalendarDate, today: CalendarDate): Failure | null {
  if (date > today) return createFailure('Choose today or an earlier day.', 'date');
  return isInRange(date, getEnterableRange(today))
    ? null
    : createFailure(DATE_LIMIT_MESSAGE, 'date');
}

/** A negative entry can cancel only the work that was done by its date. */
function findSubtractionFailure(
  { project, entries }: TrackedProject,
  entry: ProgressEntry,
  today: CalendarDate,
): Failure | null {
  if (entry.amount > 0) return null;
  const isPast = entry.date < today;
  const earlierEntries = isPast ? entries.filter(({ date }) => date <= entry.date) : entries;
  const doneByDate = Math.max(0, sumProgress({ project, entries: earlierEntries }));
  if (-entry.amount <= doneByDate) return null;
  const done = formatAmount(doneByDate, project.unit);
  return createFailure(
    `You can subtract at most the ${done} done ${isPast ? 'by that day' : 'so far'}.`,
    'amount',
  );
}

/** Adds `entry`, cut to what remains: +5 with 2 remaining stores +2, and with 0 stores nothing. */
export function addEntry(
  tracked: TrackedProject,
  entry: ProgressEntry,
  today: CalendarDate,
): Result<EntryAddition> {
  if (tracked.project.status !== 'active') {
    return createFailure('Reopen this project to log progress.');
  }
  const failure =
    listSchemaFailures(entrySchema, entry)[0] ??
    findDateFailure(entry.date, today) ??
    findSubtractionFailure(tracked, entry, today);
  if (failure) return failure;

  const amount = Math.min(entry.amount, tracked.project.totalAmount - sumProgress(tracked));
  if (amount === 0) return createSuccess({ tracked, entry: null });
  const storedEntry = { ...entry, amount };
  const result = validateDone(insertSorted(tracked, storedEntry), 'amount');
  return result.ok ? createSuccess({ tracked: result.value, entry: storedEntry }) : result;
}

/** Replaces `previous` with `draft`. An amount that does not fit is refused, not cut. */
export function editEntry(
  tracked: TrackedProject,
  previous: ProgressEntry,
  draft: EntryDraft,
  today: CalendarDate,
): Result<TrackedProject> {
  const entry = { ...previous, ...draft };
  const others = omitEntry(tracked, previous.id);
  if (others.entries.length === tracked.entries.length) {
    return createFailure('That entry no longer exists.');
  }
  const hasSameDate = entry.date === previous.date;
  const hasSameEffect = hasSameDate && entry.amount === previous.amount;
  return (
    listSchemaFailures(entrySchema, entry)[0] ??
    (hasSameDate ? null : findDateFailure(entry.date, today)) ??
    (hasSameEffect ? null : findSubtractionFailure(others, entry, today)) ??
    validateDone(insertSorted(others, entry), 'amount')
  );
}

export function deleteEntry(tracked: TrackedProject, entryId: string): Result<TrackedProject> {
  return validateDone(omitEntry(tracked, entryId));
}

/** Undoes a deletion or an edit: puts `entry` back as it was, id included. */
export function restoreEntry(
  tracked: TrackedProject,
  entry: ProgressEntry,
): Result<TrackedProject> {
  return validateDone(insertSorted(omitEntry(tracked, entry.id), entry));
}
