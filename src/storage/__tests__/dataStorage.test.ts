import {
  buildData,
  buildProject,
  buildTrackedProject,
  MONDAY,
  TUESDAY,
} from '../../../test/factories';
import { createFakeKeyValueStore } from '../../../test/fakes/keyValueStore';
import type { AppData } from '../../domain/appData';
import { createDataStorage } from '../dataStorage';
import { MANIFEST_KEY } from '../records';
import {
  addEntry,
  buildLoggedProject,
  buildSampleData,
  createCommittedStorage,
  deleteEntry,
  editEntry,
  getFirstProject,
  listReferencedKeys,
  listStoredKeys,
  loadAfterRelaunch,
} from './helpers';

describe('load', () => {
  it('finds a fresh install empty', async () => {
    expect(await createDataStorage(createFakeKeyValueStore()).load()).toEqual({ status: 'empty' });
  });

  it('returns the committed data', async () => {
    const data = buildSampleData();
    const { keyValueStore } = await createCommittedStorage(data);
    expect(await loadAfterRelaunch(keyValueStore)).toEqual({ status: 'loaded', data });
  });

  it('tells data without projects from an empty store', async () => {
    const { keyValueStore } = await createCommittedStorage(buildData());
    expect(await loadAfterRelaunch(keyValueStore)).toEqual({ status: 'loaded', data: buildData() });
  });

  it('reports a failed read as unreadable, and loads on the next try', async () => {
    const { keyValueStore, storage } = await createCommittedStorage(buildSampleData());
    keyValueStore.setReadsFailing(true);
    expect(await storage.load()).toEqual({ status: 'unreadable' });
    keyValueStore.setReadsFailing(false);
    expect((await storage.load()).status).toBe('loaded');
  });

  it('reports damaged values as corrupt and leaves them unchanged', async () => {
    const { keyValueStore, storage } = await createCommittedStorage(buildSampleData());
    keyValueStore.corruptValues();
    const valuesBefore = new Map(keyValueStore.values);
    expect(await storage.load()).toEqual({ status: 'corrupt' });
    expect(keyValueStore.values).toEqual(valuesBefore);
  });

  it('reports records without a manifest as corrupt', async () => {
    const { keyValueStore, storage } = await createCommittedStorage(buildSampleData());
    keyValueStore.values.delete(MANIFEST_KEY);
    expect(await storage.load()).toEqual({ status: 'corrupt' });
  });

  it('reports a newer schemaVersion and leaves the data unchanged', async () => {
    const { keyValueStore, storage } = await createCommittedStorage(buildSampleData());
    keyValueStore.values.set(MANIFEST_KEY, '{"schemaVersion":2,"layout":"unknown"}');
    const valuesBefore = new Map(keyValueStore.values);
    expect(await storage.load()).toEqual({ status: 'newer' });
    expect(keyValueStore.values).toEqual(valuesBefore);
  });

  it('accepts a notification of a deleted project', async () => {
    const notification = {
      projectId: buildProject().id,
      notificationId: 'a',
      fireAt: '2027-01-11T19:00:00.000Z',
      kind: 'daily',
    } as const;
    const data = { ...buildData(), notifications: [notification] };
    const { keyValueStore } = await createCommittedStorage(data);
    expect(await loadAfterRelaunch(keyValueStore)).toEqual({ status: 'loaded', data });
  });

  it('accepts dates far from today', async () => {
    const data = buildData([
      buildTrackedProject({ startDate: '1990-01-01', deadline: '1990-02-01' }, [
        { amount: 1, date: '2090-01-01' },
      ]),
    ]);
    const { keyValueStore } = await createCommittedStorage(data);
    expect(await loadAfterRelaunch(keyValueStore)).toEqual({ status: 'loaded', data });
  });

  it('applies the rules that span records', async () => {
    const data = buildData([buildTrackedProject({ totalAmount: 5 }, [{ amount: 6 }])]);
    const { keyValueStore } = await createCommittedStorage(data);
    expect(await loadAfterRelaunch(keyValueStore)).toEqual({ status: 'corrupt' });
  });

  it('refuses entries that are out of order', async () => {
    const { project, entries } = buildTrackedProject({}, [
      { amount: 1, date: MONDAY },
      { amount: 1, date: TUESDAY },
    ]);
    const { keyValueStore } = await createCommittedStorage(
      buildData([{ project, entries: [...entries].reverse() }]),
    );
    expect(await loadAfterRelaunch(keyValueStore)).toEqual({ status: 'corrupt' });
  });

  it('refuses an entry that is stored under another project', async () => {
    const { entries } = buildLoggedProject(1);
    const { keyValueStore } = await createCommittedStorage(
      buildData([{ project: buildProject(), entries }]),
    );
    expect(await loadAfterRelaunch(keyValueStore)).toEqual({ status: 'corrupt' });
  });
});

