import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { TONE_COLORS } from '../../styles/palette';
import { DAY_KINDS } from './dayKinds';

export function CalendarLegend() {
  return (
    <View aria-hidden style={styles.legend}>
      {Object.values(DAY_KINDS).map(({ label, tone, icon }) => (
        <Badge key={label} label={label} icon={icon} colorPair={TONE_COLORS[tone]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 4 },
});
