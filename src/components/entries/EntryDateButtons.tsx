import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useToday } from '../../contexts/StoreContext';
import { addDays, type CalendarDate, getEnterableRange } from '../../domain/calendar';
import { formatDate } from '../../domain/format';
import type { ButtonProps } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { DateSheet } from '../calendar/DateSheet';

interface EntryDateButtonsProps {
  value: CalendarDate;
  onChange(date: CalendarDate): void;
}

function createChoice(label: string, isSelected: boolean, onPress: () => void): ButtonProps {
  const tone = isSelected ? 'primary' : 'accent';
  return { label, tone, size: 'small', role: 'radio', 'aria-checked': isSelected, onPress };
}

export function EntryDateButtons({ value, onChange }: EntryDateButtonsProps) {
  const today = useToday();
  const openOverlay = useOpenOverlay();
  const yesterday = addDays(today, -1);
  const isOtherDate = value !== today && value !== yesterday;

  function openCalendar() {
    const range = { first: getEnterableRange(today).first, last: today };
    openOverlay(<DateSheet title="Which day?" value={value} range={range} onChange={onChange} />);
  }

  const otherLabel = isOtherDate ? formatDate(value, 'short', today) : 'Pick date';
  return (
    <ButtonRow
      buttons={[
        createChoice('Today', value === today, () => onChange(today)),
        createChoice('Yesterday', value === yesterday, () => onChange(yesterday)),
        { ...createChoice(otherLabel, isOtherDate, openCalendar), icon: 'calendar' },
      ]}
    />
  );
}
