import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, use, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { IsOverlayOpenContext } from '../contexts/OverlayContext';
import { SPACE } from '../styles/tokens';
import { Backdrop } from './Backdrop';
import { ToastHost } from './ToastHost';

/** The height of a tall toast plus that of a button. */
const TOAST_ZONE_HEIGHT = 140;

interface ScreenFrameProps extends PropsWithChildren {
  header: ReactNode;
  footer?: ReactNode;
  statusBarStyle?: 'light' | 'dark';
  /** The height at the bottom of the content that a toast must stay above. */
  toastInset?: number;
}

/** The frame of every screen. Its toast moves to the top if it would cover the last touch. */
export function Screen({
  header,
  footer,
  statusBarStyle = 'light',
  toastInset = 0,
  children,
}: ScreenFrameProps) {
  const isFocused = useIsFocused();
  const isOverlayOpen = use(IsOverlayOpenContext);
  const contentBottom = useRef(Infinity);
  const [isToastAtTop, setIsToastAtTop] = useState(false);

  function observeTouch({ nativeEvent: { pageY } }: GestureResponderEvent): boolean {
    const zoneBottom = contentBottom.current - toastInset;
    setIsToastAtTop(pageY > zoneBottom - TOAST_ZONE_HEIGHT && pageY < contentBottom.current);
    return false;
  }

  return (
    <View style={styles.fill}>
      {isFocused && <StatusBar style={statusBarStyle} />}
      <Backdrop />
      {header}
      <View
        style={styles.fill}
        onLayout={({ nativeEvent: { layout } }) => {
          contentBottom.current = layout.y + layout.height;
        }}
      >
        <View style={styles.fill} onStartShouldSetResponderCapture={observeTouch}>
          {children}
        </View>
        {isFocused && !isOverlayOpen && (
          <ToastHost
            position={isToastAtTop ? { top: SPACE.sm } : { bottom: toastInset + SPACE.md }}
          />
        )}
      </View>
      <View onStartShouldSetResponderCapture={observeTouch}>{footer}</View>
    </View>
  );
}

export const screenStyles = StyleSheet.create({
  /** The content container of a screen's scroll view. */
  content: { gap: SPACE.md, padding: SPACE.lg },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
