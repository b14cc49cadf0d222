import { assertProperty, type Scenario, scenarioArbitrary } from '../../../test/arbitraries';
import {
  buildEntry,
  buildTrackedProject,
  FRIDAY,
  MONDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/factories';
import type { TrackedProject } from '../appData';
import { type CalendarDate, getMonthStart } from '../calendar';
import { computePlan } from '../plan';
import { type CalendarDay, listCalendarDays } from '../planCalendar';
import { getPlan } from '../projectPlans';
import { buildLoggedProject, SATURDAY, SUNDAY, WEEKEND } from './examples';

const JANUARY = '2027-01-01';

/** `[date, target, runningTotal]` for each day of January that has a target. */
function listTargets(tracked: TrackedProject, today: CalendarDate) {
  return listCalendarDays(tracked, today, JANUARY)
    .filter(({ target }) => target !== null)
    .map(({ date, target, runningTotal }) => [date, target, runningTotal]);
}

/** The days from today through June, which is after every generated deadline. */
function listDaysFromToday({ tracked, today }: Scenario): CalendarDay[] {
  return [0, 1, 2, 3, 4, 5]
    .flatMap((monthOffset) => listCalendarDays(tracked, today, getMonthStart(JANUARY, monthOffset)))
    .filter(({ date }) => date >= today);
}

describe('days', () => {
  it('cover the whole month', () => {
    expect(listCalendarDays(buildTrackedProject(), MONDAY, '2028-02-01')).toHaveLength(29);
  });

  it('mark days off, buffer days and the deadline', () => {
    const tracked = buildTrackedProject({
      deadline: '2027-01-18',
      weeklyOff: WEEKEND,
      bufferDays: 2,
    });

    expect(listCalendarDays(tracked, MONDAY, JANUARY).slice(13, 19)).toMatchObject([
      { date: THURSDAY, isDayOff: false, isBuffer: false, isDeadline: false },
      { date: FRIDAY, isDayOff: false, isBuffer: true, isDeadline: false },
      { date: SATURDAY, isDayOff: true, isBuffer: false, isDeadline: false },
      { date: SUNDAY, isDayOff: true, isBuffer: false, isDeadline: false },
      { date: '2027-01-18', isDayOff: false, isBuffer: true, isDeadline: true },
      { date: '2027-01-19', isDayOff: false, isBuffer: false, isDeadline: false },
    ]);
  });

  it('show entries as they were logged', () => {
    const tracked = buildLoggedProject({}, { [MONDAY]: 40, [TUESDAY]: -30 });
    const days = listCalendarDays(tracked, WEDNESDAY, JANUARY).slice(10, 13);

    expect(days.map(({ logged }) => logged)).toEqual([40, -30, 0]);
  });
});

describe('targets', () => {
  const novel = buildTrackedProject({
    totalAmount: 50_000,
    startDate: JANUARY,
    deadline: '2027-01-30',
  });

  it('start at 1,667 for 50,000 over 30 days', () => {
    expect(listTargets(novel, JANUARY)[0]).toEqual([JANUARY, 1667, 1667]);
  });

  it('reach exactly 50,000 on day 30', () => {
    expect(listTargets(novel, JANUARY).at(-1)).toEqual(['2027-01-30', 1666, 50_000]);
  });

  it('skip days off and put the remainder on the first days', () => {
    expect(listTargets(buildTrackedProject({ offDates: [WEDNESDAY] }), MONDAY)).toEqual([
      [MONDAY, 13, 13],
      [TUESDAY, 13, 26],
      [THURSDAY, 12, 38],
      [FRIDAY, 12, 50],
    ]);
  });

  it('begin on a future start date', () => {
    expect(listTargets(buildTrackedProject({ startDate: THURSDAY }), MONDAY)).toEqual([
      [THURSDAY, 25, 25],
      [FRIDAY, 25, 50],
    ]);
  });

  it("fall after today's target is exceeded", () => {
    expect(listTargets(buildLoggedProject({}, { [WEDNESDAY]: 30 }), WEDNESDAY)).toEqual([
      [WEDNESDAY, 17, 30],
      [THURSDAY, 10, 40],
      [FRIDAY, 10, 50],
    ]);
  });

  it('put all that remains on the next workday inside the buffer', () => {
    const tracked = buildTrackedProject({ bufferDays: 2, offDates: [WEDNESDAY] });

    expect(listTargets(tracked, WEDNESDAY)).toEqual([[THURSDAY, 50, 50]]);
  });

  it('put all that remains on today when overdue', () => {
    expect(listTargets(buildLoggedProject({}, { [MONDAY]: 40 }), SATURDAY)).toEqual([
      [SATURDAY, 10, 50],
    ]);
  });

  it('are absent once the project is finished', () => {
    expect(listTargets(buildLoggedProject({}, { [MONDAY]: 50 }), TUESDAY)).toEqual([]);
  });

  it('reach the total on a deadline 10 years away', () => {
    const tracked = buildTrackedProject({ totalAmount: 1_000_000, deadline: '2037-01-11' });

    expect(listCalendarDays(tracked, MONDAY, '2037-01-01')[10]).toMatchObject({
      target: 273,
      runningTotal: 1_000_000,
    });
  });
});

describe('the coming targets of any project', () => {
  it("sum to the remaining amount, with what is left of today's", () => {
    assertProperty(
      scenarioArbitrary,
      (scenario) => {
        const { remaining, remainingToday } = getPlan(scenario.tracked, scenario.today);
        const laterDays = listDaysFromToday(scenario).slice(1);

        expect(laterDays.reduce((sum, { target }) => sum + (target ?? 0), remainingToday)).toBe(
          remaining,
        );
      },
      200,
    );
  });

  it('equal the plan of each day when every target is met', () => {
    // An entry dated tomorrow counts as today's now, but as tomorrow's once tomorrow comes.
    const pastEntriesArbitrary = scenarioArbitrary.filter(({ tracked, today }) =>
      tracked.entries.every(({ date }) => date <= today),
    );
    assertProperty(
      pastEntriesArbitrary,
      (scenario) => {
        const { project } = scenario.tracked;
        const entries = [...scenario.tracked.entries];
        const days = listDaysFromToday(scenario);
        const simulatedDays = days.map((day) => {
          const { todayTarget, remainingToday, done } = computePlan(project, entries, day.date);
          if (todayTarget === 0) return { ...day, target: null, runningTotal: null };
          if (remainingToday > 0) {
            const createdAt = `${day.date}T23:00:00.000Z`;
            entries.push(
              buildEntry(project.id, { date: day.date, amount: remainingToday, createdAt }),
            );
          }
          return { ...day, target: todayTarget, runningTotal: done + remainingToday };
        });

        expect(days).toEqual(simulatedDays);
      },
      150,
    );
  });
});
