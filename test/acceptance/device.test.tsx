import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { buildData, buildTrackedProject } from '../factories';
import { createFakeServices } from '../fakes/services';
import {
  advanceTime,
  enterText,
  expectAlert,
  expectHeading,
  expectNoText,
  openTab,
  press,
  renderApp,
  renderHome,
} from '../renderApp';

describe('acceptance check 9: denied permission', () => {
  async function renderWithDeniedPermission() {
    const services = await renderApp();
    services.notifier.promptAnswer = 'denied';
    return services;
  }

  it('reverts a project’s reminder switch and shows the system-settings message', async () => {
    await renderWithDeniedPermission();
    await press('Create your first project');
    await press('Daily reminder', 'switch');
    expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
    expectAlert('Enable notifications in system settings.');
  });

  it('reverts the master switch and offers to open the system settings', async () => {
    const { links } = await renderWithDeniedPermission();
    await openTab('Settings');
    await press('Reminders', 'switch');
    expect(screen.getByRole('switch', { name: 'Reminders' })).not.toBeChecked();
    expectAlert('Enable notifications in system settings.');
    await press('Open settings');
    expect(links.systemSettingsOpenCount).toBe(1);
  });
});

it('acceptance check 11: wipe data leaves the empty state and no notifications', async () => {
  const services = createFakeServices();
  services.notifier.permission = 'granted';
  const projects = ['Essay', 'Slides', 'Novel'].map((name) =>
    buildTrackedProject({ name, reminderEnabled: true }),
  );
  await renderApp({ data: buildData(projects, { notificationsEnabled: true }), services });
  expect(services.notifier.pending).not.toHaveLength(0);

  await openTab('Settings');
  await press('Delete all data');
  await press('Delete everything');
  await openTab('Today');
  expect(screen.getByRole('button', { name: 'Create your first project' })).toBeOnTheScreen();
  expect(services.notifier.pending).toEqual([]);
});

describe('related apps', () => {
  const expectedUrls =
    Platform.OS === 'ios'
      ? {
          Joplin: 'https://apps.apple.com/us/app/joplin/id1315599797',
          Kadō: 'https://apps.apple.com/app/id6762570244',
        }
      : {
          Joplin: 'https://play.google.com/store/apps/details?id=net.cozic.joplin',
          'Loop Habit Tracker': 'https://play.google.com/store/apps/details?id=org.isoron.uhabits',
        };

  it('lists the apps of this platform and opens their store pages', async () => {
    const { links } = await renderApp();
    await openTab('Settings');
    expect(screen.getAllByRole('link')).toHaveLength(2);
    for (const title of Object.keys(expectedUrls)) await press(title, 'link');
    expect(links.openedUrls).toEqual(Object.values(expectedUrls));
  });

  it('shows a toast when the phone is offline', async () => {
    const { links } = await renderApp();
    links.isOffline = true;
    await openTab('Settings');
    await press('Joplin', 'link');
    expectAlert(/Couldn’t open the store/);
  });
});

describe('the system’s request to close a sheet', () => {
  async function requestClose() {
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await advanceTime();
  }

  it('closes an untouched sheet', async () => {
    await renderHome();
    await press('Custom amount, Essay');
    await requestClose();
    expectNoText('Log progress');
  });

  it('asks about typed text, and a second request returns to the sheet', async () => {
    await renderHome();
    await press('Custom amount, Essay');
    await enterText('Amount', '7');
    await requestClose();
    expectHeading('Discard your changes?');
    await requestClose();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('7');
  });
});
