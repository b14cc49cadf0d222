import { type PropsWithChildren, useEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

/** Briefly enlarges its children each time `value` changes. */
export function PulseOnChange({ value, children }: PropsWithChildren<{ value: string | number }>) {
  const scale = useSharedValue(1);
  const previousValue = useRef(value);
  useEffect(() => {
    if (previousValue.current === value) return;
    previousValue.current = value;
    scale.set(withSequence(withTiming(1.15, { duration: 90 }), withSpring(1, { duration: 250 })));
  }, [value, scale]);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
