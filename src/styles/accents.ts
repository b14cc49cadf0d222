import type { AccentName } from '../domain/schemas';

export type ColorScheme = 'light' | 'dark';
export type HexColor = `#${string}`;

interface AccentColors {
  accent: HexColor;
  onAccent: HexColor;
  accentContainer: HexColor;
  onAccentContainer: HexColor;
  headerStart: HexColor;
  headerEnd: HexColor;
  homeHeaderTop: HexColor;
  /** Accent text on `inverseSurface`. */
  inverseAccent: HexColor;
}

const DARK_BLUE: AccentColors = {
  accent: '#4DA3FF',
  onAccent: '#0B1B2E',
  accentContainer: '#1B3048',
  onAccentContainer: '#8CC4FF',
  headerStart: '#0A192F',
  headerEnd: '#16325C',
  homeHeaderTop: '#24486F',
  inverseAccent: '#0B66C3',
};

/** The default accent, `rose`, is blue in dark mode. */
export const ACCENT_COLORS: Record<ColorScheme, Record<AccentName, AccentColors>> = {
  light: {
    rose: {
      accent: '#A8476F',
      onAccent: '#FFFFFF',
      accentContainer: '#F6E4EB',
      onAccentContainer: '#9A3F65',
      headerStart: '#8F3A5E',
      headerEnd: '#B4537B',
      homeHeaderTop: '#EBCFDB',
      inverseAccent: '#F2A9C6',
    },
    blue: {
      accent: '#0B66C3',
      onAccent: '#FFFFFF',
      accentContainer: '#E0EDFA',
      onAccentContainer: '#0A5CB0',
      headerStart: '#094F98',
      headerEnd: '#1A72CE',
      homeHeaderTop: '#C7DEF5',
      inverseAccent: '#8CC4FF',
    },
    purple: {
      accent: '#6F47B8',
      onAccent: '#FFFFFF',
      accentContainer: '#ECE5F8',
      onAccentContainer: '#653FAB',
      headerStart: '#58379A',
      headerEnd: '#7E57C6',
      homeHeaderTop: '#DDD2F1',
      inverseAccent: '#CDBAFA',
    },
    mint: {
      accent: '#0B7A70',
      onAccent: '#FFFFFF',
      accentContainer: '#DCF1EE',
      onAccentContainer: '#096B62',
      headerStart: '#085E56',
      headerEnd: '#0E8176',
      homeHeaderTop: '#C3E4E0',
      inverseAccent: '#8AE8DB',
    },
    orange: {
      accent: '#B34F00',
      onAccent: '#FFFFFF',
      accentContainer: '#FBE8D8',
      onAccentContainer: '#9E4600',
      headerStart: '#8F3F00',
      headerEnd: '#BD5708',
      homeHeaderTop: '#F4D7BF',
      inverseAccent: '#FFC591',
    },
  },
  dark: {
    rose: DARK_BLUE,
    blue: DARK_BLUE,
    purple: {
      accent: '#B69CF2',
      onAccent: '#1D1133',
      accentContainer: '#32284A',
      onAccentContainer: '#CDBAFA',
      headerStart: '#1A1030',
      headerEnd: '#392564',
      homeHeaderTop: '#483872',
      inverseAccent: '#6F47B8',
    },
    mint: {
      accent: '#4FD6C4',
      onAccent: '#06231F',
      accentContainer: '#163834',
      onAccentContainer: '#8AE8DB',
      headerStart: '#072220',
      headerEnd: '#0F4842',
      homeHeaderTop: '#1B514B',
      inverseAccent: '#096B62',
    },
    orange: {
      accent: '#FFA95C',
      onAccent: '#2B1500',
      accentContainer: '#412B17',
      onAccentContainer: '#FFC591',
      headerStart: '#281405',
      headerEnd: '#582D0C',
      homeHeaderTop: '#633F1F',
      inverseAccent: '#9E4600',
    },
  },
};
