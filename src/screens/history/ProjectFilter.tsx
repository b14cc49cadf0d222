import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import type { TrackedProject } from '../../domain/appData';
import { SPACE } from '../../styles/tokens';

interface ProjectFilterProps {
  projects: readonly TrackedProject[];
  /** Null for all projects. */
  selectedId: string | null;
  onSelect(projectId: string | null): void;
}

export function ProjectFilter({ projects, selectedId, onSelect }: ProjectFilterProps) {
  const allProjects = projects.map(({ project }) => project);
  const options = [
    { id: null, name: 'All' },
    ...allProjects.filter(({ status }) => status === 'active'),
    ...allProjects.filter(({ status }) => status !== 'active'),
  ];
  return (
    <View role="radiogroup" aria-label="Filter by project" style={styles.filter}>
      <FlashList
        horizontal
        data={options}
        extraData={selectedId}
        keyExtractor={({ id }) => id ?? 'all'}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        renderItem={({ item: { id, name } }) => (
          <View style={styles.item}>
            <Chip label={name} isSelected={id === selectedId} onPress={() => onSelect(id)} />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  content: { paddingHorizontal: SPACE.md },
  item: { paddingHorizontal: SPACE.xs },
});
