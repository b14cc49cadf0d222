import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../contexts/StoreContext';
import { formatAmount, formatNumber, formatRelativeDate } from '../../domain/format';
import type { CalendarDay } from '../../domain/planCalendar';
import type { Project } from '../../domain/schemas';
import { MIN_TARGET_SIZE, SPACE } from '../../styles/tokens';

interface ComingDaysProps {
  days: readonly CalendarDay[];
  project: Project;
  onPress(day: CalendarDay): void;
}

/** The month's coming workdays, each with its exact target and the running total to reach. */
export function ComingDays({ days, project, onPress }: ComingDaysProps) {
  const today = useToday();
  const hasTargets = days.some(({ target }) => target !== null);
  return (
    <Section icon="list" title="If you meet each target">
      <ListCard>
        {!hasTargets && (
          <ListRow
            icon="sun"
            title="No targets ahead in this month"
            subtitle="Tap a past day to log progress for it."
          />
        )}
        {days.map(
          (day) =>
            day.target !== null &&
            day.runningTotal !== null && (
              <Touchable key={day.date} style={styles.row} onPress={() => onPress(day)}>
                <AppText variant="small" weight="medium" style={styles.date}>
                  {formatRelativeDate(day.date, 'medium', today)}
                </AppText>
                <AppText variant="small" weight="bold" color="accent">
                  {formatAmount(day.target, project.unit)}
                </AppText>
                <AppText
                  variant="small"
                  color="secondaryText"
                  style={styles.total}
                >{`up to ${formatNumber(day.runningTotal)}`}</AppText>
              </Touchable>
            ),
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: SPACE.xs,
  },
  date: { minWidth: '30%' },
  total: { marginStart: 'auto' },
});
