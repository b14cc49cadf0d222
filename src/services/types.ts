import type { ComponentType, ReactNode } from 'react';

import type { CalendarDate } from '../domain/calendar';
import type { ReminderKind, Settings, WeekStart } from '../domain/schemas';
import type { WidgetSnapshot } from '../domain/widgetSnapshot';

export type Unsubscribe = () => void;

export interface Clock {
  getNow(): Date;
}

/** Asynchronous string storage. An operation on several keys is not atomic. */
export interface KeyValueStore {
  /** Resolves to one value for each key, in order; null for a missing key. */
  readValues(keys: readonly string[]): Promise<(string | null)[]>;
  writeValues(pairs: readonly (readonly [key: string, value: string])[]): Promise<void>;
  removeKeys(keys: readonly string[]): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface ReminderMessage {
  title: string;
  body: string;
  /** The day that the reminder is about. It comes back in `ReminderResponse`. */
  date: CalendarDate;
}

export interface ReminderResponse {
  projectId: string;
  date: CalendarDate;
  /** `open` for a tap on the notification, `log` for its "Log progress" action. */
  action: 'open' | 'log';
}

export interface Notifier {
  /** Resolves to the notification's id. */
  schedule(
    projectId: string,
    kind: ReminderKind,
    fireAt: Date,
    message: ReminderMessage,
  ): Promise<string>;
  /** Cancels the project's pending notifications and dismisses its delivered ones. */
  cancelForProject(projectId: string): Promise<void>;
  /** Cancels every pending notification and dismisses every delivered one. */
  cancelAll(): Promise<void>;
  requestPermission(): Promise<PermissionStatus>;
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Also delivers, once, the response that launched the app. */
  addResponseListener(listener: (response: ReminderResponse) => void): Unsubscribe;
}

export interface WidgetPublisher {
  publish(snapshot: WidgetSnapshot): Promise<void>;
}

export interface Haptics {
  playTap(): void;
  playSuccess(): void;
}

export interface Links {
  /** Rejects when the phone is offline or cannot open `url`. */
  openStorePage(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Also delivers, once, the URL that launched the app. */
  addUrlListener(listener: (url: string) => void): Unsubscribe;
}

export interface OutgoingFile {
  name: string;
  format: 'json' | 'csv';
  text: string;
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface Files {
  /** Writes a temporary file and opens the system share sheet for it. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the temporary files that `shareFile` and `pickFile` created. */
  deleteTemporaryFiles(): Promise<void>;
  /** Resolves to null when there is no automatic backup. */
  readAutomaticBackup(): Promise<string | null>;
  /** Replaces the previous automatic backup only once `text` is completely written. */
  writeAutomaticBackup(text: string): Promise<void>;
  deleteAutomaticBackup(): Promise<void>;
}

export interface Lifecycle {
  addStateListener(listener: (state: 'foreground' | 'background') => void): Unsubscribe;
  /** True when the device's time zone differs from the one at launch. */
  hasTimeZoneChanged(): boolean;
  reloadApp(): Promise<void>;
}

export interface SystemUi {
  hideSplashScreen(): void;
  /** Matches the keyboard, the system's dialogs and the window behind the app to the theme. */
  applyTheme(mode: Settings['themeMode'], backgroundColor: string): void;
}

export interface DeviceInfo {
  appVersion: string;
  weekStart: WeekStart;
  uses24HourClock: boolean;
  isRightToLeft: boolean;
}

export interface TimePickerProps {
  /** The accessibility label. */
  label: string;
  /** `HH:mm` */
  value: string;
  onChange(value: string): void;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  /** The formatted time, for a picker that has no inline control of its own. */
  children: ReactNode;
}

/** Every device capability that the app uses. Each entry point supplies its own set. */
export interface Services {
  clock: Clock;
  createId(): string;
  deviceInfo: DeviceInfo;
  files: Files;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  lifecycle: Lifecycle;
  links: Links;
  notifier: Notifier;
  systemUi: SystemUi;
  /** A compact control that shows a time and lets the user change it. */
  TimePicker: ComponentType<TimePickerProps>;
  widgetPublisher: WidgetPublisher;
}
