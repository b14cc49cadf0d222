import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { BottomBar } from '../../components/BottomBar';
import { ButtonRow } from '../../components/ButtonRow';
import { QuickLogButtons } from '../../components/entries/QuickLogButtons';
import { IconButton } from '../../components/IconButton';
import { Screen, screenStyles } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useActions, useToday } from '../../contexts/StoreContext';
import type { TrackedProject } from '../../domain/appData';
import { getPlan } from '../../domain/projectPlans';
import { SPACE } from '../../styles/tokens';
import { FiguresCard } from './FiguresCard';
import { PlanSections } from './PlanSections';
import { RecentEntries } from './RecentEntries';
import { TodayCard } from './TodayCard';

export function ActiveProjectView({ tracked }: { tracked: TrackedProject }) {
  const navigation = useNavigation();
  const { setProjectStatus } = useActions();
  const today = useToday();
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ScrollView>(null);
  const recoveryOffset = useRef(0);
  const { project } = tracked;
  const plan = getPlan(tracked, today);
  // Today's number renders first. The sections below it follow without holding it up.
  const deferredTracked = useDeferredValue(tracked);

  return (
    <Screen
      header={
        <ScreenHeader title={project.name} exit="back">
          <IconButton
            icon="edit-2"
            label="Edit"
            color="onHeader"
            onPress={() =>
              navigation.navigate('ProjectEdit', { mode: 'edit', projectId: project.id })
            }
          />
        </ScreenHeader>
      }
      footer={
        <BottomBar>
          <QuickLogButtons project={project} plan={plan} />
        </BottomBar>
      }
    >
      <ScrollView ref={scrollView} contentContainerStyle={screenStyles.content}>
        <TodayCard
          project={project}
          plan={plan}
          onShowRecovery={() =>
            scrollView.current?.scrollTo({
              y: recoveryOffset.current - SPACE.sm,
              animated: !isMotionReduced,
            })
          }
        />
        <FiguresCard project={project} plan={plan} />
        <View
          onLayout={({ nativeEvent }) => {
            recoveryOffset.current = nativeEvent.layout.y;
          }}
        >
          <PlanSections tracked={deferredTracked} />
        </View>
        <RecentEntries tracked={deferredTracked} />
        <ButtonRow
          buttons={[
            plan.risk !== 'done' && {
              label: 'Mark complete',
              icon: 'check-circle',
              onPress: () => setProjectStatus(project.id, 'completed'),
            },
            {
              label: 'Archive',
              icon: 'archive',
              onPress: () => setProjectStatus(project.id, 'archived'),
            },
          ]}
        />
      </ScrollView>
    </Screen>
  );
}
