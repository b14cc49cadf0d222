import { createTimeline } from '../../widgets/ios/timeline';
import { getWidgets } from '../../widgets/ios/widgets.ios';
import type { WidgetPublisher } from '../types';

export const deviceWidgetPublisher: WidgetPublisher = {
  async publish(snapshot) {
    const timeline = createTimeline(snapshot);
    // `updateTimeline` replaces all stored entries, so nothing of an earlier snapshot remains.
    for (const widget of getWidgets()) widget.updateTimeline(timeline);
  },
};
