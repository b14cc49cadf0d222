import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import type { Lifecycle } from '../types';

export function createDeviceLifecycle(): Lifecycle {
  const launchTimeZone = getCalendars()[0].timeZone;
  return {
    addStateListener(listener) {
      // iOS also reports `inactive` and then `active` around a system dialog, without leaving the app.
      let isInBackground = AppState.currentState === 'background';
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'inactive' || isInBackground === (status === 'background')) return;
        isInBackground = status === 'background';
        listener(isInBackground ? 'background' : 'foreground');
      });
      return () => subscription.remove();
    },
    hasTimeZoneChanged: () => getCalendars()[0].timeZone !== launchTimeZone,
    reloadApp: () => reloadAppAsync('The time zone changed'),
  };
}
