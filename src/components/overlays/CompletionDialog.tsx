import { useActions } from '../../contexts/StoreContext';
import { formatAmount } from '../../domain/format';
import type { Project } from '../../domain/schemas';
import { Dialog } from './Dialog';

/** The offer to complete a project that has nothing remaining. */
export function CompletionDialog({ project }: { project: Project }) {
  const { setProjectStatus } = useActions();
  return (
    <Dialog
      icon="award"
      tone="success"
      title="You reached the end"
      message={`${project.name} is at ${formatAmount(project.totalAmount, project.unit)}, with nothing left to do.`}
      action={{ label: 'Mark complete', onPress: () => setProjectStatus(project.id, 'completed') }}
      cancelLabel="Not yet"
    />
  );
}
