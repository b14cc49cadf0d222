import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../contexts/ThemeContext';
import { type Tone, TONE_COLORS } from '../styles/palette';
import { RADIUS, SPACE } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  icon: IconName;
  title?: string;
  /** A chevron shows that the notice is inside a button. */
  hasChevron?: boolean;
}

export function Notice({ tone, icon, title, hasChevron, children }: NoticeProps) {
  const { colors } = useAppTheme();
  const { text, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={text} />
      <View style={styles.text}>
        {title && (
          <AppText variant="small" weight="bold" color={text}>
            {title}
          </AppText>
        )}
        <AppText variant="small" color={text}>
          {children}
        </AppText>
      </View>
      {hasChevron && <Icon name="chevron-down" color={text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
});
