import * as v from 'valibot';

import { isCalendarDate } from './calendar';
import {
  MAX_AMOUNT,
  MAX_BUFFER_DAYS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_OFF_DATE_COUNT,
  MAX_UNIT_LENGTH,
} from './limits';

export const SCHEMA_VERSION = 1;

export const PRIORITIES = ['high', 'normal', 'low'] as const;
const THEME_MODES = ['system', 'light', 'dark'] as const;
export const ACCENT_NAMES = ['rose', 'blue', 'purple', 'mint', 'orange'] as const;

/** The form of `Date.prototype.toISOString`, in which string order is chronological order. */
const TIMESTAMP_PATTERN =
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

/** Counts code points, so that an emoji outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return [...text].length;
}

function createTextSchema(maxLength: number, emptyMessage: string) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(emptyMessage),
    v.check((text) => countCharacters(text) <= maxLength, `Use ${maxLength} characters or fewer.`),
  );
}

function createIntegerSchema(minimum: number, maximum: number) {
  const message = () =>
    `Enter a whole number from ${minimum.toLocaleString()} to ${maximum.toLocaleString()}.`;
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(minimum, message),
    v.maxValue(maximum, message),
  );
}

export function isId(value: unknown): boolean {
  return typeof value === 'string' && v.UUID_REGEX.test(value);
}

export function isTimestamp(value: unknown): boolean {
  return typeof value === 'string' && TIMESTAMP_PATTERN.test(value);
}

const idSchema = v.custom<string>(isId);
const timeOfDaySchema = v.pipe(v.string(), v.isoTime());
export const timestampSchema = v.custom<string>(isTimestamp, 'Not a valid time.');
export const dateSchema = v.pipe(v.string(), v.check(isCalendarDate, 'Choose a date.'));

export const projectSchema = v.object({
  id: idSchema,
  name: createTextSchema(MAX_NAME_LENGTH, 'Give the project a name.'),
  unit: createTextSchema(MAX_UNIT_LENGTH, 'Enter a unit, such as pages.'),
  totalAmount: createIntegerSchema(1, MAX_AMOUNT),
  initialDone: createIntegerSchema(0, MAX_AMOUNT),
  startDate: dateSchema,
  baselineDate: dateSchema,
  deadline: dateSchema,
  weeklyOff: v.pipe(
    v.array(createIntegerSchema(0, 6)),
    v.maxLength(6, 'Keep at least one workday a week.'),
  ),
  offDates: v.pipe(
    v.array(dateSchema),
    v.maxLength(
      MAX_OFF_DATE_COUNT,
      () => `A project can have up to ${MAX_OFF_DATE_COUNT.toLocaleString()} other days off.`,
    ),
  ),
  bufferDays: createIntegerSchema(0, MAX_BUFFER_DAYS),
  dailyCap: v.nullable(createIntegerSchema(1, MAX_AMOUNT)),
  priority: v.picklist(PRIORITIES),
  isFocus: v.boolean(),
  status: v.picklist(['active', 'completed', 'archived']),
  completedDate: v.nullable(dateSchema),
  reminderEnabled: v.boolean(),
  reminderTime: timeOfDaySchema,
  /** The mode in which the entry sheet opens: the one that was last used to log progress. */
  entryMode: v.picklist(['add', 'set']),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const entrySchema = v.object({
  id: idSchema,
  projectId: idSchema,
  amount: v.pipe(
    createIntegerSchema(-MAX_AMOUNT, MAX_AMOUNT),
    v.notValue(0, 'Enter an amount other than 0.'),
  ),
  date: dateSchema,
  note: v.nullable(createTextSchema(MAX_NOTE_LENGTH, 'A note cannot be blank.')),
  createdAt: timestampSchema,
});

export const settingsSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  weekStart: v.picklist([0, 1]),
  notificationsEnabled: v.boolean(),
  defaultReminderTime: timeOfDaySchema,
  themeMode: v.picklist(THEME_MODES),
  accent: v.picklist(ACCENT_NAMES),
});

export const scheduledNotificationSchema = v.object({
  projectId: idSchema,
  notificationId: v.string(),
  fireAt: timestampSchema,
  kind: v.picklist(['daily', 'risk']),
});

export type Project = v.InferOutput<typeof projectSchema>;
export type ProgressEntry = v.InferOutput<typeof entrySchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;
export type ScheduledNotification = v.InferOutput<typeof scheduledNotificationSchema>;

export type Priority = Project['priority'];
export type WeekStart = Settings['weekStart'];
export type AccentName = Settings['accent'];
export type ReminderKind = ScheduledNotification['kind'];
