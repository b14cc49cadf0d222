import { buildTrackedProject, MONDAY, THURSDAY, TUESDAY } from '../../../test/factories';
import { summarizeProject } from '../projectSummary';
import { buildLoggedProject, SUNDAY } from './examples';

const COMPLETED_ON_SUNDAY = { status: 'completed', completedDate: SUNDAY } as const;

describe('summarizeProject', () => {
  it('dates the finish by the entry that reached the total', () => {
    const tracked = buildLoggedProject(COMPLETED_ON_SUNDAY, { [MONDAY]: 30, [THURSDAY]: 20 });

    expect(summarizeProject(tracked)).toEqual({
      done: 50,
      workedDayCount: 2,
      finishDate: THURSDAY,
      daysEarly: 1,
    });
  });

  it('dates the finish by the completion when the total was not reached', () => {
    const tracked = buildLoggedProject(COMPLETED_ON_SUNDAY, { [MONDAY]: 30 });

    expect(summarizeProject(tracked)).toMatchObject({ finishDate: SUNDAY, daysEarly: -2 });
  });

  it('has no finish date for an unfinished project', () => {
    expect(summarizeProject(buildTrackedProject({ status: 'archived' }))).toEqual({
      done: 0,
      workedDayCount: 0,
      finishDate: null,
      daysEarly: null,
    });
  });

  it('does not count a day whose work was cancelled', () => {
    const tracked = buildLoggedProject({}, { [MONDAY]: 5, [TUESDAY]: 8, [THURSDAY]: -8 });

    expect(summarizeProject(tracked).workedDayCount).toBe(1);
  });
});
