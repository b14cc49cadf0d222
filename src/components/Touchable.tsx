import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useServices } from '../contexts/StoreContext';

const SpringPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const SPRING = { duration: 150, dampingRatio: 0.8 };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** A control that springs inward and gives a light haptic. It never drops a repeated press. */
export function Touchable({ style, onPress, role = 'button', ...props }: TouchableProps) {
  const { haptics } = useServices();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <SpringPressable
      {...props}
      role={role}
      style={[style, scaleStyle]}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      onPress={() => {
        haptics.playTap();
        onPress();
      }}
    />
  );
}
