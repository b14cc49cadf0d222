import backup from '../../../test/fixtures/version1/backup.json';
import expectedData from '../../../test/fixtures/version1/expectedData.json';
import storedValues from '../../../test/fixtures/version1/storedValues.json';
import { createFakeKeyValueStore } from '../../../test/fakes/keyValueStore';
import { parseBackup } from '../backup';
import { createDataStorage } from '../dataStorage';

// Phones hold data in this form, so `storedValues.json` and `backup.json` never change. Only
// `expectedData.json` follows the current schema.

it('loads data stored by version 1', async () => {
  const storage = createDataStorage(createFakeKeyValueStore(Object.entries(storedValues)));
  expect(await storage.load()).toEqual({ status: 'loaded', data: expectedData });
});

it('restores a backup exported by version 1', () => {
  expect(parseBackup(JSON.stringify(backup))).toEqual({
    ok: true,
    value: { data: { ...expectedData, notifications: [] }, exportedAt: '2027-01-13T18:00:00.000Z' },
  });
});
