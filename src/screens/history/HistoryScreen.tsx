import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppState } from '../../contexts/StoreContext';
import type { TrackedProject } from '../../domain/appData';
import { useLastDefined } from '../../hooks/useLastDefined';
import { HistoryList } from './HistoryList';
import { ProjectFilter } from './ProjectFilter';

/** The projects, not updated while History is hidden, so that logging elsewhere does not render it. */
function useVisibleProjects(): readonly TrackedProject[] {
  const isFocused = useIsFocused();
  const projects = useAppState((state) => (isFocused ? state.data.projects : undefined));
  return useLastDefined(projects) ?? [];
}

export function HistoryScreen() {
  const projects = useVisibleProjects();
  const [filterId, setFilterId] = useState<string | null>(null);
  const filteredProject = projects.find(({ project }) => project.id === filterId);
  const selectedId = filteredProject ? filterId : null;
  const shownProjects = filteredProject ? [filteredProject] : projects;
  const hasEntries = ({ entries }: TrackedProject) => entries.length > 0;

  return (
    <Screen header={<ScreenHeader title="History" />}>
      {(filteredProject || projects.some(hasEntries)) && (
        <ProjectFilter projects={projects} selectedId={selectedId} onSelect={setFilterId} />
      )}
      {shownProjects.some(hasEntries) ? (
        <HistoryList key={selectedId} projects={shownProjects} />
      ) : (
        <EmptyState
          icon="clock"
          title="No progress logged yet."
          message="Tap +1, +5 or Custom on a project, and it shows up here."
        />
      )}
    </Screen>
  );
}
