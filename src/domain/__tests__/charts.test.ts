import { assertProperty, scenarioArbitrary } from '../../../test/arbitraries';
import {
  buildTrackedProject,
  FRIDAY,
  MONDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/factories';
import { type ChartPoint, getProgressChart, getRecentBars } from '../charts';
import { buildBehindProject, buildLoggedProject, SATURDAY } from './examples';

function toPairs(points: readonly ChartPoint[]): number[][] {
  return points.map(({ x, y }) => [x, y]);
}

describe('getRecentBars', () => {
  const bars = getRecentBars(buildBehindProject(), WEDNESDAY);

  it('has the amounts of the 14 days that end today', () => {
    expect(bars.map(({ amount }) => amount)).toEqual([0, 0, 0, 0, 7, 8, 7, 4, 0, 0, 0, 3, 5, 5]);
  });

  it('marks days off', () => {
    expect(bars.filter(({ isDayOff }) => isDayOff).map(({ date }) => date)).toEqual([
      '2027-01-02',
      '2027-01-03',
      '2027-01-09',
      '2027-01-10',
    ]);
  });

  it('shows a correction as a negative bar on its own date', () => {
    const tracked = buildLoggedProject({}, { [MONDAY]: 40, [TUESDAY]: -30 });

    expect(getRecentBars(tracked, TUESDAY).slice(-2)).toMatchObject([
      { amount: 40 },
      { amount: -30 },
    ]);
  });

  it("adds an entry dated after today to today's bar", () => {
    const tracked = buildLoggedProject({}, { [MONDAY]: 2, [TUESDAY]: 3 });

    expect(getRecentBars(tracked, MONDAY).at(-1)).toEqual({
      date: MONDAY,
      amount: 5,
      isDayOff: false,
    });
  });
});

describe('the date axis', () => {
  it('spans the project and marks the ends of today and of the deadline', () => {
    expect(getProgressChart(buildTrackedProject(), TUESDAY)).toMatchObject({
      firstDate: MONDAY,
      lastDate: FRIDAY,
      todayX: 0.4,
      deadlineX: 1,
    });
  });

  it('begins today before a future start', () => {
    expect(getProgressChart(buildTrackedProject({ startDate: THURSDAY }), MONDAY).firstDate).toBe(
      MONDAY,
    );
  });

  it('extends to today when overdue', () => {
    expect(getProgressChart(buildTrackedProject(), '2027-01-20')).toMatchObject({
      todayX: 1,
      deadlineX: 0.5,
    });
  });

  it('extends to a forecast shortly after the deadline', () => {
    expect(getProgressChart(buildLoggedProject({}, { [MONDAY]: 9 }), MONDAY).lastDate).toBe(
      SATURDAY,
    );
  });
});

describe('the done line', () => {
  it('rises from the initial amount to today', () => {
    const tracked = buildLoggedProject({ initialDone: 5 }, { [MONDAY]: 10, [WEDNESDAY]: 20 });

    expect(toPairs(getProgressChart(tracked, WEDNESDAY).done)).toEqual([
      [0, 0.1],
      [0.2, 0.3],
      [0.4, 0.3],
      [0.6, 0.7],
    ]);
  });

  it('applies a correction to the day that it cancels', () => {
    const tracked = buildLoggedProject({}, { [MONDAY]: 40, [TUESDAY]: -30 });

    expect(toPairs(getProgressChart(tracked, TUESDAY).done)).toEqual([
      [0, 0],
      [0.2, 0.2],
      [0.4, 0.2],
    ]);
  });
});

describe('the planned line', () => {
  it('is flat on a day off and reaches the total before the buffer', () => {
    const tracked = buildTrackedProject({ offDates: [TUESDAY], bufferDays: 2 });

    expect(toPairs(getProgressChart(tracked, MONDAY).planned)).toEqual([
      [0, 0],
      [0.2, 0.5],
      [0.4, 0.5],
      [0.6, 1],
    ]);
  });

  it('starts from the done amount on the day of re-planning', () => {
    const tracked = buildLoggedProject({ baselineDate: THURSDAY }, { [WEDNESDAY]: 30 });

    expect(toPairs(getProgressChart(tracked, THURSDAY).planned)).toEqual([
      [0.6, 0.6],
      [0.8, 0.8],
      [1, 1],
    ]);
  });
});

describe('the forecast line', () => {
  it('continues the done line to the total at the actual pace', () => {
    const tracked = buildLoggedProject({}, { [MONDAY]: 20 });

    expect(toPairs(getProgressChart(tracked, MONDAY).forecast)).toEqual([
      [0.2, 0.4],
      [0.4, 0.8],
      [0.6, 1],
    ]);
  });

  it('is clipped once it has extended the axis by half', () => {
    const tracked = buildLoggedProject({ totalAmount: 10_000 }, { [MONDAY]: 1 });
    const { lastDate, forecast } = getProgressChart(tracked, MONDAY);

    expect([lastDate, forecast.at(-1)]).toEqual(['2027-01-18', { x: 1, y: 0.0008 }]);
  });

  it.each([
    ['has no entries', buildTrackedProject()],
    ['is fully done', buildLoggedProject({}, { [MONDAY]: 50 })],
    [
      'was marked complete early',
      buildLoggedProject({ status: 'completed', completedDate: MONDAY }, { [MONDAY]: 10 }),
    ],
  ])('is empty when the project %s', (_, tracked) => {
    expect(getProgressChart(tracked, MONDAY).forecast).toEqual([]);
  });
});

describe('every line', () => {
  it('has at most 60 points in a 3-year project', () => {
    const tracked = buildLoggedProject(
      { totalAmount: 100_000, deadline: '2030-01-11' },
      { '2028-06-01': 500 },
    );
    const { done, planned, forecast } = getProgressChart(tracked, '2028-06-01');

    expect([done.length, planned.length, forecast.length]).toEqual([59, 59, 60]);
  });

  it('stays within 0..1 and never goes left or down', () => {
    assertProperty(scenarioArbitrary, ({ tracked, today }) => {
      const { done, planned, forecast } = getProgressChart(tracked, today);
      for (const line of [done, planned, forecast]) {
        const points = [{ x: 0, y: 0 }, ...line, { x: 1, y: 1 }];
        const isAscending = points.every(({ x, y }, index) => {
          const previous = points[index - 1] ?? { x: 0, y: 0 };
          return x >= previous.x && y >= previous.y;
        });

        expect(isAscending).toBe(true);
      }
    });
  });
});
