import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../contexts/ThemeContext';
import { RADIUS, SPACE } from '../../styles/tokens';
import { Divider } from '../Divider';

interface EntryFrameProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's share of a card. Each row draws its own, so that a virtualized list can reuse it. */
export function EntryFrame({ isFirst, isLast, children }: EntryFrameProps) {
  const { colors, scheme } = useAppTheme();
  const surface = {
    backgroundColor: colors.surface,
    borderColor: scheme === 'dark' ? colors.border : colors.surface,
  };
  return (
    <View style={[styles.frame, surface, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider style={styles.divider} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divider: { marginHorizontal: SPACE.lg },
});
