import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useAppTheme } from '../contexts/ThemeContext';
import { FONT_FAMILIES, RADIUS, SPACE, TEXT_VARIANTS } from '../styles/tokens';

export interface TextFieldProps extends TextInputProps {
  /** The accessibility label. */
  label: string;
  isInvalid?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, isInvalid, trailing, onBlur, ...props }: TextFieldProps) {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.accent : colors.input;
  const borderColor = isInvalid ? colors.danger : idleBorderColor;
  return (
    <View style={[styles.frame, { backgroundColor: colors.input, borderColor }]}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        returnKeyType="done"
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: colors.text }]}
      />
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 45,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  trailing: { paddingEnd: SPACE.md },
});
