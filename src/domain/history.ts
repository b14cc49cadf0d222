import type { TrackedProject } from './appData';
import type { CalendarDate } from './calendar';
import { compareEntries } from './ledger';
import type { ProgressEntry, Project } from './schemas';

export interface ProjectEntry {
  project: Project;
  entry: ProgressEntry;
}

export type HistoryRow =
  | { kind: 'day'; date: CalendarDate }
  | ({ kind: 'entry'; isFirstOfDay: boolean; isLastOfDay: boolean } & ProjectEntry);

/**
 * The newest `count` entries across `projects`, newest first. Each project's entries are already
 * sorted, so they are merged from their ends and older history is never read.
 */
export function listNewestEntries(
  projects: readonly TrackedProject[],
  count: number,
): ProjectEntry[] {
  const cursors = projects.map((tracked) => ({ ...tracked, index: tracked.entries.length - 1 }));
  const newestEntries: ProjectEntry[] = [];
  while (newestEntries.length < count) {
    let newest: { cursor: (typeof cursors)[number]; entry: ProgressEntry } | null = null;
    for (const cursor of cursors) {
      const entry = cursor.entries[cursor.index];
      if (entry && (!newest || compareEntries(entry, newest.entry) > 0)) newest = { cursor, entry };
    }
    if (!newest) break;
    newest.cursor.index -= 1;
    newestEntries.push({ project: newest.cursor.project, entry: newest.entry });
  }
  return newestEntries;
}

/** Puts a `day` row before the entries of each date. */
export function groupEntriesByDay(items: readonly ProjectEntry[]): HistoryRow[] {
  return items.flatMap((item, index): HistoryRow[] => {
    const { date } = item.entry;
    const isFirstOfDay = items[index - 1]?.entry.date !== date;
    const isLastOfDay = items[index + 1]?.entry.date !== date;
    const row = { kind: 'entry', ...item, isFirstOfDay, isLastOfDay } as const;
    return isFirstOfDay ? [{ kind: 'day', date }, row] : [row];
  });
}
