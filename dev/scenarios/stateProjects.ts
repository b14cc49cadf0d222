// One project for each state of a plan at `SAMPLE_NOW`.
import { listDates } from '../../src/domain/calendar';
import type { Project } from '../../src/domain/schemas';
import {
  buildTrackedProject,
  FRIDAY,
  MONDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../test/factories';
import { createEntry } from './sampleProjects';

/** 50 pages from Monday to Friday, with one entry for each date of `amountsByDate`. */
function buildEssay(overrides: Partial<Project>, amountsByDate: Record<string, number> = {}) {
  return buildTrackedProject(
    overrides,
    Object.entries(amountsByDate).map(([date, amount]) => createEntry(date, '10:30', amount)),
  );
}

export function createUnloggedProject() {
  return buildEssay({ startDate: WEDNESDAY, deadline: '2027-01-17' });
}

export function createEarlyEstimateProject() {
  return buildEssay({ startDate: WEDNESDAY, deadline: '2027-01-17' }, { [WEDNESDAY]: 4 });
}

export function createAheadProject() {
  return buildEssay({ deadline: '2027-01-20' }, { [MONDAY]: 9, [TUESDAY]: 11 });
}

/** Re-planned yesterday after a slow week, and meeting the new target. */
export function createRecoveringProject() {
  return buildEssay(
    { totalAmount: 124, startDate: '2027-01-04', baselineDate: TUESDAY, deadline: '2027-01-21' },
    { '2027-01-04': 4, [TUESDAY]: 12, [WEDNESDAY]: 12 },
  );
}

export function createDayOffProject() {
  return buildEssay({ offDates: [WEDNESDAY] }, { [MONDAY]: 13, [TUESDAY]: 13 });
}

export function createFutureProject() {
  return buildEssay({
    name: 'Manual translation',
    totalAmount: 300,
    startDate: '2027-02-01',
    deadline: '2027-02-26',
    weeklyOff: [0, 6],
  });
}

export function createInBufferProject() {
  return buildEssay({ bufferDays: 3 }, { [MONDAY]: 20, [TUESDAY]: 18 });
}

export function createDueTodayProject() {
  return buildEssay({ deadline: WEDNESDAY }, { [MONDAY]: 17, [TUESDAY]: 17 });
}

export function createNoWorkdaysProject() {
  return buildEssay({ offDates: [WEDNESDAY, THURSDAY, FRIDAY] }, { [MONDAY]: 20, [TUESDAY]: 18 });
}

export function createOverdueProject() {
  return buildEssay(
    { name: 'Grant application', startDate: '2027-01-04', deadline: '2027-01-10' },
    { '2027-01-04': 8, '2027-01-06': 7, '2027-01-08': 9, [MONDAY]: 8 },
  );
}

/** 2 pages remain. */
export function createNearlyFinishedProject() {
  return buildEssay({}, { [MONDAY]: 24, [TUESDAY]: 24 });
}

export function createFinishedProject() {
  return buildEssay({}, { [MONDAY]: 20, [TUESDAY]: 20, [WEDNESDAY]: 10 });
}

/** At risk with a pace of 0, and at 1 a day no change would lower its target. */
export function createStalledProject() {
  return buildEssay({ startDate: '2026-12-14', deadline: '2027-03-01' }, { '2026-12-15': 40 });
}

export function createSlowProject() {
  return buildEssay(
    { name: 'Novel draft', unit: 'words', totalAmount: 80_000, deadline: '2027-06-30' },
    { [MONDAY]: 40, [TUESDAY]: 25 },
  );
}

/** Late: 13 a day against a limit of 10, with one specific day off that it could work. */
export function createCappedProject() {
  return buildEssay({
    startDate: WEDNESDAY,
    deadline: '2027-01-17',
    offDates: [FRIDAY],
    dailyCap: 10,
  });
}

/** Late, unless it works on Saturdays. */
export function createWeekendOffProject() {
  return buildEssay({
    startDate: WEDNESDAY,
    deadline: '2027-01-19',
    weeklyOff: [0, 6],
    dailyCap: 9,
  });
}

/** At risk, although its pace supports the higher target. */
export function createLateStartProject() {
  return buildEssay({}, { [TUESDAY]: 13 });
}

export function createNegativeDayProject() {
  return buildEssay({}, { [MONDAY]: 40, [TUESDAY]: -30, [WEDNESDAY]: 6 });
}

export function createThreeDayProject() {
  return buildEssay(
    { name: 'Slide deck', unit: 'slides', totalAmount: 18, startDate: TUESDAY, deadline: THURSDAY },
    { [TUESDAY]: 6, [WEDNESDAY]: 2 },
  );
}

export function createThreeYearProject() {
  const startDate = '2025-10-01';
  return buildTrackedProject(
    {
      name: 'Dissertation',
      unit: 'words',
      totalAmount: 100_000,
      startDate,
      deadline: '2028-09-30',
    },
    listDates(startDate, TUESDAY)
      .filter((_, index) => index % 3 === 0)
      .map((date, index) => createEntry(date, '18:00', 180 + ((index * 37) % 160))),
  );
}

/** 50,000 words over 30 days. */
export function createWritingMonthProject() {
  return buildEssay({
    name: 'Novel draft',
    unit: 'words',
    totalAmount: 50_000,
    startDate: WEDNESDAY,
    deadline: '2027-02-11',
  });
}
