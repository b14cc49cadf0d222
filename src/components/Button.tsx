import { StyleSheet } from 'react-native';

import { useAppTheme } from '../contexts/ThemeContext';
import { type Tone, TONE_COLORS } from '../styles/palette';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const HEIGHTS = { small: MIN_TARGET_SIZE, medium: 48, large: 52 };

export interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  size?: keyof typeof HEIGHTS;
}

export function Button({
  label,
  icon,
  tone = 'accent',
  size = 'medium',
  style,
  ...props
}: ButtonProps) {
  const { colors } = useAppTheme();
  const { text, background } = TONE_COLORS[tone];
  return (
    <Touchable
      {...props}
      style={[
        styles.button,
        { minHeight: HEIGHTS[size], backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={size === 'small' ? 16 : 18} color={text} />}
      <AppText
        variant={size === 'small' ? 'small' : 'body'}
        weight="semibold"
        color={text}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
});
