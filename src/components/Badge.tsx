import { StyleSheet, View } from 'react-native';

import { RISK_LABELS } from '../constants/riskLabels';
import { useAppTheme } from '../contexts/ThemeContext';
import type { Risk } from '../domain/plan';
import { type ColorPair, RISK_COLORS } from '../styles/palette';
import { RADIUS, SPACE } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const RISK_ICONS: Record<Risk, IconName> = {
  overdue: 'clock',
  late: 'alert-circle',
  atRisk: 'alert-triangle',
  onTrack: 'check',
  done: 'check-circle',
};

interface BadgeProps {
  icon: IconName;
  label: string;
  colorPair: ColorPair;
}

export function Badge({ icon, label, colorPair }: BadgeProps) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[colorPair.background] }]}>
      <Icon name={icon} size={13} color={colorPair.text} />
      <AppText variant="caption" weight="semibold" color={colorPair.text}>
        {label}
      </AppText>
    </View>
  );
}

export function RiskBadge({ risk }: { risk: Risk }) {
  return <Badge icon={RISK_ICONS[risk]} label={RISK_LABELS[risk]} colorPair={RISK_COLORS[risk]} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
});
