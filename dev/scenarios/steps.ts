import type { AppData } from '../../src/domain/appData';
import { createProjectUrl } from '../../src/utils/deepLinks';
import type { FakeServices } from '../../test/fakes/services';
import type { Step, TextPattern } from './types';

/** Presses the first control whose accessible name matches `name`. */
export function pressControl(name: TextPattern): Step {
  return { kind: 'press', name };
}

/** Replaces the value of the field whose label matches `label`. */
export function typeText(label: TextPattern, text: string): Step {
  return { kind: 'type', label, text };
}

export function scrollToHeading(heading: TextPattern): Step {
  return { kind: 'scroll', heading };
}

/** Fails the scenario unless the top screen or overlay comes to contain `text`. */
export function expectText(text: string): Step {
  return { kind: 'expect', text };
}

/** Changes a fake service, or sends an event through one, while the app is running. */
export function simulateDevice(simulate: (services: FakeServices, data: AppData) => void): Step {
  return { kind: 'device', simulate };
}

export function getFirstProjectId(data: AppData): string {
  const [tracked] = data.projects;
  if (!tracked) throw new Error('The scenario needs a project, but data.projects is empty.');
  return tracked.project.id;
}

/** Opens the first project's Detail through its widget link. */
export const OPEN_DETAIL = simulateDevice(({ links }, data) =>
  links.sendUrl(createProjectUrl(getFirstProjectId(data))),
);
export const OPEN_EDIT = [OPEN_DETAIL, pressControl('Edit')];
export const OPEN_ENTRY_SHEET = pressControl(/^Custom amount/);
export const OPEN_HISTORY = pressControl('History');
export const OPEN_SETTINGS = pressControl('Settings');
export const OPEN_INACTIVE_LIST = pressControl('Completed and archived');

export const PRESS_PLUS_ONE = pressControl(/^\+1 /);
export const PRESS_PLUS_FIVE = pressControl(/^\+5 /);

export const DENY_NOTIFICATIONS = simulateDevice(({ notifier }) => {
  notifier.promptAnswer = 'denied';
});
export const FAIL_WRITES = simulateDevice(({ keyValueStore }) =>
  keyValueStore.setWritesFailing(true),
);
export const FAIL_FILES = simulateDevice(({ files }) => files.setFailing(true));
