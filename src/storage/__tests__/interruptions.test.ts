import { buildData, MONDAY } from '../../../test/factories';
import {
  createFakeKeyValueStore,
  FAULT_KINDS,
  type FaultKind,
} from '../../../test/fakes/keyValueStore';
import { type AppData, replaceProject } from '../../domain/appData';
import { createDataStorage, type LoadResult } from '../dataStorage';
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

interface Change {
  name: string;
  /** Null is an empty store. */
  before: AppData | null;
  after: AppData | null;
}

const data = buildSampleData();
const { project, entries } = getFirstProject(data);
const notification = {
  projectId: project.id,
  notificationId: 'a',
  fireAt: '2027-01-11T19:00:00.000Z',
  kind: 'daily',
} as const;

const CHANGES: Change[] = [
  { name: 'the first commit', before: null, after: data },
  ...Object.entries<AppData | null>({
    'an append': addEntry(data),
    'a back-dated insert': addEntry(data, { date: MONDAY }),
    'an entry edit': editEntry(data, 120, { amount: 7 }),
    'an entry deletion': deleteEntry(data, 120),
    'a new project': { ...data, projects: [...data.projects, buildLoggedProject(0)] },
    'a project edit': replaceProject(data, { project: { ...project, name: 'Thesis' }, entries }),
    'a project deletion': { ...data, projects: data.projects.slice(1) },
    'a settings change': { ...data, settings: { ...data.settings, themeMode: 'dark' } },
    'a notifications change': { ...data, notifications: [notification] },
    'a restore': buildSampleData(),
    'an erase': null,
  }).map(([name, after]) => ({ name, before: data, after })),
];

function toLoadResult(expectedData: AppData | null): LoadResult {
  return expectedData ? { status: 'loaded', data: expectedData } : { status: 'empty' };
}

/** Runs `change` once for each of its steps, on a new store that fails at that step. */
async function runWithFaults({ before, after }: Change, kind: FaultKind) {
  const runs = [];
  for (let stepCount = 0; ; stepCount += 1) {
    const keyValueStore = createFakeKeyValueStore();
    const storage = createDataStorage(keyValueStore);
    if (before) await storage.commit(before);
    keyValueStore.scheduleFault(stepCount, kind);
    const [outcome] = await Promise.allSettled([after ? storage.commit(after) : storage.erase()]);
    if (!keyValueStore.hasFaultOccurred()) break;
    runs.push({ keyValueStore, storage, hasSucceeded: outcome.status === 'fulfilled' });
  }
  expect(runs.length).toBeGreaterThan(1);
  return runs;
}

describe.each(CHANGES)('$name', (change) => {
  it.each(FAULT_KINDS)(
    'relaunches in the reported state after a fault of kind %s',
    async (kind) => {
      for (const { keyValueStore, hasSucceeded } of await runWithFaults(change, kind)) {
        const expectedData = hasSucceeded ? change.after : change.before;
        expect(await loadAfterRelaunch(keyValueStore)).toEqual(toLoadResult(expectedData));
      }
    },
  );

  it.each(FAULT_KINDS)(
    'leaves no key behind after a fault of kind %s and a relaunch',
    async (kind) => {
      for (const { keyValueStore } of await runWithFaults(change, kind)) {
        await loadAfterRelaunch(keyValueStore);
        expect(listStoredKeys(keyValueStore)).toEqual(listReferencedKeys(keyValueStore));
      }
    },
  );

  it('does not serve a failed write from the iOS cache', async () => {
    for (const { storage, hasSucceeded } of await runWithFaults(change, 'cached')) {
      expect(await storage.load()).toEqual(
        toLoadResult(hasSucceeded ? change.after : change.before),
      );
    }
  });

  it.each(FAULT_KINDS)(
    'lets a later commit succeed and clean up after a fault of kind %s',
    async (kind) => {
      const laterData = addEntry(data, { amount: 3 });
      for (const { keyValueStore, storage } of await runWithFaults(change, kind)) {
        keyValueStore.relaunch();
        await storage.commit(laterData);
        expect(listStoredKeys(keyValueStore)).toEqual(listReferencedKeys(keyValueStore));
        expect(await loadAfterRelaunch(keyValueStore)).toEqual(toLoadResult(laterData));
      }
    },
  );
});

it('keeps the new records when a stored manifest is reported as failed and cannot be undone', async () => {
  const keyValueStore = createFakeKeyValueStore();
  let isManifestFailing = false;
  const storage = createDataStorage({
    ...keyValueStore,
    async writeValues(pairs) {
      await keyValueStore.writeValues(pairs);
      if (!isManifestFailing || pairs[0]?.[0] !== MANIFEST_KEY) return;
      keyValueStore.scheduleFault(0, 'rejected');
      throw new Error('Simulated failure after the write');
    },
  });
  await storage.commit(data);
  isManifestFailing = true;
  const nextData = addEntry(data);
  await expect(storage.commit(nextData)).rejects.toThrow('after the write');
  expect(await loadAfterRelaunch(keyValueStore)).toEqual(toLoadResult(nextData));
});

it('stays corrupt, never empty, when a restore over records without a manifest is interrupted', async () => {
  const { keyValueStore, storage } = await createCommittedStorage(data);
  keyValueStore.values.delete(MANIFEST_KEY);
  await storage.load();
  keyValueStore.scheduleFault(3, 'crash');
  await expect(storage.commit(buildData())).rejects.toThrow('write failure');
  expect(await loadAfterRelaunch(keyValueStore)).toEqual({ status: 'corrupt' });
});
