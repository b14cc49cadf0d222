import { createScenario, type ProjectFactory } from './createScenario';
import * as extremes from './extremeProjects';
import * as samples from './sampleProjects';
import * as states from './stateProjects';
import { expectText, OPEN_DETAIL, pressControl, scrollToHeading } from './steps';
import type { Scenario } from './types';

/** @param heading The section to scroll to. */
function createDetailScenario(
  createProject: ProjectFactory,
  expectedText: string,
  heading?: string,
): Scenario {
  const scrollSteps = heading === undefined ? [] : [scrollToHeading(heading)];
  return createScenario([createProject], OPEN_DETAIL, expectText(expectedText), scrollSteps);
}

function createRecoveryScenario(createProject: ProjectFactory, expectedOption: string): Scenario {
  return createDetailScenario(createProject, expectedOption, 'Ways to catch up');
}

function createChartScenario(createProject: ProjectFactory): Scenario {
  return createScenario([createProject], OPEN_DETAIL, scrollToHeading('Last 14 days'));
}

export const DETAIL_SCENARIOS: Record<string, Scenario> = {
  detail: createDetailScenario(samples.createThesis, 'after your plan'),
  'detail-on-plan': createDetailScenario(samples.createVocabulary, 'right on plan'),
  'detail-ahead': createDetailScenario(states.createAheadProject, 'ahead of your plan'),
  'detail-no-forecast': createDetailScenario(
    states.createUnloggedProject,
    'Log progress to see a forecast.',
  ),
  'detail-early-estimate': createDetailScenario(
    states.createEarlyEstimateProject,
    'Early estimate',
  ),
  'detail-no-recent-progress': createDetailScenario(
    states.createStalledProject,
    'No recent progress.',
  ),
  'detail-beyond-3-years': createDetailScenario(states.createSlowProject, 'Beyond 3 years'),
  'detail-cap': createDetailScenario(states.createCappedProject, 'Exceeds your limit by 3'),
  'detail-target-met': createDetailScenario(samples.createNovel, 'Done for today'),
  'detail-day-off': createDetailScenario(states.createDayOffProject, 'Work today after all'),
  'detail-not-started': createDetailScenario(states.createFutureProject, 'Starts Feb 1'),
  'detail-in-buffer': createDetailScenario(states.createInBufferProject, 'Into your buffer'),
  'detail-overdue': createDetailScenario(states.createOverdueProject, '3 days overdue'),
  'detail-finished': createDetailScenario(states.createFinishedProject, 'All 50 pages done'),
  'detail-completed': createDetailScenario(samples.createCompletedReport, 'Days worked'),
  'detail-archived': createDetailScenario(samples.createArchivedCourse, 'Archived'),
  'detail-extreme': createDetailScenario(extremes.createExtremeProject, 'Exceeds your limit'),
  'detail-million': createDetailScenario(extremes.createMillionTodayProject, '1,000,000'),
  'detail-completed-extreme': createDetailScenario(
    extremes.createExtremeCompletedProject,
    'Days worked',
  ),
  'detail-arabic': createDetailScenario(extremes.createArabicProject, 'Workdays left'),

  'recovery-buffer-deadline-total': createRecoveryScenario(samples.createThesis, 'Use 2 buffer'),
  'recovery-weekday': createRecoveryScenario(states.createWeekendOffProject, 'Work every'),
  'recovery-day-off': createRecoveryScenario(states.createCappedProject, 'Work on Fri'),
  'recovery-accept': createRecoveryScenario(states.createLateStartProject, 'Accept 13 a day'),
  'recovery-overdue': createRecoveryScenario(states.createOverdueProject, 'your own deadline'),
  'recovery-no-option': createRecoveryScenario(states.createStalledProject, 'Edit the plan'),
  'recovery-on-plan': createRecoveryScenario(states.createRecoveringProject, 'Keep to 12'),
  'recovery-deadline-sheet': createScenario(
    [states.createOverdueProject],
    pressControl(/^Set a new deadline/),
    expectText('New deadline'),
  ),
  'recovery-extreme': createRecoveryScenario(extremes.createExtremeProject, 'Move deadline'),

  charts: createChartScenario(samples.createThesis),
  'charts-empty': createChartScenario(states.createUnloggedProject),
  'charts-3-days': createChartScenario(states.createThreeDayProject),
  'charts-3-years': createChartScenario(states.createThreeYearProject),
  'charts-negative-day': createChartScenario(states.createNegativeDayProject),
  'charts-extreme': createChartScenario(extremes.createExtremeProject),

  'detail-entries': createDetailScenario(samples.createThesis, 'Methods section', 'Recent entries'),
  'detail-entries-empty': createDetailScenario(
    states.createUnloggedProject,
    'No progress logged yet.',
    'Recent entries',
  ),
  'detail-entries-extreme': createDetailScenario(
    extremes.createExtremeProject,
    '+111,111',
    'Recent entries',
  ),
};
