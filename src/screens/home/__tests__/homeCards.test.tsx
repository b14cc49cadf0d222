import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import {
  buildData,
  buildTrackedProject,
  MONDAY,
  THURSDAY,
  TUESDAY,
} from '../../../../test/factories';
import {
  expectNoText,
  expectText,
  openTab,
  press,
  renderApp,
  renderHome,
} from '../../../../test/renderApp';
import type { Project } from '../../../domain/schemas';

type Element = typeof screen.root;

/** FlashList reuses its cells and positions them, so the tree's order is not the order on screen. */
function getCellTop(element: Element | null): number {
  if (!element) return -Infinity;
  const top = StyleSheet.flatten(element.props.style)?.top;
  return typeof top === 'number' ? top : getCellTop(element.parent);
}

/** The project names from the top card down. */
function listCardNames(): string[] {
  return screen
    .getAllByLabelText(/^Custom amount, /)
    .sort((first, second) => getCellTop(first) - getCellTop(second))
    .map(({ props }) => String(props.accessibilityLabel).replace('Custom amount, ', ''));
}

function renderProjects(projects: Partial<Project>[], now?: string) {
  return renderApp({ data: buildData(projects.map((fields) => buildTrackedProject(fields))), now });
}

describe('the order of the cards', () => {
  it('is the focus project once, then priority, risk and deadline', async () => {
    await renderProjects([
      { name: 'Low', priority: 'low', dailyCap: 1 },
      { name: 'Later', deadline: '2027-01-20' },
      { name: 'Sooner' },
      { name: 'Late', deadline: '2027-01-25', dailyCap: 1 },
      { name: 'High', priority: 'high', deadline: '2027-02-01' },
      { name: 'Focused', priority: 'low', isFocus: true },
      { name: 'Archived', status: 'archived' },
    ]);
    expect(listCardNames()).toEqual(['Focused', 'High', 'Late', 'Sooner', 'Later', 'Low']);
  });

  it('holds between taps, and follows the new risk when the user returns', async () => {
    await renderProjects([
      { name: 'Calm' },
      { name: 'Capped', totalAmount: 5, deadline: '2027-01-20', bufferDays: 8, dailyCap: 1 },
    ]);
    expect(listCardNames()).toEqual(['Capped', 'Calm']);
    await press('+5 pages, Capped');
    await press('Not yet');
    expect(listCardNames()).toEqual(['Capped', 'Calm']);
    await openTab('History');
    await openTab('Today');
    expect(listCardNames()).toEqual(['Calm', 'Capped']);
  });
});

describe('the focus prompt', () => {
  it('stands above the list when no project has focus', async () => {
    await renderProjects([{ name: 'Essay' }]);
    expectText(/make it your focus/);
  });

  it('is absent with a focus project', async () => {
    await renderHome();
    expectNoText(/make it your focus/);
  });
});

describe('the day summary', () => {
  it('counts the projects whose target is met, leaving out a day off', async () => {
    await renderProjects([
      { name: 'Essay' },
      { name: 'Slides', totalAmount: 5 },
      { name: 'Resting', offDates: [MONDAY] },
    ]);
    await press('+1 pages, Slides');
    expectText('1 of 2 done for today');
  });

  it('has a finished state', async () => {
    await renderProjects([{ name: 'Slides', totalAmount: 5 }, { offDates: [MONDAY] }]);
    await press('+1 pages, Slides');
    expectText('All done for today');
  });

  it('is absent with one project', async () => {
    await renderHome();
    expectNoText(/of 1 done for today/);
  });
});

describe.each([
  ['focus card', true],
  ['list card', false],
])('the %s', (_, isFocus) => {
  it.each<[string, Partial<Project>, string, RegExp[]]>([
    ['a workday', {}, MONDAY, [/^On track$/, /4 days left/]],
    ['a day off', { offDates: [MONDAY] }, MONDAY, [/^Day off/, /13 pages tomorrow/]],
    ['a future start', { startDate: THURSDAY }, MONDAY, [/^Starts Jan 14/]],
    ['a missed day', {}, TUESDAY, [/^At risk$/, /3 extra a day/]],
    ['an exceeded limit', { dailyCap: 8 }, MONDAY, [/^Late$/, /Exceeds your limit by 2/]],
    ['the buffer', { bufferDays: 2 }, THURSDAY, [/into your buffer/i]],
    ['the deadline', {}, '2027-01-15', [/Due today/]],
    ['a passed deadline', {}, '2027-01-18', [/^Overdue$/, /3 days overdue/, /new deadline/]],
    ['finished work', { initialDone: 50 }, MONDAY, [/All 50 pages done/, /^Mark complete$/]],
  ])('explains %s', async (__, fields, today, expectedTexts) => {
    await renderHome({ ...fields, isFocus }, [], `${today}T09:00`);
    expectedTexts.forEach(expectText);
  });
});

it('offers a new project when every project is completed or archived', async () => {
  await renderProjects([{ status: 'archived' }]);
  expect(screen.getByRole('button', { name: 'Create a project' })).toBeOnTheScreen();
});
