import { createScenario } from './createScenario';
import * as extremes from './extremeProjects';
import { ACTIVE_SAMPLES, ALL_SAMPLES, createThesis } from './sampleProjects';
import { createUnloggedProject } from './stateProjects';
import { expectText, OPEN_HISTORY, OPEN_INACTIVE_LIST, pressControl } from './steps';
import type { Scenario } from './types';

export const HISTORY_SCENARIOS: Record<string, Scenario> = {
  history: createScenario(ACTIVE_SAMPLES, OPEN_HISTORY, expectText('Methods section')),
  'history-empty': createScenario([], OPEN_HISTORY, expectText('No progress logged yet.')),
  'history-filtered': createScenario(ACTIVE_SAMPLES, OPEN_HISTORY, pressControl('Thesis draft')),
  'history-filtered-empty': createScenario(
    [createUnloggedProject, createThesis],
    OPEN_HISTORY,
    pressControl('Essay'),
    expectText('No progress logged yet.'),
  ),
  'history-extreme': createScenario(
    [extremes.createExtremeProject],
    OPEN_HISTORY,
    expectText('+111,111'),
  ),
  'history-scripts': createScenario(
    [extremes.createEmojiProject, extremes.createArabicProject, extremes.createChineseProject],
    OPEN_HISTORY,
    expectText('Yesterday'),
  ),
};

export const INACTIVE_LIST_SCENARIOS: Record<string, Scenario> = {
  inactive: createScenario(ALL_SAMPLES, OPEN_INACTIVE_LIST, expectText('Lab report')),
  'inactive-empty': createScenario([], OPEN_INACTIVE_LIST, expectText('Nothing here yet')),
  'inactive-extreme': createScenario(
    [extremes.createExtremeCompletedProject],
    OPEN_INACTIVE_LIST,
    expectText('1,000,000'),
  ),
  'inactive-delete': createScenario(
    [extremes.createExtremeCompletedProject],
    OPEN_INACTIVE_LIST,
    pressControl(/^Delete/),
    expectText('Delete this project?'),
  ),
};
