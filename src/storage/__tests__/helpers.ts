import {
  buildData,
  buildEntry,
  buildTrackedProject,
  type EntryOverrides,
  MONDAY,
} from '../../../test/factories';
import { createFakeKeyValueStore, type FakeKeyValueStore } from '../../../test/fakes/keyValueStore';
import { type AppData, replaceProject, type TrackedProject } from '../../domain/appData';
import { addDays } from '../../domain/calendar';
import { compareEntries } from '../../domain/ledger';
import { MAX_AMOUNT, MAX_NOTE_LENGTH } from '../../domain/limits';
import type { ProgressEntry, Project } from '../../domain/schemas';
import { createDataStorage, type LoadResult } from '../dataStorage';

export const EXPORTED_AT = '2027-01-12T18:00:00.000Z';

/** JSON spends six bytes on each of these characters, the most that it spends on any. */
export const LARGEST_NOTE = '\u0001'.repeat(MAX_NOTE_LENGTH);

/** A project with `entryCount` entries of 1, fifty a day, from `MONDAY` on. */
export function buildLoggedProject(
  entryCount: number,
  overrides: Partial<Project> = {},
  note: string | null = null,
): TrackedProject {
  const entries = Array.from({ length: entryCount }, (_, index) => ({
    amount: 1,
    date: addDays(MONDAY, Math.floor(index / 50)),
    note,
  }));
  return buildTrackedProject({ totalAmount: MAX_AMOUNT, ...overrides }, entries);
}

/** A focus project of three pages, a project of one page and a project without entries. */
export function buildSampleData(): AppData {
  return buildData([
    buildLoggedProject(250, { isFocus: true }),
    buildLoggedProject(3, { name: 'Reading' }, 'Chapitre « été »'),
    buildLoggedProject(0, { name: 'Slides' }),
  ]);
}

export function getFirstProject(data: AppData): TrackedProject {
  const [tracked] = data.projects;
  if (!tracked) throw new Error('data.projects is empty');
  return tracked;
}

/** Replaces the entries of the first project with the sorted result of `update`. */
export function updateEntries(
  data: AppData,
  update: (entries: readonly ProgressEntry[]) => ProgressEntry[],
): AppData {
  const { project, entries } = getFirstProject(data);
  return replaceProject(data, { project, entries: update(entries).sort(compareEntries) });
}

/** Adds an entry to the first project, by default after all the others. */
export function addEntry(data: AppData, overrides: Partial<EntryOverrides> = {}): AppData {
  const { project } = getFirstProject(data);
  const entry = buildEntry(project.id, { amount: 1, date: '2036-01-01', ...overrides });
  return updateEntries(data, (entries) => [...entries, entry]);
}

export function editEntry(data: AppData, index: number, changes: Partial<ProgressEntry>): AppData {
  return updateEntries(data, (entries) =>
    entries.map((entry, entryIndex) => (entryIndex === index ? { ...entry, ...changes } : entry)),
  );
}

export function deleteEntry(data: AppData, index: number): AppData {
  return updateEntries(data, (entries) => entries.filter((_, entryIndex) => entryIndex !== index));
}

export async function createCommittedStorage(data: AppData) {
  const keyValueStore = createFakeKeyValueStore();
  const storage = createDataStorage(keyValueStore);
  await storage.commit(data);
  return { keyValueStore, storage };
}

export function loadAfterRelaunch(keyValueStore: FakeKeyValueStore): Promise<LoadResult> {
  keyValueStore.relaunch();
  return createDataStorage(keyValueStore).load();
}

/** The keys that the stored manifest accounts for, itself included; none when the store is empty. */
export function listReferencedKeys({ values }: FakeKeyValueStore): string[] {
  const { contents } = JSON.parse(values.get('data/manifest') ?? '{}');
  if (!contents) return [];
  const ids = [contents.settings, contents.notifications, ...contents.projects]
    .join(' ')
    .split(' ');
  return ['data/manifest', ...ids.map((id) => `data/record/${id}`)].sort();
}

export function listStoredKeys({ values }: FakeKeyValueStore): string[] {
  return [...values.keys()].sort();
}
