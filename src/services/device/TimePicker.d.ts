import type { Services } from '../types';

/** Implemented by `TimePicker.ios.tsx` and `TimePicker.android.tsx`. */
export const DeviceTimePicker: Services['TimePicker'];
