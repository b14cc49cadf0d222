import * as Linking from 'expo-linking';
import { getNetworkStateAsync, NetworkStateType } from 'expo-network';

import { createDeviceLinks } from '../links';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
  openSettings: jest.fn(),
  openURL: jest.fn(),
}));
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: jest.fn(),
}));

const STORE_URL = 'https://apps.apple.com/app/id6762570244';
const PROJECT_URL = 'countback://project/abc';
const linking = jest.mocked(Linking);
const removeSubscription = jest.fn();

/** The URL that the library holds until it is cleared. */
let cachedUrl: string | null;

function receiveUrl(url: string): void {
  cachedUrl = url;
  linking.addEventListener.mock.lastCall?.[1]({ url });
}

beforeEach(() => {
  jest.clearAllMocks();
  cachedUrl = null;
  linking.getLinkingURL.mockImplementation(() => cachedUrl);
  linking.clearInitialURL.mockImplementation(() => {
    cachedUrl = null;
  });
  linking.addEventListener.mockReturnValue({ remove: removeSubscription } as never);
});

it('opens a store page when there is a connection', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ type: NetworkStateType.WIFI });
  await createDeviceLinks().openStorePage(STORE_URL);
  expect(linking.openURL).toHaveBeenCalledWith(STORE_URL);
});

it('rejects without opening the store when offline', async () => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ type: NetworkStateType.NONE });
  await expect(createDeviceLinks().openStorePage(STORE_URL)).rejects.toThrow(STORE_URL);
  expect(linking.openURL).not.toHaveBeenCalled();
});

it('opens the system settings', async () => {
  await createDeviceLinks().openSystemSettings();
  expect(linking.openSettings).toHaveBeenCalled();
});

it('delivers the URL that launched the app once', () => {
  cachedUrl = PROJECT_URL;
  const listener = jest.fn();
  createDeviceLinks().addUrlListener(listener);
  createDeviceLinks().addUrlListener(listener);
  expect(listener.mock.calls).toEqual([[PROJECT_URL]]);
});

it('delivers a later URL, which a reload does not follow again', () => {
  const listener = jest.fn();
  createDeviceLinks().addUrlListener(listener);
  receiveUrl(PROJECT_URL);
  createDeviceLinks().addUrlListener(listener);
  expect(listener.mock.calls).toEqual([[PROJECT_URL]]);
});

it('removes its subscription', () => {
  createDeviceLinks().addUrlListener(jest.fn())();
  expect(removeSubscription).toHaveBeenCalled();
});
