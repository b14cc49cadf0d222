// react-native-web has no font-size setting and does not mirror `textAlign`. This module adds both
// to its Text and TextInput, as React Native applies them on a phone.
import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from 'react-native';

export interface TextSettings {
  fontScale: number;
  isRightToLeft: boolean;
}

/** What `forwardRef` returns. React Native's types declare both components as classes. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

const MIRRORED_ALIGNMENTS = {
  auto: 'right',
  left: 'right',
  right: 'left',
  center: 'center',
  justify: 'justify',
} as const;

function computeStyle(props: TextProps, { fontScale, isRightToLeft }: TextSettings): TextStyle {
  const { fontSize, lineHeight, textAlign = 'auto' } = StyleSheet.flatten(props.style) ?? {};
  // A `maxFontSizeMultiplier` of 0 means no maximum.
  const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier || Infinity;
  const scale = Math.min(fontScale, maxScale);
  return {
    ...(fontSize !== undefined && { fontSize: fontSize * scale }),
    ...(lineHeight !== undefined && { lineHeight: lineHeight * scale }),
    ...(isRightToLeft && { textAlign: MIRRORED_ALIGNMENTS[textAlign] }),
  };
}

/** Call once, before the app renders. */
export function applyTextSettings(settings: TextSettings): void {
  if (settings.fontScale === 1 && !settings.isRightToLeft) return;

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: [props.style, computeStyle(props, settings)] }, ref);
  }

  // Each resize creates a new dimensions object. This listener precedes those of the app.
  const reportFontScale = () => {
    Dimensions.get('window').fontScale = settings.fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
