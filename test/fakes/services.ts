import type { WidgetSnapshot } from '../../src/domain/widgetSnapshot';
import type { Services } from '../../src/services/types';
import { createSequentialId } from '../factories';
import { createChannel } from './channel';
import { createFakeFiles } from './files';
import { createFakeKeyValueStore } from './keyValueStore';
import { createFakeNotifier } from './notifier';

function createFakeLinks() {
  const urls = createChannel<string>();
  const links = {
    isOffline: false,
    openedUrls: [] as string[],
    systemSettingsOpenCount: 0,
    async openStorePage(url: string) {
      if (links.isOffline) throw new Error('Simulated offline state');
      links.openedUrls.push(url);
    },
    async openSystemSettings() {
      links.systemSettingsOpenCount += 1;
    },
    addUrlListener: urls.addListener,
    sendUrl: urls.send,
  };
  return links;
}

function createFakeLifecycle() {
  const states = createChannel<'foreground' | 'background'>();
  const lifecycle = {
    isInOtherTimeZone: false,
    reloadCount: 0,
    hasTimeZoneChanged: () => lifecycle.isInOtherTimeZone,
    async reloadApp() {
      lifecycle.reloadCount += 1;
    },
    addStateListener: states.addListener,
    sendState: states.send,
  };
  return lifecycle;
}

function createFakeWidgetPublisher() {
  const publisher = {
    snapshot: null as WidgetSnapshot | null,
    isFailing: false,
    async publish(snapshot: WidgetSnapshot) {
      if (publisher.isFailing) throw new Error('Simulated widget failure');
      publisher.snapshot = snapshot;
    },
  };
  return publisher;
}

function createFakeHaptics() {
  const played: ('tap' | 'success')[] = [];
  return {
    played,
    playTap: () => void played.push('tap'),
    playSuccess: () => void played.push('success'),
  };
}

function createFakeSystemUi() {
  const systemUi = {
    isSplashScreenShown: true,
    backgroundColor: '',
    hideSplashScreen() {
      systemUi.isSplashScreenShown = false;
    },
    applyTheme(_: string, backgroundColor: string) {
      systemUi.backgroundColor = backgroundColor;
    },
  };
  return systemUi;
}

/**
 * In-memory services that record what the app does with them. The clock reads `Date`, which tests
 * control with fake timers. Nothing here imports React Native, so it also runs on plain Hermes.
 */
export function createFakeServices() {
  const deviceInfo: Services['deviceInfo'] = {
    appVersion: '1.0.0',
    weekStart: 1,
    uses24HourClock: false,
    isRightToLeft: false,
  };
  const TimePicker: Services['TimePicker'] = ({ children }) => children;
  return {
    clock: { getNow: () => new Date() },
    createId: createSequentialId,
    deviceInfo,
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    keyValueStore: createFakeKeyValueStore(),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    notifier: createFakeNotifier(),
    systemUi: createFakeSystemUi(),
    TimePicker,
    widgetPublisher: createFakeWidgetPublisher(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
