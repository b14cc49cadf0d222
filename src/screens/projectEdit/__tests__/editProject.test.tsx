import { screen } from '@testing-library/react-native';

import {
  buildTrackedProject,
  FRIDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../../test/factories';
import { chooseDeadline } from '../../../../test/projectForm';
import {
  enterText,
  expectAlert,
  expectHeading,
  expectText,
  press,
  renderDetail,
} from '../../../../test/renderApp';
import { readStoredData, readStoredProjects } from '../../../../test/storedData';

async function renderEdit(...parameters: Parameters<typeof renderDetail>) {
  const services = await renderDetail(...parameters);
  await press('Edit');
  return services;
}

it('shows the current done amount and refuses a total below it', async () => {
  await renderEdit([buildTrackedProject({ initialDone: 10 }, [{ amount: 20 }])]);
  expect(screen.getByLabelText('Already done')).toHaveDisplayValue('30');
  await enterText('Total', '25');
  await press('Save project');
  expectAlert(/cannot be less than the 30 already done/);
});

it('renames an overdue project without a new deadline', async () => {
  await renderEdit([buildTrackedProject()], '2027-01-20T09:00');
  await enterText('Name', 'Thesis');
  await press('Save project');
  expectHeading('Thesis');
  expectText('Overdue');
});

describe('days off', () => {
  it('takes a range, tapped in either order', async () => {
    const { keyValueStore } = await renderEdit([buildTrackedProject()]);
    await press('Add dates');
    await press('A range', 'radio');
    await press('Thursday, January 14', 'checkbox');
    await press('Tuesday, January 12', 'checkbox');
    await press(/^Done/);
    await press('Save project');
    expect(await readStoredProjects(keyValueStore)).toMatchObject([
      { offDates: [TUESDAY, WEDNESDAY, THURSDAY] },
    ]);
  });

  it('removes a range with its chip', async () => {
    await renderEdit([buildTrackedProject({ offDates: [TUESDAY, WEDNESDAY] })]);
    await press(/^Remove Jan 12/);
    expectText('10 pages a day');
  });

  it('reach the other projects, naming one that would have too few workdays', async () => {
    const { keyValueStore } = await renderEdit([
      buildTrackedProject(),
      buildTrackedProject({ name: 'Slides' }),
      buildTrackedProject({ name: 'Poster', startDate: FRIDAY }),
    ]);
    await press('Add dates');
    await press('Friday, January 15', 'checkbox');
    await press('Add to all active projects', 'switch');
    expectText(/Poster.*too few workdays/);
    await press(/^Done/);
    await press('Save project');
    const projects = await readStoredProjects(keyValueStore);
    expect(projects.map(({ offDates }) => offDates)).toEqual([[FRIDAY], [FRIDAY], []]);
  });
});

describe('deleting', () => {
  it('removes the project and its entries after confirmation, and returns to Home', async () => {
    const { keyValueStore } = await renderEdit([buildTrackedProject({}, [{ amount: 5 }])]);
    await enterText('Name', 'An unsaved name');
    await press('Delete project');
    await press('Delete');
    expectText('Create your first project');
    expect((await readStoredData(keyValueStore)).projects).toEqual([]);
  });

  it('changes nothing when cancelled', async () => {
    const { keyValueStore } = await renderEdit([buildTrackedProject()]);
    await press('Delete project');
    await press('Cancel');
    expect(await readStoredProjects(keyValueStore)).toHaveLength(1);
  });
});

it('duplicates a completed project with a new deadline and no progress', async () => {
  const completed = buildTrackedProject(
    { status: 'completed', completedDate: FRIDAY, weeklyOff: [0] },
    [{ amount: 50 }],
  );
  const { keyValueStore } = await renderDetail([completed], '2027-01-18T09:00');
  await press('Duplicate');
  await chooseDeadline('Friday, January 22');
  await press('Save project');
  const project = {
    name: 'Essay',
    status: 'active',
    initialDone: 0,
    weeklyOff: [0],
    startDate: '2027-01-18',
    deadline: '2027-01-22',
  };
  expect((await readStoredData(keyValueStore)).projects).toMatchObject([
    completed,
    { project, entries: [] },
  ]);
});
