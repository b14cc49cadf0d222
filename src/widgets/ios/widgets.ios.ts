import { createWidget, type Widget } from 'expo-widgets';

import { HomeScreenLayout } from './HomeScreenLayout.ios';
import { LockScreenLayout } from './LockScreenLayout.ios';
import type { WidgetProps } from './timeline';

let widgets: Widget<WidgetProps>[] | undefined;

/** Creates the widgets on the first call. Their names match the expo-widgets entry in app.json. */
export function getWidgets(): Widget<WidgetProps>[] {
  widgets ??= [
    createWidget('FocusWidget', HomeScreenLayout),
    createWidget('FocusLockScreenWidget', LockScreenLayout),
  ];
  return widgets;
}
