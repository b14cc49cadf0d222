import { requestWidgetUpdate } from 'react-native-android-widget';

import { renderFocusWidget, WIDGET_NAMES } from '../../widgets/android/FocusWidget';
import { saveSnapshot } from '../../widgets/android/snapshotStorage';
import type { WidgetPublisher } from '../types';

export const deviceWidgetPublisher: WidgetPublisher = {
  async publish(snapshot) {
    const focusSnapshot = snapshot.projectId === null ? null : snapshot;
    try {
      await saveSnapshot(focusSnapshot);
    } finally {
      // Drawing overwrites each widget's stored images, which must happen even if saving fails.
      await Promise.all(
        WIDGET_NAMES.map((widgetName) =>
          requestWidgetUpdate({
            widgetName,
            renderWidget: (size) => renderFocusWidget(focusSnapshot, size),
          }),
        ),
      );
    }
  },
};
