import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { App } from '../App';
import type { AppData, TrackedProject } from '../src/domain/appData';
import type { Project } from '../src/domain/schemas';
import { createProjectUrl } from '../src/utils/deepLinks';
import { buildData, buildTrackedProject, type EntryOverrides, MONDAY } from './factories';
import { createFakeServices, type FakeServices } from './fakes/services';
import { writeStoredData } from './storedData';

type Name = string | RegExp;

interface LaunchOptions {
  data?: AppData;
  /** The local date and time, as `YYYY-MM-DDTHH:mm`. */
  now?: string;
  services?: FakeServices;
}

/** Runs pending promises, and the timers due within `milliseconds`. */
export async function advanceTime(milliseconds = 50): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Runs `sendEvent`, which stands for the phone, and lets the app react to it. */
export async function dispatchEvent(sendEvent: () => void): Promise<void> {
  await act(async () => sendEvent());
  await advanceTime();
}

/** Launches the real app on fakes. */
export async function renderApp({
  data,
  now = `${MONDAY}T09:00`,
  services = createFakeServices(),
}: LaunchOptions = {}): Promise<FakeServices> {
  jest.useFakeTimers({ now: new Date(now) });
  if (data) await writeStoredData(services.keyValueStore, data);
  render(<App services={services} />);
  await advanceTime();
  return services;
}

/** Launches on Home with one focus project: by default Essay, 50 pages from Monday to Friday. */
export function renderHome(
  overrides: Partial<Project> = {},
  entries: readonly EntryOverrides[] = [],
  now?: string,
): Promise<FakeServices> {
  const tracked = buildTrackedProject({ isFocus: true, ...overrides }, entries);
  return renderApp({ data: buildData([tracked]), now });
}

/** Launches on the Detail screen of the first of `projects`. */
export function renderDetail(
  projects: readonly [TrackedProject, ...TrackedProject[]],
  now?: string,
): Promise<FakeServices> {
  const services = createFakeServices();
  services.links.sendUrl(createProjectUrl(projects[0].project.id));
  return renderApp({ data: buildData(projects), now, services });
}

/** The queries for what the user can reach: the open sheet or dialog, or else the screen. */
export function getTopLayer() {
  const modal = screen.UNSAFE_queryByType(Modal);
  return modal?.props.visible ? within(modal) : screen;
}

export async function press(name: Name, role = 'button'): Promise<void> {
  fireEvent.press(getTopLayer().getByRole(role, { name }));
  await advanceTime();
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(getTopLayer().getByLabelText(label), text);
  await advanceTime();
}

export function openTab(title: 'Today' | 'History' | 'Settings'): Promise<void> {
  return press(new RegExp(`^${title}(, tab|$)`), Platform.OS === 'ios' ? 'button' : 'tab');
}

export function openProject(name: string): Promise<void> {
  return press(new RegExp(`^${name}, `));
}

/** The entry rows of Detail or History, from the top down. */
export function listEntryRows() {
  return screen.queryAllByHintText('Edits this entry');
}

export function getEntryRow(index = 0) {
  const row = listEntryRows()[index];
  if (!row) throw new Error(`No entry row has index ${index}.`);
  return row;
}

/** Drags the row of the entry `entryId` sideways by `translationX` points and releases it. */
export async function swipeEntry(entryId: string, translationX: number): Promise<void> {
  const [detector] = within(screen.getByTestId(`entry-${entryId}`)).UNSAFE_getAllByType(
    GestureDetector,
  );
  const container = detector?.find((node) => node.props.onLayout !== undefined);
  if (!detector || !container) throw new Error(`The row of entry ${entryId} is not swipeable.`);
  fireEvent(container, 'layout', { nativeEvent: { layout: { width: 358, height: 60 } } });
  await dispatchEvent(() =>
    fireGestureHandler(detector.props.gesture, [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: translationX / 2 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
  await advanceTime(1_500);
}

/** Asserts a figure of Detail by the sentence that a screen reader says: `Workdays left: 5`. */
export function expectFigure(label: Name): void {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

export function expectText(text: Name): void {
  expect(getTopLayer().getAllByText(text)).not.toHaveLength(0);
}

export function expectNoText(text: Name): void {
  expect(screen.queryAllByText(text)).toHaveLength(0);
}

export function expectHeading(name: Name): void {
  expect(getTopLayer().getByRole('heading', { name })).toBeOnTheScreen();
}

/** Asserts a toast or an inline error. */
export function expectAlert(name: Name): void {
  expect(getTopLayer().getByRole('alert', { name })).toBeOnTheScreen();
}
