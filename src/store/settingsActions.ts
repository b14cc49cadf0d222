import { createSuccess } from '../domain/result';
import type { Settings } from '../domain/schemas';
import type { DeviceSync } from './deviceSync';
import type { StoreCore } from './storeCore';

export function createSettingsActions(core: StoreCore, deviceSync: DeviceSync) {
  const { links, notifier } = core.services;

  function updateSettings(changes: Partial<Omit<Settings, 'schemaVersion'>>) {
    return core.runChange((data) =>
      createSuccess({ data: { ...data, settings: { ...data.settings, ...changes } } }),
    );
  }

  function showPermissionToast(): void {
    core.showToast({
      tone: 'error',
      message: 'Enable notifications in system settings.',
      action: { label: 'Open settings', onPress: links.openSystemSettings },
    });
  }

  /** Asks for notification permission, and explains what to do when it is refused. */
  async function requestReminderPermission(): Promise<boolean> {
    const status = await notifier.requestPermission().catch(() => 'denied');
    if (status !== 'granted') showPermissionToast();
    return status === 'granted';
  }

  async function setRemindersEnabled(isEnabled: boolean): Promise<void> {
    if (isEnabled && !(await requestReminderPermission())) return;
    const result = await updateSettings({ notificationsEnabled: isEnabled });
    if (result.ok && isEnabled && !(await deviceSync.synchronizeReminders())) {
      await updateSettings({ notificationsEnabled: false });
    }
  }

  function areRemindersOn(): boolean {
    return core.state.getState().data.settings.notificationsEnabled;
  }

  /** Turns reminders off when the permission was revoked in the system's settings. */
  async function verifyReminderPermission(): Promise<void> {
    if (!areRemindersOn()) return;
    // A status that cannot be read is no sign of a revocation.
    const status = await notifier.getPermissionStatus().catch(() => 'granted');
    if (status === 'granted') return;
    showPermissionToast();
    await updateSettings({ notificationsEnabled: false });
  }

  /** A backup can turn reminders on for a phone that has not been asked for permission yet. */
  async function resumeRestoredReminders(): Promise<void> {
    if (!areRemindersOn()) return;
    if (await requestReminderPermission()) await deviceSync.synchronizeAll();
    else await updateSettings({ notificationsEnabled: false });
  }

  async function openStorePage(url: string): Promise<void> {
    try {
      await links.openStorePage(url);
    } catch {
      core.showToast({
        tone: 'error',
        message: 'Couldn’t open the store.',
        detail: 'Check your connection.',
      });
    }
  }

  return {
    updateSettings,
    requestReminderPermission,
    setRemindersEnabled,
    verifyReminderPermission,
    resumeRestoredReminders,
    openStorePage,
  };
}
