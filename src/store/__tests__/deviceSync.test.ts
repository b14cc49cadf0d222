import { buildData, buildTrackedProject, MONDAY, TUESDAY } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakes/services';
import { flushTasks, launchStore, type TestStore } from './launchStore';

/** One for today and for each of the 14 days ahead. */
const REMINDER_COUNT = 15;
const tracked = buildTrackedProject({ reminderEnabled: true, isFocus: true });
const projectId = tracked.project.id;

function launchProject() {
  const services = createFakeServices();
  services.notifier.permission = 'granted';
  return launchStore({ data: buildData([tracked], { notificationsEnabled: true }), services });
}

const emptyBackup = {
  data: buildData([], { notificationsEnabled: true }),
  exportedAt: `${MONDAY}T08:00:00.000Z`,
};

describe.each<[string, (store: TestStore) => Promise<unknown>]>([
  ['completion', ({ actions }) => actions.setProjectStatus(projectId, 'completed')],
  ['archiving', ({ actions }) => actions.setProjectStatus(projectId, 'archived')],
  ['deletion', ({ actions }) => actions.deleteProject(projectId)],
  ['restoring a backup', ({ actions }) => actions.restoreBackup(emptyBackup)],
  ['deleting all data', ({ actions }) => actions.deleteAllData()],
])('%s', (_, removeProject) => {
  function expectNoTrace({ services, getData }: TestStore) {
    expect(services.notifier.pending).toEqual([]);
    expect(getData().notifications).toEqual([]);
    expect(services.widgetPublisher.snapshot).toMatchObject({ projectId: null, name: '' });
  }

  it('leaves no reminder or widget content', async () => {
    const store = await launchProject();
    await removeProject(store);
    await flushTasks();
    expectNoTrace(store);
  });

  it('leaves none while the reminders of an earlier tap are being scheduled', async () => {
    const store = await launchProject();
    await Promise.all([store.actions.logAmount(projectId, 1), removeProject(store)]);
    await flushTasks();
    expectNoTrace(store);
  });
});

it('brings back the reminders and the widget when archiving is undone', async () => {
  const { actions, services, pressToastAction } = await launchProject();
  await actions.setProjectStatus(projectId, 'archived');
  await pressToastAction();
  expect(services.notifier.pending).toHaveLength(REMINDER_COUNT);
  expect(services.widgetPublisher.snapshot?.projectId).toBe(projectId);
});

it('gives the widget 10 for Tuesday and 14 for Wednesday after +10 on Monday', async () => {
  const { actions, services } = await launchProject();
  await actions.logAmount(projectId, 10);
  await flushTasks();
  const days = services.widgetPublisher.snapshot?.days.slice(0, 3);
  expect(days?.map(({ remainingToday }) => remainingToday)).toEqual([0, 10, 14]);
});

it('republishes the widget when the day changes', async () => {
  const { services, resumeAt } = await launchProject();
  await resumeAt(`${TUESDAY}T09:00`);
  expect(services.widgetPublisher.snapshot?.todayTarget).toBe(13);
});

it('republishes the widget when the accent changes', async () => {
  const { actions, services } = await launchProject();
  await actions.updateSettings({ accent: 'mint' });
  await flushTasks();
  expect(services.widgetPublisher.snapshot?.accent).toBe('mint');
});

it('reports a widget failure and keeps the entry', async () => {
  const store = await launchProject();
  store.services.widgetPublisher.isFailing = true;
  await store.actions.logAmount(projectId, 5);
  await flushTasks();
  expect(store.getToast()?.tone).toBe('error');
  expect(store.getPlan(projectId).done).toBe(5);
});

it('does not make a tap wait for the notifier', async () => {
  const store = await launchProject();
  jest.spyOn(store.services.notifier, 'schedule').mockReturnValue(new Promise(() => {}));
  await store.actions.logAmount(projectId, 1);
  await store.actions.logAmount(projectId, 1);
  expect(store.getPlan(projectId).done).toBe(2);
});

it('keeps the reminders and the widget when the stored data cannot be read', async () => {
  const { services } = await launchProject();
  services.keyValueStore.setReadsFailing(true);
  await launchStore({ services });
  expect(services.notifier.pending).toHaveLength(REMINDER_COUNT);
  expect(services.widgetPublisher.snapshot?.projectId).toBe(projectId);
});
