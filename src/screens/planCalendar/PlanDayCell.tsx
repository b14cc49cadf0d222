import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useAppTheme } from '../../contexts/ThemeContext';
import { type CalendarDate, getDayOfMonth } from '../../domain/calendar';
import { formatCompactNumber, formatDate, formatNumber } from '../../domain/format';
import type { CalendarDay } from '../../domain/planCalendar';
import type { Project } from '../../domain/schemas';
import { TONE_COLORS } from '../../styles/palette';
import { RADIUS } from '../../styles/tokens';
import { getDayKind, isInProject } from './dayKinds';

interface PlanDayCellProps {
  day: CalendarDay;
  project: Project;
  today: CalendarDate;
  onPress(): void;
}

/** A cell is too narrow for five digits. */
const COMPACT_THRESHOLD = 10_000;

/** The amount that a cell shows: the target, or what was logged once that reaches the target. */
function getShownAmount({ logged, target }: CalendarDay): number | null {
  return logged !== 0 && (target === null || logged >= target) ? logged : target;
}

/** Starts with the date and the amount that the cell shows, so that voice control can name it. */
function describeCell(day: CalendarDay, unit: string, today: CalendarDate): string {
  const describeAmount = (amount: number, kind: string) =>
    `${formatCompactNumber(amount, COMPACT_THRESHOLD)} ${unit} ${kind}`;
  const target = day.target !== null && describeAmount(day.target, 'planned');
  const logged = day.logged !== 0 && describeAmount(day.logged, 'logged');
  const facts = [
    formatDate(day.date, 'long', day.date),
    ...(getShownAmount(day) === day.logged ? [logged, target] : [target, logged]),
    day.runningTotal !== null && `up to ${formatNumber(day.runningTotal)}`,
    day.isDayOff && 'day off',
    day.isBuffer && 'buffer day',
    day.isDeadline && 'deadline',
    day.date === today && 'today',
  ];
  return facts.filter(Boolean).join(', ');
}

export function PlanDayCell({ day, project, today, onPress }: PlanDayCellProps) {
  const { colors } = useAppTheme();
  const kind = getDayKind(day, project, today);
  const colorPair = kind && TONE_COLORS[kind.tone];
  const color = colorPair?.text ?? 'secondaryText';
  const amount = getShownAmount(day);
  const isMissed = day.date < today && isInProject(day, project);
  const emptyIcon = kind?.icon ?? (isMissed ? 'minus' : null);
  const isOutsidePlan = day.date > today && !isInProject(day, project);
  return (
    <Touchable
      aria-label={describeCell(day, project.unit, today)}
      disabled={isOutsidePlan}
      onPress={onPress}
      style={[
        styles.cell,
        colorPair && { backgroundColor: colors[colorPair.background] },
        day.date === today && [styles.today, { borderColor: colors.text }],
        isOutsidePlan && styles.disabled,
      ]}
    >
      <View style={styles.line}>
        {amount !== null && day.isDeadline && <Icon name="flag" size={10} color={color} />}
        <AppText variant="caption" color={color} maxFontSizeMultiplier={1.15}>
          {formatNumber(getDayOfMonth(day.date))}
        </AppText>
      </View>
      <View style={styles.line}>
        {amount === null ? (
          emptyIcon && <Icon name={emptyIcon} size={13} color={color} />
        ) : (
          <AppText
            variant={Math.abs(amount) < 1_000 ? 'small' : 'caption'}
            weight="bold"
            color={color}
            maxFontSizeMultiplier={1}
            style={styles.amount}
          >
            {formatCompactNumber(amount, COMPACT_THRESHOLD)}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', height: 48, borderRadius: RADIUS.pill },
  today: { borderWidth: 1.5 },
  disabled: { opacity: 0.45 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 19 },
  amount: { flexShrink: 0 },
});
