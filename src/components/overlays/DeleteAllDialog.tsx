import { useActions } from '../../contexts/StoreContext';
import { Dialog } from './Dialog';

export function DeleteAllDialog({ onDeleted }: { onDeleted?(): void }) {
  const { deleteAllData } = useActions();

  async function confirmDeletion() {
    if (await deleteAllData()) onDeleted?.();
  }

  return (
    <Dialog
      icon="trash-2"
      tone="danger"
      title="Delete all data?"
      message="Every project, entry, setting and reminder on this phone will be gone for good, and so will the automatic backup."
      action={{ label: 'Delete everything', onPress: confirmDeletion }}
    />
  );
}
