import type { Risk } from '../domain/plan';
import type { AccentName } from '../domain/schemas';
import { ACCENT_COLORS, type ColorScheme } from './accents';

const NEUTRAL_COLORS = {
  light: {
    background: '#F5F1E6',
    surface: '#FFFFFF',
    card: '#FFFFFFD9',
    raised: '#FFFFFF',
    input: '#F0EEE9',
    border: '#E4E0D6',
    text: '#1A1A1A',
    secondaryText: '#5A5A5A',
    placeholder: '#76726A',
    onHeader: '#FFFFFF',
    success: '#1B6B3A',
    successContainer: '#DFF2E5',
    warning: '#855400',
    warningContainer: '#FCEFD0',
    danger: '#B3261E',
    dangerContainer: '#FCE4E1',
    dangerFill: '#C5342A',
    onDangerFill: '#FFFFFF',
    inverseSurface: '#262626',
    onInverseSurface: '#F5F5F5',
    switchTrack: '#8C887E',
    switchThumb: '#FFFFFF',
    scrim: '#00000080',
    shadow: '#3C2D1414',
    raisedShadow: '#3C1E2847',
  },
  dark: {
    background: '#121212',
    surface: '#1E1E1E',
    card: '#212121E0',
    raised: '#454545',
    input: '#2C2C2C',
    border: '#333333',
    text: '#F5F5F5',
    secondaryText: '#B0BEC5',
    placeholder: '#8A8A8A',
    onHeader: '#FFFFFF',
    success: '#5EE29A',
    successContainer: '#173224',
    warning: '#FFD740',
    warningContainer: '#3A3214',
    danger: '#FF8A80',
    dangerContainer: '#3D1E1C',
    dangerFill: '#C5342A',
    onDangerFill: '#FFFFFF',
    inverseSurface: '#F5F5F5',
    onInverseSurface: '#1A1A1A',
    switchTrack: '#6E6E6E',
    switchThumb: '#FFFFFF',
    scrim: '#000000A6',
    shadow: '#00000040',
    raisedShadow: '#00000080',
  },
} as const;

export function getPalette(scheme: ColorScheme, accentName: AccentName) {
  const accentColors = ACCENT_COLORS[scheme][accentName];
  return {
    ...NEUTRAL_COLORS[scheme],
    ...accentColors,
    backdropCircle: `${accentColors.accent}17` as const,
  };
}

export type Palette = ReturnType<typeof getPalette>;
export type ColorName = keyof Palette;

export interface ColorPair {
  text: ColorName;
  background: ColorName;
}

/** The text and background colours of buttons, badges and notices. */
export const TONE_COLORS = {
  primary: { text: 'onAccent', background: 'accent' },
  accent: { text: 'onAccentContainer', background: 'accentContainer' },
  neutral: { text: 'secondaryText', background: 'input' },
  success: { text: 'success', background: 'successContainer' },
  warning: { text: 'warning', background: 'warningContainer' },
  danger: { text: 'danger', background: 'dangerContainer' },
  destructive: { text: 'onDangerFill', background: 'dangerFill' },
} as const satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONE_COLORS;

export const RISK_COLORS = {
  overdue: TONE_COLORS.destructive,
  late: TONE_COLORS.danger,
  atRisk: TONE_COLORS.warning,
  onTrack: TONE_COLORS.success,
  done: TONE_COLORS.success,
} as const satisfies Record<Risk, ColorPair>;
