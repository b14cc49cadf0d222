import { useActions, useAppState, useServices, useToday } from '../../contexts/StoreContext';
import type { Backup } from '../../storage/backup';
import { describeBackupTime, describeContents } from '../../utils/backupText';
import { Notice } from '../Notice';
import { Dialog } from './Dialog';

/** Shows what a backup holds and what it replaces, and restores it on confirmation. */
export function RestoreDialog({ backup }: { backup: Backup }) {
  const { restoreBackup } = useActions();
  const { uses24HourClock } = useServices().deviceInfo;
  const today = useToday();
  const data = useAppState((state) => state.data);
  const isReady = useAppState((state) => state.launch.status === 'ready');
  return (
    <Dialog
      icon="download"
      tone="accent"
      title="Restore this backup?"
      message={`Saved ${describeBackupTime(backup, today, uses24HourClock)}.`}
      action={{ label: 'Restore', onPress: () => restoreBackup(backup) }}
    >
      <Notice tone="accent" icon="file-text" title="The backup holds">
        {describeContents(backup.data)}
      </Notice>
      <Notice tone="warning" icon="alert-triangle" title="It replaces your settings and">
        {isReady ? describeContents(data) : 'whatever is left of the saved data'}
      </Notice>
    </Dialog>
  );
}
