import { buildData, buildTrackedProject, MONDAY } from '../../../test/factories';
import { addDays } from '../../domain/calendar';
import { launchStore } from './launchStore';

function createRefusal(limit: RegExp) {
  return { ok: false, message: expect.stringMatching(limit) };
}

describe('500 projects', () => {
  const buildProjects = (length: number) => Array.from({ length }, () => buildTrackedProject());

  it('accepts the 500th and refuses the next', async () => {
    const store = await launchStore({ data: buildData(buildProjects(499)) });
    expect(await store.createProject()).toMatchObject({ ok: true });
    expect(await store.createProject()).toMatchObject(createRefusal(/500 projects/));
    expect(store.getData().projects).toHaveLength(500);
  });

  it('still allows an edit at the limit', async () => {
    const projects = buildProjects(500);
    const store = await launchStore({ data: buildData(projects) });
    const result = await store.editProject(projects[0]!.project.id, { name: 'Thesis' });
    expect(result).toMatchObject({ ok: true });
  });
});

it('accepts the 100,000th entry and refuses the next', async () => {
  const full = buildTrackedProject({ totalAmount: 1_000_000 }, Array(99_999).fill({ amount: 1 }));
  const other = buildTrackedProject();
  const { actions, getTracked } = await launchStore({ data: buildData([full, other]) });
  const projectId = other.project.id;
  expect(await actions.logAmount(projectId, 1)).toMatchObject({ ok: true });
  expect(await actions.logAmount(projectId, 1)).toMatchObject(createRefusal(/100,000 entries/));
  expect(getTracked(projectId).entries).toHaveLength(1);
});

describe('1,000 days off', () => {
  const deadline = '2033-01-01';
  const listOffDates = (length: number) =>
    Array.from({ length }, (_, index) => addDays(MONDAY, index + 1));

  it('accepts 1,000 in the form and refuses 1,001', async () => {
    const { createProject } = await launchStore();
    expect(await createProject({ deadline, offDates: listOffDates(1_000) })).toMatchObject({
      ok: true,
    });
    expect(await createProject({ deadline, offDates: listOffDates(1_001) })).toMatchObject(
      createRefusal(/1,000/),
    );
  });

  it('refuses one more from the calendar', async () => {
    const tracked = buildTrackedProject({ deadline, offDates: listOffDates(1_000) });
    const store = await launchStore({ data: buildData([tracked]) });
    await store.actions.takeDayOff(tracked.project.id, MONDAY, false);
    expect(store.getToast()?.message).toMatch(/1,000/);
    expect(store.getTracked(tracked.project.id)).toEqual(tracked);
  });
});

describe('dates within 10 years', () => {
  it('accepts dates exactly 10 years away', async () => {
    const { createProject } = await launchStore();
    const result = await createProject({ startDate: '2017-01-11', deadline: '2037-01-11' });
    expect(result).toMatchObject({ ok: true });
  });

  it.each([{ deadline: '2037-01-12' }, { startDate: '2017-01-10' }, { offDates: ['2037-01-12'] }])(
    'refuses %j',
    async (values) => {
      const { createProject, getData } = await launchStore();
      expect(await createProject(values)).toMatchObject(createRefusal(/10 years/));
      expect(getData().projects).toEqual([]);
    },
  );

  it('loads and reschedules a project whose dates have aged past the limit', async () => {
    const tracked = buildTrackedProject();
    const store = await launchStore({ data: buildData([tracked]), now: '2040-01-02T09:00' });
    const result = await store.editProject(tracked.project.id, { deadline: '2040-02-01' });
    expect(result).toMatchObject({ ok: true });
  });
});
