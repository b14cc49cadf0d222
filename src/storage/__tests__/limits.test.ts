import { buildData, buildTrackedProject, MONDAY } from '../../../test/factories';
import { countEntries } from '../../domain/appData';
import { addDays, listDates } from '../../domain/calendar';
import {
  MAX_BACKUP_BYTES,
  MAX_ENTRY_COUNT,
  MAX_NAME_LENGTH,
  MAX_OFF_DATE_COUNT,
  MAX_PROJECT_COUNT,
  MAX_UNIT_LENGTH,
} from '../../domain/limits';
import { parseBackup, serializeBackup } from '../backup';
import {
  addEntry,
  buildLoggedProject,
  createCommittedStorage,
  deleteEntry,
  EXPORTED_AT,
  LARGEST_NOTE,
  loadAfterRelaunch,
} from './helpers';

const LARGEST_FIELDS = {
  name: LARGEST_NOTE.slice(0, MAX_NAME_LENGTH),
  unit: LARGEST_NOTE.slice(0, MAX_UNIT_LENGTH),
  offDates: listDates(MONDAY, addDays(MONDAY, MAX_OFF_DATE_COUNT - 1)),
};

/** Every limit at once. The first project holds all the entries except one for each other project. */
const largestData = buildData(
  Array.from({ length: MAX_PROJECT_COUNT }, (_, index) => {
    const entryCount = index === 0 ? MAX_ENTRY_COUNT - (MAX_PROJECT_COUNT - 1) : 1;
    return buildLoggedProject(entryCount, LARGEST_FIELDS, LARGEST_NOTE);
  }),
);

describe('at the limits', () => {
  it("commits and loads within Android's 2 MB value limit", async () => {
    const { keyValueStore } = await createCommittedStorage(largestData);
    const result = await loadAfterRelaunch(keyValueStore);
    expect(result.status === 'loaded' && countEntries(result.data)).toBe(MAX_ENTRY_COUNT);
  });

  it('writes at most 64 KB for a +1', async () => {
    const data = deleteEntry(largestData, MAX_ENTRY_COUNT - MAX_PROJECT_COUNT);
    const { keyValueStore, storage } = await createCommittedStorage(data);
    const nextData = addEntry(data, { note: LARGEST_NOTE });
    const byteCountBefore = keyValueStore.getWrittenByteCount();
    await storage.commit(nextData);
    expect(keyValueStore.getWrittenByteCount() - byteCountBefore).toBeLessThanOrEqual(64_000);
  });

  it('exports a backup that is small enough to restore', () => {
    const text = serializeBackup(largestData, EXPORTED_AT);
    expect(Buffer.byteLength(text)).toBeLessThanOrEqual(MAX_BACKUP_BYTES);
    const result = parseBackup(text);
    expect(result.ok && countEntries(result.value.data)).toBe(MAX_ENTRY_COUNT);
  });
});

describe('a backup past a limit', () => {
  it.each([
    ['up to 500', () => Array.from({ length: MAX_PROJECT_COUNT + 1 }, () => buildTrackedProject())],
    ['up to 100,000', () => [buildLoggedProject(MAX_ENTRY_COUNT + 1)]],
    [
      'up to 1,000',
      () => [buildTrackedProject({ offDates: [...LARGEST_FIELDS.offDates, '2035-01-01'] })],
    ],
  ])('is refused with the words "%s"', (expectedWords, buildProjects) => {
    const text = serializeBackup(buildData(buildProjects()), EXPORTED_AT);
    expect(parseBackup(text)).toEqual({
      ok: false,
      message: expect.stringContaining(expectedWords),
    });
  });

  it('is refused when its text is longer than 100 MB', () => {
    expect(parseBackup(' '.repeat(MAX_BACKUP_BYTES + 1))).toEqual({
      ok: false,
      message: expect.stringContaining('100 MB'),
    });
  });
});
