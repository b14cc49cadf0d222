import type { KeyValueStore } from '../../src/services/types';

/** Android writes a larger value without complaint and then fails to read it. */
const MAX_READABLE_BYTES = 2_000_000;

/**
 * What happens at the failing step:
 * - `crash`: it has no effect, and every later step fails too, until `relaunch`.
 * - `rejected`: it has no effect.
 * - `cached`: a write is readable until `relaunch` but is not stored, as on iOS.
 * - `applied`: it takes effect although it reports a failure.
 */
export const FAULT_KINDS = ['crash', 'rejected', 'cached', 'applied'] as const;
export type FaultKind = (typeof FAULT_KINDS)[number];

export interface FakeKeyValueStore extends KeyValueStore {
  readonly values: Map<string, string>;
  /** While true, `writeValues` and `removeKeys` reject and change nothing. */
  setWritesFailing(isFailing: boolean): void;
  /** While true, `readValues` and `listKeys` reject. */
  setReadsFailing(isFailing: boolean): void;
  /** Truncates every stored value. */
  corruptValues(): void;
  /** The UTF-8 size of all the keys and values written so far. */
  getWrittenByteCount(): number;
  /** Fails the step after the next `stepCount`. A step is a read, or one key of a write or removal. */
  scheduleFault(stepCount: number, kind: FaultKind): void;
  hasFaultOccurred(): boolean;
  /** Clears the fault and whatever was cached but not stored. */
  relaunch(): void;
}

/** The UTF-8 size of `text`. The standalone Hermes VM has no `TextEncoder`. */
export function countBytes(text: string): number {
  let byteCount = text.length;
  for (const character of text.match(/[^\0-\x7f]/g) ?? []) {
    const isSurrogate = character >= '\ud800' && character <= '\udfff';
    byteCount += character < '\u0800' || isSurrogate ? 1 : 2;
  }
  return byteCount;
}

function isReadable(value: string): boolean {
  return value.length * 3 <= MAX_READABLE_BYTES || countBytes(value) <= MAX_READABLE_BYTES;
}

export function createFakeKeyValueStore(
  initialValues: Iterable<readonly [string, string]> = [],
): FakeKeyValueStore {
  const values = new Map(initialValues);
  const cachedValues = new Map<string, string>();
  let areWritesFailing = false;
  let areReadsFailing = false;
  let fault: { remainingStepCount: number; kind: FaultKind } | null = null;
  let writtenByteCount = 0;
  // Measured on demand, so that measuring adds nothing to a timed write.
  const unmeasuredTexts: string[] = [];

  /** Advances one step and returns the fault that it meets, if any. */
  function takeStep(): FaultKind | null {
    if (!fault) return null;
    fault.remainingStepCount -= 1;
    const isFailing =
      fault.kind === 'crash' ? fault.remainingStepCount < 0 : fault.remainingStepCount === -1;
    return isFailing ? fault.kind : null;
  }

  function checkRead(): void {
    if (areReadsFailing || takeStep()) throw new Error('Simulated read failure');
  }

  /** Stores `value` under `key`, or removes `key` when `value` is null. */
  function updateKey(key: string, value: string | null): void {
    const faultKind = areWritesFailing ? 'rejected' : takeStep();
    if (faultKind === 'cached' && value !== null) cachedValues.set(key, value);
    if (faultKind === null || faultKind === 'applied') {
      cachedValues.delete(key);
      if (value === null) values.delete(key);
      else values.set(key, value);
    }
    if (faultKind) throw new Error(`Simulated write failure for key ${key}`);
  }

  return {
    values,
    async readValues(keys) {
      checkRead();
      return keys.map((key) => {
        const value = cachedValues.get(key) ?? values.get(key) ?? null;
        if (value !== null && !isReadable(value)) {
          throw new Error(`The value of key ${key} exceeds ${MAX_READABLE_BYTES} bytes`);
        }
        return value;
      });
    },
    async writeValues(pairs) {
      for (const [key, value] of pairs) {
        updateKey(key, value);
        unmeasuredTexts.push(key, value);
      }
    },
    async removeKeys(keys) {
      for (const key of keys) updateKey(key, null);
    },
    async listKeys() {
      checkRead();
      return Array.from(values.keys());
    },
    setWritesFailing(isFailing) {
      areWritesFailing = isFailing;
    },
    setReadsFailing(isFailing) {
      areReadsFailing = isFailing;
    },
    corruptValues() {
      values.forEach((value, key) => values.set(key, value.trimEnd().slice(0, -1)));
    },
    getWrittenByteCount() {
      for (const text of unmeasuredTexts.splice(0)) writtenByteCount += countBytes(text);
      return writtenByteCount;
    },
    scheduleFault(stepCount, kind) {
      fault = { remainingStepCount: stepCount, kind };
    },
    hasFaultOccurred() {
      return fault !== null && fault.remainingStepCount < 0;
    },
    relaunch() {
      fault = null;
      cachedValues.clear();
    },
  };
}
