import { buildData, buildTrackedProject, MONDAY } from '../../../../test/factories';
import {
  expectHeading,
  expectText,
  openProject,
  openTab,
  press,
  renderApp,
} from '../../../../test/renderApp';
import { readStoredProjects } from '../../../../test/storedData';

const data = buildData([
  buildTrackedProject({ status: 'completed', completedDate: MONDAY }),
  buildTrackedProject({ name: 'Slides', status: 'archived' }),
]);

async function renderInactiveProjects() {
  const services = await renderApp({ data });
  await press('Completed and archived');
  return services;
}

it('has an empty state, reached from Settings too', async () => {
  await renderApp();
  await openTab('Settings');
  await press('Completed and archived');
  expectText('Nothing here yet');
});

it('opens a project', async () => {
  await renderInactiveProjects();
  await openProject('Essay');
  expectHeading('Completed');
});

it('restores a project to Home', async () => {
  await renderInactiveProjects();
  await press('Restore Slides');
  await press('Back');
  await openProject('Slides');
  expectText('0 of 10 pages today');
});

it('deletes a project after confirmation', async () => {
  const { keyValueStore } = await renderInactiveProjects();
  await press('Delete Slides');
  await press('Delete');
  expect(await readStoredProjects(keyValueStore)).toMatchObject([{ name: 'Essay' }]);
});
