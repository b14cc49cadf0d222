import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../contexts/ThemeContext';
import { RADIUS } from '../styles/tokens';

const CIRCLES = [
  { width: 220, top: -50, end: -70 },
  { width: 190, top: '31%', start: -70 },
  { width: 170, top: '53%', end: -50 },
  { width: 130, top: '80%', start: 30 },
] as const;

/** The accent circles behind every screen. They are static to save battery. */
export function Backdrop() {
  const { colors } = useAppTheme();
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: colors.background }]}
    >
      {CIRCLES.map((circle) => (
        <View
          key={circle.width}
          style={[styles.circle, circle, { backgroundColor: colors.backdropCircle }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden' },
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: RADIUS.round },
});
