import { FlexWidget, type WidgetRepresentation } from 'react-native-android-widget';

import type { AccentName } from '../../domain/schemas';
import type { WidgetSnapshot } from '../../domain/widgetSnapshot';
import type { ColorScheme } from '../../styles/accents';
import { toLocalDate } from '../../utils/localTime';
import { getWidgetColors } from '../widgetColors';
import { createWidgetModel, OUT_OF_DATE_MODEL, type WidgetModel } from '../widgetModel';
import { MediumLayout, MessageLayout, SmallLayout } from './layouts';

/** The widgets in app.json. They differ in their initial size only, and both can be resized. */
export const WIDGET_NAMES = ['SmallFocusWidget', 'MediumFocusWidget'];

/** In dp. */
interface Size {
  width: number;
  height: number;
}

/** The sizes at which the layouts have a scale of 1. */
const SMALL_SIZE: Size = { width: 156, height: 164 };
const MEDIUM_SIZE: Size = { width: 330, height: 150 };
const MIN_MEDIUM_WIDTH = 250;
const MAX_SCALE = 1.2;
const PADDING = 14;

interface FocusWidgetProps {
  model: WidgetModel;
  size: Size;
  scheme: ColorScheme;
  accentName?: AccentName;
}

function FocusWidget({ model, size, scheme, accentName }: FocusWidgetProps) {
  const isMedium = size.width >= MIN_MEDIUM_WIDTH;
  const baseSize = isMedium ? MEDIUM_SIZE : SMALL_SIZE;
  const scale = Math.min(MAX_SCALE, size.width / baseSize.width, size.height / baseSize.height);
  const theme = { colors: getWidgetColors(model, scheme, accentName), scale };
  const padding = PADDING * scale;
  const ProjectLayout = isMedium ? MediumLayout : SmallLayout;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: model.url }}
      accessibilityLabel={model.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
        padding,
        borderRadius: 24,
        backgroundColor: theme.colors.background,
      }}
    >
      {model.kind === 'project' ? (
        <ProjectLayout model={model} theme={theme} width={size.width - 2 * padding} />
      ) : (
        <MessageLayout model={model} theme={theme} />
      )}
    </FlexWidget>
  );
}

/** The light and dark widget for the current local date. `source` is null with no focus project. */
export function renderFocusWidget(
  source: WidgetSnapshot | 'unreadable' | null,
  size: Size,
): WidgetRepresentation {
  const props =
    source === 'unreadable'
      ? { model: OUT_OF_DATE_MODEL }
      : { model: createWidgetModel(source, toLocalDate(new Date())), accentName: source?.accent };
  return {
    light: <FocusWidget {...props} size={size} scheme="light" />,
    dark: <FocusWidget {...props} size={size} scheme="dark" />,
  };
}
