import { getWidgets } from './ios/widgets.ios';

export function registerWidgets(): void {
  // Creating a widget stores its layout where the widget extension reads it.
  getWidgets();
}
