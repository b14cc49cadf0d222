import type { IconName } from '../../components/Icon';
import type { CalendarDate } from '../../domain/calendar';
import type { CalendarDay } from '../../domain/planCalendar';
import type { Project } from '../../domain/schemas';
import type { Tone } from '../../styles/palette';

interface DayKind {
  label: string;
  tone: Tone;
  icon: IconName;
}

/** How the calendar marks a day. The legend lists the same table. */
export const DAY_KINDS = {
  logged: { label: 'Logged', tone: 'success', icon: 'check' },
  target: { label: 'Target', tone: 'accent', icon: 'target' },
  dayOff: { label: 'Day off', tone: 'neutral', icon: 'coffee' },
  buffer: { label: 'Buffer', tone: 'warning', icon: 'shield' },
  deadline: { label: 'Deadline', tone: 'primary', icon: 'flag' },
} as const satisfies Record<string, DayKind>;

/** True from the project's start through its deadline. */
export function isInProject({ date }: CalendarDay, project: Project): boolean {
  return date >= project.startDate && date <= project.deadline;
}

export function getDayKind(
  day: CalendarDay,
  project: Project,
  today: CalendarDate,
): DayKind | null {
  if (day.isDeadline) return DAY_KINDS.deadline;
  const isMet = day.date < today || day.logged >= (day.target ?? 0);
  if (day.logged !== 0 && isMet) return DAY_KINDS.logged;
  if (day.isBuffer) return DAY_KINDS.buffer;
  if (day.target !== null) return DAY_KINDS.target;
  return day.isDayOff && isInProject(day, project) ? DAY_KINDS.dayOff : null;
}
