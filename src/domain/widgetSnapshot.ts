import type { CalendarDate } from './calendar';
import type { Risk } from './plan';

export interface WidgetSnapshot {
  projectId: string | null;
  name: string;
  remainingToday: number;
  todayTarget: number;
  risk: Risk;
  deadline: CalendarDate;
  generatedAt: string;
}
