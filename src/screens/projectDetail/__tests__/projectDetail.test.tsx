import { screen } from '@testing-library/react-native';

import {
  buildTrackedProject,
  FRIDAY,
  MONDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../../test/factories';
import {
  expectAlert,
  expectFigure,
  expectHeading,
  expectNoText,
  expectText,
  getEntryRow,
  listEntryRows,
  press,
  renderDetail,
} from '../../../../test/renderApp';
import { readStoredProjects } from '../../../../test/storedData';

it('shows every figure of a project that has fallen behind', async () => {
  await renderDetail([buildTrackedProject({ dailyCap: 15 }, [{ amount: 6 }])], `${TUESDAY}T09:00`);
  [
    'Remaining: 44 pages',
    'Workdays left: 4',
    'Daily target: 11 a day',
    'Baseline pace: 10 a day',
    'Actual pace: 6 a day',
    'Catch-up: +1 a day',
  ].forEach(expectFigure);
  expectText(/Daily limit 15/);
});

it.each([
  ['no entries', 50, [], MONDAY, /^Log progress to see a forecast\./],
  ['a first day', 50, [{ amount: 2 }], MONDAY, /^Early estimate/],
  ['a steady pace', 50, [{ amount: 10 }], TUESDAY, /you finish Jan 15/],
  ['a slow pace', 50, [{ amount: 5 }], TUESDAY, /you finish Jan 20, 5 days after/],
  ['a pace of 0', 50, [{ amount: 5 }], '2027-01-25', /^No recent progress\./],
  ['a very slow pace', 1_000_000, [{ amount: 1 }], TUESDAY, /Beyond 3 years\./],
])('words the forecast for %s', async (_, totalAmount, entries, today, expectedText) => {
  await renderDetail([buildTrackedProject({ totalAmount }, entries)], `${today}T09:00`);
  expectText(expectedText);
});

it('lists the last 20 entries, newest first', async () => {
  const entries = Array.from({ length: 21 }, (_, index) => ({ amount: index + 1 }));
  await renderDetail([buildTrackedProject({ totalAmount: 500 }, entries)]);
  expect(listEntryRows()).toHaveLength(20);
  expect(getEntryRow(0)).toHaveTextContent(/^\+21Today/);
});

it('summarizes both charts for screen readers', async () => {
  await renderDetail([buildTrackedProject({}, [{ amount: 4 }])]);
  expectFigure('Last 14 days. Today: 4 pages.');
  expectFigure(/^Whole project: 4 of 50 pages done\. Deadline Jan 15/);
});

describe('a project over its daily cap', () => {
  const tracked = buildTrackedProject({ offDates: [WEDNESDAY], dailyCap: 10 });

  it('suggests fewer days off and previews the outcome', async () => {
    await renderDetail([tracked]);
    expectText(/fewer days off/);
    expectText(/^13 → 10 pages a day · On.track/);
  });

  it('comes within the cap with one tap, and undo takes that back', async () => {
    await renderDetail([tracked]);
    await press(/^Apply: Work on Wed/);
    expectText('0 of 10 pages today');
    expectNoText(/Exceeds your limit|Ways to catch up/);
    await press('Undo');
    expectText('Exceeds your limit by 3.');
  });
});

it('offers an overdue project a new deadline in place of catch-up and cap advice', async () => {
  await renderDetail([buildTrackedProject({ dailyCap: 10 })], '2027-01-18T09:00');
  expectNoText(/Exceeds your limit|Catch-up/);
  await press(/^Apply: Move deadline/);
  expectText('On track');
});

it('takes today off in one action, and puts it back in another', async () => {
  await renderDetail([buildTrackedProject()]);
  expectText(/^10 → 13 pages a day/);
  await press('Take today off');
  expectText('Day off');
  await press('Work today after all');
  expectText('0 of 10 pages today');
});

it('marks the project complete and confirms it', async () => {
  const { keyValueStore } = await renderDetail([buildTrackedProject()]);
  await press('Mark complete');
  expectAlert('Essay completed');
  expectHeading('Completed');
  expect(await readStoredProjects(keyValueStore)).toMatchObject([{ completedDate: MONDAY }]);
});

it('archives the project, which then takes no quick logs', async () => {
  await renderDetail([buildTrackedProject()]);
  await press('Archive');
  expectHeading('Archived');
  expect(screen.queryByLabelText('+1 pages, Essay')).toBeNull();
});

it('sums up a completed project', async () => {
  const tracked = buildTrackedProject({ status: 'completed', completedDate: THURSDAY }, [
    { amount: 20, date: MONDAY },
    { amount: 10, date: THURSDAY },
    { amount: 20, date: THURSDAY },
  ]);
  await renderDetail([tracked], `${FRIDAY}T09:00`);
  expectFigure('Total done: 50 pages');
  expectFigure('Days worked: 2');
  expectText(/Jan 14, 1 day before the deadline/);
});
