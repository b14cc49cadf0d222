import { screen } from '@testing-library/react-native';

import { buildTrackedProject, MONDAY, WEDNESDAY } from '../../../../test/factories';
import {
  advanceTime,
  dispatchEvent,
  enterText,
  expectFigure,
  expectText,
  getEntryRow,
  press,
  renderDetail,
  renderHome,
} from '../../../../test/renderApp';
import { readStoredEntries } from '../../../../test/storedData';
import { runInTimeZone } from '../../../../test/timeZone';

describe('in Europe/Madrid, across the change of clocks', () => {
  runInTimeZone('Europe/Madrid');

  it('plans 10 on each of 5 distinct dates', async () => {
    const tracked = buildTrackedProject({ startDate: '2025-10-24', deadline: '2025-10-28' });
    await renderDetail([tracked], '2025-10-24T09:00');
    expect(new Date().toISOString()).toMatch(/^2025-10-24T07:00/);
    expectFigure('Workdays left: 5');
    await press('Plan calendar');
    const labels = screen
      .getAllByLabelText(/10 pages planned/)
      .map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(
      [24, 25, 26, 27, 28].map((day) => expect.stringContaining(`October ${day},`)),
    );
  });
});

describe('in Europe/Berlin at 00:30, after a day of 23 hours', () => {
  runInTimeZone('Europe/Berlin');
  const now = '2023-03-27T00:30';
  const schedule = { startDate: '2023-03-24', deadline: '2023-03-31' };

  it('lists and charts March 26 as yesterday', async () => {
    await renderDetail([buildTrackedProject(schedule, [{ amount: 6, date: '2023-03-26' }])], now);
    expect(new Date().toISOString()).toMatch(/^2023-03-26T22:30/);
    expect(getEntryRow()).toHaveTextContent(/Yesterday/);
    expectFigure('Last 14 days. Yesterday: 6 pages.');
  });

  it('selects March 26 as yesterday', async () => {
    const { keyValueStore } = await renderHome(schedule, [], now);
    await press('Custom amount, Essay');
    await enterText('Amount', '6');
    await press('Yesterday', 'radio');
    await press('Save');
    expect(await readStoredEntries(keyValueStore)).toMatchObject([{ date: '2023-03-26' }]);
  });
});

describe('in America/New_York', () => {
  runInTimeZone('America/New_York');

  it('dates +5 at 20:25 that day, although it is the next day in UTC', async () => {
    const { keyValueStore } = await renderHome({}, [], `${MONDAY}T20:25`);
    await press('+5 pages, Essay');
    expect(await readStoredEntries(keyValueStore)).toMatchObject([
      { date: MONDAY, createdAt: expect.stringMatching(/^2027-01-12T01:25/) },
    ]);
  });

  it('shows the new day’s target at midnight, with no interaction', async () => {
    await renderHome({}, [], `${MONDAY}T23:59:58`);
    expectText('Monday, January 11');
    await advanceTime(2_000);
    expectText('Tuesday, January 12');
    expectText('13 pages');
  });
});

it('shows the current day’s target on foreground', async () => {
  const { lifecycle } = await renderHome({}, [{ amount: 10 }]);
  await dispatchEvent(() => lifecycle.sendState('background'));
  jest.setSystemTime(new Date(`${WEDNESDAY}T08:00`));
  await dispatchEvent(() => lifecycle.sendState('foreground'));
  expectText('Wednesday, January 13');
  expectText('14 pages');
});
