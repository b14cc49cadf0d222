import type { AccentName } from '../domain/schemas';
import type { ColorScheme, HexColor } from '../styles/accents';
import { getPalette, RISK_COLORS } from '../styles/palette';
import type { WidgetModel } from './widgetModel';

export interface WidgetColors {
  background: HexColor;
  text: HexColor;
  secondaryText: HexColor;
  /** The colour of the day's number, icon and ring. */
  tone: HexColor;
  ringTrack: HexColor;
  accent: HexColor;
  barTrack: HexColor;
  badgeText: HexColor;
  badgeBackground: HexColor;
}

export function getWidgetColors(
  model: WidgetModel,
  scheme: ColorScheme,
  accentName: AccentName = 'rose',
): WidgetColors {
  const palette = getPalette(scheme, accentName);
  const tone = model.kind === 'project' ? model.tone : 'accent';
  const badge = RISK_COLORS[model.kind === 'project' ? model.risk : 'onTrack'];
  return {
    background: palette.background,
    text: palette.text,
    secondaryText: palette.secondaryText,
    tone: palette[tone],
    ringTrack: palette[`${tone}Container`],
    accent: palette.accent,
    barTrack: palette.border,
    badgeText: palette[badge.text],
    badgeBackground: palette[badge.background],
  };
}
