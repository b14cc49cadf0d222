import * as fc from 'fast-check';

import type { TrackedProject } from '../src/domain/appData';
import {
  addDays,
  type CalendarDate,
  getLaterDate,
  toCalendarDate,
  toDayNumber,
} from '../src/domain/calendar';
import type { Project } from '../src/domain/schemas';
import { createSchedule, type DaysOff, findWorkdayFrom } from '../src/domain/workdays';
import { buildProject, buildTrackedProject, type EntryOverrides, MONDAY } from './factories';

const SEED = 20270111;

/** Checks `predicate` on the same generated values in every run. */
export function assertProperty<T>(
  arbitrary: fc.Arbitrary<T>,
  predicate: (value: T) => void,
  runCount = 500,
): void {
  fc.assert(fc.property(arbitrary, predicate), { seed: SEED, numRuns: runCount });
}

export function assertAsyncProperty<T>(
  arbitrary: fc.Arbitrary<T>,
  predicate: (value: T) => Promise<void>,
  runCount = 40,
): Promise<void> {
  return fc.assert(fc.asyncProperty(arbitrary, predicate), { seed: SEED, numRuns: runCount });
}

/** A date from `minOffset` through `maxOffset` days after `MONDAY`. */
export function createDateArbitrary(minOffset: number, maxOffset: number) {
  return fc.integer({ min: minOffset, max: maxOffset }).map((offset) => addDays(MONDAY, offset));
}

export const daysOffArbitrary = fc.record({
  weeklyOff: fc.uniqueArray(fc.integer({ min: 0, max: 6 }), { maxLength: 6 }),
  offDates: fc.uniqueArray(createDateArbitrary(-5, 45), { maxLength: 8 }),
}) satisfies fc.Arbitrary<DaysOff>;

/** A project without progress that is valid on its start date, which is in the week of `MONDAY`. */
export const newProjectArbitrary: fc.Arbitrary<Project> = fc
  .record({
    daysOff: daysOffArbitrary,
    startDate: createDateArbitrary(0, 6),
    totalAmount: fc.oneof(fc.integer({ min: 1, max: 150 }), fc.integer({ min: 1, max: 1_000_000 })),
    bufferDays: fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 4 })),
    extraDayCount: fc.integer({ min: 0, max: 35 }),
  })
  .map(({ daysOff, extraDayCount, ...fields }) => {
    const startDay = toDayNumber(fields.startDate);
    const firstValidDay = findWorkdayFrom(createSchedule(daysOff), startDay, fields.bufferDays + 1);
    const deadline = toCalendarDate(firstValidDay + extraDayCount);
    return buildProject({ ...daysOff, ...fields, deadline });
  });

export interface Scenario {
  tracked: TrackedProject;
  today: CalendarDate;
}

/** An entry whose amount is a percentage of the total, so that it suits a project of any size. */
const entryShareArbitrary = fc.record({
  daysAgo: fc.integer({ min: -1, max: 12 }),
  percentage: fc.integer({ min: -6, max: 15 }),
});

/** Cuts each amount so that the done amount stays within 0..total, as the app does. */
function fitEntries(
  shares: readonly { daysAgo: number; percentage: number }[],
  { totalAmount, initialDone }: Pick<Project, 'totalAmount' | 'initialDone'>,
  today: CalendarDate,
): EntryOverrides[] {
  let done = initialDone;
  return shares.flatMap(({ daysAgo, percentage }, index) => {
    const share = Math.ceil((totalAmount * percentage) / 100);
    const amount = Math.max(-done, Math.min(totalAmount - done, share));
    done += amount;
    const createdAt = `${today}T12:00:${String(index).padStart(2, '0')}.000Z`;
    return amount === 0 ? [] : [{ amount, date: addDays(today, -daysAgo), createdAt }];
  });
}

/** A project in any state, from not started to overdue, with corrections, caps and re-planning. */
export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc
  .record({
    project: newProjectArbitrary,
    today: createDateArbitrary(-2, 40),
    initialPercentage: fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 100 })),
    capPercentage: fc.option(fc.integer({ min: 1, max: 30 }), { freq: 2 }),
    replanDaysAgo: fc.option(fc.integer({ min: 0, max: 10 }), { freq: 2 }),
    shares: fc.array(entryShareArbitrary, { maxLength: 10 }),
  })
  .map(({ project, today, initialPercentage, capPercentage, replanDaysAgo, shares }) => {
    const { totalAmount, startDate } = project;
    const replanDate = replanDaysAgo === null ? startDate : addDays(today, -replanDaysAgo);
    const fields: Project = {
      ...project,
      initialDone: Math.floor((totalAmount * initialPercentage) / 100),
      dailyCap: capPercentage === null ? null : Math.ceil((totalAmount * capPercentage) / 100),
      baselineDate: getLaterDate(startDate, replanDate),
    };
    return { tracked: buildTrackedProject(fields, fitEntries(shares, fields, today)), today };
  });
