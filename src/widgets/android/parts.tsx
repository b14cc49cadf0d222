import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import type { HexColor } from '../../styles/accents';
import type { WidgetColors } from '../widgetColors';
import type { WidgetIcon } from '../widgetIcons';
import type { ProjectModel } from '../widgetModel';
import { createIconSvg } from './svg';

// The library calls these components as plain functions: they can use neither hooks nor fragments.

/** The files that the react-native-android-widget entry in app.json copies into the app. */
export const FONT_FAMILIES = {
  regular: 'Outfit_400Regular',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
};

export interface WidgetTheme {
  colors: WidgetColors;
  /** Multiplies every size, to fit the launcher's grid cells. */
  scale: number;
}

interface TextLineProps {
  text: string;
  size: number;
  color: HexColor;
  weight?: keyof typeof FONT_FAMILIES;
  isCentered?: boolean;
  /** By default text shrinks to fit, so that a number is never cut off. */
  overflow?: 'shrink' | 'ellipsis';
}

export function TextLine({
  text,
  size,
  color,
  weight = 'regular',
  isCentered = false,
  overflow = 'shrink',
}: TextLineProps) {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate={overflow === 'ellipsis' ? 'END' : undefined}
      // The widget is a bitmap of fixed size. Screen readers get all of its text as one label.
      allowFontScaling={false}
      style={{
        color,
        fontSize: Math.round(size),
        fontFamily: FONT_FAMILIES[weight],
        textAlign: isCentered ? 'center' : 'left',
        adjustsFontSizeToFit: overflow === 'shrink',
      }}
    />
  );
}

export function Icon({ name, size, color }: { name: WidgetIcon; size: number; color: HexColor }) {
  return <SvgWidget svg={createIconSvg(name, color)} style={{ width: size, height: size }} />;
}

interface ProgressBarProps {
  progress: number;
  width: number;
  color: HexColor;
  theme: WidgetTheme;
}

export function ProgressBar({ progress, width, color, theme }: ProgressBarProps) {
  const height = 6 * theme.scale;
  const shape = { height, borderRadius: height / 2 };
  return (
    <FlexWidget style={{ ...shape, width, backgroundColor: theme.colors.barTrack }}>
      {progress > 0 && (
        <FlexWidget
          style={{ ...shape, width: Math.max(height, progress * width), backgroundColor: color }}
        />
      )}
    </FlexWidget>
  );
}

interface FooterProps {
  model: ProjectModel;
  dueText: string;
  fontSize: number;
  theme: WidgetTheme;
}

/** The risk badge and the deadline. */
export function Footer({ model, dueText, fontSize, theme: { colors, scale } }: FooterProps) {
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        marginTop: 8 * scale,
      }}
    >
      <FlexWidget
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          flexGap: 3 * scale,
          paddingHorizontal: 6 * scale,
          paddingVertical: 4 * scale,
          borderRadius: 8 * scale,
          backgroundColor: colors.badgeBackground,
        }}
      >
        <Icon name={model.riskIcon} size={fontSize} color={colors.badgeText} />
        <TextLine
          text={model.riskLabel}
          size={fontSize}
          color={colors.badgeText}
          weight="semibold"
          overflow="ellipsis"
        />
      </FlexWidget>
      <FlexWidget style={{ flex: 1, width: 0, alignItems: 'flex-end', marginLeft: 4 * scale }}>
        <TextLine text={dueText} size={fontSize} color={colors.secondaryText} />
      </FlexWidget>
    </FlexWidget>
  );
}
