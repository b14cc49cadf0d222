import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { type WidgetSnapshot, widgetSnapshotSchema } from '../../domain/widgetSnapshot';

/** Outside the key prefix of `src/storage`, which removes the keys that it does not reference. */
export const SNAPSHOT_KEY = 'widgetSnapshot';

const storedSnapshotSchema = v.pipe(v.string(), v.parseJson(), widgetSnapshotSchema);

/** Removes the key when `snapshot` is null. */
export function saveSnapshot(snapshot: WidgetSnapshot | null): Promise<void> {
  return snapshot === null
    ? AsyncStorage.removeItem(SNAPSHOT_KEY)
    : AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
}

/** Resolves to null when the key is missing, and to `unreadable` when reading or parsing fails. */
export async function loadSnapshot(): Promise<WidgetSnapshot | 'unreadable' | null> {
  try {
    const text = await AsyncStorage.getItem(SNAPSHOT_KEY);
    return text === null ? null : v.parse(storedSnapshotSchema, text);
  } catch (error) {
    console.warn(`Failed to load the AsyncStorage key ${SNAPSHOT_KEY}.`, error);
    return 'unreadable';
  }
}
