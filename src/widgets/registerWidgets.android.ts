import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { renderFocusWidget } from './android/FocusWidget';
import { loadSnapshot } from './android/snapshotStorage';

export function registerWidgets(): void {
  // Android runs this headless task when a widget is added or resized, and every 30 minutes.
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    renderWidget(renderFocusWidget(await loadSnapshot(), widgetInfo));
  });
}
