import type { ImageProps } from '@expo/ui/swift-ui';
import type { WidgetTimelineEntry } from 'expo-widgets';

import { addDays, type CalendarDate, listDates } from '../../domain/calendar';
import type { WidgetSnapshot } from '../../domain/widgetSnapshot';
import type { ColorScheme } from '../../styles/accents';
import { toInstant, toLocalDate } from '../../utils/localTime';
import { getWidgetColors, type WidgetColors } from '../widgetColors';
import type { WidgetIcon } from '../widgetIcons';
import { createWidgetModel, type WidgetModel } from '../widgetModel';

const SYMBOL_NAMES: Record<WidgetIcon, NonNullable<ImageProps['systemName']>> = {
  alert: 'exclamationmark.circle',
  calendar: 'calendar',
  check: 'checkmark',
  clock: 'clock',
  cup: 'cup.and.saucer',
  flag: 'flag',
  refresh: 'arrow.clockwise',
  target: 'target',
  warning: 'exclamationmark.triangle',
};

/** A layout runs in the widget extension without this app's modules, so it gets all it needs here. */
export interface WidgetContent {
  model: WidgetModel;
  colors: Record<ColorScheme, WidgetColors>;
  symbolNames: typeof SYMBOL_NAMES;
}

export interface WidgetProps {
  /** Absent when WidgetKit renders its placeholder. */
  content?: WidgetContent;
}

function createEntry(
  snapshot: WidgetSnapshot,
  date: CalendarDate,
): WidgetTimelineEntry<WidgetProps> {
  const model = createWidgetModel(snapshot, date);
  const colors = {
    light: getWidgetColors(model, 'light', snapshot.accent),
    dark: getWidgetColors(model, 'dark', snapshot.accent),
  };
  return {
    date: toInstant(date),
    props: { content: { model, colors, symbolNames: SYMBOL_NAMES } },
  };
}

/**
 * One entry for each local midnight. WidgetKit extends the first and last entries indefinitely, so
 * the timeline includes one date on each side of `snapshot.days`, which asks to open the app.
 */
export function createTimeline(snapshot: WidgetSnapshot): WidgetTimelineEntry<WidgetProps>[] {
  const firstDate = snapshot.days[0]?.date;
  const dates = firstDate
    ? listDates(addDays(firstDate, -1), addDays(firstDate, snapshot.days.length))
    : [toLocalDate(new Date(snapshot.generatedAt))];
  return dates.map((date) => createEntry(snapshot, date));
}
