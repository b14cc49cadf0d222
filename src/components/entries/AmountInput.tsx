import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { useOverlayLayer } from '../../contexts/OverlayContext';
import { useAppTheme } from '../../contexts/ThemeContext';
import type { EntryMode } from '../../domain/entryForm';
import { COMPACT_FONT_SCALE, FONT_FAMILIES, MIN_TARGET_SIZE, SPACE } from '../../styles/tokens';
import { AppText } from '../AppText';

const SIGNS: Record<EntryMode, string> = { add: '+', subtract: '−', set: '' };
/** Android gives the dialog's window focus shortly after it reports the dialog as shown. */
const FOCUS_DELAY_MS = Platform.OS === 'android' ? 150 : 0;
const MAX_FONT_SIZE = 56;
/** The width of the widest Outfit Bold digit, as a fraction of the font size. */
const DIGIT_WIDTH = 0.68;

interface AmountInputProps {
  mode: EntryMode;
  value: string;
  unit: string;
  autoFocus: boolean;
  onChangeText(text: string): void;
  onSubmit(): void;
}

/** The entry sheet's large number. It shrinks to keep a long amount on one line. */
export function AmountInput({
  mode,
  value,
  unit,
  autoFocus,
  onChangeText,
  onSubmit,
}: AmountInputProps) {
  const { colors } = useAppTheme();
  const { width: windowWidth } = useWindowDimensions();
  const { isPresented } = useOverlayLayer();
  const input = useRef<TextInput>(null);

  // TextInput's own `autoFocus` runs before Android's dialog can show a keyboard, and runs again on
  // iOS whenever the sheet is uncovered.
  useEffect(() => {
    if (!autoFocus || !isPresented) return undefined;
    const timeout = setTimeout(() => input.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [autoFocus, isPresented]);

  const characterCount = Math.max(1, value.length);
  const fontSize = Math.min(MAX_FONT_SIZE, (windowWidth * 0.6) / (characterCount * DIGIT_WIDTH));
  const digitStyle = { fontSize, lineHeight: fontSize * 1.25 };
  const hasTypedSign = /^\s*[+\-−]/.test(value);
  return (
    <View style={styles.row}>
      <AppText aria-hidden weight="bold" maxFontSizeMultiplier={1} style={digitStyle}>
        {hasTypedSign ? '' : SIGNS[mode]}
      </AppText>
      <View style={styles.digits}>
        {/* An invisible copy of the text gives the input its width, which keeps the unit beside it. */}
        <AppText
          aria-hidden
          weight="bold"
          maxFontSizeMultiplier={1}
          style={[digitStyle, styles.invisible]}
        >
          {value || '0'}
        </AppText>
        <View style={styles.inputFrame}>
          <TextInput
            aria-label="Amount"
            value={value}
            onChangeText={onChangeText}
            onSubmitEditing={onSubmit}
            ref={input}
            inputMode="numeric"
            selectTextOnFocus
            maxFontSizeMultiplier={1}
            placeholder="0"
            placeholderTextColor={colors.placeholder}
            cursorColor={colors.accent}
            style={[styles.input, { fontSize, color: colors.text }]}
          />
        </View>
      </View>
      <AppText
        variant="subheading"
        weight="regular"
        color="secondaryText"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.unit}
      >
        {unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  digits: { justifyContent: 'center', height: 72, marginHorizontal: 2 },
  invisible: { opacity: 0 },
  input: { height: 72, padding: 0, fontFamily: FONT_FAMILIES.bold, textAlign: 'center' },
  // Wider than the text, for an easy target and so that a new digit is never clipped.
  inputFrame: { position: 'absolute', start: -MIN_TARGET_SIZE, end: -MIN_TARGET_SIZE },
  unit: { alignSelf: 'flex-end', marginBottom: 10, marginStart: SPACE.xs, pointerEvents: 'none' },
});
