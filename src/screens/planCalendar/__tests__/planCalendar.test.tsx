import { screen } from '@testing-library/react-native';

import { buildTrackedProject, TUESDAY, WEDNESDAY } from '../../../../test/factories';
import {
  enterText,
  expectText,
  getTopLayer,
  press,
  renderDetail,
} from '../../../../test/renderApp';
import { readStoredEntries, readStoredProjects } from '../../../../test/storedData';

async function renderCalendar(...parameters: Parameters<typeof renderDetail>) {
  const services = await renderDetail(...parameters);
  await press('Plan calendar');
  return services;
}

function expectDay(label: RegExp) {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

it('plans 50,000 over 30 days from 1,667 on day one to exactly 50,000 on day 30', async () => {
  await renderCalendar([
    buildTrackedProject({ totalAmount: 50_000, unit: 'words', deadline: '2027-02-09' }),
  ]);
  expectDay(/January 11, 1,667 words planned, up to 1,667, today$/);
  await press('Next month');
  expectDay(/February 9, 1,666 words planned, up to 50,000, deadline$/);
});

it('marks logged days, days off, buffer days and the deadline', async () => {
  const tracked = buildTrackedProject({ offDates: [WEDNESDAY], bufferDays: 1 }, [{ amount: 8 }]);
  await renderCalendar([tracked], `${TUESDAY}T09:00`);
  expectDay(/January 11, 8 pages logged$/);
  expectDay(/January 13, day off$/);
  expectDay(/January 15, buffer day, deadline$/);
});

it('previews taking a coming day off, and applies it', async () => {
  await renderCalendar([buildTrackedProject()]);
  await press(/^Wednesday, January 13/);
  expectText(/^10 → 13 pages a day/);
  await press('Take this day off');
  expectDay(/January 13, day off$/);
  expectDay(/January 11, 13 pages planned/);
});

it('adds a day off to all active projects in the same step', async () => {
  const { keyValueStore } = await renderCalendar([buildTrackedProject(), buildTrackedProject()]);
  await press(/^Wednesday, January 13/);
  await press('Add to all active projects', 'switch');
  await press('Take this day off');
  const projects = await readStoredProjects(keyValueStore);
  expect(projects.map(({ offDates }) => offDates)).toEqual([[WEDNESDAY], [WEDNESDAY]]);
});

it('turns a day off back into a workday', async () => {
  await renderCalendar([buildTrackedProject({ offDates: [WEDNESDAY] })]);
  await press(/^Wednesday, January 13/);
  await press('Work this day');
  expectDay(/January 13, 10 pages planned/);
});

it('does not offer to take the last workday off', async () => {
  await renderCalendar([buildTrackedProject()], '2027-01-15T09:00');
  await press(/^Friday, January 15/);
  expectText(/can’t be taken off/);
  expect(getTopLayer().queryByRole('button', { name: 'Take this day off' })).toBeNull();
});

it('logs for a past day', async () => {
  const { keyValueStore } = await renderCalendar([buildTrackedProject()], `${WEDNESDAY}T09:00`);
  await press(/^Tuesday, January 12/);
  await enterText('Amount', '9');
  await press('Save');
  expect(await readStoredEntries(keyValueStore)).toMatchObject([{ amount: 9, date: TUESDAY }]);
  expectDay(/January 12, 9 pages logged$/);
});
