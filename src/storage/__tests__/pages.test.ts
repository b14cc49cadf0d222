import * as fc from 'fast-check';

import { buildData, buildEntry, MONDAY } from '../../../test/factories';
import { addDays } from '../../domain/calendar';
import { MAX_AMOUNT } from '../../domain/limits';
import { estimateByteCount, paginateEntries } from '../pages';
import {
  addEntry,
  buildLoggedProject,
  createCommittedStorage,
  deleteEntry,
  editEntry,
  LARGEST_NOTE,
  listReferencedKeys,
  listStoredKeys,
  loadAfterRelaunch,
} from './helpers';

function storePages(entryCount: number) {
  const { entries } = buildLoggedProject(entryCount);
  const pages = paginateEntries(entries, []).map((page, index) => ({ ...page, id: String(index) }));
  return { entries, pages };
}

it('puts 100 entries without a note on a page', () => {
  expect(storePages(240).pages.map((page) => page.entries.length)).toEqual([100, 100, 40]);
});

it('merges neighbours that fit on one page after a deletion', () => {
  const { entries, pages } = storePages(240);
  const remainingEntries = entries.filter((_, index) => index < 100 || index >= 150);
  expect(
    paginateEntries(remainingEntries, pages).map(({ id, entries }) => [id, entries.length]),
  ).toEqual([
    ['0', 100],
    [null, 90],
  ]);
});

it.each([null, LARGEST_NOTE, '😀'.repeat(100)])(
  'never underestimates an entry with note %#',
  (note) => {
    const entry = buildEntry(buildLoggedProject(0).project.id, { amount: -MAX_AMOUNT, note });
    expect(estimateByteCount([entry])).toBeGreaterThan(Buffer.byteLength(JSON.stringify(entry)));
  },
);

it('stores any sequence of inserts, edits and deletions', async () => {
  const operationArbitrary = fc.record({
    kind: fc.constantFrom('insert', 'edit', 'delete'),
    index: fc.nat(60),
    date: fc.nat(3).map((dayCount) => addDays(MONDAY, dayCount)),
    note: fc.constantFrom(null, LARGEST_NOTE),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { maxLength: 60, size: 'max' }),
      async (operations) => {
        let data = buildData([buildLoggedProject(60, {}, LARGEST_NOTE)]);
        const { keyValueStore, storage } = await createCommittedStorage(data);
        for (const { kind, index, ...fields } of operations) {
          if (kind === 'insert') data = addEntry(data, fields);
          else data = kind === 'edit' ? editEntry(data, index, fields) : deleteEntry(data, index);
          await storage.commit(data);
        }
        expect(listStoredKeys(keyValueStore)).toEqual(listReferencedKeys(keyValueStore));
        expect(await loadAfterRelaunch(keyValueStore)).toEqual({ status: 'loaded', data });
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});
