import { Dialog } from '../components/overlays/Dialog';
import { RestoreDialog } from '../components/overlays/RestoreDialog';
import { useOpenOverlay } from '../contexts/OverlayContext';
import { useActions } from '../contexts/StoreContext';
import { useExclusiveCallback } from './useExclusiveCallback';

/** Returns a function that picks a backup file, then asks to restore it or says why it cannot. */
export function useRestoreFromFile(): () => Promise<void> {
  const { pickBackup } = useActions();
  const openOverlay = useOpenOverlay();
  return useExclusiveCallback(async () => {
    const result = await pickBackup();
    if (!result) return;
    openOverlay(
      result.ok ? (
        <RestoreDialog backup={result.value} />
      ) : (
        <Dialog
          icon="alert-triangle"
          tone="warning"
          title="Can’t restore this file"
          message={result.message}
          cancelLabel="OK"
        />
      ),
    );
  });
}
