import type { AppData } from '../src/domain/appData';
import type { KeyValueStore } from '../src/services/types';
import { createDataStorage } from '../src/storage/dataStorage';
import { createFakeKeyValueStore, type FakeKeyValueStore } from './fakes/keyValueStore';

export function writeStoredData(keyValueStore: KeyValueStore, data: AppData): Promise<void> {
  return createDataStorage(keyValueStore).commit(data);
}

/** The data that the next launch would load. It reads a copy, since loading removes unused keys. */
export async function readStoredData(keyValueStore: FakeKeyValueStore): Promise<AppData> {
  const result = await createDataStorage(createFakeKeyValueStore(keyValueStore.values)).load();
  if (result.status !== 'loaded') throw new Error(`The stored data is ${result.status}.`);
  return result.data;
}

/** The stored entries of every project, oldest first within each project. */
export async function readStoredEntries(keyValueStore: FakeKeyValueStore) {
  return (await readStoredData(keyValueStore)).projects.flatMap(({ entries }) => entries);
}

export async function readStoredProjects(keyValueStore: FakeKeyValueStore) {
  return (await readStoredData(keyValueStore)).projects.map(({ project }) => project);
}
