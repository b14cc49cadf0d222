import type { TrackedProject } from '../domain/appData';
import { sumProgress } from '../domain/entries';
import { formatNumber } from '../domain/format';
import { compareEntries } from '../domain/ledger';
import { isSorted } from '../domain/sorting';

function findProjectInconsistency(tracked: TrackedProject): string | null {
  const { project, entries } = tracked;
  const { initialDone, totalAmount } = project;
  const invalidAmount = [initialDone, sumProgress(tracked)].find(
    (amount) => amount < 0 || amount > totalAmount,
  );
  if (invalidAmount !== undefined) {
    return `has ${formatNumber(invalidAmount)} done, which is outside 0 to its total of ${formatNumber(totalAmount)}`;
  }
  if (project.isFocus && project.status !== 'active') {
    return `is the focus project although it is ${project.status}`;
  }
  if (project.status === 'completed' && project.completedDate === null) {
    return 'is completed but has no completion date';
  }
  if (entries.some((entry) => entry.projectId !== project.id)) {
    return 'holds an entry of another project';
  }
  if (!isSorted(entries, compareEntries)) {
    return 'has entries out of order';
  }
  return null;
}

function hasDuplicates(ids: readonly string[]): boolean {
  return new Set(ids).size < ids.length;
}

/**
 * Checks the rules that span fields or records, none of which depends on today's date. Returns the
 * first broken one as a sentence for the user, or null.
 */
export function findInconsistency(projects: readonly TrackedProject[]): string | null {
  if (hasDuplicates(projects.map(({ project }) => project.id))) {
    return 'Two projects have the same id.';
  }
  if (hasDuplicates(projects.flatMap(({ entries }) => entries.map((entry) => entry.id)))) {
    return 'Two entries have the same id.';
  }
  if (projects.filter(({ project }) => project.isFocus).length > 1) {
    return 'More than one project is the focus project.';
  }
  for (const tracked of projects) {
    const inconsistency = findProjectInconsistency(tracked);
    if (inconsistency) return `The project “${tracked.project.name}” ${inconsistency}.`;
  }
  return null;
}
