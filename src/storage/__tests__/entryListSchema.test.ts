import * as v from 'valibot';

import { buildEntry, createSequentialId } from '../../../test/factories';
import { entrySchema } from '../../domain/schemas';
import { createEntryListSchema } from '../entryListSchema';

const entry = buildEntry(createSequentialId(), { amount: 5, note: 'Chapter 2' });
const FIELDS = Object.keys(entrySchema.entries);
const FIELD_VALUES = [undefined, null, 0, 1.5, 1e7, '', ' padded ', '2027-02-30', [entry.id], {}];

function expectSameResult(input: unknown): void {
  const { success, output } = v.safeParse(v.array(entrySchema), input);
  const result = v.safeParse(createEntryListSchema(), input);
  expect({ success: result.success, output: result.output }).toEqual({ success, output });
}

it('returns a normalized list without copying it', () => {
  const entries = [entry, { ...entry, note: null }];
  expect(v.parse(createEntryListSchema(), entries)).toBe(entries);
});

it.each(FIELDS)('agrees with entrySchema on any value of %s', (field) => {
  for (const value of [...FIELD_VALUES, ...Object.values(entry)]) {
    expectSameResult([entry, { ...entry, [field]: value }]);
  }
});

it('drops an unknown field, as entrySchema does', () => {
  expect(v.parse(createEntryListSchema(), [{ ...entry, color: 'red' }])).toEqual([entry]);
});

it.each([[null], [{}], [[null]], [[[]]], [['entry']]])('refuses %j', (input) => {
  expect(v.is(createEntryListSchema(), input)).toBe(false);
});
