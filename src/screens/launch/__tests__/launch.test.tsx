import { screen } from '@testing-library/react-native';

import { buildData, buildTrackedProject } from '../../../../test/factories';
import { createFakeServices } from '../../../../test/fakes/services';
import {
  dispatchEvent,
  expectHeading,
  expectNoText,
  expectText,
  openTab,
  press,
  renderApp,
} from '../../../../test/renderApp';
import { readStoredData, writeStoredData } from '../../../../test/storedData';
import { serializeBackup } from '../../../storage/backup';

const data = buildData([buildTrackedProject({ isFocus: true })]);
const backupText = serializeBackup(data, '2027-01-10T21:41:00.000Z');

async function createServicesWithData() {
  const services = createFakeServices();
  await writeStoredData(services.keyValueStore, data);
  return services;
}

afterEach(() => jest.restoreAllMocks());

it('keeps the splash screen until the data has loaded', async () => {
  const services = await createServicesWithData();
  const keys = await services.keyValueStore.listKeys();
  let finishRead = () => {};
  jest.spyOn(services.keyValueStore, 'listKeys').mockReturnValueOnce(
    new Promise((resolve) => {
      finishRead = () => resolve(keys);
    }),
  );
  await renderApp({ services });
  expect(services.systemUi.isSplashScreenShown).toBe(true);
  expectNoText('Create your first project');
  await dispatchEvent(finishRead);
  expect(services.systemUi.isSplashScreenShown).toBe(false);
  expectText('Essay');
});

describe('corrupt data', () => {
  async function renderCorrupt(automaticBackup: string | null = null) {
    const services = await createServicesWithData();
    services.keyValueStore.corruptValues();
    services.files.automaticBackup = automaticBackup;
    return renderApp({ services });
  }

  it('is reported in place of the splash screen, with nothing loaded', async () => {
    const { systemUi } = await renderCorrupt();
    expectHeading(/damaged/);
    expectNoText('Essay');
    expect(systemUi.isSplashScreenShown).toBe(false);
  });

  it('is reset after confirmation', async () => {
    const { keyValueStore } = await renderCorrupt();
    await press('Reset');
    expect(keyValueStore.values.size).toBeGreaterThan(0);
    await press('Delete everything');
    expectText('Create your first project');
  });

  it('is replaced from a backup file', async () => {
    const { files, keyValueStore } = await renderCorrupt();
    files.setPickedText(backupText);
    await press('Restore from a backup');
    await press('Restore');
    expectText('Essay');
    expect(await readStoredData(keyValueStore)).toEqual(data);
  });

  it('is replaced from the automatic backup', async () => {
    await renderCorrupt(backupText);
    await press('Use the automatic backup');
    expectText('Essay');
  });
});

it('offers the automatic backup with its date when the store comes back empty', async () => {
  const services = createFakeServices();
  services.files.automaticBackup = backupText;
  await renderApp({ services });
  [/yesterday at 9:41/, 'Reset', 'Restore from a backup'].forEach(expectText);
  await press('Use the automatic backup');
  expect(await readStoredData(services.keyValueStore)).toEqual(data);
});

it('asks for an update, and offers no reset, when the data is from a newer version', async () => {
  const services = await createServicesWithData();
  const { values } = services.keyValueStore;
  values.forEach((value, key) =>
    values.set(key, value.replace('"schemaVersion":1', '"schemaVersion":2')),
  );
  const expectedValues = new Map(values);
  await renderApp({ services });
  expectHeading(/update the app/);
  expect(screen.queryAllByRole('button')).toHaveLength(0);
  expect(values).toEqual(expectedValues);
});

it('offers "Try again", and no reset, after a failed read', async () => {
  const services = await createServicesWithData();
  services.keyValueStore.setReadsFailing(true);
  await renderApp({ services });
  expectNoText('Reset');
  services.keyValueStore.setReadsFailing(false);
  await press('Try again');
  expectText('Essay');
});

it('shows a render error with a retry that brings the app back', async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await createServicesWithData();
  services.TimePicker = () => {
    throw new Error('Simulated render failure');
  };
  await renderApp({ services });
  await openTab('Settings');
  expectHeading('Something went wrong');
  await press('Try again');
  expectText('Essay');
});
