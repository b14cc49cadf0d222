import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { type Tone, TONE_COLORS } from '../styles/palette';
import { COMPACT_FONT_SCALE, SPACE } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ProgressRing } from './ProgressRing';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

/** Fills a screen that has nothing else to show. `children` are the ways forward. */
export function EmptyState({ icon, title, message, tone = 'accent', children }: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  // The ring shrinks, so that the buttons stay in view on a small phone.
  const ringSize = Math.min(136, Math.round(height / fontScale / 6));
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ProgressRing size={ringSize} fraction={0.7} tone={tone}>
        <Icon
          name={icon}
          size={ringSize * 0.38}
          color={tone === 'accent' ? 'accent' : TONE_COLORS[tone].text}
        />
      </ProgressRing>
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="heading"
          isCentered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xl,
    paddingHorizontal: SPACE.xxl,
    paddingVertical: SPACE.xl,
  },
  text: { gap: SPACE.sm, maxWidth: '100%' },
  actions: { alignSelf: 'stretch', gap: SPACE.md },
});
