import { screen } from '@testing-library/react-native';
import { FlashList } from '@shopify/flash-list';

import {
  buildData,
  buildTrackedProject,
  MONDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../../test/factories';
import {
  dispatchEvent,
  expectText,
  listEntryRows,
  openTab,
  press,
  renderApp,
  swipeEntry,
} from '../../../../test/renderApp';
import type { TrackedProject } from '../../../domain/appData';

const essay = buildTrackedProject({}, [
  { amount: 1, date: MONDAY },
  { amount: 3, date: WEDNESDAY, note: 'Chapter 2' },
]);
const slides = buildTrackedProject({ name: 'Slides', status: 'archived' }, [
  { amount: 2, date: TUESDAY },
]);

async function renderHistory(projects: TrackedProject[]) {
  await renderApp({ data: buildData(projects), now: `${WEDNESDAY}T09:00` });
  await openTab('History');
}

function listTexts(pattern: RegExp): string[] {
  return screen.queryAllByText(pattern).map(({ props }) => props.children);
}

it('has an empty state', async () => {
  await renderHistory([buildTrackedProject()]);
  expectText('No progress logged yet.');
});

it('lists the entries of all projects, newest first, under their days', async () => {
  await renderHistory([essay, slides]);
  expect(listTexts(/^(\+\d|Yesterday|Monday, January 11)$/)).toEqual([
    '+3',
    'Yesterday',
    '+2',
    'Monday, January 11',
    '+1',
  ]);
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expectText(/Chapter 2/);
});

it('filters by project', async () => {
  await renderHistory([essay, slides]);
  await press('Slides', 'radio');
  expect(listTexts(/^\+\d$/)).toEqual(['+2']);
  await press('All', 'radio');
  expect(listEntryRows()).toHaveLength(3);
});

it('keeps the filter available for a project without entries', async () => {
  await renderHistory([essay, buildTrackedProject({ name: 'Novel' })]);
  await press('Novel', 'radio');
  expectText('No progress logged yet.');
  await press('All', 'radio');
  expect(listEntryRows()).toHaveLength(2);
});

it('shows an entry that was logged while another tab was open', async () => {
  await renderHistory([essay]);
  await openTab('Today');
  await press('+5 pages, Essay');
  await openTab('History');
  expect(listTexts(/^\+\d$/).sort()).toEqual(['+1', '+3', '+5']);
});

it('deletes a swiped entry and no other', async () => {
  await renderHistory([essay]);
  await swipeEntry(essay.entries[1]!.id, -200);
  expect(listTexts(/^\+\d$/)).toEqual(['+1']);
});

it('loads older entries as the end of the list comes near', async () => {
  await renderHistory([buildTrackedProject({ totalAmount: 500 }, Array(200).fill({ amount: 1 }))]);
  const getListProps = () =>
    screen.UNSAFE_getAllByType(FlashList).find(({ props }) => props.onEndReached)!.props;
  const rowCount = 200 + 1;
  expect(getListProps().data.length).toBeLessThan(rowCount);
  await dispatchEvent(() => getListProps().onEndReached());
  await dispatchEvent(() => getListProps().onEndReached());
  expect(getListProps().data).toHaveLength(rowCount);
});
