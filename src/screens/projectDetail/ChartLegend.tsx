import { StyleSheet, View } from 'react-native';
import Svg, { Line, type LineProps } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { SPACE } from '../../styles/tokens';

export type Stroke = Pick<
  LineProps,
  'stroke' | 'strokeWidth' | 'strokeDasharray' | 'strokeLinecap'
>;

export function ChartLegend({
  items,
}: {
  items: readonly ({ label: string; stroke: Stroke } | false)[];
}) {
  return (
    <View style={styles.legend}>
      {items.map(
        (item) =>
          item && (
            <View key={item.label} style={styles.item}>
              <Svg width={20} height={6}>
                <Line x1={2} x2={18} y1={3} y2={3} {...item.stroke} />
              </Svg>
              <AppText variant="caption" color="secondaryText">
                {item.label}
              </AppText>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
});
