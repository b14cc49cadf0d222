import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildData, buildTrackedProject } from '../../../../test/factories';
import {
  advanceTime,
  expectAlert,
  expectHeading,
  expectText,
  press,
  renderApp,
  renderHome,
} from '../../../../test/renderApp';
import { readStoredEntries, readStoredProjects } from '../../../../test/storedData';
import * as quickLogButtons from '../../../components/entries/QuickLogButtons';

afterEach(() => jest.restoreAllMocks());

function expectRestOfToday(amount: number) {
  const name = `Log the rest of today, ${amount} pages, Essay`;
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
}

it('stores 30 entries for 30 rapid taps on +1', async () => {
  const { keyValueStore } = await renderHome();
  const button = screen.getByRole('button', { name: '+1 pages, Essay' });
  for (let tapCount = 0; tapCount < 30; tapCount += 1) fireEvent.press(button);
  await advanceTime();
  expect(await readStoredEntries(keyValueStore)).toHaveLength(30);
});

it('logs what is left of the target with the fourth button', async () => {
  const { keyValueStore } = await renderHome({}, [{ amount: 3 }]);
  await press('Log the rest of today, 7 pages, Essay');
  expect(await readStoredEntries(keyValueStore)).toMatchObject([{ amount: 3 }, { amount: 7 }]);
  expectText(/^Next: 10 pages tomorrow/);
});

it('undoes only the latest tap', async () => {
  const { keyValueStore } = await renderHome();
  await press('+5 pages, Essay');
  await press('+1 pages, Essay');
  await press('Undo');
  expect(await readStoredEntries(keyValueStore)).toMatchObject([{ amount: 5 }]);
  expectRestOfToday(5);
});

it('offers undo for five seconds', async () => {
  await renderHome();
  await press('+1 pages, Essay');
  await advanceTime(4_800);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  await advanceTime(400);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('plays a haptic for each tap, and the success haptic once when the target is met', async () => {
  const { haptics } = await renderHome();
  await press('+5 pages, Essay');
  await press('+5 pages, Essay');
  await press('+5 pages, Essay');
  expect(haptics.played).toEqual(['tap', 'tap', 'success', 'tap']);
});

it('announces the new remaining amount', async () => {
  await renderHome();
  await press('+1 pages, Essay');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('9 to go today'),
  );
});

it('shows an error and keeps the previous state when the write fails', async () => {
  const { keyValueStore } = await renderHome();
  keyValueStore.setWritesFailing(true);
  await press('+5 pages, Essay');
  expectAlert(/Couldn’t save/);
  expectRestOfToday(10);
});

it('offers completion at 0 remaining and confirms it with a toast', async () => {
  const { keyValueStore } = await renderHome({ initialDone: 48 });
  await press('+5 pages, Essay');
  expectHeading('You reached the end');
  await press('Mark complete');
  expectAlert('Essay completed');
  expect(await readStoredProjects(keyValueStore)).toMatchObject([{ status: 'completed' }]);
});

it.each(['Essay', 'Slides'])('re-renders no other card for +1 on %s', async (name) => {
  const renderButtons = jest.spyOn(quickLogButtons, 'QuickLogButtons');
  await renderApp({
    data: buildData([
      buildTrackedProject({ isFocus: true }),
      buildTrackedProject({ name: 'Slides' }),
      buildTrackedProject({ name: 'Novel' }),
    ]),
  });
  renderButtons.mockClear();
  await press(`+1 pages, ${name}`);
  const renderedNames = renderButtons.mock.calls.map(([{ project }]) => project.name);
  expect(new Set(renderedNames)).toEqual(new Set([name]));
});
