import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Pressable, StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, SPACE } from '../../styles/tokens';
import { toLocalTime, toTimeInstant } from '../../utils/localTime';
import type { TimePickerProps } from '../types';

/** A button that opens the system's clock dialog. */
export function DeviceTimePicker({ label, value, onChange, children }: TimePickerProps) {
  function openDialog() {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: toTimeInstant(value),
      onValueChange: (_, instant) => onChange(toLocalTime(instant)),
    });
  }
  return (
    <Pressable
      role="button"
      accessibilityHint={label}
      onPress={openDialog}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.6 },
});
