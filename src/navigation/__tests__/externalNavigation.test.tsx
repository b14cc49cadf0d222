import { screen } from '@testing-library/react-native';

import {
  buildData,
  buildTrackedProject,
  createSequentialId,
  MONDAY,
  TUESDAY,
} from '../../../test/factories';
import { createFakeServices } from '../../../test/fakes/services';
import {
  dispatchEvent,
  enterText,
  expectAlert,
  expectHeading,
  expectNoText,
  expectText,
  openTab,
  press,
  renderApp,
} from '../../../test/renderApp';
import { readStoredData, readStoredEntries } from '../../../test/storedData';

const essay = buildTrackedProject({}, [{ amount: 4 }]);
const archived = buildTrackedProject({ name: 'Slides', status: 'archived' });
const data = buildData([essay, archived]);
const projectId = essay.project.id;
const projectUrl = `countback://project/${projectId}`;

describe('a link', () => {
  it('opens Detail from a cold start, with Home beneath it', async () => {
    const services = createFakeServices();
    services.links.sendUrl(projectUrl);
    await renderApp({ data, services });
    expectHeading('Essay');
    await press('Back');
    expectHeading('Today');
  });

  it('puts Home beneath Detail when another tab was open', async () => {
    const { links } = await renderApp({ data });
    await openTab('Settings');
    await dispatchEvent(() => links.sendUrl(projectUrl));
    await press('Back');
    expectHeading('Today');
  });

  it('opens Home when it names no project', async () => {
    const { links } = await renderApp({ data });
    await openTab('Settings');
    await dispatchEvent(() => links.sendUrl('countback://'));
    expectHeading('Today');
  });

  it('lands on Home with a toast when its project is missing', async () => {
    const { links } = await renderApp({ data });
    await openTab('Settings');
    await dispatchEvent(() => links.sendUrl(`countback://project/${createSequentialId()}`));
    expectHeading('Today');
    expectAlert(/no longer exists/);
  });

  it('changes no data, whatever it asks for', async () => {
    const { links, keyValueStore } = await renderApp({ data });
    for (const url of [`${projectUrl}?log=5`, `${projectUrl}/delete`, 'countback://project/%']) {
      await dispatchEvent(() => links.sendUrl(url));
    }
    expect(await readStoredData(keyValueStore)).toEqual(data);
  });

  it('asks before it replaces a form with unsaved changes', async () => {
    const { links } = await renderApp({ data });
    await press('New project');
    await enterText('Name', 'Novel');
    await dispatchEvent(() => links.sendUrl(projectUrl));
    await press('Discard');
    expectHeading('Essay');
  });

  it('is not hidden by a dialog that was left open', async () => {
    const { links } = await renderApp({ data });
    await openTab('Settings');
    await press('Delete all data');
    await dispatchEvent(() => links.sendUrl(projectUrl));
    expectHeading('Essay');
  });
});

describe('a reminder', () => {
  const logResponse = { projectId, date: MONDAY, action: 'log' } as const;

  it('opens Detail when tapped', async () => {
    const { notifier } = await renderApp({ data });
    await dispatchEvent(() => notifier.sendResponse({ ...logResponse, action: 'open' }));
    expectHeading('Essay');
    expectNoText('Log progress');
  });

  it('opens the sheet with the remaining amount from a cold start, and saves nothing yet', async () => {
    const services = createFakeServices();
    services.notifier.sendResponse(logResponse);
    await renderApp({ data, services });
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('6');
    expect(await readStoredData(services.keyValueStore)).toEqual(data);
  });

  it('logs for its own date when it is answered after midnight', async () => {
    const { notifier, keyValueStore } = await renderApp({ data, now: `${TUESDAY}T00:20` });
    await dispatchEvent(() => notifier.sendResponse(logResponse));
    await press('Save');
    expect(await readStoredEntries(keyValueStore)).toMatchObject([
      { amount: 4 },
      { amount: 6, date: MONDAY },
    ]);
  });

  it('does not replace text that was typed into an open sheet without asking', async () => {
    const { notifier } = await renderApp({ data });
    await press('Custom amount, Essay');
    await enterText('Note', 'Chapter 2');
    await dispatchEvent(() => notifier.sendResponse(logResponse));
    expect(screen.getByDisplayValue('Chapter 2', { includeHiddenElements: true })).toBeTruthy();
  });

  it('opens no sheet for an archived project', async () => {
    const { notifier } = await renderApp({ data });
    await dispatchEvent(() =>
      notifier.sendResponse({ ...logResponse, projectId: archived.project.id }),
    );
    expectHeading('Archived');
  });

  it('shows a toast when its project is missing', async () => {
    const { notifier } = await renderApp();
    await dispatchEvent(() => notifier.sendResponse(logResponse));
    expectAlert(/no longer exists/);
    expectText('Create your first project');
  });
});
