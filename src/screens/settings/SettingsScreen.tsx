import { ScrollView } from 'react-native';

import { Screen, screenStyles } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { AboutSection } from './AboutSection';
import { AppearanceSection } from './AppearanceSection';
import { DataSection } from './DataSection';
import { PlanningSection } from './PlanningSection';
import { RelatedAppsSection } from './RelatedAppsSection';

export function SettingsScreen() {
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ScrollView contentContainerStyle={screenStyles.content}>
        <AppearanceSection />
        <PlanningSection />
        <DataSection />
        <RelatedAppsSection />
        <AboutSection />
      </ScrollView>
    </Screen>
  );
}
