import type { CalendarDate } from './calendar';
import {
  type ProgressEntry,
  type Project,
  SCHEMA_VERSION,
  type ScheduledNotification,
  type Settings,
  type WeekStart,
} from './schemas';

/** A project with its entries, which are ordered by `compareEntries`. */
export interface TrackedProject {
  project: Project;
  entries: readonly ProgressEntry[];
}

/**
 * Everything the app stores. It is immutable, and a change keeps the identity of every object that
 * it does not touch: storage and the selectors detect changes by reference.
 */
export interface AppData {
  settings: Settings;
  projects: readonly TrackedProject[];
  notifications: readonly ScheduledNotification[];
}

/** The moment of a change: the local date, and the same instant as an ISO timestamp. */
export interface Moment {
  today: CalendarDate;
  timestamp: string;
}

export function createEmptyData(weekStart: WeekStart): AppData {
  return {
    settings: {
      schemaVersion: SCHEMA_VERSION,
      weekStart,
      notificationsEnabled: false,
      defaultReminderTime: '19:00',
      themeMode: 'system',
      accent: 'rose',
    },
    projects: [],
    notifications: [],
  };
}

export function findProject(data: AppData, projectId: string): TrackedProject | undefined {
  return data.projects.find(({ project }) => project.id === projectId);
}

export function findFocusProject(data: AppData): TrackedProject | undefined {
  return data.projects.find(({ project }) => project.isFocus);
}

export function listActiveProjects(data: AppData): TrackedProject[] {
  return data.projects.filter(({ project }) => project.status === 'active');
}

export function countEntries(data: AppData): number {
  return data.projects.reduce((entryCount, { entries }) => entryCount + entries.length, 0);
}

/** Replaces the project that has the id of `replacement`. */
export function replaceProject(data: AppData, replacement: TrackedProject): AppData {
  const projects = data.projects.map((tracked) =>
    tracked.project.id === replacement.project.id ? replacement : tracked,
  );
  return { ...data, projects };
}
