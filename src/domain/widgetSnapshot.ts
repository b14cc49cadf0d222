import * as v from 'valibot';

import { type AppData, findFocusProject, type Moment } from './appData';
import { addDays } from './calendar';
import { DAY_STATES, RISK_LEVELS } from './plan';
import { type DatedPlan, getPlan, listPlansWithoutProgress } from './projectPlans';
import { ACCENT_NAMES, dateSchema, timestampSchema } from './schemas';

/** How many days a widget stays correct without the app being opened, today included. */
const WIDGET_DAY_COUNT = 14;

const amountSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

const widgetDaySchema = v.object({
  date: dateSchema,
  dayState: v.picklist(DAY_STATES),
  risk: v.picklist(RISK_LEVELS),
  remainingToday: amountSchema,
  todayTarget: amountSchema,
  requiredPace: amountSchema,
  nextWorkday: v.nullable(dateSchema),
});

export const widgetSnapshotSchema = v.object({
  projectId: v.nullable(v.string()),
  name: v.string(),
  remainingToday: amountSchema,
  todayTarget: amountSchema,
  risk: v.picklist(RISK_LEVELS),
  deadline: dateSchema,
  generatedAt: timestampSchema,
  unit: v.string(),
  done: amountSchema,
  totalAmount: amountSchema,
  accent: v.picklist(ACCENT_NAMES),
  days: v.array(widgetDaySchema),
});

/** The focus project's plan on one date, if nothing is logged before then. */
export type WidgetDay = v.InferOutput<typeof widgetDaySchema>;

/**
 * Everything the widgets show. `remainingToday`, `todayTarget` and `risk` hold on the day of
 * `generatedAt` only, so the widgets read them from the element of `days` for the current date.
 */
export type WidgetSnapshot = v.InferOutput<typeof widgetSnapshotSchema>;

function toWidgetDay({ date, plan }: DatedPlan): WidgetDay {
  const { dayState, risk, remainingToday, todayTarget, requiredPace, nextWorkday } = plan;
  return { date, dayState, risk, remainingToday, todayTarget, requiredPace, nextWorkday };
}

function createEmptySnapshot(data: AppData, moment: Moment): WidgetSnapshot {
  return {
    projectId: null,
    name: '',
    remainingToday: 0,
    todayTarget: 0,
    risk: 'onTrack',
    deadline: moment.today,
    generatedAt: moment.timestamp,
    unit: '',
    done: 0,
    totalAmount: 0,
    accent: data.settings.accent,
    days: [],
  };
}

/** For 50 pages from Monday to Friday with 10 logged on Monday, `days` has 0, 10, 14… to go. */
export function createWidgetSnapshot(data: AppData, moment: Moment): WidgetSnapshot {
  const tracked = findFocusProject(data);
  if (!tracked) return createEmptySnapshot(data, moment);

  const { project } = tracked;
  const plan = getPlan(tracked, moment.today);
  const lastDate = addDays(moment.today, WIDGET_DAY_COUNT - 1);
  return {
    projectId: project.id,
    name: project.name,
    remainingToday: plan.remainingToday,
    todayTarget: plan.todayTarget,
    risk: plan.risk,
    deadline: project.deadline,
    generatedAt: moment.timestamp,
    unit: project.unit,
    done: plan.done,
    totalAmount: project.totalAmount,
    accent: data.settings.accent,
    days: listPlansWithoutProgress(tracked, moment.today, lastDate).map(toWidgetDay),
  };
}
