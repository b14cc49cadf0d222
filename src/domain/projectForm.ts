import { parseAmount } from './amount';
import { type AppData, findFocusProject, type Moment, type TrackedProject } from './appData';
import type { CalendarDate } from './calendar';
import { sumProgress } from './entries';
import { WHOLE_NUMBER_MESSAGE } from './forms';
import { getLedger } from './projectPlans';
import {
  findAmountFailure,
  findScheduleFailure,
  getReplanDate,
  listSchemaFailures,
} from './projectRules';
import { createFailure, type Failure } from './result';
import { type Project, projectSchema } from './schemas';

export interface ProjectFormValues extends Pick<
  Project,
  | 'name'
  | 'unit'
  | 'startDate'
  | 'weeklyOff'
  | 'offDates'
  | 'bufferDays'
  | 'priority'
  | 'isFocus'
  | 'reminderEnabled'
  | 'reminderTime'
> {
  totalAmount: string;
  done: string;
  /** The done amount when the form opened. `initialDone` moves by the distance from it. */
  originalDone: number;
  /** Empty until the user chooses one. */
  deadline: CalendarDate;
  dailyCap: string;
  /** The chosen days off that saving also adds to the other active projects. */
  sharedOffDates: CalendarDate[];
}

export interface ProjectFormResult {
  /** Valid only when `failures` is empty. */
  project: Project;
  failures: Failure[];
}

const SCHEDULE_FIELDS = ['startDate', 'deadline', 'weeklyOff', 'offDates', 'bufferDays'];
const AMOUNT_FIELDS = ['totalAmount', 'done'];

export function createNewFormValues(data: AppData, today: CalendarDate): ProjectFormValues {
  return {
    name: '',
    unit: 'pages',
    totalAmount: '',
    done: '',
    originalDone: 0,
    startDate: today,
    deadline: '',
    weeklyOff: [],
    offDates: [],
    sharedOffDates: [],
    bufferDays: 0,
    dailyCap: '',
    priority: 'normal',
    isFocus: findFocusProject(data) === undefined,
    reminderEnabled: false,
    reminderTime: data.settings.defaultReminderTime,
  };
}

/** The values that a project shares with its duplicate. */
function getReusableValues(project: Project) {
  const { name, unit, weeklyOff, bufferDays, priority, reminderEnabled, reminderTime } = project;
  return {
    name,
    unit,
    totalAmount: String(project.totalAmount),
    weeklyOff,
    bufferDays,
    dailyCap: project.dailyCap === null ? '' : String(project.dailyCap),
    priority,
    reminderEnabled,
    reminderTime,
  };
}

export function createDuplicateFormValues(
  source: Project,
  data: AppData,
  today: CalendarDate,
): ProjectFormValues {
  return {
    ...createNewFormValues(data, today),
    ...getReusableValues(source),
    reminderEnabled: source.reminderEnabled && data.settings.notificationsEnabled,
  };
}

export function createEditFormValues(tracked: TrackedProject): ProjectFormValues {
  const { startDate, deadline, offDates, isFocus } = tracked.project;
  const done = sumProgress(tracked);
  return {
    ...getReusableValues(tracked.project),
    done: String(done),
    originalDone: done,
    startDate,
    deadline,
    offDates,
    sharedOffDates: [],
    isFocus,
  };
}

/**
 * A new plan has a new baseline: 50 pages from Monday to Friday, entered on Wednesday with 20 done,
 * is measured from Wednesday and so is on track at 10 a day.
 */
function getBaselineDate(
  project: Pick<Project, 'startDate' | 'deadline' | 'totalAmount' | 'initialDone'>,
  previous: Project | null,
  done: number,
  today: CalendarDate,
): CalendarDate {
  const replanDate = getReplanDate(project.startDate, today);
  const creationDate = done > 0 ? replanDate : project.startDate;
  if (!previous) return creationDate;
  const isReplanned =
    project.deadline !== previous.deadline ||
    project.totalAmount !== previous.totalAmount ||
    project.initialDone !== previous.initialDone;
  if (isReplanned) return replanDate;
  return project.startDate === previous.startDate ? previous.baselineDate : creationDate;
}

/** Keeps the first failure of each field, and adds the cross-field ones that can be checked. */
function listFailures(
  project: Project,
  previous: TrackedProject | null,
  inputFailures: Failure[],
  today: CalendarDate,
): Failure[] {
  const fieldFailures = [
    ...inputFailures,
    // `baselineDate` and `initialDone` are derived, so other rules report on their sources.
    ...listSchemaFailures(projectSchema, project).filter(
      ({ field }) => field !== 'baselineDate' && field !== 'initialDone',
    ),
  ];
  const loggedAmount = previous ? getLedger(previous.entries, today).netAmount : 0;
  const areValid = (fields: string[]) =>
    fieldFailures.every(({ field }) => !fields.includes(field ?? ''));
  return [
    ...fieldFailures,
    areValid(AMOUNT_FIELDS) && findAmountFailure(project, loggedAmount),
    areValid(SCHEDULE_FIELDS) && findScheduleFailure(project, previous?.project ?? null, today),
  ]
    .filter((failure) => !!failure)
    .filter(
      (failure, index, all) => all.findIndex(({ field }) => field === failure.field) === index,
    );
}

/**
 * Builds the project that `values` describe and lists what is wrong with it.
 *
 * @param previous The project being edited, or null for a new one, which gets `newId`.
 */
export function parseProjectForm(
  values: ProjectFormValues,
  previous: TrackedProject | null,
  newId: string,
  { today, timestamp }: Moment,
): ProjectFormResult {
  const inputFailures: Failure[] = [];
  const parseField = (field: 'totalAmount' | 'done' | 'dailyCap') => {
    const amount = parseAmount(values[field]);
    if (amount === null || amount < 0)
      inputFailures.push(createFailure(WHOLE_NUMBER_MESSAGE, field));
    return amount ?? 0;
  };
  const totalAmount = parseField('totalAmount');
  const done = values.done.trim() === '' ? 0 : parseField('done');
  const dailyCap = values.dailyCap.trim() === '' ? null : parseField('dailyCap');

  const previousProject = previous?.project ?? null;
  const planFields = {
    totalAmount,
    initialDone: (previousProject?.initialDone ?? 0) + done - values.originalDone,
    startDate: values.startDate,
    deadline: values.deadline,
  };
  const status = previousProject?.status ?? 'active';
  const project: Project = {
    id: previousProject?.id ?? newId,
    name: values.name.trim(),
    unit: values.unit.trim(),
    ...planFields,
    baselineDate: getBaselineDate(planFields, previousProject, done, today),
    weeklyOff: [...values.weeklyOff].sort(),
    offDates: [...values.offDates].sort(),
    bufferDays: values.bufferDays,
    dailyCap,
    priority: values.priority,
    isFocus: values.isFocus && status === 'active',
    status,
    completedDate: previousProject?.completedDate ?? null,
    reminderEnabled: values.reminderEnabled,
    reminderTime: values.reminderTime,
    entryMode: previousProject?.entryMode ?? 'add',
    createdAt: previousProject?.createdAt ?? timestamp,
    updatedAt: timestamp,
  };
  return { project, failures: listFailures(project, previous, inputFailures, today) };
}
