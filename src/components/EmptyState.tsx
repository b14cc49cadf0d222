import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { type Tone, TONE_COLORS } from '../styles/palette';
import { SPACE } from '../styles/tokens';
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
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ProgressRing size={136} fraction={0.7} tone={tone}>
        <Icon name={icon} size={52} color={tone === 'accent' ? 'accent' : TONE_COLORS[tone].text} />
      </ProgressRing>
      <View style={styles.text}>
        <AppText role="heading" variant="heading" isCentered>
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
