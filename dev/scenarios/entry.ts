import { TUESDAY } from '../../test/factories';
import { createScenario } from './createScenario';
import { createMillionTodayProject } from './extremeProjects';
import { createThesis } from './sampleProjects';
import { createNearlyFinishedProject } from './stateProjects';
import {
  expectText,
  FAIL_WRITES,
  getFirstProjectId,
  OPEN_DETAIL,
  OPEN_ENTRY_SHEET,
  PRESS_PLUS_FIVE,
  pressControl,
  simulateDevice,
  typeText,
} from './steps';
import type { Scenario, Step } from './types';

function createSheetScenario(...steps: Step[]): Scenario {
  return createScenario([createThesis], OPEN_ENTRY_SHEET, steps);
}

export const ENTRY_SCENARIOS: Record<string, Scenario> = {
  'entry-empty': createSheetScenario(expectText('How much did you do?')),
  'entry-add': createSheetScenario(typeText('Amount', '14'), expectText('Today is covered.')),
  'entry-subtract': createSheetScenario(
    pressControl('Subtract'),
    typeText('Amount', '2'),
    typeText('Note', 'Counted twice'),
    expectText('5 to go today'),
  ),
  'entry-set-progress': createSheetScenario(
    pressControl('Set progress'),
    typeText('Amount', '45'),
    expectText('That is +6.'),
  ),
  'entry-error-fraction': createSheetScenario(
    typeText('Amount', '2.5'),
    expectText('whole number'),
  ),
  'entry-error-subtraction': createSheetScenario(
    pressControl('Subtract'),
    typeText('Amount', '80'),
    expectText('You can subtract at most'),
  ),
  'entry-error-note': createSheetScenario(
    typeText('Amount', '3'),
    typeText('Note', 'Rewrote the introduction. '.repeat(4)),
    expectText('Use 100 characters or fewer.'),
  ),
  'entry-write-failed': createSheetScenario(
    FAIL_WRITES,
    typeText('Amount', '3'),
    pressControl('Save'),
    expectText('Couldn’t save.'),
  ),
  'entry-date-picker': createSheetScenario(pressControl('Pick date'), expectText('Which day?')),
  'entry-discard': createSheetScenario(
    typeText('Amount', '3'),
    pressControl('Close'),
    expectText('Discard your changes?'),
  ),
  'entry-edit': createScenario(
    [createThesis],
    OPEN_DETAIL,
    pressControl(/Methods section/),
    expectText('Edit entry'),
  ),
  'entry-from-reminder': createScenario(
    [createThesis],
    simulateDevice(({ notifier }, data) =>
      notifier.sendResponse({ projectId: getFirstProjectId(data), date: TUESDAY, action: 'log' }),
    ),
    expectText('Set progress'),
  ),
  'entry-extreme': createScenario(
    [createMillionTodayProject],
    OPEN_ENTRY_SHEET,
    typeText('Amount', '1000000'),
    expectText('Nothing is left to do.'),
  ),
  'completion-offer': createScenario(
    [createNearlyFinishedProject],
    PRESS_PLUS_FIVE,
    expectText('You reached the end'),
  ),
};
