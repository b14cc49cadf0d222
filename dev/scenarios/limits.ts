import { MAX_ENTRY_COUNT, MAX_PROJECT_COUNT } from '../../src/domain/limits';
import { buildTrackedProject } from '../../test/factories';
import { createScenario } from './createScenario';
import { createThesis } from './sampleProjects';
import { expectText, OPEN_EDIT, PRESS_PLUS_ONE, pressControl, typeText } from './steps';
import type { Scenario } from './types';

function createArchivedProject() {
  return buildTrackedProject({ status: 'archived' });
}

function createFullProject() {
  const entries = Array.from({ length: MAX_ENTRY_COUNT }, () => ({ amount: 1 }));
  return buildTrackedProject({ totalAmount: 250_000 }, entries);
}

export const LIMIT_SCENARIOS: Record<string, Scenario> = {
  'limit-projects': createScenario(
    Array.from({ length: MAX_PROJECT_COUNT }, () => createArchivedProject),
    pressControl('Create a project'),
    typeText('Name', 'Essay'),
    typeText('Total', '50'),
    pressControl(/^Deadline/),
    pressControl('In a week'),
    pressControl('Save project'),
    expectText('up to 500 projects'),
  ),
  'limit-entries': createScenario(
    [createFullProject],
    PRESS_PLUS_ONE,
    expectText('up to 100,000 entries'),
  ),
  'limit-days-off': createScenario(
    [createThesis],
    OPEN_EDIT,
    pressControl('Add dates'),
    pressControl('A range'),
    pressControl(/January 20$/),
    Array.from({ length: 3 }, () => pressControl('Next year')),
    pressControl(/January 20, 2030$/),
    expectText('up to 1,000 other days off'),
  ),
};
