import { buildTrackedProject, FRIDAY, MONDAY, WEDNESDAY } from '../../../test/factories';
import { describeFinish } from '../summaryText';

it.each([
  [WEDNESDAY, /Jan 13, 2 days before the deadline/],
  [FRIDAY, /Jan 15, right on the deadline/],
  ['2027-01-16', /Jan 16, 1 day after the deadline/],
])('sets a finish on %s against a deadline of January 15', (date, expectedText) => {
  const tracked = buildTrackedProject({ status: 'completed', completedDate: date }, [
    { amount: 50, date },
  ]);
  expect(describeFinish(tracked, date)).toMatch(expectedText);
});

it('claims no finish for an archived project with work left', () => {
  expect(describeFinish(buildTrackedProject({ status: 'archived' }), MONDAY)).not.toMatch(
    /Finished/,
  );
});
