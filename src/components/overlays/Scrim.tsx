import { useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useOverlayLayer } from '../../contexts/OverlayContext';
import { useAppTheme } from '../../contexts/ThemeContext';

/** Dims the screen behind an overlay. A tap on it and Android's back button call `onDismiss`. */
export function Scrim({ onDismiss }: { onDismiss(): void }) {
  const { colors } = useAppTheme();
  const { setBackHandler } = useOverlayLayer();
  useEffect(() => {
    setBackHandler(onDismiss);
  }, [setBackHandler, onDismiss]);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onDismiss}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
