import {
  buildData,
  buildTrackedProject,
  FRIDAY,
  MONDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/factories';
import { findFocusProject } from '../../domain/appData';
import type { ProjectFormValues } from '../../domain/projectForm';
import { launchStore, type TestStore } from './launchStore';

function getFocusName(store: TestStore): string | undefined {
  return findFocusProject(store.getData())?.project.name;
}

describe('focus', () => {
  const focused = buildTrackedProject({ name: 'Focused', isFocus: true });
  const low = buildTrackedProject({ name: 'Low', priority: 'low' });
  const high = buildTrackedProject({ name: 'High', priority: 'high' });
  const data = buildData([focused, low, high]);
  const focusedId = focused.project.id;

  it('goes to the first project and stays there when a second is created', async () => {
    const store = await launchStore();
    await store.createProject({ name: 'First' });
    await store.createProject({ name: 'Second' });
    expect(getFocusName(store)).toBe('First');
  });

  it('leaves the other projects when it is set on one', async () => {
    const store = await launchStore({ data });
    await store.actions.focusProject(low.project.id);
    expect(store.getData().projects.map(({ project }) => project.isFocus)).toEqual([
      false,
      true,
      false,
    ]);
  });

  it.each(['completed', 'archived'] as const)(
    'passes to the top-sorted project when its project is %s',
    async (status) => {
      const store = await launchStore({ data });
      await store.actions.setProjectStatus(focusedId, status);
      expect(getFocusName(store)).toBe('High');
    },
  );

  it('passes on when its project is deleted', async () => {
    const store = await launchStore({ data });
    await store.actions.deleteProject(focusedId);
    expect(getFocusName(store)).toBe('High');
  });

  it('stays when another project is archived and restored', async () => {
    const store = await launchStore({ data });
    await store.actions.setProjectStatus(high.project.id, 'archived');
    await store.actions.setProjectStatus(high.project.id, 'active');
    expect(getFocusName(store)).toBe('Focused');
  });

  it('returns when archiving is undone', async () => {
    const store = await launchStore({ data });
    await store.actions.setProjectStatus(focusedId, 'archived');
    await store.pressToastAction();
    expect(store.getData()).toEqual(data);
  });

  it('is on no project after it is switched off', async () => {
    const store = await launchStore({ data });
    await store.editProject(focusedId, { isFocus: false });
    expect(getFocusName(store)).toBeUndefined();
  });
});

describe('completion', () => {
  const tracked = buildTrackedProject();
  const projectId = tracked.project.id;

  it('stores its date, which reopening clears', async () => {
    const store = await launchStore({ data: buildData([tracked]), now: `${THURSDAY}T09:00` });
    await store.actions.setProjectStatus(projectId, 'completed');
    expect(store.getTracked(projectId).project.completedDate).toBe(THURSDAY);
    await store.actions.setProjectStatus(projectId, 'active');
    expect(store.getTracked(projectId).project.completedDate).toBeNull();
  });
});

describe('the baseline date on Wednesday', () => {
  const now = `${WEDNESDAY}T09:00`;

  it.each<[string, Partial<ProjectFormValues>, string]>([
    ['the start date without work done', { startDate: MONDAY }, MONDAY],
    ['today with work done', { startDate: MONDAY, done: '20' }, WEDNESDAY],
    ['a future start date with work done', { startDate: THURSDAY, done: '20' }, THURSDAY],
  ])('of a new project is %s', async (_, values, baselineDate) => {
    const store = await launchStore({ now });
    expect(await store.createProject(values)).toMatchObject({ value: { baselineDate } });
  });

  it('puts a project entered with 20 of 50 done on track at 10 a day', async () => {
    const store = await launchStore({ now });
    await store.createProject({ startDate: MONDAY, done: '20' });
    const projectId = store.getData().projects[0]!.project.id;
    expect(store.getPlan(projectId)).toMatchObject({ risk: 'onTrack', baselinePace: 10 });
  });

  it.each<[Partial<ProjectFormValues>, string]>([
    [{ deadline: '2027-01-20' }, WEDNESDAY],
    [{ totalAmount: '60' }, WEDNESDAY],
    [{ done: '5' }, WEDNESDAY],
    [{ startDate: TUESDAY }, TUESDAY],
    [{ name: 'Thesis' }, MONDAY],
    [{ offDates: [THURSDAY] }, MONDAY],
    [{ bufferDays: 1 }, MONDAY],
    [{ dailyCap: '12' }, MONDAY],
  ])('after the edit %j is %s', async (values, baselineDate) => {
    const tracked = buildTrackedProject();
    const store = await launchStore({ data: buildData([tracked]), now });
    expect(await store.editProject(tracked.project.id, values)).toMatchObject({
      value: { baselineDate },
    });
  });

  it('is today after a recovery option is applied', async () => {
    const tracked = buildTrackedProject();
    const store = await launchStore({ data: buildData([tracked]), now });
    await store.actions.applyRecovery(tracked.project.id, { kind: 'cutTotal', totalAmount: 30 });
    expect(store.getTracked(tracked.project.id).project.baselineDate).toBe(WEDNESDAY);
  });
});

describe('a shared day off', () => {
  const source = buildTrackedProject({ name: 'Source' });
  const data = buildData([
    source,
    buildTrackedProject({ name: 'Roomy' }),
    buildTrackedProject({ name: 'Tight', startDate: FRIDAY }),
    buildTrackedProject({ name: 'Archived', status: 'archived' }),
  ]);

  it('reaches the active projects, and names those with too few workdays', async () => {
    const store = await launchStore({ data });
    await store.actions.takeDayOff(source.project.id, FRIDAY, true);
    expect(store.getData().projects.map(({ project }) => project.offDates)).toEqual([
      [FRIDAY],
      [FRIDAY],
      [],
      [],
    ]);
    expect(store.getToast()?.detail).toMatch(/Tight/);
  });

  it('is undone in every project at once', async () => {
    const store = await launchStore({ data });
    await store.actions.takeDayOff(source.project.id, FRIDAY, true);
    await store.pressToastAction();
    expect(store.getData()).toEqual(data);
  });

  it('is not shared once it has been removed from the form again', async () => {
    const store = await launchStore({ data });
    await store.editProject(source.project.id, { offDates: [], sharedOffDates: [FRIDAY] });
    expect(store.getData().projects.flatMap(({ project }) => project.offDates)).toEqual([]);
  });
});

describe('undoing a plan change', () => {
  const tracked = buildTrackedProject();
  const projectId = tracked.project.id;

  async function launchWithDayOff() {
    const store = await launchStore({ data: buildData([tracked]) });
    await store.actions.takeDayOff(projectId, FRIDAY, false);
    const toast = store.getToast()!;
    function undoDayOff() {
      store.actions.showToast(toast);
      return store.pressToastAction();
    }
    return { ...store, undoDayOff };
  }

  it('keeps the entries logged since', async () => {
    const store = await launchWithDayOff();
    await store.actions.logAmount(projectId, 5);
    await store.undoDayOff();
    expect(store.getTracked(projectId)).toMatchObject({
      project: tracked.project,
      entries: [{ amount: 5 }],
    });
  });

  it('is refused once the project has been edited', async () => {
    const store = await launchWithDayOff();
    await store.editProject(projectId, { name: 'Thesis' });
    await store.undoDayOff();
    expect(store.getTracked(projectId).project).toMatchObject({
      name: 'Thesis',
      offDates: [FRIDAY],
    });
    expect(store.getToast()?.tone).toBe('error');
  });
});
