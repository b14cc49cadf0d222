import * as v from 'valibot';

import { parseJson } from './json';

/** A sequence number in base 36, which keeps the manifest short. */
export type RecordId = string;

export const KEY_PREFIX = 'data/';
export const MANIFEST_KEY = `${KEY_PREFIX}manifest`;

const RECORD_KEY_PREFIX = `${KEY_PREFIX}record/`;
const RECORD_ID_RADIX = 36;

export const recordIdSchema = v.pipe(v.string(), v.regex(/^[0-9a-z]{1,8}$/));

/** A record repeats its id, so that a value stored under the wrong key is detected. */
const recordSchema = v.object({ id: recordIdSchema, value: v.unknown() });

export function toRecordId(sequenceNumber: number): RecordId {
  return sequenceNumber.toString(RECORD_ID_RADIX);
}

export function toRecordKey(id: RecordId): string {
  return RECORD_KEY_PREFIX + id;
}

/** The lowest sequence number above those of all the record keys in `keys`. */
export function getNextSequenceNumber(keys: readonly string[]): number {
  return keys.reduce((nextNumber, key) => {
    const id = key.slice(RECORD_KEY_PREFIX.length);
    const isRecordKey = key.startsWith(RECORD_KEY_PREFIX) && v.is(recordIdSchema, id);
    return isRecordKey ? Math.max(nextNumber, parseInt(id, RECORD_ID_RADIX) + 1) : nextNumber;
  }, 0);
}

export function serializeRecord(id: RecordId, value: unknown): string {
  return JSON.stringify({ id, value });
}

/** Returns null unless `text` is the record `id` and its value satisfies `schema`. */
export function parseRecord<T>(
  id: RecordId,
  text: string | null | undefined,
  schema: v.GenericSchema<unknown, T>,
): T | null {
  const record = parseJson(text ?? '');
  if (!v.is(recordSchema, record) || record.id !== id) return null;
  const result = v.safeParse(schema, record.value, { abortEarly: true });
  return result.success ? result.output : null;
}
