import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useAppState } from '../../contexts/StoreContext';
import { useAppTheme } from '../../contexts/ThemeContext';
import { listWeekdays } from '../../domain/calendar';
import { formatWeekday } from '../../domain/format';
import { TONE_COLORS } from '../../styles/palette';
import { COMPACT_FONT_SCALE, MIN_TARGET_SIZE, RADIUS } from '../../styles/tokens';
import { FormField } from './FormField';
import { useProjectField } from './useProjectForm';

export function WeeklyOffField() {
  const { colors } = useAppTheme();
  const weekStart = useAppState((state) => state.data.settings.weekStart);
  const { value, onChange } = useProjectField('weeklyOff');
  return (
    <FormField label="Days off each week">
      <View style={styles.week}>
        {listWeekdays(weekStart).map((weekday) => {
          const isOff = value.includes(weekday);
          const { text, background } = TONE_COLORS[isOff ? 'primary' : 'neutral'];
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isOff}
              aria-label={`${formatWeekday(weekday, 'long')} off`}
              style={[styles.day, { backgroundColor: colors[background] }]}
              onPress={() =>
                onChange(
                  isOff ? value.filter((other) => other !== weekday) : [...value, weekday].sort(),
                )
              }
            >
              <AppText weight="semibold" color={text} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {formatWeekday(weekday, 'narrow')}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', gap: 3 },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADIUS.control,
  },
});
