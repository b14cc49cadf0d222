import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../contexts/ThemeContext';
import type { Priority } from '../../domain/schemas';

const BAR_HEIGHTS = [6, 9, 12];
const FILLED_BAR_COUNTS: Record<Priority, number> = { low: 1, normal: 2, high: 3 };

export function PriorityBars({ priority }: { priority: Priority }) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => {
        const backgroundColor =
          index < FILLED_BAR_COUNTS[priority] ? colors.secondaryText : colors.border;
        return <View key={height} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 3, borderRadius: 1.5 },
});
