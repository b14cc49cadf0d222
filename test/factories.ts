import { type AppData, createEmptyData, type TrackedProject } from '../src/domain/appData';
import { compareEntries } from '../src/domain/ledger';
import type { ProgressEntry, Project, Settings } from '../src/domain/schemas';

export const MONDAY = '2027-01-11';
export const TUESDAY = '2027-01-12';
export const WEDNESDAY = '2027-01-13';
export const THURSDAY = '2027-01-14';
export const FRIDAY = '2027-01-15';

let idCount = 0;

/** Returns a UUID that is unique within the process and the same on every run. */
export function createSequentialId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

/** By default: 50 pages from `MONDAY` to `FRIDAY`, which is 10 a day. */
export function buildProject(overrides: Partial<Project> = {}): Project {
  const startDate = overrides.startDate ?? MONDAY;
  return {
    id: createSequentialId(),
    name: 'Essay',
    unit: 'pages',
    totalAmount: 50,
    initialDone: 0,
    startDate,
    baselineDate: startDate,
    deadline: FRIDAY,
    weeklyOff: [],
    offDates: [],
    bufferDays: 0,
    dailyCap: null,
    priority: 'normal',
    isFocus: false,
    status: 'active',
    completedDate: null,
    reminderEnabled: false,
    reminderTime: '19:00',
    entryMode: 'add',
    createdAt: `${startDate}T08:00:00.000Z`,
    updatedAt: `${startDate}T08:00:00.000Z`,
    ...overrides,
  };
}

export type EntryOverrides = Partial<ProgressEntry> & Pick<ProgressEntry, 'amount'>;

export function buildEntry(projectId: string, overrides: EntryOverrides): ProgressEntry {
  const date = overrides.date ?? MONDAY;
  return {
    id: createSequentialId(),
    projectId,
    date,
    note: null,
    createdAt: `${date}T08:30:00.000Z`,
    ...overrides,
  };
}

export function buildTrackedProject(
  overrides: Partial<Project> = {},
  entries: readonly EntryOverrides[] = [],
): TrackedProject {
  const project = buildProject(overrides);
  return {
    project,
    entries: entries.map((entry) => buildEntry(project.id, entry)).sort(compareEntries),
  };
}

export function buildData(
  projects: readonly TrackedProject[] = [],
  settings: Partial<Settings> = {},
): AppData {
  const emptyData = createEmptyData(1);
  return { ...emptyData, settings: { ...emptyData.settings, ...settings }, projects };
}
