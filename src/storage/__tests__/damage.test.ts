import * as fc from 'fast-check';

import { createFakeKeyValueStore } from '../../../test/fakes/keyValueStore';
import { type AppData, countEntries } from '../../domain/appData';
import { parseBackup, serializeBackup } from '../backup';
import { createDataStorage } from '../dataStorage';
import { MANIFEST_KEY } from '../records';
import { buildSampleData, createCommittedStorage, EXPORTED_AT } from './helpers';

const RUN_OPTIONS = { seed: 1, numRuns: 300 };
const data = buildSampleData();

/** Replaces up to 400 characters of `text`, anywhere, with up to 3 others. */
function createSpliceArbitrary(text: string) {
  return fc
    .tuple(
      fc.noBias(fc.nat(text.trimEnd().length - 1)),
      fc.oneof(fc.nat(3), fc.nat(400)),
      fc.string({ maxLength: 3 }),
    )
    .map(
      ([start, length, insertion]) => text.slice(0, start) + insertion + text.slice(start + length),
    );
}

function createTruncationArbitrary(text: string) {
  return fc.nat(text.trimEnd().length - 1).map((length) => text.slice(0, length));
}

function countItems(loadedData: AppData) {
  return { projectCount: loadedData.projects.length, entryCount: countEntries(loadedData) };
}

describe('damaged stored data', () => {
  let values: Map<string, string>;

  beforeAll(async () => {
    values = (await createCommittedStorage(data)).keyValueStore.values;
  });

  function loadWithValues(replacements: Record<string, string>) {
    return createDataStorage(
      createFakeKeyValueStore([...values, ...Object.entries(replacements)]),
    ).load();
  }

  function createReplacementArbitrary(createArbitrary: (text: string) => fc.Arbitrary<string>) {
    return fc.oneof(
      ...[...values].map(([key, text]) => createArbitrary(text).map((value) => ({ [key]: value }))),
    );
  }

  it('is corrupt when any key is missing', async () => {
    for (const missingKey of values.keys()) {
      const keyValueStore = createFakeKeyValueStore(
        [...values].filter(([key]) => key !== missingKey),
      );
      expect(await createDataStorage(keyValueStore).load()).toEqual({ status: 'corrupt' });
    }
  });

  it('is corrupt when any two values are swapped', async () => {
    for (const [firstKey, firstValue] of values) {
      for (const [secondKey, secondValue] of [...values].filter(([key]) => key > firstKey)) {
        const result = await loadWithValues({ [firstKey]: secondValue, [secondKey]: firstValue });
        expect(result).toEqual({ status: 'corrupt' });
      }
    }
  });

  it.each<[string, (idLists: string[]) => string[]]>([
    [
      'a page',
      (idLists) =>
        idLists.map((idList, index) => (index === 0 ? idList.replace(/ \w+$/, '') : idList)),
    ],
    ['a project without entries', (idLists) => idLists.slice(0, -1)],
  ])('is corrupt when the manifest omits %s', async (_, omit) => {
    const manifest = JSON.parse(values.get(MANIFEST_KEY) ?? '');
    manifest.contents.projects = omit(manifest.contents.projects);
    expect(await loadWithValues({ [MANIFEST_KEY]: JSON.stringify(manifest) })).toEqual({
      status: 'corrupt',
    });
  });

  it.each([
    ['truncated', createTruncationArbitrary],
    ['replaced by other JSON', () => fc.json()],
  ])('is corrupt when any value is %s', async (_, createArbitrary) => {
    await fc.assert(
      fc.asyncProperty(createReplacementArbitrary(createArbitrary), async (replacements) => {
        expect(await loadWithValues(replacements)).toEqual({ status: 'corrupt' });
      }),
      RUN_OPTIONS,
    );
  });

  it('loads whole or not at all when part of a value is overwritten', async () => {
    await fc.assert(
      fc.asyncProperty(createReplacementArbitrary(createSpliceArbitrary), async (replacements) => {
        const result = await loadWithValues(replacements);
        if (result.status === 'loaded') expect(countItems(result.data)).toEqual(countItems(data));
        else expect(['corrupt', 'newer']).toContain(result.status);
      }),
      RUN_OPTIONS,
    );
  });
});

describe('a damaged backup', () => {
  const text = serializeBackup(data, EXPORTED_AT);

  it('is named as incomplete wherever it is truncated', () => {
    fc.assert(
      fc.property(createTruncationArbitrary(text), (truncatedText) => {
        expect(parseBackup(truncatedText)).toMatchObject({
          ok: false,
          message: expect.stringContaining('incomplete'),
        });
      }),
      RUN_OPTIONS,
    );
  });

  it('restores whole or not at all when part of it is overwritten', () => {
    fc.assert(
      fc.property(createSpliceArbitrary(text), (damagedText) => {
        const result = parseBackup(damagedText);
        if (result.ok) expect(countItems(result.value.data)).toEqual(countItems(data));
        else expect(result.message).toMatch(/backup/);
      }),
      { ...RUN_OPTIONS, examples: [[text.replace(/("entries":\[)\{.*?\},/, '$1')]] },
    );
  });

  it('is refused with a cause when a list holds any other JSON value', () => {
    fc.assert(
      fc.property(fc.constantFrom('projects', 'entries'), fc.jsonValue(), (field, value) => {
        const document = JSON.parse(text);
        document[field][0] = value;
        expect(parseBackup(JSON.stringify(document))).toMatchObject({
          ok: false,
          message: expect.stringMatching(/(Project|Entry) 1 (is damaged|has no id)/),
        });
      }),
      RUN_OPTIONS,
    );
  });
});
