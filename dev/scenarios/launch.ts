import { SCHEMA_VERSION } from '../../src/domain/schemas';
import { MANIFEST_KEY } from '../../src/storage/records';
import type { FakeServices } from '../../test/fakes/services';
import { createScenario } from './createScenario';
import { createSampleBackup, pickBackup } from './sampleBackup';
import { createThesis } from './sampleProjects';
import { expectText, OPEN_SETTINGS, pressControl } from './steps';
import type { Scenario, Step } from './types';

const RENDER_ERROR_MESSAGE = 'Simulated render failure';

function createLaunchScenario(prepare: Scenario['prepare'], ...steps: (Step | Step[])[]): Scenario {
  return { ...createScenario([createThesis], ...steps), prepare };
}

function corruptStore({ keyValueStore }: FakeServices): void {
  keyValueStore.corruptValues();
}

function ThrowingTimePicker(): never {
  throw new Error(RENDER_ERROR_MESSAGE);
}

export const LAUNCH_SCENARIOS: Record<string, Scenario> = {
  'launch-corrupt': createLaunchScenario(corruptStore, expectText('data is damaged')),
  'launch-corrupt-with-backup': createLaunchScenario(({ files, keyValueStore }) => {
    keyValueStore.corruptValues();
    files.automaticBackup = createSampleBackup();
  }, expectText('There is an automatic backup')),
  'launch-corrupt-reset': createLaunchScenario(
    corruptStore,
    pressControl('Reset'),
    expectText('Delete all data?'),
  ),
  'launch-corrupt-restore': createLaunchScenario(
    corruptStore,
    pickBackup(),
    expectText('Restore this backup?'),
  ),
  'launch-missing': createLaunchScenario(({ files, keyValueStore }) => {
    keyValueStore.values.clear();
    files.automaticBackup = createSampleBackup();
  }, expectText('data is missing')),
  'launch-newer': createLaunchScenario(({ keyValueStore }) => {
    keyValueStore.values.set(MANIFEST_KEY, JSON.stringify({ schemaVersion: SCHEMA_VERSION + 1 }));
  }, expectText('update the app')),
  'launch-unreadable': createLaunchScenario(
    ({ keyValueStore }) => keyValueStore.setReadsFailing(true),
    expectText('Couldn’t read your data'),
  ),
  'render-error': {
    ...createScenario([createThesis], OPEN_SETTINGS, expectText('Something went wrong')),
    prepare(services) {
      services.TimePicker = ThrowingTimePicker;
    },
    expectedError: RENDER_ERROR_MESSAGE,
  },
};
