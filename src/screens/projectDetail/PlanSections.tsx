import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../contexts/StoreContext';
import type { TrackedProject } from '../../domain/appData';
import { isBehind } from '../../domain/plan';
import { getPlan } from '../../domain/projectPlans';
import { SPACE } from '../../styles/tokens';
import { PlanLinks } from './PlanLinks';
import { ProgressChartSection } from './ProgressChartSection';
import { RecentBarsSection } from './RecentBarsSection';
import { RecoverySection } from './RecoverySection';

export const PlanSections = memo(function PlanSections({ tracked }: { tracked: TrackedProject }) {
  const { risk } = getPlan(tracked, useToday());
  return (
    <View style={styles.sections}>
      {isBehind(risk) && <RecoverySection tracked={tracked} />}
      <PlanLinks tracked={tracked} />
      <RecentBarsSection tracked={tracked} />
      <ProgressChartSection tracked={tracked} />
    </View>
  );
});

const styles = StyleSheet.create({ sections: { gap: SPACE.md } });
