import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RiskBadge } from '../../components/Badge';
import { QuickLogButtons } from '../../components/entries/QuickLogButtons';
import { Icon } from '../../components/Icon';
import { ProjectLinkCard } from '../../components/ProjectLinkCard';
import { RISK_LABELS } from '../../constants/riskLabels';
import { useToday } from '../../contexts/StoreContext';
import { formatNumber } from '../../domain/format';
import { getPlan } from '../../domain/projectPlans';
import { useIsLargeText, useIsNarrow } from '../../hooks/useLayoutSize';
import { useTrackedProject } from '../../hooks/useTrackedProject';
import { SPACE } from '../../styles/tokens';
import {
  describeAdvice,
  describeDay,
  describeProgress,
  describeTimeLeft,
  isWorkingDay,
} from '../../utils/planText';
import { NextStepButton } from './NextStepButton';
import { PriorityBars } from './PriorityBars';

export const ProjectCard = memo(function ProjectCard({ projectId }: { projectId: string }) {
  const tracked = useTrackedProject(projectId);
  const today = useToday();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  if (!tracked) return null;

  const { project } = tracked;
  const plan = getPlan(tracked, today);
  const needsAdvice = plan.risk !== 'onTrack' || plan.dayState !== 'working';
  return (
    <ProjectLinkCard
      projectId={projectId}
      label={`${project.name}, ${RISK_LABELS[plan.risk]}, ${project.priority} priority`}
      gap={SPACE.sm}
      heading={
        <View style={isLargeText ? styles.stackedHeading : styles.heading}>
          <View style={styles.name}>
            <AppText variant="subheading" maxFontSizeMultiplier={1.6}>
              {project.name}
            </AppText>
            <PriorityBars priority={project.priority} />
          </View>
          <RiskBadge risk={plan.risk} />
        </View>
      }
    >
      <View style={isNarrow ? styles.stackedBody : styles.body}>
        <View accessible style={!isNarrow && styles.figures}>
          <View style={styles.today}>
            {isWorkingDay(plan) ? (
              <AppText>
                <AppText weight="bold">{`${formatNumber(plan.loggedToday)} of ${formatNumber(plan.todayTarget)}`}</AppText>
                {` ${project.unit}`}
              </AppText>
            ) : (
              <AppText weight="bold">{describeDay(project, plan, today)}</AppText>
            )}
            {plan.dayState === 'targetMet' && (
              <Icon name="check-circle" size={15} color="success" />
            )}
          </View>
          <AppText variant="caption" color="secondaryText">
            {isWorkingDay(plan) && plan.daysLeft > 0 && 'for today · '}
            {describeTimeLeft(project, plan, today) ?? describeProgress(project, plan.done)}
          </AppText>
        </View>
        <QuickLogButtons project={project} plan={plan} isCompact />
      </View>
      {needsAdvice && (
        <AppText variant="small" color="secondaryText">
          {describeAdvice(project, plan, today)}
        </AppText>
      )}
      <NextStepButton project={project} plan={plan} />
    </ProjectLinkCard>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
  stackedHeading: {
    alignItems: 'flex-start',
    gap: SPACE.xs,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.sm,
  },
  name: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
  },
  body: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm, marginTop: -SPACE.sm },
  stackedBody: { gap: SPACE.sm, marginTop: -SPACE.sm },
  figures: { flex: 1, justifyContent: 'center', minHeight: 44 },
  today: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
