import {
  buildData,
  buildTrackedProject,
  type EntryOverrides,
  MONDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/factories';
import type { Project } from '../../domain/schemas';
import { launchStore } from './launchStore';

/** Launches on Wednesday with one project of 50 pages, due on Friday. */
async function launchProject(overrides: Partial<Project> = {}, entries: EntryOverrides[] = []) {
  const tracked = buildTrackedProject(overrides, entries);
  const store = await launchStore({ data: buildData([tracked]), now: `${WEDNESDAY}T09:00` });
  const projectId = tracked.project.id;
  const getEntries = () => store.getTracked(projectId).entries;
  const listAmounts = () => getEntries().map(({ amount }) => amount);
  return { ...store, projectId, getEntries, listAmounts };
}

describe('logging', () => {
  it('cuts +5 with 2 remaining to +2 and says so', async () => {
    const { actions, projectId, listAmounts, getToast } = await launchProject({ initialDone: 48 });
    await actions.logAmount(projectId, 5);
    expect(listAmounts()).toEqual([2]);
    expect(getToast()?.message).toMatch(/^\+2 pages.*all that was left/);
  });

  it('never passes the total with taps that are queued together', async () => {
    const { actions, projectId, listAmounts } = await launchProject({ initialDone: 42 });
    await Promise.all([5, 5, 5].map((amount) => actions.logAmount(projectId, amount)));
    expect(listAmounts()).toEqual([5, 3]);
  });

  it('logs the rest of today once for a double tap', async () => {
    const { actions, projectId, listAmounts } = await launchProject({ initialDone: 20 });
    await Promise.all([actions.logRestOfToday(projectId), actions.logRestOfToday(projectId)]);
    expect(listAmounts()).toEqual([10]);
  });

  it('keeps a backdated entry in date order', async () => {
    const { actions, projectId, listAmounts } = await launchProject({}, [
      { amount: 1, date: MONDAY },
      { amount: 3, date: WEDNESDAY },
    ]);
    await actions.logEntry(projectId, { amount: 2, date: TUESDAY, note: null });
    expect(listAmounts()).toEqual([1, 2, 3]);
  });

  it.each([
    ['an amount of 0', { amount: 0 }, 'amount'],
    ['a future date', { date: THURSDAY }, 'date'],
    ['a date over 10 years ago', { date: '2017-01-12' }, 'date'],
    ['a note of 101 characters', { note: 'n'.repeat(101) }, 'note'],
    ['subtracting more than was done', { amount: -16 }, 'amount'],
    ['subtracting more than was done by that date', { amount: -6, date: MONDAY }, 'amount'],
  ])('refuses %s', async (_, fields, field) => {
    const { actions, projectId, listAmounts } = await launchProject({}, [
      { amount: 5, date: MONDAY },
      { amount: 10, date: TUESDAY },
    ]);
    const draft = { amount: 1, date: WEDNESDAY, note: null, ...fields };
    expect(await actions.logEntry(projectId, draft)).toMatchObject({ ok: false, field });
    expect(listAmounts()).toEqual([5, 10]);
  });

  it('refuses an archived project', async () => {
    const { actions, projectId } = await launchProject({ status: 'archived' });
    expect(await actions.logAmount(projectId, 1)).toMatchObject({ ok: false });
  });

  it('reports a project that was deleted while the tap was queued', async () => {
    const { actions, projectId, getToast } = await launchProject();
    await Promise.all([actions.deleteProject(projectId), actions.logAmount(projectId, 1)]);
    expect(getToast()?.message).toBe('That project no longer exists.');
  });

  it('continues after a failed write', async () => {
    const { actions, services, projectId, listAmounts } = await launchProject();
    services.keyValueStore.setWritesFailing(true);
    await actions.logAmount(projectId, 5);
    services.keyValueStore.setWritesFailing(false);
    await actions.logAmount(projectId, 1);
    expect(listAmounts()).toEqual([1]);
  });
});

describe('changing an entry', () => {
  it('restores the original when an edit is undone', async () => {
    const store = await launchProject({}, [{ amount: 5, note: 'Intro' }]);
    const expected = store.getEntries();
    await store.actions.editEntry(expected[0]!, { amount: 9, date: TUESDAY, note: null });
    expect(store.listAmounts()).toEqual([9]);
    await store.pressToastAction();
    expect(store.getEntries()).toEqual(expected);
  });

  it('refuses an edit past the total, with the reason', async () => {
    const { actions, getEntries } = await launchProject({ initialDone: 40 }, [{ amount: 5 }]);
    const result = await actions.editEntry(getEntries()[0]!, {
      amount: 12,
      date: MONDAY,
      note: null,
    });
    expect(result).toMatchObject({ ok: false, message: expect.stringMatching(/2 pages past/) });
  });

  it('edits the note of an entry that is dated after today', async () => {
    const { actions, getEntries } = await launchProject({}, [{ amount: 5, date: THURSDAY }]);
    await actions.editEntry(getEntries()[0]!, { amount: 5, date: THURSDAY, note: 'In flight' });
    expect(getEntries()).toMatchObject([{ note: 'In flight' }]);
  });

  it('does not bring back a deleted entry through an edit', async () => {
    const { actions, getEntries } = await launchProject({}, [{ amount: 5 }]);
    const entry = getEntries()[0]!;
    await actions.deleteEntry(entry);
    await actions.editEntry(entry, { amount: 6, date: MONDAY, note: null });
    expect(getEntries()).toEqual([]);
  });

  it('refuses a deletion that would go below 0, with the reason', async () => {
    const { actions, getEntries, listAmounts, getToast } = await launchProject({}, [
      { amount: 10, date: MONDAY },
      { amount: -4, date: TUESDAY },
    ]);
    await actions.deleteEntry(getEntries()[0]!);
    expect(listAmounts()).toEqual([10, -4]);
    expect(getToast()?.message).toMatch(/4 pages below 0/);
  });

  it('refuses an undo that would pass the total, with the reason', async () => {
    const store = await launchProject({}, [{ amount: 10 }]);
    await store.actions.deleteEntry(store.getEntries()[0]!);
    const deletionToast = store.getToast()!;
    await store.actions.logAmount(store.projectId, 45);
    store.actions.showToast(deletionToast);
    await store.pressToastAction();
    expect(store.listAmounts()).toEqual([45]);
    expect(store.getToast()?.message).toMatch(/5 pages past its total/);
  });
});
