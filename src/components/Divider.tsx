import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useAppTheme } from '../contexts/ThemeContext';

export function Divider({ style }: { style?: StyleProp<ViewStyle> }) {
  const { colors } = useAppTheme();
  return <View style={[{ height: 1, backgroundColor: colors.border }, style]} />;
}
