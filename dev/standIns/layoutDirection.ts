// Applies `?direction=rtl` on import, because libraries read `I18nManager.isRTL` as they load.
// A phone also swaps `left` and `right` in positions and in `textAlign`, which a browser does not.
import {
  I18nManager,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
  View,
} from 'react-native';

import { addStyleOverride } from './styleOverride';

const MIRRORED_ALIGNMENTS = {
  auto: 'right',
  left: 'right',
  right: 'left',
  center: 'center',
  justify: 'justify',
} as const;

function mirrorAlignment({ style }: TextProps): TextStyle {
  return { textAlign: MIRRORED_ALIGNMENTS[StyleSheet.flatten(style)?.textAlign ?? 'auto'] };
}

function mirrorPosition({ style }: TextProps): TextStyle | null {
  const { left = 'auto', right = 'auto' } = StyleSheet.flatten(style) ?? {};
  return left === right ? null : { left: right, right: left };
}

I18nManager.isRTL = new URLSearchParams(location.search).get('direction') === 'rtl';
document.dir = I18nManager.isRTL ? 'rtl' : 'ltr';

if (I18nManager.isRTL) {
  addStyleOverride(Text, mirrorAlignment);
  addStyleOverride(TextInput, mirrorAlignment);
  addStyleOverride(View, mirrorPosition);
}
