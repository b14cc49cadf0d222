import { buildData, buildTrackedProject, MONDAY } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakes/services';
import { readStoredEntries } from '../../../test/storedData';
import { flushTasks, launchStore, type TestStore } from './launchStore';

const PERMISSION_MESSAGE = 'Enable notifications in system settings.';
/** One for today and for each of the 14 days ahead. */
const REMINDER_COUNT = 15;
const tracked = buildTrackedProject({ reminderEnabled: true });
const projectId = tracked.project.id;

function launchWithRemindersOn(services = createFakeServices()) {
  services.notifier.permission = 'granted';
  return launchStore({ data: buildData([tracked], { notificationsEnabled: true }), services });
}

function isMasterSwitchOn(store: TestStore): boolean {
  return store.getData().settings.notificationsEnabled;
}

describe('the master switch', () => {
  it('starts off, and nothing asks for permission', async () => {
    const store = await launchStore();
    await store.createProject();
    expect(isMasterSwitchOn(store)).toBe(false);
    expect(store.services.notifier.promptCount).toBe(0);
  });

  it('asks for permission at the first enable and schedules the reminders', async () => {
    const { actions, services } = await launchStore({ data: buildData([tracked]) });
    expect(services.notifier.pending).toEqual([]);
    await actions.setRemindersEnabled(true);
    expect(services.notifier.promptCount).toBe(1);
    expect(services.notifier.pending).toHaveLength(REMINDER_COUNT);
  });

  it('turns on when a project’s reminder is enabled', async () => {
    const store = await launchStore();
    await store.createProject({ reminderEnabled: true });
    expect(isMasterSwitchOn(store)).toBe(true);
  });

  it('stays off when a project whose reminder is paused is renamed', async () => {
    const store = await launchStore({ data: buildData([tracked]) });
    await store.editProject(projectId, { name: 'Thesis' });
    expect(isMasterSwitchOn(store)).toBe(false);
  });

  it('cancels every reminder when turned off', async () => {
    const { actions, services } = await launchWithRemindersOn();
    await actions.setRemindersEnabled(false);
    await flushTasks();
    expect(services.notifier.pending).toEqual([]);
  });
});

describe('permission', () => {
  it('is noticed on foreground after it was revoked', async () => {
    const store = await launchWithRemindersOn();
    store.services.notifier.permission = 'denied';
    await store.sendAppState('foreground');
    expect(isMasterSwitchOn(store)).toBe(false);
    expect(store.getToast()?.message).toBe(PERMISSION_MESSAGE);
    expect(store.services.notifier.pending).toEqual([]);
  });

  it('is named as the cause when revoking it also makes scheduling fail', async () => {
    const store = await launchWithRemindersOn();
    Object.assign(store.services.notifier, { permission: 'denied', isFailing: true });
    await store.sendAppState('foreground');
    expect(store.getToast()?.message).toBe(PERMISSION_MESSAGE);
  });

  it('is noticed at launch after it was revoked', async () => {
    const { services } = await launchWithRemindersOn();
    Object.assign(services.notifier, { permission: 'denied', isFailing: true });
    const store = await launchStore({ services });
    expect(isMasterSwitchOn(store)).toBe(false);
    expect(store.getToast()?.message).toBe(PERMISSION_MESSAGE);
  });

  it('keeps reminders on when its status cannot be read', async () => {
    const store = await launchWithRemindersOn();
    jest.spyOn(store.services.notifier, 'getPermissionStatus').mockRejectedValue(new Error());
    await expect(store.actions.verifyReminderPermission()).resolves.toBeUndefined();
    expect(isMasterSwitchOn(store)).toBe(true);
  });

  it.each([
    ['granted', REMINDER_COUNT],
    ['denied', 0],
  ] as const)('%s after restoring a backup leaves %i reminders', async (answer, expectedCount) => {
    const store = await launchStore();
    store.services.notifier.promptAnswer = answer;
    await store.actions.restoreBackup({
      data: buildData([tracked], { notificationsEnabled: true }),
      exportedAt: `${MONDAY}T08:00:00.000Z`,
    });
    await flushTasks();
    expect(store.services.notifier.pending).toHaveLength(expectedCount);
    expect(isMasterSwitchOn(store)).toBe(answer === 'granted');
  });
});

describe('a scheduling failure', () => {
  it('shows an error and keeps logged progress', async () => {
    const store = await launchWithRemindersOn();
    store.services.notifier.isFailing = true;
    await store.actions.logAmount(projectId, 5);
    await flushTasks();
    expect(store.getToast()).toMatchObject({
      tone: 'error',
      message: expect.stringMatching(/reminders/),
    });
    expect(await readStoredEntries(store.services.keyValueStore)).toMatchObject([{ amount: 5 }]);
    expect(store.getTracked(projectId).project.reminderEnabled).toBe(true);
  });

  it('is made up for by the next change', async () => {
    const { actions, services } = await launchWithRemindersOn();
    services.notifier.isFailing = true;
    await actions.logAmount(projectId, 1);
    await flushTasks();
    services.notifier.isFailing = false;
    await actions.logAmount(projectId, 1);
    await flushTasks();
    expect(services.notifier.pending).toHaveLength(REMINDER_COUNT);
  });

  it('saves a new project without its reminder', async () => {
    const store = await launchStore();
    Object.assign(store.services.notifier, { permission: 'granted', isFailing: true });
    await store.createProject({ reminderEnabled: true });
    expect(store.getData().projects).toMatchObject([{ project: { reminderEnabled: false } }]);
    expect(isMasterSwitchOn(store)).toBe(false);
    expect(store.getToast()?.tone).toBe('error');
  });

  it('keeps the previous reminder time and the rest of an edit', async () => {
    const store = await launchWithRemindersOn();
    store.services.notifier.isFailing = true;
    await store.editProject(projectId, { name: 'Thesis', reminderTime: '20:00' });
    expect(store.getTracked(projectId).project).toMatchObject({
      name: 'Thesis',
      reminderEnabled: true,
      reminderTime: '19:00',
    });
  });

  it('turns the master switch back off', async () => {
    const store = await launchStore({ data: buildData([tracked]) });
    store.services.notifier.isFailing = true;
    await store.actions.setRemindersEnabled(true);
    expect(isMasterSwitchOn(store)).toBe(false);
  });
});
