import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../contexts/ThemeContext';
import { SPACE } from '../styles/tokens';

/** The fixed bar at the foot of a screen, clear of the home indicator. */
export function BottomBar({ children }: PropsWithChildren) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const surface = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View style={[styles.bar, surface, { paddingBottom: insets.bottom + SPACE.md }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACE.sm, paddingTop: SPACE.md, paddingHorizontal: SPACE.lg, borderTopWidth: 1 },
});
