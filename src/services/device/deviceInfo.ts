import Constants from 'expo-constants';
import { getCalendars, Weekday } from 'expo-localization';
import { I18nManager } from 'react-native';

import type { DeviceInfo } from '../types';

export function getDeviceInfo(): DeviceInfo {
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  // The app offers Sunday and Monday. Sunday is the nearer one for a week that starts on Saturday.
  const startsOnWeekend = firstWeekday === Weekday.SUNDAY || firstWeekday === Weekday.SATURDAY;
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    weekStart: startsOnWeekend ? 0 : 1,
    uses24HourClock: uses24hourClock ?? true,
    isRightToLeft: I18nManager.isRTL,
  };
}
