import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/shallow';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useActions, useAppState, useToday } from '../../contexts/StoreContext';
import { useAppTheme } from '../../contexts/ThemeContext';
import { listActiveProjects } from '../../domain/appData';
import { formatDate, formatNumber } from '../../domain/format';
import { countDayProgress } from '../../domain/projects';
import { useIsLargeText } from '../../hooks/useLayoutSize';
import { COMPACT_FONT_SCALE, RADIUS, SPACE } from '../../styles/tokens';

export function TodayHeader() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { colors, scheme } = useAppTheme();
  const { updateSettings } = useActions();
  const today = useToday();
  const hasSeveralProjects = useAppState((state) => listActiveProjects(state.data).length > 1);
  const isLargeText = useIsLargeText();
  const otherScheme = scheme === 'dark' ? 'light' : 'dark';
  return (
    <LinearGradient
      colors={[colors.homeHeaderTop, colors.surface]}
      style={[
        styles.header,
        { paddingTop: insets.top + SPACE.sm, boxShadow: `0 2px 10px ${colors.shadow}` },
      ]}
    >
      <View style={styles.titles}>
        <AppText
          variant="small"
          weight="medium"
          color="secondaryText"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatDate(today, isLargeText ? 'medium' : 'long', today)}
        </AppText>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          Today
        </AppText>
        {hasSeveralProjects && <DaySummary />}
      </View>
      <IconButton
        icon={scheme === 'dark' ? 'sun' : 'moon'}
        label={`Switch to ${otherScheme} mode`}
        background="card"
        onPress={() => updateSettings({ themeMode: otherScheme })}
      />
      <IconButton
        icon="archive"
        label="Completed and archived"
        background="card"
        onPress={() => navigation.navigate('InactiveProjects')}
      />
    </LinearGradient>
  );
}

function DaySummary() {
  const { dueCount, metCount } = useAppState(
    useShallow(({ data, today }) => countDayProgress(data, today)),
  );
  const isFinished = metCount === dueCount;
  const finishedText = dueCount === 0 ? 'Nothing to do today' : 'All done for today';
  return (
    <View style={styles.summary}>
      {isFinished && (
        <Icon name={dueCount === 0 ? 'coffee' : 'check-circle'} size={14} color="success" />
      )}
      <AppText
        variant="small"
        weight="medium"
        color={isFinished ? 'success' : 'secondaryText'}
        maxFontSizeMultiplier={1.15}
      >
        {isFinished
          ? finishedText
          : `${formatNumber(metCount)} of ${formatNumber(dueCount)} done for today`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingStart: SPACE.xl,
    paddingEnd: SPACE.lg,
    paddingBottom: 14,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  titles: { flex: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
