import { createScenario } from './createScenario';
import { createExtremeProject } from './extremeProjects';
import { ACTIVE_SAMPLES, createCompletedReport, createThesis } from './sampleProjects';
import { createOverdueProject, createThreeDayProject } from './stateProjects';
import {
  DENY_NOTIFICATIONS,
  expectText,
  OPEN_DETAIL,
  OPEN_EDIT,
  pressControl,
  scrollToHeading,
  typeText,
} from './steps';
import type { Scenario } from './types';

const OPEN_NEW_FORM = pressControl('Create your first project');
const OPEN_DEADLINE_SHEET = pressControl(/^Deadline:/);
const OPEN_DAYS_OFF_SHEET = [...OPEN_EDIT, pressControl('Add dates')];
const TOGGLE_REMINDER = pressControl(/^Daily reminder/);

const FILL_NEW_FORM = [
  OPEN_NEW_FORM,
  typeText('Name', 'Novel draft'),
  typeText('Total', '50000'),
  pressControl('words'),
  OPEN_DEADLINE_SHEET,
  pressControl('In a month'),
];

function selectRange(firstDay: string, lastDay: string) {
  return [pressControl('A range'), pressControl(firstDay), pressControl(lastDay)];
}

export const EDIT_SCENARIOS: Record<string, Scenario> = {
  'edit-new': createScenario([], OPEN_NEW_FORM, expectText('Save project')),
  'edit-filled': createScenario([], FILL_NEW_FORM, expectText('1,563 words')),
  'edit-errors': createScenario(
    [],
    OPEN_NEW_FORM,
    typeText('Total', '2.5'),
    typeText('Unit', ''),
    pressControl('Save project'),
    expectText('Give the project a name.'),
  ),
  'edit-total-below-done': createScenario(
    [createThesis],
    OPEN_EDIT,
    typeText('Total', '20'),
    pressControl('Save project'),
    expectText('Check the marked fields.'),
  ),
  'edit-existing': createScenario([createThesis], OPEN_EDIT, expectText('Edit project')),
  'edit-schedule': createScenario(
    [createThesis],
    OPEN_DAYS_OFF_SHEET,
    selectRange('Monday, January 18', 'Wednesday, January 20'),
    pressControl(/^Done/),
    expectText('Jan 18 – Jan 20'),
    scrollToHeading('Schedule'),
  ),
  'edit-overdue': createScenario([createOverdueProject], OPEN_EDIT, expectText('new deadline')),
  'edit-duplicate': createScenario(
    [createCompletedReport],
    OPEN_DETAIL,
    pressControl('Duplicate'),
    expectText('New project'),
  ),
  'edit-extreme': createScenario([createExtremeProject], OPEN_EDIT, expectText('Edit project')),
  'edit-deadline-sheet': createScenario(
    [],
    OPEN_NEW_FORM,
    OPEN_DEADLINE_SHEET,
    expectText('In a week'),
  ),
  'edit-days-off-sheet': createScenario(
    ACTIVE_SAMPLES,
    OPEN_DAYS_OFF_SHEET,
    expectText('Tap a day'),
  ),
  'edit-days-off-range': createScenario(
    ACTIVE_SAMPLES,
    OPEN_DAYS_OFF_SHEET,
    selectRange('Monday, January 18', 'Friday, January 22'),
    expectText('5 days off'),
  ),
  'edit-days-off-refused': createScenario(
    [createThesis, createThreeDayProject],
    OPEN_DAYS_OFF_SHEET,
    selectRange('Wednesday, January 13', 'Thursday, January 14'),
    pressControl(/^Add to all active projects/),
    expectText('Not for Slide deck'),
  ),
  'edit-reminder-on': createScenario(
    [createThesis],
    OPEN_EDIT,
    TOGGLE_REMINDER,
    expectText('Reminder time'),
    scrollToHeading('Reminder'),
  ),
  'edit-reminder-denied': createScenario(
    [createThesis],
    DENY_NOTIFICATIONS,
    OPEN_EDIT,
    TOGGLE_REMINDER,
    expectText('Enable notifications in system settings.'),
  ),
  'edit-discard': createScenario(
    [],
    OPEN_NEW_FORM,
    typeText('Name', 'Novel draft'),
    pressControl('Close'),
    expectText('Discard your changes?'),
  ),
  'edit-delete': createScenario(
    [createThesis],
    OPEN_EDIT,
    pressControl('Delete project'),
    expectText('Delete this project?'),
  ),
};
