import { registerRootComponent } from 'expo';

import { App } from '../App';
import type { Services } from '../src/services/types';
import { createDataStorage } from '../src/storage/dataStorage';
import { createFakeServices } from '../test/fakes/services';
import { SCENARIOS } from './scenarios';
import { BrowserTimePicker } from './standIns/BrowserTimePicker';
import { createBrowserServices } from './standIns/browserServices';

async function createServices(scenarioName: string | null): Promise<Services> {
  const fakes = { ...createFakeServices(), TimePicker: BrowserTimePicker };
  if (scenarioName === null) return createBrowserServices(fakes);

  const scenario = SCENARIOS[scenarioName];
  if (!scenario) throw new Error(`Unknown scenario "${scenarioName}".`);
  const clockOffset = Date.parse(scenario.now) - Date.now();
  await createDataStorage(fakes.keyValueStore).commit(scenario.createData());
  scenario.prepare?.(fakes);
  return { ...fakes, clock: { getNow: () => new Date(Date.now() + clockOffset) } };
}

void createServices(new URLSearchParams(location.search).get('scenario')).then((services) =>
  registerRootComponent(() => <App services={services} />),
);
