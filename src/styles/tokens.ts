import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const RADIUS = {
  pill: 8,
  control: 12,
  card: 16,
  sheet: 24,
  header: 32,
  round: 999,
} as const;

export const MIN_TARGET_SIZE = 44;

export const FONT_ASSETS = {
  Outfit_400Regular,
  Outfit_500Medium,
  Outfit_600SemiBold,
  Outfit_700Bold,
};

export const FONT_FAMILIES = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TEXT_VARIANTS = {
  title: { fontSize: 28, lineHeight: 34, fontFamily: FONT_FAMILIES.bold },
  heading: { fontSize: 22, lineHeight: 28, fontFamily: FONT_FAMILIES.bold },
  subheading: { fontSize: 18, lineHeight: 24, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.regular },
  small: { fontSize: 14, lineHeight: 19, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.regular },
} as const;

/** The font scale limit for text in a fixed space: headers, tabs, charts and calendar cells. */
export const COMPACT_FONT_SCALE = 1.3;
