import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { SPACE } from '../../styles/tokens';
import { DAY_KINDS } from './dayKinds';

export function CalendarLegend() {
  return (
    <View aria-hidden style={styles.legend}>
      {Object.values(DAY_KINDS).map(({ label, tone, icon }) => (
        <View key={label} style={styles.item}>
          <IconTile name={icon} tone={tone} size={20} />
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', gap: SPACE.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
