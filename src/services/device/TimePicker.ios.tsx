import DateTimePicker from '@react-native-community/datetimepicker';

import { toLocalTime, toTimeInstant } from '../../utils/localTime';
import type { TimePickerProps } from '../types';

/** The system's compact control, which shows the time itself and opens its own popover. */
export function DeviceTimePicker({
  label,
  value,
  onChange,
  colorScheme,
  accentColor,
}: TimePickerProps) {
  return (
    <DateTimePicker
      mode="time"
      display="compact"
      accessibilityLabel={label}
      value={toTimeInstant(value)}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_, instant) => onChange(toLocalTime(instant))}
    />
  );
}