describe('commit', () => {
  it.each<[string, number, (data: AppData) => AppData]>([
    ['no change', 0, (data) => ({ ...data })],
    ['an appended entry', 1, (data) => addEntry(data)],
    ['an entry inserted into a full page', 2, (data) => addEntry(data, { date: MONDAY })],
    ['an edited entry', 1, (data) => editEntry(data, 420, { amount: 2 })],
    [
      'an entry moved from the first page to the last',
      2,
      (data) => editEntry(data, 0, { date: '2030-01-01' }),
    ],
    ['a deleted entry', 1, (data) => deleteEntry(data, 420)],
    ['changed settings', 1, (data) => ({ ...data, settings: { ...data.settings, weekStart: 0 } })],
    ['a deleted project', 0, (data) => ({ ...data, projects: data.projects.slice(1) })],
  ])('writes only the affected records for %s', async (_, expectedRecordCount, change) => {
    const { keyValueStore } = await createCommittedStorage(
      buildData([buildLoggedProject(950), buildLoggedProject(150)]),
    );
    const storage = createDataStorage(keyValueStore);
    const result = await storage.load();
    if (result.status !== 'loaded') throw new Error(`Unexpected status ${result.status}`);
    const keysBefore = listStoredKeys(keyValueStore);

    await storage.commit(change(result.data));

    const newKeys = listStoredKeys(keyValueStore).filter((key) => !keysBefore.includes(key));
    expect(newKeys).toHaveLength(expectedRecordCount);
  });

  it('writes everything over corrupt data and removes the old keys', async () => {
    const { keyValueStore, storage } = await createCommittedStorage(buildSampleData());
    keyValueStore.corruptValues();
    await storage.load();
    const data = buildSampleData();
    await storage.commit(data);
    expect(listStoredKeys(keyValueStore)).toEqual(listReferencedKeys(keyValueStore));
    expect(await loadAfterRelaunch(keyValueStore)).toEqual({ status: 'loaded', data });
  });

  it('never reuses the key of a missing record that the manifest lists', async () => {
    const { keyValueStore, storage } = await createCommittedStorage(buildSampleData());
    const lastKey = [...keyValueStore.values.keys()].pop() ?? '';
    keyValueStore.values.delete(lastKey);
    await storage.load();
    await storage.commit(buildSampleData());
    expect(keyValueStore.values.has(lastKey)).toBe(false);
  });

  it('rejects and changes nothing when writes fail', async () => {
    const data = buildSampleData();
    const { keyValueStore, storage } = await createCommittedStorage(data);
    const valuesBefore = new Map(keyValueStore.values);
    keyValueStore.setWritesFailing(true);
    await expect(storage.commit(addEntry(data))).rejects.toThrow('write failure');
    expect(keyValueStore.values).toEqual(valuesBefore);
  });

  it('succeeds when only the removal of a superseded key fails', async () => {
    const data = buildSampleData();
    const { keyValueStore, storage } = await createCommittedStorage(data);
    // The steps are the page, the manifest and the removal.
    keyValueStore.scheduleFault(2, 'rejected');
    await expect(storage.commit(addEntry(data))).resolves.toBeUndefined();
    expect(keyValueStore.hasFaultOccurred()).toBe(true);
  });

  it('keeps the manifest longer than the 1,024 characters that iOS stores inline', async () => {
    const { keyValueStore } = await createCommittedStorage(buildData());
    expect(keyValueStore.values.get(MANIFEST_KEY)?.length).toBeGreaterThan(1_024);
  });
});

describe('erase', () => {
  it('removes every key', async () => {
    const { keyValueStore, storage } = await createCommittedStorage(buildSampleData());
    await storage.erase();
    expect(listStoredKeys(keyValueStore)).toEqual([]);
  });

  it('resets corrupt data', async () => {
    const { keyValueStore, storage } = await createCommittedStorage(buildSampleData());
    keyValueStore.corruptValues();
    await storage.load();
    await storage.erase();
    expect(await storage.load()).toEqual({ status: 'empty' });
  });

  it('makes the next commit write objects that were stored before', async () => {
    const data = buildSampleData();
    const { keyValueStore, storage } = await createCommittedStorage(data);
    await storage.erase();
    const nextData = { ...data, projects: [getFirstProject(data)] };
    await storage.commit(nextData);
    expect(await loadAfterRelaunch(keyValueStore)).toEqual({ status: 'loaded', data: nextData });
  });
});

it('ignores and keeps the keys outside its prefix', async () => {
  const keyValueStore = createFakeKeyValueStore([['widget/snapshot', '{}']]);
  const storage = createDataStorage(keyValueStore);
  expect(await storage.load()).toEqual({ status: 'empty' });
  await storage.commit(buildSampleData());
  await storage.load();
  await storage.erase();
  expect([...keyValueStore.values]).toEqual([['widget/snapshot', '{}']]);
});
