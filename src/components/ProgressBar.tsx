import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../contexts/ThemeContext';
import { RADIUS } from '../styles/tokens';

/** A decorative bar. The text beside it carries the numbers. */
export function ProgressBar({ fraction }: { fraction: number }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.track, { backgroundColor: colors.border }]}>
      <View
        style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors.accent }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADIUS.round, overflow: 'hidden' },
  fill: { height: 6, borderRadius: RADIUS.round },
});
