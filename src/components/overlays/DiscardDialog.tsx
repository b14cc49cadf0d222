import { Dialog } from './Dialog';

export function DiscardDialog({ onDiscard }: { onDiscard(): void }) {
  return (
    <Dialog
      icon="edit-3"
      tone="danger"
      title="Discard your changes?"
      message="What you entered has not been saved."
      action={{ label: 'Discard', onPress: onDiscard }}
      cancelLabel="Keep editing"
    />
  );
}
