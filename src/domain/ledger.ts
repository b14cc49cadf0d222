import type { CalendarDate } from './calendar';
import type { ProgressEntry } from './schemas';
import { findFirstIndex } from './search';
import { toSorted } from './sorting';

export type LedgerEntry = Pick<ProgressEntry, 'date' | 'amount' | 'createdAt'>;

interface LedgerDay {
  date: CalendarDate;
  /** The sum of the daily amounts up to and including `date`. */
  runningTotal: number;
}

/** A project's entries reduced to daily amounts, which are never negative. */
export interface Ledger {
  /** The days with a positive daily amount, ascending. */
  days: readonly LedgerDay[];
  /** The signed sum of all entries. */
  netAmount: number;
  firstEntryDate: CalendarDate | null;
}

/** Orders entries by date, then by creation time. */
export function compareEntries(first: LedgerEntry, second: LedgerEntry): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  return 0;
}

export function sortEntries<T extends LedgerEntry>(entries: readonly T[]): readonly T[] {
  return toSorted<T>(entries, compareEntries);
}

export function sumAmounts(entries: readonly LedgerEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.amount, 0);
}

/**
 * The signed sum of the entries of `date`, as logged: +40 on Monday and −30 on Tuesday give 40 and
 * −30. Entries dated after `today` count as today's.
 *
 * @param sortedEntries Entries ordered by `compareEntries`.
 */
export function sumLoggedAmounts(
  sortedEntries: readonly LedgerEntry[],
  date: CalendarDate,
  today: CalendarDate,
): number {
  if (date > today) return 0;
  const startIndex = findFirstIndex(sortedEntries, (entry) => entry.date >= date);
  const endIndex = findFirstIndex(sortedEntries, (entry) => date < today && entry.date > date);
  return sumAmounts(sortedEntries.slice(startIndex, endIndex));
}

/** An entry dated after `today`, which a trip west can cause, counts as today's. */
function clampToToday(sortedEntries: readonly LedgerEntry[], today: CalendarDate) {
  const lastEntry = sortedEntries[sortedEntries.length - 1];
  if (!lastEntry || lastEntry.date <= today) return sortedEntries;
  return sortEntries(
    sortedEntries.map((entry) => (entry.date > today ? { ...entry, date: today } : entry)),
  );
}

/**
 * A negative entry cancels the most recent work before it: +40 on Monday and −30 on Tuesday give
 * daily amounts of 10 and 0. Any excess corrects the initial amount and shows only in `netAmount`.
 *
 * @param sortedEntries Entries ordered by `compareEntries`.
 */
export function buildLedger(sortedEntries: readonly LedgerEntry[], today: CalendarDate): Ledger {
  const entries = clampToToday(sortedEntries, today);
  const days: LedgerDay[] = [];
  let netAmount = 0;
  let runningTotal = 0;
  for (const { date, amount } of entries) {
    netAmount += amount;
    runningTotal = Math.max(0, runningTotal + amount);
    const lastDay = days[days.length - 1];
    if (amount < 0) truncateDays(days, runningTotal);
    else if (lastDay?.date === date) lastDay.runningTotal = runningTotal;
    else days.push({ date, runningTotal });
  }
  return { days, netAmount, firstEntryDate: entries[0]?.date ?? null };
}

/** Removes the most recent work from `days` until the daily amounts sum to `runningTotal`. */
function truncateDays(days: LedgerDay[], runningTotal: number): void {
  const lastIndex = findFirstIndex(days, (day) => day.runningTotal >= runningTotal);
  const lastDay = days[lastIndex];
  days.length = lastIndex;
  if (lastDay && runningTotal > 0) days.push({ date: lastDay.date, runningTotal });
}

function getRunningTotalBefore(ledger: Ledger, isExcluded: (day: LedgerDay) => boolean): number {
  return ledger.days[findFirstIndex(ledger.days, isExcluded) - 1]?.runningTotal ?? 0;
}

/** Sums the daily amounts from `first` through `last`; 0 when `last` precedes `first`. */
export function sumDailyAmounts(ledger: Ledger, first: CalendarDate, last: CalendarDate): number {
  const totalThroughLast = getRunningTotalBefore(ledger, (day) => day.date > last);
  const totalBeforeFirst = getRunningTotalBefore(ledger, (day) => day.date >= first);
  return Math.max(0, totalThroughLast - totalBeforeFirst);
}
