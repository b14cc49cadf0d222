import { useState } from 'react';

import { useAppState, useAppStore } from '../contexts/StoreContext';
import { findProject, type TrackedProject } from '../domain/appData';

/** Re-renders only when this project or its entries change. Undefined once it is deleted. */
export function useTrackedProject(projectId: string | null): TrackedProject | undefined {
  return useAppState((state) =>
    projectId === null ? undefined : findProject(state.data, projectId),
  );
}

/** The project as it was on mount, so that a sheet does not change while it closes after saving. */
export function useProjectSnapshot(projectId: string): TrackedProject {
  const { state } = useAppStore();
  const [tracked] = useState(() => findProject(state.getState().data, projectId));
  if (!tracked) throw new Error(`No project has projectId ${projectId}.`);
  return tracked;
}
