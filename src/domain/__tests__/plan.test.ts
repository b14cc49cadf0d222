import {
  buildTrackedProject,
  FRIDAY,
  MONDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/factories';
import type { TrackedProject } from '../appData';
import type { CalendarDate } from '../calendar';
import { computePlan } from '../plan';
import { buildBehindProject, buildLoggedProject, SATURDAY, WEEKEND } from './examples';

function computePlanOn(today: CalendarDate, { project, entries }: TrackedProject) {
  return computePlan(project, entries, today);
}

describe('daily target', () => {
  it('spreads 50 over five workdays as 10 a day', () => {
    const tracked = buildTrackedProject();

    expect(computePlanOn(MONDAY, tracked)).toMatchObject({
      done: 0,
      remaining: 50,
      effectiveDeadline: FRIDAY,
      workdaysLeft: 5,
      loggedToday: 0,
      todayTarget: 10,
      remainingToday: 10,
      requiredPace: 10,
      baselinePace: 10,
      actualPace: null,
      forecastDate: null,
      catchUpExtra: 0,
      capExcess: 0,
      risk: 'onTrack',
    });
  });

  it('leaves nothing for today once two entries meet the target', () => {
    const tracked = buildTrackedProject({}, [{ amount: 5 }, { amount: 5 }]);

    expect(computePlanOn(MONDAY, tracked)).toMatchObject({
      done: 10,
      remaining: 40,
      loggedToday: 10,
      todayTarget: 10,
      remainingToday: 0,
      requiredPace: 10,
      actualPace: 10,
      forecastDate: FRIDAY,
      risk: 'onTrack',
    });
  });

  it('rounds the target up when a specific day off removes a workday', () => {
    const tracked = buildTrackedProject({ offDates: [WEDNESDAY] });

    expect(computePlanOn(MONDAY, tracked)).toMatchObject({
      workdaysLeft: 4,
      todayTarget: 13,
      remainingToday: 13,
      baselinePace: 13,
      risk: 'onTrack',
    });
  });

  it('finishes one workday early with a buffer day', () => {
    const tracked = buildTrackedProject({ totalAmount: 40, bufferDays: 1 });

    expect(computePlanOn(MONDAY, tracked)).toMatchObject({
      effectiveDeadline: THURSDAY,
      workdaysLeft: 4,
      todayTarget: 10,
      baselinePace: 10,
      risk: 'onTrack',
    });
  });

  it('counts the buffer from the last workday when the deadline is a day off', () => {
    const tracked = buildTrackedProject({ deadline: SATURDAY, weeklyOff: WEEKEND, bufferDays: 1 });

    expect(computePlanOn(MONDAY, tracked)).toMatchObject({
      effectiveDeadline: THURSDAY,
      workdaysLeft: 4,
      todayTarget: 13,
      baselinePace: 13,
      risk: 'onTrack',
    });
  });

  it('has no target before a future start', () => {
    const tracked = buildTrackedProject({ startDate: THURSDAY });

    expect(computePlanOn(MONDAY, tracked)).toMatchObject({
      workdaysLeft: 2,
      todayTarget: 0,
      remainingToday: 0,
      requiredPace: 25,
      baselinePace: 25,
      risk: 'onTrack',
    });
  });

  it('lowers the first target by work done before a future start', () => {
    const tracked = buildLoggedProject({ startDate: THURSDAY }, { [MONDAY]: 5, [TUESDAY]: 5 });

    expect(computePlanOn(TUESDAY, tracked)).toMatchObject({
      done: 10,
      loggedToday: 5,
      todayTarget: 0,
      requiredPace: 20,
      baselinePace: 20,
      actualPace: 5,
      forecastDate: '2027-01-21',
      risk: 'onTrack',
    });
  });

  it('asks for all that remains on the deadline', () => {
    const tracked = buildLoggedProject(
      {},
      { [MONDAY]: 10, [TUESDAY]: 10, [WEDNESDAY]: 10, [THURSDAY]: 10 },
    );

    expect(computePlanOn(FRIDAY, tracked)).toMatchObject({
      remaining: 10,
      workdaysLeft: 1,
      todayTarget: 10,
      baselinePace: 10,
      forecastDate: FRIDAY,
      risk: 'onTrack',
    });
  });

  it('applies a correction to the earlier day that it cancels', () => {
    const tracked = buildLoggedProject({}, { [MONDAY]: 40, [TUESDAY]: -30 });

    expect(computePlanOn(TUESDAY, tracked)).toMatchObject({
      done: 10,
      loggedToday: 0,
      todayTarget: 10,
      remainingToday: 10,
      actualPace: 10,
      forecastDate: FRIDAY,
      risk: 'onTrack',
    });
  });

  it("counts an entry dated after today as today's", () => {
    const tracked = buildLoggedProject({}, { [TUESDAY]: 10 });

    expect(computePlanOn(MONDAY, tracked)).toMatchObject({
      done: 10,
      loggedToday: 10,
      remainingToday: 0,
      actualPace: 10,
      forecastDate: FRIDAY,
      risk: 'onTrack',
    });
  });
});

describe('baseline', () => {
  it('asks for a catch-up after a past start with nothing done', () => {
    const tracked = buildTrackedProject();

    expect(computePlanOn(WEDNESDAY, tracked)).toMatchObject({
      workdaysLeft: 3,
      todayTarget: 17,
      baselinePace: 10,
      catchUpExtra: 7,
      risk: 'atRisk',
    });
  });

  it('is on track when entered midway with work already done', () => {
    const tracked = buildTrackedProject({ initialDone: 20, baselineDate: WEDNESDAY });

    expect(computePlanOn(WEDNESDAY, tracked)).toMatchObject({
      done: 20,
      workdaysLeft: 3,
      todayTarget: 10,
      baselinePace: 10,
      catchUpExtra: 0,
      risk: 'onTrack',
    });
  });

  it('ignores a month without progress before the deadline was moved', () => {
    const tracked = buildLoggedProject(
      { totalAmount: 100, baselineDate: '2027-02-10', deadline: '2027-02-19' },
      { '2027-02-10': 10 },
    );

    expect(computePlanOn('2027-02-11', tracked)).toMatchObject({
      workdaysLeft: 9,
      todayTarget: 10,
      baselinePace: 10,
      actualPace: 10,
      forecastDate: '2027-02-19',
      catchUpExtra: 0,
      risk: 'onTrack',
    });
  });
});

describe('pace and forecast', () => {
  it('does not flag the slow forecast of a partial first day', () => {
    const tracked = buildLoggedProject({}, { [MONDAY]: 1 });

    expect(computePlanOn(MONDAY, tracked)).toMatchObject({
      loggedToday: 1,
      remainingToday: 9,
      actualPace: 1,
      forecastDate: '2027-03-01',
      risk: 'onTrack',
    });
  });

  it('keeps the pace before anything is logged on the second Monday', () => {
    const tracked = buildLoggedProject(
      { totalAmount: 60_000, deadline: '2027-04-02', weeklyOff: WEEKEND },
      { [MONDAY]: 1000, [TUESDAY]: 1000, [WEDNESDAY]: 1000, [THURSDAY]: 1000, [FRIDAY]: 1000 },
    );

    expect(computePlanOn('2027-01-18', tracked)).toMatchObject({
      workdaysLeft: 55,
      todayTarget: 1000,
      baselinePace: 1000,
      actualPace: 1000,
      forecastDate: '2027-04-02',
      risk: 'onTrack',
    });
  });

  it('is at risk when a workday has passed without any entry', () => {
    const tracked = buildTrackedProject({ totalAmount: 21, deadline: '2027-01-30' });

    expect(computePlanOn(TUESDAY, tracked)).toMatchObject({
      todayTarget: 2,
      baselinePace: 2,
      catchUpExtra: 0,
      actualPace: null,
      forecastDate: null,
      risk: 'atRisk',
    });
  });

  it('has a pace of 0 and no forecast after a week without progress', () => {
    const tracked = buildLoggedProject(
      { totalAmount: 21, deadline: '2027-01-30' },
      { [MONDAY]: 2 },
    );

    expect(computePlanOn('2027-01-19', tracked)).toMatchObject({
      todayTarget: 2,
      catchUpExtra: 0,
      actualPace: 0,
      forecastDate: null,
      risk: 'atRisk',
    });
  });

  it('has no forecast date beyond 3 years', () => {
    const tracked = buildLoggedProject(
      { totalAmount: 60_000, deadline: '2027-04-02', weeklyOff: WEEKEND },
      { [MONDAY]: 10 },
    );

    expect(computePlanOn(TUESDAY, tracked)).toMatchObject({
      todayTarget: 1017,
      actualPace: 10,
      forecastDate: null,
      catchUpExtra: 17,
      risk: 'atRisk',
    });
  });

  it('takes exactly 3 workdays for 1 unit at a pace of 1/3', () => {
    const tracked = buildLoggedProject({ totalAmount: 2, deadline: '2027-01-31' }, { [MONDAY]: 1 });

    expect(computePlanOn(THURSDAY, tracked)).toMatchObject({
      remaining: 1,
      todayTarget: 1,
      actualPace: 1 / 3,
      forecastDate: SATURDAY,
      risk: 'onTrack',
    });
  });
});

describe('risk', () => {
  it('is at risk when behind plan', () => {
    const tracked = buildBehindProject();

    expect(computePlanOn(WEDNESDAY, tracked)).toMatchObject({
      done: 39,
      remaining: 81,
      effectiveDeadline: '2027-01-27',
      workdaysLeft: 11,
      loggedToday: 5,
      todayTarget: 8,
      remainingToday: 3,
      requiredPace: 8,
      baselinePace: 7,
      actualPace: 3.8,
      forecastDate: '2027-02-12',
      catchUpExtra: 1,
      capExcess: 0,
      risk: 'atRisk',
    });
  });

  it('is late when the target exceeds the cap', () => {
    const tracked = buildTrackedProject({ offDates: [WEDNESDAY], dailyCap: 10 });

    expect(computePlanOn(MONDAY, tracked)).toMatchObject({
      todayTarget: 13,
      capExcess: 3,
      catchUpExtra: 0,
      risk: 'late',
    });
  });

  it('still exceeds the cap on a day off', () => {
    const tracked = buildTrackedProject({ offDates: [WEDNESDAY], dailyCap: 10 });

    expect(computePlanOn(WEDNESDAY, tracked)).toMatchObject({
      workdaysLeft: 2,
      todayTarget: 0,
      requiredPace: 25,
      baselinePace: 13,
      catchUpExtra: 12,
      capExcess: 15,
      risk: 'late',
    });
  });

  it('is late when no workday is left', () => {
    const tracked = buildLoggedProject(
      { deadline: SATURDAY, weeklyOff: WEEKEND },
      { [MONDAY]: 40 },
    );

    expect(computePlanOn(SATURDAY, tracked)).toMatchObject({
      workdaysLeft: 0,
      todayTarget: 0,
      requiredPace: 10,
      actualPace: 8,
      forecastDate: '2027-01-19',
      catchUpExtra: 0,
      risk: 'late',
    });
  });

  it('is overdue the day after the deadline', () => {
    const tracked = buildLoggedProject({}, { [MONDAY]: 40 });

    expect(computePlanOn(SATURDAY, tracked)).toMatchObject({
      effectiveDeadline: SATURDAY,
      workdaysLeft: 1,
      todayTarget: 10,
      baselinePace: 9,
      actualPace: 8,
      forecastDate: '2027-01-17',
      catchUpExtra: 1,
      risk: 'overdue',
    });
  });
});

describe('dayState', () => {
  it.each([
    ['working', MONDAY, buildTrackedProject()],
    ['targetMet', MONDAY, buildLoggedProject({}, { [MONDAY]: 10 })],
    ['finished', MONDAY, buildLoggedProject({}, { [MONDAY]: 50 })],
    ['dayOff', MONDAY, buildTrackedProject({ offDates: [MONDAY] })],
    ['notStarted', MONDAY, buildTrackedProject({ startDate: TUESDAY })],
    ['inBuffer', FRIDAY, buildTrackedProject({ bufferDays: 1 })],
    ['overdue', SATURDAY, buildTrackedProject()],
  ])('is %s', (expectedState, today, tracked) => {
    expect(computePlanOn(today, tracked).dayState).toBe(expectedState);
  });
});

describe('nextWorkday', () => {
  it('skips days off', () => {
    const tracked = buildTrackedProject({ offDates: [TUESDAY] });

    expect(computePlanOn(MONDAY, tracked).nextWorkday).toBe(WEDNESDAY);
  });

  it('is null on the deadline', () => {
    expect(computePlanOn(FRIDAY, buildTrackedProject()).nextWorkday).toBeNull();
  });
});
