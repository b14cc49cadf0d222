import {
  buildData,
  buildTrackedProject,
  MONDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/factories';
import { readStoredEntries } from '../../../test/storedData';
import { runInTimeZone } from '../../../test/timeZone';
import { launchStore } from './launchStore';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const tracked = buildTrackedProject();
const projectId = tracked.project.id;
const data = buildData([tracked]);

it('moves to the next day at each midnight', async () => {
  const { getState } = await launchStore({ now: `${MONDAY}T23:59` });
  await jest.advanceTimersByTimeAsync(MINUTE_MS - 1);
  expect(getState().today).toBe(MONDAY);
  await jest.advanceTimersByTimeAsync(1);
  expect(getState().today).toBe(TUESDAY);
  await jest.advanceTimersByTimeAsync(24 * HOUR_MS);
  expect(getState().today).toBe(WEDNESDAY);
});

it('moves to the current day on foreground', async () => {
  const store = await launchStore();
  await store.resumeAt(`${WEDNESDAY}T07:00`);
  expect(store.getState().today).toBe(WEDNESDAY);
});

it('dates an entry by the clock when the midnight timer is late', async () => {
  const store = await launchStore({ data });
  jest.setSystemTime(new Date(`${TUESDAY}T00:01`));
  await store.actions.logAmount(projectId, 5);
  expect(store.getTracked(projectId).entries).toMatchObject([{ date: TUESDAY }]);
  expect(store.getState().today).toBe(TUESDAY);
});

describe('in Europe/Madrid', () => {
  runInTimeZone('Europe/Madrid');

  it('ends the day on which the clocks go back after 25 hours', async () => {
    const { getState } = await launchStore({ now: '2025-10-26T00:00' });
    await jest.advanceTimersByTimeAsync(24 * HOUR_MS);
    expect(getState().today).toBe('2025-10-26');
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(getState().today).toBe('2025-10-27');
  });
});

describe('in America/Santiago', () => {
  runInTimeZone('America/Santiago');

  it('begins a day that has no midnight', async () => {
    const { getState } = await launchStore({ now: '2025-09-06T23:59' });
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(getState().today).toBe('2025-09-07');
  });
});

describe('a time-zone change', () => {
  it('reloads the app on foreground, after pending writes', async () => {
    const { actions, services, sendAppState } = await launchStore({ data });
    let entryCountAtReload: number | undefined;
    services.lifecycle.isInOtherTimeZone = true;
    services.lifecycle.reloadApp = async () => {
      entryCountAtReload = (await readStoredEntries(services.keyValueStore)).length;
    };
    void actions.logAmount(projectId, 1);
    void actions.logAmount(projectId, 1);
    await sendAppState('foreground');
    expect(entryCountAtReload).toBe(2);
  });

  it('reloads an app whose runtime started in another zone', async () => {
    const { services } = await launchStore({ data });
    services.lifecycle.isInOtherTimeZone = true;
    await launchStore({ services });
    expect(services.lifecycle.reloadCount).toBe(1);
  });

  it('is the only reason to reload', async () => {
    const { services, resumeAt } = await launchStore();
    await resumeAt(`${TUESDAY}T09:00`);
    expect(services.lifecycle.reloadCount).toBe(0);
  });

  it('counts an entry dated after today as today’s, and keeps its date', async () => {
    const westward = buildTrackedProject({}, [{ amount: 4, date: TUESDAY }]);
    const store = await launchStore({ data: buildData([westward]), now: `${MONDAY}T22:00` });
    expect(store.getPlan(westward.project.id).loggedToday).toBe(4);
    expect(store.getTracked(westward.project.id).entries).toEqual(westward.entries);
  });
});
