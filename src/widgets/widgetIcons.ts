import type { Risk } from '../domain/plan';

/** iOS draws these as SF Symbols, Android as SVG paths. */
export type WidgetIcon =
  'alert' | 'calendar' | 'check' | 'clock' | 'cup' | 'flag' | 'refresh' | 'target' | 'warning';

export const RISK_ICONS: Record<Risk, WidgetIcon> = {
  overdue: 'clock',
  late: 'alert',
  atRisk: 'warning',
  onTrack: 'check',
  done: 'check',
};
