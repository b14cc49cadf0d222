import { StyleSheet } from 'react-native';

import type { Tone } from '../styles/palette';
import { RADIUS, SPACE } from '../styles/tokens';
import { Button, type ButtonProps } from './Button';

interface ChipProps extends Omit<ButtonProps, 'tone'> {
  isSelected: boolean;
  idleTone?: Tone;
}

/** One choice among several. */
export function Chip({ isSelected, idleTone = 'accent', style, ...props }: ChipProps) {
  return (
    <Button
      {...props}
      role="radio"
      aria-checked={isSelected}
      size="small"
      tone={isSelected ? 'primary' : idleTone}
      style={[styles.chip, style]}
    />
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: SPACE.lg, borderRadius: RADIUS.round },
});
