import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useToday } from '../../contexts/StoreContext';
import { useAppTheme } from '../../contexts/ThemeContext';
import {
  type CalendarDate,
  type DateRange,
  getDayOfMonth,
  getMonthStart,
  isInRange,
} from '../../domain/calendar';
import { formatDate, formatNumber } from '../../domain/format';
import { COMPACT_FONT_SCALE, RADIUS } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { MonthGrid } from './MonthGrid';

interface DayPickerProps {
  initialDate: CalendarDate;
  range: DateRange;
  /** `radio` to choose one date, `checkbox` for several. */
  dayRole: 'radio' | 'checkbox';
  isSelected(date: CalendarDate): boolean;
  /** Shades a day that is off without being selected. */
  isShaded?(date: CalendarDate): boolean;
  onPress(date: CalendarDate): void;
}

export function DayPicker({
  initialDate,
  range,
  dayRole,
  isSelected,
  isShaded,
  onPress,
}: DayPickerProps) {
  const { colors } = useAppTheme();
  const today = useToday();
  const [month, setMonth] = useState(getMonthStart(initialDate));

  function renderDay(date: CalendarDate) {
    const isChecked = isSelected(date);
    const isDisabled = !isInRange(date, range);
    return (
      <Touchable
        role={dayRole}
        aria-checked={isChecked}
        aria-label={formatDate(date, 'long', today)}
        disabled={isDisabled}
        onPress={() => onPress(date)}
        style={[
          styles.day,
          isShaded?.(date) && { backgroundColor: colors.input },
          isChecked && { backgroundColor: colors.accent },
          date === today && [styles.today, { borderColor: colors.accent }],
          isDisabled && styles.disabled,
        ]}
      >
        <AppText
          weight={isChecked ? 'bold' : 'medium'}
          color={isChecked ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatNumber(getDayOfMonth(date))}
        </AppText>
      </Touchable>
    );
  }

  return (
    <MonthGrid
      month={month}
      range={range}
      onMonthChange={setMonth}
      renderDay={renderDay}
      hasFixedHeight
    />
  );
}

const styles = StyleSheet.create({
  day: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  today: { borderWidth: 1.5 },
  disabled: { opacity: 0.3 },
});
