import { findFocusProject } from '../domain/appData';
import type { ScheduledNotification } from '../domain/schemas';
import { createWidgetSnapshot } from '../domain/widgetSnapshot';
import { coalesceTask } from '../utils/tasks';
import { createReminderScheduler } from './reminderScheduler';
import type { AppState } from './state';
import type { StoreCore } from './storeCore';

function haveSameRecords(
  first: readonly ScheduledNotification[],
  second: readonly ScheduledNotification[],
): boolean {
  const firstIds = new Set(first.map(({ notificationId }) => notificationId));
  return (
    first.length === second.length &&
    second.every(({ notificationId }) => firstIds.has(notificationId))
  );
}

function affectsWidget(state: AppState, previous: AppState): boolean {
  return (
    state.data.settings !== previous.data.settings ||
    findFocusProject(state.data) !== findFocusProject(previous.data)
  );
}

/** Keeps the reminders and the widget in step with the state, outside the write queue. */
export function createDeviceSync(core: StoreCore) {
  const { clock, notifier, widgetPublisher } = core.services;
  const scheduler = createReminderScheduler(notifier);
  let isFullRunDue = false;

  function storeRecords(records: readonly ScheduledNotification[]): Promise<void> {
    return core.enqueue(async () => {
      const { data } = core.state.getState();
      // A project can be deleted while its reminders are being scheduled.
      const projectIds = new Set(data.projects.map(({ project }) => project.id));
      const notifications = records.filter(({ projectId }) => projectIds.has(projectId));
      if (haveSameRecords(notifications, data.notifications)) return;
      // After a failed write the records still differ from the stored ones, so the next run retries.
      await core.commitData({ ...data, notifications });
    });
  }

  /** Waits a tick, so that the toast of the action that started the run does not replace this one. */
  function reportFailure(message: string): void {
    setTimeout(() => core.showToast({ tone: 'error', message, detail: 'Your progress is safe.' }));
  }

  /** Resolves to whether the reminders were scheduled. */
  const synchronizeReminders = coalesceTask(async () => {
    const isFull = isFullRunDue;
    isFullRunDue = false;
    try {
      const records = await scheduler.synchronize(
        core.state.getState().data,
        clock.getNow(),
        isFull,
      );
      await storeRecords(records);
      return true;
    } catch {
      // A missing permission has its own message, which says what to do.
      const permission = await notifier.getPermissionStatus().catch(() => 'granted');
      if (permission === 'granted') reportFailure('Couldn’t schedule reminders.');
      return false;
    }
  });

  const publishWidget = coalesceTask(async () => {
    try {
      await widgetPublisher.publish(
        createWidgetSnapshot(core.state.getState().data, core.getMoment()),
      );
    } catch {
      reportFailure('Couldn’t update the widget.');
    }
  });

  /** Re-creates every reminder and republishes the widget. */
  async function synchronizeAll(): Promise<void> {
    if (core.state.getState().launch.status !== 'ready') return;
    isFullRunDue = true;
    await Promise.all([synchronizeReminders(), publishWidget()]);
  }

  core.state.subscribe((state, previous) => {
    if (state.launch !== previous.launch || state.today !== previous.today) {
      void synchronizeAll();
    } else if (
      state.data.projects !== previous.data.projects ||
      state.data.settings !== previous.data.settings
    ) {
      void synchronizeReminders();
      if (affectsWidget(state, previous)) void publishWidget();
    }
  });

  return { synchronizeAll, synchronizeReminders };
}

export type DeviceSync = ReturnType<typeof createDeviceSync>;
