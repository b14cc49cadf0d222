import { useAppState, useToday } from '../../contexts/StoreContext';
import type { CalendarDate } from '../../domain/calendar';
import { shareDaysOffWithOthers } from '../../domain/projects';
import { describeSharedDaysOff } from '../../utils/daysOffText';
import { SwitchRow } from '../SwitchRow';

interface ShareDaysOffRowProps {
  /** Null for a project that is not saved yet. */
  projectId: string | null;
  dates: readonly CalendarDate[];
  value: boolean;
  onChange(value: boolean): void;
}

/** Offers to add `dates` to the other active projects. It is absent when there are none. */
export function ShareDaysOffRow({ projectId, dates, value, onChange }: ShareDaysOffRowProps) {
  const data = useAppState((state) => state.data);
  const today = useToday();
  const hasOthers = data.projects.some(
    ({ project }) => project.status === 'active' && project.id !== projectId,
  );
  if (!hasOthers) return null;

  const effect = describeSharedDaysOff(shareDaysOffWithOthers(data, projectId, dates, today));
  const hint = dates.length > 0 ? 'No other project is affected.' : 'Enter a holiday once.';
  return (
    <SwitchRow
      title="Add to all active projects"
      subtitle={effect ?? hint}
      value={value}
      onChange={onChange}
    />
  );
}
