import { Children, type PropsWithChildren } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldError';
import { TextField, type TextFieldProps } from '../../components/TextField';
import type { ProjectFormValues } from '../../domain/projectForm';
import { useIsLargeText } from '../../hooks/useLayoutSize';
import { SPACE } from '../../styles/tokens';
import { useProjectField } from './useProjectForm';

export function FormField({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View style={styles.field}>
      <AppText variant="small" weight="semibold">
        {label}
      </AppText>
      {children}
    </View>
  );
}

interface FormTextFieldProps extends Omit<TextFieldProps, 'style'> {
  name: 'name' | 'unit' | 'totalAmount' | 'done' | 'dailyCap';
}

export function FormTextField({ name, ...props }: FormTextFieldProps) {
  const { value, onChange, error } = useProjectField(name);
  return (
    <FormField label={props.label}>
      <TextField {...props} value={value} onChangeText={onChange} isInvalid={error !== undefined} />
    </FormField>
  );
}

interface FieldRowProps extends PropsWithChildren {
  /** The fields of the row. Their errors run beneath it, where a sentence has the full width. */
  names: readonly (keyof ProjectFormValues)[];
}

/** Fields of equal width side by side.  They stack with large text. */
export function FieldRow({ names, children }: FieldRowProps) {
  const isLargeText = useIsLargeText();
  const { errors } = useFormState<ProjectFormValues>({ name: names });
  const messages = new Set(names.map((name) => errors[name]?.message));
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        {Children.toArray(children).map((child, index) => (
          <View key={index} style={isLargeText ? styles.fullColumn : styles.column}>
            {child}
          </View>
        ))}
      </View>
      {[...messages].map((message) => message && <FieldError key={message} message={message} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, rowGap: SPACE.md },
  column: { flex: 1 },
  fullColumn: { width: '100%' },
});
