import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useActions, useAppState } from '../contexts/StoreContext';
import { useAppTheme } from '../contexts/ThemeContext';
import type { Toast } from '../store/state';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TONE_ICONS: Record<Toast['tone'], IconName> = {
  success: 'check-circle',
  deleted: 'trash-2',
  info: 'info',
  error: 'alert-triangle',
};
/** At the top, a toast covers all the lines of Home's header, and not half of one. */
const TOP_MIN_HEIGHT = 72;
const MAX_FONT_SCALE = 1.4;

interface ToastHostProps {
  /** The distance from the top edge. */
  top: number;
  /** The distance from the bottom edge. */
  bottom?: number;
  isAtTop?: boolean;
}

/** Shows the current toast. Each toast stays at the edge that applied when it appeared. */
export function ToastHost({ top, bottom, isAtTop = true }: ToastHostProps) {
  const toast = useAppState((state) => state.toast);
  const [shown, setShown] = useState({ toast, isAtTop });
  if (shown.toast !== toast) setShown({ toast, isAtTop });
  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={[styles.host, shown.isAtTop ? { top, minHeight: TOP_MIN_HEIGHT } : { bottom }]}
    >
      <ToastBar toast={toast} />
    </Animated.View>
  );
}

function ToastBar({ toast }: { toast: Toast }) {
  const { colors } = useAppTheme();
  const { dismissToast } = useActions();
  const { tone, message, detail, action } = toast;
  const isError = tone === 'error';
  const textColor = isError ? 'onDangerFill' : 'onInverseSurface';
  const textProps = { color: textColor, maxFontSizeMultiplier: MAX_FONT_SCALE } as const;
  const backgroundColor = isError ? colors.dangerFill : colors.inverseSurface;
  return (
    <View style={[styles.bar, { backgroundColor, boxShadow: `0 4px 16px ${colors.raisedShadow}` }]}>
      <Icon name={TONE_ICONS[tone]} color={textColor} />
      <View role="alert" accessible style={styles.text}>
        <AppText {...textProps} weight="medium">
          {message}
        </AppText>
        {detail && (
          <AppText {...textProps} variant="small" style={styles.detail}>
            {detail}
          </AppText>
        )}
      </View>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            dismissToast(toast);
            action.onPress();
          }}
        >
          <AppText
            {...textProps}
            weight="bold"
            color={isError ? textColor : 'inverseAccent'}
            isCentered
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', start: SPACE.lg, end: SPACE.lg },
  bar: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
  },
  detail: { fontSize: 13 },
  text: { flex: 1, paddingVertical: SPACE.sm },
  action: {
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '35%',
    minHeight: MIN_TARGET_SIZE,
  },
});
