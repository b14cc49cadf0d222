import { ActiveProjectView } from './ActiveProjectView';
import { InactiveProjectView } from './InactiveProjectView';
import { useRouteProject } from '../../hooks/useRouteProject';
import type { ScreenProps } from '../../navigation/types';

export function ProjectDetailScreen({ route }: ScreenProps<'ProjectDetail'>) {
  const tracked = useRouteProject(route.params.projectId);
  if (!tracked) return null;
  return tracked.project.status === 'active' ? (
    <ActiveProjectView tracked={tracked} />
  ) : (
    <InactiveProjectView tracked={tracked} />
  );
}
