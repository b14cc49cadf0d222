import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppState } from '../../contexts/StoreContext';
import {
  addDays,
  type CalendarDate,
  type DateRange,
  getEarlierDate,
  getLaterDate,
  getMonthStart,
  getWeekday,
  listDates,
  listWeekdays,
  toDayNumber,
} from '../../domain/calendar';
import { formatMonth, formatWeekday } from '../../domain/format';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { COMPACT_FONT_SCALE, MIN_TARGET_SIZE, SPACE } from '../../styles/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

const MAX_WEEK_COUNT = 6;
const ARROWS = {
  previousYear: { icon: 'chevrons-left', label: 'Previous year', monthOffset: -12 },
  previousMonth: { icon: 'chevron-left', label: 'Previous month', monthOffset: -1 },
  nextMonth: { icon: 'chevron-right', label: 'Next month', monthOffset: 1 },
  nextYear: { icon: 'chevrons-right', label: 'Next year', monthOffset: 12 },
} as const;

interface MonthGridProps {
  /** The first day of the month shown. */
  month: CalendarDate;
  /** The arrows reach only the months of this range. */
  range: DateRange;
  onMonthChange(month: CalendarDate): void;
  renderDay(date: CalendarDate): ReactNode;
  /** Always reserves six weeks, so that the arrows of a bottom sheet stay under the finger. */
  hasFixedHeight?: boolean;
}

/** The weeks of `month`, with null for the days of other months. */
function listWeeks(month: CalendarDate, weekStart: number, hasFixedHeight: boolean) {
  const dates = listDates(month, addDays(getMonthStart(month, 1), -1));
  const blankCount = listWeekdays(weekStart).indexOf(getWeekday(toDayNumber(month)));
  const weekCount = hasFixedHeight ? MAX_WEEK_COUNT : Math.ceil((blankCount + dates.length) / 7);
  return Array.from({ length: weekCount }, (_, week) =>
    Array.from({ length: 7 }, (__, column) => dates[week * 7 + column - blankCount] ?? null),
  );
}

export function MonthGrid({
  month,
  range,
  onMonthChange,
  renderDay,
  hasFixedHeight = false,
}: MonthGridProps) {
  const weekStart = useAppState((state) => state.data.settings.weekStart);
  useAnnouncement(formatMonth(month));

  function renderArrow({ icon, label, monthOffset }: (typeof ARROWS)[keyof typeof ARROWS]) {
    const target = getMonthStart(
      getLaterDate(range.first, getEarlierDate(range.last, getMonthStart(month, monthOffset))),
    );
    const isAtEnd = monthOffset < 0 ? target >= month : target <= month;
    return (
      <IconButton
        icon={icon}
        label={label}
        color="accent"
        disabled={isAtEnd}
        onPress={() => onMonthChange(target)}
      />
    );
  }

  return (
    <View style={styles.grid}>
      <View style={styles.header}>
        {renderArrow(ARROWS.previousYear)}
        {renderArrow(ARROWS.previousMonth)}
        <AppText
          role="heading"

          weight="semibold"
          isCentered
          maxFontSizeMultiplier={1.15}
          style={styles.cell}
        >
          {formatMonth(month)}
        </AppText>
        {renderArrow(ARROWS.nextMonth)}
        {renderArrow(ARROWS.nextYear)}
      </View>
      <View aria-hidden style={styles.week}>
        {listWeekdays(weekStart).map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            weight="medium"
            color="secondaryText"
            isCentered
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.cell}
          >
            {formatWeekday(weekday, 'narrow')}
          </AppText>
        ))}
      </View>
      {listWeeks(month, weekStart, hasFixedHeight).map((week, weekIndex) => (
        <View key={weekIndex} style={[styles.week, styles.days]}>
          {week.map((date, column) => (
            <View key={column} style={styles.cell}>
              {date && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 3 },
  header: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACE.sm },
  week: { flexDirection: 'row', gap: 3 },
  days: { minHeight: MIN_TARGET_SIZE },
  cell: { flex: 1 },
});
