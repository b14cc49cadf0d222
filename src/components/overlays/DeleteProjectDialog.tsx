import { useActions } from '../../contexts/StoreContext';
import type { TrackedProject } from '../../domain/appData';
import { formatCount } from '../../domain/format';
import { Dialog } from './Dialog';

export function DeleteProjectDialog({
  tracked: { project, entries },
}: {
  tracked: TrackedProject;
}) {
  const { deleteProject } = useActions();
  const contents =
    entries.length > 0 ? ` and its ${formatCount(entries.length, 'entry', 'entries')}` : '';
  return (
    <Dialog
      icon="trash-2"
      tone="danger"
      title="Delete this project?"
      message={`${project.name}${contents} will be gone for good.`}
      action={{ label: 'Delete', onPress: () => deleteProject(project.id) }}
    />
  );
}
