import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useAppTheme } from '../contexts/ThemeContext';
import { RADIUS } from '../styles/tokens';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Omit<ListRowProps, 'children'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors, isRightToLeft } = useAppTheme();
  const offset = (value ? THUMB_TRAVEL : 0) * (isRightToLeft ? -1 : 1);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: 150 }) }],
  }));
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <ListRow {...rowProps}>
        <View
          style={[styles.track, { backgroundColor: value ? colors.accent : colors.switchTrack }]}
        >
          <Animated.View
            style={[styles.thumb, { backgroundColor: colors.switchThumb }, thumbStyle]}
          />
        </View>
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 3, borderRadius: RADIUS.round },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.round },
});
