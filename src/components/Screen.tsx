import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, use, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IsOverlayOpenContext } from '../contexts/OverlayContext';
import { SPACE } from '../styles/tokens';
import { Backdrop } from './Backdrop';
import { ToastHost } from './ToastHost';

/** How far from its edge a toast can reach a touched button, at the default font size. */
const TOAST_REACH = 120;

interface ScreenFrameProps extends PropsWithChildren {
  header: ReactNode;
  footer?: ReactNode;
  statusBarStyle?: 'light' | 'dark';
  /** The height at the bottom of the content that a toast must stay above. */
  toastInset?: number;
  /** Shows toasts over the header by default, for content that is full of buttons. */
  isToastOverHeader?: boolean;
}

/** The frame of every screen. Its toast takes the opposite edge if it would cover the last touch. */
export function Screen({
  header,
  footer,
  statusBarStyle = 'light',
  toastInset = 0,
  isToastOverHeader = false,
  children,
}: ScreenFrameProps) {
  const isFocused = useIsFocused();
  const isOverlayOpen = use(IsOverlayOpenContext);
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const [content, setContent] = useState({ y: 0, height: 0 });
  const [footerHeight, setFooterHeight] = useState(0);
  const [isToastAtTop, setIsToastAtTop] = useState(isToastOverHeader);
  const top = (isToastOverHeader ? insets.top : content.y) + SPACE.sm;

  function observeTouch({ nativeEvent: { pageY } }: GestureResponderEvent): boolean {
    const reach = TOAST_REACH * Math.min(fontScale, 2);
    const contentBottom = content.y + content.height;
    const isNearBottom = pageY > contentBottom - toastInset - reach && pageY < contentBottom;
    setIsToastAtTop(isToastOverHeader ? pageY > top + reach || isNearBottom : isNearBottom);
    return false;
  }

  return (
    <View style={styles.fill}>
      {isFocused && <StatusBar style={statusBarStyle} />}
      <Backdrop />
      {header}
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) => setContent(nativeEvent.layout)}
        onStartShouldSetResponderCapture={observeTouch}
      >
        {children}
      </View>
      <View
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        onStartShouldSetResponderCapture={observeTouch}
      >
        {footer}
      </View>
      {isFocused && !isOverlayOpen && (
        <ToastHost top={top} bottom={footerHeight + toastInset + SPACE.md} isAtTop={isToastAtTop} />
      )}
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
