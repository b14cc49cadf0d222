import { createProjectUrl } from '../../src/utils/deepLinks';
import { createScenario } from './createScenario';
import { createExtremeProject } from './extremeProjects';
import { pickBackup } from './sampleBackup';
import { createNovel, createThesis, INACTIVE_SAMPLES } from './sampleProjects';
import * as states from './stateProjects';
import {
  expectText,
  FAIL_FILES,
  FAIL_WRITES,
  OPEN_DETAIL,
  OPEN_EDIT,
  OPEN_INACTIVE_LIST,
  OPEN_SETTINGS,
  PRESS_PLUS_FIVE,
  PRESS_PLUS_ONE,
  pressControl,
  simulateDevice,
  typeText,
} from './steps';
import type { Scenario, Step } from './types';

const OPEN_ENTRY = [OPEN_DETAIL, pressControl(/Methods section/)];

function createToastScenario(expectedText: string, ...steps: (Step | Step[])[]): Scenario {
  return createScenario([createThesis, createNovel], ...steps, expectText(expectedText));
}

export const TOAST_SCENARIOS: Record<string, Scenario> = {
  'toast-logged': createToastScenario('2 to go today', PRESS_PLUS_ONE),
  'toast-target-met': createToastScenario('Today is covered', pressControl(/^Log the rest/)),
  'toast-undone': createToastScenario('Undone', PRESS_PLUS_ONE, pressControl('Undo')),
  'toast-amount-cut': createScenario(
    [states.createNearlyFinishedProject],
    PRESS_PLUS_FIVE,
    pressControl('Not yet'),
    expectText('all that was left'),
  ),
  'toast-extreme': createScenario([createExtremeProject], PRESS_PLUS_FIVE, expectText('Undo')),
  'toast-entry-updated': createToastScenario(
    'Entry updated',
    OPEN_ENTRY,
    typeText('Amount', '6'),
    pressControl('Save'),
  ),
  'toast-entry-deleted': createToastScenario('Entry deleted', OPEN_ENTRY, pressControl('Delete')),
  'toast-deletion-refused': createScenario(
    [states.createNegativeDayProject],
    OPEN_DETAIL,
    pressControl(/^\+40/),
    pressControl('Delete'),
    expectText('below 0'),
  ),
  'toast-plan-updated': createToastScenario('Plan updated', OPEN_DETAIL, pressControl(/^Apply/)),
  'toast-day-off-added': createToastScenario(
    'Day off added',
    OPEN_DETAIL,
    pressControl(/^Take today off/),
  ),
  'toast-day-off-removed': createScenario(
    [states.createDayOffProject],
    OPEN_DETAIL,
    pressControl(/^Work today after all/),
    expectText('Day off removed'),
  ),
  'toast-project-saved': createToastScenario(
    'Project saved',
    OPEN_EDIT,
    typeText('Total', '110'),
    pressControl('Save project'),
  ),
  'toast-project-focused': createToastScenario(
    'Middlemarch is your focus',
    pressControl(/^Middlemarch/),
    pressControl(/^Make this my focus/),
  ),
  'toast-project-completed': createScenario(
    [states.createFinishedProject, createNovel],
    pressControl(/^Mark complete/),
    expectText('Essay completed'),
  ),
  'toast-project-archived': createToastScenario(
    'Thesis draft archived',
    OPEN_DETAIL,
    pressControl('Archive'),
  ),
  'toast-project-restored': createScenario(
    INACTIVE_SAMPLES,
    OPEN_INACTIVE_LIST,
    pressControl(/^Restore/),
    expectText('restored'),
  ),
  'toast-project-deleted': createToastScenario(
    'Thesis draft deleted',
    OPEN_EDIT,
    pressControl('Delete project'),
    pressControl('Delete'),
  ),
  'toast-project-missing': createToastScenario(
    'no longer exists',
    simulateDevice(({ links, createId }) => links.sendUrl(createProjectUrl(createId()))),
  ),
  'toast-backup-restored': createToastScenario(
    'Backup restored',
    OPEN_SETTINGS,
    pickBackup(),
    pressControl('Restore'),
  ),
  'toast-all-deleted': createToastScenario(
    'All data deleted',
    OPEN_SETTINGS,
    pressControl('Delete all data'),
    pressControl('Delete everything'),
  ),

  'toast-write-failed': createToastScenario('Couldn’t save.', FAIL_WRITES, PRESS_PLUS_ONE),
  'toast-export-failed': createToastScenario(
    'Couldn’t export',
    FAIL_FILES,
    OPEN_SETTINGS,
    pressControl('Export a backup'),
  ),
  'toast-delete-all-failed': createToastScenario(
    'Couldn’t delete',
    FAIL_FILES,
    OPEN_SETTINGS,
    pressControl('Delete all data'),
    pressControl('Delete everything'),
  ),
  'toast-automatic-backup-failed': createToastScenario(
    'Couldn’t write the automatic backup.',
    FAIL_FILES,
    PRESS_PLUS_ONE,
    simulateDevice(({ lifecycle }) => lifecycle.sendState('background')),
  ),
  'toast-widget-failed': createToastScenario(
    'Couldn’t update the widget.',
    simulateDevice(({ lifecycle, widgetPublisher }) => {
      widgetPublisher.isFailing = true;
      lifecycle.sendState('foreground');
    }),
  ),
  'toast-scheduling-failed': createToastScenario(
    'Couldn’t schedule reminders.',
    simulateDevice(({ notifier }) => {
      notifier.isFailing = true;
    }),
    OPEN_EDIT,
    pressControl(/^Daily reminder/),
    pressControl('Save project'),
  ),
};
