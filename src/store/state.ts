import type { AppData } from '../domain/appData';
import type { CalendarDate } from '../domain/calendar';
import type { Backup } from '../storage/backup';

export interface Toast {
  tone: 'success' | 'deleted' | 'info' | 'error';
  message: string;
  detail?: string;
  action?: { label: string; onPress(): void };
}

export type LaunchProblem = 'corrupt' | 'missing' | 'newer' | 'unreadable';

export type LaunchState =
  | { status: 'loading' }
  | { status: 'ready' }
  | { status: 'blocked'; problem: LaunchProblem; automaticBackup: Backup | null };

export interface AppState {
  launch: LaunchState;
  /** Empty until `launch` is ready. */
  data: AppData;
  today: CalendarDate;
  toast: Toast | null;
}
