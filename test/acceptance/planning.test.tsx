import { screen } from '@testing-library/react-native';

import { buildData, buildTrackedProject, WEDNESDAY } from '../factories';
import { fillNewProject } from '../projectForm';
import { expectFigure, expectText, openProject, press, renderApp, renderHome } from '../renderApp';
import { readStoredProjects } from '../storedData';

it('acceptance check 1: empty start shows the empty state and the create button', async () => {
  await renderApp();
  expect(screen.getByRole('button', { name: 'Create your first project' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^\+1 / })).toBeNull();
});

it('acceptance check 2: basic target is 10 for 50 from Monday to Friday', async () => {
  await renderApp();
  await fillNewProject({ total: '50', deadline: 'Friday, January 15' });
  await press('Save project');
  expectFigure('Workdays left: 5');
  expectText('0 of 10 pages today');
});

it('acceptance check 4: days off raise the target to 13 with Wednesday off', async () => {
  await renderHome();
  await openProject('Essay');
  await press('Edit');
  await press('Add dates');
  await press('Wednesday, January 13', 'checkbox');
  await press(/^Done/);
  await press('Save project');
  expectFigure('Workdays left: 4');
  expectText('0 of 13 pages today');
});

it('acceptance check 5: buffer days leave 4 of 5 workdays for 40, at 10 a day', async () => {
  await renderHome({ totalAmount: 40, bufferDays: 1 });
  await openProject('Essay');
  expectFigure('Workdays left: 4');
  expectText('0 of 10 pages today');
});

it('acceptance check 6: daily cap of 10 makes a target of 13 late by 3', async () => {
  await renderHome({ offDates: [WEDNESDAY], dailyCap: 10 });
  await openProject('Essay');
  expectText('Late');
  expectText('Exceeds your limit by 3.');
});

it('acceptance check 8: focus widget shows the second project once it has focus', async () => {
  const second = buildTrackedProject({ name: 'Slides', totalAmount: 20 });
  const { keyValueStore, widgetPublisher } = await renderApp({
    data: buildData([buildTrackedProject({ isFocus: true }), second]),
  });
  await openProject('Slides');
  await press('Edit');
  await press('Focus project', 'switch');
  await press('Save project');
  expect(await readStoredProjects(keyValueStore)).toMatchObject([
    { name: 'Essay', isFocus: false },
    { name: 'Slides', isFocus: true },
  ]);
  expect(widgetPublisher.snapshot).toMatchObject({ projectId: second.project.id, todayTarget: 4 });
});
