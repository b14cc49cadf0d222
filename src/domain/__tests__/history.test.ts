import { buildTrackedProject, MONDAY, TUESDAY } from '../../../test/factories';
import { groupEntriesByDay, listNewestEntries } from '../history';

const projects = [
  buildTrackedProject({}, [
    { amount: 1, date: MONDAY, createdAt: `${TUESDAY}T20:00:00.000Z` },
    { amount: 3, date: TUESDAY, createdAt: `${TUESDAY}T10:00:00.000Z` },
  ]),
  buildTrackedProject(),
  buildTrackedProject({}, [{ amount: 2, date: TUESDAY, createdAt: `${TUESDAY}T09:00:00.000Z` }]),
];

function listAmounts(count: number): number[] {
  return listNewestEntries(projects, count).map(({ entry }) => entry.amount);
}

it('merges the projects by date and then by creation time, newest first', () => {
  expect(listAmounts(10)).toEqual([3, 2, 1]);
});

it('stops at the requested count', () => {
  expect(listAmounts(2)).toEqual([3, 2]);
});

it('heads each day and marks its first and last entry', () => {
  expect(groupEntriesByDay(listNewestEntries(projects, 10))).toMatchObject([
    { kind: 'day', date: TUESDAY },
    { isFirstOfDay: true, isLastOfDay: false },
    { isFirstOfDay: false, isLastOfDay: true },
    { kind: 'day', date: MONDAY },
    { isFirstOfDay: true, isLastOfDay: true },
  ]);
});
