import { StyleSheet, View, type ViewProps } from 'react-native';

import { useAppTheme } from '../contexts/ThemeContext';
import { RADIUS, SPACE } from '../styles/tokens';

export function Card({ style, ...props }: ViewProps) {
  const { colors, scheme } = useAppTheme();
  const surface = {
    backgroundColor: colors.card,
    borderColor: scheme === 'dark' ? colors.border : colors.surface,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  };
  return <View {...props} style={[styles.card, surface, style]} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.card, borderWidth: 1 },
});
