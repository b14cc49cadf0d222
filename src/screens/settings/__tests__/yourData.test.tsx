import { buildData, buildTrackedProject, MONDAY } from '../../../../test/factories';
import {
  dispatchEvent,
  expectAlert,
  expectNoText,
  expectText,
  openTab,
  press,
  renderApp,
} from '../../../../test/renderApp';
import { readStoredData } from '../../../../test/storedData';
import { parseBackup, serializeBackup } from '../../../storage/backup';

const data = buildData([buildTrackedProject({}, [{ amount: 5, note: '=SUM(A1)' }])]);
const backupData = buildData([
  buildTrackedProject({ name: 'Slides' }, [{ amount: 1 }, { amount: 2 }]),
  buildTrackedProject({ name: 'Novel' }),
]);
const backupText = serializeBackup(backupData, `${MONDAY}T08:00:00.000Z`);

async function renderSettings() {
  const services = await renderApp({ data });
  await openTab('Settings');
  return services;
}

async function pickFile(text: string | null) {
  const services = await renderSettings();
  services.files.setPickedText(text);
  await press('Restore from a backup');
  return services;
}

it('exports a backup through the share sheet', async () => {
  const { files } = await renderSettings();
  await press('Export a backup');
  expect(parseBackup(files.sharedFiles[0]!.text)).toMatchObject({ value: { data } });
});

it('exports a note that looks like a formula as text', async () => {
  const { files } = await renderSettings();
  await press('Export entries as CSV');
  expect(files.sharedFiles[0]?.text).toContain("'=SUM(A1)");
});

describe('restoring', () => {
  it('shows what the backup holds and replaces, and waits for confirmation', async () => {
    const { keyValueStore } = await pickFile(backupText);
    expectText('2 projects and 2 entries');
    expectText('1 project and 1 entry');
    await press('Cancel');
    expect(await readStoredData(keyValueStore)).toEqual(data);
  });

  it('replaces the data, and Home shows it', async () => {
    const { keyValueStore } = await pickFile(backupText);
    await press('Restore');
    expect(await readStoredData(keyValueStore)).toEqual(backupData);
    await openTab('Today');
    expectText('Slides');
    expectNoText('Essay');
  });

  it('shows nothing when the picker is cancelled', async () => {
    await pickFile(null);
    expectNoText(/Restore this backup|Can’t restore/);
  });

  it.each([
    ['a truncated file', backupText.slice(0, -20), /incomplete or damaged/],
    ['a foreign file', '{"notes":[]}', /not a Countback backup/],
    [
      'a newer backup',
      backupText.replace('"schemaVersion":1', '"schemaVersion":2'),
      /update the app/,
    ],
    ['a total of 0', backupText.replace('"totalAmount":50', '"totalAmount":0'), /total/],
    [
      'an entry whose project is missing',
      backupText.replace(/"projectId":"0/, '"projectId":"f'),
      /missing project/,
    ],
  ])('refuses %s with the cause, and changes nothing', async (_, text, expectedCause) => {
    const { keyValueStore } = await pickFile(text);
    expectText(expectedCause);
    await press('OK');
    expect(await readStoredData(keyValueStore)).toEqual(data);
  });
});

describe('deleting all data', () => {
  it('changes nothing when cancelled', async () => {
    const { keyValueStore } = await renderSettings();
    await press('Delete all data');
    await press('Cancel');
    expect(await readStoredData(keyValueStore)).toEqual(data);
  });

  it('leaves no stored key, automatic backup or exported file', async () => {
    const { files, keyValueStore, lifecycle } = await renderSettings();
    files.automaticBackup = backupText;
    await press('Export a backup');
    await press('Delete all data');
    await press('Delete everything');
    expectAlert('All data deleted');
    await dispatchEvent(() => lifecycle.sendState('background'));
    expect(keyValueStore.values.size).toBe(0);
    expect(files).toMatchObject({ automaticBackup: null, temporaryFileCount: 0 });
  });
});
