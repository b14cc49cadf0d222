import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../contexts/ThemeContext';
import { COMPACT_FONT_SCALE, MIN_TARGET_SIZE, SPACE } from '../styles/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const LONG_TITLE_LENGTH = 18;
const EXIT_BUTTONS = {
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'x', label: 'Close' },
} as const;

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  exit?: keyof typeof EXIT_BUTTONS;
}

/** The gradient header of every screen but Home. `children` are its buttons. */
export function ScreenHeader({ title, subtitle, exit, children }: ScreenHeaderProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isLong = title.length > LONG_TITLE_LENGTH;
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={[styles.header, { paddingTop: insets.top + SPACE.sm }]}
    >
      {exit && <IconButton {...EXIT_BUTTONS[exit]} color="onHeader" onPress={navigation.goBack} />}
      <View style={[styles.titles, !exit && styles.indented]}>
        <AppText
          role="heading"
          variant={isLong ? 'subheading' : 'title'}
          weight="bold"
          color="onHeader"
          maxFontSizeMultiplier={isLong ? 1.15 : COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle && (
          <AppText
            variant="small"
            color="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingBottom: SPACE.md,
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
  indented: { paddingStart: SPACE.md },
});
