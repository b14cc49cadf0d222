import type { Risk } from '../domain/plan';

export const RISK_LABELS: Record<Risk, string> = {
  overdue: 'Overdue',
  late: 'Late',
  atRisk: 'At risk',
  onTrack: 'On track',
  done: 'Done',
};
