import { addDays } from '../domain/calendar';
import type { Services, Unsubscribe } from '../services/types';
import type { Backup } from '../storage/backup';
import { toInstant } from '../utils/localTime';
import { createDataActions } from './dataActions';
import { createDeviceSync } from './deviceSync';
import { createEntryActions } from './entryActions';
import { createPlanActions } from './planActions';
import { createProjectActions } from './projectActions';
import { createSettingsActions } from './settingsActions';
import { createStoreCore } from './storeCore';

export function createAppStore(services: Services) {
  const { clock, lifecycle } = services;
  const core = createStoreCore(services);
  const deviceSync = createDeviceSync(core);
  const dataActions = createDataActions(core);
  const settingsActions = createSettingsActions(core, deviceSync);
  let midnightTimeout: ReturnType<typeof setTimeout> | undefined;

  /** Publishes the current date, now and again at each local midnight. */
  function refreshToday(): void {
    const { today } = core.getMoment();
    core.state.setState({ today });
    const delay = toInstant(addDays(today, 1)).getTime() - clock.getNow().getTime();
    clearTimeout(midnightTimeout);
    midnightTimeout = setTimeout(refreshToday, delay);
  }

  async function handleForeground(): Promise<void> {
    // Hermes keeps the time zone that it started with. The queue lets pending writes finish first.
    if (lifecycle.hasTimeZoneChanged()) return core.enqueue(lifecycle.reloadApp);
    refreshToday();
    await Promise.all([deviceSync.synchronizeAll(), settingsActions.verifyReminderPermission()]);
  }

  /** Loads the data and follows the clock and the app's lifecycle until the result is called. */
  function startSession(): Unsubscribe {
    // On Android, the widget's background task may have started the runtime long before.
    if (lifecycle.hasTimeZoneChanged()) void core.enqueue(lifecycle.reloadApp);
    refreshToday();
    void dataActions.loadData().then(settingsActions.verifyReminderPermission);
    const unsubscribe = lifecycle.addStateListener((appState) => {
      void (appState === 'foreground' ? handleForeground() : dataActions.writeAutomaticBackup());
    });
    return () => {
      unsubscribe();
      clearTimeout(midnightTimeout);
    };
  }

  async function restoreBackup(backup: Backup): Promise<void> {
    if (await dataActions.restoreBackup(backup)) await settingsActions.resumeRestoredReminders();
  }

  const actions = {
    ...createEntryActions(core),
    ...createProjectActions(core, deviceSync),
    ...createPlanActions(core),
    ...settingsActions,
    ...dataActions,
    restoreBackup,
    showToast: core.showToast,
    dismissToast: core.dismissToast,
  };
  return { services, state: core.state, actions, startSession };
}

export type AppStore = ReturnType<typeof createAppStore>;
