import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../test/fakes/services';
import { dispatchEvent, expectText, openTab, press, renderApp } from '../../../../test/renderApp';
import { readStoredData } from '../../../../test/storedData';

async function renderSettings(services = createFakeServices()) {
  await renderApp({ services });
  await openTab('Settings');
  return services;
}

async function openNewProject() {
  await openTab('Today');
  await press('Create your first project');
}

describe('the week start', () => {
  it('follows the device by default', async () => {
    const services = createFakeServices();
    services.deviceInfo.weekStart = 0;
    await renderSettings(services);
    expect(screen.getByRole('radio', { name: 'Sun' })).toBeChecked();
  });

  it.each([
    ['Sun', 'SMTWTFS'],
    ['Mon', 'MTWTFSS'],
  ])('%s orders the weekday toggles and the calendar as %s', async (weekday, expectedLetters) => {
    await renderSettings();
    await press(weekday, 'radio');
    await openNewProject();
    await press(/^Deadline: /);
    const letters = screen
      .getAllByText(/^[SMTWF]$/, { includeHiddenElements: true })
      .map(({ props }) => props.children);
    expect(letters.join('')).toBe(expectedLetters.repeat(2));
  });
});

describe('the appearance', () => {
  it('is stored', async () => {
    const { keyValueStore } = await renderSettings();
    await press('Dark', 'radio');
    await press('Mint', 'radio');
    const { settings } = await readStoredData(keyValueStore);
    expect(settings).toMatchObject({ themeMode: 'dark', accent: 'mint' });
  });

  it('switches from Home’s header, and reaches the window behind the app', async () => {
    const { systemUi } = await renderApp();
    expect(systemUi.backgroundColor).toBe('#F5F1E6');
    await press('Switch to dark mode');
    expect(systemUi.backgroundColor).toBe('#121212');
  });
});

it('gives a new project the default reminder time', async () => {
  const { TimePicker } = await renderSettings();
  await dispatchEvent(() => screen.UNSAFE_getByType(TimePicker).props.onChange('07:30'));
  await openNewProject();
  await press('Daily reminder', 'switch');
  expectText(/^7:30.AM$/);
});

it('shows the disclaimer, the privacy sentence and the version', async () => {
  await renderSettings();
  [/planning guidance, not a guarantee/, /stays on this phone/, /1\.0\.0/].forEach(expectText);
});
