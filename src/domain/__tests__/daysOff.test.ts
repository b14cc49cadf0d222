import {
  buildTrackedProject,
  FRIDAY,
  MONDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/factories';
import { addDays, listDates } from '../calendar';
import { addDaysOff, removeDayOff, shareDaysOff } from '../daysOff';
import { MAX_OFF_DATE_COUNT } from '../limits';
import { SATURDAY, WEEKEND } from './examples';

describe('addDaysOff', () => {
  it('stores each date once, in order', () => {
    const result = addDaysOff(
      buildTrackedProject({ offDates: [WEDNESDAY] }),
      [THURSDAY, TUESDAY, TUESDAY],
      MONDAY,
    );

    expect(result).toMatchObject({ value: { offDates: [TUESDAY, WEDNESDAY, THURSDAY] } });
  });

  it('keeps the baseline date', () => {
    expect(addDaysOff(buildTrackedProject(), [THURSDAY], WEDNESDAY)).toMatchObject({
      value: { baselineDate: MONDAY },
    });
  });

  it('ignores days that are already off', () => {
    const tracked = buildTrackedProject({ weeklyOff: WEEKEND, offDates: [WEDNESDAY] });

    expect(addDaysOff(tracked, [WEDNESDAY, SATURDAY], MONDAY)).toEqual({
      ok: true,
      value: tracked.project,
    });
  });

  it('refuses to take the last workday off', () => {
    expect(addDaysOff(buildTrackedProject(), [FRIDAY], FRIDAY)).toMatchObject({
      ok: false,
      field: 'deadline',
    });
  });

  it('refuses to leave only buffer days', () => {
    expect(addDaysOff(buildTrackedProject({ bufferDays: 1 }), [THURSDAY], THURSDAY)).toMatchObject({
      ok: false,
      field: 'bufferDays',
    });
  });

  it('refuses to exceed the limit on days off', () => {
    const dates = listDates(SATURDAY, addDays(SATURDAY, MAX_OFF_DATE_COUNT));

    expect(addDaysOff(buildTrackedProject(), dates, MONDAY)).toMatchObject({
      ok: false,
      field: 'offDates',
    });
  });
});

describe('removeDayOff', () => {
  it('removes only the given date', () => {
    const tracked = buildTrackedProject({ offDates: [TUESDAY, WEDNESDAY] });

    expect(removeDayOff(tracked, TUESDAY, MONDAY)).toEqual({
      ok: true,
      value: { ...tracked.project, offDates: [WEDNESDAY] },
    });
  });

  it('refuses a weekly day off', () => {
    expect(
      removeDayOff(buildTrackedProject({ weeklyOff: WEEKEND }), SATURDAY, MONDAY),
    ).toMatchObject({ ok: false, field: 'weeklyOff' });
  });
});

describe('shareDaysOff', () => {
  it("adds only the dates between each project's start and deadline", () => {
    const projects = [
      buildTrackedProject({ deadline: WEDNESDAY }),
      buildTrackedProject({ startDate: WEDNESDAY }),
    ];
    const { changed } = shareDaysOff(projects, [TUESDAY, THURSDAY], MONDAY);

    expect(changed.map(({ offDates }) => offDates)).toEqual([[TUESDAY], [THURSDAY]]);
  });

  it('refuses a project that would have no workday and still changes the others', () => {
    const oneDayProject = buildTrackedProject({ startDate: TUESDAY, deadline: TUESDAY });
    const weekProject = buildTrackedProject();

    expect(shareDaysOff([oneDayProject, weekProject], [TUESDAY], MONDAY)).toEqual({
      changed: [{ ...weekProject.project, offDates: [TUESDAY] }],
      refused: [oneDayProject.project],
    });
  });

  it.each([
    ['starts later', { startDate: FRIDAY }],
    ['already has the day off', { offDates: [TUESDAY] }],
    ['is archived', { status: 'archived' as const }],
    ['is overdue', { deadline: TUESDAY }],
  ])('leaves out a project that %s', (_, overrides) => {
    expect(shareDaysOff([buildTrackedProject(overrides)], [TUESDAY], WEDNESDAY)).toEqual({
      changed: [],
      refused: [],
    });
  });
});
