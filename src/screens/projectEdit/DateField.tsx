import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { DateSheet, type DateSheetProps } from '../../components/calendar/DateSheet';
import { Touchable } from '../../components/Touchable';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useToday } from '../../contexts/StoreContext';
import { useAppTheme } from '../../contexts/ThemeContext';
import { formatRelativeDate } from '../../domain/format';
import { RADIUS, SPACE } from '../../styles/tokens';
import { FormField } from './FormField';
import { useProjectField } from './useProjectForm';

interface DateFieldProps extends Pick<DateSheetProps, 'range' | 'shortcuts'> {
  name: 'startDate' | 'deadline';
  label: string;
}

export function DateField({ name, label, ...sheetProps }: DateFieldProps) {
  const { colors } = useAppTheme();
  const today = useToday();
  const openOverlay = useOpenOverlay();
  const { value, onChange, error } = useProjectField(name);
  const text = value === '' ? 'Choose' : formatRelativeDate(value, 'medium', today);
  return (
    <FormField label={label}>
      <Touchable
        aria-label={`${label}: ${text}`}
        style={[
          styles.field,
          { backgroundColor: colors.input, borderColor: error ? colors.danger : colors.input },
        ]}
        onPress={() =>
          openOverlay(<DateSheet title={label} value={value} onChange={onChange} {...sheetProps} />)
        }
      >
        <AppText color={value === '' ? 'secondaryText' : 'text'}>{text}</AppText>
      </Touchable>
    </FormField>
  );
}

const styles = StyleSheet.create({
  field: {
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
});
