import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldError';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SPACE } from '../../styles/tokens';
import { useProjectField } from './useProjectForm';

interface FormFieldProps extends PropsWithChildren {
  label: string;
  error?: string;
}

/** A label above a control, and its error below. */
export function FormField({ label, error, children }: FormFieldProps) {
  return (
    <View style={styles.field}>
      <AppText variant="small" weight="semibold">
        {label}
      </AppText>
      {children}
      <FieldError message={error} />
    </View>
  );
}

interface FormTextFieldProps extends Omit<TextFieldProps, 'style'> {
  name: 'name' | 'unit' | 'totalAmount' | 'done' | 'dailyCap';
}

export function FormTextField({ name, ...props }: FormTextFieldProps) {
  const { value, onChange, error } = useProjectField(name);
  return (
    <FormField label={props.label} error={error}>
      <TextField {...props} value={value} onChangeText={onChange} isInvalid={error !== undefined} />
    </FormField>
  );
}

/** Fields of equal width side by side, or stacked with large text. */
export function FieldRow({ children }: PropsWithChildren) {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.stack : styles.row}>
      {Children.map(children, (child) => (
        <View style={!isLargeText && styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', gap: SPACE.sm },
  stack: { gap: SPACE.md },
  column: { flex: 1 },
});
