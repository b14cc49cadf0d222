import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlayLayer } from '../../contexts/OverlayContext';
import { useAppTheme } from '../../contexts/ThemeContext';
import { useIsLargeText } from '../../hooks/useLayoutSize';
import type { Tone } from '../../styles/palette';
import { RADIUS, SPACE } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Scrim } from './Scrim';

interface DialogProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** The dialog closes before `onPress` runs. With the `danger` tone its button is red. */
  action?: { label: string; onPress(): void };
  cancelLabel?: string;
}

export function Dialog({
  icon,
  tone,
  title,
  message,
  action,
  cancelLabel = 'Cancel',
  children,
}: DialogProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const { close } = useOverlayLayer();
  return (
    <>
      <Scrim />
      <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View
          onAccessibilityEscape={close}
          style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.border }]}
        >
          <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
            {!isLargeText && (
              <Animated.View entering={ZoomIn.duration(250)} style={styles.icon}>
                <IconTile name={icon} tone={tone} size={56} />
              </Animated.View>
            )}
            <AppText role="heading" variant="heading" isCentered maxFontSizeMultiplier={1.5}>
              {title}
            </AppText>
            <AppText color="secondaryText" isCentered>
              {message}
            </AppText>
            {children}
            <View style={styles.buttons}>
              {action && (
                <Button
                  label={action.label}
                  tone={tone === 'danger' ? 'destructive' : 'primary'}
                  onPress={() => {
                    close();
                    action.onPress();
                  }}
                />
              )}
              <Button label={cancelLabel} tone={action ? 'neutral' : 'primary'} onPress={close} />
            </View>
          </ScrollView>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', padding: SPACE.xl, pointerEvents: 'box-none' },
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    borderWidth: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
  },
  content: { gap: SPACE.md, padding: SPACE.xl },
  icon: { alignSelf: 'center' },
  buttons: { gap: SPACE.sm, marginTop: SPACE.xs },
});
