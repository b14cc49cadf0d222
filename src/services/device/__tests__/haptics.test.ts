import * as Haptics from 'expo-haptics';

import { deviceHaptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

it('plays a light impact for a tap', () => {
  deviceHaptics.playTap();
  expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
});

it('plays the success pattern for a met target', () => {
  deviceHaptics.playSuccess();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});
