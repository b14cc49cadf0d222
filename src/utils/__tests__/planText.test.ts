import { assertProperty, scenarioArbitrary } from '../../../test/arbitraries';
import { buildProject, buildTrackedProject, MONDAY, WEDNESDAY } from '../../../test/factories';
import { getPlan } from '../../domain/projectPlans';
import {
  describeAdvice,
  describeCapRemedy,
  describeDay,
  describeForecast,
  describeOutcome,
  describeWhen,
} from '../planText';

it.each([
  ['2027-01-10', 'yesterday'],
  ['2027-01-11', 'today'],
  ['2027-01-12', 'tomorrow'],
  ['2027-01-13', 'on Wed, Jan 13'],
  ['2027-01-09', 'on Sat, Jan 9'],
])('calls %s "%s" on January 11', (date, expectedText) => {
  expect(describeWhen(date, MONDAY)).toBe(expectedText);
});

it.each([
  [{ offDates: [WEDNESDAY] }, /fewer days off\./],
  [{ bufferDays: 1 }, /fewer buffer days/],
  [{ weeklyOff: [0], bufferDays: 1 }, /days off or buffer days/],
  [{}, /later deadline/],
])('suggests for a cap only what a project with %j can give up', (fields, expectedText) => {
  expect(describeCapRemedy(buildProject(fields))).toMatch(expectedText);
});

it.each([
  [4, /6 to go today.*10 pages/],
  [14, /Next: 9 pages tomorrow/],
  [50, /Nothing is left/],
])('gives the new daily target after +%i', (amount, expectedText) => {
  const tracked = buildTrackedProject({}, [{ amount }]);
  expect(describeOutcome(tracked.project, getPlan(tracked, MONDAY), MONDAY)).toMatch(expectedText);
});

it('writes no missing or negative number for any project', () => {
  assertProperty(scenarioArbitrary, ({ tracked, today }) => {
    const plan = getPlan(tracked, today);
    const texts = [describeDay, describeAdvice, describeOutcome].map((describePlan) =>
      describePlan(tracked.project, plan, today),
    );
    expect([...texts, describeForecast(plan, today)].join(' ')).not.toMatch(
      /NaN|∞|null|undefined|-\d/,
    );
  });
});
