import { createScenario, type ProjectFactory } from './createScenario';
import { createExtremeProject } from './extremeProjects';
import { createNovel, createThesis } from './sampleProjects';
import * as states from './stateProjects';
import { expectText, OPEN_DETAIL, pressControl, scrollToHeading } from './steps';
import type { Scenario, Step } from './types';

const OPEN_CALENDAR = [OPEN_DETAIL, pressControl(/^Plan calendar/)];

function createCalendarScenario(createProject: ProjectFactory, ...steps: Step[]): Scenario {
  return createScenario([createProject, createNovel], OPEN_CALENDAR, steps);
}

export const CALENDAR_SCENARIOS: Record<string, Scenario> = {
  calendar: createCalendarScenario(createThesis, expectText('January 2027')),
  'calendar-targets': createCalendarScenario(createThesis, scrollToHeading(/^If you meet/)),
  'calendar-50000-words': createCalendarScenario(
    states.createWritingMonthProject,
    expectText('1,667'),
  ),
  'calendar-empty': createCalendarScenario(
    states.createStalledProject,
    pressControl('Previous month'),
    expectText('No targets ahead'),
  ),
  'calendar-overdue': createCalendarScenario(
    states.createOverdueProject,
    expectText('January 2027'),
  ),
  'calendar-not-started': createCalendarScenario(
    states.createFutureProject,
    expectText('February 2027'),
  ),
  'calendar-extreme': createCalendarScenario(createExtremeProject, expectText('up to 1,000,000')),
  'calendar-today': createCalendarScenario(
    createThesis,
    pressControl(/^Wednesday, January 13/),
    expectText('Log progress'),
  ),
  'calendar-coming-day': createCalendarScenario(
    createThesis,
    pressControl(/^Tuesday, January 19/),
    expectText('If you take it off'),
  ),
  'calendar-past-day': createCalendarScenario(
    createThesis,
    pressControl(/^Friday, January 8/),
    expectText('Set progress'),
  ),
  'calendar-day-off': createCalendarScenario(
    states.createCappedProject,
    pressControl(/^Friday, January 15/),
    expectText('If you work this day'),
  ),
  'calendar-weekly-day-off': createCalendarScenario(
    createThesis,
    pressControl(/^Saturday, January 16/),
    expectText('Every Saturday is a day off.'),
  ),
  'calendar-buffer-day': createCalendarScenario(
    createThesis,
    pressControl(/^Thursday, January 28/),
    expectText('Buffer day'),
  ),
  'calendar-last-workday': createCalendarScenario(
    states.createDueTodayProject,
    pressControl(/^Wednesday, January 13/),
    expectText('can’t be taken off'),
  ),
};
