import Feather from '@expo/vector-icons/Feather';
import { StyleSheet } from 'react-native';

import { useAppTheme } from '../contexts/ThemeContext';
import type { ColorName } from '../styles/palette';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. Arrows and chevrons are mirrored in right-to-left layouts. */
export function Icon({ name, size = 18, color = 'text' }: IconProps) {
  const { colors, isRightToLeft } = useAppTheme();
  const isMirrored = isRightToLeft && /-(left|right)$/.test(name);
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
