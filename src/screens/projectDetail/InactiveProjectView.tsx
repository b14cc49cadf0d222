import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { DeleteProjectDialog } from '../../components/overlays/DeleteProjectDialog';
import { ProgressRing } from '../../components/ProgressRing';
import { Screen, screenStyles } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useActions, useToday } from '../../contexts/StoreContext';
import type { TrackedProject } from '../../domain/appData';
import { formatDate, formatNumber } from '../../domain/format';
import { summarizeProject } from '../../domain/projectSummary';
import { SPACE } from '../../styles/tokens';
import { describeFinish } from '../../utils/summaryText';
import { createPaceFigure, FigureGrid } from './FigureGrid';
import { ProgressChartSection } from './ProgressChartSection';
import { RecentEntries } from './RecentEntries';

/** How a completed or archived project went. */
export function InactiveProjectView({ tracked }: { tracked: TrackedProject }) {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const { setProjectStatus } = useActions();
  const today = useToday();
  const { project } = tracked;
  const { done, workedDayCount } = summarizeProject(tracked);
  const averagePace =
    workedDayCount > 0 ? Math.max(0, done - project.initialDone) / workedDayCount : null;
  const isCompleted = project.status === 'completed';

  return (
    <Screen
      header={<ScreenHeader title={project.name} exit="back" />}
      footer={
        <BottomBar>
          <ButtonRow
            buttons={[
              {
                label: 'Restore',
                icon: 'rotate-ccw',
                onPress: () => setProjectStatus(project.id, 'active'),
              },
              {
                label: 'Duplicate',
                icon: 'copy',
                tone: 'primary',
                onPress: () =>
                  navigation.navigate('ProjectEdit', { mode: 'duplicate', projectId: project.id }),
              },
            ]}
          />
        </BottomBar>
      }
    >
      <ScrollView contentContainerStyle={screenStyles.content}>
        <Card>
          <View style={styles.hero}>
            <ProgressRing
              size={112}
              fraction={done / project.totalAmount}
              tone={isCompleted ? 'success' : 'neutral'}
            >
              <Animated.View entering={ZoomIn.springify()}>
                <Icon
                  name={isCompleted ? 'award' : 'archive'}
                  size={44}
                  color={isCompleted ? 'success' : 'secondaryText'}
                />
              </Animated.View>
            </ProgressRing>
            <AppText role="heading" variant="heading" isCentered>
              {isCompleted ? 'Completed' : 'Archived'}
            </AppText>
            <AppText color="secondaryText" isCentered>
              {describeFinish(tracked, today)}
            </AppText>
          </View>
          <Divider />
          <FigureGrid
            figures={[
              { label: 'Total done', value: formatNumber(done), suffix: project.unit },
              { label: 'Days worked', value: formatNumber(workedDayCount) },
              createPaceFigure('Average', averagePace),
            ]}
          />
          <Divider />
          <AppText
            variant="small"
            color="secondaryText"
          >{`Started ${formatDate(project.startDate, 'short', today)} · Deadline ${formatDate(project.deadline, 'short', today)}`}</AppText>
        </Card>
        <ProgressChartSection tracked={tracked} />
        <RecentEntries tracked={tracked} />
        <Button
          label="Delete project"
          icon="trash-2"
          tone="danger"
          onPress={() => openOverlay(<DeleteProjectDialog tracked={tracked} />)}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.xs },
});
