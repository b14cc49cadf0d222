import { buildTrackedProject } from '../../../test/factories';
import type { TrackedProject } from '../appData';
import type { CalendarDate } from '../calendar';
import type { Project } from '../schemas';

export const SATURDAY = '2027-01-16';
export const SUNDAY = '2027-01-17';
export const WEEKEND = [0, 6];

/** A project with one entry for each date of `amountsByDate`. */
export function buildLoggedProject(
  overrides: Partial<Project>,
  amountsByDate: Record<CalendarDate, number>,
): TrackedProject {
  const entries = Object.entries(amountsByDate).map(([date, amount]) => ({ date, amount }));
  return buildTrackedProject(overrides, entries);
}

/** On `WEDNESDAY`: 39 of 120 done at a pace of 3.8, against a target of 8 and a baseline of 7. */
export function buildBehindProject(overrides: Partial<Project> = {}): TrackedProject {
  return buildLoggedProject(
    {
      totalAmount: 120,
      startDate: '2027-01-04',
      deadline: '2027-01-29',
      weeklyOff: WEEKEND,
      bufferDays: 2,
      dailyCap: 10,
      ...overrides,
    },
    {
      '2027-01-04': 7,
      '2027-01-05': 8,
      '2027-01-06': 7,
      '2027-01-07': 4,
      '2027-01-11': 3,
      '2027-01-12': 5,
      '2027-01-13': 5,
    },
  );
}
