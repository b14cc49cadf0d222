import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useAppTheme } from '../../contexts/ThemeContext';

interface ChartCanvasProps {
  height: number;
  children(width: number): ReactNode;
}

/** An SVG as wide as the card it is in. It is mirrored in right-to-left layouts, so it holds no text. */
export function ChartCanvas({ height, children }: ChartCanvasProps) {
  const { isRightToLeft } = useAppTheme();
  const [width, setWidth] = useState(0);
  return (
    <View
      style={isRightToLeft && styles.mirrored}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={height}>
        {width > 0 && children(width)}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
