import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RiskBadge } from '../../components/Badge';
import { QuickLogButtons } from '../../components/entries/QuickLogButtons';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { ProjectLinkCard } from '../../components/ProjectLinkCard';
import { TodayRing } from '../../components/TodayRing';
import { RISK_LABELS } from '../../constants/riskLabels';
import { useToday } from '../../contexts/StoreContext';
import { formatNumber } from '../../domain/format';
import type { Plan } from '../../domain/plan';
import { getPlan } from '../../domain/projectPlans';
import type { Project } from '../../domain/schemas';
import { useIsLargeText, useIsNarrow } from '../../hooks/useLayoutSize';
import { useTrackedProject } from '../../hooks/useTrackedProject';
import { SPACE } from '../../styles/tokens';
import { describeAdvice, describeDay, describeTimeLeft, isWorkingDay } from '../../utils/planText';
import { NextStepButton } from './NextStepButton';

export const FocusCard = memo(function FocusCard({ projectId }: { projectId: string }) {
  const tracked = useTrackedProject(projectId);
  const today = useToday();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  if (!tracked) return null;

  const { project } = tracked;
  const plan = getPlan(tracked, today);
  const timeLeft = describeTimeLeft(project, plan, today);
  const advice = (
    <AppText variant="small" color="secondaryText">
      {describeAdvice(project, plan, today)}
    </AppText>
  );
  return (
    <ProjectLinkCard
      projectId={projectId}
      label={`${project.name}, focus project, ${RISK_LABELS[plan.risk]}`}
      gap={2}
      overline={
        <View style={styles.labels}>
          <View style={styles.focusLabel}>
            <Icon name="target" size={14} color="accent" />
            <AppText variant="caption" weight="bold" color="accent" style={styles.focusText}>
              Focus
            </AppText>
          </View>
          <RiskBadge risk={plan.risk} />
        </View>
      }
      heading={
        <AppText variant="heading" maxFontSizeMultiplier={1.5} style={styles.name}>
          {project.name}
        </AppText>
      }
    >
      <View style={isLargeText ? styles.stackedBody : styles.body}>
        <TodayRing plan={plan} size={isNarrow && !isLargeText ? 108 : 128} />
        <View style={isLargeText ? styles.stackedFigures : styles.figures}>
          <DayFigures project={project} plan={plan} />
          <ProgressBar fraction={plan.done / project.totalAmount} />
          <AppText variant="caption" color="secondaryText">
            {`${formatNumber(plan.done)} of ${formatNumber(project.totalAmount)}`}
            {timeLeft && ` · ${timeLeft}`}
          </AppText>
        </View>
      </View>
      {!isLargeText && <View style={styles.advice}>{advice}</View>}
      <QuickLogButtons project={project} plan={plan} />
      {isLargeText && <View style={styles.advice}>{advice}</View>}
      <NextStepButton project={project} plan={plan} style={styles.nextStep} />
    </ProjectLinkCard>
  );
});

function DayFigures({ project, plan }: { project: Project; plan: Plan }) {
  const today = useToday();
  return (
    <>
      {isWorkingDay(plan) ? (
        <AmountLine label="Today’s target" amount={plan.todayTarget} unit={project.unit} />
      ) : (
        <AppText variant="subheading">{describeDay(project, plan, today)}</AppText>
      )}
      <AmountLine label="Logged today" amount={plan.loggedToday} unit={project.unit} />
    </>
  );
}

function AmountLine({ label, amount, unit }: { label: string; amount: number; unit: string }) {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="small" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="caption" color="secondaryText" style={styles.figureValue}>
        <AppText variant="subheading" weight="bold">
          {formatNumber(amount)}
        </AppText>
        {` ${unit}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { paddingVertical: SPACE.xs },
  labels: {
    marginTop: SPACE.lg,
    marginBottom: -SPACE.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
  focusLabel: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  focusText: { letterSpacing: 0.5, textTransform: 'uppercase' },
  body: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  stackedBody: { alignItems: 'center', gap: SPACE.md },
  figures: { flex: 1, gap: 6 },
  stackedFigures: { alignSelf: 'stretch', marginBottom: SPACE.sm, gap: 6 },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.xs,
  },
  // Two lines are reserved, so that the buttons below stay put when the sentence changes.
  advice: { justifyContent: 'center', minHeight: 38, marginVertical: SPACE.xs },
  nextStep: { marginTop: 6 },
  figureValue: { lineHeight: 24 },
});
