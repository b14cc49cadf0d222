import type { KeyValueStore } from '../services/types';
import type { Layout } from './layout';
import { listRecordIds, type ParsedManifest, parseManifest } from './manifest';
import { getNextSequenceNumber, KEY_PREFIX, MANIFEST_KEY, toRecordKey } from './records';

/** What is known about the key-value store's contents between two operations. */
export interface StorageState {
  manifestText: string | null;
  /** Null unless the stored data is known to be valid. */
  layout: Layout | null;
  /** Keys that are safe to remove once the stored manifest is known to describe `layout`. */
  obsoleteKeys: readonly string[];
  nextSequenceNumber: number;
}

/** Reads the manifest and the keys, but no record: every record counts as obsolete. */
export async function readStorageState(
  keyValueStore: KeyValueStore,
): Promise<{ state: StorageState; manifest: ParsedManifest }> {
  const allKeys = await keyValueStore.listKeys();
  const [manifestText = null] = await keyValueStore.readValues([MANIFEST_KEY]);
  const recordKeys = allKeys.filter((key) => key.startsWith(KEY_PREFIX) && key !== MANIFEST_KEY);

  // A manifest is written before the first record and removed after the last one.
  const manifest: ParsedManifest =
    manifestText === null
      ? { status: recordKeys.length === 0 ? 'empty' : 'corrupt' }
      : parseManifest(manifestText);

  // The key of a listed record is never reused, even when that record is missing.
  const listedIds = manifest.status === 'valid' ? listRecordIds(manifest.contents) : [];
  const nextSequenceNumber = getNextSequenceNumber(recordKeys.concat(listedIds.map(toRecordKey)));
  return {
    state: { manifestText, layout: null, obsoleteKeys: recordKeys, nextSequenceNumber },
    manifest,
  };
}
