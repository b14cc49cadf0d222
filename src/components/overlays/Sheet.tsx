import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlayLayer } from '../../contexts/OverlayContext';
import { useAppTheme } from '../../contexts/ThemeContext';
import { COMPACT_FONT_SCALE, RADIUS, SPACE } from '../../styles/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Scrim } from './Scrim';

const DISMISS_DISTANCE = 80;

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  /** Makes every way of dismissing the sheet ask first. */
  hasUnsavedChanges?: boolean;
}

export function Sheet({ title, subtitle, footer, hasUnsavedChanges, children }: SheetProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { dismiss, markUnsaved } = useOverlayLayer();
  useEffect(
    () => (hasUnsavedChanges ? markUnsaved() : undefined),
    [hasUnsavedChanges, markUnsaved],
  );

  const offset = useSharedValue(useReducedMotion() ? 0 : height / 2);
  useEffect(() => offset.set(withTiming(0, { duration: 220 })), [offset]);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACE.sm)
    .onChange(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) dismiss();
    });

  return (
    <>
      <Scrim />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.frame}
      >
        <Animated.View
          onAccessibilityEscape={dismiss}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.surface,
              marginTop: insets.top + SPACE.sm,
              paddingBottom: insets.bottom + SPACE.md,
            },
            offsetStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={[styles.handle, { backgroundColor: colors.border }]} />
              <View style={styles.header}>
                <View style={styles.titles}>
                  <AppText
                    role="heading"
                    variant="heading"
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                  >
                    {title}
                  </AppText>
                  {subtitle && (
                    <AppText
                      variant="small"
                      color="secondaryText"
                      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                    >
                      {subtitle}
                    </AppText>
                  )}
                </View>
                <IconButton icon="x" label="Close" color="secondaryText" onPress={dismiss} />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            style={styles.scroll}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.round,
  },
  header: {
    flexDirection: 'row',
    paddingStart: SPACE.xl,
    paddingEnd: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  titles: { flex: 1, justifyContent: 'center' },
  scroll: { flexGrow: 0 },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.xl, paddingVertical: SPACE.sm },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.xl, paddingTop: SPACE.sm },
});
