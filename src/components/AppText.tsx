import { StyleSheet, Text, type TextProps } from 'react-native';

import { useAppTheme } from '../contexts/ThemeContext';
import type { ColorName } from '../styles/palette';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../styles/tokens';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps) {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // React Native mirrors `left` in right-to-left layouts, so text follows the layout's direction.
  text: { flexShrink: 1, textAlign: 'left' },
  centered: { textAlign: 'center' },
});
