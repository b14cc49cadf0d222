// The phone's font-size setting, which react-native-web does not have.
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from 'react-native';

import { addStyleOverride } from './styleOverride';

/** Scales text as React Native does, and reports `fontScale`. Call once, before the app renders. */
export function applyFontScale(fontScale: number): void {
  function scaleText({ style, allowFontScaling, maxFontSizeMultiplier }: TextProps): TextStyle {
    const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
    // A `maxFontSizeMultiplier` of 0 means no maximum.
    const scale =
      allowFontScaling === false ? 1 : Math.min(fontScale, maxFontSizeMultiplier || Infinity);
    return {
      ...(fontSize !== undefined && { fontSize: fontSize * scale }),
      ...(lineHeight !== undefined && { lineHeight: lineHeight * scale }),
    };
  }

  function reportFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }

  addStyleOverride(Text, scaleText);
  addStyleOverride(TextInput, scaleText);
  reportFontScale();
  // Each resize creates a new dimensions object. This listener precedes those of the app.
  Dimensions.addEventListener('change', reportFontScale);
}
