import {
  buildTrackedProject,
  FRIDAY,
  MONDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/factories';
import type { TrackedProject } from '../appData';
import { addDays, type CalendarDate, listDates } from '../calendar';
import { MAX_OFF_DATE_COUNT } from '../limits';
import { applyRecoveryChange, listRecoveryOptions, type RecoveryChange } from '../recovery';
import { buildBehindProject, buildLoggedProject, SATURDAY, WEEKEND } from './examples';

/** Each option as the screen shows it: the change, the new daily amount and the new risk. */
function listOutcomes(tracked: TrackedProject, today: CalendarDate) {
  return listRecoveryOptions(tracked, today).map(({ change, plan }) => ({
    ...change,
    requiredPace: plan.requiredPace,
    risk: plan.risk,
  }));
}

function findOutcome(kind: RecoveryChange['kind'], tracked: TrackedProject, today: CalendarDate) {
  return listOutcomes(tracked, today).find((outcome) => outcome.kind === kind);
}

describe('listRecoveryOptions', () => {
  it('offers the buffer, a deadline and a cut to a project behind plan', () => {
    expect(listOutcomes(buildBehindProject(), WEDNESDAY)).toEqual([
      { kind: 'useBuffer', dayCount: 2, requiredPace: 7, risk: 'atRisk' },
      { kind: 'moveDeadline', deadline: '2027-02-16', requiredPace: 4, risk: 'onTrack' },
      { kind: 'cutTotal', totalAmount: 77, requiredPace: 4, risk: 'onTrack' },
    ]);
  });

  it('brings a project that exceeds its cap by 3 within the cap', () => {
    const tracked = buildTrackedProject({ offDates: [WEDNESDAY], dailyCap: 10 });

    expect(listOutcomes(tracked, MONDAY)).toEqual([
      { kind: 'workOffDates', dates: [WEDNESDAY], requiredPace: 10, risk: 'onTrack' },
      { kind: 'moveDeadline', deadline: SATURDAY, requiredPace: 10, risk: 'onTrack' },
      { kind: 'cutTotal', totalAmount: 40, requiredPace: 10, risk: 'onTrack' },
    ]);
  });

  it.each([
    ['on track', buildTrackedProject()],
    ['done', buildTrackedProject({ initialDone: 50 })],
    ['archived', buildTrackedProject({ dailyCap: 5, status: 'archived' })],
  ])('offers nothing to a project that is %s', (_, tracked) => {
    expect(listOutcomes(tracked, MONDAY)).toEqual([]);
  });
});

describe('using the buffer', () => {
  it('uses no more days than the cap needs', () => {
    const tracked = buildTrackedProject({ bufferDays: 3, dailyCap: 17 });

    expect(findOutcome('useBuffer', tracked, MONDAY)).toMatchObject({
      dayCount: 1,
      risk: 'onTrack',
    });
  });

  it('spreads the work over what is left of the buffer from inside it', () => {
    const tracked = buildLoggedProject({ bufferDays: 3 }, { [MONDAY]: 10, [TUESDAY]: 10 });

    expect(findOutcome('useBuffer', tracked, WEDNESDAY)).toMatchObject({
      dayCount: 3,
      requiredPace: 10,
      risk: 'onTrack',
    });
  });
});

describe('working on days off', () => {
  const workSaturdays: RecoveryChange = { kind: 'workWeekday', weekday: 6 };

  it('picks the weekly day off that adds a workday before the deadline', () => {
    const tracked = buildTrackedProject({ deadline: SATURDAY, weeklyOff: WEEKEND, dailyCap: 9 });

    expect(findOutcome('workWeekday', tracked, MONDAY)).toMatchObject({
      weekday: 6,
      requiredPace: 9,
      risk: 'onTrack',
    });
  });

  it('keeps the past occurrences of the weekday as days off', () => {
    expect(applyRecoveryChange(buildBehindProject(), workSaturdays, WEDNESDAY)).toMatchObject({
      weeklyOff: [0],
      offDates: ['2027-01-09'],
    });
  });

  it('keeps today as a day off once it has progress', () => {
    const tracked = buildLoggedProject(
      { deadline: '2027-01-29', weeklyOff: WEEKEND },
      { [SATURDAY]: 5 },
    );

    expect(applyRecoveryChange(tracked, workSaturdays, SATURDAY).offDates).toEqual([SATURDAY]);
  });

  it('keeps only the most recent occurrences when the limit on days off is near', () => {
    const offDates = listDates('2028-01-01', addDays('2028-01-01', MAX_OFF_DATE_COUNT - 3));
    const tracked = buildBehindProject({ startDate: '2026-01-05', offDates });

    expect(applyRecoveryChange(tracked, workSaturdays, WEDNESDAY).offDates).toEqual([
      '2027-01-02',
      '2027-01-09',
      ...offDates,
    ]);
  });

  it('gives up only as many specific days off as needed, the nearest first', () => {
    const tracked = buildTrackedProject({ offDates: [THURSDAY, TUESDAY], dailyCap: 13 });

    expect(findOutcome('workOffDates', tracked, MONDAY)).toMatchObject({ dates: [TUESDAY] });
  });
});

describe('a project without a pace', () => {
  it('is brought back to its original daily amount when it has no entries', () => {
    expect(listOutcomes(buildTrackedProject(), WEDNESDAY)).toEqual([
      { kind: 'moveDeadline', deadline: '2027-01-17', requiredPace: 10, risk: 'onTrack' },
      { kind: 'cutTotal', totalAmount: 30, requiredPace: 10, risk: 'onTrack' },
    ]);
  });

  it('is brought back to its original daily amount, still at risk, at a pace of 0', () => {
    const tracked = buildLoggedProject(
      { totalAmount: 200, deadline: '2027-01-30' },
      { [MONDAY]: 10 },
    );

    expect(listOutcomes(tracked, '2027-01-21')).toEqual([
      { kind: 'moveDeadline', deadline: '2027-02-08', requiredPace: 10, risk: 'atRisk' },
      { kind: 'cutTotal', totalAmount: 110, requiredPace: 10, risk: 'atRisk' },
    ]);
  });

  it('only needs a new baseline when its target has not risen', () => {
    const tracked = buildTrackedProject({ totalAmount: 21, deadline: '2027-01-30' });

    expect(listOutcomes(tracked, TUESDAY)).toEqual([
      { kind: 'acceptTarget', requiredPace: 2, risk: 'onTrack' },
    ]);
  });
});

describe('accepting the target', () => {
  it('comes first when the pace supports the higher target', () => {
    const tracked = buildLoggedProject({}, { [TUESDAY]: 13 });

    expect(listOutcomes(tracked, WEDNESDAY)).toEqual([
      { kind: 'acceptTarget', requiredPace: 13, risk: 'onTrack' },
      { kind: 'moveDeadline', deadline: SATURDAY, requiredPace: 10, risk: 'onTrack' },
      { kind: 'cutTotal', totalAmount: 43, requiredPace: 10, risk: 'onTrack' },
    ]);
  });

  it('is not offered above the cap', () => {
    const tracked = buildLoggedProject({ dailyCap: 12 }, { [TUESDAY]: 13 });

    expect(findOutcome('acceptTarget', tracked, WEDNESDAY)).toBeUndefined();
  });
});

describe('an overdue project', () => {
  it('gets the earliest deadline that fits its pace', () => {
    const tracked = buildLoggedProject({}, { [MONDAY]: 20, [FRIDAY]: 5 });

    expect(listOutcomes(tracked, SATURDAY)).toEqual([
      { kind: 'moveDeadline', deadline: '2027-01-20', requiredPace: 5, risk: 'onTrack' },
    ]);
  });

  it('gets its original daily amount back, however long it has been overdue', () => {
    const tracked = buildLoggedProject({}, { [MONDAY]: 10 });

    expect(listOutcomes(tracked, '2027-03-01')).toEqual([
      { kind: 'moveDeadline', deadline: '2027-03-04', requiredPace: 10, risk: 'atRisk' },
    ]);
  });

  it('gets a deadline that leaves room for its buffer', () => {
    const tracked = buildLoggedProject({ bufferDays: 2 }, { [MONDAY]: 49 });

    expect(findOutcome('moveDeadline', tracked, SATURDAY)).toMatchObject({
      deadline: '2027-01-18',
    });
  });

  it('gets a deadline even when no date within 10 years fits its cap', () => {
    const tracked = buildTrackedProject({ totalAmount: 1_000_000, dailyCap: 1 });

    expect(findOutcome('moveDeadline', tracked, SATURDAY)).toMatchObject({
      deadline: '2027-01-20',
      risk: 'late',
    });
  });
});
