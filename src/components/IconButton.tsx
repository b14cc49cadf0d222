import { StyleSheet } from 'react-native';

import { useAppTheme } from '../contexts/ThemeContext';
import type { ColorName } from '../styles/palette';
import { MIN_TARGET_SIZE } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  iconSize?: number;
  color?: ColorName;
  background?: ColorName;
}

export function IconButton({
  icon,
  label,
  iconSize = 22,
  color,
  background,
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        props.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
  },
  disabled: { opacity: 0.35 },
});
