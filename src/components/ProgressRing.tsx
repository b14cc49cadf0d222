import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useAppTheme } from '../contexts/ThemeContext';
import { type Tone, TONE_COLORS } from '../styles/palette';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps extends PropsWithChildren {
  size: number;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressRing({ size, fraction, tone = 'accent', children }: ProgressRingProps) {
  const { colors } = useAppTheme();
  const strokeWidth = Math.round(size * 0.085);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  const shownFraction = useDerivedValue(() => withTiming(fraction, { duration: 350 }));
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shownFraction.get()),
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[TONE_COLORS[tone].background]} />
          <AnimatedCircle
            {...circle}
            animatedProps={arcProps}
            stroke={colors[tone === 'accent' ? 'accent' : TONE_COLORS[tone].text]}
            strokeOpacity={fraction > 0 ? 1 : 0}
            strokeDasharray={[circumference, circumference]}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
