import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { ListRow } from '../../components/ListRow';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useToday } from '../../contexts/StoreContext';
import { type CalendarDate, type DateRange, isInRange } from '../../domain/calendar';
import { formatCount, formatDate } from '../../domain/format';
import type { ProjectFormValues } from '../../domain/projectForm';
import { RADIUS } from '../../styles/tokens';
import { groupConsecutiveDates } from '../../utils/dateRanges';
import { DaysOffSheet } from './DaysOffSheet';
import { useProjectField } from './useProjectForm';

const MAX_CHIP_COUNT = 8;

function formatRange({ first, last }: DateRange, today: CalendarDate): string {
  const firstText = formatDate(first, 'short', today);
  return first === last ? firstText : `${firstText} – ${formatDate(last, 'short', today)}`;
}

export function OffDatesField({ projectId }: { projectId: string | null }) {
  const today = useToday();
  const openOverlay = useOpenOverlay();
  const { value: dates, onChange, error } = useProjectField('offDates');
  const shared = useProjectField('sharedOffDates');
  const weeklyOff = useWatch<ProjectFormValues, 'weeklyOff'>({ name: 'weeklyOff' });
  const ranges = groupConsecutiveDates(dates)
    .filter(({ last }) => last >= today)
    .slice(0, MAX_CHIP_COUNT);
  const hiddenCount = dates.filter(
    (date) => !ranges.some((range) => isInRange(date, range)),
  ).length;

  function saveDates(nextDates: CalendarDate[], sharedDates: CalendarDate[]) {
    onChange(nextDates);
    shared.onChange([...shared.value, ...sharedDates]);
  }

  return (
    <View>
      <ListRow title="Other days off">
        <Button
          label="Add dates"
          icon="plus"
          size="small"
          onPress={() =>
            openOverlay(
              <DaysOffSheet
                projectId={projectId}
                initialDates={dates}
                weeklyOff={weeklyOff}
                onSave={saveDates}
              />,
            )
          }
        />
      </ListRow>
      <View style={styles.chips}>
        {ranges.map((range) => (
          <Button
            key={range.first}
            label={formatRange(range, today)}
            aria-label={`Remove ${formatRange(range, today)}`}
            icon="x"
            tone="neutral"
            size="small"
            style={styles.chip}
            onPress={() => onChange(dates.filter((date) => !isInRange(date, range)))}
          />
        ))}
        {hiddenCount > 0 && (
          <AppText variant="small" color="secondaryText">
            {`${formatCount(hiddenCount, ranges.length > 0 ? 'more day' : 'past day')} in the calendar`}
          </AppText>
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  chip: { borderRadius: RADIUS.round },
});
