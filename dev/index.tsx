// The browser preview. URL parameters: `scenario=<name>`, `direction=rtl` and `fontScale=<number>`.
// A scenario reports through `data-scenario-status` on <html>: `ready`, or `failed: <cause>`.
import './standIns/layoutDirection';

import { registerRootComponent } from 'expo';
import { I18nManager, View } from 'react-native';

import { App } from '../App';
import type { Services } from '../src/services/types';
import { createDataStorage } from '../src/storage/dataStorage';
import { createFakeServices, type FakeServices } from '../test/fakes/services';
import { playSteps } from './player/playSteps';
import { ScenarioList } from './ScenarioList';
import { SCENARIOS } from './scenarios';
import { BENCHMARK_SCENARIOS } from './scenarios/benchmark';
import type { Scenario } from './scenarios/types';
import { createBrowserServices } from './standIns/browserServices';
import { BrowserTimePicker } from './standIns/BrowserTimePicker';
import { applyFontScale } from './standIns/fontScale';

const SCENARIOS_BY_NAME = new Map(Object.entries({ ...SCENARIOS, ...BENCHMARK_SCENARIOS }));

function renderApp(services: Services): void {
  // react-native-web resolves `start` and `end` styles from the nearest View with `dir`.
  const rootProps = { dir: document.dir, style: { flex: 1 } };
  registerRootComponent(() => (
    <View {...rootProps}>
      <App services={services} />
    </View>
  ));
}

async function playScenario(scenario: Scenario, fakes: FakeServices): Promise<void> {
  const clockOffset = Date.parse(scenario.now) - Date.now();
  const services = { ...fakes, clock: { getNow: () => new Date(Date.now() + clockOffset) } };
  const data = scenario.createData();
  await createDataStorage(services.keyValueStore).commit(data);
  scenario.prepare?.(services, data);
  renderApp(services);
  await playSteps(scenario.steps ?? [], services, data);
}

async function startPreview(parameters: URLSearchParams): Promise<void> {
  const scenarioName = parameters.get('scenario');
  const fontScale = Number(parameters.get('fontScale'));
  const fakes = { ...createFakeServices(), TimePicker: BrowserTimePicker };
  fakes.deviceInfo.isRightToLeft = I18nManager.isRTL;
  if (fontScale > 0) applyFontScale(fontScale);
  if (scenarioName === null) return renderApp(createBrowserServices(fakes));

  const scenario = SCENARIOS_BY_NAME.get(scenarioName);
  if (!scenario) {
    const names = [...SCENARIOS_BY_NAME.keys()];
    registerRootComponent(() => <ScenarioList unknownName={scenarioName} names={names} />);
    throw new Error(`Unknown scenario "${scenarioName}".`);
  }
  await playScenario(scenario, fakes);
  document.documentElement.dataset.scenarioStatus = 'ready';
}

startPreview(new URLSearchParams(location.search)).catch((error: Error) => {
  document.documentElement.dataset.scenarioStatus = `failed: ${error.message}`;
  console.warn(error.message);
});
