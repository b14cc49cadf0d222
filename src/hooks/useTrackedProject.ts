import { useAppState } from '../contexts/StoreContext';
import { findProject, type TrackedProject } from '../domain/appData';

/** Re-renders only when this project or its entries change. Undefined once it is deleted. */
export function useTrackedProject(projectId: string | null): TrackedProject | undefined {
  return useAppState((state) =>
    projectId === null ? undefined : findProject(state.data, projectId),
  );
}
