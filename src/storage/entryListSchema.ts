import * as v from 'valibot';

import { entrySchema, isId, isTimestamp, type ProgressEntry } from '../domain/schemas';

type FieldCheck = (value: unknown) => boolean;

const fullSchema = v.array(entrySchema);
const checkedSchema = v.custom<ProgressEntry[]>(() => true);

/** True for a value that `schema` accepts and leaves unchanged. Each such value is parsed once. */
function createMemoizedCheck(schema: v.GenericSchema): FieldCheck {
  const validValues = new Set<unknown>();
  return (value) => {
    if (validValues.has(value)) return true;
    const result = v.safeParse(schema, value);
    const isValid = result.success && result.output === value;
    if (isValid) validValues.add(value);
    return isValid;
  };
}

/**
 * Equivalent to `v.array(entrySchema)`, and several times faster on Hermes for a list that the app
 * wrote: that list is checked in place, and its repeated values only once. Any other list goes
 * through `entrySchema`, which normalizes it or reports the issue.
 *
 * The schema holds on to the values it has seen, so create one for each load or restore.
 */
export function createEntryListSchema(): v.GenericSchema<ProgressEntry[]> {
  const checksByField: Record<keyof ProgressEntry, FieldCheck> = {
    id: isId,
    projectId: createMemoizedCheck(entrySchema.entries.projectId),
    amount: createMemoizedCheck(entrySchema.entries.amount),
    date: createMemoizedCheck(entrySchema.entries.date),
    note: createMemoizedCheck(entrySchema.entries.note),
    createdAt: isTimestamp,
  };
  const fieldChecks = Object.entries(checksByField).map(([field, check]) => ({ field, check }));

  function isNormalizedEntry(item: unknown): boolean {
    if (typeof item !== 'object' || item === null) return false;
    for (const { field, check } of fieldChecks) {
      if (!check((item as Record<string, unknown>)[field])) return false;
    }
    return Object.keys(item).length === fieldChecks.length;
  }

  return v.lazy((input) =>
    Array.isArray(input) && input.every(isNormalizedEntry) ? checkedSchema : fullSchema,
  );
}
