import * as Linking from 'expo-linking';
import { getNetworkStateAsync, NetworkStateType } from 'expo-network';

import type { Links } from '../types';

export function createDeviceLinks(): Links {
  return {
    async openStorePage(url) {
      // `openURL` succeeds offline, and the store then shows its own error page.
      const { type } = await getNetworkStateAsync();
      if (type === NetworkStateType.NONE) throw new Error(`No network connection to open ${url}`);
      await Linking.openURL(url);
    },
    openSystemSettings: Linking.openSettings,
    addUrlListener(listener) {
      const pendingUrl = Linking.getLinkingURL();
      const deliverUrl = (url: string) => {
        // Otherwise a reload or a remounted navigator would follow the same link again.
        Linking.clearInitialURL();
        listener(url);
      };
      if (pendingUrl !== null) deliverUrl(pendingUrl);
      const subscription = Linking.addEventListener('url', ({ url }) => deliverUrl(url));
      return () => subscription.remove();
    },
  };
}
