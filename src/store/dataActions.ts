import { type AppData, createEmptyData } from '../domain/appData';
import { createFailure, type Result } from '../domain/result';
import type { OutgoingFile } from '../services/types';
import { type Backup, parseBackup, readBackupFile, serializeBackup } from '../storage/backup';
import { serializeEntriesCsv } from '../storage/entriesCsv';
import type { LaunchState } from './state';
import type { StoreCore } from './storeCore';

/** Loading, exporting, replacing and deleting the data as a whole. */
export function createDataActions(core: StoreCore) {
  const { deviceInfo, files } = core.services;
  /** The data that needs no new automatic backup; null when the backup may be old or missing. */
  let backedUpData: AppData | null = null;

  /** Reports whether an automatic backup exists, and its contents if they can be read. */
  async function findAutomaticBackup(): Promise<{ exists: boolean; backup: Backup | null }> {
    try {
      const text = await files.readAutomaticBackup();
      const result = text === null ? null : parseBackup(text);
      return { exists: text !== null, backup: result?.ok ? result.value : null };
    } catch {
      return { exists: true, backup: null };
    }
  }

  async function readLaunchState(): Promise<{ launch: LaunchState; data?: AppData }> {
    const result = await core.storage.load();
    if (result.status === 'loaded') return { launch: { status: 'ready' }, data: result.data };
    if (result.status === 'newer' || result.status === 'unreadable') {
      return { launch: { status: 'blocked', problem: result.status, automaticBackup: null } };
    }
    const { exists, backup } = await findAutomaticBackup();
    // AsyncStorage can silently come back empty. Only the backup shows that there was data.
    if (result.status === 'empty' && !exists) return { launch: { status: 'ready' } };
    const problem = result.status === 'empty' ? 'missing' : 'corrupt';
    return { launch: { status: 'blocked', problem, automaticBackup: backup } };
  }

  function loadData(): Promise<void> {
    return core.enqueue(async () => {
      const loaded = await readLaunchState();
      core.state.setState({ ...loaded, today: core.getMoment().today });
      // The last run may have ended before writing its backup, and iOS may have purged the file.
      backedUpData = loaded.data ? null : core.state.getState().data;
    });
  }

  /** Does nothing unless the projects or settings changed since the last backup. */
  function writeAutomaticBackup(): Promise<void> {
    return core.enqueue(async () => {
      const { data, launch } = core.state.getState();
      const isUnchanged =
        data.projects === backedUpData?.projects && data.settings === backedUpData.settings;
      if (launch.status !== 'ready' || isUnchanged) return;
      try {
        await files.writeAutomaticBackup(serializeBackup(data, core.getMoment().timestamp));
        backedUpData = data;
      } catch {
        core.showToast({
          tone: 'error',
          message: 'Couldn’t write the automatic backup.',
          detail: 'Your phone may be low on space.',
        });
      }
    });
  }

  async function exportFile(
    baseName: string,
    format: OutgoingFile['format'],
    serialize: (data: AppData, timestamp: string) => string,
  ): Promise<void> {
    const { today, timestamp } = core.getMoment();
    try {
      const text = await core.enqueue(async () => serialize(core.state.getState().data, timestamp));
      await files.shareFile({ name: `${baseName}-${today}.${format}`, format, text });
    } catch {
      core.showToast({ tone: 'error', message: 'Couldn’t export the file.' });
    }
  }

  /** Lets the user pick a backup and validates it. Resolves to null when they cancel. */
  async function pickBackup(): Promise<Result<Backup> | null> {
    try {
      const file = await files.pickFile();
      return file && (await readBackupFile(file));
    } catch {
      return createFailure('The file could not be opened.');
    }
  }

  function restoreBackup(backup: Backup): Promise<boolean> {
    return core.enqueue(async () => {
      const result = await core.commitData(backup.data);
      if (!result.ok) {
        core.showToast({ tone: 'error', message: result.message });
        return false;
      }
      core.state.setState({ launch: { status: 'ready' } });
      core.showToast({ tone: 'success', message: 'Backup restored' });
      return true;
    });
  }

  function deleteAllData(): Promise<boolean> {
    return core.enqueue(async () => {
      try {
        // The backup goes first: left beside an empty store, it would be offered as lost data.
        backedUpData = null;
        await files.deleteAutomaticBackup();
        await files.deleteTemporaryFiles();
        await core.storage.erase();
      } catch {
        core.showToast({ tone: 'error', message: 'Couldn’t delete your data. Please try again.' });
        return false;
      }
      backedUpData = createEmptyData(deviceInfo.weekStart);
      core.state.setState({ launch: { status: 'ready' }, data: backedUpData });
      core.showToast({ tone: 'deleted', message: 'All data deleted' });
      return true;
    });
  }

  return {
    loadData,
    writeAutomaticBackup,
    exportBackup: () => exportFile('countback-backup', 'json', serializeBackup),
    exportEntries: () => exportFile('countback-entries', 'csv', serializeEntriesCsv),
    pickBackup,
    restoreBackup,
    deleteAllData,
  };
}
