import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useToday } from '../../contexts/StoreContext';
import { useAppTheme } from '../../contexts/ThemeContext';
import { type CalendarDate, countDaysBetween } from '../../domain/calendar';
import { formatDate } from '../../domain/format';
import type { Plan } from '../../domain/plan';
import type { Project } from '../../domain/schemas';
import type { ColorName } from '../../styles/palette';
import { COMPACT_FONT_SCALE, RADIUS, SPACE } from '../../styles/tokens';

interface Milestone {
  label: string;
  date: CalendarDate;
  color: ColorName;
  /** The colour of the line that leads to this milestone. */
  lineColor: ColorName;
}

/** Today, the finish date and the start or forecast, in date order. An early estimate is left out. */
function listMilestones(project: Project, plan: Plan, today: CalendarDate): Milestone[] {
  const isOverdue = plan.risk === 'overdue';
  const milestones: Milestone[] = [
    { label: 'Today', date: today, color: 'accent', lineColor: 'dangerContainer' },
    isOverdue
      ? { label: 'Deadline', date: project.deadline, color: 'danger', lineColor: 'accent' }
      : { label: 'Finish by', date: plan.effectiveDeadline, color: 'accent', lineColor: 'accent' },
  ];
  if (plan.dayState === 'notStarted') {
    milestones.push({
      label: 'Start',
      date: project.startDate,
      color: 'accent',
      lineColor: 'border',
    });
  } else if (plan.forecastDate !== null && !plan.isForecastEarly) {
    const isLate = isOverdue || plan.forecastDate > plan.effectiveDeadline;
    milestones.push({
      label: 'Forecast',
      date: plan.forecastDate,
      color: isLate ? 'warning' : 'success',
      lineColor: isLate ? 'warningContainer' : 'success',
    });
  }
  return milestones.sort((first, second) => countDaysBetween(second.date, first.date));
}

/** Milestones on one date share a dot, because a line between them would suggest a gap. */
function mergeByDate(milestones: readonly Milestone[]): Milestone[] {
  return [...new Set(milestones.map(({ date }) => date))].flatMap((date) => {
    const [first, ...others] = milestones.filter((milestone) => milestone.date === date);
    const otherLabels = others.map(({ label }) => label.toLowerCase());
    return first ? [{ ...first, label: [first.label, ...otherLabels].join(', ') }] : [];
  });
}

export function FinishTimeline({ project, plan }: { project: Project; plan: Plan }) {
  const { colors } = useAppTheme();
  const today = useToday();
  const milestones = mergeByDate(listMilestones(project, plan, today));
  if (milestones.length < 2) return null;
  const getAlignment = (index: number) =>
    index === 0 ? styles.start : index === milestones.length - 1 ? styles.end : styles.middle;
  return (
    <View style={styles.timeline}>
      <View style={styles.row}>
        {milestones.map(({ label, color, lineColor }, index) => (
          <Fragment key={label}>
            {index > 0 && <View style={[styles.line, { backgroundColor: colors[lineColor] }]} />}
            <View style={[styles.dot, { borderColor: colors[color] }]} />
          </Fragment>
        ))}
      </View>
      <View style={styles.labels}>
        {milestones.map(({ label, date }, index) => (
          <View key={label} accessible style={getAlignment(index)}>
            <AppText
              variant="small"
              color="secondaryText"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {label}
            </AppText>
            <AppText variant="small" weight="semibold" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {formatDate(date, 'short', today)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: SPACE.xs, marginTop: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  labels: { flexDirection: 'row' },
  line: { flex: 1, height: 5, marginHorizontal: -1 },
  dot: { width: 14, height: 14, borderWidth: 3, borderRadius: RADIUS.round },
  start: { flex: 1, alignItems: 'flex-start' },
  middle: { flex: 1, alignItems: 'center' },
  end: { flex: 1, alignItems: 'flex-end' },
});
