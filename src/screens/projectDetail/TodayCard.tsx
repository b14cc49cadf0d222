import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RiskBadge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { TodayRing } from '../../components/TodayRing';
import { Touchable } from '../../components/Touchable';
import { useActions, useToday } from '../../contexts/StoreContext';
import type { Plan } from '../../domain/plan';
import type { Project } from '../../domain/schemas';
import { useIsLargeText } from '../../hooks/useLayoutSize';
import { SPACE } from '../../styles/tokens';
import {
  describeAdvice,
  describeCapExcess,
  describeCapRemedy,
  describeDay,
  describeForecast,
} from '../../utils/planText';
import { FinishTimeline } from './FinishTimeline';

interface TodayCardProps {
  project: Project;
  plan: Plan;
  onShowRecovery(): void;
}

export function TodayCard({ project, plan, onShowRecovery }: TodayCardProps) {
  const today = useToday();
  const { setProjectStatus } = useActions();
  const isLargeText = useIsLargeText();
  const isDone = plan.risk === 'done';
  const advice = describeAdvice(project, plan, today);
  const exceedsCap = plan.risk === 'late' && plan.capExcess > 0;
  return (
    <Card>
      <View style={isLargeText ? styles.stacked : styles.row}>
        <TodayRing plan={plan} size={isLargeText ? 128 : 104} />
        <View style={[styles.text, !isLargeText && styles.fill]}>
          <RiskBadge risk={plan.risk} />
          <AppText variant="subheading">{describeDay(project, plan, today)}</AppText>
          <AppText variant="small" color="secondaryText">
            {isDone ? advice : describeForecast(plan, today)}
          </AppText>
        </View>
      </View>
      {!isDone && <FinishTimeline project={project} plan={plan} />}
      {exceedsCap && (
        <Touchable accessibilityHint="Shows the ways to catch up" onPress={onShowRecovery}>
          <Notice tone="danger" icon="alert-circle" title={describeCapExcess(plan)} hasChevron>
            {describeCapRemedy(project)}
          </Notice>
        </Touchable>
      )}
      {!isDone && !exceedsCap && (
        <AppText variant="small" color="secondaryText">
          {advice}
        </AppText>
      )}
      {isDone && (
        <Button
          label="Mark complete"
          icon="check-circle"
          tone="primary"
          onPress={() => setProjectStatus(project.id, 'completed')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  stacked: { alignItems: 'flex-start', gap: SPACE.md },
  text: { alignItems: 'flex-start', gap: SPACE.xs, maxWidth: '100%' },
  fill: { flex: 1 },
});
