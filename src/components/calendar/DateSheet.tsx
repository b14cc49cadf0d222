import { useOverlayLayer } from '../../contexts/OverlayContext';
import { useToday } from '../../contexts/StoreContext';
import { type CalendarDate, type DateRange, getLaterDate } from '../../domain/calendar';
import { ButtonRow } from '../ButtonRow';
import { Sheet } from '../overlays/Sheet';
import { DayPicker } from './DayPicker';

export interface DateSheetProps {
  title: string;
  /** Empty when no date is chosen yet. */
  value: CalendarDate;
  range: DateRange;
  shortcuts?: readonly { label: string; date: CalendarDate }[];
  onChange(date: CalendarDate): void;
}

/** Chooses one date and closes. */
export function DateSheet({ title, value, range, shortcuts = [], onChange }: DateSheetProps) {
  const { close } = useOverlayLayer();
  const today = useToday();

  function chooseDate(date: CalendarDate) {
    close();
    onChange(date);
  }

  return (
    <Sheet title={title}>
      {shortcuts.length > 0 && (
        <ButtonRow
          buttons={shortcuts.map(({ label, date }) => ({
            label,
            size: 'small',
            onPress: () => chooseDate(date),
          }))}
        />
      )}
      <DayPicker
        initialDate={getLaterDate(value || today, range.first)}
        range={range}
        dayRole="radio"
        isSelected={(date) => date === value}
        onPress={chooseDate}
      />
    </Sheet>
  );
}
