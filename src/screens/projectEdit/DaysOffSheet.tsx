import { useState } from 'react';

import { Button } from '../../components/Button';
import { DayPicker } from '../../components/calendar/DayPicker';
import { ShareDaysOffRow } from '../../components/calendar/ShareDaysOffRow';
import { FieldError } from '../../components/FieldError';
import { Sheet } from '../../components/overlays/Sheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useOverlayLayer } from '../../contexts/OverlayContext';
import { useToday } from '../../contexts/StoreContext';
import {
  type CalendarDate,
  getEarlierDate,
  getEnterableRange,
  getLaterDate,
  getWeekday,
  listDates,
  toDayNumber,
} from '../../domain/calendar';
import { formatCount } from '../../domain/format';
import { listSchemaFailures } from '../../domain/projectRules';
import { projectSchema } from '../../domain/schemas';

const MODE_OPTIONS = [
  { value: 'days', label: 'Single days' },
  { value: 'range', label: 'A range' },
] as const;

interface DaysOffSheetProps {
  projectId: string | null;
  initialDates: CalendarDate[];
  weeklyOff: readonly number[];
  /** @param sharedDates The new dates that the other active projects should get too. */
  onSave(dates: CalendarDate[], sharedDates: CalendarDate[]): void;
}

export function DaysOffSheet({ projectId, initialDates, weeklyOff, onSave }: DaysOffSheetProps) {
  const today = useToday();
  const { close } = useOverlayLayer();
  const [dates, setDates] = useState(initialDates);
  const [mode, setMode] = useState<'days' | 'range'>('days');
  const [rangeStart, setRangeStart] = useState<CalendarDate | null>(null);
  const [isShared, setIsShared] = useState(false);
  const [error, setError] = useState<string>();

  const initialDateSet = new Set(initialDates);
  const newDates = dates.filter((date) => !initialDateSet.has(date));

  function addDates(addedDates: CalendarDate[]) {
    const nextDates = [...new Set([...dates, ...addedDates])].sort();
    const [failure] = listSchemaFailures(projectSchema.entries.offDates, nextDates);
    setError(failure?.message);
    if (!failure) setDates(nextDates);
  }

  function pressDate(date: CalendarDate) {
    if (mode === 'range') {
      addDates(
        listDates(getEarlierDate(rangeStart ?? date, date), getLaterDate(rangeStart ?? date, date)),
      );
      setRangeStart(rangeStart === null ? date : null);
    } else if (dates.includes(date)) {
      setDates(dates.filter((other) => other !== date));
    } else {
      addDates([date]);
    }
  }

  function saveDates() {
    close();
    onSave(dates, isShared ? newDates : []);
  }

  const rangeHint = rangeStart === null ? 'Tap the first day.' : 'Now tap the last day.';
  return (
    <Sheet
      title="Days off"
      subtitle={mode === 'range' ? rangeHint : 'Tap a day to add or remove it.'}
      hasUnsavedChanges={dates !== initialDates}
      footer={
        <>
          <FieldError message={error} />
          <Button
            label={dates.length > 0 ? `Done · ${formatCount(dates.length, 'day')} off` : 'Done'}
            tone="primary"
            size="large"
            onPress={saveDates}
          />
        </>
      }
    >
      <SegmentedControl
        label="How to choose"
        options={MODE_OPTIONS}
        value={mode}
        onChange={(nextMode) => {
          setMode(nextMode);
          setRangeStart(null);
        }}
      />
      <DayPicker
        initialDate={today}
        range={getEnterableRange(today)}
        dayRole="checkbox"
        isSelected={(date) => dates.includes(date)}
        isShaded={(date) => weeklyOff.includes(getWeekday(toDayNumber(date)))}
        onPress={pressDate}
      />
      <ShareDaysOffRow
        projectId={projectId}
        dates={newDates}
        value={isShared}
        onChange={setIsShared}
      />
    </Sheet>
  );
}
