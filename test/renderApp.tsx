import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../App';
import type { AppData } from '../src/domain/appData';
import { createDataStorage } from '../src/storage/dataStorage';
import { MONDAY } from './factories';
import { createFakeServices } from './fakes/services';

/** Runs pending promises, and the timers due within `milliseconds`. */
export function advanceTime(milliseconds = 50) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Launches the real app on fakes, with the clock at the local time `now`. */
export async function renderApp({
  data,
  now = `${MONDAY}T09:00`,
  services = createFakeServices(),
}: { data?: AppData; now?: string; services?: ReturnType<typeof createFakeServices> } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  if (data) await createDataStorage(services.keyValueStore).commit(data);
  render(<App services={services} />);
  await advanceTime();
  return services;
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}
