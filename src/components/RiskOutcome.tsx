import { RISK_LABELS } from '../constants/riskLabels';
import { isBehind, type Plan } from '../domain/plan';
import { describePaceChange } from '../utils/planText';
import { AppText } from './AppText';

interface RiskOutcomeProps {
  before: Plan;
  after: Plan;
  unit: string;
}

/** The effect of a proposed change, as nested text: `8 → 4 pages a day · On track`. */
export function RiskOutcome({ before, after, unit }: RiskOutcomeProps) {
  const isOnTrack = !isBehind(after.risk);
  const label = RISK_LABELS[after.risk];
  const isStillBehind = !isOnTrack && after.risk === before.risk;
  return (
    <>
      {describePaceChange(before, after, unit)}
      {' · '}
      <AppText variant="small" weight="semibold" color={isOnTrack ? 'success' : 'warning'}>
        {(isStillBehind ? `Still ${label.toLowerCase()}` : label).replaceAll(' ', '\u00A0')}
      </AppText>
    </>
  );
}
