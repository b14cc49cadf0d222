import type { TrackedProject } from './appData';
import { type Baseline, computeBaseline } from './baseline';
import {
  addDays,
  type CalendarDate,
  type DayNumber,
  listDates,
  toCalendarDate,
  toDayNumber,
} from './calendar';
import { type Ledger, sumDailyAmounts, sumLoggedAmounts } from './ledger';
import type { Plan } from './plan';
import { getLedger, getPlan } from './projectPlans';
import type { Project } from './schemas';
import { countWorkdays, getSchedule, isWorkday, type Schedule } from './workdays';

const RECENT_DAY_COUNT = 14;
const MAX_SEGMENT_COUNT = 58;
/** How far a late forecast may extend the date axis, as a share of the rest of the axis. */
const MAX_FORECAST_OVERRUN = 0.5;

export interface RecentBar {
  date: CalendarDate;
  /** The signed sum of the day's entries, as logged. */
  amount: number;
  isDayOff: boolean;
}

/** `x` runs from the start of `firstDate` to the end of `lastDate`, `y` from 0 to the total. */
export interface ChartPoint {
  x: number;
  y: number;
}

/** Every coordinate is in 0..1. A day's amount, `todayX` and `deadlineX` lie at the end of the day. */
export interface ProgressChart {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  done: ChartPoint[];
  planned: ChartPoint[];
  /** Empty without a pace. It ends below the total when the axis is too short for it. */
  forecast: ChartPoint[];
  todayX: number;
  deadlineX: number;
}

/** The done amount at the end of `day`. */
interface Sample {
  day: DayNumber;
  amount: number;
}

/** The 14 days that end on `today`, oldest first. */
export function getRecentBars(
  { project, entries }: TrackedProject,
  today: CalendarDate,
): RecentBar[] {
  const schedule = getSchedule(project);
  return listDates(addDays(today, 1 - RECENT_DAY_COUNT), today).map((date) => ({
    date,
    amount: sumLoggedAmounts(entries, date, today),
    isDayOff: !isWorkday(schedule, toDayNumber(date)),
  }));
}

/** Samples every day of a short range, and evenly spaced days of a long one, both ends included. */
function sampleDays(
  first: DayNumber,
  last: DayNumber,
  getAmount: (day: DayNumber) => number,
): Sample[] {
  const segmentCount = Math.min(MAX_SEGMENT_COUNT, last - first);
  const step = (last - first) / Math.max(1, segmentCount);
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const day = first + Math.round(index * step);
    return { day, amount: getAmount(day) };
  });
}

/** Uses daily amounts, so a correction lowers the day it corrects and the line never falls. */
function sampleDone(plan: Plan, ledger: Ledger, firstDay: DayNumber, today: CalendarDate) {
  const getAmount = (day: DayNumber) =>
    plan.done - sumDailyAmounts(ledger, toCalendarDate(day + 1), today);
  return sampleDays(firstDay - 1, toDayNumber(today), getAmount);
}

/** Rises evenly on workdays and is flat on days off: 0, 25, 25, 50 over three days with one off. */
function samplePlanned(totalAmount: number, baseline: Baseline, schedule: Schedule): Sample[] {
  const { firstDay, lastDay, startAmount, workdayCount } = baseline;
  const amountPerWorkday = (totalAmount - startAmount) / Math.max(1, workdayCount);
  return sampleDays(firstDay - 1, lastDay, (day) =>
    day === lastDay
      ? totalAmount
      : startAmount + amountPerWorkday * countWorkdays(schedule, firstDay, day),
  );
}

/** Continues the done line at the actual pace until the forecast date, or else until `maxDay`. */
function sampleForecast(
  project: Project,
  plan: Plan,
  schedule: Schedule,
  { todayDay, maxDay }: { todayDay: DayNumber; maxDay: DayNumber },
): Sample[] {
  const pace = plan.actualPace ?? 0;
  if (pace === 0 || plan.remaining === 0 || project.status !== 'active') return [];
  const forecastDay = plan.forecastDate === null ? Infinity : toDayNumber(plan.forecastDate);
  const lastDay = Math.min(forecastDay, maxDay);
  const firstLaterDay = Math.max(todayDay + 1, toDayNumber(project.startDate));
  const todayContribution = plan.todayTarget > 0 ? Math.max(0, pace - plan.loggedToday) : 0;
  const getAmount = (day: DayNumber) =>
    plan.done + todayContribution + pace * countWorkdays(schedule, firstLaterDay, day);
  return [
    { day: todayDay, amount: plan.done },
    ...sampleDays(Math.min(todayDay + 1, lastDay), lastDay, getAmount),
  ];
}

/** The cumulative chart of the whole project. For a completed one, `today` is its `completedDate`. */
export function getProgressChart(tracked: TrackedProject, today: CalendarDate): ProgressChart {
  const { project, entries } = tracked;
  const { totalAmount } = project;
  const plan = getPlan(tracked, today);
  const ledger = getLedger(entries, today);
  const schedule = getSchedule(project);
  const baseline = computeBaseline(project, ledger, today, schedule);

  const todayDay = toDayNumber(today);
  const deadlineDay = toDayNumber(project.deadline);
  const firstDay = Math.min(
    toDayNumber(project.startDate),
    toDayNumber(ledger.firstEntryDate ?? today),
    baseline.firstDay,
  );
  const projectEndDay = Math.max(deadlineDay, todayDay, baseline.lastDay);
  const maxDay = projectEndDay + Math.ceil((projectEndDay - firstDay + 1) * MAX_FORECAST_OVERRUN);
  const forecast = sampleForecast(project, plan, schedule, { todayDay, maxDay });
  const lastDay = Math.max(projectEndDay, ...forecast.map(({ day }) => day));

  const toX = (day: DayNumber) => (day - firstDay + 1) / (lastDay - firstDay + 1);
  const toPoint = ({ day, amount }: Sample): ChartPoint => ({
    x: toX(day),
    y: Math.min(1, Math.max(0, amount / totalAmount)),
  });
  return {
    firstDate: toCalendarDate(firstDay),
    lastDate: toCalendarDate(lastDay),
    done: sampleDone(plan, ledger, firstDay, today).map(toPoint),
    planned: samplePlanned(totalAmount, baseline, schedule).map(toPoint),
    forecast: forecast.map(toPoint),
    todayX: toX(todayDay),
    deadlineX: toX(deadlineDay),
  };
}
