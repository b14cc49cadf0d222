import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState, type AppStateStatus } from 'react-native';

import { createDeviceLifecycle } from '../lifecycle';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function setTimeZone(timeZone: string): void {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ timeZone, calendar: null, firstWeekday: null, uses24hourClock: null }]);
}

/** The states that the adapter reports for the system's `statuses`. */
function listReportedStates(initialStatus: AppStateStatus, statuses: AppStateStatus[]): string[] {
  AppState.currentState = initialStatus;
  const states: string[] = [];
  createDeviceLifecycle().addStateListener((state) => states.push(state));
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  statuses.forEach((status) => handleChange(status));
  return states;
}

beforeEach(() => setTimeZone('Europe/Madrid'));

it('reports leaving and returning once each', () => {
  expect(listReportedStates('active', ['inactive', 'background', 'inactive', 'active'])).toEqual([
    'background',
    'foreground',
  ]);
});

it('reports nothing around a system dialog', () => {
  expect(listReportedStates('active', ['inactive', 'active'])).toEqual([]);
});

it('reports the foreground after a launch in the background', () => {
  expect(listReportedStates('background', ['active'])).toEqual(['foreground']);
});

it('compares the time zone with the one at launch', () => {
  const lifecycle = createDeviceLifecycle();
  expect(lifecycle.hasTimeZoneChanged()).toBe(false);
  setTimeZone('America/New_York');
  expect(lifecycle.hasTimeZoneChanged()).toBe(true);
});

it('reloads the app', async () => {
  await createDeviceLifecycle().reloadApp();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
