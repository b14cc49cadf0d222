import { useServices } from '../contexts/StoreContext';
import { useAppTheme } from '../contexts/ThemeContext';
import { formatTime } from '../domain/format';
import { toTimeInstant } from '../utils/localTime';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface TimeRowProps extends Pick<ListRowProps, 'title' | 'icon'> {
  /** `HH:mm` */
  value: string;
  onChange(value: string): void;
}

export function TimeRow({ value, onChange, ...rowProps }: TimeRowProps) {
  const { TimePicker, deviceInfo } = useServices();
  const { colors, scheme } = useAppTheme();
  return (
    <ListRow {...rowProps}>
      <TimePicker
        label={rowProps.title}
        value={value}
        onChange={onChange}
        colorScheme={scheme}
        accentColor={colors.accent}
      >
        <AppText variant="small" color="secondaryText">
          {formatTime(toTimeInstant(value), deviceInfo.uses24HourClock)}
        </AppText>
        <Icon name="chevron-right" color="secondaryText" />
      </TimePicker>
    </ListRow>
  );
}
