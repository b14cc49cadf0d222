import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../contexts/ThemeContext';
import { type Tone, TONE_COLORS } from '../styles/palette';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ name, tone = 'accent', size = 36 }: IconTileProps) {
  const { colors } = useAppTheme();
  const { text, background } = TONE_COLORS[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <Icon name={name} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
