import type { AppData } from '../domain/appData';
import type { KeyValueStore } from '../services/types';
import { serializeLayoutManifest, updateLayout } from './layout';
import { listRecordIds, serializeManifest } from './manifest';
import { readLayout } from './readLayout';
import { MANIFEST_KEY, serializeRecord, toRecordId, toRecordKey } from './records';
import { readStorageState, type StorageState } from './storageState';

export type LoadResult =
  | { status: 'loaded'; data: AppData }
  /** `newer`: a later version of the app wrote the data. `unreadable`: a read failed. */
  | { status: 'empty' | 'corrupt' | 'newer' | 'unreadable' };

/** Operations must not overlap. An interrupted one leaves either the old data or the new. */
export interface DataStorage {
  /** Never rejects, and changes nothing unless the result is `loaded` or `empty`. */
  load(): Promise<LoadResult>;
  /**
   * Writes the parts of `data` that are not the same objects as in the data last loaded or
   * committed, or all of it when there is none. On rejection the stored data is unchanged.
   */
  commit(data: AppData): Promise<void>;
  /** Removes the stored data, valid or not. On rejection it is unchanged. */
  erase(): Promise<void>;
}

function hasSucceeded(operation: Promise<void>): Promise<boolean> {
  return operation.then(
    () => true,
    () => false,
  );
}

export function createDataStorage(keyValueStore: KeyValueStore): DataStorage {
  let knownState: StorageState | null = null;

  async function getState(): Promise<StorageState> {
    knownState ??= (await readStorageState(keyValueStore)).state;
    return knownState;
  }

  function writeManifest(text: string | null): Promise<void> {
    return text === null
      ? keyValueStore.removeKeys([MANIFEST_KEY])
      : keyValueStore.writeValues([[MANIFEST_KEY, text]]);
  }

  /** The one step that switches between the old data and the new. */
  async function replaceManifest(state: StorageState, text: string): Promise<void> {
    try {
      await writeManifest(text);
    } catch (error) {
      // iOS caches a value even when writing it fails, and would serve or store it later.
      await hasSucceeded(writeManifest(state.manifestText));
      throw error;
    }
    state.manifestText = text;
  }

  /** Never rejects: returns the keys that may remain, for a later commit or load to remove. */
  async function removeKeys(keys: readonly string[]): Promise<readonly string[]> {
    return keys.length === 0 || (await hasSucceeded(keyValueStore.removeKeys(keys))) ? [] : keys;
  }

  /** Removes what is left of a store whose manifest declares it empty, the manifest last. */
  async function clearEmptyStore(keys: readonly string[]): Promise<void> {
    const remainingKeys = await removeKeys(keys);
    if (remainingKeys.length === 0) await removeKeys([MANIFEST_KEY]);
  }

  async function readData(): Promise<LoadResult> {
    const { state, manifest } = await readStorageState(keyValueStore);
    if (manifest.status === 'empty' && state.manifestText !== null) {
      await clearEmptyStore(state.obsoleteKeys);
    }
    if (manifest.status !== 'valid') return { status: manifest.status };

    const layout = await readLayout(keyValueStore, manifest.contents);
    if (!layout) return { status: 'corrupt' };
    const listedKeys = new Set(listRecordIds(manifest.contents).map(toRecordKey));
    const obsoleteKeys = await removeKeys(state.obsoleteKeys.filter((key) => !listedKeys.has(key)));
    knownState = { ...state, layout, obsoleteKeys };
    return { status: 'loaded', data: layout.data };
  }

  function load(): Promise<LoadResult> {
    knownState = null;
    return readData().catch(() => ({ status: 'unreadable' }));
  }

  async function writeRecords(state: StorageState, records: [string, string][]): Promise<void> {
    try {
      await keyValueStore.writeValues(records);
    } catch (error) {
      // No manifest lists these records, and a full disk needs the space back.
      const remainingKeys = await removeKeys(records.map(([key]) => key));
      state.obsoleteKeys = state.obsoleteKeys.concat(remainingKeys);
      throw error;
    }
  }

  async function commit(data: AppData): Promise<void> {
    const state = await getState();
    if (state.manifestText === null && state.obsoleteKeys.length === 0) {
      // Without a manifest, the records of an interrupted first commit would load as corrupt.
      await replaceManifest(state, serializeManifest(null));
    }

    const records: [key: string, text: string][] = [];
    const { layout, supersededIds } = updateLayout(state.layout, data, (value) => {
      const id = toRecordId(state.nextSequenceNumber++);
      records.push([toRecordKey(id), serializeRecord(id, value)]);
      return id;
    });
    await writeRecords(state, records);

    // A failed manifest write may still have been stored, so its records stay until the next commit.
    const { obsoleteKeys } = state;
    state.obsoleteKeys = obsoleteKeys.concat(records.map(([key]) => key));
    await replaceManifest(state, serializeLayoutManifest(layout));
    state.layout = layout;
    state.obsoleteKeys = await removeKeys(obsoleteKeys.concat(supersededIds.map(toRecordKey)));
  }

  async function erase(): Promise<void> {
    const { state } = await readStorageState(keyValueStore);
    await replaceManifest(state, serializeManifest(null));
    knownState = null;
    await clearEmptyStore(state.obsoleteKeys);
  }

  return { load, commit, erase };
}
