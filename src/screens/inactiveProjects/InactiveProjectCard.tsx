import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ButtonRow } from '../../components/ButtonRow';
import { DeleteProjectDialog } from '../../components/overlays/DeleteProjectDialog';
import { ProgressBar } from '../../components/ProgressBar';
import { ProjectLinkCard } from '../../components/ProjectLinkCard';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useActions, useToday } from '../../contexts/StoreContext';
import type { TrackedProject } from '../../domain/appData';
import { summarizeProject } from '../../domain/projectSummary';
import { TONE_COLORS } from '../../styles/palette';
import { SPACE } from '../../styles/tokens';
import { describeProgress } from '../../utils/planText';
import { describeFinish } from '../../utils/summaryText';

const COMPLETED_BADGE = {
  icon: 'award',
  label: 'Completed',
  colorPair: TONE_COLORS.success,
} as const;
const ARCHIVED_BADGE = {
  icon: 'archive',
  label: 'Archived',
  colorPair: TONE_COLORS.neutral,
} as const;

export function InactiveProjectCard({ tracked }: { tracked: TrackedProject }) {
  const openOverlay = useOpenOverlay();
  const { setProjectStatus } = useActions();
  const today = useToday();
  const { project } = tracked;
  const { done } = summarizeProject(tracked);
  const badge = project.status === 'completed' ? COMPLETED_BADGE : ARCHIVED_BADGE;
  return (
    <ProjectLinkCard
      projectId={project.id}
      label={`${project.name}, ${badge.label}`}
      gap={SPACE.sm}
      heading={
        <View style={styles.heading}>
          <AppText variant="subheading">{project.name}</AppText>
          <Badge {...badge} />
        </View>
      }
    >
      <ProgressBar fraction={done / project.totalAmount} />
      <AppText variant="small" color="secondaryText">
        {`${describeProgress(project, done)}. ${describeFinish(tracked, today)}`}
      </AppText>
      <ButtonRow
        buttons={[
          {
            label: 'Restore',
            'aria-label': `Restore ${project.name}`,
            icon: 'rotate-ccw',
            size: 'small',
            onPress: () => setProjectStatus(project.id, 'active'),
          },
          {
            label: 'Delete',
            'aria-label': `Delete ${project.name}`,
            icon: 'trash-2',
            tone: 'danger',
            size: 'small',
            onPress: () => openOverlay(<DeleteProjectDialog tracked={tracked} />),
          },
        ]}
      />
    </ProjectLinkCard>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
    paddingTop: SPACE.sm,
  },
});
