import {
  buildData,
  buildTrackedProject,
  FRIDAY,
  MONDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/factories';
import { createFakeServices } from '../../../test/fakes/services';
import { readStoredData } from '../../../test/storedData';
import { runInTimeZone } from '../../../test/timeZone';
import type { TrackedProject } from '../../domain/appData';
import type { Project } from '../../domain/schemas';
import { flushTasks, launchStore, type TestStore } from './launchStore';

function buildReminded(overrides: Partial<Project> = {}): TrackedProject {
  return buildTrackedProject({ reminderEnabled: true, ...overrides });
}

function launchWithReminders(projects: TrackedProject[], now?: string) {
  const services = createFakeServices();
  services.notifier.permission = 'granted';
  return launchStore({ data: buildData(projects, { notificationsEnabled: true }), now, services });
}

function listDates({ services }: TestStore, filter: { projectId?: string; kind?: string } = {}) {
  return services.notifier.pending
    .filter(({ projectId }) => projectId === (filter.projectId ?? projectId))
    .filter(({ kind }) => kind === (filter.kind ?? kind))
    .map(({ date }) => date);
}

/** `listDates` through Friday, the default deadline. */
function listWeekDates(store: TestStore, filter?: { kind: string }) {
  return listDates(store, filter).filter((date) => date <= FRIDAY);
}

describe('daily reminders', () => {
  it('fire at the reminder time on workdays only', async () => {
    const store = await launchWithReminders([
      buildReminded({ reminderTime: '18:30', weeklyOff: [2], offDates: [THURSDAY] }),
    ]);
    expect(store.services.notifier.pending.slice(0, 3).map(({ fireAt }) => fireAt)).toEqual(
      [MONDAY, WEDNESDAY, FRIDAY].map((date) => new Date(`${date}T18:30`)),
    );
  });

  it('name the project and that day’s amount, assuming no further progress', async () => {
    const { services } = await launchWithReminders([buildReminded()]);
    const { pending } = services.notifier;
    expect(pending.slice(0, 5).map(({ body }) => parseInt(body, 10))).toEqual([10, 13, 17, 25, 50]);
    expect(pending.filter(({ title }) => !title.includes('Essay'))).toEqual([]);
  });

  it('are planned 14 days ahead', async () => {
    const store = await launchWithReminders([buildReminded({ deadline: '2027-06-01' })]);
    expect(listDates(store).at(-1)).toBe('2027-01-25');
  });

  it('extend by a day when the day changes', async () => {
    const store = await launchWithReminders([buildReminded({ deadline: '2027-06-01' })]);
    await store.resumeAt(`${TUESDAY}T09:00`);
    expect([listDates(store)[0], listDates(store).at(-1)]).toEqual([TUESDAY, '2027-01-26']);
  });

  it('skip today once its reminder time has passed', async () => {
    const store = await launchWithReminders([buildReminded()], `${MONDAY}T19:00`);
    expect(listDates(store)[0]).toBe(TUESDAY);
  });

  it('begin on the start date of a future project', async () => {
    const store = await launchWithReminders([buildReminded({ startDate: THURSDAY })]);
    expect(listWeekDates(store)).toEqual([THURSDAY, FRIDAY]);
  });

  it('lose only today’s when today’s target is met', async () => {
    const tracked = buildReminded();
    const store = await launchWithReminders([tracked]);
    await store.actions.logAmount(tracked.project.id, 10);
    await flushTasks();
    expect(listWeekDates(store)).toEqual([TUESDAY, WEDNESDAY, THURSDAY, FRIDAY]);
  });

  it('continue for an overdue project, with all that remains', async () => {
    const { services } = await launchWithReminders([buildReminded()], '2027-01-18T09:00');
    expect(services.notifier.pending[0]?.body).toMatch(/50 pages.*3 days overdue/);
  });

  it('stop when nothing remains', async () => {
    const tracked = buildReminded();
    const store = await launchWithReminders([tracked]);
    await store.actions.logAmount(tracked.project.id, 50);
    await flushTasks();
    expect(listDates(store)).toEqual([]);
  });

  it('are left alone for the projects that did not change', async () => {
    const [changed, other] = [buildReminded(), buildReminded()];
    const { actions, services } = await launchWithReminders([changed, other]);
    const listOtherReminders = () =>
      services.notifier.pending.filter(({ projectId }) => projectId === other.project.id);
    const expected = listOtherReminders();
    await actions.logAmount(changed.project.id, 1);
    await flushTasks();
    expect(listOtherReminders()).toEqual(expected);
  });

  it('have one stored record each', async () => {
    const { services } = await launchWithReminders([buildReminded()]);
    const { notifications } = await readStoredData(services.keyValueStore);
    expect(notifications).toEqual(
      services.notifier.pending.map(({ id, projectId, kind, fireAt }) => ({
        notificationId: id,
        projectId,
        kind,
        fireAt: fireAt.toISOString(),
      })),
    );
  });

  describe('in Europe/Madrid', () => {
    runInTimeZone('Europe/Madrid');

    it('keep their local time when the clocks change', async () => {
      const tracked = buildReminded({ startDate: '2025-10-25', deadline: '2025-10-26' });
      const { services } = await launchWithReminders([tracked], '2025-10-25T09:00');
      expect(
        services.notifier.pending.slice(0, 2).map(({ fireAt }) => fireAt.toISOString()),
      ).toEqual(['2025-10-25T17:00:00.000Z', '2025-10-26T18:00:00.000Z']);
    });
  });
});

describe('the risk reminder', () => {
  it('replaces the daily reminder of the first workday that will be at risk', async () => {
    const store = await launchWithReminders([buildReminded()]);
    expect(listDates(store, { kind: 'risk' })).toEqual([TUESDAY]);
    expect(listWeekDates(store, { kind: 'daily' })).toEqual([MONDAY, WEDNESDAY, THURSDAY, FRIDAY]);
  });

  it('fires today for a project that is late today', async () => {
    const store = await launchWithReminders([buildReminded({ dailyCap: 8 })]);
    expect(listDates(store, { kind: 'risk' })).toEqual([MONDAY]);
  });

  it('is not repeated while the episode lasts', async () => {
    const tracked = buildReminded();
    const store = await launchWithReminders([tracked]);
    await store.resumeAt(`${WEDNESDAY}T09:00`);
    await store.actions.logAmount(tracked.project.id, 1);
    await flushTasks();
    expect(listDates(store, { kind: 'risk' })).toEqual([]);
    expect(listWeekDates(store)).toEqual([WEDNESDAY, THURSDAY, FRIDAY]);
  });

  it('is not repeated after a relaunch', async () => {
    const { services } = await launchWithReminders([buildReminded()]);
    await launchStore({ services, now: `${WEDNESDAY}T09:00` });
    const store = await launchStore({ services, now: `${THURSDAY}T09:00` });
    expect(listDates(store, { kind: 'risk' })).toEqual([]);
  });

  it('is not repeated when reminders are turned off and on within the episode', async () => {
    const store = await launchWithReminders([buildReminded()]);
    await store.resumeAt(`${WEDNESDAY}T09:00`);
    await store.actions.setRemindersEnabled(false);
    await flushTasks();
    await store.actions.setRemindersEnabled(true);
    expect(listDates(store, { kind: 'risk' })).toEqual([]);
  });

  it('is planned again once the risk has cleared', async () => {
    const tracked = buildReminded();
    const store = await launchWithReminders([tracked]);
    await store.resumeAt(`${WEDNESDAY}T09:00`);
    await store.actions.logAmount(tracked.project.id, 30);
    await flushTasks();
    expect(store.getPlan(tracked.project.id).risk).toBe('onTrack');
    expect(listDates(store, { kind: 'risk' })).toEqual([FRIDAY]);
  });
});

describe('the budget of 60 pending reminders', () => {
  const buildProjects = (length: number) =>
    Array.from({ length }, () => buildReminded({ deadline: '2027-06-01', totalAmount: 5_000 }));

  it('gives each of 10 projects its nearest six', async () => {
    const projects = buildProjects(10);
    const store = await launchWithReminders(projects);
    const expectedDates = [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, '2027-01-16'];
    expect(projects.map(({ project }) => listDates(store, { projectId: project.id }))).toEqual(
      projects.map(() => expectedDates),
    );
  });

  it('passes the share of an archived project to the others', async () => {
    const projects = buildProjects(10);
    const store = await launchWithReminders(projects);
    await store.actions.setProjectStatus(projects[0]!.project.id, 'archived');
    await flushTasks();
    expect(listDates(store)).toHaveLength(60);
  });

  it('is never exceeded, even while reminders are being re-created', async () => {
    const projects = buildProjects(10);
    const store = await launchWithReminders(projects);
    await Promise.all(projects.map(({ project }) => store.actions.logAmount(project.id, 40)));
    await store.createProject({ reminderEnabled: true });
    await store.resumeAt(`${TUESDAY}T09:00`);
    expect(store.services.notifier.peakPendingCount).toBe(60);
  });

  it('holds with more projects than reminders', async () => {
    const store = await launchWithReminders(buildProjects(70));
    expect(listDates(store)).toEqual(Array(60).fill(MONDAY));
  });
});
