import { type Calendar, getCalendars, Weekday } from 'expo-localization';

import { getDeviceInfo } from '../deviceInfo';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

function getInfoWithCalendar(fields: Partial<Calendar>) {
  const calendar = { calendar: null, timeZone: null, firstWeekday: null, uses24hourClock: null };
  jest.mocked(getCalendars).mockReturnValue([{ ...calendar, ...fields }]);
  return getDeviceInfo();
}

it.each([
  ['Sunday', 0, Weekday.SUNDAY],
  ['Monday', 1, Weekday.MONDAY],
  ['Saturday', 0, Weekday.SATURDAY],
  ['an unknown day', 1, null],
])('gives a week that starts on %s the week start %i', (_, weekStart, firstWeekday) => {
  expect(getInfoWithCalendar({ firstWeekday }).weekStart).toBe(weekStart);
});

it.each([true, false])('reports uses24HourClock as %s when the device does', (uses24hourClock) => {
  expect(getInfoWithCalendar({ uses24hourClock }).uses24HourClock).toBe(uses24hourClock);
});

it('reads the version from the app’s configuration', () => {
  expect(getInfoWithCalendar({}).appVersion).toBe('1.2.3');
});
