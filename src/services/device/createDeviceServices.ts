import { randomUUID } from 'expo-crypto';

import type { Services } from '../types';
import { getDeviceInfo } from './deviceInfo';
import { deviceFiles } from './files';
import { deviceHaptics } from './haptics';
import { deviceKeyValueStore } from './keyValueStore';
import { createDeviceLifecycle } from './lifecycle';
import { createDeviceLinks } from './links';
import { createDeviceNotifier } from './notifier';
import { deviceSystemUi } from './systemUi';
import { DeviceTimePicker } from './TimePicker';
import { deviceWidgetPublisher } from './widgetPublisher';

export function createDeviceServices(): Services {
  return {
    clock: { getNow: () => new Date() },
    createId: randomUUID,
    deviceInfo: getDeviceInfo(),
    files: deviceFiles,
    haptics: deviceHaptics,
    keyValueStore: deviceKeyValueStore,
    lifecycle: createDeviceLifecycle(),
    links: createDeviceLinks(),
    notifier: createDeviceNotifier(),
    systemUi: deviceSystemUi,
    TimePicker: DeviceTimePicker,
    widgetPublisher: deviceWidgetPublisher,
  };
}
