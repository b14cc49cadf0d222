import { fireEvent } from '@testing-library/react-native';

import { buildTrackedProject } from '../factories';
import {
  advanceTime,
  enterText,
  expectFigure,
  expectHeading,
  expectText,
  getEntryRow,
  getTopLayer,
  listEntryRows,
  openTab,
  press,
  renderDetail,
  renderHome,
  swipeEntry,
} from '../renderApp';
import { readStoredEntries } from '../storedData';

it('acceptance check 3: quick logging +5 twice meets the target with two entries', async () => {
  const { widgetPublisher } = await renderHome();
  await press('+5 pages, Essay');
  await press('+5 pages, Essay');
  expectText(/^Next: 10 pages tomorrow/);
  expect(widgetPublisher.snapshot?.remainingToday).toBe(0);

  await openTab('History');
  expect(listEntryRows()).toHaveLength(2);
  listEntryRows().forEach((row) => expect(row).toHaveTextContent(/^\+5Essay/));
});

describe('acceptance check 7: undo delete', () => {
  const tracked = buildTrackedProject({}, [{ amount: 4 }]);
  const entryId = tracked.entries[0]!.id;

  it('reverts the derived values when the entry is swiped away', async () => {
    await renderDetail([tracked]);
    expectFigure('Remaining: 46 pages');
    await swipeEntry(entryId, -200);
    expectFigure('Remaining: 50 pages');
    expectText('0 of 10 pages today');
    expect(listEntryRows()).toHaveLength(0);
  });

  it('restores the same entry and the values on undo', async () => {
    const { keyValueStore } = await renderDetail([tracked]);
    await swipeEntry(entryId, -200);
    await press('Undo');
    expectFigure('Remaining: 46 pages');
    expectText('4 of 10 pages today');
    expect(await readStoredEntries(keyValueStore)).toEqual(tracked.entries);
  });

  it('keeps the entry after a short swipe', async () => {
    await renderDetail([tracked]);
    await swipeEntry(entryId, -40);
    expectFigure('Remaining: 46 pages');
  });

  it('deletes the entry through the screen reader’s action', async () => {
    await renderDetail([tracked]);
    expect(getEntryRow()).toHaveProp('accessibilityActions', [{ name: 'delete', label: 'Delete' }]);
    fireEvent(getEntryRow(), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await advanceTime();
    expectFigure('Remaining: 50 pages');
  });
});

it('acceptance check 10: custom entry of +1 at 50 of 50 stores nothing and offers completion', async () => {
  const { keyValueStore } = await renderHome({ initialDone: 50 });
  await press('Custom amount, Essay');
  await enterText('Amount', '1');
  await press('Save');
  expectHeading('You reached the end');
  expect(getTopLayer().getByRole('button', { name: 'Mark complete' })).toBeOnTheScreen();
  expect(await readStoredEntries(keyValueStore)).toEqual([]);
});
