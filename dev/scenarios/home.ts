import { buildData, buildTrackedProject, MONDAY } from '../../test/factories';
import { createScenario, type ProjectFactory } from './createScenario';
import * as extremes from './extremeProjects';
import * as samples from './sampleProjects';
import * as states from './stateProjects';
import { expectText, scrollToHeading } from './steps';
import type { Scenario } from './types';

/** For each day state and risk: a project in it, and the text that its card shows. */
const CARD_STATES: Record<string, [createProject: ProjectFactory, expectedText: string]> = {
  'on-track': [samples.createVocabulary, 'On track'],
  'at-risk': [samples.createThesis, 'At risk'],
  late: [samples.createProblemSet, 'Exceeds your limit by 3'],
  'target-met': [samples.createNovel, 'Next: 30 pages'],
  'day-off': [states.createDayOffProject, 'Day off'],
  'not-started': [states.createFutureProject, 'Starts Feb 1'],
  'in-buffer': [states.createInBufferProject, 'Into your buffer'],
  'due-today': [states.createDueTodayProject, 'Due today'],
  'no-workdays': [states.createNoWorkdaysProject, 'No workdays are left'],
  overdue: [states.createOverdueProject, '3 days overdue'],
  finished: [states.createFinishedProject, 'All 50 pages done'],
  extreme: [extremes.createExtremeProject, 'harbour records'],
  million: [extremes.createMillionTodayProject, '1,000,000'],
};

/** Without a focus project, Home shows every project as a row. */
function createRowScenario(factories: readonly ProjectFactory[], expectedText: string): Scenario {
  const createRow = (factory: ProjectFactory) => {
    const { project, entries } = factory();
    return { project: { ...project, isFocus: false }, entries };
  };
  return {
    now: samples.SAMPLE_NOW,
    createData: () => buildData(factories.map(createRow)),
    steps: [expectText(expectedText)],
  };
}

const CARD_SCENARIOS = Object.entries(CARD_STATES).flatMap(
  ([state, [createProject, expectedText]]): [string, Scenario][] => [
    [`home-focus-${state}`, createScenario([createProject], expectText(expectedText))],
    [`home-row-${state}`, createRowScenario([createProject], expectedText)],
  ],
);

export const HOME_SCENARIOS: Record<string, Scenario> = {
  basic: {
    now: `${MONDAY}T09:00`,
    createData: () => buildData([buildTrackedProject({ isFocus: true })]),
  },
  home: createScenario(samples.ACTIVE_SAMPLES),
  'home-list': createScenario(samples.ACTIVE_SAMPLES, scrollToHeading(/^Projects/)),
  'home-empty': createScenario([], expectText('Create your first project')),
  'home-only-inactive': createScenario(samples.INACTIVE_SAMPLES, expectText('Nothing is due')),
  'home-no-focus': createRowScenario(samples.ACTIVE_SAMPLES, 'your focus'),
  'home-all-done': createScenario(
    [samples.createNovel, states.createDayOffProject],
    expectText('All done for today'),
  ),
  'home-nothing-today': createScenario(
    [states.createDayOffProject, states.createFutureProject],
    expectText('Nothing to do today'),
  ),
  'home-scripts': createScenario([
    extremes.createArabicProject,
    extremes.createChineseProject,
    extremes.createEmojiProject,
  ]),
  ...Object.fromEntries(CARD_SCENARIOS),
};
