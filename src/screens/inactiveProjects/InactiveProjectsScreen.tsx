import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/shallow';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppState } from '../../contexts/StoreContext';
import { sortInactiveProjects } from '../../domain/projects';
import { SPACE } from '../../styles/tokens';
import { InactiveProjectCard } from './InactiveProjectCard';

export function InactiveProjectsScreen() {
  const insets = useSafeAreaInsets();
  const projects = useAppState(useShallow((state) => sortInactiveProjects(state.data)));
  return (
    <Screen
      header={<ScreenHeader title="Completed and archived" exit="back" />}
      toastInset={insets.bottom}
    >
      {projects.length === 0 ? (
        <EmptyState
          icon="archive"
          title="Nothing here yet"
          message="Projects that you complete or archive are kept here, with all their history."
        />
      ) : (
        <FlashList
          data={projects}
          keyExtractor={({ project }) => project.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingTop: SPACE.lg, paddingBottom: insets.bottom + SPACE.xs }}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <InactiveProjectCard tracked={item} />
            </View>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
