import type { WidgetPublisher } from '../types';

/** Implemented in `widgetPublisher.ios.ts` and `widgetPublisher.android.ts`. */
export const deviceWidgetPublisher: WidgetPublisher;
