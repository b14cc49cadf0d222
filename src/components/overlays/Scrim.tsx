import { StyleSheet, View } from 'react-native';

import { useOverlayLayer } from '../../contexts/OverlayContext';
import { useAppTheme } from '../../contexts/ThemeContext';

/** Dims the screen behind an overlay, and dismisses the overlay when tapped. */
export function Scrim() {
  const { colors } = useAppTheme();
  const { dismiss } = useOverlayLayer();
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderRelease={dismiss}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
