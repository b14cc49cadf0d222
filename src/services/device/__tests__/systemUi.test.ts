import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { deviceSystemUi } from '../systemUi';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

it('hides the splash screen', () => {
  deviceSystemUi.hideSplashScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('applies the mode %s as the colour scheme %s', (mode, colorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  deviceSystemUi.applyTheme(mode, '#121212');
  expect(setColorScheme).toHaveBeenLastCalledWith(colorScheme);
});

it('colours the window behind the app', () => {
  deviceSystemUi.applyTheme('light', '#F5F1E6');
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#F5F1E6');
});
