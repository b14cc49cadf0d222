import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemUi } from '../types';

export const deviceSystemUi: SystemUi = {
  hideSplashScreen: SplashScreen.hide,
  applyTheme(mode, backgroundColor) {
    Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode);
    void setBackgroundColorAsync(backgroundColor);
  },
};
